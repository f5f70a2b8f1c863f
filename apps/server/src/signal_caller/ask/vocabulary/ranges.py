"""Fans' words for ranges of numeric fields: weather, weeks, distance and score margin."""

import re
from collections.abc import Callable
from dataclasses import replace
from functools import partial

from signal_caller.ask.meanings import Criterion, Cue, Meaning, VocabularyEntry
from signal_caller.ask.vocabulary.quantities import (
    COMPARATOR,
    NUMBER,
    TRAILING_COMPARATOR,
    build_quantity_patterns,
    get_stat_step,
    parse_bounds,
    parse_threshold,
)
from signal_caller.dataset.catalog.field_types import NumericRange

_WEATHER = "(?: (?:weather|conditions|temps?|temperatures?|days?|climates?|out|outside))?"
_LINKING_VERB = (
    "(?: (?:is|are|was|were|of|at|gets?|drops?|dips?|falls?|hits?|goes|blows?|blowing))*"
)
_TEMPERATURE = "(?:(?:kickoff |game time )?(?:temps?|temperatures?))"
_WIND = "(?:(?:sustained )?winds?(?: speeds?)?)"
_DEGREES = " (?:degrees f|degrees|f)"
_MPH = " (?:mph|miles (?:per|an) hour)"
_NAMED_SEASON = r"(?:(?:the )?\d{4}|(?:this|last|his rookie) season)"
_WEEK_COMPARATOR = f"(?:{COMPARATOR}|since|through|thru)"
_WEEK_NUMBER = r"\d\d?"
_TRAILING = "(?:trailing|trails?|trailed|down|behind|losing)"
_LEADING = "(?:leading|leads?|led|(?<!put )(?<!puts )(?<!putting )(?<!racks )up|ahead|winning)"
_DOWN_AND = "(?:1st|2nd|3rd|4th)(?: down)? and"

# Vague words, and the inclusive bounds that they stand for.
PATTERNS_BY_DEFAULT_RANGE: dict[tuple[str, NumericRange], list[str]] = {
    ("tempF", (None, 40)): [
        f"(?:cold|colder|chilly){_WEATHER}|temperature(?= (?:affects?|matters?|splits?) )",
        f"low(?:er)? {_TEMPERATURE}|{_TEMPERATURE} (?:drops?|dips?)",
    ],
    ("tempF", (None, 32)): [
        f"(?:at or below )?(?:freezing|frigid)(?: cold)?{_WEATHER}(?: or (?:below|colder))?"
    ],
    ("tempF", (None, 31)): [f"(?:below |under |colder than |sub ?)freezing{_WEATHER}"],
    ("tempF", (33, None)): [f"(?:above|over|warmer than) freezing{_WEATHER}"],
    ("tempF", (70, None)): [f"(?:warm|warmer){_WEATHER}"],
    ("tempF", (80, None)): [f"(?:hot|hotter|heat){_WEATHER}", f"high {_TEMPERATURE}"],
    ("windMph", (15, None)): [
        f"(?:windy|windier|gusty|breezy|blustery){_WEATHER}",
        "(?:(?:high|heavy|strong|big) )?winds?(?: picks up| is blowing| blows)?",
    ],
    ("windMph", (None, 9)): [f"calm(?: winds?)?{_WEATHER}", "(?:low|light|little) winds?"],
    ("week", (None, 9)): [
        "(?:1st|front) half of (?:the |a |each )?seasons?",
        f"1st half(?= of {_NAMED_SEASON} )",
    ],
    ("week", (10, None)): [
        "(?:2nd|back) half of (?:the |a |each )?seasons?",
        f"(?:2nd|back) half(?= of {_NAMED_SEASON} )",
    ],
    ("week", (15, 17)): ["fantasy (?:playoffs?|postseason)(?: weeks)?"],
    ("yardsToGo", (None, 3)): ["short (?:yards|distance)"],
    ("yardsToGo", (7, None)): ["long (?:yards|distance)"],
}

DISTANCES: dict[str, NumericRange] = {"short": (None, 3), "medium": (4, 6), "long": (7, None)}
# Thresholds whose stat is named by a verb: "when he throws for 300 yards".
STAT_VERBS = [
    ("passYds", "(?:throws|threw|throwing|passes|passed|passing) for", "(?: yards)?"),
    ("rushYds", "(?:runs|ran|running|rushes|rushed|rushing) for", "(?: yards)?"),
    ("passAtt", "(?:throws|threw|throwing|passes|attempts)(?: it| the ball)?", " (?:times|passes)"),
    ("rushAtt", "(?:runs|ran|rushes|carries|carried)(?: it| the ball)?", " times"),
    ("passTd", "(?:throws|threw|throwing)(?: for)?", " tds"),
    ("passInt", "(?:throws|threw|throwing)", " (?:picks?|interceptions?|ints?)"),
    ("fpPpr", "(?:scores|scored)", "(?: fantasy| ppr)? points"),
    ("totalTd", "(?:scores|scored)", " tds"),
    ("rec", "(?:catches|caught)", " (?:passes|balls)"),
    ("snapShare", "(?:plays|played|playing)", " % of (?:the )?snaps"),
    ("snaps", "(?:plays|played|playing)", " snaps"),
    ("targets", "(?:(?:is|was|gets) )?targeted", " times"),
]
# Restates "from week 10 on", "1st 4 weeks" and "weeks 1 through 4" as ordinary quantities.
WEEK_REWRITES = [(" on$", " onward"), ("^1st", "1 to"), (r"(?<=\d) (?:through|thru)", " to")]
# The smallest margin that each phrase describes.
MARGINS = {
    "a field goal": 3,
    "a tds": 7,
    "2 scores": 9,
    "2 + scores": 9,
    "2 or more scores": 9,
    "multiple scores": 9,
    "double digits": 10,
    "2 tds": 14,
    "2 + tds": 14,
}
# These compare with the largest margin of two scores, which `MARGINS` does not give.
UNSUPPORTED_MARGIN_PATTERN = "(?:more than|over|up to|at most) 2 scores|scores or (?:less|fewer)"


def _build_range_parser(
    field_id: str, parse: Callable[[str], NumericRange | None]
) -> Callable[[str], Meaning]:
    def parse_range(text: str) -> Meaning:
        bounds = parse(text)
        return Criterion(field_id, bounds=bounds) if bounds else Cue.UNKNOWN

    return parse_range


def _parse_temperature(text: str) -> NumericRange | None:
    """A bare temperature does not say which side of it is meant."""
    bounds = parse_bounds(text)
    return bounds if bounds and bounds[0] != bounds[1] else None


def _parse_weeks(text: str) -> NumericRange | None:
    for pattern, replacement in WEEK_REWRITES:
        text = re.sub(pattern, replacement, text)
    return parse_bounds(text)


def _parse_lead(text: str) -> NumericRange | None:
    if re.search(UNSUPPORTED_MARGIN_PATTERN, text):
        return None
    for phrase, margin in MARGINS.items():
        text = text.replace(f" {phrase}", f" {margin}")
    bounds = parse_threshold(text)
    return (bounds[0] or 1, bounds[1]) if bounds else None


def _parse_deficit(text: str) -> NumericRange | None:
    bounds = _parse_lead(text)
    if bounds is None:
        return None
    maximum, minimum = (None if bound is None else -bound for bound in bounds)
    return minimum, maximum


def _parse_margin_limit(text: str) -> NumericRange:
    limit = float(text.split()[1])
    return -limit, limit


def _parse_down_and_distance(text: str) -> Meaning:
    distance = text.partition(" and ")[2]
    bounds = DISTANCES.get(distance) or parse_bounds(distance)
    if bounds is None:
        return Cue.UNKNOWN
    return Criterion("down", (int(text[0]),), conjunct=Criterion("yardsToGo", bounds=bounds))


def _build_margin_patterns(verb: str, noun: str) -> list[str]:
    named_margin = "|".join(map(re.escape, MARGINS))
    amounts = [
        *build_quantity_patterns("(?: points)?"),
        f"(?:{COMPARATOR} )?(?:{named_margin})(?: {TRAILING_COMPARATOR})?",
    ]
    return [
        *(f"(?:{verb}(?: by)?|(?:a )?{noun} of) {amount}" for amount in amounts),
        rf"an? {NUMBER}(?: \+)? points {noun}",
    ]


_SCORED_TOUCHDOWN = Criterion("totalTd", bounds=(1, None))

RANGE_ENTRIES: list[VocabularyEntry] = [
    *(
        (Criterion(field_id, bounds=bounds, is_approximate=True), patterns)
        for (field_id, bounds), patterns in PATTERNS_BY_DEFAULT_RANGE.items()
    ),
    (
        _build_range_parser("tempF", _parse_temperature),
        [
            *(f"{amount}(?: heat)?{_WEATHER}" for amount in build_quantity_patterns(_DEGREES)),
            *build_quantity_patterns(f" (?:{_TEMPERATURE}|weather)"),
            *(
                f"(?:{_TEMPERATURE}|weather|when it){_LINKING_VERB} {amount}(?!{_MPH})"
                for amount in build_quantity_patterns(f"(?:{_DEGREES})?")
            ),
            f"(?:colder|cooler|warmer|hotter) than {NUMBER}",
            f"{NUMBER} (?:or|and) (?:colder|cooler|warmer|hotter)",
        ],
    ),
    (
        _build_range_parser("windMph", parse_threshold),
        [
            *build_quantity_patterns(f"(?:{_MPH}(?: of)? {_WIND}|{_MPH}| {_WIND})"),
            *(
                f"{_WIND}{_LINKING_VERB} {amount}"
                for amount in build_quantity_patterns(f"(?:{_MPH})?")
            ),
        ],
    ),
    (
        _build_range_parser("week", _parse_weeks),
        [
            f"weeks? {_WEEK_NUMBER} (?:to|through|thru) (?:week )?{_WEEK_NUMBER}",
            f"between weeks? {_WEEK_NUMBER} and (?:week )?{_WEEK_NUMBER}",
            f"(?:{_WEEK_COMPARATOR} )?weeks? {_WEEK_NUMBER}(?: {TRAILING_COMPARATOR})?",
            f"from week {_WEEK_NUMBER} on",
            f"1st {_WEEK_NUMBER} weeks(?: of (?:the|a|each) season)?",
        ],
    ),
    (
        Criterion("week", bounds=(1, 1)),
        ["season openers?|opening (?:week|weekend|day)|1st week(?: of the season)?"],
    ),
    (
        _build_range_parser("yardsToGo", parse_bounds),
        [f"{amount} to go" for amount in build_quantity_patterns("(?: yards)?")],
    ),
    (
        _parse_down_and_distance,
        [
            f"{_DOWN_AND} (?:{'|'.join(DISTANCES)})",
            f"{_DOWN_AND} {NUMBER}(?: {TRAILING_COMPARATOR})?",
        ],
    ),
    (
        _build_range_parser("scoreMargin", _parse_deficit),
        _build_margin_patterns(_TRAILING, "deficit"),
    ),
    (_build_range_parser("scoreMargin", _parse_lead), _build_margin_patterns(_LEADING, "lead")),
    (
        _build_range_parser("scoreMargin", _parse_margin_limit),
        [r"within \d\d?(?: points)?(?! yards)"],
    ),
    *(
        (
            _build_range_parser(stat_id, partial(parse_threshold, step=get_stat_step(stat_id))),
            [
                f"(?:when|if|where|games)(?: he)? {verb} {amount}"
                for amount in build_quantity_patterns(unit)
            ],
        )
        for stat_id, verb, unit in STAT_VERBS
    ),
    (_SCORED_TOUCHDOWN, ["(?:when|if|where|games) he (?:scores|scored)(?: a tds|(?= , | $))"]),
    (
        replace(_SCORED_TOUCHDOWN, bounds=(None, 0)),
        ["(?:when|if|where|games) he (?:does|did) not score a tds"],
    ),
    (
        Criterion("passInt", bounds=(1, None)),
        ["(?:when|if|where|games) he (?:throws|threw) an? (?:pick|interception|int)"],
    ),
]
