import type { Teammate } from "@signal-caller/api-client/schema";

export function hasGamesOnBothSides({ gamesWith, gamesWithout }: Teammate): boolean {
  return gamesWith > 0 && gamesWithout > 0;
}
