import { Chip, ChipGroup, PlusIcon } from "@signal-caller/ui";
import { useState } from "react";

import type { CatalogField } from "../../lib/filters/catalog";
import { getScoringStatId } from "../../lib/filters/scoring-store";
import { getFeaturedStatIds } from "../../lib/filters/stat-choices";
import { FieldFilter, type FilterProps } from "./field-filter";

/** Sliders for the featured and the filtered stats, and a chip that adds each of the others. */
export function StatRangeFilters({ fields, ...props }: FilterProps & { fields: CatalogField[] }) {
  const { catalog, position, value } = props;
  const [visibleIds, setVisibleIds] = useState(() => {
    const filteredIds = value.filters.items.map((item) => item.field);
    const featuredIds = getFeaturedStatIds(catalog, position, getScoringStatId());
    return [...new Set([...featuredIds, ...filteredIds])];
  });
  const visibleFields = visibleIds.flatMap((id) => fields.filter((field) => field.id === id));
  const hiddenFields = fields.filter((field) => !visibleIds.includes(field.id));

  return (
    <>
      {visibleFields.map((field) => (
        <FieldFilter key={field.id} field={field} {...props} />
      ))}
      <ChipGroup label="More stat ranges">
        {hiddenFields.map(({ id, label }) => (
          <Chip
            key={id}
            icon={PlusIcon}
            label={label}
            accessibleName={`Add a range for ${label}`}
            onPress={() => setVisibleIds([...visibleIds, id])}
          />
        ))}
      </ChipGroup>
    </>
  );
}
