"""Fans' words for the catalog's stats. A stat's label needs no entry."""

from signal_caller.ask.meanings import StatReference, VocabularyEntry
from signal_caller.dataset.catalog.stats import RECEIVERS, STATS

_PASS = "(?:pass|passes|passed|passing|throw|throws|threw|thrown|throwing|toss|tosses)"
_RUSH = "(?:rush|rushes|rushed|rushing|run|runs|ran|running|ground)"
_CATCH = "(?:rec|receiving|reception|catch|catches|caught|catching)"
_KICK = "(?:kick|kicks|kicked|kicking|make|makes|made|hit|hits)"
_SCORE = "(?:score|scores|scored|scoring)"
_AMOUNT = (
    "(?:(?:a lot|way|much|any|far) )?(?:more or (?:less|fewer)|more|less|fewer|as many|as much)"
)
# Between a verb and its object: "throw [for more] yards".
_GAP = f"(?: for)?(?: {_AMOUNT})?"
# Between an object and its verb: "how many yards [does Lamar] run for".
_SUBJECT = r" (?:does|did|has)(?: \w+){1,5}"
_FIELD_GOALS = "(?:field goals?|fgs?)"
_LEAGUE = "(?:leagues?|formats?)"

# Plain "points" takes its scoring format from any other part of the question.
POINTS = StatReference(dict.fromkeys(STATS["fpPpr"].positions, "fpPpr"))

_HALF_PPR = r"(?:(?:half|0\.5)(?: a)?(?: points)? (?:ppr|per reception)|hppr|halfppr|half points)"
_STANDARD = "(?:standard|std|(?:non|no|0) ppr|nonppr)"
_PPR = "(?:(?:full|1)(?: points)? )?ppr"

PATTERNS_BY_STAT_ID = {
    "fpPpr": [_PPR],
    "fpHalfPpr": [_HALF_PPR],
    "fpStandard": [_STANDARD],
    "passAtt": [
        f"{_PASS} (?:attempts|volume)",
        f"{_PASS}(?: it| the ball)? {_AMOUNT}(?: passes)?",
        f"(?:attempts|attempted){_GAP} passes",
        "passes(?: thrown| attempted)?|throws|air it out",
    ],
    "passCmp": [
        "(?:pass |passing )?(?:completions?|comps?|cmp)",
        f"complete[sd]?{_GAP} passes|passes completed",
    ],
    "passYds": [f"{_PASS}{_GAP} yards", "yards (?:passing|thrown)|passing|pyds"],
    "passInt": [
        f"(?:{_PASS}{_GAP} )?(?:interceptions?|ints?|picks)(?: thrown)?",
        "picked off|intercepted",
    ],
    "passTd": [
        f"{_PASS}{_GAP} tds(?: passes)?",
        "tds (?:pass|passes|throws|thrown)",
        "passing scores",
    ],
    "rushAtt": [
        f"{_RUSH} (?:attempts|volume|work|workload|usage)",
        f"(?:{_RUSH}|carry)(?: it| the ball| the rock)? {_AMOUNT}",
        "(?:rushing )?carries|rushes|runs|totes|carry (?:count|totals?|the ball)|carry(?= games )",
    ],
    "rushYds": [f"{_RUSH}{_GAP} yards", "yards (?:rushing|on the ground)|rushing"],
    "rushTd": [f"{_RUSH}{_GAP} (?:tds|scores)", "tds (?:runs?|rushing|on the ground)"],
    "targets": [
        "targets|targeted|target(?: volume| count| totals?)?|thrown to",
        "(?:receiving|passing game) (?:work|usage)",
        "(?:(?<=more )|(?<=fewer )|(?<=less )|(?<=many ))looks",
    ],
    "rec": [
        "receptions?|recs?|catches|grabs|catch (?:count|totals?)",
        f"{_CATCH}{_GAP} (?:passes|balls)(?! from)",
        f"catch {_AMOUNT}|(?:passes|balls|targets) caught",
    ],
    "recYds": [f"{_CATCH}{_GAP} yards", "yards (?:receiving|received)|receiving"],
    "recTd": [
        f"{_CATCH}{_GAP} (?:tds|scores)(?: passes)?",
        "tds (?:catch|catches|receptions?|grabs?|receiving)",
    ],
    "airYds": ["airyards"],
    "touches": ["touch(?:es)? the ball|touch (?:count|totals?)"],
    "scrimmageYds": [
        "(?:total|combined|scrim) yards(?: from scrimmage)?|yards from scrimmage|yfs",
        rf"{_RUSH} (?:\+|plus) {_CATCH} yards",
        f"combined {_RUSH} and {_CATCH} yards|{_RUSH} and {_CATCH} yards combined",
    ],
    "totalTd": [
        f"total tds|{_SCORE}(?: a)?{_GAP} tds",
        "(?<=likely to )score(?= (?:at|on|in|with|without|when|vs|against) )",
        "(?:finds?|found|reach(?:es)?|hits?|gets? in(?:to)?) (?:the )?(?:end zone|endzone|paydirt)",
    ],
    "fumblesLost": ["fumbles?|fumbled|fumbling", f"(?:lost|loses?){_GAP} fumbles?"],
    "fgAtt": [
        f"(?:{_FIELD_GOALS}|kick|kicks) (?:attempts|attempted|tries|chances|opportunities)|fga",
        f"(?:attempts|attempted|try){_GAP} {_FIELD_GOALS}|kick {_AMOUNT}|total kicks",
    ],
    "fgMade": [
        f"(?:{_KICK}{_GAP} )?{_FIELD_GOALS}(?: made| makes)?",
        f"fgm|(?:made|makes?){_GAP} kicks|kicks made",
    ],
    "xpMade": [
        f"(?:{_KICK}{_GAP} )?(?:extra points|xps?|xpm)(?: made)?",
        "pats? made",
        "(?<!the )(?<!vs )(?<!against )pats",
    ],
    "snaps": [
        "(?:offensive )?snaps(?: played)?|snap (?:counts?|totals?)",
        "play (?:more|less)(?= (?:with|without|when|at|on|in) )",
    ],
    "snapShare": ["snaps? (?:%|shares?|rate)", "(?:%|share) of (?:the )?snaps"],
    "targetShare": [
        "targets? (?:%|shares?|market share)",
        "(?:%|share) of (?:the )?(?:team )?targets",
    ],
}


def build_stat_reference(stat_id: str, *, is_fallback: bool = False) -> StatReference:
    return StatReference(dict.fromkeys(STATS[stat_id].positions, stat_id), is_fallback)


STAT_ENTRIES: list[VocabularyEntry] = [
    (build_stat_reference("rushYds"), [f"yards(?={_SUBJECT} {_RUSH} )"]),
    (build_stat_reference("rushTd"), [f"tds(?={_SUBJECT} {_RUSH} )"]),
    (build_stat_reference("recYds"), [f"yards(?={_SUBJECT} received? )"]),
    (build_stat_reference("recTd"), [f"tds(?={_SUBJECT} {_CATCH} )"]),
    (build_stat_reference("rec"), [f"(?:passes|balls)(?={_SUBJECT} {_CATCH} )"]),
    (build_stat_reference("passCmp"), [f"passes(?={_SUBJECT} completed? )", "completed?"]),
    *(
        (build_stat_reference(stat_id), patterns)
        for stat_id, patterns in PATTERNS_BY_STAT_ID.items()
    ),
    (POINTS, ["points|fpts|fps?|ppg|fppg|fpg"]),
    (StatReference({"QB": "passYds", "RB": "rushYds", "WR": "recYds", "TE": "recYds"}), ["yards"]),
    (
        StatReference({"QB": "passYds", **dict.fromkeys(RECEIVERS, "recYds")}),
        ["yards (?:through|in) the air"],
    ),
    (StatReference({"QB": "passTd", **dict.fromkeys(RECEIVERS, "totalTd")}), ["tds"]),
    (StatReference({"QB": "passAtt", "RB": "rushAtt", "K": "fgAtt"}), ["attempts"]),
    (
        StatReference(
            {"QB": "passAtt", "RB": "touches", "WR": "targets", "TE": "targets", "K": "fgAtt"},
            is_fallback=True,
        ),
        [
            "usage|volume|workload|(?:involved|involvement)(?: in the offense)?|(?:more|less) work",
            "(?:get|gets|see|sees) the ball",
        ],
    ),
    (
        build_stat_reference("passAtt", is_fallback=True),
        ["(?:throw|threw|pass)(?: for| the ball| it)?"],
    ),
    (
        build_stat_reference("rushAtt", is_fallback=True),
        ["(?:run|ran|(?<!with )(?<!without )rush)(?: for| the ball| it)?"],
    ),
    (build_stat_reference("rec", is_fallback=True), ["catch|caught|hauls? in"]),
    (build_stat_reference("fpPpr", is_fallback=True), [f"{_PPR} {_LEAGUE}"]),
    (build_stat_reference("fpHalfPpr", is_fallback=True), [f"{_HALF_PPR} {_LEAGUE}"]),
    (build_stat_reference("fpStandard", is_fallback=True), [f"{_STANDARD} {_LEAGUE}"]),
]
