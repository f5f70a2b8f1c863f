"""Hypothesis strategies that Scenario and Analyze tests share."""

from hypothesis import strategies as st

from signal_caller.dataset.catalog.fields import FIELDS

BOUNDS = st.none() | st.integers(-40, 120) | st.floats(-1e6, 1e6)


@st.composite
def generate_condition(draw, snapshot):
    """Draw a (field, op, values) tuple."""
    field = FIELDS[draw(st.sampled_from(list(FIELDS)))]
    if field.kind == "numeric":
        return field.id, "between", [draw(BOUNDS), draw(BOUNDS)]
    levels = st.sampled_from(list(snapshot.get_levels(field)))
    return field.id, "in", draw(st.lists(levels, min_size=1, max_size=5))
