import pytest
from pydantic import SecretStr
from sqlalchemy import event

from loadstar.accounts.tokens import issue_token


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer not-a-token", "Basic YTpi"])
def test_missing_or_malformed_token_is_unauthorized(client, authorization):
    response = client.get("/me", headers={"Authorization": authorization})

    assert (response.status_code, response.headers["WWW-Authenticate"]) == (401, "Bearer")


def test_token_signed_with_another_key_is_unauthorized(client, db, settings, user, clock):
    other_settings = settings.model_copy(update={"secret_key": SecretStr("x" * 32)})
    token = issue_token(db, other_settings, user, clock.now())
    db.commit()

    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code == 401


def test_revoked_token_is_unauthorized(user_client):
    user_client.delete("/auth/token")

    assert user_client.get("/me").status_code == 401


def test_revocation_is_idempotent(user_client):
    user_client.delete("/auth/token")

    assert user_client.delete("/auth/token").status_code == 204


def test_revocation_keeps_other_devices_signed_in(user_client, create_user_client, user):
    second_device = create_user_client(user)

    user_client.delete("/auth/token")

    assert second_device.get("/me").status_code == 200


def test_token_expires_after_180_idle_days(user_client, clock):
    clock.advance(days=180)

    assert user_client.get("/me").status_code == 401


def test_use_extends_token(user_client, clock):
    clock.advance(days=179)
    user_client.get("/me")
    clock.advance(days=179)

    assert user_client.get("/me").status_code == 200


def test_token_of_missing_user_is_unauthorized(user_client, user, db):
    db.delete(user)
    db.commit()

    assert user_client.get("/me").status_code == 401


def test_authentication_makes_one_query(app, user_client):
    statements = []

    @event.listens_for(app.state.database.engine, "before_cursor_execute", named=True)
    def record_statement(statement, **_):
        statements.append(statement)

    user_client.get("/me")

    assert len(statements) == 1
