"""Parses and matches one export, with no database, and writes its counts as JSON."""

import argparse
import datetime as dt
import json
import sys
from pathlib import Path

from loadstar.exercises.own import is_own_exercise_id
from loadstar.imports.errors import FileError
from loadstar.imports.matching import match_names, match_sets
from loadstar.imports.parsing import parse_file
from loadstar.training.engine.units import WeightUnit


def evaluate_file(content: bytes, unit: WeightUnit, today: dt.date) -> dict[str, int]:
    file = parse_file(content, unit, today)
    sets = match_sets(file.sets, match_names(file.sets, remembered_ids={}))
    return {
        "set_count": len(sets),
        "rejected_count": len(file.rejected_rows),
        "matched_set_count": sum(not is_own_exercise_id(item.exercise_id) for item in sets),
    }


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("file", type=Path, help="a Strong, Hevy or Loadstar CSV export")
    parser.add_argument(
        "--unit",
        type=WeightUnit,
        choices=WeightUnit,
        required=True,
        help="the unit of the weights for which the file states none",
    )
    parser.add_argument("--output", type=Path, help="the JSON file to write the counts to")
    arguments = parser.parse_args()

    today = dt.datetime.now(dt.UTC).date()
    try:
        counts = evaluate_file(arguments.file.read_bytes(), arguments.unit, today)
    except (FileError, OSError) as error:
        sys.exit(str(error))
    print(json.dumps(counts))
    if arguments.output:
        arguments.output.write_text(json.dumps(counts, indent=2) + "\n")


if __name__ == "__main__":
    main()
