import { Heading, IconButton, InfoIcon, ListCard, Sheet, Text, YStack } from "@signal-caller/ui";
import { useState } from "react";

const DEFINITIONS = {
  Effect:
    "How much the stat differed per unit of a predictor, or against the baseline, with the other predictors held equal.",
  "95% range":
    "The effects that fit these games. A green bar stays clear of zero, the dashed line. A gray one could go either way.",
  "p-value": "How often luck alone would make an effect at least this big. 0.050 is 1 time in 20.",
  "Effect size (β)":
    "The effect on one scale for every predictor. About 0.1 is small, 0.3 medium and 0.5 large.",
  "R² and adjusted R²":
    "The share of the ups and downs that the model accounts for, from 0 to 1. Adjusted R² takes off what extra predictors add by luck.",
  "RMSE and residuals":
    "A residual is the actual value minus the model’s. RMSE is the typical size of that miss.",
  VIF: "How much a predictor overlaps with the others. Over 10, their effects are hard to tell apart.",
};

export function GlossaryButton() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={InfoIcon}
        size="small"
        tone="muted"
        label="Explain these numbers"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Reading this receipt">
        <ListCard>
          {Object.entries(DEFINITIONS).map(([term, definition]) => (
            <YStack key={term} gap="$xs" paddingVertical="$md">
              <Heading>{term}</Heading>
              <Text tone="muted">{definition}</Text>
            </YStack>
          ))}
        </ListCard>
        <Text variant="caption" tone="muted" textAlign="center">
          A model describes past games. It doesn’t show a cause or predict the next one.
        </Text>
      </Sheet>
    </>
  );
}
