"""The columns of a portfolio sheet, and the headings that name them."""

import re
from collections.abc import Sequence
from enum import StrEnum


class Column(StrEnum):
    ADDRESS1 = "address1"
    ADDRESS2 = "address2"
    TOWN = "town"
    POSTCODE = "postcode"
    PROPERTY_TYPE = "propertyType"
    BEDROOMS = "bedrooms"
    IS_HMO = "isHmo"
    GAS_SAFETY_EXPIRY = "gasSafetyExpiry"
    EPC_EXPIRY = "epcExpiry"
    EICR_EXPIRY = "eicrExpiry"
    LANDLORD_NAME = "landlordName"
    LANDLORD_EMAIL = "landlordEmail"
    ROOM_NAME = "roomName"
    TENANT_NAME = "tenantName"
    TENANT_EMAIL = "tenantEmail"
    START_DATE = "startDate"
    RENT = "rent"
    RENT_PERIOD = "rentPeriod"
    DEPOSIT = "deposit"
    LAST_INCREASE_DATE = "lastRentIncreaseDate"
    NATION = "nation"
    EPC_RATING = "epcRating"
    HMO_LICENCE_EXPIRY = "hmoLicenceExpiry"
    TENANT_PHONE = "tenantPhone"
    PERIOD_START_DATE = "periodStartDate"
    FIRST_INCREASE_DATE = "firstRentIncreaseDate"
    END_DATE = "endDate"


# Each column's label, and a pattern for its synonyms as `normalize_heading` spells them.
EXPIRY = "(cert|certificate|record|check)?(expiry|expires|expiration|due|renewal|validuntil)(date)?"
EMAIL = "s?email(address)?"
HEADINGS = {
    Column.ADDRESS1: (
        "Address line 1",
        "(property)?(address|addr)(line)?1?|street(address)?|property|firstline(ofaddress)?",
    ),
    Column.ADDRESS2: ("Address line 2", "(property)?(address|addr)(line)?2|secondline(ofaddress)?"),
    Column.TOWN: ("Town", "(post|property)?(town|city)|town(or)?city|city(or)?town"),
    Column.POSTCODE: ("Postcode", "(property)?post(al)?code|zip(code)?"),
    Column.PROPERTY_TYPE: ("Property type", "(property|home|dwelling)?type|typeofproperty"),
    Column.BEDROOMS: ("Bedrooms", "(no|num|number)?(of)?bed(room)?s?"),
    Column.IS_HMO: ("HMO", "(is)?hmo(yn|yesno)?"),
    Column.GAS_SAFETY_EXPIRY: ("Gas safety expiry", f"(gas(safety|safe)?|cp12|lgsr|gsc){EXPIRY}"),
    Column.EPC_EXPIRY: ("EPC expiry", f"(epc|energy(performance)?){EXPIRY}"),
    Column.EICR_EXPIRY: ("EICR expiry", f"(eicr|electric(al)?(safety)?){EXPIRY}"),
    Column.LANDLORD_NAME: ("Landlord name", "(landlord|owner)s?(full)?(name)?"),
    Column.LANDLORD_EMAIL: ("Landlord email", f"(landlord|owner){EMAIL}"),
    Column.ROOM_NAME: ("Room", "room(name|no|number)?"),
    Column.TENANT_NAME: ("Tenant name", "(tenant|occupant|resident)s?(full)?(name)?"),
    Column.TENANT_EMAIL: ("Tenant email", f"(tenant|occupant|resident){EMAIL}"),
    Column.START_DATE: (
        "Tenancy start",
        "(tenancy|lease)?(start|commencement)(date)?|moved?in(date)?",
    ),
    Column.RENT: ("Rent", "(current|monthly|weekly)?rent(al)?(amount|pcm|pw|per(month|week))?"),
    Column.RENT_PERIOD: ("Rent period", "(rent|rental|payment)?(period|frequency)"),
    Column.DEPOSIT: ("Deposit", "(security|tenancy)?deposit(amount|held|paid)?|bond"),
    Column.LAST_INCREASE_DATE: ("Last rent increase", "(dateof)?last(rent)?(increase|rise)(date)?"),
    Column.NATION: ("Nation", "nation|country"),
    Column.EPC_RATING: ("EPC rating", "(epc|energy)(rating|band)"),
    Column.HMO_LICENCE_EXPIRY: ("HMO licence expiry", f"hmo(licen[cs]e)?{EXPIRY}"),
    Column.TENANT_PHONE: ("Tenant phone", "tenants?(phone|mobile|tel|telephone)(no|number)?"),
    Column.PERIOD_START_DATE: ("Rent period start", "(rent)?periodstart(date)?"),
    Column.FIRST_INCREASE_DATE: ("First rent increase", "(dateof)?first(rent)?increase(date)?"),
    # "End date" is not a synonym: it is usually the end of a fixed term, which ends no tenancy.
    Column.END_DATE: ("Move-out date", "(moved?out|leaving)(date)?"),
}
LABELS = {column: label for column, (label, _) in HEADINGS.items()}
PATTERNS = {column: re.compile(pattern) for column, (_, pattern) in HEADINGS.items()}
STANDARD_COLUMNS = list(Column)[: list(Column).index(Column.NATION)]
REQUIRED_COLUMNS = (Column.ADDRESS1, Column.TOWN, Column.POSTCODE)
LANDLORD_COLUMNS = (Column.LANDLORD_NAME, Column.LANDLORD_EMAIL)
HEADING_NOTE = re.compile(r"\((£|gbp|optional|required|y(es)?/no?|[dmy/-]{6,})\)")


def normalize_heading(heading: str) -> str:
    return re.sub(r"[\W_]", "", HEADING_NOTE.sub("", heading[:100].casefold()))


def match_heading(heading: str) -> Column | None:
    key = normalize_heading(heading)
    return next((column for column, pattern in PATTERNS.items() if pattern.fullmatch(key)), None)


def count_matched_columns(headings: Sequence[str]) -> int:
    return len({match_heading(heading) for heading in headings if heading} - {None})


def find_column_candidates(headings: Sequence[str]) -> dict[Column, list[int]]:
    """Return the indexes that could hold each column. Its own label excludes its synonyms."""
    candidates: dict[Column, list[int]] = {}
    for index, heading in enumerate(headings):
        if column := match_heading(heading):
            candidates.setdefault(column, []).append(index)
    for column, indexes in candidates.items():
        label = normalize_heading(LABELS[column])
        exact_indexes = [index for index in indexes if normalize_heading(headings[index]) == label]
        candidates[column] = exact_indexes or indexes
    return candidates
