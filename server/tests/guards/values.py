"""Seeded generators of extreme and malformed values."""

import json
import os
import re
import uuid

from loadstar.exercises.catalogue import load_catalogue
from tests.guards.schema import list_variants

# A long run sets these, as in `FUZZ_SCALE=20 FUZZ_SEED=2 pytest tests/guards`.
SCALE = int(os.environ.get("FUZZ_SCALE", "1"))
SEED = os.environ.get("FUZZ_SEED", "1")

NUMBERS = (0, -1, 0.5, 1e-300, 2**31, 2**63, 10**400, 1e308, *map(float, ("nan", "inf", "-inf")))
TEXTS = (
    "",
    " ",
    "\x00",
    "a\x00b",
    "\ud800",
    "a\udfff",
    "🏋️",
    "%_\\'\":*&|!(",
    "{0}",
    "²٣½",
    "İß",
    "a/b",
)
DATES = ("0001-01-01", "1970-01-01", "2000-01-01", "2027-01-12", "2027-02-01", "9999-12-31")
TIMES = (
    *("0001-01-01T00:00:00+23:59", "0001-01-01T00:00:00Z", "1970-01-01T00:00:00Z"),
    *("2027-01-11T09:00:00-23:59", "2027-01-11T09:00:00"),
    *("9999-12-31T23:59:59Z", "9999-12-31T23:59:59-23:59"),
)
TIME_ZONES = ("Pacific/Kiritimati", "Etc/GMT+12", "America", "../UTC", "tzdata.zi")
NESTED_ARRAY = json.loads("[" * 200 + "]" * 200)
WRONG_TYPES = (None, True, [], {}, [None], {"\ud800": "\x00"}, NESTED_ARRAY, "x" * 5000)
MALFORMED_VALUES = (*NUMBERS, *TEXTS, *WRONG_TYPES)
NUMBER_TEXTS = (
    *("0", "-1", "0.0000001", "1/0", "0/0", "1e999", "nan", "inf", "9" * 30, "9" * 400),
    *("1,5", "1.2.3", "²", "٣", "½", "1-9999", "99:99", "a million", "9999-12-31", "0001-01-01"),
)


def generate_value(rng, key, schema):
    """Either a value at the bounds of `schema`, which usually passes validation, or a bad one."""
    if rng.random() < 0.25:
        return rng.choice(MALFORMED_VALUES)
    return _generate_extreme_value(rng, key, schema, is_nested=False)


def mutate_text(rng, text):
    """Replace a number or a word of `text`, and sometimes repeat the result."""
    pattern = r"\d+" if rng.random() < 0.6 and re.search(r"\d", text) else r"\w+"
    match = rng.choice(list(re.finditer(pattern, text)))
    replacement = rng.choice(rng.choice((NUMBER_TEXTS, NUMBER_TEXTS, TEXTS)))
    return (text[: match.start()] + replacement + text[match.end() :]) * rng.choice((1, 1, 1, 20))


def _generate_extreme_value(rng, key, schema, *, is_nested):
    schema = rng.choice(list_variants(schema))
    if "const" in schema or "enum" in schema:
        return rng.choice(schema.get("enum") or [schema["const"]])
    match schema.get("type"):
        case "object":
            return {
                name: _generate_extreme_value(rng, name, child, is_nested=True)
                for name, child in schema["properties"].items()
            }
        case "array":
            count = rng.choice((schema.get("minItems", 0), 1, min(schema.get("maxItems", 50), 50)))
            return [
                _generate_extreme_value(rng, key, schema["items"], is_nested=True)
                for _ in range(count)
            ]
        case "integer" | "number":
            return _generate_number(rng, schema, is_nested)
        case "string":
            return _generate_string(rng, key, schema)
        case "boolean":
            return rng.random() < 0.5
    return None


def _generate_number(rng, schema, is_nested):
    """A nested number stays in bounds, so that its object has a chance to be valid."""
    bounds = [schema[key] for key in ("minimum", "maximum") if key in schema]
    if "exclusiveMinimum" in schema:
        bounds.append(schema["exclusiveMinimum"] + (1e-300 if schema["type"] == "number" else 1))
    return rng.choice(bounds if bounds and (is_nested or rng.random() < 0.6) else NUMBERS)


def _generate_string(rng, key, schema):
    match schema.get("format"):
        case "uuid":
            return str(uuid.UUID(int=rng.getrandbits(128)))
        case "date":
            return rng.choice(DATES)
        case "date-time":
            return rng.choice(TIMES)
        case "email":
            return rng.choice(TEXTS) + "@example.com"
    if re.search("exercise_id|replacement_id", str(key)) and rng.random() < 0.8:
        return rng.choice(("back_squat", "bench_press", rng.choice(list(load_catalogue()))))
    if key == "time_zone" and rng.random() < 0.7:
        return rng.choice(TIME_ZONES)
    text = rng.choice((*TEXTS, "9", "x"))
    return rng.choice((text, (text * 3000)[: schema.get("maxLength", 3000)]))
