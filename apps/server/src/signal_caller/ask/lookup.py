"""Everything that the parser reads from the dataset."""

from dataclasses import dataclass
from functools import lru_cache

from sqlalchemy.orm import Session, sessionmaker

from signal_caller.ask.name_index import NameIndex, build_name_index
from signal_caller.ask.rosters import Rosters, load_rosters
from signal_caller.dataset.snapshot import DatasetSnapshot, get_snapshot


# Hashed by identity, like the snapshot, so that it can be a cache key.
@dataclass(frozen=True, eq=False)
class Lookup:
    snapshot: DatasetSnapshot
    rosters: Rosters
    names: NameIndex


def get_lookup(session_factory: sessionmaker[Session]) -> Lookup:
    with session_factory() as session:
        snapshot = get_snapshot(session)
    return _load_lookup(snapshot, session_factory)


@lru_cache(maxsize=1)
def _load_lookup(snapshot: DatasetSnapshot, session_factory: sessionmaker[Session]) -> Lookup:
    with session_factory() as session:
        rosters = load_rosters(session)
    return Lookup(snapshot, rosters, build_name_index(snapshot, rosters))
