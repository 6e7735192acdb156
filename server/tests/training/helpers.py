"""Requests shared by the tests of onboarding, the plan, proposals and sync."""

import itertools
import uuid

from loadstar.exercises.types import Equipment


def create_answers(**fields):
    """A user whose first session starts with `back_squat` at 5 reps, then `bench_press`."""
    return {
        "sex": "male",
        "birth_year": 1990,
        "height_cm": 180,
        "bodyweight_kg": 80,
        "height_unit": "cm",
        "weight_unit": "kg",
        "experience": "intermediate",
        "weekdays": [0, 2, 4],
        "session_minutes": 60,
        "equipment": list(Equipment),
        "max_dumbbell_kg": None,
        "diet_type": "omnivore",
        "allergies": [],
        "disliked_exercise_ids": [],
    } | fields


def create_swap(exercise_id="back_squat", replacement_id="leg_press"):
    return {
        "kind": "replace_exercise",
        "exercise_id": exercise_id,
        "replacement_id": replacement_id,
    }


def create_set_count_change(exercise_id, set_count):
    return {"kind": "modify_exercise", "exercise_id": exercise_id, "set_count": set_count}


def create_schedule_change(weekdays=(0, 2, 4), session_minutes=60):
    return {"kind": "change_schedule", "weekdays": weekdays, "session_minutes": session_minutes}


def create_equipment_change(equipment=tuple(Equipment), bar_kg=20, max_dumbbell_kg=None):
    return {
        "kind": "change_equipment",
        "equipment": equipment,
        "bar_kg": bar_kg,
        "max_dumbbell_kg": max_dumbbell_kg,
    }


def create_life_mode(mode="busy", end_date="2027-01-18", **fields):
    return {
        "kind": "start_life_mode",
        "mode": mode,
        "start_date": "2027-01-11",
        "end_date": end_date,
        "equipment": None,
        "is_full_rest": False,
    } | fields


def count_working_sets(*sessions):
    return sum(len(list_sets(item)) for session in sessions for item in session["exercises"])


def list_exercise_ids(*sessions):
    return [exercise["exercise_id"] for session in sessions for exercise in session["exercises"]]


def get_exercise(session, exercise_id="back_squat"):
    return next(item for item in session["exercises"] if item["exercise_id"] == exercise_id)


def list_sets(exercise, kind="working"):
    return [item for item in exercise["sets"] if item["kind"] == kind]


def list_weights(exercise, kind="working"):
    return [item["target_kg"] for item in list_sets(exercise, kind)]


def list_statuses(results):
    return [result["status"] for result in results]


class FakePhone:
    """One device of a signed-in user. The `create_*` methods build outbox items."""

    def __init__(self, client, clock):
        self.client = client
        self._clock = clock
        self._device_id = str(uuid.uuid4())
        self._sequences = itertools.count(1)

    def onboard(self, **answers):
        self.client.post("/onboarding", json=create_answers(**answers)).raise_for_status()

    def get(self, path, **params):
        return self.client.get(path, params=params).raise_for_status().json()

    def list_sessions(self, status="planned"):
        return [item for item in self.get("/plan")["sessions"] if item["status"] == status]

    def get_next_session(self):
        return self.list_sessions()[0]

    def get_session(self, session):
        """The current version of `session`."""
        return next(item for item in self.get("/plan")["sessions"] if item["id"] == session["id"])

    def get_logged_sets(self, session):
        return self.get_session(session)["logged_sets"]

    def get_next_session_with(self, exercise_id="back_squat"):
        return next(item for item in self.list_sessions() if exercise_id in list_exercise_ids(item))

    def get_next_exercise(self, exercise_id="back_squat"):
        return get_exercise(self.get_next_session_with(exercise_id), exercise_id)

    def get_next_weight(self, exercise_id="back_squat"):
        return list_weights(self.get_next_exercise(exercise_id))[0]

    def create_set(self, session, exercise_id="back_squat", index=0, kind="working", **fields):
        """A log of a planned set, performed as prescribed unless `fields` says otherwise."""
        planned_set = list_sets(get_exercise(session, exercise_id), kind)[index]
        data = {
            "session_id": session["id"],
            "planned_set_id": planned_set["id"],
            "exercise_id": exercise_id,
            "kind": kind,
            "order": planned_set["order"],
            "kg": planned_set["target_kg"],
            "reps": planned_set["target_reps"],
            "duration_seconds": planned_set["target_duration_seconds"],
            "rir": None,
            "is_failed_attempt": False,
            "target_kg": planned_set["target_kg"],
            "target_reps": planned_set["target_reps"],
            "target_duration_seconds": planned_set["target_duration_seconds"],
            "logged_at": self._clock.now().isoformat(),
            "source": "phone",
            "heart_rate_bpm": None,
            "is_deleted": False,
        }
        return self._create_item("logged_set", str(uuid.uuid4()), 0, data | fields)

    def create_start(self, session, **fields):
        data = {
            "status": "in_progress",
            "date": self._clock.now().date().isoformat(),
            "started_at": self._clock.now().isoformat(),
            "finished_at": None,
        }
        return self._create_item("session", session["id"], session["revision"], data | fields)

    def create_finish(self, start):
        return self.create_edit(start, status="done", finished_at=self._clock.now().isoformat())

    def create_edit(self, item, base_revision=0, **fields):
        return self._create_item(item["entity"], item["id"], base_revision, item["data"] | fields)

    def create_workout(self, session, *set_fields):
        """A start, one back squat set for each of `set_fields` and a finish. Moves the clock."""
        items = [self.create_start(session)]
        for index, fields in enumerate(set_fields):
            self._clock.advance(minutes=3)
            items.append(self.create_set(session, index=index, **fields))
        return [*items, self.create_finish(items[0])]

    def create_batch(self, *items):
        return {"device_id": self._device_id, "items": items}

    def send(self, *items):
        response = self.client.post("/sync", json=self.create_batch(*items))
        return response.raise_for_status().json()["results"]

    def sync(self, *items):
        """Send `items`, all of which must be applied."""
        results = self.send(*items)
        assert list_statuses(results) == ["applied"] * len(items), results
        return results

    def perform_squats(self, *set_fields):
        """Perform the next session that has back squats, and return the sets' items."""
        items = self.create_workout(self.get_next_session_with("back_squat"), *set_fields)
        self.sync(*items)
        return items[1:-1]

    def request_proposal(self, *operations, scope="template", session=None):
        body = {"scope": scope, "session_id": session and session["id"], "operations": operations}
        return self.client.post("/proposals", json=body)

    def propose(self, *operations, **options):
        return self.request_proposal(*operations, **options).raise_for_status().json()

    def approve(self, proposal):
        """Return the proposal's resulting status."""
        response = self.client.post(f"/proposals/{proposal['id']}/approve")
        return response.raise_for_status().json()["status"]

    def change_plan(self, *operations, **options):
        assert self.approve(self.propose(*operations, **options)) == "approved"

    def _create_item(self, entity, item_id, base_revision, data):
        return {
            "entity": entity,
            "id": item_id,
            "sequence": next(self._sequences),
            "base_revision": base_revision,
            "data": data,
        }
