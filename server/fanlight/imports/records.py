"""The homes, landlords and tenancies that a sheet describes or that a portfolio already holds."""

import re
from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID, uuid4

from fanlight.imports.columns import Column
from fanlight.properties.models import Nation, PropertyStatus
from fanlight.tenancies.rules import Occupancy

# The normalized street and the postcode.
HomeKey = tuple[str, str]
Values = dict[Column, Any]

# The model attribute that each column fills.
PROPERTY_ATTRIBUTES = {
    Column.ADDRESS1: "address1",
    Column.ADDRESS2: "address2",
    Column.TOWN: "town",
    Column.POSTCODE: "postcode",
    Column.NATION: "nation",
    Column.PROPERTY_TYPE: "type",
    Column.BEDROOMS: "bedrooms",
    Column.IS_HMO: "is_hmo",
    Column.GAS_SAFETY_EXPIRY: "gas_safety_expiry",
    Column.EPC_EXPIRY: "epc_expiry",
    Column.EICR_EXPIRY: "eicr_expiry",
    Column.EPC_RATING: "epc_rating",
    Column.HMO_LICENCE_EXPIRY: "hmo_licence_expiry",
}
TERMS_ATTRIBUTES = {
    Column.START_DATE: "start_date",
    Column.RENT: "rent_pence",
    Column.RENT_PERIOD: "rent_period",
    Column.DEPOSIT: "deposit_pence",
    Column.PERIOD_START_DATE: "period_start_date",
    Column.FIRST_INCREASE_DATE: "first_rent_increase_date",
    Column.LAST_INCREASE_DATE: "last_rent_increase_date",
}
TENANCY_ATTRIBUTES = {
    **TERMS_ATTRIBUTES,
    Column.ROOM_NAME: "room_name",
    Column.END_DATE: "end_date",
}
TENANT_ATTRIBUTES = {
    Column.TENANT_NAME: "name",
    Column.TENANT_EMAIL: "email",
    Column.TENANT_PHONE: "phone",
}


@dataclass(slots=True, eq=False)
class Landlord:
    name: str
    email: str | None
    id: UUID = field(default_factory=uuid4)
    is_new: bool = True


@dataclass(frozen=True, slots=True)
class ExistingTenancy:
    occupancy: Occupancy
    # The normalized names and the email addresses of its tenants.
    tenant_keys: frozenset[str]


@dataclass(slots=True)
class ExistingHome:
    id: UUID
    status: PropertyStatus
    nation: Nation
    has_landlord: bool
    tenancies: list[ExistingTenancy] = field(default_factory=list)


@dataclass(frozen=True)
class Portfolio:
    homes: dict[HomeKey, ExistingHome]
    landlords: list[Landlord]
    # A landlord owns whatever they import; an agent's rows name the owners.
    is_agency: bool
    # The owner of each home for which the sheet names none.
    default_landlord: Landlord | None = None


@dataclass(slots=True)
class PlannedTenancy:
    values: Values
    tenants: list[Values]
    id: UUID = field(default_factory=uuid4)


@dataclass(slots=True)
class PlannedHome:
    id: UUID
    values: Values
    landlord: Landlord | None
    tenancies: list[PlannedTenancy]
    is_new: bool
    # An existing draft without an owner, for which the sheet names one.
    is_completed_draft: bool


def normalize_words(text: str) -> str:
    """Return `text` without letter case or punctuation. "Flat 1/2" still differs from "Flat 12"."""
    return " ".join(re.findall(r"\w+", re.sub("['’]", "", text.casefold()))) or text


def build_street_key(address1: str, address2: str | None) -> str:
    return normalize_words(f"{address1} {address2 or ''}")


def get_attributes(values: Values, attribute_names: Mapping[Column, str]) -> dict[str, Any]:
    return {name: values.get(column) for column, name in attribute_names.items()}
