"""The 32 franchises. White text keeps a contrast of 4.5:1 on each color."""

from signal_caller.schemas import Schema


class Team(Schema):
    code: str
    city: str
    nickname: str
    color: str


TEAMS = {
    code: Team(code=code, city=city, nickname=nickname, color=color)
    for code, city, nickname, color in [
        ("ARI", "Arizona", "Cardinals", "#97233f"),
        ("ATL", "Atlanta", "Falcons", "#a71930"),
        ("BAL", "Baltimore", "Ravens", "#3b2a94"),
        ("BUF", "Buffalo", "Bills", "#0b45a8"),
        ("CAR", "Carolina", "Panthers", "#006fab"),
        ("CHI", "Chicago", "Bears", "#1c3460"),
        ("CIN", "Cincinnati", "Bengals", "#c43b0a"),
        ("CLE", "Cleveland", "Browns", "#5c3512"),
        ("DAL", "Dallas", "Cowboys", "#143f8f"),
        ("DEN", "Denver", "Broncos", "#c2410c"),
        ("DET", "Detroit", "Lions", "#0069a5"),
        ("GB", "Green Bay", "Packers", "#26543f"),
        ("HOU", "Houston", "Texans", "#123c56"),
        ("IND", "Indianapolis", "Colts", "#0a4486"),
        ("JAX", "Jacksonville", "Jaguars", "#006778"),
        ("KC", "Kansas City", "Chiefs", "#c8142f"),
        ("LA", "Los Angeles", "Rams", "#0d44ad"),
        ("LAC", "Los Angeles", "Chargers", "#006eab"),
        ("LV", "Las Vegas", "Raiders", "#45494d"),
        ("MIA", "Miami", "Dolphins", "#00747c"),
        ("MIN", "Minnesota", "Vikings", "#582c91"),
        ("NE", "New England", "Patriots", "#14396b"),
        ("NO", "New Orleans", "Saints", "#77642f"),
        ("NYG", "New York", "Giants", "#1a388c"),
        ("NYJ", "New York", "Jets", "#125740"),
        ("PHI", "Philadelphia", "Eagles", "#00565f"),
        ("PIT", "Pittsburgh", "Steelers", "#846100"),
        ("SEA", "Seattle", "Seahawks", "#17426e"),
        ("SF", "San Francisco", "49ers", "#aa0f0f"),
        ("TB", "Tampa Bay", "Buccaneers", "#b81414"),
        ("TEN", "Tennessee", "Titans", "#2a69ac"),
        ("WAS", "Washington", "Commanders", "#741c1c"),
    ]
}
