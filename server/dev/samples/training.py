"""Sample inputs for the routes of training, sync and imports."""

from dev.samples.account import Account, create_email, create_id
from dev.samples.routes import Inputs, JsonObject
from dev.seed import GYM_USER_ANSWERS

STRONG_HEADER = (
    "Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,RPE"
)
NUTRIENTS = {"kcal": 100, "protein_g": 10, "carbs_g": 8, "fat_g": 3}


def prepare_onboarding(account: Account) -> Inputs:
    token = account.issue_token(create_email())
    return Inputs(body=GYM_USER_ANSWERS.model_dump(mode="json"), token=token)


def prepare_import(account: Account) -> Inputs:
    start_time = f"{account.format_date(-next(account.sequences))} 06:00:00"
    rows = [f"{start_time},Legs,1h,Squat (Barbell),{order},60,5,0,0,,8" for order in (1, 2, 3)]
    return Inputs(body={"unit": "kg"}, file="\n".join((STRONG_HEADER, *rows)).encode())


def prepare_stored_import(account: Account) -> Inputs:
    result = account.call("create_import", prepare_import(account))
    return Inputs(path={"import_id": result["workout_import"]["id"]})


def prepare_history_page(account: Account) -> Inputs:
    prepare_stored_import(account)
    return Inputs(query={"cursor": account.call("list_history")["sessions"][0]["id"]})


def prepare_exercise_page(account: Account) -> Inputs:
    return Inputs(query=prepare_history_page(account).query | {"exercise_id": "back_squat"})


def prepare_planned_exercise(account: Account) -> Inputs:
    session = account.get_last_planned_session()
    exercise_id = session["exercises"][0]["exercise_id"]
    return Inputs(path={"session_id": session["id"], "exercise_id": exercise_id})


def prepare_proposal(account: Account) -> Inputs:
    session = account.get_last_planned_session()
    exercise = session["exercises"][0]
    set_count = sum(item["kind"] == "working" for item in exercise["sets"])
    operation = {
        "kind": "modify_exercise",
        "exercise_id": exercise["exercise_id"],
        "set_count": 3 if set_count == 2 else 2,
    }
    return Inputs(body={"scope": "session", "session_id": session["id"], "operations": [operation]})


def prepare_pending_proposal(account: Account) -> Inputs:
    proposal = account.call("create_proposal", prepare_proposal(account))
    return Inputs(path={"proposal_id": proposal["id"]})


def prepare_approved_proposal(account: Account) -> Inputs:
    inputs = prepare_pending_proposal(account)
    account.call("approve_proposal", inputs)
    return inputs


def prepare_rebuild(account: Account) -> Inputs:
    return Inputs(path=prepare_pending_proposal(account).path, body={"scope": "template"})


def prepare_sync(account: Account) -> Inputs:
    """One item of each entity."""
    session = account.call("get_plan")["sessions"][0]
    date, time = account.format_date(), account.clock.now().isoformat()
    record = {"date": date, "is_deleted": False}
    meal = {
        "logged_at": time,
        "method": "photo",
        "status": "saved",
        "photo_storage_key": account.upload_photo(),
        "entries": [{"name": "Skyr", "grams": 200, "nutrients_per_100g": dict(NUTRIENTS)}],
    }
    start = {"status": "in_progress", "date": date, "started_at": time, "finished_at": None}
    data_by_entity = {
        "session": start,
        "logged_set": _create_set_data(session, time),
        "cardio_session": record | {"type": "walk", "started_at": time, "minutes": 30},
        "meal": record | meal,
    }
    items = [_create_item(account, entity, data) for entity, data in data_by_entity.items()]
    items[0] |= {"id": session["id"], "base_revision": session["revision"]}
    return Inputs(body={"device_id": create_id(), "items": [*items, create_weigh_in(account)]})


def create_weigh_in(account: Account, day_offset: int = 0) -> JsonObject:
    data = {
        "date": account.format_date(day_offset),
        "logged_at": account.clock.now().isoformat(),
        "kg": 81.5,
        "source": "manual",
        "is_deleted": False,
    }
    return _create_item(account, "weigh_in", data)


def _create_item(account: Account, entity: str, data: object) -> JsonObject:
    header = {"id": create_id(), "sequence": next(account.sequences), "base_revision": 0}
    return {**header, "entity": entity, "data": data}


def _create_set_data(session: JsonObject, time: str) -> JsonObject:
    exercise = session["exercises"][0]
    planned_set = exercise["sets"][-1]
    copied_keys = ("kind", "order", "target_kg", "target_reps", "target_duration_seconds")
    return {key: planned_set[key] for key in copied_keys} | {
        "session_id": session["id"],
        "planned_set_id": planned_set["id"],
        "exercise_id": exercise["exercise_id"],
        "kg": planned_set["target_kg"],
        "reps": planned_set["target_reps"],
        "duration_seconds": planned_set["target_duration_seconds"],
        "rir": 2,
        "is_failed_attempt": False,
        "logged_at": time,
        "source": "phone",
        "heart_rate_bpm": None,
        "is_deleted": False,
    }
