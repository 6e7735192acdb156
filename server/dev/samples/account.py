"""An onboarded account that creates the records which a sample request refers to."""

import datetime as dt
import io
import itertools
import uuid
from dataclasses import dataclass, field
from typing import Any

import httpx
from PIL import Image
from sqlalchemy import delete

from dev.samples.routes import Inputs, JsonObject, build_request
from loadstar.accounts.models import RateLimitWindow
from loadstar.accounts.service import get_or_create_user
from loadstar.accounts.sign_in import start_sign_in
from loadstar.accounts.tokens import issue_token
from loadstar.core.clock import Clock
from loadstar.core.database import Database
from loadstar.core.settings import Settings


def create_id() -> str:
    return str(uuid.uuid4())


def create_email() -> str:
    return f"{uuid.uuid4().hex}@example.com"


def create_jpeg() -> bytes:
    output = io.BytesIO()
    Image.linear_gradient("L").resize((300, 400)).save(output, "JPEG")
    return output.getvalue()


@dataclass
class Account:
    """The user's time zone is UTC."""

    client: httpx.Client
    email: str
    database: Database
    settings: Settings
    clock: Clock
    # Makes each imported file and sync item differ from the earlier ones.
    sequences: "itertools.count[int]" = field(default_factory=lambda: itertools.count(1))

    def format_date(self, day_offset: int = 0) -> str:
        return (self.clock.now().date() + dt.timedelta(days=day_offset)).isoformat()

    def send(self, name: str, inputs: Inputs) -> httpx.Response:
        return self.client.send(build_request(self.client, name, inputs))

    def call(self, name: str, inputs: Inputs | None = None) -> Any:  # noqa: ANN401 (parsed JSON)
        """Return the response's JSON. Raises RuntimeError unless the request succeeds."""
        response = self.send(name, inputs or Inputs())
        if not response.is_success:
            raise RuntimeError(f"{name} returned {response.status_code}: {response.text}")
        return response.json() if response.content else None

    def issue_token(self, email: str) -> str:
        """Creates the user with `email` if there is none."""
        with self.database.session_factory.begin() as db:
            user = get_or_create_user(db, email, "UTC", self.clock.now())
            return issue_token(db, self.settings, user, self.clock.now())

    def issue_code(self, email: str) -> str:
        self.reset_rate_limits()
        with self.database.session_factory.begin() as db:
            return start_sign_in(db, self.settings, email, "127.0.0.1", self.clock.now())

    def reset_rate_limits(self) -> None:
        with self.database.session_factory.begin() as db:
            db.execute(delete(RateLimitWindow))

    def get_last_planned_session(self) -> JsonObject:
        sessions: list[JsonObject] = self.call("get_plan")["sessions"]
        return [item for item in sessions if item["status"] == "planned" and item["exercises"]][-1]

    def upload_photo(self) -> str:
        storage_key = create_id()
        self.call("upload_media", Inputs(body={"id": storage_key}, file=create_jpeg()))
        return storage_key
