"""The absences, trade and tendencies that make each verdict occur.

End-to-end tests rely on the results, which test/dev/test_sample_dataset.py pins.
"""

from dev.sample_dataset.league import PLAYERS, Player
from dev.sample_dataset.schedule import Game

# (season, first week, last week)
ABSENCES_BY_NAME = {
    # "Clear effect" on Devin Okonkwo.
    "Marcus Fairbanks": [(2024, 10, 15), (2025, 12, 16)],
    # "Likely effect" on Micah Thornbury.
    "Darius Kingsley Jr.": [(2025, 11, 15)],
    # "Probably noise" on De'Shawn Merriweather.
    "Jalen Ashgrove": [(2024, 1, 2), (2024, 11, 14), (2025, 15, 17)],
    # He arrives injured from a trade. Three games with Andre Whitlock are "Not enough data".
    "Tariq Blackwood": [(2026, 4, 9)],
    # Cole Abernathy takes over at quarterback.
    "Jace Ellington": [(2025, 10, 21)],
    "Zion Hargrave": [(2024, 13, 18), (2026, 1, 2)],
    "Brock Vandermeer": [(2025, 1, 2)],
    "Rashad Culpepper": [(2026, 10, 12)],
}

TRADED_PLAYER_NAME = "Tariq Blackwood"
TRADE_DESTINATION = "BUF"
TRADE_SEASON_AND_WEEK = (2026, 4)

OVERTIME_TEAM = "DET"
OVERTIME_WEEKS = (2, 11)

TARGET_WEIGHTS = {"WR1": 27, "WR2": 19, "WR3": 12, "TE1": 17, "RB1": 11, "RB2": 5}
CARRY_WEIGHTS = {"RB1": 64, "RB2": 24, "QB1": 10, "QB2": 10, "WR3": 2}


def get_team(player: Player, season: int, week: int) -> str:
    is_traded = player.name == TRADED_PLAYER_NAME and (season, week) >= TRADE_SEASON_AND_WEEK
    return TRADE_DESTINATION if is_traded else player.first_team


def is_absent(player: Player, game: Game) -> bool:
    return any(
        season == game.season and first_week <= game.week <= last_week
        for season, first_week, last_week in ABSENCES_BY_NAME.get(player.name, [])
    )


def list_roster(team: str, game: Game) -> list[Player]:
    return [player for player in PLAYERS if get_team(player, game.season, game.week) == team]


def list_lineup(team: str, game: Game) -> list[Player]:
    """Return the players who take part. Of the available quarterbacks, only the first does."""
    available = [player for player in list_roster(team, game) if not is_absent(player, game)]
    backups = [player for player in available if player.position == "QB"][1:]
    return [player for player in available if player not in backups]


def get_target_weight(player: Player, lineup: list[Player], game: Game) -> float:
    is_favored = {
        # "Clear effect" in domes.
        "Xavier Pemberton": game.roof != "outdoors",
        "Micah Thornbury": all(teammate.role != "WR1" for teammate in lineup),
    }.get(player.name)
    return TARGET_WEIGHTS.get(player.role, 0) * (2 if is_favored else 1)


def requires_overtime(game: Game) -> bool:
    return OVERTIME_TEAM in game.teams and game.week in OVERTIME_WEEKS
