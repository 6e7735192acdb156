"""Each example changes one input of a valid request. A 500 raises in the test client."""

import random
import re

import pytest
from sqlalchemy import select

from dev.samples.account import create_id
from dev.samples.registry import SAMPLES
from dev.samples.routes import Inputs, load_routes
from loadstar.jobs.models import JobRun
from tests.guards.helpers import check_reads, send_example
from tests.guards.schema import list_locations, load_operations, replace_value
from tests.guards.values import SCALE, SEED, generate_value, mutate_text

MIN_EXAMPLE_COUNT = 5
OPERATIONS = load_operations()
ROUTES_WITH_INPUTS = [
    name for name, item in OPERATIONS.items() if {"parameters", "requestBody"} & item.keys()
]
JSON_ROUTES = [
    name
    for name, item in OPERATIONS.items()
    if "application/json" in item.get("requestBody", {}).get("content", {})
]
READ_ONLY_POSTS = {
    *("request_code", "preview_first_week", "preview_import", "preview_phase", "parse_meal"),
    *("create_meal_plan", "swap_planned_meal"),
}
COACH_MESSAGES = (
    *("Add 5 kg to my squat", "Do 4 sets of 8 on bench press", "I weigh 80 kg", "I ate 2 eggs"),
    *("I'm travelling for 10 days", "I only have 30 minutes today", "Train 4 days a week"),
    *("What did I squat 2 weeks ago?", "Move my workout to 14 January"),
    "Remember my gym shuts at 9",
    *("I'm sick until 2027-01-15", "My dumbbells go up to 20 kg", "What did I eat 3 days ago?"),
)


def generate_example(rng, name, inputs):
    locations = list_locations(name, inputs)
    location = rng.choice(list(locations))
    return replace_value(inputs, location, generate_value(rng, location[-1], locations[location]))


def is_write(name):
    return load_routes()[name].method != "GET" and name not in READ_ONLY_POSTS


@pytest.mark.parametrize("name", ROUTES_WITH_INPUTS)
def test_extreme_input_never_gets_a_server_error(name, create_account):
    rng = random.Random(f"{SEED} {name}")
    for _ in range(SCALE):
        account = create_account()
        inputs = SAMPLES[name](account)
        is_stored = False
        for _ in range(max(MIN_EXAMPLE_COUNT, len(list_locations(name, inputs)) // 2)):
            response = send_example(account, name, generate_example(rng, name, inputs))
            if response.is_success and is_write(name):
                is_stored = True
                if name != "sync_items":
                    break
                inputs = SAMPLES[name](account)
        if is_stored:
            check_reads(account, inputs.token)


def test_extreme_operations_never_get_a_server_error(create_account):
    rng = random.Random(SEED)
    for _ in range(SCALE):
        account = create_account()
        inputs = SAMPLES["create_proposal"](account)
        location = ("body", "operations", 0)
        schema = list_locations("create_proposal", inputs)[location]
        for _ in range(30):
            example = replace_value(inputs, location, generate_value(rng, 0, schema))
            if rng.random() < 0.5:
                example.body |= {"scope": "template", "session_id": None}
            send_example(account, "create_proposal", example)
        check_reads(account)


def test_extreme_coach_messages_never_get_a_server_error(create_account):
    rng = random.Random(SEED)
    for _ in range(SCALE):
        account = create_account()
        for text in COACH_MESSAGES * 2:
            body = {"id": create_id(), "body": mutate_text(rng, text)}
            send_example(account, "send_coach_message", Inputs(body=body))
        check_reads(account)


def test_jobs_succeed_after_extreme_syncs(account, clock, run_jobs, db):
    rng = random.Random(SEED)
    account.call("start_phase", SAMPLES["start_phase"](account))
    for _ in range(10 * SCALE):
        example = generate_example(rng, "sync_items", SAMPLES["sync_items"](account))
        send_example(account, "sync_items", example)

    clock.advance(days=7)
    run_jobs()

    assert db.scalars(select(JobRun.job_name).where(JobRun.failure_count > 0)).all() == []


@pytest.mark.parametrize(
    "content",
    [b"[" * 100_000, b'{"a":' * 5000 + b"1" + b"}" * 5000, b"9" * 5000, b"\xff\x00", b"NaN"],
    ids=["unclosed arrays", "nested objects", "huge integer", "not UTF-8", "NaN"],
)
def test_every_json_route_refuses_an_unreadable_body(account, content):
    status_codes = set()
    for name in JSON_ROUTES:
        route = load_routes()[name]
        response = account.client.request(
            route.method,
            re.sub(r"{\w+}", create_id(), route.path_template),
            content=content,
            headers={"Content-Type": "application/json"},
        )
        status_codes.add(response.status_code)

    assert status_codes <= {400, 422}
