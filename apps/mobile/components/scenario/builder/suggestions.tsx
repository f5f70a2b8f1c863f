import { Chip, ChipGroup, useIsCompact, YStack } from "@signal-caller/ui";

// Each count fills two rows.
const SUGGESTION_COUNTS = { regular: 4, compact: 2 };

interface SuggestionsProps<Item> {
  label: string;
  /** Best first. */
  items: Item[];
  getLabel: (item: Item) => string;
  onSelect: (item: Item) => void;
}

/** One-tap choices under an empty builder row. */
export function Suggestions<Item extends { id: string }>({
  label,
  items,
  getLabel,
  onSelect,
}: SuggestionsProps<Item>) {
  const maxCount = SUGGESTION_COUNTS[useIsCompact() ? "compact" : "regular"];
  if (items.length === 0) {
    return null;
  }
  return (
    <YStack paddingBottom="$md">
      <ChipGroup label={label}>
        {items.slice(0, maxCount).map((item) => (
          <Chip key={item.id} label={getLabel(item)} onPress={() => onSelect(item)} />
        ))}
      </ChipGroup>
    </YStack>
  );
}
