import {
  Badge,
  type BadgeProps,
  CalendarIcon,
  Collapsible,
  formatSpan,
  type IconComponent,
  ListCard,
  ListRow,
  LockIcon,
  Section,
  YStack,
} from "@signal-caller/ui";
import { type ReactNode, useState } from "react";

import {
  type FieldGroup,
  groupFields,
  isFieldForPosition,
  SEASON_FIELD_ID,
} from "../../lib/filters/catalog";
import { getFilteredFields } from "../../lib/filters/filter-set";
import { useIsElite } from "../../lib/session/session-store";
import { FieldControl, FieldFilter, type FilterProps } from "./field-filter";
import { GROUP_ICONS } from "./group-icons";
import { SeasonControls } from "./season-controls";
import { StatRangeFilters } from "./stat-range-filters";

interface GroupProps extends FilterProps {
  group: FieldGroup;
}

interface ExpandableRowProps {
  icon: IconComponent;
  title: string;
  badge: BadgeProps | undefined;
  isInitiallyExpanded?: boolean;
  children: ReactNode;
}

function ExpandableRow({ isInitiallyExpanded = false, ...props }: ExpandableRowProps) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <Collapsible
      variant="row"
      isExpanded={isExpanded}
      onToggle={() => setIsExpanded(!isExpanded)}
      {...props}
    />
  );
}

function FreeGroup({ group, ...props }: GroupProps) {
  return (
    <Section label={group.label}>
      <YStack gap="$xxs">
        {group.fields.map((field) => (
          <FieldControl key={field.id} field={field} {...props} />
        ))}
      </YStack>
    </Section>
  );
}

function EliteGroup({ group, ...props }: GroupProps) {
  const filteredFields = getFilteredFields(props.catalog, props.value.filters);
  const activeCount = filteredFields.filter((field) => field.group === group.id).length;
  return (
    <ExpandableRow
      icon={GROUP_ICONS[group.id]}
      title={group.label}
      badge={activeCount > 0 ? { variant: "accent", label: `${activeCount} on` } : undefined}
      isInitiallyExpanded={activeCount > 0}
    >
      <YStack gap="$xl">
        {group.id === "stats" ? (
          <StatRangeFilters fields={group.fields} {...props} />
        ) : (
          group.fields.map((field) => <FieldFilter key={field.id} field={field} {...props} />)
        )}
      </YStack>
    </ExpandableRow>
  );
}

function LockedGroup({ group, onPress }: { group: FieldGroup; onPress: () => void }) {
  return (
    <ListRow
      icon={GROUP_ICONS[group.id]}
      title={group.label}
      trailing={<Badge variant="warning" icon={LockIcon} label="Elite" />}
      accessibleName={`${group.label}, Elite, locked`}
      onPress={onPress}
    />
  );
}

function isEliteGroup(group: FieldGroup): boolean {
  return group.fields.some((field) => field.isElite);
}

export function FilterGroups({
  onLockedPress,
  ...props
}: FilterProps & { onLockedPress: (group: FieldGroup) => void }) {
  const { catalog, position, value } = props;
  const isElite = useIsElite();
  // The season range is a part of the spec, so a filter on `season` would duplicate it.
  const fields = catalog.fields.filter(
    (field) => field.id !== SEASON_FIELD_ID && isFieldForPosition(catalog, field, position),
  );
  const groups = groupFields(catalog, fields);

  function renderEliteGroup(group: FieldGroup) {
    return isElite ? (
      <EliteGroup key={group.id} group={group} {...props} />
    ) : (
      <LockedGroup key={group.id} group={group} onPress={() => onLockedPress(group)} />
    );
  }

  return (
    <>
      {groups
        .filter((group) => !isEliteGroup(group))
        .map((group) => (
          <FreeGroup key={group.id} group={group} {...props} />
        ))}
      <ListCard>
        <ExpandableRow
          icon={CalendarIcon}
          title="Seasons"
          badge={{ label: formatSpan(value.seasons) }}
        >
          <SeasonControls {...props} />
        </ExpandableRow>
        {groups.filter(isEliteGroup).map(renderEliteGroup)}
      </ListCard>
    </>
  );
}
