"""Sends an example and the reads that follow it."""

from dev.samples.registry import SAMPLES
from dev.samples.routes import Inputs

# The reads that depend on stored data and need no id.
READS = (
    *("get_profile", "get_plan", "list_history", "list_imports", "list_meals", "get_recent_meals"),
    *("list_weigh_ins", "get_progress", "get_all_trends", "list_records", "list_progress_photos"),
    *("get_nutrition_targets", "get_phases", "list_memory", "get_streak", "list_coach_messages"),
    *("search_foods", "get_exercise_progress", "preview_phase", "export_account"),
)
PAGED_READS = {"list_history", "list_coach_messages"}


def send_example(account, name, inputs):
    """Also approves a resulting proposal, so that its values reach the plan."""
    print(name, ascii(inputs)[:3000])  # noqa: T201 (pytest shows it on failure)
    response = account.send(name, inputs)
    assert response.status_code < 500
    if name == "create_proposal" and response.is_success:
        account.send("approve_proposal", Inputs(path={"proposal_id": response.json()["id"]}))
    return response


def check_reads(account, token=None):
    for name in READS:
        inputs = Inputs() if name in PAGED_READS else SAMPLES[name](account)
        inputs.token = token
        assert account.send(name, inputs).status_code < 500
