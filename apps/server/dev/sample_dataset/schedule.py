"""The sample's schedule: a repeated round robin with byes, then playoffs, with weather."""

from dataclasses import dataclass
from datetime import date, timedelta
from random import Random

from dev.sample_dataset.league import TEAMS

FIRST_SUNDAY_BY_SEASON = {2024: date(2024, 9, 8), 2025: date(2025, 9, 7), 2026: date(2026, 9, 13)}
LAST_SEASON = max(FIRST_SUNDAY_BY_SEASON)
LAST_WEEK = 12
REGULAR_SEASON_WEEKS = range(1, 19)

# Any two teams meet once in these weeks. For these pairs, that meeting is their bye.
BYE_WEEKS = range(3, 10)
BYE_PAIRS = [{"ARI", "GB"}, {"BUF", "MIN"}, {"CIN", "SEA"}, {"DET", "KC"}]
PLAYOFF_GAMES_BY_SEASON = {
    2024: [(21, "CON", "BUF", "KC"), (21, "CON", "GB", "DET")],
    2025: [(21, "CON", "CIN", "BUF"), (21, "CON", "MIN", "SEA")],
}
NEUTRAL_SITE_WEEK = 4
# Days after Sunday, and Eastern time. Each week's last game is at night, on a rotating day.
DAY_SLOTS = [(0, "13:00"), (0, "13:00"), (0, "16:25")]
NIGHT_SLOTS = [(0, "20:20"), (1, "20:15"), (-3, "20:15")]


@dataclass(frozen=True)
class Weather:
    conditions: str
    temp_f: int
    wind_mph: int


@dataclass(frozen=True)
class Game:
    season: int
    week: int
    game_type: str
    away_team: str
    home_team: str
    slot: tuple[int, str] = DAY_SLOTS[-1]
    is_neutral: bool = False

    @property
    def id(self) -> str:
        return f"{self.season}_{self.week:02}_{self.away_team}_{self.home_team}"

    @property
    def teams(self) -> tuple[str, str]:
        return self.away_team, self.home_team

    @property
    def game_date(self) -> date:
        return FIRST_SUNDAY_BY_SEASON[self.season] + timedelta(self.slot[0], weeks=self.week - 1)

    @property
    def roof(self) -> str:
        return "outdoors" if self.is_neutral else TEAMS[self.home_team].roof


def list_games(season: int) -> list[Game]:
    games = [game for week in REGULAR_SEASON_WEEKS for game in _list_week_games(season, week)]
    return games + [Game(season, *game) for game in PLAYOFF_GAMES_BY_SEASON.get(season, [])]


def generate_weather(game: Game) -> Weather:
    random = Random(f"weather {game.id}")
    temp_f = round(random.gauss(TEAMS[game.home_team].september_temp_f - 2.5 * game.week, 7))
    precipitation = "Snow" if temp_f <= 32 else "Light Rain"
    conditions = random.choice(["Sunny", "Clear", "Partly Cloudy", "Cloudy", precipitation])
    return Weather(conditions, temp_f, wind_mph=round(random.triangular(0, 26, 5)))


def _list_week_games(season: int, week: int) -> list[Game]:
    fixed_team, *other_teams = TEAMS
    offset = (season + week) % len(other_teams)
    order = [fixed_team, *other_teams[offset:], *other_teams[:offset]]
    slots = [*DAY_SLOTS, NIGHT_SLOTS[week % len(NIGHT_SLOTS)]]
    games = []
    for index in range(len(slots)):
        pair = (order[index], order[-1 - index])
        if week in BYE_WEEKS and set(pair) in BYE_PAIRS:
            continue
        away_team, home_team = pair if week % 2 else reversed(pair)
        slot = slots[(index + week // 2) % len(slots)]
        is_neutral = week == NEUTRAL_SITE_WEEK and index == 1
        games.append(Game(season, week, "REG", away_team, home_team, slot, is_neutral))
    return games
