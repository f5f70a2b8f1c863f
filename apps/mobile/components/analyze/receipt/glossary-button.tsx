import { DefinitionsButton } from "../../results/definitions-button";

const DESCRIPTIONS_BY_TERM = {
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

const DEFINITIONS = Object.entries(DESCRIPTIONS_BY_TERM).map(([term, description]) => ({
  term,
  description,
}));

export function GlossaryButton() {
  return <DefinitionsButton title="Reading this receipt" definitions={DEFINITIONS} />;
}
