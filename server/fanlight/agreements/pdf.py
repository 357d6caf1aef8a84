"""Agreement PDFs. Each is a pure function of its arguments, so a pseudonym can be substituted."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from io import BytesIO
from uuid import UUID

from pypdf import PdfWriter

from fanlight.agreements.models import SignerRole
from fanlight.agreements.template.payments import describe_rent_day
from fanlight.agreements.terms import Section, Tenant, Terms
from fanlight.core import pdf
from fanlight.core.formatting import format_date, format_instant, format_pence
from fanlight.core.pdf.blocks import Cell
from fanlight.tenancies.formatting import format_rent

CAPACITY_LABELS = {
    SignerRole.TENANT: "Tenant",
    SignerRole.LANDLORD: "Landlord",
    SignerRole.AGENT: "Agent, for the landlord",
}


@dataclass(frozen=True, kw_only=True)
class SignatureEvidence:
    role: SignerRole
    name: str
    email: str | None
    typed_name: str | None
    image: bytes | None
    signed_at: datetime
    consent_wording: str | None
    ip_address: str | None
    user_agent: str | None


@dataclass(frozen=True, kw_only=True)
class SigningRecord:
    agreement_id: UUID
    version_number: int
    premises: str
    pdf_sha256: str
    signatures: Sequence[SignatureEvidence]


def render_agreement_pdf(
    terms: Terms, sections: Sequence[Section], branding: pdf.Branding
) -> bytes:
    """Return the template agreement: the key terms, then the numbered `sections`."""
    return pdf.render_pdf(
        title="Assured periodic tenancy agreement",
        subtitle=terms.premises,
        branding=branding,
        blocks=[
            pdf.build_callout(
                "This is a legal contract for a home in England. It is also the written statement "
                "of terms that section 16D of the Housing Act 1988 requires. If anything is "
                "unclear, ask us, or get advice from Citizens Advice, Shelter or a solicitor.",
                title="Read this before you sign",
            ),
            pdf.build_heading("Key terms"),
            build_key_terms_table(terms),
            [build_section(number, section) for number, section in enumerate(sections, 1)],
        ],
    )


def describe_tenant(tenant: Tenant) -> str:
    return f"{tenant.name} ({tenant.email})" if tenant.email else tenant.name


def build_key_terms_table(terms: Terms) -> pdf.Block:
    rows = [
        ("Landlord", "\n".join(terms.landlord_names)),
        ("Landlord's address for notices", terms.service_address),
        ("Landlord's agent", terms.agency_name),
        ("Tenant", "\n".join(map(describe_tenant, terms.tenants))),
        ("Property", terms.property_address),
        ("Room", terms.room_name),
        ("First day of possession", format_date(terms.start_date)),
        ("Length", f"Rolling from {terms.period_name} to {terms.period_name}, with no fixed term"),
        (
            "Rent",
            f"{format_rent(terms.rent_pence, terms.rent_period)}, due {describe_rent_day(terms)}",
        ),
        ("Deposit", format_pence(terms.deposit_pence) if terms.deposit_pence else "None"),
        ("Tenant's minimum notice", "Two months, in writing"),
    ]
    return pdf.build_key_value_table([(label, value) for label, value in rows if value])


def build_section(number: int, section: Section) -> pdf.Block:
    return [
        pdf.build_heading(f"{number}. {section.title}"),
        [
            pdf.build_clause(f"{number}.{clause_number}", clause)
            for clause_number, clause in enumerate(section.clauses, 1)
        ],
    ]


def append_signing_record(content: bytes, record: SigningRecord, branding: pdf.Branding) -> bytes:
    """Return the pages of the PDF `content`, unchanged, followed by the evidence of `record`."""
    writer = PdfWriter(clone_from=BytesIO(content))
    writer.append(BytesIO(render_signing_record(record, branding)))
    output = BytesIO()
    writer.write(output)
    return output.getvalue()


def render_signing_record(record: SigningRecord, branding: pdf.Branding) -> bytes:
    completed_at = max(signature.signed_at for signature in record.signatures)
    return pdf.render_pdf(
        title="Signing record",
        subtitle=record.premises,
        branding=branding,
        blocks=[
            pdf.build_key_value_table(
                [
                    ("Completed", format_instant(completed_at)),
                    ("Agreement", f"{record.agreement_id}, version {record.version_number}"),
                ]
            ),
            pdf.build_note(
                [
                    "Evidence of electronic signing. Each person signed in with a one-time code "
                    "sent to their email address and was shown the pages before this record, as a "
                    "PDF with this SHA-256 fingerprint:",
                    pdf.Bold(f"\n{record.pdf_sha256}"),
                ]
            ),
            pdf.build_data_table(
                ["Signer", "Signature", "Evidence"],
                [build_signature_row(signature) for signature in record.signatures],
                column_weights=(27, 25, 48),
            ),
        ],
    )


def build_signature_row(signature: SignatureEvidence) -> list[Cell]:
    image = signature.image and pdf.build_image(signature.image, max_width=108, max_height=54)
    evidence = {
        "Signed": format_instant(signature.signed_at),
        "Email": signature.email,
        "Typed name": signature.typed_name,
        "Consent": signature.consent_wording,
        "IP address": signature.ip_address,
        "Device": signature.user_agent,
    }
    return [
        [pdf.Bold(signature.name), f"\n{CAPACITY_LABELS[signature.role]}"],
        image or "",
        "\n".join(f"{label}: {value}" for label, value in evidence.items() if value),
    ]
