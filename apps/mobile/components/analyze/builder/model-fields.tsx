import { NumberField, Section, SegmentedControl } from "@signal-caller/ui";

import type { FormSectionProps } from "./form-section";
import { HelpText } from "./help-text";

const MAX_DECIMAL_LENGTH = 12;

const MODEL_OPTIONS = [
  { value: "linear", label: "Linear", help: "A straight line. The best place to start." },
  { value: "polynomial", label: "Polynomial", help: "A curve, for an effect that peaks or fades." },
  {
    value: "exponential",
    label: "Exponential",
    help: "Effects as percent changes. Skips values of zero or less.",
  },
] as const;

const DEGREE_OPTIONS = [
  { value: 2, label: "Degree 2", help: "One bend. Usually enough." },
  { value: 3, label: "Degree 3", help: "Up to two bends. Needs more games." },
  { value: 4, label: "Degree 4", help: "Up to three bends. Easily fooled by noise." },
];

const REGULARIZATION_OPTIONS = [
  { value: "none", label: "None", help: "Effects as measured. Right for a few predictors." },
  { value: "lasso", label: "Lasso", help: "Sets weak effects to zero, leaving the strong ones." },
  { value: "ridge", label: "Ridge", help: "Shrinks every effect. Good when predictors overlap." },
  { value: "elasticnet", label: "Elastic Net", help: "A blend of Lasso and Ridge." },
] as const;

interface ExplainedChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; help: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

function ExplainedChoice<Value extends string | number>(props: ExplainedChoiceProps<Value>) {
  const option = props.options.find(({ value }) => value === props.value);
  return (
    <>
      <SegmentedControl {...props} />
      {option && <HelpText>{option.help}</HelpText>}
    </>
  );
}

export function ModelFields({ form, draft, issues }: FormSectionProps) {
  function getDecimalProps(name: "lambda" | "alpha") {
    return {
      value: draft[name],
      error: issues.find(({ path }) => path[0] === name)?.message,
      maxLength: MAX_DECIMAL_LENGTH,
      onChangeText: (text: string) => form.setValue(name, text),
    };
  }

  return (
    <>
      <Section label="Model">
        <ExplainedChoice
          label="Model"
          options={MODEL_OPTIONS}
          value={draft.model}
          onChange={(model) => form.setValue("model", model)}
        />
        {draft.model === "polynomial" && (
          <ExplainedChoice
            label="Degree"
            options={DEGREE_OPTIONS}
            value={draft.degree}
            onChange={(degree) => form.setValue("degree", degree)}
          />
        )}
      </Section>
      <Section label="Regularization">
        <ExplainedChoice
          label="Regularization"
          options={REGULARIZATION_OPTIONS}
          value={draft.reg}
          onChange={(reg) => form.setValue("reg", reg)}
        />
        {draft.reg !== "none" && (
          <NumberField
            label="Strength (λ)"
            hint="Higher shrinks effects more"
            {...getDecimalProps("lambda")}
          />
        )}
        {draft.reg === "elasticnet" && (
          <NumberField
            label="Mix (α)"
            hint="0 is Ridge, 1 is Lasso"
            {...getDecimalProps("alpha")}
          />
        )}
      </Section>
    </>
  );
}
