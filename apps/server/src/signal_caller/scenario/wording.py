"""The sentences of a Scenario result. None claims a cause, predicts or says "no effect"."""

from signal_caller.dataset.catalog.stats import SCORING_STAT_IDS
from signal_caller.dataset.wording import format_game_count, format_possessive, lowercase_label
from signal_caller.inference.comparison import Comparison, Interval
from signal_caller.inference.verdict import CLEAR_EFFECT_SAMPLE_SIZE, MIN_SAMPLE_SIZE, Verdict
from signal_caller.scenario.question import ScenarioQuestion
from signal_caller.scenario.samples import PLAYS_PER_RATE

RATE_UNIT_LABEL = f"per {PLAYS_PER_RATE} team plays"


def choose_decimal_places(comparison: Comparison) -> int:
    """Small means, such as touchdowns per game, need a second decimal."""
    means = [abs(sample.mean or 0) for sample in (comparison.sample_a, comparison.sample_b)]
    return 2 if max(means) < 3 else 1


def format_title(question: ScenarioQuestion) -> str:
    teammate = question.sides.teammate
    phrase = f"without {teammate.short_name}" if teammate else question.sides.phrase
    if question.stat.id in SCORING_STAT_IDS:
        return f"{question.player.short_name} {phrase}"
    return f"{question.player.short_name} {lowercase_label(question.stat.label)} {phrase}"


def format_headline(question: ScenarioQuestion, comparison: Comparison, verdict: Verdict) -> str:
    name, phrase = question.player.name, question.sides.phrase
    if verdict == "Not enough data" or comparison.difference is None:
        sentence = f"There are too few games to judge {name} {phrase}"
    elif verdict == "Probably noise":
        stat = question.stat
        change = (
            "change" if stat.id in SCORING_STAT_IDS else f"change in {lowercase_label(stat.label)}"
        )
        sentence = f"{format_possessive(name)} games show no clear {change} {phrase}"
    else:
        change = _format_change(comparison.difference, comparison)
        sentence = f"{name} averaged {change} {_format_unit(question)} {phrase}"
    # A name that ends in "Jr." already ends the sentence.
    return f"{sentence.removesuffix('.')}."


def format_explanation(question: ScenarioQuestion, comparison: Comparison, verdict: Verdict) -> str:
    size_a, size_b = comparison.sample_a.size, comparison.sample_b.size
    smaller_size = min(size_a, size_b)
    if verdict == "Not enough data" or comparison.interval is None:
        smaller_side = question.sides.side_a if size_a < size_b else question.sides.side_b
        return (
            f"A verdict needs {MIN_SAMPLE_SIZE} games on each side, and “{smaller_side.label}” has"
            f" {smaller_size or 'none'}. Try more seasons"
            f"{' or fewer filters' if question.filters else ''}."
        )
    if verdict == "Probably noise":
        return _explain_noise(question, comparison, comparison.interval)
    if verdict == "Clear effect":
        return "A gap this big is very rare by luck alone, and both sides have a solid sample."
    if smaller_size < CLEAR_EFFECT_SAMPLE_SIZE:
        game_count = format_game_count(smaller_size)
        return f"A gap this big is unusual by luck alone, but it rests on {game_count}."
    return "A gap this big is unusual by luck alone, but these games don’t make it certain."


def list_caveats(question: ScenarioQuestion, comparison: Comparison) -> list[str]:
    sides = question.sides
    samples = [(sides.side_a, comparison.sample_a), (sides.side_b, comparison.sample_b)]
    caveats = [
        f"Every “{side.label}” game has the same value, so its range understates the uncertainty."
        for side, sample in samples
        if sample.is_constant
    ]
    if sides.is_play_level:
        caveats.append(
            f"Values are {RATE_UNIT_LABEL} in each situation, so time spent in it doesn’t tilt"
            " the answer. One game can be on both sides."
        )
    if sides.field and sides.field.id in question.stat.components:
        caveats.append(
            f"{sides.field.label} count toward {lowercase_label(question.stat.label)},"
            " so part of this gap is built in."
        )
    return caveats


def _explain_noise(question: ScenarioQuestion, comparison: Comparison, interval: Interval) -> str:
    low, high = (_format_change(bound, comparison) for bound in interval)
    span = f"{low} to {high} {_format_unit(question)}"
    if interval.low <= 0 <= interval.high:
        return f"These games can’t settle it: anything from {span} fits."
    return (
        f"These games can’t settle it: the range is {span}, but luck alone often makes a gap"
        " this big."
    )


def _format_change(change: float, comparison: Comparison) -> str:
    amount = f"{abs(change):.{choose_decimal_places(comparison)}f}"
    return f"{amount} fewer" if change < 0 else f"{amount} more"


def _format_unit(question: ScenarioQuestion) -> str:
    stat = question.stat
    if stat.is_percentage:
        return f"{stat.unit} of {lowercase_label(stat.label)}"
    return f"{stat.unit} {RATE_UNIT_LABEL}" if question.sides.is_play_level else stat.unit
