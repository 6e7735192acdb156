"""Receives the published events of all processes and hands them to this process's sockets."""

import asyncio
import logging
import uuid
from collections.abc import Iterator
from contextlib import contextmanager, suppress

import psycopg
from sqlalchemy import make_url

from loadstar.core.database import CONNECT_TIMEOUT_SECONDS
from loadstar.events.publishing import CHANNEL, Event, EventTopic, parse_payload

MIN_RECONNECT_DELAY_SECONDS = 0.1
MAX_RECONNECT_DELAY_SECONDS = 10.0

logger = logging.getLogger(__name__)


class Subscription:
    """The events that one socket has yet to handle. A set, so a slow socket needs no queue."""

    def __init__(self) -> None:
        self._events: set[Event] = set()
        self._has_events = asyncio.Event()

    def add_event(self, event: Event) -> None:
        self._events.add(event)
        self._has_events.set()

    async def take_events(self, timeout_seconds: float) -> set[Event]:
        """Wait for events and return them, or an empty set after `timeout_seconds`."""
        with suppress(TimeoutError):
            async with asyncio.timeout(timeout_seconds):
                await self._has_events.wait()
        events, self._events = self._events, set()
        self._has_events.clear()
        return events


class EventHub:
    """Listens on one connection outside the pool, which the first subscription opens."""

    def __init__(self, database_url: str) -> None:
        url = make_url(database_url).set(drivername="postgresql")
        self._database_url = url.render_as_string(hide_password=False)
        self._subscriptions: dict[uuid.UUID, set[Subscription]] = {}
        self._listener: asyncio.Task[None] | None = None
        self._is_listening = False

    @contextmanager
    def subscribe(self, user_id: uuid.UUID) -> Iterator[Subscription]:
        """The subscription gets READY as soon as no event can be missed."""
        if self._listener is None or self._listener.done():
            self._listener = asyncio.create_task(self._run_listener())
        subscription = Subscription()
        if self._is_listening:
            subscription.add_event(Event(EventTopic.READY))
        user_subscriptions = self._subscriptions.setdefault(user_id, set())
        user_subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            user_subscriptions.remove(subscription)
            if not user_subscriptions:
                del self._subscriptions[user_id]

    async def stop(self) -> None:
        listener, self._listener = self._listener, None
        if listener:
            listener.cancel()
            await asyncio.wait([listener])

    async def _run_listener(self) -> None:
        delay_seconds = MIN_RECONNECT_DELAY_SECONDS
        while True:
            try:
                async with await self._open_connection() as connection:
                    delay_seconds = MIN_RECONNECT_DELAY_SECONDS
                    await self._dispatch_notifications(connection)
            except psycopg.Error as error:
                logger.warning("Event listener reconnects in %g s: %s", delay_seconds, error)
            await asyncio.sleep(delay_seconds)
            delay_seconds = min(delay_seconds * 2, MAX_RECONNECT_DELAY_SECONDS)

    async def _open_connection(self) -> psycopg.AsyncConnection:
        return await psycopg.AsyncConnection.connect(
            self._database_url,
            autocommit=True,
            application_name=CHANNEL,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            # The connection only reads, so without keepalives a network failure would go unseen.
            keepalives_idle=30,
            keepalives_interval=10,
            keepalives_count=3,
        )

    async def _dispatch_notifications(self, connection: psycopg.AsyncConnection) -> None:
        await connection.execute(f"LISTEN {CHANNEL}")
        self._is_listening = True
        try:
            for user_id in self._subscriptions:
                self._deliver_event(user_id, Event(EventTopic.READY))
            async for notification in connection.notifies():
                try:
                    self._deliver_event(*parse_payload(notification.payload))
                except ValueError:
                    # During a deployment, a newer process may publish a topic unknown here.
                    logger.warning("Ignored the event payload %r", notification.payload)
        finally:
            self._is_listening = False

    def _deliver_event(self, user_id: uuid.UUID, event: Event) -> None:
        for subscription in self._subscriptions.get(user_id, ()):
            subscription.add_event(event)
