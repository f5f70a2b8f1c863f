"""Failures that the operator can fix. Each one leaves the dataset as it was."""

from pathlib import Path


class DatasetImportError(Exception):
    pass


class InputFileError(DatasetImportError):
    def __init__(self, path: Path, cause: str) -> None:
        super().__init__(f"{path}: {cause}")


class RemovalRefusedError(DatasetImportError):
    pass


class ImportInProgressError(DatasetImportError):
    pass
