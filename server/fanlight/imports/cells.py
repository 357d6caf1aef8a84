"""Parses the text of one cell, as people type it, and validates it with the API's own fields."""

import re
import unicodedata
from collections.abc import Callable, Mapping
from datetime import date, timedelta
from decimal import ROUND_HALF_UP, Decimal
from functools import partial
from typing import Any

from dateutil.parser import parserinfo
from marshmallow import Schema, ValidationError

from fanlight.imports.columns import Column
from fanlight.properties.models import EpcRating, Nation, PropertyType
from fanlight.properties.schemas import PropertyUpdateSchema
from fanlight.tenancies.models import RentPeriod
from fanlight.tenancies.schemas import TenancyCreateSchema, TenantInputSchema

PROPERTY_SCHEMA = PropertyUpdateSchema()
TENANCY_SCHEMA = TenancyCreateSchema()
PERSON_SCHEMA = TenantInputSchema()

NO_GAS = "No gas"
NO_GAS_KEYWORDS = {"nogas", "nogassupply", "notapplicable", "notrequired", "allelectric", "na"}
EMPTY_TEXTS = {"", "-", "–", "—", "n/a", "none", "null", "tbc", "unknown"}
SPREADSHEET_ERROR = re.compile(r"#(N/A|REF!|VALUE!|NAME\?|DIV/0!|NUM!|NULL!|#+)")
# A symbol inside a word, where a file in a foreign code page had an accented letter.
GARBLED_LETTER = re.compile(r"[£¥¯³¹¿¾¢‰\ufffd][a-z]|[a-zÃÅ][£¥¯³¹¿¾¢‰«\ufffd]|[a-z]Ž")

# Each pattern matches a cell as `normalize_keyword` spells it.
BOOLEANS = {"y|yes|true|1": True, "n|no|false|0": False}
RENT_PERIODS = {
    "p?c?m|pcm|(per|a)?(calendar)?(month|mth|mo)(ly)?": RentPeriod.MONTHLY,
    "p?w|(per|a)?(week|wk)(ly)?": RentPeriod.WEEKLY,
}
PROPERTY_TYPES = {
    "house|(semi|(semi)?detached|(end|mid)?(of)?terraced?|town)(house)?": PropertyType.HOUSE,
    "cottage": PropertyType.HOUSE,
    "flat|apartment|apt": PropertyType.FLAT,
    "((semi)?detached)?bungalow": PropertyType.BUNGALOW,
    "maisonette": PropertyType.MAISONETTE,
    "studio(flat|apartment)?|bedsit": PropertyType.STUDIO,
}
NATIONS = {
    "england": Nation.ENGLAND,
    "wales|cymru": Nation.WALES,
    "scotland": Nation.SCOTLAND,
    "n(orthern)?ireland|ni": Nation.NORTHERN_IRELAND,
    "uk|unitedkingdom|gb|greatbritain": None,
}

TIME_SUFFIX = re.compile(r"[ t]\d\d?:\d\d(:\d\d(\.\d+)?)? ?([ap]m|z)?$")
WEEKDAY_PREFIX = re.compile(r"^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? ")
NUMERIC_DATE = re.compile(r"(\d\d?)[/.-](\d\d?)[/.-](?:\d\d|\d{4})(?: .*)?")
DATE_PATTERNS = [
    re.compile(r"(?P<year>\d{4})[/.-](?P<month>\d\d?)[/.-](?P<day>\d\d?)"),
    re.compile(
        r"(?P<day>\d\d?)(st|nd|rd|th)?[/. -]+(of )?(?P<month>\d\d?|[a-z]+)"
        r"[/., -]+(?P<year>\d\d|\d{4})"
    ),
    re.compile(r"(?P<month>[a-z]+)\.? (?P<day>\d\d?)(st|nd|rd|th)?,? (?P<year>\d{4})"),
]
# The serial numbers of 1954 to 2091.
DATE_SERIAL_EPOCH = date(1899, 12, 30)
DATE_SERIAL = re.compile(r"[2-6]\d{4}(\.0+)?")
FIRST_TWENTIETH_CENTURY_YEAR = 70
DATE_WORDS = parserinfo()

RENT_WITH_PERIOD = re.compile(r"(.*\d)\s*/?\s*([a-z][a-z. /]*)", re.IGNORECASE)
POINT_AMOUNT = re.compile(r"(\d+|[1-9]\d{0,2}(,\d{3})+)(\.\d+)?|\d(\.\d+)?e[+-]?\d\d?")
COMMA_AMOUNT = re.compile(r"(\d+|\d{1,3}(\.\d{3})+),\d\d?")
AMBIGUOUS_AMOUNT = re.compile(r"\d{1,3}\.\d{3}")


class CellError(Exception):
    """`code` is a key of `problems.EXPLANATIONS`."""

    def __init__(self, code: str) -> None:
        super().__init__(code)
        self.code = code


def normalize_keyword(text: str) -> str:
    return re.sub(r"[\W_]", "", unicodedata.normalize("NFKC", text).casefold())


def validate_value(schema: Schema, field_name: str, code: str, value: object) -> Any:
    try:
        return schema.fields[field_name].deserialize(value)
    except ValidationError as error:
        raise CellError(code) from error


def parse_text(schema: Schema, field_name: str, text: str) -> Any:
    if SPREADSHEET_ERROR.fullmatch(text):
        raise CellError("invalidText")
    if GARBLED_LETTER.search(text):
        raise CellError("garbledText")
    return validate_value(schema, field_name, "invalidText", text)


def parse_keyword(values_by_pattern: Mapping[str, object], code: str, text: str) -> Any:
    keyword = normalize_keyword(text)
    for pattern, value in values_by_pattern.items():
        if re.fullmatch(pattern, keyword):
            return value
    raise CellError(code)


def parse_date(text: str) -> date:
    """Parse a whole date. One that is all numbers has the day or a four-digit year first."""
    text = TIME_SUFFIX.sub("", WEEKDAY_PREFIX.sub("", unicodedata.normalize("NFKC", text).lower()))
    if DATE_SERIAL.fullmatch(text):
        return DATE_SERIAL_EPOCH + timedelta(days=float(text))
    match = next(filter(None, (pattern.fullmatch(text) for pattern in DATE_PATTERNS)), None)
    if match is None:
        raise CellError("invalidDate")
    year = int(match["year"])
    if len(match["year"]) == 2:
        year += 1900 if year >= FIRST_TWENTIETH_CENTURY_YEAR else 2000
    month = int(match["month"]) if match["month"].isdigit() else DATE_WORDS.month(match["month"])
    iso_date = f"{year:04}-{month or 0:02}-{int(match['day']):02}"
    parsed_date: date = validate_value(TENANCY_SCHEMA, "start_date", "invalidDate", iso_date)
    return parsed_date


def split_numeric_date(text: str) -> tuple[int, int] | None:
    """Return the two numbers before the year of a date such as 03/04/2025."""
    match = NUMERIC_DATE.fullmatch(text)
    return (int(match[1]), int(match[2])) if match else None


def parse_pence(field_name: str, text: str) -> int:
    number = re.sub(r"£|gbp|\s", "", unicodedata.normalize("NFKC", text).lower())
    if AMBIGUOUS_AMOUNT.fullmatch(number):
        raise CellError("amountAmbiguous")
    if COMMA_AMOUNT.fullmatch(number):
        pounds = Decimal(number.replace(".", "").replace(",", "."))
    elif POINT_AMOUNT.fullmatch(number):
        pounds = Decimal(number.replace(",", ""))
    else:
        raise CellError("invalidAmount")
    pence = int((pounds * 100).to_integral_value(ROUND_HALF_UP))
    valid_pence: int = validate_value(TENANCY_SCHEMA, field_name, "invalidAmount", pence)
    return valid_pence


def parse_rent(text: str) -> tuple[int, RentPeriod | None]:
    """Return the pence of `text`, and its period if it names one, as in "£135 pw"."""
    match = RENT_WITH_PERIOD.fullmatch(text)
    if match is None or match[2].lower() == "gbp":
        return parse_pence("rent_pence", text), None
    period = parse_keyword(RENT_PERIODS, "invalidRentPeriod", match[2])
    return parse_pence("rent_pence", match[1]), period


def parse_bedrooms(text: str) -> Any:
    match = re.fullmatch(r"(\d\d?)(\.0+)?( ?bed(room)?s?)?|studio", text.lower())
    if match is None:
        raise CellError("invalidBedrooms")
    return validate_value(PROPERTY_SCHEMA, "bedrooms", "invalidBedrooms", int(match[1] or 0))


parse_email = partial(validate_value, PERSON_SCHEMA, "email", "invalidEmail")
parse_name = partial(parse_text, PERSON_SCHEMA, "name")

DATE_COLUMNS = [column for column in Column if column.endswith(("Date", "Expiry"))]
PARSERS: dict[Column, Callable[[str], Any]] = {
    **dict.fromkeys(DATE_COLUMNS, parse_date),
    Column.ADDRESS1: partial(parse_text, PROPERTY_SCHEMA, "address1"),
    Column.ADDRESS2: partial(parse_text, PROPERTY_SCHEMA, "address2"),
    Column.TOWN: partial(parse_text, PROPERTY_SCHEMA, "town"),
    Column.POSTCODE: partial(validate_value, PROPERTY_SCHEMA, "postcode", "invalidPostcode"),
    Column.NATION: partial(parse_keyword, NATIONS, "invalidNation"),
    Column.PROPERTY_TYPE: partial(parse_keyword, PROPERTY_TYPES, "invalidPropertyType"),
    Column.BEDROOMS: parse_bedrooms,
    Column.IS_HMO: partial(parse_keyword, BOOLEANS, "invalidYesNo"),
    Column.EPC_RATING: partial(
        parse_keyword, {rating.lower(): rating for rating in EpcRating}, "invalidEpcRating"
    ),
    Column.LANDLORD_NAME: parse_name,
    Column.LANDLORD_EMAIL: parse_email,
    Column.ROOM_NAME: partial(parse_text, TENANCY_SCHEMA, "room_name"),
    Column.TENANT_NAME: parse_name,
    Column.TENANT_EMAIL: parse_email,
    Column.TENANT_PHONE: partial(parse_text, PERSON_SCHEMA, "phone"),
    Column.RENT: parse_rent,
    Column.RENT_PERIOD: partial(parse_keyword, RENT_PERIODS, "invalidRentPeriod"),
    Column.DEPOSIT: partial(parse_pence, "deposit_pence"),
}


def parse_cell(column: Column, text: str) -> Any:
    """Return the value of `text`, None if it is empty, or raise `CellError`."""
    if column is Column.GAS_SAFETY_EXPIRY and is_no_gas(text):
        return NO_GAS
    return None if text.lower() in EMPTY_TEXTS else PARSERS[column](text)


def is_no_gas(text: str) -> bool:
    return normalize_keyword(text) in NO_GAS_KEYWORDS and not SPREADSHEET_ERROR.fullmatch(text)
