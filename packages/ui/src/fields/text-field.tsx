import { YStack } from "tamagui";

import { Text } from "../text";
import { SIZE } from "../theme/sizes";
import { BaseInput, type InputProps } from "./base-input";
import { FieldError } from "./field-error";
import { FieldFrame, useFieldStatus } from "./field-frame";

interface TextFieldProps extends InputProps {
  hint?: string;
}

export function TextField({ hint, ...props }: TextFieldProps) {
  const [status, focusProps] = useFieldStatus(props);
  return (
    <YStack gap="$sm">
      <Text variant="label" tone="muted">
        {props.label}
      </Text>
      <FieldFrame status={status}>
        <BaseInput {...props} {...focusProps} style={{ minHeight: SIZE.row }} />
      </FieldFrame>
      <FieldError message={props.error} />
      {hint && !props.error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </YStack>
  );
}
