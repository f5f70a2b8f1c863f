import { Chip, ChipGroup, YStack } from "@signal-caller/ui";

const MAX_SUGGESTION_COUNT = 2;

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
  if (items.length === 0) {
    return null;
  }
  return (
    <YStack paddingBottom="$md">
      <ChipGroup label={label}>
        {items.slice(0, MAX_SUGGESTION_COUNT).map((item) => (
          <Chip key={item.id} label={getLabel(item)} onPress={() => onSelect(item)} />
        ))}
      </ChipGroup>
    </YStack>
  );
}
