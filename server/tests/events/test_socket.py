import pytest
from sqlalchemy import func, select, text
from starlette.websockets import WebSocketDisconnect

from loadstar.accounts.tokens import issue_token
from loadstar.events import routes
from loadstar.events.publishing import CHANNEL, EventTopic, publish_event
from tests.training.helpers import FakePhone

READY_FRAME = {"type": "ready"}


def create_change_frame(topic, device_id=None):
    return {"type": "change", "topic": topic, "device_id": device_id}


def commit_events(db, user, *topics):
    """Publishes on a connection outside the application, as another process would."""
    for topic in topics:
        publish_event(db, user.id, topic)
    db.commit()


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as error:
        socket.receive_json()
    return error.value.code


def list_listener_pids(db):
    query = text(
        "SELECT pid FROM pg_stat_activity "
        "WHERE datname = current_database() AND application_name = :name"
    )
    return db.scalars(query, {"name": CHANNEL}).all()


@pytest.fixture
def anonymous_socket(user_client):
    with user_client.websocket_connect("/events") as socket:
        yield socket


@pytest.fixture
def socket(anonymous_socket, user_client):
    token = user_client.headers["Authorization"].removeprefix("Bearer ")
    anonymous_socket.send_json({"token": token})
    assert anonymous_socket.receive_json() == READY_FRAME
    return anonymous_socket


def test_committed_event_reaches_socket(socket, db, user):
    commit_events(db, user, EventTopic.COACH)

    assert socket.receive_json() == create_change_frame("coach")


def test_rolled_back_event_is_not_sent(socket, db, user):
    publish_event(db, user.id, EventTopic.COACH)
    db.rollback()

    commit_events(db, user, EventTopic.MEMORY)

    assert socket.receive_json() == create_change_frame("memory")


def test_event_of_other_user_is_not_sent(socket, db, user, create_user):
    commit_events(db, create_user(), EventTopic.COACH)

    commit_events(db, user, EventTopic.MEMORY)

    assert socket.receive_json() == create_change_frame("memory")


def test_unknown_payload_is_ignored(socket, db, user):
    db.execute(select(func.pg_notify(CHANNEL, f"{user.id},unknown_topic,")))

    commit_events(db, user, EventTopic.MEMORY)

    assert socket.receive_json() == create_change_frame("memory")


def test_sync_publishes_plan_with_device_id(request, user_client, clock):
    phone = FakePhone(user_client, clock)
    phone.onboard()
    item = phone.create_set(phone.get_next_session())
    socket = request.getfixturevalue("socket")

    phone.sync(item)

    assert socket.receive_json() == create_change_frame("plan", phone.create_batch()["device_id"])


def test_invalid_token_closes_socket(anonymous_socket):
    anonymous_socket.send_json({"token": "invalid"})

    assert receive_close_code(anonymous_socket) == 4401


@pytest.mark.parametrize("frame", [{"text": "hello"}, {"text": '{"token": 1}'}, {"bytes": b"\x00"}])
def test_malformed_first_frame_closes_socket(anonymous_socket, frame):
    anonymous_socket.send({"type": "websocket.receive", **frame})

    assert receive_close_code(anonymous_socket) == 4400


def test_socket_without_token_times_out(user_client, monkeypatch):
    monkeypatch.setattr(routes, "TOKEN_TIMEOUT_SECONDS", 0.01)

    with user_client.websocket_connect("/events") as socket:
        assert receive_close_code(socket) == 4408


def test_idle_socket_is_pinged(socket, db, user, monkeypatch):
    monkeypatch.setattr(routes, "PING_INTERVAL_SECONDS", 0.01)
    commit_events(db, user, EventTopic.COACH)

    assert {"type": "ping"} in [socket.receive_json(), socket.receive_json()]


def test_revoking_token_closes_its_socket(socket, user_client):
    user_client.delete("/auth/token")

    assert receive_close_code(socket) == 4401


def test_revoking_other_token_keeps_socket(socket, user_client, db, settings, user, clock):
    other_token = issue_token(db, settings, user, clock.now())
    db.commit()

    user_client.delete("/auth/token", headers={"Authorization": f"Bearer {other_token}"})
    commit_events(db, user, EventTopic.COACH)

    assert socket.receive_json() == create_change_frame("coach")


def test_open_socket_holds_no_pooled_connection(socket, app):
    assert app.state.database.engine.pool.checkedout() == 0


def test_listener_does_not_start_without_socket(user_client, db):
    user_client.get("/me")

    assert list_listener_pids(db) == []


def test_events_resume_after_listener_connection_drops(socket, db, user):
    (listener_pid,) = list_listener_pids(db)

    db.execute(select(func.pg_terminate_backend(listener_pid)))

    assert socket.receive_json() == READY_FRAME
    commit_events(db, user, EventTopic.COACH)
    assert socket.receive_json() == create_change_frame("coach")
