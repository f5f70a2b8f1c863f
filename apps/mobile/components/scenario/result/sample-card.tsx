import type { Exclusion } from "@signal-caller/api-client/schema";
import {
  Badge,
  Card,
  formatCount,
  Heading,
  SlidersHorizontalIcon,
  Text,
  XStack,
} from "@signal-caller/ui";

interface SampleCardProps {
  filterLabels: readonly string[];
  exclusions: readonly Exclusion[];
}

/** Lists the filters in force and the games left out. Renders nothing when there are neither. */
export function SampleCard({ filterLabels, exclusions }: SampleCardProps) {
  if (filterLabels.length === 0 && exclusions.length === 0) return null;
  return (
    <Card>
      <Heading>Which games count</Heading>
      {filterLabels.length > 0 && (
        <XStack role="group" aria-label="Filters" flexWrap="wrap" gap="$sm">
          {filterLabels.map((label) => (
            <Badge key={label} icon={SlidersHorizontalIcon} label={label} />
          ))}
        </XStack>
      )}
      {exclusions.map(({ gameCount, reason }) => (
        <Text key={reason} tone="muted">
          <Text variant="bodyStrong">{`${formatCount(gameCount, "game")} left out:`}</Text> {reason}
        </Text>
      ))}
    </Card>
  );
}
