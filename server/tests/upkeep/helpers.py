"""Steps shared by the tests of upkeep, cardio and returns."""

import datetime as dt
import uuid

from loadstar.exercises.catalogue import load_catalogue
from tests.training.helpers import list_sets


def set_time(clock, utc_time):
    clock.set_time(dt.datetime.fromisoformat(f"{utc_time}Z"))


def perform_next_session(phone, skipped_exercise_ids=()):
    session = phone.get_next_session()
    start = phone.create_start(session)
    sets = [
        phone.create_set(session, exercise["exercise_id"], index)
        for exercise in session["exercises"]
        if exercise["exercise_id"] not in skipped_exercise_ids
        for index in range(len(list_sets(exercise)))
    ]
    phone.sync(start, *sets, phone.create_finish(start))


def count_next_week_sets(phone, muscle):
    return sum(
        len(list_sets(exercise))
        for session in phone.list_sessions()[:3]
        for exercise in session["exercises"]
        if load_catalogue()[exercise["exercise_id"]].primary_muscle == muscle
    )


def list_messages(phone, kind):
    return [item for item in phone.get("/coach/messages")["messages"] if item["kind"] == kind]


def list_reports(phone):
    return [message["upkeep_report"] for message in list_messages(phone, "upkeep_report")]


def create_cardio(phone, clock, **fields):
    data = {
        "type": "run",
        "date": clock.now().date().isoformat(),
        "started_at": clock.now().isoformat(),
        "minutes": 30,
        "is_deleted": False,
    }
    return phone.create_edit(
        {"entity": "cardio_session", "id": str(uuid.uuid4()), "data": data | fields}
    )
