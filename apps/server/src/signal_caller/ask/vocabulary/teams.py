"""Teams, divisions and stadiums. Each team's city, nickname and code come from the catalog."""

from collections import Counter

from signal_caller.ask.declines import Decline
from signal_caller.ask.meanings import TeamReference, VocabularyEntry
from signal_caller.dataset.teams import TEAMS, Team

ALIASES_BY_CODE = {
    "ARI": "cards|zona|az",
    "CIN": "cincy|cinci",
    "DAL": "the boys",
    "GB": "the pack|gnb",
    "IND": "indy",
    "JAX": "jags|jac",
    "LA": "lar|la rams",
    "LAC": "bolts|la chargers|san diego(?: chargers)?",
    "LV": "vegas(?: raiders)?|oakland(?: raiders)?",
    "MIA": "fins|phins",
    "MIN": "vikes|minny",
    "NE": "pats",
    "NO": "nola",
    "NYG": "ny giants|g men|gmen",
    "NYJ": "ny jets",
    "PHI": "philly",
    "PIT": "pittsburg",
    "SF": "niners?|9ers|san fran|40 niners",
    "TB": "bucs?|tampa",
    "WAS": "commies|wsh|wft|washington football team",
}

STADIUMS_BY_CODE = {
    "BUF": "highmark|orchard park",
    "CHI": "soldier",
    "CIN": "paycor",
    "DAL": "jerry world|jerryworld",
    "DEN": "mile high",
    "DET": "ford field",
    "GB": "lambeau",
    "IND": "lucas oil",
    "KC": "arrowhead",
    "MIA": "hard rock",
    "MIN": "us bank",
    "NE": "gillette|foxborough|foxboro",
    "NO": "superdome",
    "PHI": "the linc",
    "PIT": "heinz|acrisure",
    "SEA": "lumen",
}

DIVISIONS = {
    "afc east": ("BUF", "MIA", "NE", "NYJ"),
    "afc north": ("BAL", "CIN", "CLE", "PIT"),
    "afc south": ("HOU", "IND", "JAX", "TEN"),
    "afc west": ("DEN", "KC", "LAC", "LV"),
    "nfc east": ("DAL", "NYG", "PHI", "WAS"),
    "nfc north": ("CHI", "DET", "GB", "MIN"),
    "nfc south": ("ATL", "CAR", "NO", "TB"),
    "nfc west": ("ARI", "LA", "SEA", "SF"),
}

# These codes are also words, so they name a team only directly after "vs" or "against".
# "TEN" is spelled "10" by the time it is matched.
WORD_CODE_PATTERNS = {"NO": "no", "WAS": "was", "TEN": "10"}
AMBIGUOUS_CITY = Decline("Which team do you mean?", "Two teams play in {words}. Use the nickname.")

_TEAM_COUNTS_BY_CITY = Counter(team.city for team in TEAMS.values())


def _build_team_patterns(team: Team) -> list[str]:
    city, nickname = team.city.lower(), team.nickname.lower()
    singular = nickname.removesuffix("s")
    patterns = [f"(?:{city} )?{nickname}", f"(?<=as )an? {singular}"]
    if _TEAM_COUNTS_BY_CITY[team.city] == 1:
        patterns.append(city)
    if team.code in WORD_CODE_PATTERNS:
        patterns.append(f"(?:(?<=vs )|(?<=against )){WORD_CODE_PATTERNS[team.code]}")
    else:
        patterns.append(f"{team.code.lower()}(?: {nickname})?")
    if team.code in ALIASES_BY_CODE:
        patterns.insert(0, ALIASES_BY_CODE[team.code])
    return [f"(?:{'|'.join(patterns)})(?: defense| d)?"]


def _list_conference_codes(conference: str) -> tuple[str, ...]:
    return tuple(
        code for name, codes in DIVISIONS.items() if name.startswith(conference) for code in codes
    )


_TEAM_GROUPS = DIVISIONS | {name: _list_conference_codes(name) for name in ("afc", "nfc")}

TEAM_ENTRIES: list[VocabularyEntry] = [
    (AMBIGUOUS_CITY, ["la|los angeles|ny|new york"]),
    *((TeamReference((team.code,)), _build_team_patterns(team)) for team in TEAMS.values()),
    *(
        (TeamReference((code,), is_stadium=True), [f"(?:{names})(?: field| stadium)?"])
        for code, names in STADIUMS_BY_CODE.items()
    ),
    *(
        (TeamReference(codes), [f"{name}(?: teams| opponents| rivals| foes| defenses)?"])
        for name, codes in _TEAM_GROUPS.items()
    ),
]
