"""Compiles a request's filters into conditions, for Scenario and Analyze alike."""

from signal_caller.account.models import Plan
from signal_caller.dataset.catalog.field_types import CategoricalField
from signal_caller.dataset.catalog.fields import get_field
from signal_caller.dataset.conditions import (
    Condition,
    parse_level_condition,
    parse_range_condition,
)
from signal_caller.dataset.schemas import FilterItem, FilterSet
from signal_caller.dataset.snapshot import DatasetSnapshot
from signal_caller.errors import EliteRequiredError, InvalidParameterError


def compile_filters(filters: FilterSet, plan: Plan, snapshot: DatasetSnapshot) -> list[Condition]:
    conditions = [
        _compile_item(item, snapshot, f"filters.items.{index}")
        for index, item in enumerate(filters.items)
    ]
    for condition in conditions:
        if condition.field.is_elite and plan != "elite":
            raise EliteRequiredError(f"The {condition.field.id} filter requires the Elite plan.")
    return conditions


def _compile_item(item: FilterItem, snapshot: DatasetSnapshot, parameter: str) -> Condition:
    field = get_field(item.field, f"{parameter}.field")
    allowed_operators = ("in", "eq") if isinstance(field, CategoricalField) else ("between", "eq")
    if item.op not in allowed_operators:
        reason = f"{field.id} takes one of {allowed_operators}, got {item.op!r}"
        raise InvalidParameterError(f"{parameter}.op", reason)

    values_parameter = f"{parameter}.values"
    if item.op == "eq" and len(item.values) != 1:
        raise InvalidParameterError(values_parameter, f"eq takes 1 value, got {len(item.values)}")
    if isinstance(field, CategoricalField):
        return parse_level_condition(field, item.values, snapshot, values_parameter)
    bounds = [item.values[0], item.values[0]] if item.op == "eq" else item.values
    return parse_range_condition(field, bounds, values_parameter)
