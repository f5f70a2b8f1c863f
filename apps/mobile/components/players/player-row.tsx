import type { PlayerSummary } from "@signal-caller/api-client/schema";
import { Avatar, formatSpan, joinDetails, ListRow, type ListRowProps } from "@signal-caller/ui";

interface PlayerRowProps extends Omit<ListRowProps, "title" | "leading"> {
  player: PlayerSummary;
}

export function formatPlayerDetails(player: PlayerSummary): string {
  return joinDetails(player.position, player.team);
}

/** Adds the player's seasons, which distinguish players who share a name. */
export function formatCareerDetails(player: PlayerSummary): string {
  const seasonSpan = formatSpan([player.firstSeason, player.lastSeason]);
  return joinDetails(formatPlayerDetails(player), seasonSpan);
}

export function PlayerRow({ player, ...rowProps }: PlayerRowProps) {
  return (
    <ListRow
      leading={<Avatar name={player.name} color={player.teamColor} />}
      title={player.name}
      subtitle={formatPlayerDetails(player)}
      {...rowProps}
    />
  );
}
