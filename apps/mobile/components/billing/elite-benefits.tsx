import {
  BookmarkIcon,
  Circle,
  FadeIn,
  ListCard,
  ListRow,
  SlidersHorizontalIcon,
  ZapIcon,
} from "@signal-caller/ui";

import { describeDailyLimits } from "../../lib/billing/plan-wording";
import { useUsage } from "../../lib/usage/usage-store";

export function EliteBenefits() {
  const usage = useUsage();
  const benefits = [
    {
      icon: ZapIcon,
      title: "More runs",
      subtitle: usage && describeDailyLimits(usage.eliteLimits),
    },
    {
      icon: SlidersHorizontalIcon,
      title: "Every filter",
      subtitle: "Weather, opponent, stat ranges, quarter and more",
    },
    {
      icon: BookmarkIcon,
      title: "Saved history",
      subtitle: "Track results through the season, even offline",
    },
  ];

  return (
    <FadeIn>
      <ListCard>
        {benefits.map(({ icon: Icon, ...benefit }) => (
          <ListRow
            key={benefit.title}
            {...benefit}
            leading={
              <Circle size="$target" backgroundColor="$warningTint">
                <Icon color="$warning" />
              </Circle>
            }
          />
        ))}
      </ListCard>
    </FadeIn>
  );
}
