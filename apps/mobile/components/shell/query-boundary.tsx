import { EmptyState, ErrorState, SkeletonList, WifiOffIcon } from "@signal-caller/ui";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { getErrorMessage } from "../../lib/api/error-message";

interface QueryBoundaryProps<Data> {
  query: UseQueryResult<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, even after a failed refetch, or else the reason that it has none. */
export function QueryBoundary<Data>({ query, skeleton, children }: QueryBoundaryProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isPaused) {
    return <EmptyState icon={WifiOffIcon} message="This will load when you’re back online." />;
  }
  if (query.isError) {
    return (
      <ErrorState message={getErrorMessage(query.error)} onRetry={() => void query.refetch()} />
    );
  }
  return skeleton ?? <SkeletonList />;
}
