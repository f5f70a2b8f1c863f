import type { Definition } from "../../results/definitions-button";

export const DEFINITIONS: Definition[] = [
  {
    term: "Effect",
    description:
      "How much the stat differed per unit of a predictor, or against the baseline, with the other predictors held equal.",
  },
  {
    term: "95% range",
    description:
      "The effects that fit these games. A green bar stays clear of zero, the dashed line. A gray one could go either way.",
  },
  {
    term: "p-value",
    description:
      "How often luck alone would make an effect at least this big. 0.050 is 1 time in 20.",
  },
  {
    term: "Effect size (β)",
    description:
      "The effect on one scale for every predictor. About 0.1 is small, 0.3 medium and 0.5 large.",
  },
  {
    term: "R² and adjusted R²",
    description:
      "The share of the ups and downs that the model accounts for, from 0 to 1. Adjusted R² takes off what extra predictors add by luck.",
  },
  {
    term: "RMSE and residuals",
    description:
      "A residual is the actual value minus the model’s. RMSE is the typical size of that miss.",
  },
  {
    term: "VIF",
    description:
      "How much a predictor overlaps with the others. Over 10, their effects are hard to tell apart.",
  },
];
