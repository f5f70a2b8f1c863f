"""Identifies everything that a season's rows depend on, so that an unchanged season is skipped."""

import hashlib
from functools import cache
from pathlib import Path

from signal_caller.importer.errors import InputFileError
from signal_caller.importer.season import SeasonInput


def compute_fingerprint(season_input: SeasonInput, source_player_ids: list[str]) -> str:
    """Hash the import rules, the season's files, and its share of the two all-season files.

    `games` and `players` change every week. Only the season's own games count, and only the id
    mapping and coverage of `source_player_ids`: every import refreshes names and positions.
    """
    players = season_input.players
    # `isin` with a long list is several times faster on Python strings than on Arrow strings.
    ids = players["pfr_id"].reset_index().astype(object)
    is_referenced = ids.isin(source_player_ids).any(axis="columns")
    identities = ids.assign(is_covered=players["position"].notna().to_numpy())[is_referenced]

    digest = hashlib.sha256(_hash_import_rules())
    digest.update(season_input.files_digest)
    digest.update(season_input.schedule.to_csv(index=False).encode())
    digest.update(identities.to_csv(index=False).encode())
    return digest.hexdigest()


def hash_files(paths: list[Path]) -> bytes:
    digest = hashlib.sha256()
    for path in paths:
        try:
            with path.open("rb") as file:
                digest.update(hashlib.file_digest(file, "sha256").digest())
        except OSError as error:
            raise InputFileError(path, f"cannot read the file: {error.strerror}") from error
    return digest.digest()


@cache
def _hash_import_rules() -> bytes:
    """Hash this package's source, so that a new rule or correction reaches every season."""
    return hash_files(sorted(Path(__file__).parent.rglob("*.py")))
