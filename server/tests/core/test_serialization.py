from datetime import UTC, date, datetime
from enum import Enum
from types import SimpleNamespace
from uuid import uuid4

import pytest
from marshmallow import Schema, fields, post_dump

from fanlight.core.access import Role
from fanlight.core.schemas import ApiSchema, Choice, Text

NOW = datetime(2027, 1, 10, 9, 30, tzinfo=UTC)
Level = Enum("Level", ["LOW"])


class UpperCaseText(Text):
    def _serialize(self, value, *_args, **_kwargs):
        return value and value.upper()


class ConstantText(Text):
    def get_value(self, *_args, **_kwargs):
        return "constant"


class ChildSchema(ApiSchema):
    name = fields.String()


class RedactedSchema(ChildSchema):
    @post_dump
    def remove_name(self, _values, **_kwargs):
        return {}


FIELDS_AND_VALUES = [
    (fields.Boolean(), False),
    (fields.Date(), date(2027, 1, 10)),
    (fields.DateTime(), NOW),
    (fields.DateTime(format="timestamp"), NOW),
    (fields.Float(), 2),
    (fields.Integer(), 0),
    (fields.Integer(as_string=True), 7),
    (fields.String(), ""),
    (fields.String(dump_default="default"), "text"),
    (fields.String(load_only=True), "secret"),
    (fields.String(data_key="renamed"), "text"),
    (fields.UUID(), uuid4()),
    (fields.Enum(Role), Role.TENANT),
    (fields.Enum(Level, by_value=True), Level.LOW),
    (Choice(Role), Role.TENANT),
    (fields.List(fields.UUID()), [uuid4(), None]),
    (fields.List(fields.Dict()), [{"count": 1}]),
    (fields.Nested(ChildSchema), {"name": "Sam", "email": "sam@example.test"}),
    (fields.Nested(ChildSchema, many=True), [{"name": "Sam"}, {}]),
    (fields.Pluck(ChildSchema, "name"), {"name": "Sam"}),
    (fields.Function(lambda _source: "computed"), "text"),
    (fields.String(attribute="value.name"), {"name": "Sam"}),
    (UpperCaseText(10), "text"),
    (ConstantText(10), "text"),
]


@pytest.mark.parametrize(("field", "value"), FIELDS_AND_VALUES)
def test_dump_equals_that_of_marshmallow(field, value):
    sources = [{"value": value}, SimpleNamespace(value=value), {"value": None}, {}]

    result = ApiSchema.from_dict({"value": field})().dump(sources, many=True)

    assert result == Schema.from_dict({"value": field})().dump(sources, many=True)


def test_dump_hook_of_a_nested_schema_runs():
    schema = ApiSchema.from_dict({"child": fields.Nested(RedactedSchema)})()

    assert schema.dump({"child": {"name": "Sam"}}) == {"child": {}}
