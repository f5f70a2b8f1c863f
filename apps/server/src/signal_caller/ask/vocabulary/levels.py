"""Fans' words for the levels of categorical fields. A level's catalog phrase needs no entry."""

import re

from signal_caller.ask.meanings import Criterion, VocabularyEntry
from signal_caller.dataset.catalog.field_types import LevelValue
from signal_caller.dataset.catalog.fields import DAY_NAMES, OVERTIME_QUARTER

_VENUE = "(?: (?:stadiums?|venues?|fields?|surfaces?|environments?|settings?))?"
_WEATHER = "(?: (?:weather|conditions|days?))?"
_BYE = "(?:(?:a|the|his|their|its) )?(?:team )?byes?(?: weeks?)?"
_DIVISION = "(?:division|divisional|div)"
_OWN_DIVISION = f"(?:(?:the|his|their) )?(?:own )?{_DIVISION}"
_OPPONENTS = "(?: (?:rivals?|opponents?|foes?|teams?|play|rivalry|rivalries))?"
_NIGHT = "(?:nights?|nite|nighters?|evenings?)(?: football)?"
_ORDINAL = "(?:1st|2nd|3rd|4th)"
_ORDINALS = f"{_ORDINAL}(?:(?: ,| or| and)+ {_ORDINAL}){{0,3}}"
_QUARTER = "(?:quarters?|qtrs?|q)"
_VERSUS = "(?:vs|than|compared to)(?: (?:in|on))?(?: the)?"

PATTERNS_BY_LEVEL: dict[tuple[str, LevelValue], list[str]] = {
    ("location", "home"): [
        "home(?: (?:field|turf|crowd|stadium|cooking|starts|fans))?(?: advantage)?",
        "homefield(?: advantage)?|in front of (?:the|his) (?:home|own) (?:crowd|fans)",
        "his own (?:stadium|building)|(?<=the )home team|hosting|hosts|(?<=by )location",
    ],
    ("location", "away"): [
        "away from home|(?<=the )(?:road|away) team|visiting|visits",
        "(?:road|away)(?: (?:trips?|starts|warrior))?|travell?ing|travels?|visitors?|visiting team",
    ],
    ("location", "neutral"): ["neutral (?:sites?|fields?|venues?)"],
    ("roof", "dome"): [
        f"(?:domes?|domed|indoors?|in doors|inside|climate controlled){_VENUE}",
        "(?:under|with) (?:a|the) (?:closed )?roof(?! open| is)(?: closed| over his head)?",
        "closed roofs?|roof (?:is )?closed",
    ],
    ("roof", "outdoor"): [
        f"(?:outdoors?|out doors|outside|open air){_VENUE}",
        "open (?:roofs?|stadiums?)|roof (?:is )?open|(?:no|without a) roof",
        "(?:outside|out of|away from|leaves|leaving) (?:a |the |his )?domes?",
    ],
    ("surface", "grass"): [f"(?:natural |real )?grass{_VENUE}", "natural (?:surfaces?|turf)"],
    ("surface", "turf"): [
        f"(?:field |astro )?(?:turf|astroturf|fieldturf){_VENUE}",
        f"(?:artificial|synthetic)(?: turf| grass)?{_VENUE}|fake (?:grass|turf)",
        "(?<=by )surface|surface(?= (?:affects?|matters?|splits?) )",
    ],
    ("precip", True): [
        f"(?:rain|rains|rained|raining|rainy|wet|precipitation|precip){_WEATHER}",
        f"(?:snow|snows|snowed|snowing|snowy){_WEATHER}",
        "(?:raining|snowing|rainy|wet) (?:out|outside)",
    ],
    ("precip", False): [f"dry{_WEATHER}"],
    ("primeTime", True): [
        "prime time|primetime|nights?|nighttime|night time|after dark",
        "(?:under )?the (?:bright )?lights(?: are on)?",
    ],
    ("primeTime", False): [
        "day games?|daytime|day time|daylight|(?:during|in) the day|(?:sunday )?afternoons?",
        "day(?= (?:vs|or|and) (?:at )?night)|(?<=night vs )day|(?<=night or )day",
    ],
    ("afterBye", True): [
        f"(?:after|following|post|(?:coming |comes |fresh )?(?:off|off of|out of)) {_BYE}",
        f"(?:week|1st game) (?:after|following|back from) {_BYE}",
    ],
    ("divisionGame", True): [
        f"(?:intra )?{_DIVISION}{_OPPONENTS}",
        f"(?:teams |opponents )?(?:inside|within|in) {_OWN_DIVISION}{_OPPONENTS}",
        _OWN_DIVISION,
    ],
    ("divisionGame", False): [
        f"(?:teams |opponents )?(?:outside|outside of|out of) {_OWN_DIVISION}{_OPPONENTS}",
        f"non ?{_DIVISION}{_OPPONENTS}",
    ],
    ("gameState", "trailing"): [
        "trailing|trails?|trailed|behind(?: on the scoreboard)?",
        "(?:playing )?(?:catch up|catchup)|chasing (?:points|the game)|comeback mode",
        "(?:negative|trailing) (?:game ?)?scripts?|(?:a|the) deficit",
        "game ?script(?= (?:affects?|matters?|splits?|dependent) )",
    ],
    ("gameState", "leading"): [
        "leading|ahead(?: on the scoreboard)?|(?:out )?in front",
        "(?:(?:protecting|nursing|holding) )?(?:a|the) lead",
        "(?:positive|leading) (?:game ?)?scripts?",
    ],
    ("gameState", "tied"): ["tied|tie games?"],
    ("outcome", "win"): ["victories|victory|winning efforts?|(?<=in )winning games"],
    ("outcome", "loss"): ["losses|defeats?|losing efforts?|(?<=in )losing games"],
    ("outcome", "tie"): ["ties"],
    ("quarter", OVERTIME_QUARTER): ["overtime|ot"],
    # Nearly every Monday and Thursday game is at night. A prime-time filter would only remove the
    # day games from the other side.
    ("dayOfWeek", "Monday"): [f"(?:monday|mon) {_NIGHT}|mnf|mon"],
    ("dayOfWeek", "Thursday"): [f"(?:thursday|thurs?|thu) {_NIGHT}|tnf|thurs?|thu"],
}

# "Does he win at home?" asks for a record. Only "when they win" is a condition.
INTRODUCED_PATTERNS_BY_LEVEL = {
    ("outcome", "win"): ["wins?|won"],
    ("outcome", "loss"): ["loss|loses?|lost"],
    ("gameState", "leading"): ["leads?|led|winning"],
    ("gameState", "trailing"): ["losing"],
}

GAME_STATES_BY_DIRECTION = {"up": "leading", "down": "trailing"}


def _parse_digits(text: str) -> tuple[int, ...]:
    return tuple(sorted({int(digit) for digit in re.findall("[1-4]", text)}))


def _build_night_criterion(*days: str) -> Criterion:
    return Criterion("primeTime", (True,), conjunct=Criterion("dayOfWeek", days))


LEVEL_ENTRIES: list[VocabularyEntry] = [
    *(
        (Criterion(field_id, (level,)), patterns)
        for (field_id, level), patterns in PATTERNS_BY_LEVEL.items()
    ),
    *(
        (Criterion(field_id, (level,), needs_introducer=True), patterns)
        for (field_id, level), patterns in INTRODUCED_PATTERNS_BY_LEVEL.items()
    ),
    *((Criterion("dayOfWeek", (day,)), [f"{day.lower()}s?"]) for day in DAY_NAMES),
    (_build_night_criterion("Sunday"), [f"sunday {_NIGHT}|snf"]),
    (_build_night_criterion("Saturday"), [f"saturday {_NIGHT}"]),
    (_build_night_criterion("Sunday", "Monday"), [f"sunday (?:or|and) monday {_NIGHT}"]),
    (_build_night_criterion("Sunday", "Thursday"), [f"sunday (?:or|and) thursday {_NIGHT}"]),
    (
        lambda text: Criterion("quarter", _parse_digits(text)),
        [
            f"{_ORDINALS} {_QUARTER}|q[1-4]|[1-4]q|quarter [1-4]",
            f"{_ORDINALS}(?= {_VERSUS} {_ORDINALS} {_QUARTER} )",
            "(?<=in the )4th(?= , | $)",
        ],
    ),
    (Criterion("quarter", (4,)), ["(?:final|last) quarter"]),
    (Criterion("quarter", (1,)), ["opening quarter"]),
    (
        Criterion("quarter", (1, 2), is_approximate=True),
        [
            "1st (?:half|halves)|1h|h1|before (?:halftime|the half)",
            f"1st(?= (?:{_VERSUS}|or) 2nd half)",
        ],
    ),
    (
        Criterion("quarter", (3, 4), is_approximate=True),
        [
            "2nd (?:half|halves)|2h|h2|after (?:halftime|the half)",
            f"2nd(?= (?:{_VERSUS}|or) 1st half)",
        ],
    ),
    (
        lambda text: Criterion("down", _parse_digits(text)),
        [f"(?:on )?{_ORDINALS} downs?", f"{_ORDINALS}(?= {_VERSUS} {_ORDINALS} downs? )"],
    ),
    (Criterion("down", (1, 2)), ["early downs?"]),
    (Criterion("down", (3, 4)), ["(?:late|money) downs?"]),
]
