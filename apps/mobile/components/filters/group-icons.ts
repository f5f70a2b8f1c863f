import {
  CalendarDaysIcon,
  CalendarIcon,
  CalendarRangeIcon,
  ChartNoAxesColumnIcon,
  CloudRainIcon,
  CoffeeIcon,
  DiffIcon,
  FlagIcon,
  type IconComponent,
  MapPinIcon,
  MoonIcon,
  RulerIcon,
  ShieldIcon,
  SproutIcon,
  SwordsIcon,
  ThermometerIcon,
  TimerIcon,
  TrendingUpIcon,
  TrophyIcon,
  UserIcon,
  UsersIcon,
  WarehouseIcon,
  WindIcon,
} from "@signal-caller/ui";

import type { CatalogField, FieldGroupId } from "../../lib/filters/catalog";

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

const FIELD_ICON_OVERRIDES: Partial<Record<string, IconComponent>> = {
  roof: WarehouseIcon,
  tempF: ThermometerIcon,
  windMph: WindIcon,
  primeTime: MoonIcon,
  season: CalendarIcon,
  afterBye: CoffeeIcon,
  down: FlagIcon,
  yardsToGo: RulerIcon,
  outcome: TrophyIcon,
  gameState: TrendingUpIcon,
  divisionGame: SwordsIcon,
  quarterback: UserIcon,
};

export function getFieldIcon(field: CatalogField): IconComponent {
  return FIELD_ICON_OVERRIDES[field.id] ?? GROUP_ICONS[field.group];
}
