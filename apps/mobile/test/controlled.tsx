import { type ReactNode, useState } from "react";

import { renderScreen } from "./render";

interface ControlProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

/** Renders a controlled component with state, and returns the mock that receives each change. */
export async function renderControlled<Value>(
  initialValue: Value,
  renderControl: (props: ControlProps<Value>) => ReactNode,
  options?: Parameters<typeof renderScreen>[1],
): Promise<jest.Mock<void, [Value]>> {
  const onChange = jest.fn<void, [Value]>();

  function Controlled() {
    const [value, setValue] = useState(initialValue);
    function handleChange(nextValue: Value) {
      setValue(nextValue);
      onChange(nextValue);
    }
    return renderControl({ value, onChange: handleChange });
  }

  await renderScreen(<Controlled />, options);
  return onChange;
}
