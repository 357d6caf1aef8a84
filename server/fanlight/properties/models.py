from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, literal_column
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fanlight.accounts.models import Agency, Contact
from fanlight.core.addresses import ADDRESS_FIELD_NAMES
from fanlight.core.database import JsonObject, Record
from fanlight.core.search import build_search_column

MAX_BEDROOM_COUNT = 50
WIZARD_STEP_COUNT = 4
# The postcode appears twice, so that it is found with or without its space.
ADDRESS_TEXT = (
    "address1 || ' ' || coalesce(address2, '') || ' ' || town || ' ' || postcode"
    " || ' ' || replace(postcode, ' ', '')"
)


class Nation(StrEnum):
    ENGLAND = "england"
    WALES = "wales"
    SCOTLAND = "scotland"
    NORTHERN_IRELAND = "northernIreland"


class PropertyType(StrEnum):
    HOUSE = "house"
    FLAT = "flat"
    BUNGALOW = "bungalow"
    MAISONETTE = "maisonette"
    STUDIO = "studio"


class PropertyStatus(StrEnum):
    DRAFT = "draft"
    ACTIVE = "active"
    ARCHIVED = "archived"


class EpcRating(StrEnum):
    A = "A"
    B = "B"
    C = "C"
    D = "D"
    E = "E"
    F = "F"
    G = "G"


class Property(Record):
    __tablename__ = "properties"
    __table_args__ = (
        CheckConstraint("status = 'draft' OR landlord_id IS NOT NULL", name="has_landlord"),
        Index(None, "agency_id", "id"),
        Index(None, "agency_id", "created_at", "id"),
        Index(None, "landlord_id", "created_at", "id"),
        Index(None, "agency_id", "status", "created_at", "id"),
        Index(None, "agency_id", "gas_safety_expiry"),
        Index(None, "agency_id", "epc_expiry"),
        Index(None, "agency_id", "eicr_expiry"),
        Index(None, "agency_id", "epc_rating"),
        Index(None, "agency_id", "is_hmo"),
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    agency_id: Mapped[UUID | None] = mapped_column(ForeignKey("agencies.id"))
    landlord_id: Mapped[UUID | None] = mapped_column(ForeignKey("contacts.id"))
    status: Mapped[PropertyStatus] = mapped_column(default=PropertyStatus.DRAFT)
    wizard_step: Mapped[int] = mapped_column(default=2)
    address1: Mapped[str]
    address2: Mapped[str | None]
    town: Mapped[str]
    postcode: Mapped[str]
    nation: Mapped[Nation]
    type: Mapped[PropertyType | None]
    bedrooms: Mapped[int | None]
    is_hmo: Mapped[bool] = mapped_column(default=False)
    has_gas: Mapped[bool] = mapped_column(default=True)
    gas_safety_expiry: Mapped[date | None]
    epc_expiry: Mapped[date | None]
    eicr_expiry: Mapped[date | None]
    epc_rating: Mapped[EpcRating | None]
    hmo_licence_expiry: Mapped[date | None]
    cover_file_id: Mapped[UUID | None] = mapped_column(ForeignKey("files.id"))
    search_text: Mapped[str] = mapped_column(
        build_search_column(literal_column(ADDRESS_TEXT)), deferred=True
    )

    agency: Mapped[Agency | None] = relationship(lazy="raise")
    landlord: Mapped[Contact | None] = relationship(lazy="raise")

    @property
    def address(self) -> JsonObject:
        return {name: getattr(self, name) for name in ADDRESS_FIELD_NAMES}
