from datetime import datetime
from enum import StrEnum
from functools import cached_property
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from fanlight.accounts.models import Contact
from fanlight.agreements.terms import Terms
from fanlight.agreements.terms_schemas import TERMS_SNAPSHOT_SCHEMA
from fanlight.core.database import JsonObject, Record
from fanlight.files.models import File
from fanlight.tenancies.models import Tenancy


class AgreementStatus(StrEnum):
    DRAFT = "draft"
    SENT = "sent"
    PARTIALLY_SIGNED = "partiallySigned"
    SIGNED = "signed"
    VOIDED = "voided"


SIGNABLE_STATUSES = (AgreementStatus.SENT, AgreementStatus.PARTIALLY_SIGNED)
OPEN_STATUSES = (AgreementStatus.DRAFT, *SIGNABLE_STATUSES)


class VoidReason(StrEnum):
    WITHDRAWN = "withdrawn"
    DECLINED = "declined"
    TENANCY_CANCELLED = "tenancyCancelled"
    # The tenancy changed so that the agreement could not be rebuilt from it.
    TERMS_CHANGED = "termsChanged"


class SignerRole(StrEnum):
    TENANT = "tenant"
    LANDLORD = "landlord"
    AGENT = "agent"


class AgreementSigner(Record):
    """One party to one version, with the evidence of their signature once it is given."""

    __tablename__ = "agreement_signers"
    __table_args__ = (
        UniqueConstraint("version_id", "position"),
        CheckConstraint(
            "signed_at IS NULL OR num_nulls(user_id, typed_name, pdf_sha256, consent_wording) = 0",
            name="has_evidence",
        ),
    )

    version_id: Mapped[UUID] = mapped_column(ForeignKey("agreement_versions.id"))
    position: Mapped[int]
    contact_id: Mapped[UUID] = mapped_column(ForeignKey("contacts.id"), index=True)
    role: Mapped[SignerRole]
    signed_at: Mapped[datetime | None]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    typed_name: Mapped[str | None]
    signature_file_id: Mapped[UUID | None] = mapped_column(ForeignKey("files.id"))
    pdf_sha256: Mapped[str | None]
    consent_wording: Mapped[str | None]
    ip_address: Mapped[str | None]
    user_agent: Mapped[str | None]
    declined_at: Mapped[datetime | None]
    decline_reason: Mapped[str | None]

    contact: Mapped[Contact] = relationship(lazy="raise")


class AgreementVersion(Record):
    """Its terms, wording and PDF never change. An edit adds a version."""

    __tablename__ = "agreement_versions"
    __table_args__ = (UniqueConstraint("agreement_id", "number"),)

    agreement_id: Mapped[UUID] = mapped_column(ForeignKey("agreements.id"))
    number: Mapped[int]
    terms_snapshot: Mapped[JsonObject]
    # The template's wording at the time, which later releases of the template must not alter.
    sections_snapshot: Mapped[list[JsonObject]] = mapped_column(JSONB, deferred=True)
    pdf_file_id: Mapped[UUID | None] = mapped_column(ForeignKey("files.id"))
    sent_at: Mapped[datetime | None]

    pdf_file: Mapped[File | None] = relationship(lazy="raise")
    signers: Mapped[list[AgreementSigner]] = relationship(
        order_by=AgreementSigner.position, lazy="raise"
    )

    @cached_property
    def terms(self) -> Terms:
        terms: Terms = TERMS_SNAPSHOT_SCHEMA.load(self.terms_snapshot)
        return terms

    @property
    def landlord_signer(self) -> AgreementSigner:
        return next(signer for signer in self.signers if signer.role is not SignerRole.TENANT)

    @property
    def pending_signers(self) -> list[AgreementSigner]:
        return [signer for signer in self.signers if signer.signed_at is None]


class Agreement(Record):
    __tablename__ = "agreements"
    __table_args__ = (
        Index(None, "tenancy_id", unique=True, postgresql_where=text("status <> 'voided'")),
        Index(None, "tenancy_id", "created_at", "id"),
        Index(None, "created_at", "id"),
        Index(None, "status", "property_id"),
    )

    tenancy_id: Mapped[UUID] = mapped_column(ForeignKey("tenancies.id"))
    property_id: Mapped[UUID] = mapped_column(ForeignKey("properties.id"), index=True)
    status: Mapped[AgreementStatus] = mapped_column(default=AgreementStatus.DRAFT)
    # The number of the current version.
    version_number: Mapped[int] = mapped_column(default=0)
    reminded_at: Mapped[datetime | None]
    signed_at: Mapped[datetime | None]
    void_reason: Mapped[VoidReason | None]
    # The signed version followed by the evidence page.
    completed_file_id: Mapped[UUID | None] = mapped_column(ForeignKey("files.id"))

    tenancy: Mapped[Tenancy] = relationship(lazy="raise")
    completed_file: Mapped[File | None] = relationship(lazy="raise")
    versions: Mapped[list[AgreementVersion]] = relationship(
        order_by=AgreementVersion.number, lazy="raise"
    )

    @property
    def current_version(self) -> AgreementVersion:
        return self.versions[-1]
