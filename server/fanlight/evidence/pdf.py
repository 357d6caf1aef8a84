"""The evidence pack's PDF."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import Row

from fanlight.compliance.models import DepositScheme
from fanlight.core import pdf
from fanlight.core.addresses import format_address
from fanlight.core.clock import LONDON
from fanlight.core.formatting import format_date, format_instant, format_pence
from fanlight.core.records import RecordType
from fanlight.tenancies.models import RentPeriod, Tenancy

PERIOD_LABELS = {RentPeriod.WEEKLY: "a week", RentPeriod.MONTHLY: "a month"}
SCHEME_NAMES = {
    DepositScheme.DPS: "Deposit Protection Service",
    DepositScheme.MYDEPOSITS: "mydeposits",
    DepositScheme.TDS: "Tenancy Deposit Scheme",
    DepositScheme.SAFEDEPOSITS_SCOTLAND: "SafeDeposits Scotland",
    DepositScheme.LPS_SCOTLAND: "Letting Protection Service Scotland",
}
# Records of which a tenancy may have many, so that their events need a number to tell them apart.
NUMBERED_RECORD_LABELS = {
    RecordType.MAINTENANCE_REQUEST: "Repair",
    RecordType.INSPECTION: "Inspection",
    RecordType.RENT_NOTICE: "Notice",
}


def render_evidence_pack(
    *,
    tenancy: Tenancy,
    landlord_name: str,
    checklist: dict[str, Any],
    documents: Sequence[Row[Any]],
    events: Sequence[Row[Any]],
    branding: pdf.Branding,
    prepared_at: datetime,
) -> bytes:
    address = format_address(tenancy.property.address)
    return pdf.render_pdf(
        title="Tenancy evidence pack",
        subtitle=f"{tenancy.room_name}, {address}" if tenancy.room_name else address,
        branding=branding,
        blocks=[
            pdf.build_key_value_table(
                [
                    *list_terms(tenancy, landlord_name, checklist),
                    ("Prepared", format_instant(prepared_at)),
                ]
            ),
            pdf.build_heading("Move-in duties"),
            pdf.build_data_table(
                ["Duty", "Done", "Due"],
                [describe_duty(item) for item in checklist["items"]],
                column_weights=[5, 3, 3],
            ),
            build_documents(documents),
            pdf.build_heading("History"),
            pdf.build_note(
                "Times are UK time, as the server recorded them. No entry can be changed."
            ),
            build_history(events),
        ],
    )


def list_terms(
    tenancy: Tenancy, landlord_name: str, checklist: dict[str, Any]
) -> list[tuple[str, str]]:
    terms = [
        ("Landlord", landlord_name),
        ("Tenants", ", ".join(tenant.name for tenant in tenancy.tenants)),
        ("Start date", format_date(tenancy.start_date)),
        ("End date", format_date(tenancy.end_date) if tenancy.end_date else "Continuing"),
        ("Rent", f"{format_pence(tenancy.rent_pence)} {PERIOD_LABELS[tenancy.rent_period]}"),
        ("Deposit", format_pence(tenancy.deposit_pence)),
    ]
    record = checklist["record"]
    if record.deposit_protected_date:
        terms.append(
            (
                "Protected with",
                f"{SCHEME_NAMES[record.deposit_scheme]}, reference {record.deposit_reference}",
            )
        )
    return terms


def describe_duty(item: dict[str, Any]) -> list[str]:
    done_date, due_date = item["done_date"], item["due_date"]
    return [
        item["label"],
        format_date(done_date) if done_date else "Not recorded",
        format_date(due_date) if due_date else "",
    ]


def format_timestamp(instant: datetime) -> str:
    return f"{instant.astimezone(LONDON):%d %b %Y, %H:%M}"


def build_documents(documents: Sequence[Row[Any]]) -> pdf.Block:
    heading = pdf.build_heading("Documents given to the tenants")
    if not documents:
        return [heading, pdf.build_paragraph("No document has been shared with this tenancy.")]
    note = pdf.build_note(
        "A document's SHA-256 is its fingerprint: a copy with the same one is identical."
    )
    first_block, *other_blocks = map(build_document, documents)
    return [
        pdf.build_group([heading, note, first_block]),
        [pdf.build_group([block]) for block in other_blocks],
    ]


def build_document(row: Row[Any]) -> pdf.Block:
    opened_text = format_timestamp(row.opened_at) if row.opened_at else "Not opened in the app"
    return [
        pdf.build_subheading(row.title),
        pdf.build_key_value_table(
            [
                ("Shared", format_timestamp(row.shared_at)),
                ("First opened", opened_text),
                ("SHA-256", row.sha256),
            ]
        ),
    ]


def build_history(events: Sequence[Row[Any]]) -> pdf.Block:
    if not events:
        return pdf.build_paragraph("Nothing has been recorded yet.")
    record_numbers: dict[RecordType, dict[object, int]] = {
        key: {} for key in NUMBERED_RECORD_LABELS
    }
    rows = []
    for event in events:
        reference = ""
        if event.record_type in record_numbers:
            numbers = record_numbers[event.record_type]
            number = numbers.setdefault(event.record_id, len(numbers) + 1)
            reference = f"{NUMBERED_RECORD_LABELS[event.record_type]} {number}"
        rows.append(
            [
                format_timestamp(event.created_at),
                event.summary,
                reference,
                event.actor_name or "Fanlight",
            ]
        )
    return pdf.build_data_table(
        ["When", "What happened", "Record", "By"], rows, column_weights=[4, 8, 2.6, 3.6]
    )
