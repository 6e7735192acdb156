"""Files and requests shared by the import tests."""

import datetime as dt
import json
from pathlib import Path

from loadstar.imports.parsing import parse_file
from loadstar.training.engine.units import WeightUnit

DATA_DIRECTORY = Path(__file__).parent / "data"
TODAY = dt.date(2027, 1, 11)
HEADER = "Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,RPE"


def read_sample(name):
    return (DATA_DIRECTORY / f"{name}.csv").read_bytes()


def create_row(
    name="Squat (Barbell)",
    weight=100,
    reps=5,
    *,
    date="2027-01-08 18:00:15",
    workout="Legs",
    duration="1h",
    order=1,
    distance=0,
    seconds=0,
    notes="",
    rpe="",
):
    cells = (date, workout, duration, name, order, weight, reps, distance, seconds, notes, rpe)
    return ",".join(map(str, cells))


def create_file(*rows):
    """A Strong export, which states no unit."""
    return "\n".join((HEADER, *rows)).encode()


def parse(content, unit=WeightUnit.KG):
    return parse_file(content, unit, TODAY)


def post_file(phone, content, path="/imports", unit="kg", **fields):
    files = {"file": ("strong.csv", content, "text/csv")}
    return phone.client.post(path, files=files, data={"unit": unit, **fields})


def preview_file(phone, content, unit="kg"):
    return post_file(phone, content, "/imports/preview", unit).raise_for_status().json()


def import_file(phone, content, choices=None):
    response = post_file(phone, content, choices=json.dumps(choices or {}))
    return response.raise_for_status().json()


def list_history_sets(phone):
    sessions = phone.get("/history")["sessions"]
    return [item for session in sessions for item in session["logged_sets"]]
