"""Reads one input file into a validated data frame, indexed by the file's row numbers."""

import zlib
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from pathlib import Path

import pandas as pd
import pyarrow as pa
import pyarrow.parquet as pq

from signal_caller.importer.columns import ColumnType
from signal_caller.importer.errors import InputFileError

CSV_SEPARATORS = ",;\t"
NULL_SPELLINGS = ["", "NA"]
MAX_CAUSE_LENGTH = 120


def read_table(path: Path, columns: Mapping[str, ColumnType], key: Sequence[str]) -> pd.DataFrame:
    """Return `columns`, without empty or repeated rows. Rows that share a `key` must be equal."""
    table = _read_columns(path, list(columns)).apply(_strip_text).dropna(how="all")
    if table.empty:
        raise InputFileError(path, "the file has a header but no rows")
    parsed = {name: _parse_column(path, table[name], columns[name]) for name in columns}
    table = pd.DataFrame(parsed).drop_duplicates()
    check_unique(path, table, key)
    return table


def read_column_names(path: Path) -> list[str]:
    return [_normalize_name(name) for name in _read_header(path)]


def check_values(path: Path, values: pd.Series, is_valid: pd.Series, expectation: str) -> None:
    """Raise an error that names the first of `values` for which `is_valid` is false."""
    invalid = values[~is_valid]
    if not invalid.empty:
        found = "an empty cell" if pd.isna(invalid.iloc[0]) else f"{str(invalid.iloc[0])!r:.60}"
        location = f"row {invalid.index[0]}, column {values.name}"
        raise InputFileError(path, f"{location}: expected {expectation}, found {found}")


def check_unique(path: Path, table: pd.DataFrame, key: Sequence[str]) -> None:
    keys = table[list(key)].dropna()
    duplicates = keys[keys.duplicated(keep=False)].convert_dtypes()
    if not duplicates.empty:
        first_key = duplicates.iloc[0]
        rows = duplicates.index[(duplicates == first_key).all(axis="columns")]
        description = ", ".join(f"{name} {value}" for name, value in first_key.items())
        raise InputFileError(
            path, f"rows {rows[0]} and {rows[1]} are conflicting duplicates of {description}"
        )


def _read_columns(path: Path, names: list[str]) -> pd.DataFrame:
    header = [name for name in _read_header(path) if _normalize_name(name) in names]
    found_names = [_normalize_name(name) for name in header]
    if not found_names:
        raise InputFileError(path, f"the first row is not a header with columns such as {names[0]}")
    if missing_names := [name for name in names if name not in found_names]:
        raise InputFileError(path, f"missing column {', '.join(missing_names)}")
    if repeated_names := [name for name in names if found_names.count(name) > 1]:
        raise InputFileError(path, f"repeated column {', '.join(repeated_names)}")

    with _translate_read_errors(path):
        if _is_parquet(path):
            table = pd.read_parquet(path, columns=header)
        else:
            # The default engine pads a truncated row with nulls; this one rejects it.
            table = pd.read_csv(
                path,
                engine="pyarrow",
                sep=_find_separator(path),
                usecols=header,
                dtype="str",
                keep_default_na=False,
            )
    first_row_number = 1 if _is_parquet(path) else 2
    table.index = pd.RangeIndex(len(table)) + first_row_number
    return table.rename(columns=_normalize_name)


def _read_header(path: Path) -> list[str]:
    with _translate_read_errors(path):
        if path.stat().st_size == 0:
            raise InputFileError(path, "the file is empty")
        if _is_parquet(path):
            return list(pq.read_schema(path).names)
        return _read_csv_header(path, _find_separator(path))


def _read_csv_header(path: Path, separator: str) -> list[str]:
    rows = pd.read_csv(path, sep=separator, header=None, nrows=1, dtype=object, na_filter=False)
    return list(rows.iloc[0])


def _find_separator(path: Path) -> str:
    # `sep=None` needs the Python engine, which holds every cell of the file in memory.
    return max(CSV_SEPARATORS, key=lambda separator: len(_read_csv_header(path, separator)))


@contextmanager
def _translate_read_errors(path: Path) -> Iterator[None]:
    try:
        yield
    except UnicodeError as error:
        raise InputFileError(path, "the file is not UTF-8 text; save it as CSV UTF-8") from error
    except (OSError, EOFError, ValueError, zlib.error, pa.ArrowException) as error:
        cause = " ".join(str(error).split())[:MAX_CAUSE_LENGTH]
        raise InputFileError(path, f"the file is truncated or unreadable ({cause})") from error


def _parse_column(path: Path, values: pd.Series, column_type: ColumnType) -> pd.Series:
    # A column has few distinct values, so each is parsed once.
    codes, distinct_values = pd.factorize(values, use_na_sentinel=False)
    parsed = column_type.parse(pd.Series(distinct_values)).take(codes).set_axis(values.index)
    is_valid = parsed.notna() | (values.isna() & column_type.is_nullable)
    check_values(path, values, is_valid, column_type.description)
    return parsed


def _strip_text(values: pd.Series) -> pd.Series:
    if pd.api.types.is_numeric_dtype(values):
        return values
    text = values.astype("str").str.strip()
    return text.mask(text.isin(NULL_SPELLINGS))


def _normalize_name(column_name: str) -> str:
    return column_name.strip().lower()


def _is_parquet(path: Path) -> bool:
    return path.suffix.lower() == ".parquet"
