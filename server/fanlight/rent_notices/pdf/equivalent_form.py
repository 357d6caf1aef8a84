"""A form "substantially to the like effect" as Form 4A: the same parts, numbers and order."""

from collections.abc import Mapping
from datetime import date

from reportlab.platypus import Flowable, Table

from fanlight.core import pdf
from fanlight.core.formatting import format_date
from fanlight.core.pdf import theme
from fanlight.core.pdf.text import create_paragraph
from fanlight.rent_notices.form import ChargeType, Form
from fanlight.rent_notices.pdf import wording
from fanlight.rent_notices.pdf.answers import build_answers
from fanlight.rent_notices.pdf.question_blocks import (
    ANSWER_WIDTH,
    BOX_STYLE,
    build_boxes,
    build_passage,
    build_question,
)

Answers = Mapping[str, str]

SIGNATURE_HEIGHT = 62
CHARGE_LABELS = {
    ChargeType.COUNCIL_TAX: "Council tax",
    ChargeType.WATER: "Water charges",
    ChargeType.FUEL: "Electricity, gas or other fuel",
    ChargeType.COMMUNICATIONS: "Communication services",
    ChargeType.FIXED_SERVICE: "Fixed service charges",
}


def build_equivalent_form(form: Form, signature: bytes | None) -> pdf.Block:
    answers = build_answers(form)
    parts = [
        _build_introduction(),
        [
            _build_tenant_section(answers),
            _build_party_section("2", "Details of the landlord", "landlord", answers),
            _build_party_section("3", "Details of the agent (if applicable)", "agent", answers),
        ],
        _build_rent_section(form, answers),
        _build_signature_section(form, answers, signature),
        _build_guidance(),
        _build_extra_sheet(),
    ]
    return [[pdf.build_page_break(), part] for part in parts]


def _build_numbered_question(number: str, prompt: str, *body: pdf.Block) -> pdf.Block:
    return build_question(number, prompt, body, wording.MARGIN_NOTES.get(number, ()))


def _build_introduction() -> pdf.Block:
    return [
        pdf.build_title("Form 4A", wording.FORM_TITLE),
        pdf.build_subheading(wording.LEGAL_BASIS),
        build_passage(wording.INTRODUCTION),
        pdf.build_callout(wording.MINIMUM_NOTICE_WARNING),
        pdf.build_heading("Information for the tenant"),
        build_passage(wording.INFORMATION_FOR_TENANT),
        pdf.build_subheading("Note to landlord"),
        build_passage(wording.NOTE_ON_SERVICE),
    ]


def _build_address_boxes(prefix: str, answers: Answers) -> pdf.Block:
    return [
        build_boxes(("First line of address", answers[f"{prefix}_address1"])),
        build_boxes(("Second line of address", answers[f"{prefix}_address2"])),
        build_boxes(("Town or city", answers[f"{prefix}_town"])),
        build_boxes(
            ("County (optional)", answers[f"{prefix}_county"]),
            ("Postcode", answers[f"{prefix}_postcode"]),
        ),
    ]


def _build_tenant_section(answers: Answers) -> pdf.Block:
    return [
        pdf.build_heading("1. The tenant(s) details"),
        _build_numbered_question(
            "1.1", "Name(s) of tenant(s)", build_boxes(("", answers["tenant_names"]))
        ),
        _build_numbered_question(
            "1.2",
            "Address of premises to which the tenancy relates",
            _build_address_boxes("premises", answers),
        ),
    ]


def _build_party_section(number: str, title: str, prefix: str, answers: Answers) -> pdf.Block:
    return [
        pdf.build_heading(f"{number}. {title}"),
        _build_numbered_question(
            f"{number}.1", "Name", build_boxes(("", answers[f"{prefix}_name"]))
        ),
        _build_numbered_question(
            f"{number}.2", "Contact address", _build_address_boxes(prefix, answers)
        ),
        _build_numbered_question(
            f"{number}.3",
            "Contact details",
            build_boxes(("Phone number", answers[f"{prefix}_phone"])),
            build_boxes(("Email", answers[f"{prefix}_email"])),
        ),
    ]


def _build_date_box(calendar_date: date | None, label: str = "") -> Flowable:
    return build_boxes((label, format_date(calendar_date) if calendar_date else ""))


def _build_rent_section(form: Form, answers: Answers) -> pdf.Block:
    frequency = ("Frequency (per week, per month)", answers["frequency"])
    return [
        pdf.build_heading("4. The rent"),
        _build_numbered_question(
            "4.1", "Current rent", build_boxes(("Amount", answers["current_rent"]), frequency)
        ),
        _build_numbered_question(
            "4.2", "The tenancy started on", _build_date_box(form.tenancy_start_date)
        ),
        _build_numbered_question(
            "4.3",
            "The most recent rent increase (if applicable) was on",
            _build_date_box(form.last_increase_date),
        ),
        _build_numbered_question(
            "4.4",
            "The date of the first rent increase after 11 February 2003",
            _build_date_box(form.first_increase_date),
        ),
        _build_numbered_question(
            "4.5",
            "The landlord is proposing a new rent of",
            build_boxes(("Amount", answers["proposed_rent"]), frequency),
        ),
        _build_numbered_question(
            "4.6", "The new rent will start on", _build_date_box(form.effective_date)
        ),
        _build_numbered_question(
            "4.7",
            "Your rent may include payments for certain bills or charges. These are the amounts "
            "included and separately identified for each tenancy period (‘nil’ if none):",
            _build_charge_table(answers),
        ),
    ]


def _build_charge_table(answers: Answers) -> Flowable:
    headers = ("Charges", "Existing charge", "Proposed new charge")
    rows = [
        (label, answers[f"{charge_type}_existing"], answers[f"{charge_type}_proposed"])
        for charge_type, label in CHARGE_LABELS.items()
    ]
    return Table(
        [
            [create_paragraph(header, theme.CELL_HEADER) for header in headers],
            *([create_paragraph(cell, theme.CELL) for cell in row] for row in rows),
        ],
        colWidths=[ANSWER_WIDTH * ratio for ratio in (0.43, 0.25, 0.32)],
        style=[
            BOX_STYLE,
            ("INNERGRID", (0, 0), (-1, -1), 0.5, theme.RULE_COLOR),
            ("BACKGROUND", (0, 0), (-1, 0), theme.FILL_COLOR),
        ],
    )


def _build_signature_section(form: Form, answers: Answers, signature: bytes | None) -> pdf.Block:
    image = pdf.build_image(signature, max_height=SIGNATURE_HEIGHT) if signature else ""
    capacity = "Landlord’s agent" if form.is_signed_by_agent else "Landlord"
    signature_boxes = [
        build_boxes(("Signature", image), height=SIGNATURE_HEIGHT),
        build_boxes(("Capacity (landlord or landlord’s agent)", capacity)),
        build_boxes(("Print name", answers["signer_name"])),
        _build_date_box(form.signed_date, "Date"),
    ]
    label = "Signature, full name, address and capacity of signatory (landlord)"
    return [
        pdf.build_heading("Signed"),
        build_question("", "", signature_boxes, wording.MARGIN_NOTES["signature"]),
        pdf.build_heading("Additional signatures for joint landlords"),
        [build_question(f"{number}.", label, build_boxes(("", ""), height=70)) for number in "123"],
    ]


def _build_guidance() -> pdf.Block:
    return [
        [
            pdf.build_heading(title),
            [build_passage(passage, number) for number, passage in passages.items()],
        ]
        for title, passages in wording.GUIDANCE_SECTIONS.items()
    ]


def _build_extra_sheet() -> pdf.Block:
    boxes = [
        build_boxes(("", ""), height=380),
        build_boxes(("Signature", ""), height=SIGNATURE_HEIGHT),
        _build_date_box(None, "Date"),
    ]
    return [
        pdf.build_heading("Extra sheets"),
        build_question(
            "",
            "Give the number of the section and question that you are continuing.",
            boxes,
            ("If you need more room, continue on a separate sheet, and sign and date it.",),
        ),
    ]
