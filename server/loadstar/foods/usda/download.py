"""Streams the CSV files of a FoodData Central download, zipped or extracted."""

import csv
import zipfile
from collections.abc import Callable, Iterator, Sequence
from operator import itemgetter
from pathlib import Path

PROGRESS_INTERVAL_ROWS = 500_000

ReportProgress = Callable[[str], None]


class InvalidDownloadError(Exception):
    pass


class Download:
    def __init__(self, path: Path, report_progress: ReportProgress) -> None:
        self._path = path
        self._report_progress = report_progress
        self._files: dict[str, Path | zipfile.Path]
        if path.is_dir():
            self._files = {file.name: file for file in path.rglob("*.csv")}
        elif zipfile.is_zipfile(path):
            with zipfile.ZipFile(path) as archive:
                members = archive.namelist()
            self._files = {Path(member).name: zipfile.Path(path, member) for member in members}
        else:
            raise InvalidDownloadError(f"{path} is not a directory or a ZIP file")

    def has_file(self, file_name: str) -> bool:
        return file_name in self._files

    def read_rows(self, file_name: str, columns: Sequence[str]) -> Iterator[tuple[str, ...]]:
        """Yield the values of two or more `columns` for each row of `file_name`."""
        if not self.has_file(file_name):
            raise InvalidDownloadError(f"{self._path} has no {file_name}")
        with self._files[file_name].open(encoding="utf-8-sig", errors="replace") as file:
            # PostgreSQL's text type cannot hold NUL.
            reader = csv.reader(line.replace("\0", "") for line in file)
            header = next(reader, [])
            if missing_columns := [column for column in columns if column not in header]:
                raise InvalidDownloadError(f"{file_name} lacks the columns {missing_columns}")
            select_values = itemgetter(*map(header.index, columns))
            row_count = 0
            try:
                for row_count, row in enumerate(filter(None, reader), start=1):
                    yield select_values(row)
                    if row_count % PROGRESS_INTERVAL_ROWS == 0:
                        self._report_progress(f"{file_name}: {row_count:,} rows so far")
            except (IndexError, csv.Error, zipfile.BadZipFile) as error:
                message = f"{file_name} is malformed at line {reader.line_num}"
                raise InvalidDownloadError(message) from error
        self._report_progress(f"{file_name}: read {row_count:,} rows")
