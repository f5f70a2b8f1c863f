"""The quota's statements, built once because building one takes longer than running it."""

from sqlalchemy import Executable, bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import InstrumentedAttribute

from signal_caller.usage.limits import RunKind
from signal_caller.usage.models import CountedRun, DailyUsage

COUNTER_COLUMNS: dict[RunKind, InstrumentedAttribute[int]] = {
    "analyze": DailyUsage.analyze_runs,
    "scenario": DailyUsage.scenario_runs,
}


def _build_increment(counter: InstrumentedAttribute[int]) -> Executable:
    return (
        insert(DailyUsage)
        .values({counter: 1})
        .on_conflict_do_update(
            index_elements=["user_id", "day"],
            set_={counter: counter + 1},
            where=counter < bindparam("limit"),
        )
        .returning(counter)
    )


SELECT_RUN_COUNT = {
    kind: select(counter).filter_by(user_id=bindparam("user_id"), day=bindparam("day"))
    for kind, counter in COUNTER_COLUMNS.items()
}

# Returns no row if the counter has reached `limit`.
INCREMENT_RUN_COUNT = {kind: _build_increment(counter) for kind, counter in COUNTER_COLUMNS.items()}

SELECT_REQUEST_HASH = select(CountedRun.request_hash).filter_by(
    user_id=bindparam("user_id"), day=bindparam("day"), idempotency_key=bindparam("idempotency_key")
)

# Returns no row if `idempotency_key` exists.
INSERT_COUNTED_RUN = insert(CountedRun).on_conflict_do_nothing().returning(CountedRun.day)
