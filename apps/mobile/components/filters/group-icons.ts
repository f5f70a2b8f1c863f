import {
  CalendarDaysIcon,
  CalendarRangeIcon,
  ChartNoAxesColumnIcon,
  CloudRainIcon,
  DiffIcon,
  type IconComponent,
  MapPinIcon,
  ShieldIcon,
  SproutIcon,
  TimerIcon,
  UsersIcon,
} from "@signal-caller/ui";

import type { FieldGroupId } from "../../lib/filters/catalog";

export const GROUP_ICONS: Record<FieldGroupId, IconComponent> = {
  venue: MapPinIcon,
  surface: SproutIcon,
  weather: CloudRainIcon,
  stats: ChartNoAxesColumnIcon,
  day: CalendarDaysIcon,
  weeks: CalendarRangeIcon,
  situation: TimerIcon,
  score: DiffIcon,
  opponent: ShieldIcon,
  team: UsersIcon,
};
