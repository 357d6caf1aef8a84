"""The values on a Form 4A. A served notice stores them, and its PDF is rendered from them."""

from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from uuid import UUID

from fanlight.core.database import JsonObject
from fanlight.tenancies.models import RentPeriod


class ServiceMethod(StrEnum):
    EMAIL = "email"
    HAND_DELIVERY = "handDelivery"
    POST = "post"


class ChargeType(StrEnum):
    """The rows of question 4.7, in the form's order."""

    COUNCIL_TAX = "councilTax"
    WATER = "water"
    FUEL = "fuel"
    COMMUNICATIONS = "communications"
    FIXED_SERVICE = "fixedService"


SERVICE_METHOD_PHRASES = {
    ServiceMethod.EMAIL: "by email",
    ServiceMethod.HAND_DELIVERY: "by hand",
    ServiceMethod.POST: "by post",
}


@dataclass(frozen=True, kw_only=True)
class Charge:
    """A charge that is included in the rent, per rent period."""

    type: ChargeType
    existing_pence: int
    proposed_pence: int


@dataclass(frozen=True, kw_only=True)
class Party:
    """A person or an agency. `contact_id` identifies a person whose data may later be erased."""

    name: str
    contact_id: UUID | None = None
    address: JsonObject | None = None
    phone: str | None = None
    email: str | None = None


@dataclass(frozen=True, kw_only=True)
class Form:
    tenants: list[Party]
    premises: JsonObject
    room_name: str | None
    landlord: Party
    joint_landlord_names: list[str]
    agent: Party | None
    rent_period: RentPeriod
    current_rent_pence: int
    tenancy_start_date: date
    last_increase_date: date | None
    first_increase_date: date | None
    proposed_rent_pence: int
    effective_date: date
    charges: list[Charge]
    service_method: ServiceMethod
    served_date: date
    is_signed_by_agent: bool
    # Both are None in a preview.
    signer: Party | None
    signed_date: date | None
