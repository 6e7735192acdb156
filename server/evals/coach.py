"""Measures the interpreter on a JSON Lines file of labelled messages.

Usage: python -m evals.coach FILE [--output PATH]
"""

import argparse
import datetime as dt
import re
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

from pydantic import BaseModel, JsonValue

from loadstar.coach.interpretation.interpreter import interpret_message
from loadstar.coach.interpretation.types import Command, ExerciseMention, Intent
from loadstar.exercises.catalogue import load_catalogue

DEFAULT_TODAY = dt.date(2027, 1, 13)
REPORTED_SLOTS = (
    *("exercise", "replacement", "direction", "set_count", "rep_count", "weight", "muscle"),
    *("duration_minutes", "session_date", "days_per_week", "equipment", "mode", "end_date"),
    *("goal", "body_region"),
)


class LabelledCommand(BaseModel):
    intent: Intent
    slots: dict[str, JsonValue] = {}


class Example(BaseModel):
    text: str
    expected: list[LabelledCommand] = []


class Prediction(BaseModel):
    predicted: list[LabelledCommand]


@dataclass
class Scores:
    message_count: int = 0
    correct_message_count: int = 0
    wrong_action_count: int = 0
    slot_count: int = 0
    correct_slot_count: int = 0
    emergency_count: int = 0
    caught_emergency_count: int = 0


def predict_commands(text: str, today: dt.date) -> list[LabelledCommand]:
    return [_serialize_command(command) for command in interpret_message(text, today).commands]


def score_predictions(examples: Sequence[Example], predictions: Sequence[Prediction]) -> Scores:
    """Score strictly: the slots of a missed intent count as wrong."""
    scores = Scores()
    for example, prediction in zip(examples, predictions, strict=True):
        expected_intents = sorted(command.intent for command in example.expected)
        predicted_intents = sorted(command.intent for command in prediction.predicted)
        scores.message_count += 1
        scores.correct_message_count += predicted_intents == expected_intents
        scores.wrong_action_count += not set(predicted_intents) <= set(expected_intents)
        if Intent.REPORT_EMERGENCY in expected_intents:
            scores.emergency_count += 1
            scores.caught_emergency_count += Intent.REPORT_EMERGENCY in predicted_intents
        for expected in example.expected:
            scores.slot_count += len(expected.slots)
            scores.correct_slot_count += max(
                (count_correct_slots(expected, command) for command in prediction.predicted),
                default=0,
            )
    return scores


def count_correct_slots(expected: LabelledCommand, predicted: LabelledCommand) -> int:
    if predicted.intent != expected.intent:
        return 0
    return sum(
        _is_slot_correct(name, value, predicted.slots.get(name))
        for name, value in expected.slots.items()
    )


def format_scores(scores: Scores) -> str:
    rows = (
        ("Every intent right", scores.correct_message_count, scores.message_count),
        ("Slots right", scores.correct_slot_count, scores.slot_count),
        ("Acted on with a wrong intent", scores.wrong_action_count, scores.message_count),
        ("Emergencies caught", scores.caught_emergency_count, scores.emergency_count),
    )
    return "\n".join(
        f"{label}: {count}/{total}" + (f" ({count / total:.1%})" if total else "")
        for label, count, total in rows
    )


def _serialize_command(command: Command) -> LabelledCommand:
    slots: dict[str, JsonValue] = {}
    for name in REPORTED_SLOTS:
        match getattr(command.slots, name):
            case None | ():
                continue
            case ExerciseMention(candidate_ids=candidate_ids):
                slots[name] = load_catalogue()[candidate_ids[0]].name
            case dt.date() as date:
                slots[name] = date.isoformat()
            case tuple() as values:
                slots[name] = list(values)
            case value:
                slots[name] = value
    return LabelledCommand(intent=command.intent, slots=slots)


def _is_slot_correct(name: str, expected: JsonValue, predicted: JsonValue) -> bool:
    if name in {"exercise", "replacement"} and predicted is not None:
        return _keep_letters(str(expected)) in _keep_letters(str(predicted))
    if isinstance(expected, list) and isinstance(predicted, list):
        return set(expected) == set(predicted)
    return expected == predicted


def _keep_letters(text: str) -> str:
    return re.sub("[^a-z]", "", text.lower())


def main(arguments: Sequence[str] | None = None) -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("file", type=Path)
    parser.add_argument("--output", type=Path, help="where to write one prediction a line")
    parser.add_argument("--today", type=dt.date.fromisoformat, default=DEFAULT_TODAY)
    options = parser.parse_args(arguments)

    lines = options.file.read_text("utf-8").split("\n")
    examples = [Example.model_validate_json(line) for line in lines if line.strip()]
    predictions = [
        Prediction(predicted=predict_commands(example.text, options.today)) for example in examples
    ]
    if options.output is not None:
        output_lines = [f"{prediction.model_dump_json()}\n" for prediction in predictions]
        options.output.write_text("".join(output_lines), "utf-8")
    if any(example.expected for example in examples):
        print(format_scores(score_predictions(examples, predictions)))


if __name__ == "__main__":
    main()
