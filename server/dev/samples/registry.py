"""Maps each endpoint's name to a function that prepares a valid request for an account."""

from collections.abc import Callable
from urllib.parse import parse_qsl, urlsplit

from dev.samples import training
from dev.samples.account import Account, create_email, create_id, create_jpeg
from dev.samples.routes import Inputs
from dev.samples.training import NUTRIENTS

BARCODE = "00042563008123"
LABEL = {"name": "Flapjack", "serving_grams": 30, **NUTRIENTS}
ROUTES_WITHOUT_INPUTS = (
    *("get_health", "get_readiness", "get_user", "delete_account", "list_exercises"),
    *("get_profile", "get_plan", "list_imports", "get_recent_meals", "list_weigh_ins"),
    *("get_progress", "get_all_trends", "list_records", "list_progress_photos"),
    *("get_nutrition_targets", "get_phases", "list_memory", "get_streak"),
)


def _prepare_code_request(account: Account) -> Inputs:
    account.reset_rate_limits()
    return Inputs(body={"email": create_email()})


def _prepare_sign_in(account: Account) -> Inputs:
    code = account.issue_code(account.email)
    return Inputs(body={"email": account.email, "code": code, "time_zone": "UTC"})


def _prepare_export(account: Account) -> Inputs:
    account.reset_rate_limits()
    return Inputs()


def _prepare_label(_account: Account) -> Inputs:
    return Inputs(path={"barcode": BARCODE}, body=dict(LABEL))


def _prepare_stored_label(account: Account) -> Inputs:
    account.call("save_label", _prepare_label(account))
    return Inputs(path={"barcode": BARCODE})


def _prepare_own_food(account: Account) -> Inputs:
    return Inputs(path={"food_id": account.call("save_label", _prepare_label(account))["id"]})


def _prepare_meal_plan(account: Account, **fields: object) -> Inputs:
    body = {"date": account.format_date(), "seed": 1, "eaten": dict(NUTRIENTS), "kept_names": []}
    return Inputs(body=body | fields)


def _prepare_health_days(account: Account) -> Inputs:
    day = {"date": account.format_date(), "sleep_minutes": 420, "resting_heart_rate_bpm": 55}
    return Inputs(body={"days": [day]})


def _prepare_stored_photo(account: Account) -> Inputs:
    return Inputs(path={"storage_key": account.upload_photo()})


def _prepare_signed_url(account: Account) -> Inputs:
    inputs = _prepare_stored_photo(account)
    url = urlsplit(account.call("get_media_url", inputs)["path"])
    return Inputs(path=inputs.path, query=dict(parse_qsl(url.query)))


def _prepare_progress_photo(account: Account) -> Inputs:
    return Inputs(body={"storage_key": account.upload_photo(), "date": account.format_date()})


def _prepare_stored_progress_photo(account: Account) -> Inputs:
    photo = account.call("create_progress_photo", _prepare_progress_photo(account))
    return Inputs(path={"photo_id": photo["id"]})


def _prepare_phase(account: Account) -> Inputs:
    if phase := account.call("get_nutrition_targets")["phase"]:
        account.call("end_phase", Inputs(path={"phase_id": phase["id"]}))
    weigh_ins = [training.create_weigh_in(account, -days_ago) for days_ago in range(3)]
    account.call("sync_items", Inputs(body={"device_id": create_id(), "items": weigh_ins}))
    return Inputs(body={"id": create_id(), "goal": "cut", "waist_cm": 95})


def _prepare_active_phase(account: Account) -> Inputs:
    inputs = _prepare_phase(account)
    account.call("start_phase", inputs)
    return Inputs(path={"phase_id": inputs.body["id"]})


def _prepare_injury(_account: Account) -> Inputs:
    return Inputs(body={"body_region": "neck"})


def _prepare_stored_injury(account: Account) -> Inputs:
    change = account.call("report_injury", _prepare_injury(account))
    return Inputs(path={"item_id": change["item"]["id"]})


def _prepare_injury_check(account: Account) -> Inputs:
    return Inputs(path=_prepare_stored_injury(account).path, body={"is_still_hurting": False})


def _request_reply_id(account: Account) -> str:
    inputs = Inputs(body={"id": create_id(), "body": "Hello"})
    return str(account.call("send_coach_message", inputs)["replies"][0]["id"])


def _prepare_message(account: Account) -> Inputs:
    body = {"id": create_id(), "body": "Add 5 kg to my squat"}
    return Inputs(body=body | {"quick_reply_message_id": _request_reply_id(account)})


SAMPLES: dict[str, Callable[[Account], Inputs]] = {
    **dict.fromkeys(ROUTES_WITHOUT_INPUTS, lambda _: Inputs()),
    "request_code": _prepare_code_request,
    "create_token": _prepare_sign_in,
    "revoke_token": lambda account: Inputs(token=account.issue_token(account.email)),
    "update_user": lambda _: Inputs(body={"time_zone": "UTC"}),
    "export_account": _prepare_export,
    "get_deletion_status": lambda _: Inputs(path={"user_id": create_id()}),
    "search_foods": lambda _: Inputs(query={"query": "chicken"}),
    "get_food": _prepare_own_food,
    "look_up_barcode": _prepare_stored_label,
    "save_label": _prepare_label,
    "update_profile": lambda _: Inputs(body={"height_cm": 181}),
    "preview_first_week": training.prepare_onboarding,
    "complete_onboarding": training.prepare_onboarding,
    "list_history": training.prepare_history_page,
    "preview_import": training.prepare_import,
    "create_import": training.prepare_import,
    "undo_import": training.prepare_stored_import,
    "list_alternatives": training.prepare_planned_exercise,
    "create_proposal": training.prepare_proposal,
    "approve_proposal": training.prepare_pending_proposal,
    "decline_proposal": training.prepare_pending_proposal,
    "undo_proposal": training.prepare_approved_proposal,
    "rebuild_proposal": training.prepare_rebuild,
    "sync_items": training.prepare_sync,
    "list_meals": lambda account: Inputs(
        query={"start_date": account.format_date(-6), "end_date": account.format_date()}
    ),
    "parse_meal": lambda _: Inputs(body={"text": "2 eggs, 150g rice and half a banana"}),
    "get_meal_estimate": _prepare_stored_photo,
    "create_meal_plan": lambda account: _prepare_meal_plan(account, logged_slots=[]),
    "swap_planned_meal": lambda account: _prepare_meal_plan(
        account, slot="lunch", rejected_names=[]
    ),
    "list_muscle_sessions": lambda account: Inputs(
        path={"muscle": "chest"}, query={"date": account.format_date(-7)}
    ),
    "get_exercise_progress": lambda _: Inputs(query={"exercise_id": "back_squat"}),
    "list_exercise_sessions": training.prepare_exercise_page,
    "save_health_days": _prepare_health_days,
    "upload_media": lambda _: Inputs(body={"id": create_id()}, file=create_jpeg()),
    "get_media_url": _prepare_stored_photo,
    "read_media": _prepare_signed_url,
    "create_progress_photo": _prepare_progress_photo,
    "delete_progress_photo": _prepare_stored_progress_photo,
    "start_phase": _prepare_phase,
    "preview_phase": lambda _: Inputs(body={"waist_cm": 95}),
    "end_phase": _prepare_active_phase,
    "report_injury": _prepare_injury,
    "check_injury": _prepare_injury_check,
    "delete_memory_item": _prepare_stored_injury,
    "list_coach_messages": lambda account: Inputs(query={"cursor": _request_reply_id(account)}),
    "send_coach_message": _prepare_message,
    "mark_coach_messages_read": lambda account: Inputs(
        body={"message_id": _request_reply_id(account)}
    ),
}
