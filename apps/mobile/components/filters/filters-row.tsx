import {
  Button,
  FieldError,
  formatCount,
  ListRow,
  Sheet,
  SlidersHorizontalIcon,
  TextLink,
} from "@signal-caller/ui";
import { useState } from "react";

import type { FieldGroup } from "../../lib/filters/catalog";
import { EMPTY_FILTERS, MAX_FILTER_COUNT } from "../../lib/filters/filter-set";
import { openPaywall } from "../../lib/navigation/open-paywall";
import { ActiveFilters } from "./active-filters";
import type { FilterProps } from "./field-filter";
import { FilterGroups } from "./filter-groups";

function ApplyButton({ filterCount, onPress }: { filterCount: number; onPress: () => void }) {
  const isOverLimit = filterCount > MAX_FILTER_COUNT;
  return (
    <>
      {isOverLimit && <FieldError message={`Use at most ${MAX_FILTER_COUNT} filters.`} />}
      <Button
        label={filterCount === 0 ? "Apply" : `Apply ${formatCount(filterCount, "filter")}`}
        isDisabled={isOverLimit}
        onPress={onPress}
      />
    </>
  );
}

/** A `ListCard` row that lists the active filters and opens the Filters sheet. */
export function FiltersRow({ value, onChange, ...props }: FilterProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [pendingValue, setPendingValue] = useState(value);
  const activeCount = value.filters.items.length;
  const pendingCount = pendingValue.filters.items.length;

  function openSheet() {
    setPendingValue(value);
    setIsSheetOpen(true);
  }

  function applyFilters() {
    onChange(pendingValue);
    setIsSheetOpen(false);
  }

  // The sheet has to close for the Paywall, so the choices made so far are applied first.
  function handleLockedPress(group: FieldGroup) {
    applyFilters();
    openPaywall("filters", group.label);
  }

  return (
    <>
      <ListRow
        icon={SlidersHorizontalIcon}
        title="Filters"
        value={activeCount === 0 ? "None" : `${activeCount} on`}
        onPress={openSheet}
      />
      {activeCount > 0 && (
        <ActiveFilters
          catalog={props.catalog}
          filters={value.filters}
          onChange={(filters) => onChange({ ...value, filters })}
        />
      )}
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Filters"
        headerAction={
          <TextLink
            label="Reset"
            isDisabled={pendingCount === 0}
            onPress={() => setPendingValue({ ...pendingValue, filters: EMPTY_FILTERS })}
          />
        }
        footer={<ApplyButton filterCount={pendingCount} onPress={applyFilters} />}
      >
        <FilterGroups
          {...props}
          value={pendingValue}
          onChange={setPendingValue}
          onLockedPress={handleLockedPress}
        />
      </Sheet>
    </>
  );
}
