"""Splits a file into its header and rows."""

import csv
import io
from collections.abc import Iterator
from dataclasses import dataclass
from typing import Self

from loadstar.imports.columns import COLUMN_NAMES, REQUIRED_COLUMNS, Column, Header, parse_header
from loadstar.imports.errors import FileError

DELIMITERS = ",;\t|"
# A spreadsheet may add title lines above the header.
MAX_HEADER_LINE = 20
MAX_HEADER_LENGTH = 2000
MAX_ROW_COUNT = 300_000
# Above the csv module's limit on a field, which reports an unclosed quote first.
MAX_ROW_LENGTH = 200_000


@dataclass(frozen=True, slots=True)
class Row:
    # The line on which the row starts, from 1. A note can span several lines.
    line: int
    cells: list[str]


@dataclass(frozen=True)
class Table:
    header: Header
    content: bytes
    header_line: int
    header_cells: list[str]
    delimiter: str

    def read_rows(self) -> Iterator[Row]:
        """Without empty rows and repeats of the header.

        Each call reads `content` again, because a list of its rows takes 15 times its size.
        """
        lines = _LineReader(self.content)
        for _ in range(self.header_line):
            next(lines)
        return _read_rows(lines, self.delimiter, self.header_line, self.header_cells)

    def get_cell(self, row: Row, column: Column) -> str:
        """Empty if the file lacks `column`, or if a spreadsheet dropped the row's empty end."""
        index = self.header.indexes.get(column)
        return row.cells[index].strip() if index is not None and index < len(row.cells) else ""


class _LineReader:
    """Decodes one line at a time, and bounds the length of the row that the lines belong to."""

    def __init__(self, content: bytes) -> None:
        self._file = io.TextIOWrapper(io.BytesIO(content), "utf-8-sig")
        self.row_length = 0

    def __iter__(self) -> Self:
        return self

    def __next__(self) -> str:
        line = self._file.readline(MAX_ROW_LENGTH + 1)
        if not line:
            raise StopIteration
        self.row_length += len(line)
        if self.row_length > MAX_ROW_LENGTH:
            raise FileError(f"This file has a row over the limit of {MAX_ROW_LENGTH:,} characters.")
        return line


def read_table(content: bytes) -> Table:
    _validate_text(content)
    header_line, delimiter, header_cells = _find_header(_LineReader(content))
    header = parse_header(header_cells)
    if header.repeated_columns:
        name = COLUMN_NAMES[header.repeated_columns[0]][0]
        raise FileError(f"This file has more than one “{name}” column. Remove all but one.")
    return Table(header, content, header_line, header_cells, delimiter)


def _validate_text(content: bytes) -> None:
    file = io.TextIOWrapper(io.BytesIO(content), "utf-8-sig")
    try:
        is_blank = [
            chunk.isspace() for chunk in iter(lambda: file.read(io.DEFAULT_BUFFER_SIZE), "")
        ]
    except UnicodeDecodeError:
        raise FileError(
            "This file isn’t a CSV in UTF-8. Choose the original export, "
            "or save it from your spreadsheet as “CSV UTF-8”."
        ) from None
    if all(is_blank):
        raise FileError("This file is empty. Export your workouts again and choose the new file.")


def _find_header(lines: Iterator[str]) -> tuple[int, str, list[str]]:
    """Consume `lines` up to the header, and return its line number, delimiter and cells."""
    missing_columns = list(REQUIRED_COLUMNS)
    for line_number, line in zip(range(1, MAX_HEADER_LINE + 1), lines, strict=False):
        for delimiter in DELIMITERS:
            reader = csv.reader(
                [line[:MAX_HEADER_LENGTH]], delimiter=delimiter, skipinitialspace=True
            )
            cells = next(reader)
            missing_columns = min(missing_columns, parse_header(cells).missing_columns, key=len)
            if not missing_columns:
                return line_number, delimiter, cells
    if len(missing_columns) == 1:
        name = COLUMN_NAMES[missing_columns[0]][0]
        raise FileError(f"This file has no “{name}” column. Choose the original workout export.")
    raise FileError(
        "This isn’t a workout export from Strong, Hevy or Loadstar: we found no columns for the "
        "date, exercise, weight and reps. If the app is in another language, export in English."
    )


def _read_rows(
    lines: _LineReader, delimiter: str, header_line: int, header_cells: list[str]
) -> Iterator[Row]:
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True)
    line = header_line + 1
    try:
        for row_count, cells in enumerate(reader, start=1):
            if row_count > MAX_ROW_COUNT:
                raise FileError(f"This file is over the limit of {MAX_ROW_COUNT:,} rows.")
            next_line = header_line + reader.line_num + 1
            if next_line > line + 1 and _contains_row(cells, delimiter, len(header_cells)):
                raise _create_quote_error(line)
            if cells != header_cells and "".join(cells).strip():
                yield Row(line, cells)
            line = next_line
            lines.row_length = 0
    except csv.Error:
        # The reader's only error here is a field over its size limit.
        raise _create_quote_error(line) from None


def _contains_row(cells: list[str], delimiter: str, column_count: int) -> bool:
    """Whether a multi-line cell has absorbed a whole row, as it does after an unclosed quote."""
    return any(
        line.count(delimiter) == column_count - 1 and any(map(str.isdigit, line))
        for cell in cells
        for line in cell.split("\n")[1:]
    )


def _create_quote_error(line: int) -> FileError:
    return FileError(f"Line {line} has a quotation mark that isn’t closed. Remove it and retry.")
