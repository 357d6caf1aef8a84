"""Text and table blocks. Every string argument is plain text, never markup."""

from collections.abc import Sequence
from typing import Any

from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import (
    CondPageBreak,
    Flowable,
    KeepTogether,
    LongTable,
    PageBreak,
    Spacer,
)

from fanlight.core.pdf import theme
from fanlight.core.pdf.text import Bold, Text, create_paragraph

Block = Flowable | Sequence["Block"]
Cell = Text | Flowable

_MIN_HEIGHT_FROM_HEADING = 95
_LABEL_WIDTH_RATIO = 0.34


def flatten_blocks(block: Block) -> list[Flowable]:
    """Return the flowables of the arbitrarily nested `block` in order."""
    if isinstance(block, Flowable):
        return [block]
    return [flowable for child in block for flowable in flatten_blocks(child)]


def build_heading(text: str) -> Block:
    """Return a section heading, which never ends a page."""
    return [CondPageBreak(_MIN_HEIGHT_FROM_HEADING), create_paragraph(text, theme.HEADING)]


def build_subheading(text: str) -> Block:
    """Return a second-level heading, which never ends a page."""
    return [CondPageBreak(_MIN_HEIGHT_FROM_HEADING), create_paragraph(text, theme.SUBHEADING)]


def build_paragraph(text: Text) -> Block:
    return create_paragraph(text, theme.BODY)


def build_note(text: Text) -> Block:
    """Return a paragraph of small, muted text."""
    return create_paragraph(text, theme.NOTE)


def build_clause(number: str, text: Text) -> Block:
    """Return `text` with a hanging `number` such as "4.2"."""
    return create_paragraph(text, theme.CLAUSE, bullet=number)


def build_bullets(items: Sequence[Text], *, is_in_clause: bool = False) -> Block:
    """Return a bulleted list, indented to the text of a clause if `is_in_clause`."""
    style = theme.CLAUSE_BULLET if is_in_clause else theme.BULLET
    return [*(create_paragraph(item, style, bullet="•") for item in items), Spacer(0, 4)]


def _convert_cell(cell: Cell, style: ParagraphStyle) -> Flowable:
    return cell if isinstance(cell, Flowable) else create_paragraph(cell, style)


def _create_table(
    rows: list[list[Flowable]],
    column_weights: Sequence[float],
    commands: list[tuple[Any, ...]],
    header_row_count: int = 0,
) -> Block:
    if not rows:
        return []
    return LongTable(
        rows,
        colWidths=[theme.CONTENT_WIDTH * weight / sum(column_weights) for weight in column_weights],
        repeatRows=header_row_count,
        # A row is split only when it is taller than the space on a page.
        splitInRow=1,
        spaceBefore=4,
        spaceAfter=theme.BLOCK_SPACING,
        style=[
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("TOPPADDING", (0, 0), (-1, -1), 5),
            ("BOTTOMPADDING", (0, 0), (-1, -1), 6),
            *commands,
        ],
    )


def build_key_value_table(rows: Sequence[tuple[str, Cell]]) -> Block:
    """Return one row per (label, value) pair. A value is text or the result of `build_image`."""
    return _create_table(
        [
            [create_paragraph(label, theme.CELL_LABEL), _convert_cell(value, theme.CELL)]
            for label, value in rows
        ],
        (_LABEL_WIDTH_RATIO, 1 - _LABEL_WIDTH_RATIO),
        [
            ("LINEBELOW", (0, 0), (-1, -1), 0.5, theme.RULE_COLOR),
            ("LEFTPADDING", (0, 0), (0, -1), 0),
        ],
    )


def build_data_table(
    headers: Sequence[str],
    rows: Sequence[Sequence[Cell]],
    *,
    column_weights: Sequence[float] | None = None,
) -> Block:
    """Return a table that repeats `headers` on each page. `column_weights` are relative widths."""
    return _create_table(
        [
            [create_paragraph(header, theme.CELL_HEADER) for header in headers],
            *([_convert_cell(cell, theme.CELL) for cell in row] for row in rows),
        ],
        column_weights or [1] * len(headers),
        [
            ("BACKGROUND", (0, 0), (-1, 0), theme.FILL_COLOR),
            ("LINEBELOW", (0, 0), (-1, -1), 0.5, theme.RULE_COLOR),
        ],
        header_row_count=1,
    )


def build_callout(text: str, *, title: str = "", tone: theme.Tone = theme.Tone.NEUTRAL) -> Block:
    """Return `text` in a tinted box, below an optional bold `title`."""
    bar_color, background_color = tone.value
    spans: Text = [Bold(title), f"\n{text}"] if title else text
    return _create_table(
        [[create_paragraph(spans, theme.CELL)]],
        (1,),
        [
            ("BACKGROUND", (0, 0), (-1, -1), background_color),
            ("LINEBEFORE", (0, 0), (0, -1), 2.5, bar_color, "butt"),
            ("LEFTPADDING", (0, 0), (-1, -1), 12),
            ("RIGHTPADDING", (0, 0), (-1, -1), 12),
            ("TOPPADDING", (0, 0), (-1, -1), 8),
            ("BOTTOMPADDING", (0, 0), (-1, -1), 9),
        ],
    )


def build_group(blocks: Sequence[Block]) -> Block:
    """Return `blocks` as a unit that starts a new page rather than splitting."""
    flowables = flatten_blocks(blocks)
    return KeepTogether([item for item in flowables if not isinstance(item, CondPageBreak)])


def build_page_break() -> Block:
    return PageBreak()
