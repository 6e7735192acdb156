"""The WebSocket that names what changed. docs/jobs.md describes its frames."""

import asyncio
import uuid
from contextlib import suppress
from enum import IntEnum

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from loadstar.accounts.tokens import authenticate_token
from loadstar.accounts.tombstones import AccountDeletedError
from loadstar.core.clock import get_now
from loadstar.core.database import get_database
from loadstar.core.errors import UnauthorizedError
from loadstar.core.schemas import RequestSchema
from loadstar.core.settings import get_settings
from loadstar.events.hub import EventHub, Subscription
from loadstar.events.publishing import EventTopic

TOKEN_TIMEOUT_SECONDS = 10
PING_INTERVAL_SECONDS = 30
# A revocation may have been among the events that were missed before READY.
REAUTHENTICATION_TOPICS = frozenset({EventTopic.READY, EventTopic.REVOCATION})

router = APIRouter()


class CloseCode(IntEnum):
    INVALID_FRAME = 4400
    UNAUTHORIZED = 4401
    TOKEN_TIMEOUT = 4408
    ACCOUNT_DELETED = 4410


class TokenFrame(RequestSchema):
    token: str


@router.websocket("/events")
async def stream_events(websocket: WebSocket) -> None:
    hub: EventHub = websocket.app.state.event_hub
    await websocket.accept()
    try:
        token = await _receive_token(websocket)
        with hub.subscribe(await _authenticate_socket(websocket, token)) as subscription:
            async with anyio.create_task_group() as task_group:
                task_group.start_soon(_send_events, websocket, token, subscription)
                while True:
                    await _receive_frame(websocket)
    except* WebSocketDisconnect:
        pass
    except* AccountDeletedError:
        await _close_socket(websocket, CloseCode.ACCOUNT_DELETED)
    except* UnauthorizedError:
        await _close_socket(websocket, CloseCode.UNAUTHORIZED)
    except* OperationalError:
        await _close_socket(websocket, status.WS_1013_TRY_AGAIN_LATER)


async def _close_socket(websocket: WebSocket, code: int) -> None:
    # The client may have closed the socket while its token was being checked.
    with suppress(WebSocketDisconnect):
        await websocket.close(code)


async def _receive_frame(websocket: WebSocket) -> str:
    """Return the frame's text, which is empty for a binary frame."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def _receive_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(TOKEN_TIMEOUT_SECONDS):
            return TokenFrame.model_validate_json(await _receive_frame(websocket)).token
    except TimeoutError:
        raise WebSocketException(CloseCode.TOKEN_TIMEOUT) from None
    except ValidationError:
        raise WebSocketException(CloseCode.INVALID_FRAME) from None


async def _authenticate_socket(websocket: WebSocket, token: str) -> uuid.UUID:
    """Uses a transaction of its own, so that an open socket holds no pooled connection."""
    database = await get_database(websocket)
    settings, now = await get_settings(websocket), await get_now(websocket)
    async with database.open_transaction() as db:
        user = await run_in_threadpool(authenticate_token, db, settings, token, now)
        return user.id


async def _send_events(websocket: WebSocket, token: str, subscription: Subscription) -> None:
    while True:
        events = await subscription.take_events(PING_INTERVAL_SECONDS)
        topics = {event.topic for event in events}
        if not events:
            await websocket.send_json({"type": "ping"})
        if topics & REAUTHENTICATION_TOPICS:
            await _authenticate_socket(websocket, token)
        if EventTopic.READY in topics:
            await websocket.send_json({"type": "ready"})
        for event in events:
            if event.topic not in REAUTHENTICATION_TOPICS:
                device_id = event.device_id and str(event.device_id)
                await websocket.send_json(
                    {"type": "change", "topic": event.topic, "device_id": device_id}
                )
