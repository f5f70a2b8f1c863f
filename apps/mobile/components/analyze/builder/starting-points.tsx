import { ListCard, ListRow, MapPinIcon, Section, TimerIcon, ZapIcon } from "@signal-caller/ui";

import {
  applyStartingPoint,
  getStartingPoints,
  type StartingPoint,
} from "../../../lib/analyze/starting-points";
import { lowercaseLabel } from "../../../lib/analyze/wording";
import { findStat, type Position } from "../../../lib/filters/catalog";
import { useScoringStatId } from "../../../lib/filters/scoring-store";
import type { FormSectionProps } from "./form-section";

const ICONS = { workload: ZapIcon, gameFlow: TimerIcon, venue: MapPinIcon };

export function StartingPoints({
  catalog,
  form,
  draft,
  position,
}: FormSectionProps & { position: Position }) {
  const points = getStartingPoints(catalog, position, useScoringStatId());

  function describePoint({ response, fields }: StartingPoint) {
    const predictors = fields.map(({ label }) => lowercaseLabel(label)).join(", ");
    return [findStat(catalog, response)?.label, predictors].join(" by ");
  }

  return (
    <Section label="Quick start">
      <ListCard>
        {points.map((point) => (
          <ListRow
            key={point.id}
            icon={ICONS[point.id]}
            title={point.question}
            subtitle={describePoint(point)}
            onPress={() => form.reset(applyStartingPoint(draft, point))}
          />
        ))}
      </ListCard>
    </Section>
  );
}
