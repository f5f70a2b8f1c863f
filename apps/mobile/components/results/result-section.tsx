import { type BadgeProps, Collapsible } from "@signal-caller/ui";
import type { ReactNode } from "react";

import { useResultSection } from "./view-state";

interface ResultSectionProps {
  id: string;
  title: string;
  badge?: BadgeProps;
  children: ReactNode;
}

/** A collapsible card whose expansion is part of the result's view state. */
export function ResultSection({ id, ...props }: ResultSectionProps) {
  const [section, setSection] = useResultSection();
  const isExpanded = section === id;
  return (
    <Collapsible
      isExpanded={isExpanded}
      onToggle={() => setSection(isExpanded ? "" : id)}
      {...props}
    />
  );
}
