import type { FilterItem } from "@signal-caller/api-client/schema";

import { getCatalogField, HOME_FILTER, WIND_FILTER } from "../../test/fixtures/builder";
import { CATALOG } from "../../test/fixtures/core";
import { getFilterValues, getTransferableFilters, setFilterValues } from "./filter-set";

const FILTERS = { items: [HOME_FILTER, WIND_FILTER] };

test("new values replace the field's filter and keep the others", () => {
  expect(setFilterValues(FILTERS, getCatalogField("windMph"), [5, 10]).items).toEqual([
    HOME_FILTER,
    { field: "windMph", op: "between", values: [5, 10] },
  ]);
});

test("no levels remove the filter", () => {
  expect(setFilterValues(FILTERS, getCatalogField("location"), []).items).toEqual([WIND_FILTER]);
});

test("two open ends remove the filter", () => {
  const { items } = setFilterValues(FILTERS, getCatalogField("windMph"), [null, null]);

  expect(items).toEqual([HOME_FILTER]);
});

test.each([
  { field: "precip", op: "in", values: [false] },
  { field: "windMph", op: "between", values: [null, 0] },
])("the falsy values $values are a filter on $field", (item) => {
  const { items } = setFilterValues({ items: [] }, getCatalogField(item.field), item.values);

  expect(items).toEqual([item]);
});

test("a numeric eq filter reads as a range of one value", () => {
  const item: FilterItem = { field: "week", op: "eq", values: [7] };

  expect(getFilterValues({ items: [item] }, getCatalogField("week"))).toEqual([7, 7]);
});

test("quarterback filters and another position's stat ranges are not transferable", () => {
  const carriesFilter: FilterItem = { field: "rushAtt", op: "between", values: [5, null] };
  const items: FilterItem[] = [
    HOME_FILTER,
    carriesFilter,
    { field: "targets", op: "between", values: [5, null] },
    { field: "quarterback", op: "in", values: ["qb-murray"] },
  ];

  expect(getTransferableFilters(CATALOG, { items }, "QB").items).toEqual([
    HOME_FILTER,
    carriesFilter,
  ]);
});
