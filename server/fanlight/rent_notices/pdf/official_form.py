"""Fills and flattens the official blank.

The fields' own font has only Latin-1, so the boxes and answers are drawn on an overlay with the
embedded fonts, and the fields are removed.
"""

from collections.abc import Mapping
from datetime import date
from io import BytesIO

from pypdf import PdfReader, PdfWriter
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Flowable

from fanlight.core import pdf
from fanlight.core.pdf import theme
from fanlight.core.pdf.fonts import REGULAR_FONT, load_font
from fanlight.core.pdf.layout import RENDER_LOCK
from fanlight.core.pdf.text import create_paragraph
from fanlight.rent_notices.form import Form
from fanlight.rent_notices.pdf import official_fields as fields
from fanlight.rent_notices.pdf.answers import build_answers
from fanlight.rent_notices.pdf.template import Box, read_boxes

FONT_SIZES = (11, 10, 9, 8, 7)
PADDING = 3
OVERFLOW_TEXT = "See the extra sheet"
# The strip between the bottom edge of a page and the form's own footer.
MARGIN_LEFT = 28
MARGIN_BOTTOM = 8


def append_official_form(
    cover: bytes, template: bytes, form: Form, signature: bytes | None, branding: pdf.Branding
) -> bytes:
    """Return the pages of `cover`, followed by `template` filled with the values of `form`."""
    blank = PdfReader(BytesIO(template))
    boxes = read_boxes(blank)
    with RENDER_LOCK:
        contents = _build_contents(form, signature, boxes)
        overlay = _render_overlay(len(blank.pages), boxes, contents, branding.name)

    writer = PdfWriter(clone_from=BytesIO(cover))
    for blank_page, overlay_page in zip(blank.pages, PdfReader(overlay).pages, strict=True):
        page = writer.add_page(blank_page, excluded_keys=["/Annots"])
        page.merge_page(overlay_page)
        page.compress_content_streams()
    output = BytesIO()
    writer.write(output)
    return output.getvalue()


def _format_cell_date(calendar_date: date | None) -> str:
    return f"{calendar_date:%d%m%Y}" if calendar_date else ""


def _fit_text(text: str, box: Box) -> Flowable | None:
    """Return `text` in the largest font size at which it fits `box`, or None if there is none."""
    for font_size in FONT_SIZES:
        style = ParagraphStyle("answer", theme.CELL, fontSize=font_size, leading=font_size * 1.2)
        paragraph = create_paragraph(text, style)
        _, height = paragraph.wrap(box.width - 2 * PADDING, box.height)
        if height <= box.height:
            return paragraph
    return None


def _fit_signature(signature: bytes | None, box: Box) -> Flowable | None:
    if signature is None:
        return None
    return pdf.build_image(signature, max_width=box.width, max_height=box.height - 2 * PADDING)


def _build_contents(
    form: Form, signature: bytes | None, boxes: Mapping[str, Box]
) -> dict[str, Flowable | str | None]:
    """Return the content of each filled field. A string has one character per cell."""
    answers = build_answers(form)
    checkbox = fields.AGENT_CHECKBOX if form.is_signed_by_agent else fields.LANDLORD_CHECKBOX
    contents: dict[str, Flowable | str | None] = {
        checkbox: "X",
        fields.SIGNATURE_FIELD: _fit_signature(signature, boxes[fields.SIGNATURE_FIELD]),
    }
    for name, attribute in fields.DATE_FIELDS.items():
        contents[name] = _format_cell_date(getattr(form, attribute))
    for name, key in fields.AMOUNT_FIELDS.items():
        contents[name] = _fit_text(answers[key].removeprefix("£"), boxes[name])

    continuations = []
    for name, (key, question) in fields.TEXT_FIELDS.items():
        box = boxes[name]
        if box.cell_count:
            contents[name] = answers[key].replace(" ", "")
        elif paragraph := _fit_text(answers[key], box):
            contents[name] = paragraph
        else:
            contents[name] = _fit_text(OVERFLOW_TEXT, box)
            continuations.append(f"{question}:\n{answers[key]}")
    if continuations:
        sheet = _fit_text("\n\n".join(continuations), boxes[fields.EXTRA_SHEET_FIELD])
        if sheet is None:
            raise ValueError(f"{len(continuations)} continued answers exceed the extra sheet")
        signature_box = boxes[fields.EXTRA_SHEET_SIGNATURE_FIELD]
        contents[fields.EXTRA_SHEET_FIELD] = sheet
        contents[fields.EXTRA_SHEET_SIGNATURE_FIELD] = _fit_signature(signature, signature_box)
        contents[fields.EXTRA_SHEET_DATE_FIELD] = _format_cell_date(form.signed_date)
    return contents


def _render_overlay(
    page_count: int,
    boxes: Mapping[str, Box],
    contents: Mapping[str, Flowable | str | None],
    brand_name: str,
) -> BytesIO:
    load_font(REGULAR_FONT)
    output = BytesIO()
    canvas = Canvas(
        output,
        pagesize=(theme.PAGE_WIDTH, theme.PAGE_HEIGHT),
        invariant=True,
        initialFontName=REGULAR_FONT,
    )
    margin_text = create_paragraph(brand_name, theme.FOOTER)
    margin_text.wrap(theme.PAGE_WIDTH - 2 * MARGIN_LEFT, theme.PAGE_HEIGHT)
    for page_index in range(page_count):
        for name, box in boxes.items():
            if box.page_index == page_index:
                _draw_box(canvas, box, contents.get(name))
        margin_text.drawOn(canvas, MARGIN_LEFT, MARGIN_BOTTOM)
        canvas.showPage()
    canvas.save()
    return output


def _draw_box(canvas: Canvas, box: Box, content: Flowable | str | None) -> None:
    cell_width = box.width / (box.cell_count or 1)
    canvas.setLineWidth(0.75)
    canvas.rect(box.x, box.y, box.width, box.height)
    for cell_index in range(1, box.cell_count):
        divider_x = box.x + cell_index * cell_width
        canvas.line(divider_x, box.y, divider_x, box.y + box.height)

    if isinstance(content, str):
        font_size = FONT_SIZES[0]
        canvas.setFont(REGULAR_FONT, font_size)
        baseline = box.y + box.height / 2 - font_size * 0.35
        for cell_index, character in enumerate(content):
            canvas.drawCentredString(box.x + (cell_index + 0.5) * cell_width, baseline, character)
    elif content is not None:
        remaining_height = box.height - content.height
        top_gap = min(remaining_height / 2, 2 * PADDING)
        content.drawOn(canvas, box.x + PADDING, box.y + remaining_height - top_gap)
