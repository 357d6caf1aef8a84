"""The layout of an inspection report."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from itertools import count
from uuid import UUID

from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import CondPageBreak, Flowable

from fanlight.core import pdf
from fanlight.core.formatting import format_date
from fanlight.core.pdf import theme
from fanlight.core.pdf.blocks import Cell
from fanlight.core.pdf.text import Text, create_paragraph
from fanlight.inspections import rules
from fanlight.inspections.hazards import (
    OUTCOME_WEIGHTS,
    HazardBand,
    calculate_hazard_score,
    get_hazard_band,
)
from fanlight.inspections.models import InspectionItem, InspectionType, ItemKind

Items = Sequence[InspectionItem]

# More than the cover leaves on its first page, so the summary follows only a cover that overflows.
MIN_HEIGHT_FOR_SUMMARY = 450
# A longer finding is set across the page, below its table.
MAX_CELL_LENGTH = 600
MAX_CELL_LINE_COUNT = 12
EXCERPT_LENGTH = 200

BAND_LABELS = {
    HazardBand.HIGH: "High (category 1)",
    HazardBand.MEDIUM: "Medium (category 2)",
    HazardBand.LOW: "Low (category 2)",
}
SCOPE_NOTES = {
    InspectionType.MID_TERM: "This is a visual check of the home on the day. It is not a survey.",
    InspectionType.HMO: (
        "The management headings follow the Management of Houses in Multiple Occupation (England)"
        " Regulations 2006. In a licensed HMO a bedroom needs 6.51 m² for one adult and 10.22 m²"
        " for two."
    ),
    InspectionType.HHSRS: (
        "This assessment is advisory: only the council can make a statutory assessment under the"
        " Housing Health and Safety Rating System. A score of 1,000 or more is High, from 100 is"
        " Medium, and below that is Low."
    ),
}
RESULT_STYLES = {
    tone: ParagraphStyle(tone.name, theme.CELL_HEADER, fontSize=9, textColor=tone.value[0])
    for tone in pdf.Tone
}


@dataclass(frozen=True, kw_only=True)
class Report:
    type: InspectionType
    address: str
    inspected_date: date
    previous_date: date | None
    inspector_name: str
    items: Items
    photos: Mapping[UUID, bytes]
    cover_photo: bytes | None = None


def render_report(report: Report, branding: pdf.Branding) -> bytes:
    rooms = defaultdict(list)
    for item in report.items:
        rooms[item.room].append(item)
    return pdf.render_pdf(
        title=f"{rules.TYPE_LABELS[report.type]} report",
        subtitle=report.address,
        branding=branding,
        blocks=[
            build_cover(report, rooms),
            CondPageBreak(MIN_HEIGHT_FOR_SUMMARY),
            build_summary([item for items in rooms.values() for item in items]),
            build_changes(report),
            build_rooms(rooms, report.photos),
        ],
    )


def get_result_tone(item: InspectionItem) -> pdf.Tone:
    if rules.needs_action(item):
        return pdf.Tone.DANGER
    if item.rating is None:
        return pdf.Tone.NEUTRAL
    return pdf.Tone.WARNING if item.rating == 3 else pdf.Tone.SUCCESS


def build_result(item: InspectionItem) -> Flowable:
    text = rules.describe_result(item)
    if text is None:
        return create_paragraph(rules.NOT_INSPECTED, theme.CELL_LABEL)
    return create_paragraph(text, RESULT_STYLES[get_result_tone(item)])


def is_long_finding(finding: str) -> bool:
    return len(finding) > MAX_CELL_LENGTH or finding.count("\n") >= MAX_CELL_LINE_COUNT


def build_finding(item: InspectionItem, *, includes_score_inputs: bool) -> Text:
    """With `includes_score_inputs`, a hazard score is printed with its likelihood and outcomes."""
    finding = rules.describe_finding(item)
    if is_long_finding(finding):
        excerpt = " ".join(finding.split())[:EXCERPT_LENGTH].rsplit(" ", 1)[0]
        finding = f"{excerpt}… (in full under {item.room})"
    if not item.hazard:
        return finding
    if includes_score_inputs:
        outcomes = zip(OUTCOME_WEIGHTS, item.hazard["outcome_percentages"], strict=True)
        spread = ", ".join(f"{name} {percentage:g}%" for name, percentage in outcomes)
        denominator = item.hazard["likelihood_denominator"]
        finding = f"Chance of harm in a year: 1 in {denominator:,}. Outcomes: {spread}.\n{finding}"
    score, band = float(calculate_hazard_score(item.hazard)), get_hazard_band(item.hazard)
    return [pdf.Bold(f"Score {score:,.2f}: {BAND_LABELS[band]}"), f"\n{finding}"]


def build_long_findings(items: Items) -> pdf.Block:
    return [
        [pdf.build_subheading(f"{item.item}: full note"), pdf.build_paragraph(finding)]
        for item in items
        if is_long_finding(finding := rules.describe_finding(item))
    ]


def format_inspected_count(items: Items) -> str:
    return f"{sum(rules.describe_result(item) is not None for item in items)} of {len(items)}"


def format_action_count(items: Items) -> str:
    if all(rules.describe_result(item) is None for item in items):
        return rules.NOT_INSPECTED
    return str(sum(map(rules.needs_action, items)) or "None")


def build_cover(report: Report, rooms: Mapping[str, Items]) -> pdf.Block:
    action_count = sum(map(rules.needs_action, report.items))
    headlines_by_action_count = {0: "Nothing inspected needs action", 1: "1 item needs action"}
    details = [
        ("Date of inspection", format_date(report.inspected_date)),
        ("Inspected by", report.inspector_name),
        ("Last inspection", format_date(report.previous_date) if report.previous_date else "None"),
    ]
    room_rows = [
        [room, format_inspected_count(items), format_action_count(items)]
        for room, items in rooms.items()
    ]
    scale = ", ".join(f"{rating} {label.lower()}" for rating, label in rules.RATING_LABELS.items())
    return [
        pdf.build_image(report.cover_photo, max_height=170) if report.cover_photo else [],
        pdf.build_key_value_table(details),
        pdf.build_callout(
            f"Items inspected: {format_inspected_count(report.items)}.",
            title=headlines_by_action_count.get(action_count, f"{action_count} items need action"),
            tone=pdf.Tone.DANGER if action_count else pdf.Tone.SUCCESS,
        ),
        pdf.build_note(SCOPE_NOTES[report.type]),
        pdf.build_note(f"Ratings: {scale}. An item that was not inspected is not assumed good."),
        pdf.build_heading("At a glance"),
        pdf.build_data_table(
            ["Section", "Inspected", "Need action"], room_rows, column_weights=(3, 1, 1)
        ),
    ]


def build_item_name(item: InspectionItem) -> Text:
    return [pdf.Bold(item.item), f"\n{item.room}"]


def build_summary(items: Items) -> pdf.Block:
    action_items = sorted(filter(rules.needs_action, items), key=rules.is_urgent, reverse=True)
    rows: list[list[Cell]] = [
        [
            build_item_name(item),
            build_result(item),
            build_finding(item, includes_score_inputs=False),
        ]
        for item in action_items
    ]
    return [
        pdf.build_heading("Summary: what needs action"),
        pdf.build_data_table(["Item", "Result", "Finding"], rows, column_weights=(3, 1.7, 5.3))
        if rows
        else pdf.build_paragraph("None of the items inspected needs action."),
    ]


def build_changes(report: Report) -> pdf.Block:
    if report.previous_date is None:
        return []
    rows: list[list[Cell]] = []
    for item in report.items:
        if item.rating and item.previous_rating and item.rating != item.previous_rating:
            earlier_label = rules.get_rating_label(item.kind, item.previous_rating)
            direction = "Better" if item.rating > item.previous_rating else "Worse"
            rows.append([build_item_name(item), earlier_label, build_result(item), direction])
    return [
        pdf.build_heading(f"What changed since {format_date(report.previous_date)}"),
        pdf.build_data_table(["Item", "Then", "Now", "Change"], rows, column_weights=(3, 1, 1, 1))
        if rows
        else pdf.build_paragraph("No item that was rated both times has changed."),
    ]


def build_rooms(rooms: Mapping[str, Items], contents: Mapping[UUID, bytes]) -> pdf.Block:
    photo_numbers = count(1)
    blocks = []
    for room, items in rooms.items():
        rows: list[list[Cell]] = [
            [item.item, build_result(item), build_finding(item, includes_score_inputs=True)]
            for item in items
        ]
        photos = [
            pdf.Photo(contents[file_id], f"Photo {next(photo_numbers)}: {item.item}, {room}")
            for item in items
            for file_id in item.photo_file_ids
        ]
        headers = ["Hazard" if items[0].kind == ItemKind.HAZARD else "Item", "Result", "Notes"]
        blocks += [
            pdf.build_heading(room),
            pdf.build_data_table(headers, rows, column_weights=(3, 1.7, 5.3)),
            build_long_findings(items),
            pdf.build_photo_grid(photos),
        ]
    return blocks
