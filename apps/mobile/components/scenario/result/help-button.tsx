import type { ScenarioResult } from "@signal-caller/api-client/schema";
import {
  formatInterval,
  formatNumber,
  formatPValue,
  formatSigned,
  Section,
} from "@signal-caller/ui";

import { type Definition, DefinitionsButton } from "../../results/definitions-button";
import { VerdictLegend } from "../../results/verdict-legend";

function buildDefinitions(result: ScenarioResult): Definition[] {
  const { sideA, sideB, diff, diffLo, diffHi, pValue, cohensD, decimalPlaces } = result;
  return [
    {
      term: "The gap",
      value: formatSigned(diff, decimalPlaces),
      description: `The “${sideB.label}” average minus the “${sideA.label}” average, before rounding.`,
    },
    {
      term: "90% range",
      value: formatInterval(diffLo, diffHi, (value) => formatSigned(value, decimalPlaces)),
      description:
        "The gaps that fit these games. Fewer games make it wider. If it crosses “No change”, the real gap could go either way.",
    },
    {
      term: "p-value",
      value: formatPValue(pValue),
      description:
        "How often luck alone would make a gap at least this big if the two sides were really alike. The smaller it is, the stronger the evidence.",
    },
    {
      term: "Cohen’s d",
      value: formatNumber(cohensD, 2),
      description:
        "The gap measured against the player’s usual game-to-game swing. About 0.2 is small, 0.5 is medium and 0.8 is large.",
    },
  ];
}

export function HelpButton({ result }: { result: ScenarioResult }) {
  return (
    <DefinitionsButton title="Reading this result" definitions={buildDefinitions(result)}>
      <Section label="The verdicts">
        <VerdictLegend />
      </Section>
    </DefinitionsButton>
  );
}
