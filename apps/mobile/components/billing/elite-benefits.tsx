import {
  BookmarkIcon,
  FadeIn,
  IconCircle,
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
      subtitle: usage ? describeDailyLimits(usage.eliteLimits) : "Higher limits, every day",
    },
    {
      icon: SlidersHorizontalIcon,
      title: "Every filter",
      subtitle: "Weather, opponent and more",
    },
    {
      icon: BookmarkIcon,
      title: "Saved history",
      subtitle: "Your results, even offline",
    },
  ];

  return (
    <FadeIn>
      <ListCard>
        {benefits.map(({ icon, ...benefit }) => (
          <ListRow
            key={benefit.title}
            {...benefit}
            leading={<IconCircle icon={icon} variant="elite" />}
          />
        ))}
      </ListCard>
    </FadeIn>
  );
}
