"""Generated from the route table. A new route needs a token unless it is listed as public."""

import re
import uuid

import pytest
from fastapi.routing import APIWebSocketRoute, iter_route_contexts
from fastapi.testclient import TestClient
from starlette.websockets import WebSocketDisconnect

from dev.samples.routes import load_routes
from loadstar.app import create_api
from loadstar.events.routes import CloseCode

PUBLIC_ROUTES = {
    "get_health",
    "get_readiness",
    "request_code",
    "create_token",
    "get_deletion_status",
    # It takes a signature in place of a token.
    "read_media",
}
PRIVATE_ROUTES = sorted(load_routes().keys() - PUBLIC_ROUTES)
SOCKET_PATHS = [
    context.original_route.path
    for context in iter_route_contexts(create_api().routes)
    if isinstance(context.original_route, APIWebSocketRoute)
]


@pytest.fixture
def revoked_client(new_phone):
    new_phone.client.delete("/auth/token").raise_for_status()
    return new_phone.client


def list_unprotected_routes(client):
    """Authentication precedes validation, so the requests need no valid input."""
    return [name for name in PRIVATE_ROUTES if send_empty_request(client, name).status_code != 401]


def send_empty_request(client, name):
    route = load_routes()[name]
    return client.request(route.method, re.sub(r"{\w+}", str(uuid.uuid4()), route.path_template))


def receive_close_code(client, path, frame):
    with client.websocket_connect(path) as socket:
        socket.send_text(frame)
        with pytest.raises(WebSocketDisconnect) as error:
            socket.receive_json()
    return error.value.code


def test_every_route_refuses_a_missing_token(shared_app):
    assert list_unprotected_routes(TestClient(shared_app)) == []


def test_every_route_refuses_a_malformed_token(shared_app):
    client = TestClient(shared_app, headers={"Authorization": "Bearer a.b.c"})

    assert list_unprotected_routes(client) == []


def test_only_a_repeated_revocation_accepts_a_revoked_token(revoked_client):
    assert list_unprotected_routes(revoked_client) == ["revoke_token"]


@pytest.mark.parametrize("path", SOCKET_PATHS)
def test_socket_refuses_a_revoked_token(revoked_client, path):
    token = revoked_client.headers["Authorization"].removeprefix("Bearer ")

    close_code = receive_close_code(revoked_client, path, f'{{"token": "{token}"}}')

    assert close_code == CloseCode.UNAUTHORIZED


@pytest.mark.parametrize("path", SOCKET_PATHS)
@pytest.mark.parametrize(
    "frame",
    [
        "{}",
        '{"token": ""}',
        '{"token": NaN}',
        r'{"token": "\u0000"}',
        r'{"token": "\ud800"}',
        "[" * 5000,
    ],
    ids=["missing", "empty", "NaN", "NUL", "surrogate", "nested"],
)
def test_socket_refuses_a_frame_without_a_token(shared_app, path, frame):
    close_code = receive_close_code(TestClient(shared_app), path, frame)

    assert close_code in {CloseCode.INVALID_FRAME, CloseCode.UNAUTHORIZED}
