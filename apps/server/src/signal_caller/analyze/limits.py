"""Refuses an oversized model before its rows are loaded. The limits bound time and memory."""

from math import prod

from sqlalchemy.orm import Session

from signal_caller.analyze.errors import InvalidModelError
from signal_caller.analyze.question import AnalysisQuestion
from signal_caller.dataset.observation_query import ObservationQuery, build_count_statement

# Player-games times the levels of each quarter or down predictor.
MAX_ROW_COUNT = 175_000
MAX_TERM_COUNT = 64
# Rows times terms. A fit holds about eight copies of the design matrix.
MAX_CELL_COUNT = 6_000_000


def check_model_size(session: Session, question: AnalysisQuestion, query: ObservationQuery) -> None:
    """The counts are upper bounds, because they include games and terms that are dropped later."""
    grouping_sizes = {item.name: len(item.levels) for item in query.play_groupings}
    counts = {**session.execute(build_count_statement(query)).mappings().one(), **grouping_sizes}

    row_count = counts["game_count"] * prod(grouping_sizes.values())
    if row_count > MAX_ROW_COUNT:
        raise InvalidModelError(
            f"Too much data for one analysis. It covers {row_count:,} rows and the limit is"
            f" {MAX_ROW_COUNT:,}. Try fewer seasons, or only one of Quarter and Down."
        )

    term_counts = {
        item.field.label: counts[item.field.id] - 1 if item.levels else question.degree
        for item in question.predictors
    }
    term_count = sum(term_counts.values())
    term_limit = min(MAX_TERM_COUNT, MAX_CELL_COUNT // max(row_count, 1))
    if term_count > term_limit:
        largest_label = max(term_counts, key=lambda label: term_counts[label])
        raise InvalidModelError(
            f"Too many effects for one model. It has {term_count} and the limit for these games is"
            f" {term_limit}. Remove “{largest_label}” or try fewer seasons."
        )
