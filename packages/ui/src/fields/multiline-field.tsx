import { YStack } from "tamagui";

import { Text } from "../text";
import { FONT_FAMILIES } from "../theme/fonts";
import { BaseInput, type InputProps } from "./base-input";
import { FieldError } from "./field-error";
import { FieldFrame, useFieldStatus } from "./field-frame";

const INPUT_STYLE = {
  minHeight: 72,
  maxHeight: 168,
  fontSize: 17,
  lineHeight: 24,
};

interface MultilineFieldProps extends InputProps {
  value: string;
  maxLength: number;
}

export function MultilineField(props: MultilineFieldProps) {
  const [status, focusProps] = useFieldStatus(props);
  const isFull = props.value.length >= props.maxLength;
  return (
    <YStack gap="$sm">
      <FieldFrame status={status} gap="$xs" paddingTop="$lg" paddingBottom="$md">
        <BaseInput
          multiline
          textAlignVertical="top"
          {...props}
          {...focusProps}
          style={[INPUT_STYLE, props.value !== "" && { fontFamily: FONT_FAMILIES.semiBold }]}
        />
        <Text variant="caption" tone={isFull ? "warning" : "muted"} textAlign="right" isTabular>
          {`${props.value.length}/${props.maxLength}`}
        </Text>
      </FieldFrame>
      <FieldError message={props.error} />
    </YStack>
  );
}
