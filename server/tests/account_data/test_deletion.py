import hashlib
import uuid

import pytest
from sqlalchemy import delete
from starlette.websockets import WebSocketDisconnect

from dev.seed import seed_user_with_history
from loadstar.account_data import deletion
from loadstar.accounts.models import User
from loadstar.accounts.tombstones import AccountDeletedError
from loadstar.media.files import list_user_files
from loadstar.media.service import store_photo
from tests.account_data.helpers import dump_tables, fill_tables, store_photo_file
from tests.accounts.helpers import obtain_code, request_code, submit_code

SHARED_TABLE_NAMES = {"foods", "deleted_accounts"}


def list_rows_containing(db, text):
    return [row for rows in dump_tables(db).values() for row in rows if text in row]


def format_tombstone(user):
    """As `dump_tables` formats the row."""
    return rf'("\\x{hashlib.sha256(user.id.bytes).hexdigest()}")'


def get_deletion_status(client, user_id):
    return client.get(f"/accounts/{user_id}/deletion").raise_for_status().json()


def test_deletion_restores_every_table_and_adds_a_tombstone(
    db, client, create_user, create_user_client
):
    other_user = create_user()
    fill_tables(db, other_user)
    request_code(client, other_user.email)
    # The second request for a code changes this count, which belongs to no account.
    [client_window] = list_rows_containing(db, "client:")
    expected_tables = dump_tables(db)
    expected_tables["rate_limit_windows"] ^= {client_window, client_window.replace(",1,", ",2,")}

    user = create_user()
    user_client = create_user_client(user)
    fill_tables(db, user)
    request_code(client, user.email)
    user_client.get("/me/export").raise_for_status()
    unfilled_names = {
        name for name, rows in dump_tables(db).items() if rows == expected_tables[name]
    }
    assert unfilled_names == SHARED_TABLE_NAMES

    assert user_client.delete("/me").status_code == 204
    assert dump_tables(db) == expected_tables | {"deleted_accounts": {format_tombstone(user)}}


def test_account_with_training_history_leaves_only_a_tombstone(db, clock, create_user_client):
    user = seed_user_with_history(db, "lifter@example.com", clock.now(), day_count=7)

    create_user_client(user).delete("/me").raise_for_status()

    assert set().union(*dump_tables(db).values()) == {format_tombstone(user)}


def test_deletion_removes_only_the_users_photos(settings, user, user_client, create_user):
    path = store_photo_file(settings, user)
    other_path = store_photo_file(settings, create_user())

    user_client.delete("/me")

    assert (path.parent.exists(), other_path.exists()) == (False, True)


def test_account_remains_if_its_photos_cannot_be_removed(user_client, monkeypatch):
    def raise_os_error(*_arguments):
        raise OSError("Read-only file system")

    monkeypatch.setattr(deletion, "delete_user_files", raise_os_error)

    with pytest.raises(OSError, match="Read-only"):
        user_client.delete("/me")

    assert user_client.get("/me").status_code == 200


@pytest.mark.parametrize(
    ("method", "path"), [("GET", "/me"), ("DELETE", "/me"), ("DELETE", "/auth/token")]
)
def test_every_token_reports_the_deletion(user, user_client, create_user_client, method, path):
    second_client = create_user_client(user)
    user_client.delete("/me")

    response = second_client.request(method, path)

    assert (response.status_code, response.json()["code"]) == (401, "account_deleted")


def test_user_missing_from_the_database_is_not_reported_as_deleted(db, user_client):
    db.execute(delete(User))
    db.commit()

    response = user_client.get("/me")

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


def test_deletion_status_needs_no_token(client, user, user_client):
    user_client.delete("/me")

    assert get_deletion_status(client, user.id) == {"is_deleted": True}


def test_deletion_status_does_not_reveal_whether_an_account_exists(client, user):
    statuses = [get_deletion_status(client, user_id) for user_id in (user.id, uuid.uuid4())]

    assert statuses == [{"is_deleted": False}] * 2


def test_revoked_token_neither_deletes_nor_reports_a_deletion(user_client):
    user_client.delete("/auth/token")

    assert user_client.delete("/me").json()["code"] == "unauthorized"


def test_deletion_closes_the_socket_with_its_own_code(user_client):
    with user_client.websocket_connect("/events") as socket:
        socket.send_json({"token": user_client.headers["Authorization"].removeprefix("Bearer ")})
        socket.receive_json()

        user_client.delete("/me")

        with pytest.raises(WebSocketDisconnect) as error:
            socket.receive_json()
    assert error.value.code == 4410


def test_upload_that_ends_after_the_deletion_stores_no_file(db, settings, clock, user, user_client):
    user_client.delete("/me")

    with pytest.raises(AccountDeletedError):
        store_photo(db, settings.media_directory, user.id, uuid.uuid4(), b"jpeg", clock.now())

    assert list_user_files(settings.media_directory, user.id) == []


def test_same_email_starts_a_new_account(client, mailer, user, user_client):
    user_client.delete("/me")

    response = submit_code(client, obtain_code(client, mailer, user.email), user.email)

    assert response.json()["user"]["id"] != str(user.id)
