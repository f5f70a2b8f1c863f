import type { Catalog, FilterSet } from "@signal-caller/api-client/schema";
import { Chip, ChipGroup, LockIcon, TextLink, XIcon, XStack, YStack } from "@signal-caller/ui";

import { findField } from "../../lib/filters/catalog";
import { findLockedField, getItemValues } from "../../lib/filters/filter-set";
import { formatFilter } from "../../lib/filters/wording";
import { openPaywall } from "../../lib/navigation/open-paywall";
import { useIsElite } from "../../lib/session/session-store";

interface ActiveFiltersProps {
  catalog: Catalog;
  filters: FilterSet;
  onChange: (filters: FilterSet) => void;
}

/** A removable chip for each filter. A Free user's Elite filters are marked as locked. */
export function ActiveFilters({ catalog, filters, onChange }: ActiveFiltersProps) {
  const isElite = useIsElite();
  const lockedField = findLockedField(catalog, filters, isElite);

  const chips = filters.items.map((item) => {
    const field = findField(catalog, item.field);
    const label = field ? formatFilter(field, getItemValues(item, field)) : "Unavailable filter";
    const isLocked = !isElite && field?.isElite;
    return (
      <Chip
        key={`${item.field}:${label}`}
        label={label}
        accessibleName={`Remove ${isLocked ? "locked " : ""}filter: ${label}`}
        variant={isLocked ? "elite" : "neutral"}
        icon={isLocked ? LockIcon : undefined}
        trailingIcon={XIcon}
        onPress={() => onChange({ items: filters.items.filter((other) => other !== item) })}
      />
    );
  });

  return (
    <YStack paddingBottom="$md">
      <ChipGroup label="Active filters">{chips}</ChipGroup>
      {lockedField && (
        <XStack>
          <TextLink label="Unlock with Elite" onPress={() => openPaywall("filters")} />
        </XStack>
      )}
    </YStack>
  );
}
