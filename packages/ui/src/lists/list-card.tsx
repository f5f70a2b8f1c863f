import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { YStack } from "tamagui";

import { Card } from "../layout/card";
import { Divider } from "../layout/divider";

/** An outlined card with a divider between its children. */
export function ListCard({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card gap={0} paddingVertical={0}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface ListCardItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a `ListCard`, for virtualized lists, whose rows have no common parent. */
export function ListCardItem({ isFirst, isLast, children }: ListCardItemProps) {
  const topRadius = isFirst ? "$lg" : 0;
  const bottomRadius = isLast ? "$lg" : 0;
  return (
    <YStack
      paddingHorizontal="$lg"
      backgroundColor="$card"
      borderColor="$border"
      borderLeftWidth={1}
      borderRightWidth={1}
      borderTopWidth={isFirst ? 1 : 0}
      borderBottomWidth={isLast ? 1 : 0}
      borderTopLeftRadius={topRadius}
      borderTopRightRadius={topRadius}
      borderBottomLeftRadius={bottomRadius}
      borderBottomRightRadius={bottomRadius}
    >
      {children}
      {!isLast && <Divider />}
    </YStack>
  );
}
