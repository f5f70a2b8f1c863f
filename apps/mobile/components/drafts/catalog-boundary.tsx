import { useCatalog } from "@signal-caller/api-client/catalog";
import type { Catalog } from "@signal-caller/api-client/schema";
import type { ReactNode } from "react";

import { AppScreen } from "../shell/app-screen";
import { QueryBoundary } from "../shell/query-boundary";

interface CatalogBoundaryProps {
  title: string;
  /** Renders the whole screen, including its header. */
  children: (catalog: Catalog) => ReactNode;
}

/** Shows the catalog's loading, error or offline state under `title` until it has loaded. */
export function CatalogBoundary({ title, children }: CatalogBoundaryProps) {
  const catalogQuery = useCatalog();
  if (catalogQuery.data) {
    return children(catalogQuery.data);
  }
  return (
    <AppScreen title={title} navigation="back">
      <QueryBoundary query={catalogQuery}>{() => null}</QueryBoundary>
    </AppScreen>
  );
}
