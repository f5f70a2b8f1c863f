import { Text } from "@signal-caller/ui";

import { FIELD_HINTS } from "../../lib/filters/wording";

export function FieldHint({ fieldId }: { fieldId: string }) {
  const hint = FIELD_HINTS[fieldId];
  return hint ? (
    <Text variant="caption" tone="muted">
      {hint}
    </Text>
  ) : null;
}
