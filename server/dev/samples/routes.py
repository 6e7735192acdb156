"""The route table, and the conversion of a route's inputs to a request."""

import json
from dataclasses import dataclass, field
from functools import cache
from typing import Any
from urllib.parse import quote

import httpx
from fastapi.routing import APIRoute, iter_route_contexts

from loadstar.app import create_api

JsonObject = dict[str, Any]


@dataclass(frozen=True)
class Route:
    method: str
    path_template: str


@dataclass
class Inputs:
    path: JsonObject = field(default_factory=dict)
    query: JsonObject = field(default_factory=dict)
    # Sent as form fields if there is a `file`, and as JSON otherwise.
    body: Any = None
    file: bytes | None = None
    # Replaces the account's token.
    token: str | None = None


@cache
def load_routes() -> dict[str, Route]:
    """Keyed by endpoint name. Includes the routes that the OpenAPI document leaves out."""
    return {
        str(context.name): Route(method, str(context.path))
        for context in iter_route_contexts(create_api().routes)
        if isinstance(context.original_route, APIRoute)
        for method in context.methods or ()
    }


def build_request(client: httpx.Client, name: str, inputs: Inputs) -> httpx.Request:
    """Also encodes what httpx refuses to, such as NaN and lone surrogates."""
    route = load_routes()[name]
    url = route.path_template.format_map({key: _quote(item) for key, item in inputs.path.items()})
    if inputs.query:
        url += "?" + "&".join(f"{key}={_quote(item)}" for key, item in inputs.query.items())
    headers = {"Authorization": f"Bearer {inputs.token}"} if inputs.token else {}
    if inputs.file is not None:
        fields = {key: (None, _encode(item)) for key, item in inputs.body.items()}
        files = {**fields, "file": ("upload", inputs.file)}
        return client.build_request(route.method, url, headers=headers, files=files)
    if inputs.body is None:
        return client.build_request(route.method, url, headers=headers)
    headers["Content-Type"] = "application/json"
    return client.build_request(route.method, url, headers=headers, content=json.dumps(inputs.body))


def _encode(value: object) -> bytes:
    return str(value).encode(errors="surrogatepass")


def _quote(value: object) -> str:
    return quote(_encode(value), safe="")
