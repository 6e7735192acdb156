"""Measures the meal parser, with the bundled table alone, on a CSV file with a `text` column.

Usage: python -m evals.meals FILE [--output PATH]
"""

import argparse
import csv
from collections.abc import Mapping, Sequence
from pathlib import Path

from loadstar.nutrition.meals.entries import Nutrients, sum_entry_nutrients
from loadstar.nutrition.parsing.parser import parse_text

CARBS_TOLERANCE_G = 7.5


def predict_nutrients(text: str) -> Nutrients:
    """An unknown food adds nothing."""
    return sum_entry_nutrients(item.entry for item in parse_text(text))


def format_report(rows: Sequence[Mapping[str, str]], predictions: Sequence[Nutrients]) -> str:
    """Score each nutrient that `rows` has a column for."""
    lines = [f"Meals: {len(rows)}"]
    for name in Nutrients.model_fields:
        errors = [
            abs(getattr(prediction, name) - float(row[name]))
            for row, prediction in zip(rows, predictions, strict=True)
            if row.get(name)
        ]
        if errors:
            lines.append(f"Mean absolute error of {name}: {sum(errors) / len(errors):.1f}")
        if errors and name == "carbs_g":
            share = sum(error <= CARBS_TOLERANCE_G for error in errors) / len(errors)
            lines.append(f"Within {CARBS_TOLERANCE_G} g of carbohydrate: {share:.1%}")
    return "\n".join(lines)


def main(argv: Sequence[str] | None = None) -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("file", type=Path)
    parser.add_argument("--output", type=Path, help="the JSON Lines file to write predictions to")
    arguments = parser.parse_args(argv)

    with arguments.file.open(encoding="utf-8-sig", newline="") as file:
        rows = list(csv.DictReader(file))
    predictions = [predict_nutrients(row["text"]) for row in rows]
    if arguments.output:
        lines = (prediction.model_dump_json() + "\n" for prediction in predictions)
        arguments.output.write_text("".join(lines), encoding="utf-8")
    print(format_report(rows, predictions))


if __name__ == "__main__":
    main()
