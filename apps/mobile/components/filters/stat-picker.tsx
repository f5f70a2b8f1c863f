import type { Catalog, CatalogStat } from "@signal-caller/api-client/schema";
import { Chip, ChipGroup, Section, Sheet, Text, TextLink, useIsCompact } from "@signal-caller/ui";
import { useState } from "react";

import { findStat, type Position } from "../../lib/filters/catalog";
import { setScoringStatId, useScoringStatId } from "../../lib/filters/scoring-store";
import { getFeaturedStatIds, getSortedStats } from "../../lib/filters/stat-choices";

const COMPACT_CHIP_COUNT = 2;

interface StatPickerProps {
  catalog: Catalog;
  label: string;
  /** Null offers every stat. */
  position: Position | null;
  /** Whether the question uses a play-level field, which disables the game-only stats. */
  isPlayLevel: boolean;
  value: string;
  onChange: (statId: string) => void;
}

export function StatPicker({
  catalog,
  label,
  position,
  isPlayLevel,
  value,
  onChange,
}: StatPickerProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCompact = useIsCompact();
  const preferredScoringStatId = useScoringStatId();
  const isScoringStat = (statId: string) => catalog.scoringStatIds.includes(statId);
  const isDisabled = (stat: CatalogStat) => isPlayLevel && stat.granularity === "game";

  const scoringStatId = isScoringStat(value) ? value : preferredScoringStatId;
  const featuredIds = getFeaturedStatIds(catalog, position, scoringStatId);
  const chipIds = new Set(isCompact ? featuredIds.slice(0, COMPACT_CHIP_COUNT) : featuredIds);
  chipIds.add(value);
  const stats = getSortedStats(catalog, position);
  const sheetSections = [
    { title: "Fantasy points", stats: stats.filter((stat) => isScoringStat(stat.id)) },
    { title: "Box score and usage", stats: stats.filter((stat) => !isScoringStat(stat.id)) },
  ];

  function selectStat(statId: string) {
    if (isScoringStat(statId)) {
      setScoringStatId(statId);
    }
    onChange(statId);
    setIsSheetOpen(false);
  }

  function renderChip(stat: CatalogStat) {
    return (
      <Chip
        key={stat.id}
        role="radio"
        label={stat.label}
        isSelected={stat.id === value}
        isDisabled={isDisabled(stat)}
        onPress={() => selectStat(stat.id)}
      />
    );
  }

  return (
    <Section
      label={label}
      action={<TextLink label="More stats" size="small" onPress={() => setIsSheetOpen(true)} />}
    >
      <ChipGroup role="radiogroup" label={label}>
        {[...chipIds].flatMap((statId) => findStat(catalog, statId) ?? []).map(renderChip)}
      </ChipGroup>
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title="Pick a stat">
        {sheetSections.map((section) => (
          <Section key={section.title} label={section.title}>
            <ChipGroup role="radiogroup" label={section.title}>
              {section.stats.map(renderChip)}
            </ChipGroup>
          </Section>
        ))}
        {stats.some(isDisabled) && (
          <Text variant="caption" tone="muted">
            We only have the dimmed stats for whole games, and this question looks at single plays.
          </Text>
        )}
      </Sheet>
    </Section>
  );
}
