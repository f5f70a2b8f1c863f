import type { ScenarioResult, ScenarioSpec } from "@signal-caller/api-client/schema";
import { FadeIn, Notice } from "@signal-caller/ui";

import { formatEyebrow, formatSeasonType } from "../../../lib/scenario/result-wording";
import { DataFreshness } from "../../results/data-freshness";
import { ResultLayout, type ResultViewProps } from "../../results/result-layout";
import { DifferenceCard } from "./difference-card";
import { DistributionCard } from "./distribution-card";
import { GamesCard } from "./games-card";
import { HelpButton } from "./help-button";
import { RelatedStatsCard } from "./related-stats-card";
import { SampleCard } from "./sample-card";
import { ShareButton } from "./share-button";
import { SideCards } from "./side-cards";

interface ScenarioResultViewProps extends ResultViewProps {
  spec: ScenarioSpec;
  result: ScenarioResult;
}

/** Renders from `spec` and `result` alone, so that a saved result opens offline. */
export function ScenarioResultView({ spec, result, ...layoutProps }: ScenarioResultViewProps) {
  const hasAnyGame = result.sideA.n > 0 || result.sideB.n > 0;
  const hasRelatedStats = result.relatedStats.some((stat) => stat.diff !== null);
  return (
    <ResultLayout
      teamColor={result.player.teamColor}
      eyebrow={formatEyebrow(spec, result)}
      headline={result.headline}
      filterLabels={result.filterLabels}
      title={result.title}
      headerAction={<ShareButton spec={spec} result={result} />}
      {...layoutProps}
    >
      <FadeIn>
        <SideCards result={result} />
      </FadeIn>
      <FadeIn index={1}>
        <DifferenceCard result={result} helpButton={<HelpButton result={result} />} />
      </FadeIn>
      {result.caveats.map((caveat) => (
        <Notice key={caveat} message={caveat} />
      ))}
      {hasAnyGame && (
        <FadeIn index={2}>
          <DistributionCard result={result} />
        </FadeIn>
      )}
      {hasRelatedStats && <RelatedStatsCard result={result} />}
      {hasAnyGame && <GamesCard result={result} />}
      <SampleCard filterLabels={result.filterLabels} exclusions={result.exclusions} />
      <DataFreshness scope={formatSeasonType(spec)} freshness={result.freshness} />
    </ResultLayout>
  );
}
