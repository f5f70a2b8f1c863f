"""Phrases that choose seasons. "Year" is already spelled "season"."""

import re

from signal_caller.ask.meanings import (
    Criterion,
    Cue,
    SeasonAnchor,
    SeasonReference,
    VocabularyEntry,
)

_YEAR = r"(?:19|20)\d\d"
_SEASON = f"(?:the )?{_YEAR}(?: season)?"
_RECENT = "(?:last|past|previous|latest|most recent)"
_COUNT = r"(?:[1-9]\d?|couple(?: of)?|few)"
_PLAYOFFS = "(?:the )?(?:playoffs?|play offs|postseason|post season)(?: games)?"
_ONWARD = "on(?= $| (?:,|in|at|with|without|vs|against) )"
COUNTS_BY_WORD = {"couple": 2, "few": 3}
# No field marks a playoff game. `parser.spec` moves this bound for the seasons of 17 weeks.
FIRST_PLAYOFF_WEEK = 19
PLAYOFF_WEEKS = Criterion("week", bounds=(FIRST_PLAYOFF_WEEK, None))
EARLY_PLAYOFF_WEEKS = Criterion("week", bounds=(FIRST_PLAYOFF_WEEK - 1, None))


def _build_season_reference(anchor: SeasonAnchor, offset: int = 0) -> SeasonReference:
    return SeasonReference((anchor, offset), (anchor, offset))


def _parse_number(text: str) -> int:
    words = (str(COUNTS_BY_WORD.get(word, word)) for word in text.split())
    return next(int(word) for word in words if word.isdecimal())


def _parse_year_range(text: str) -> SeasonReference:
    first_text, last_text = re.findall(r"\d+", text)
    # The second year may omit its century: "2022-24".
    years = int(first_text), int(first_text[: -len(last_text)] + last_text)
    return SeasonReference(("zero", min(years)), ("zero", max(years)))


def _parse_winter_season(text: str) -> SeasonReference:
    """Read "the 2023-24 season" as the one season that ends in the winter of 2024."""
    years = _parse_year_range(text)
    is_one_season = years.last[1] - years.first[1] == 1
    return SeasonReference(years.first, years.first) if is_one_season else years


SEASON_ENTRIES: list[VocabularyEntry] = [
    (
        lambda text: _build_season_reference("zero", _parse_number(text)),
        [f"{_YEAR}(?: nfl)?(?: seasons?)?"],
    ),
    (
        _parse_year_range,
        [
            f"{_YEAR} (?:to|through|thru|until|till) {_YEAR}",
            rf"{_YEAR} to \d\d",
            f"between {_YEAR} and {_YEAR}",
        ],
    ),
    (_parse_winter_season, [rf"{_YEAR} to (?:{_YEAR}|\d\d) season"]),
    (
        lambda text: SeasonReference(("zero", _parse_number(text)), ("latest", 0)),
        [
            f"(?:since|starting(?: in| from| with)?|(?:going |dating )?back to) {_SEASON}",
            f"since the (?:start|beginning) of {_SEASON}",
            rf"{_YEAR} (?:\+|onwards?|forward|(?:and|or) (?:later|after|beyond|up))",
            f"{_YEAR} (?:to|through|until) (?:now|today|date|(?:the )?present|this season)",
            f"from {_YEAR} {_ONWARD}",
        ],
    ),
    (
        lambda text: SeasonReference(("zero", _parse_number(text) + 1), ("latest", 0)),
        [f"(?:after|post) {_SEASON}"],
    ),
    (
        lambda text: SeasonReference(("career_start", 0), ("zero", _parse_number(text) - 1)),
        [f"(?:before|pre|prior to) {_SEASON}"],
    ),
    (
        lambda text: SeasonReference(("career_start", 0), ("zero", _parse_number(text))),
        [f"(?:through|thru|up to|until) {_SEASON}", f"{_YEAR} (?:and|or) (?:earlier|before)"],
    ),
    (_build_season_reference("latest"), ["(?:this|current) season|season to date|ytd"]),
    (_build_season_reference("latest", -1), ["(?:last|previous|prior) season|a season ago"]),
    (
        SeasonReference(("latest", -1), ("latest", 0)),
        [
            "since (?:the (?:start|beginning) of )?last season",
            "this season and last(?! season)",
            f"from last season {_ONWARD}",
        ],
    ),
    (
        _build_season_reference("latest", -1),
        ["(?<=this season vs )last|(?<=this season than )last"],
    ),
    (lambda text: _build_season_reference("latest", -_parse_number(text)), [r"\d seasons? ago"]),
    (
        lambda text: SeasonReference(("latest", 1 - _parse_number(text)), ("latest", 0)),
        [f"{_RECENT} {_COUNT} seasons?"],
    ),
    (
        lambda text: SeasonReference(("career_end", 1 - _parse_number(text)), ("career_end", 0)),
        [f"his (?:{_RECENT}|final) {_COUNT} seasons"],
    ),
    (_build_season_reference("career_end"), ["his (?:final|last) season"]),
    (
        SeasonReference(("career_start", 0), ("career_end", 0)),
        [
            "(?:whole|entire|full) career|over the seasons",
            "career|all time|alltime|lifetime|(?:all|every)(?: of)?(?: his)? seasons|every season",
            "since (?:entering|he entered|he came into|coming into|joining) the (?:league|nfl)",
            "since (?:his )?(?:rookie season|debut)|since (?:he was|being) (?:drafted|a rookie)",
            f"from his rookie season {_ONWARD}",
        ],
    ),
    (_build_season_reference("rookie"), ["rookie season|(?:as|he was) a rookie"]),
    (_build_season_reference("rookie", 1), ["sophomore season|2nd season(?! with| in| as)"]),
    (_build_season_reference("rookie"), ["1st season(?! with| in| as)"]),
    (
        lambda text: SeasonReference(("rookie", 0), ("rookie", _parse_number(text) - 1)),
        [f"1st {_COUNT} seasons(?! with| in| as)"],
    ),
    (
        Cue.INCLUDE_PLAYOFFS,
        [
            rf"(?:including|include|includes|incl|inc|counting|count|plus|with|and|\+) {_PLAYOFFS}",
            f"(?:with )?{_PLAYOFFS} (?:included|too|as well|counted)",
            f"{_PLAYOFFS} and (?:the )?regular season",
        ],
    ),
    (
        Cue.STOP_WORD,
        [
            f"(?:excluding|exclude|no|non|not in|without|minus|ignoring|ignore|skip) {_PLAYOFFS}",
            f"not (?:including|include|counting|count) {_PLAYOFFS}|{_PLAYOFFS} excluded",
        ],
    ),
    (PLAYOFF_WEEKS, [_PLAYOFFS]),
]
