"""Blocks that look like a paper form: labelled boxes, with the form's notes in a side column."""

from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Flowable, Spacer, Table

from fanlight.core import pdf
from fanlight.core.pdf import theme
from fanlight.core.pdf.blocks import flatten_blocks
from fanlight.core.pdf.text import Text, create_paragraph
from fanlight.rent_notices.pdf.wording import Passage

NUMBER_WIDTH = 32
NOTE_WIDTH = 150
NOTE_GAP = 14
BOX_GAP = 8
ANSWER_WIDTH = theme.CONTENT_WIDTH - NUMBER_WIDTH - NOTE_WIDTH
BOX_STYLE = ("BOX", (0, 0), (-1, -1), 0.6, theme.MUTED_COLOR)
UNPADDED_STYLE = [
    ("VALIGN", (0, 0), (-1, -1), "TOP"),
    *((f"{side}PADDING", (0, 0), (-1, -1), 0) for side in ("LEFT", "RIGHT", "TOP", "BOTTOM")),
]

_ANSWER = ParagraphStyle("answer", theme.CELL, fontSize=10)
_LABEL = ParagraphStyle("answerLabel", theme.CELL_LABEL, fontSize=8, leading=11, spaceAfter=2)
_SIDE_NOTE = ParagraphStyle("sideNote", theme.NOTE, fontSize=7.5, leading=10.5, spaceAfter=4)


def parse_bold_spans(text: str) -> Text:
    """Split `text`, which must not be user input, at its double asterisks."""
    return [pdf.Bold(span) if index % 2 else span for index, span in enumerate(text.split("**"))]


def build_passage(passage: Passage, number: str | None = None) -> pdf.Block:
    """Return the paragraphs and lists of `passage`, hanging from `number` if there is one."""
    blocks: list[pdf.Block] = []
    for index, part in enumerate(passage):
        if isinstance(part, tuple):
            items = [parse_bold_spans(item) for item in part]
            blocks.append(pdf.build_bullets(items, is_in_clause=number is not None))
        elif number is None:
            blocks.append(pdf.build_paragraph(parse_bold_spans(part)))
        else:
            bullet = None if index else number
            blocks.append(create_paragraph(parse_bold_spans(part), theme.CLAUSE, bullet))
    return blocks


def build_boxes(*answers: tuple[str, str | Flowable], height: float | None = None) -> Flowable:
    """Return one row of equally wide boxes, each from a (label, answer) pair."""
    column_width = (ANSWER_WIDTH + BOX_GAP) / len(answers)
    cells = [
        [create_paragraph(label, _LABEL), _build_box(answer, column_width - BOX_GAP, height)]
        for label, answer in answers
    ]
    column_widths = [*[column_width] * (len(answers) - 1), column_width - BOX_GAP]
    return Table([cells], colWidths=column_widths, style=UNPADDED_STYLE, spaceAfter=5)


def _build_box(answer: str | Flowable, width: float, height: float | None) -> Flowable:
    cell = create_paragraph(answer, _ANSWER) if isinstance(answer, str) else answer
    return Table(
        [[cell]],
        colWidths=width,
        minRowHeights=[height or 21],
        style=[BOX_STYLE, ("VALIGN", (0, 0), (-1, -1), "MIDDLE")],
        hAlign="LEFT",
    )


def build_question(number: str, prompt: str, body: pdf.Block, note: Passage = ()) -> pdf.Block:
    """Return a question that is never split across pages, with `note` beside it."""
    notes = [create_paragraph(parse_bold_spans(str(part)), _SIDE_NOTE) for part in note]
    row: list[object] = [
        create_paragraph(pdf.Bold(number), theme.BODY),
        flatten_blocks([pdf.build_paragraph(prompt), body]),
        notes or Spacer(0, 0),
    ]
    return Table(
        [row],
        colWidths=[NUMBER_WIDTH, ANSWER_WIDTH, NOTE_WIDTH],
        style=[*UNPADDED_STYLE, ("LEFTPADDING", (2, 0), (2, 0), NOTE_GAP)],
        spaceAfter=theme.BLOCK_SPACING,
    )
