"""The sample's teams and fictional players."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Team:
    division: str
    # In nflverse's terms.
    roof: str
    surface: str
    september_temp_f: int


TEAMS = {
    "ARI": Team("NFC West", "closed", "grass", 95),
    "BUF": Team("AFC East", "outdoors", "a_turf", 68),
    "CIN": Team("AFC North", "outdoors", "fieldturf", 78),
    "DET": Team("NFC North", "dome", "fieldturf", 72),
    "GB": Team("NFC North", "outdoors", "grass", 66),
    "KC": Team("AFC West", "outdoors", "grass", 80),
    "MIN": Team("NFC North", "dome", "sportturf", 68),
    "SEA": Team("NFC West", "outdoors", "fieldturf", 74),
}

ROLES = ("QB1", "QB2", "RB1", "RB2", "WR1", "WR2", "WR3", "TE1", "K1")
# In the order of `ROLES`.
NAMES_BY_TEAM = {
    "ARI": "Colby Renner, Drew Halvorsen, Tyrese Bellamy, Omari Ledbetter, Darius Kingsley Jr., "
    "Micah Thornbury, Ellis Varnado, Grant Sobczak, Tomás Peñalver",
    "BUF": "Wyatt Lindqvist, Reid Castellano, Jamal Prewitt, Kendrick Oyelaran, Andre Whitlock, "
    "Cam Delacroix, Nico Tillery, Brock Vandermeer, Owen Pruszko",
    "CIN": "Garrett Stroman, Eli Brandvold, Terrell Mabry, Isaiah Fontenot, De'Shawn Merriweather, "
    "Jalen Ashgrove, Quincy Radcliffe, Mason Dvorak, Lucas Eberhart",
    "DET": "Carter Winslade, Nate Okerlund, Marcus Fairbanks, Devin Okonkwo, Amari Lockridge, "
    "T.J. Rainwater, Corey Stallings, Hunter Kowalczyk, Ben Sorrentino",
    "GB": "Logan Thibodeaux, Sam Ferrante, Rashad Culpepper, Trey Hollins, Xavier Pemberton, "
    "Malik Dunleavy, Jonah Easterling, Tucker Brandywine, Anders Nyquist",
    "KC": "Beau Calloway, Trent Yarbrough, Dominic Sayles, Kobe Lattimer, "
    "Demetrius Montgomery-Vanderpool, Zion Hargrave, Levi Broussard, Travis Oakhurst, Ian Mulvaney",
    "MIN": "Jace Ellington, Cole Abernathy, Elijah Whitlock, Donte Rutledge, Keon Satterfield, "
    "Bryce Underhill, Rico Valentine, Dalton Haugen, Miles Petrakis",
    "SEA": "Russell Kincannon, Tanner Moxley, Javon Tolliver, Sione Fakatava, Tariq Blackwood, "
    "Emmett Larkspur, Deon Galloway, Noah Steinbach, Felix Aranda",
}

# No real player's id has this prefix.
PLAYER_ID_PREFIX = "99-"


@dataclass(frozen=True)
class Player:
    id: str
    name: str
    role: str
    first_team: str

    @property
    def position(self) -> str:
        return self.role[:-1]

    @property
    def pfr_id(self) -> str:
        return f"Samp{self.id[-4:]}"


PLAYERS = [
    Player(f"{PLAYER_ID_PREFIX}{team_number:05}{role_number:02}", name, role, team)
    for team_number, (team, names) in enumerate(NAMES_BY_TEAM.items(), start=1)
    for role_number, (role, name) in enumerate(zip(ROLES, names.split(", "), strict=True), start=1)
]
PLAYER_IDS_BY_NAME = {player.name: player.id for player in PLAYERS}
