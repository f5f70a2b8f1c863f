"""A small in-memory league whose names have the ambiguities of the real one."""

from signal_caller.ask.lookup import Lookup
from signal_caller.ask.name_index import build_name_index
from signal_caller.ask.rosters import Membership, Rosters
from signal_caller.ask.schemas import AskRequest
from signal_caller.ask.service import answer_question
from test.support.snapshots import build_player, build_snapshot

# Name, position, relevance, and the first and last season with each team.
PLAYERS = [
    ("Josh Allen", "QB", 700, {"BUF": (2018, 2026)}),
    ("Jalen Hurts", "QB", 650, {"PHI": (2020, 2026)}),
    ("Ja'Marr Chase", "WR", 600, {"CIN": (2021, 2026)}),
    ("Jared Goff", "QB", 590, {"LA": (2016, 2020), "DET": (2021, 2026)}),
    ("Amon-Ra St. Brown", "WR", 580, {"DET": (2021, 2026)}),
    ("Christian McCaffrey", "RB", 570, {"SF": (2022, 2026)}),
    ("Saquon Barkley", "RB", 560, {"NYG": (2018, 2023), "PHI": (2024, 2026)}),
    ("Joe Burrow", "QB", 550, {"CIN": (2020, 2026)}),
    ("Jordan Love", "QB", 500, {"GB": (2020, 2026)}),
    ("Bo Nix", "QB", 490, {"DEN": (2024, 2026)}),
    ("Kyren Williams", "RB", 480, {"LA": (2022, 2026)}),
    ("Jameson Williams", "WR", 420, {"DET": (2022, 2026)}),
    ("Chase Brown", "RB", 410, {"CIN": (2023, 2026)}),
    ("A.J. Brown", "WR", 400, {"PHI": (2022, 2025)}),
    ("Tee Higgins", "WR", 390, {"CIN": (2020, 2025)}),
    ("Brandon Aubrey", "K", 300, {"DAL": (2023, 2026)}),
    ("Isaiah Likely", "TE", 200, {"BAL": (2022, 2026)}),
    ("Jake Browning", "QB", 50, {"CIN": (2023, 2024)}),
    ("Trent Nixon", "WR", 5, {"CIN": (2022, 2023)}),
]


def build_lookup():
    players, memberships = [], {}
    for name, position, _, seasons_by_team in PLAYERS:
        team_seasons = [
            (team, season)
            for team, (first_season, last_season) in seasons_by_team.items()
            for season in range(first_season, last_season + 1)
        ]
        (_, first_season), (team, last_season) = team_seasons[0], team_seasons[-1]
        player = build_player(name, position, team, (first_season, last_season))
        players.append(player)
        memberships[player.id] = dict.fromkeys(team_seasons, Membership(1, 18, 0))
    snapshot = build_snapshot(players, [relevance for _, _, relevance, _ in PLAYERS])
    rosters = Rosters(memberships)
    return Lookup(snapshot, rosters, build_name_index(snapshot, rosters))


LOOKUP = build_lookup()


def ask_question(question, player_ids=()):
    return answer_question(AskRequest(question=question, player_ids=player_ids), LOOKUP)


def parse_spec(question):
    reply = ask_question(question)
    assert reply.supported, reply.reason
    return reply.spec


def get_filters(spec):
    return {item.field: item.values for item in spec.filters.items}
