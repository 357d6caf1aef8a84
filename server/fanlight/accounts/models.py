from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Index, Text, column, text
from sqlalchemy.orm import Mapped, mapped_column

from fanlight.core.access import Role
from fanlight.core.database import JsonObject, Record
from fanlight.core.search import build_search_column


class User(Record):
    __tablename__ = "users"

    email: Mapped[str] = mapped_column(unique=True)
    # Empty until the user gives a name or accepts an invite that holds one.
    name: Mapped[str]
    phone: Mapped[str | None]
    address: Mapped[JsonObject | None]
    push_token: Mapped[str | None]
    deletion_requested_at: Mapped[datetime | None]


class Agency(Record):
    __tablename__ = "agencies"

    name: Mapped[str]
    address: Mapped[JsonObject | None]
    out_of_hours_phone: Mapped[str | None]
    logo_file_id: Mapped[UUID | None] = mapped_column(ForeignKey("files.id"))
    report_footer: Mapped[str] = mapped_column(default="")
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))


class Supplier(Record):
    __tablename__ = "suppliers"

    name: Mapped[str]
    coverage_areas: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    registration_number: Mapped[str | None]
    # Approved for every portfolio. `SupplierApproval` approves a supplier for one.
    approved: Mapped[bool] = mapped_column(default=False)


class SupplierApproval(Record):
    __tablename__ = "supplier_approvals"
    __table_args__ = (
        CheckConstraint("num_nonnulls(agency_id, landlord_user_id) = 1", name="one_approver"),
        Index(None, "agency_id", "supplier_id", unique=True),
        Index(None, "landlord_user_id", "supplier_id", unique=True),
    )

    supplier_id: Mapped[UUID] = mapped_column(ForeignKey("suppliers.id"))
    agency_id: Mapped[UUID | None] = mapped_column(ForeignKey("agencies.id"))
    landlord_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))


class ContactKind(StrEnum):
    AGENT = "agent"
    LANDLORD = "landlord"
    TENANT = "tenant"


class Contact(Record):
    """An agency's or independent landlord's record of a person, with or without an account."""

    __tablename__ = "contacts"
    __table_args__ = (
        CheckConstraint("num_nonnulls(agency_id, owner_user_id) = 1", name="one_owner"),
        Index(None, "agency_id", "kind", "name", "id"),
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    kind: Mapped[ContactKind]
    name: Mapped[str]
    email: Mapped[str | None]
    phone: Mapped[str | None]
    address: Mapped[JsonObject | None]
    agency_id: Mapped[UUID | None] = mapped_column(ForeignKey("agencies.id"))
    owner_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    # The account that this contact is. It is set only by joining or by accepting an invite.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    # An owner who appointed the agency, which therefore cannot end their access.
    has_appointed_agency: Mapped[bool] = mapped_column(default=False, server_default="false")
    # Set when `name` has been replaced by a pseudonym.
    erased_at: Mapped[datetime | None]
    search_text: Mapped[str] = mapped_column(build_search_column(column("name")), deferred=True)


class Membership(Record):
    __tablename__ = "memberships"
    __table_args__ = (
        Index(
            None, "user_id", "agency_id", unique=True, postgresql_where=text("removed_at IS NULL")
        ),
        Index(
            None,
            "user_id",
            "role",
            unique=True,
            postgresql_where=text("removed_at IS NULL AND agency_id IS NULL"),
        ),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    role: Mapped[Role]
    agency_id: Mapped[UUID | None] = mapped_column(ForeignKey("agencies.id"), index=True)
    supplier_id: Mapped[UUID | None] = mapped_column(ForeignKey("suppliers.id"), index=True)
    contact_id: Mapped[UUID | None] = mapped_column(ForeignKey("contacts.id"))
    last_activated_at: Mapped[datetime | None]
    removed_at: Mapped[datetime | None]


class AuthSession(Record):
    __tablename__ = "auth_sessions"

    token_hash: Mapped[str] = mapped_column(unique=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    membership_id: Mapped[UUID | None] = mapped_column(ForeignKey("memberships.id"))
    last_used_at: Mapped[datetime]


class SignInCode(Record):
    __tablename__ = "sign_in_codes"
    __table_args__ = (Index(None, "email", "created_at"), Index(None, "ip_address", "created_at"))

    email: Mapped[str]
    ip_address: Mapped[str]
    # Null until the job that emails the code has generated it.
    code_hash: Mapped[str | None]
    expires_at: Mapped[datetime]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    used_at: Mapped[datetime | None]


class InviteStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    EXPIRED = "expired"
    REVOKED = "revoked"


class Invite(Record):
    __tablename__ = "invites"

    email: Mapped[str]
    role: Mapped[Role]
    status: Mapped[InviteStatus] = mapped_column(default=InviteStatus.PENDING)
    # Null until the job that emails the token has generated it.
    token_hash: Mapped[str | None] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
    # Null for an invite that the operator sent from the command line.
    invited_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    agency_id: Mapped[UUID | None] = mapped_column(ForeignKey("agencies.id"), index=True)
    contact_id: Mapped[UUID | None] = mapped_column(ForeignKey("contacts.id"), index=True)
    tenancy_id: Mapped[UUID | None] = mapped_column(ForeignKey("tenancies.id"), index=True)
    supplier_name: Mapped[str | None]
    # The address of the home that a tenant is invited to.
    property_address: Mapped[str | None]
