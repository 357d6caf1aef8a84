"""The immutable snapshot from which one version of an agreement is rendered."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date
from enum import StrEnum
from uuid import UUID

from fanlight.core.database import JsonObject
from fanlight.tenancies.formatting import PERIOD_NAMES
from fanlight.tenancies.models import RentPeriod


class BillType(StrEnum):
    COUNCIL_TAX = "councilTax"
    ELECTRICITY = "electricity"
    GAS = "gas"
    WATER = "water"
    COMMUNICATIONS = "communications"
    TV_LICENCE = "tvLicence"
    GREEN_DEAL = "greenDeal"


class BillCharge(StrEnum):
    INCLUDED = "included"
    ADDITIONAL = "additional"


@dataclass(frozen=True, kw_only=True)
class Bill:
    """A bill paid to the landlord. `amount_pence` is per rent period, or None if it varies."""

    type: BillType
    charge: BillCharge
    amount_pence: int | None = None


@dataclass(frozen=True, kw_only=True)
class Options:
    """The options that the manager enters in the Agreement Builder."""

    # The manager's own PDF, which replaces the template and every other option.
    uploaded_file_id: UUID | None = None
    bills: list[Bill] = field(default_factory=list)
    extra_clauses: list[str] = field(default_factory=list)
    joint_landlord_names: list[str] = field(default_factory=list)
    # Why the home is supported accommodation, or None if it is not.
    support_description: str | None = None
    # Replaces the landlord's address as the address for service.
    service_address: JsonObject | None = None


@dataclass(frozen=True, kw_only=True)
class Tenant:
    contact_id: UUID
    name: str
    email: str | None


@dataclass(frozen=True, kw_only=True)
class Terms:
    """Two snapshots that compare unequal are different contracts."""

    # Appointing an agency replaces the contact with a copy, which is no change of landlord.
    landlord_id: UUID = field(compare=False)
    landlord_name: str
    tenants: list[Tenant]
    agency_name: str | None = field(compare=False)
    # None for an uploaded PDF, which states its own.
    service_address: str | None
    property_address: str
    room_name: str | None
    has_gas: bool
    start_date: date
    period_start_date: date
    rent_pence: int
    rent_period: RentPeriod
    deposit_pence: int
    options: Options

    @property
    def period_name(self) -> str:
        return PERIOD_NAMES[self.rent_period]

    @property
    def premises(self) -> str:
        return ", ".join(filter(None, (self.room_name, self.property_address)))

    @property
    def landlord_names(self) -> list[str]:
        return [self.landlord_name, *self.options.joint_landlord_names]


@dataclass(frozen=True)
class Section:
    title: str
    clauses: Sequence[str]
