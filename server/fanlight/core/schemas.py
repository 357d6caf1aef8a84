"""The marshmallow base schema, and the fields that every feature shares."""

import re
import unicodedata
from datetime import date
from functools import cache, cached_property
from typing import Any

import orjson
from email_validator import EmailNotValidError, validate_email
from marshmallow import Schema, ValidationError, fields, validate

from fanlight.core.addresses import normalize_postcode
from fanlight.core.serialization import Converter, build_serializer

MAX_PENCE = 100_000_000
MAX_NAME_LENGTH = 120
# Control characters other than tab and line feed, and unpaired surrogates.
FORBIDDEN_CHARACTERS = re.compile(r"[\x00-\x08\x0b-\x1f\x7f\ud800-\udfff]")


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class ApiSchema(Schema):
    """Maps snake_case attributes to camelCase JSON names."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)

    @cached_property
    def serialize_object(self) -> Converter:
        return build_serializer(self)

    def _serialize(self, obj: Any, *, many: bool = False) -> Any:
        """Give marshmallow's result several times faster, which matters for a page of rows."""
        return list(map(self.serialize_object, obj)) if many else self.serialize_object(obj)


class Text(fields.String):
    """User text, trimmed and in NFC. Whitespace runs collapse unless `is_multiline`."""

    def __init__(
        self, max_length: int, *, min_length: int = 1, is_multiline: bool = False, **kwargs: Any
    ) -> None:
        super().__init__(validate=validate.Length(min=min_length, max=max_length), **kwargs)
        self.is_multiline = is_multiline

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        text = "\n".join(text.splitlines()).strip() if self.is_multiline else " ".join(text.split())
        if FORBIDDEN_CHARACTERS.search(text):
            raise ValidationError("Must not contain control characters.")
        return unicodedata.normalize("NFC", text)


def normalize_email(text: str) -> str | None:
    """Return `text` as a trimmed, lower-case ASCII address, or None if it is not an address."""
    try:
        email = validate_email(
            text.strip(), check_deliverability=False, test_environment=True, allow_smtputf8=False
        )
    except EmailNotValidError:
        return None
    return email.ascii_email.lower() if email.ascii_email and "." in email.domain else None


class Email(Text):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(254, metadata={"format": "email"}, **kwargs)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        email = normalize_email(super()._deserialize(value, attr, data, **kwargs))
        if email is None:
            raise ValidationError("Not a valid email address.")
        return email


class Postcode(Text):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(10, metadata={"examples": ["LS6 2AB"]}, **kwargs)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        postcode = normalize_postcode(super()._deserialize(value, attr, data, **kwargs))
        if postcode is None:
            raise ValidationError("Not a valid UK postcode.")
        return postcode


class CalendarDate(fields.Date):
    """A date in a range within which date arithmetic cannot overflow."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> date:
        calendar_date = super()._deserialize(value, attr, data, **kwargs)
        if not 1900 <= calendar_date.year <= 2199:
            raise ValidationError("Must be a date between 1900 and 2199.")
        return calendar_date


class BoundedInteger(fields.Integer):
    """A JSON integer. In a query string, where every value is text, pass `strict=False`."""

    def __init__(self, minimum: int, maximum: int, *, strict: bool = True, **kwargs: Any) -> None:
        super().__init__(strict=strict, validate=validate.Range(minimum, maximum), **kwargs)


class Pence(BoundedInteger):
    def __init__(self, minimum: int = 0, **kwargs: Any) -> None:
        super().__init__(minimum, MAX_PENCE, **kwargs)


class Choice(fields.Enum[Any]):
    """A member of a `StrEnum`, by its value."""

    def __init__(self, enum_class: type[Any], **kwargs: Any) -> None:
        super().__init__(enum_class, by_value=fields.String, **kwargs)


class PrebuiltNested(fields.Nested):
    """JSON text that a query has built in the nested schema's shape, and that is sent as it is."""

    def _serialize(self, nested_obj: Any, *_args: Any, **_kwargs: Any) -> Any:  # type: ignore[override]
        return orjson.Fragment(nested_obj)


class AddressSchema(ApiSchema):
    address1 = Text(MAX_NAME_LENGTH, required=True)
    address2 = Text(MAX_NAME_LENGTH, min_length=0, allow_none=True)
    town = Text(80, required=True)
    postcode = Postcode(required=True)


class EmptySchema(ApiSchema):
    """An object without fields."""


class RecordSchema(ApiSchema):
    id = fields.UUID(required=True)
    created_at = fields.DateTime(required=True)


class ErrorBodySchema(ApiSchema):
    code = fields.String(required=True)
    message = fields.String(required=True)
    details = fields.Dict(required=True)


class ErrorSchema(ApiSchema):
    error = fields.Nested(ErrorBodySchema, required=True)


class PageQuerySchema(ApiSchema):
    cursor = Text(1000)
    limit = BoundedInteger(1, 100, strict=False, load_default=50)


@cache
def build_page_schema(item_schema: type[Schema]) -> type[Schema]:
    """Return the schema of `{items, nextCursor}` for items of `item_schema`."""
    page_fields: dict[str, fields.Field[Any]] = {
        "items": fields.Nested(item_schema, many=True, required=True),
        "next_cursor": fields.String(required=True, allow_none=True),
    }
    name = item_schema.__name__.removesuffix("Schema") + "PageSchema"
    return ApiSchema.from_dict(page_fields, name=name)
