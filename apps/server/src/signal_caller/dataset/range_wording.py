"""Numeric ranges in fans' words."""

from typing import NamedTuple

from signal_caller.dataset.conditions import RangeCondition
from signal_caller.dataset.wording import format_number, lowercase_label


class RangeWording(NamedTuple):
    # "8 or more targets"
    label: str
    # "with 8 or more targets"
    phrase: str
    # The values outside the range: "Under 8 targets".
    complement_label: str


def describe_range(condition: RangeCondition) -> RangeWording:
    match condition.field.id:
        case "week":
            return _describe_period(condition, prefix="Week ")
        case "season":
            return _describe_period(condition, prefix="")
        case "scoreMargin":
            label = _format_score_margin(condition.minimum, condition.maximum)
            return RangeWording(label, f"when {label}", "Other scores")
        case "tempF":
            return _describe_amount(condition, preposition="at")
        case "windMph":
            return _describe_amount(condition, preposition="in wind of")
        case _:
            return _describe_amount(condition, "with", noun=lowercase_label(condition.field.label))


def _describe_period(condition: RangeCondition, prefix: str) -> RangeWording:
    first, last = _format_bounds(condition, prefix)
    if first is None:
        label, complement_label = f"{last} or earlier", f"After {last}"
    elif last is None:
        label, complement_label = f"{first} or later", f"Before {first}"
    else:
        label, complement_label = _format_span(first, last), f"Other {condition.field.id}s"
    return RangeWording(label, f"in {label}", complement_label)


def _describe_amount(condition: RangeCondition, preposition: str, noun: str = "") -> RangeWording:
    minimum, maximum = _format_bounds(condition)
    if minimum is None:
        amount, complement_label = f"{maximum} or less", f"Over {maximum} {noun}"
    elif maximum is None:
        amount, complement_label = f"{minimum} or more", f"Under {minimum} {noun}"
    else:
        amount, complement_label = _format_span(minimum, maximum), "The rest"
    label = f"{amount} {noun}".strip()
    return RangeWording(label, f"{preposition} {label}", complement_label.strip())


def _format_score_margin(minimum: float | None, maximum: float | None) -> str:
    if minimum is not None and maximum is not None:
        if maximum > 0 and minimum == -maximum:
            return f"within {maximum:g}"
        return _format_span(_format_lead(minimum), _format_lead(maximum))
    if minimum is not None:
        return f"{_format_lead(minimum)} or {'more' if minimum > 0 else 'better'}"
    lead = maximum or 0
    return f"{_format_lead(lead)} or {'more' if lead < 0 else 'worse'}"


def _format_lead(lead: float) -> str:
    if lead == 0:
        return "tied"
    return f"up {lead:g}" if lead > 0 else f"down {-lead:g}"


def _format_span(first: str, last: str) -> str:
    return first if first == last else f"{first} to {last}"


def _format_bounds(condition: RangeCondition, prefix: str = "") -> list[str | None]:
    return [
        None if bound is None else f"{prefix}{format_number(bound)}{condition.field.suffix}"
        for bound in (condition.minimum, condition.maximum)
    ]
