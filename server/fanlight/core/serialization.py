"""Serializes objects as marshmallow does, but resolves each field's conversion only once."""

from collections.abc import Callable, Iterable
from datetime import date, datetime
from enum import StrEnum
from functools import partial
from typing import Any

from marshmallow import Schema, fields, missing

Converter = Callable[[Any], Any]

SCALAR_CONVERTERS: dict[type[fields.Field[Any]], Converter] = {
    fields.Boolean: lambda value: value,
    fields.Date: date.isoformat,
    fields.DateTime: datetime.isoformat,
    fields.Float: float,
    fields.Integer: int,
    fields.String: str,
    fields.UUID: str,
}
# The methods by which a field's subclass may change its output.
DUMP_METHOD_NAMES = {"get_value", "serialize", "_serialize"}


def build_serializer(schema: Schema) -> Converter:
    """Return the function that serializes one object with the fields of `schema`."""
    steps = [
        (name, field, field.attribute or name, field.data_key or name, build_converter(field))
        for name, field in schema.dump_fields.items()
    ]

    def serialize_object(source: Any) -> dict[str, Any]:
        get_value = source.get if isinstance(source, dict) else partial(getattr, source)
        result = {}
        for name, field, attribute, key, convert in steps:
            if convert and (value := get_value(attribute, missing)) is not missing:
                result[key] = None if value is None else convert(value)
            # marshmallow handles the other fields, dotted attributes and defaults.
            elif (value := field.serialize(name, source)) is not missing:
                result[key] = value
        return result

    return serialize_object


def build_converter(field: fields.Field[Any]) -> Converter | None:
    """Return the function that converts a non-null value of `field`, if its type has one."""
    if has_custom_output(field):
        return None
    if type(field) is fields.Nested:
        return field.schema.dump
    if isinstance(field, fields.List):
        convert = build_converter(field.inner)
        return partial(convert_list, convert) if convert else None
    if isinstance(field, fields.Enum):
        return str if field.by_value and issubclass(field.enum, StrEnum) else None
    converters = (item for base, item in SCALAR_CONVERTERS.items() if isinstance(field, base))
    return next(converters, None)


def has_custom_output(field: fields.Field[Any]) -> bool:
    subclasses = (item for item in type(field).__mro__ if item.__module__ != fields.__name__)
    return (
        any(DUMP_METHOD_NAMES & vars(subclass).keys() for subclass in subclasses)
        or getattr(field, "format", None) not in {None, "iso"}
        or getattr(field, "as_string", False)
    )


def convert_list(convert: Converter, values: Iterable[Any]) -> list[Any]:
    return [None if value is None else convert(value) for value in values]
