"""Generated from the OpenAPI document: each UUID input is replaced with another account's."""

import pytest

from dev.samples.registry import SAMPLES
from tests.account_data.helpers import dump_tables
from tests.guards.schema import (
    get_value,
    list_locations,
    list_variants,
    load_operations,
    replace_value,
)

# Inputs for which another account's id acts as an unknown id does, with a success.
IGNORED_IDS = {
    "get_deletion_status": {"user_id"},
    # A repeated deletion succeeds.
    "undo_import": {"import_id"},
    "delete_progress_photo": {"photo_id"},
    # A device id is only a label, and a planned set may have left the plan before its log arrives.
    "sync_items": {"device_id", "planned_set_id"},
}


def contains_uuid(schema):
    return any(
        variant.get("format") == "uuid"
        or ("items" in variant and contains_uuid(variant["items"]))
        or any(map(contains_uuid, variant.get("properties", {}).values()))
        for variant in list_variants(schema)
    )


def has_uuid_input(operation):
    contents = operation.get("requestBody", {}).get("content", {}).values()
    return any(
        contains_uuid(item["schema"]) for item in (*operation.get("parameters", []), *contents)
    )


def list_uuid_locations(name, inputs):
    return [
        location
        for location, schema in list_locations(name, inputs).items()
        if any(variant.get("format") == "uuid" for variant in list_variants(schema))
    ]


def dump_rows(db):
    rows = {(table, row) for table, rows in dump_tables(db).items() for row in rows}
    db.rollback()
    return rows


def is_refused(response):
    if response.url.path == "/sync" and response.is_success:
        return any(result["status"] == "rejected" for result in response.json()["results"])
    return response.status_code in {403, 404, 409, 422}


ROUTES_WITH_IDS = [name for name, item in load_operations().items() if has_uuid_input(item)]
# The ids in these requests exist only once the owner has sent them.
CREATING_ROUTES = {"sync_items", "upload_media", "start_phase", "send_coach_message"}


@pytest.fixture
def prepare_owner_inputs(create_account):
    def prepare(name):
        owner = create_account()
        inputs = SAMPLES[name](owner)
        if name in CREATING_ROUTES:
            owner.call(name, inputs)
        return inputs

    return prepare


@pytest.mark.parametrize("name", ROUTES_WITH_IDS)
def test_id_of_another_account_is_refused_and_changes_nothing(
    name, prepare_owner_inputs, create_account, db
):
    owner_inputs = prepare_owner_inputs(name)
    owner_rows = dump_rows(db)
    account = create_account()
    accepted_keys = set()

    for location in list_uuid_locations(name, owner_inputs):
        owner_id = get_value(owner_inputs, location)
        assert owner_id, f"The sample request has no id at {location}"
        response = account.send(name, replace_value(SAMPLES[name](account), location, owner_id))
        if not is_refused(response):
            accepted_keys.add(location[-1])

    assert accepted_keys == IGNORED_IDS.get(name, set())
    assert owner_rows <= dump_rows(db)


def test_discard_leaves_the_sets_of_another_account(phone, first_session, create_phone):
    logged_set = phone.create_set(first_session)
    phone.sync(phone.create_start(first_session), logged_set)
    other_phone = create_phone()
    other_phone.onboard()
    start = other_phone.create_start(other_phone.get_next_session())

    discard = other_phone.create_edit(start, status="planned", discarded_set_ids=[logged_set["id"]])
    other_phone.sync(start, discard)

    assert [item["id"] for item in phone.get_logged_sets(first_session)] == [logged_set["id"]]


@pytest.mark.parametrize("name", ["get_food", "look_up_barcode"])
def test_label_of_another_account_is_not_found(name, prepare_owner_inputs, account):
    assert account.send(name, prepare_owner_inputs(name)).status_code == 404
