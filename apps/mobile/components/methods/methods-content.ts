export interface Definition {
  term: string;
  meaning: string;
}

export const SCENARIO_DEFINITIONS: Definition[] = [
  {
    term: "Difference",
    meaning:
      "The second side’s average minus the first’s, such as without a teammate minus with him.",
  },
  {
    term: "90% range",
    meaning:
      "The averages that fit these games, found by redrawing them at random 2,000 times. It is not a range for next week’s score.",
  },
  {
    term: "p-value",
    meaning:
      "From Welch’s t-test: how often luck alone would give a gap this big if there were no real difference. At 0.05, that’s 1 time in 20.",
  },
  {
    term: "Cohen’s d",
    meaning:
      "The gap measured against the player’s usual game-to-game swing. About 0.2 is small, 0.5 is medium and 0.8 is large.",
  },
];

export const ANALYZE_DEFINITIONS: Definition[] = [
  {
    term: "Effect",
    meaning:
      "How much the stat differs with one more unit of a predictor, holding the others equal. A category is compared with its baseline, such as Q4 vs Q1. Each effect has a 95% range.",
  },
  {
    term: "Standardized β",
    meaning: "The same effect on a common scale, so that you can compare predictors.",
  },
  {
    term: "R² and RMSE",
    meaning:
      "R² is the share of the stat’s ups and downs that the model accounts for. RMSE is the size of its typical miss.",
  },
  {
    term: "VIF",
    meaning: "Above 10, predictors overlap too much to tell their effects apart.",
  },
  {
    term: "Lasso, Ridge and Elastic Net",
    meaning:
      "These pull effects toward zero, and a larger λ pulls harder. Their ranges and p-values come from 1,000 bootstrap fits.",
  },
];

export const SAMPLE_DEFINITIONS: Definition[] = [
  {
    term: "Games he played",
    meaning:
      "A game counts if the player took an offensive snap, got the ball or kicked. A game with no stats counts as zero, and one he left early still counts.",
  },
  {
    term: "With and without",
    meaning: "Only games in which both players belonged to the same team are compared.",
  },
  {
    term: "Quarter, down and score splits",
    meaning:
      "These compare his stat per 10 team plays in that situation, so more time spent there doesn’t inflate it. A game needs 5 such plays to count.",
  },
  {
    term: "Left out",
    meaning:
      "Playoff games, unless you turn them on, and games missing something your question needs, such as the weather.",
  },
];

/** Restates the server's `importer/scoring.py`. */
export const SCORING_RULES = [
  { event: "25 passing yards", points: 1 },
  { event: "Passing touchdown", points: 4 },
  { event: "10 rushing or receiving yards", points: 1 },
  { event: "Rushing, receiving or return touchdown", points: 6 },
  { event: "Catch, PPR", points: 1 },
  { event: "Catch, half PPR", points: 0.5 },
  { event: "Catch, standard", points: 0 },
  { event: "Two-point conversion", points: 2 },
  { event: "Interception or lost fumble", points: -2 },
  { event: "Field goal, up to 39 yards", points: 3 },
  { event: "Field goal, 40 to 49 yards", points: 4 },
  { event: "Field goal, 50 yards or more", points: 5 },
  { event: "Extra point", points: 1 },
];
