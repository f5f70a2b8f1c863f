"""Why a question is declined, in the user's words. `vocabulary.unsupported` has more reasons."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from signal_caller.dataset.schemas import PlayerSummary

MAX_QUOTED_PHRASE_COUNT = 4


@dataclass(frozen=True)
class Decline:
    title: str
    # A format string.
    reason: str


class DeclinedError(Exception):
    def __init__(
        self, decline: Decline, *, candidates: Sequence[PlayerSummary] = (), **values: object
    ) -> None:
        self.title = decline.title
        self.reason = decline.reason.format(**values)
        self.candidates = list(candidates)
        super().__init__(self.reason)


def quote_phrases(phrases: Iterable[str]) -> str:
    """Return “a”, “b” and “c”, shortened if there are many."""
    quoted = [f"“{phrase}”" for phrase in dict.fromkeys(phrases)]
    if len(quoted) > MAX_QUOTED_PHRASE_COUNT:
        quoted[MAX_QUOTED_PHRASE_COUNT - 1 :] = ["other words"]
    *leading, last = quoted
    return f"{', '.join(leading)} and {last}" if leading else last


HOW_TO_ASK = "Ask how one player has done with or without a teammate, or in one situation."

PREDICTION = Decline("We don’t predict games", HOW_TO_ASK)
SCHEDULE = Decline("We don’t track schedules", HOW_TO_ASK)
ADVICE = Decline("We don’t make lineup calls", HOW_TO_ASK)
TOO_MANY_WORDS = Decline("Try a shorter question", HOW_TO_ASK)
UNKNOWN_WORDS = Decline(
    "We didn’t catch all of that",
    "We’re not sure what to do with {words}, and we won’t guess. Reword it or leave it out.",
)

NO_PLAYER = Decline("Name a player", HOW_TO_ASK)
TEAM_QUESTION = Decline("We cover players, not teams", HOW_TO_ASK)
ONLY_ABSENT_PLAYER = Decline(
    "Whose numbers do you want?", "Name the player whose games without {words} we should look at."
)
UNKNOWN_PLAYER = Decline(
    "We couldn’t find that player",
    "We found no NFL quarterback, running back, receiver, tight end or kicker for {words}.",
)
AMBIGUOUS_PLAYER = Decline("Which player do you mean?", "More than one player goes by {words}.")
SEVERAL_PLAYERS = Decline(
    "One player at a time",
    "That’s about more than one player. A Scenario compares one player’s own games.",
)
SEVERAL_TEAMMATES = Decline(
    "One teammate at a time", "A Scenario compares games with and without a single teammate."
)
NEVER_TEAMMATES = Decline(
    "They weren’t teammates", "{player} and {teammate} were never teammates in {seasons}."
)
NOT_A_QUARTERBACK = Decline(
    "We only track starts for quarterbacks", "Ask about games with or without {player} instead."
)
NOT_HIS_TEAM = Decline(
    "Not one of his teams",
    "We have no games of {player} with {words}. For an opponent, say “against”.",
)
TEAM_NOT_IN_SEASONS = Decline(
    "No games in that span", "We have no games of {player} with that team in {seasons}."
)
OWN_TEAM_AS_OPPONENT = Decline("That’s his own team", "{player} has never played against them.")

SEVERAL_STATS = Decline("One stat at a time", "That’s more than one stat: {words}. Pick one.")
STAT_NOT_FOR_POSITION = Decline(
    "Not a stat for his position", "We don’t track {words} for {positions}."
)
GAME_ONLY_STAT = Decline(
    "That stat covers whole games", "{stat} can’t be broken down by quarter, down or score."
)
SPLIT_BY_OWN_STAT = Decline(
    "That compares a stat with itself", "Split his games by something other than {stat}."
)
PLAY_CONDITION_ON_GAMES = Decline(
    "That describes plays, not games",
    "We can compare his plays by quarter, down or score, but we can’t pick games by {words}.",
)
KICKER_PLAY_SPLIT = Decline(
    "Not available for kickers", "Kickers can’t be split by quarter, down or score."
)

NOTHING_TO_COMPARE = Decline(
    "Nothing to compare yet", "Add a teammate or a situation, so that there are two sides."
)
INVALID_SCENARIO = Decline("We can’t make two sides of that", HOW_TO_ASK)
NOT_A_SIDE = Decline(
    "Too rare to compare", "There isn’t enough play {phrase} to make one side of a Scenario."
)
TWO_CONTRASTS = Decline(
    "One comparison at a time",
    "That asks for two comparisons. Keep one, and name a single side of the other.",
)
SEVERAL_COMPARISONS = Decline(
    "One comparison at a time", "We can’t make two sides out of {words}. Ask about one of them."
)

SEASONS_NOT_COVERED = Decline("We don’t have that season", "Our games cover {seasons}.")
SEASONS_NOT_PLAYED = Decline("No games in that span", "Our games of {player} cover {seasons}.")
SEASONS_NOT_CONSECUTIVE = Decline(
    "Pick one run of seasons", "Seasons need to be back to back, and {words} aren’t."
)
UNKNOWN_ROOKIE_SEASON = Decline(
    "Name the season", "Our games start in {season}, so we can’t tell when {player} was a rookie."
)
PLAYOFF_WEEKS_DIFFER = Decline(
    "Narrow the seasons",
    "The playoffs moved back a week in {season}. Ask about them since {season}, or before it.",
)
