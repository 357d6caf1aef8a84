"""Replaces one field at a time of a valid request with each extreme value."""

import json
from functools import partial

from tests.faults.support.operations import OPENAPI

NESTING_DEPTH = 200
WRONG_TYPES = [None, True, {}, json.loads("[" * NESTING_DEPTH + "]" * NESTING_DEPTH)]
EXTREME_NUMBERS = [0, -1, 2**31, 10**400, 1e308, 0.5, "NaN"]
EXTREME_DATES = ["9999-12-31", "0001-01-01", "2199-12-31", "1900-01-01", "2027-02-30"]
EXTREME_INSTANTS = ["9999-12-31T23:59:59-23:00", "0001-01-01T00:00:00+23:00", "2027-01-10T12:00"]
EXTREME_TEXTS = ["a\x00b", "", "<b>&amp;'\"%_\\ \u202e\U0001f3e0", 7]
UNKNOWN_ID = "00000000-0000-4000-8000-000000000000"
MAX_GENERATED_TEXT_LENGTH = 4000


def resolve_schema(schema):
    """Follow references, and select the alternative that is not null."""
    if "$ref" in schema:
        return resolve_schema(OPENAPI["components"]["schemas"][schema["$ref"].split("/")[-1]])
    alternatives = schema.get("anyOf") or schema.get("allOf")
    return resolve_schema(alternatives[0]) if alternatives else schema


def list_extreme_values(schema):
    types = schema.get("type", "")
    if "enum" in schema:
        return [*schema["enum"], "a\x00b", 7]
    if "integer" in types or "number" in types:
        return EXTREME_NUMBERS + [schema[name] for name in ("minimum", "maximum") if name in schema]
    if "boolean" in types:
        return [False, 7]
    if "array" in types or "object" in types:
        return [[], "a\x00b"]
    values_by_format = {
        "date": EXTREME_DATES,
        "date-time": EXTREME_INSTANTS,
        "uuid": [UNKNOWN_ID, "a\x00b", 7],
    }
    longest_text = "W" * min(schema.get("maxLength", 1000), MAX_GENERATED_TEXT_LENGTH)
    return values_by_format.get(schema.get("format"), [*EXTREME_TEXTS, longest_text])


def list_fields(schema, location=()):
    """Yield the location and schema of the value, and of each value that it may contain."""
    schema = resolve_schema(schema)
    yield location, schema
    for name, property_schema in schema.get("properties", {}).items():
        yield from list_fields(property_schema, (*location, name))
    if isinstance(schema.get("items"), dict):
        yield from list_fields(schema["items"], (*location, 0))


def replace_value(container, location, value):
    if not location:
        return value
    key, *other_keys = location
    if key == 0:
        first_item, *other_items = container or [None]
        return [replace_value(first_item, other_keys, value), *other_items]
    container = container or {}
    return {**container, key: replace_value(container.get(key), other_keys, value)}


def build_body_options(location, value, _valid_query, valid_body):
    return {"json": replace_value(valid_body, location, value)}


def build_query_options(name, value, valid_query, _valid_body):
    return {"params": {**valid_query, name: str(value)}}


def send_extreme_inputs(probe):
    for parameter in probe.definition.get("parameters", []):
        for value in list_extreme_values(resolve_schema(parameter["schema"])):
            probe.send_request(partial(build_query_options, parameter["name"], value))

    content = probe.definition.get("requestBody", {}).get("content", {})
    if "application/json" in content:
        for location, schema in list_fields(content["application/json"]["schema"]):
            surrogate = ["\ud800"] if "string" in schema.get("type", "") else []
            for value in [*list_extreme_values(schema), *surrogate, *WRONG_TYPES]:
                probe.send_request(partial(build_body_options, location, value))
