"""Page geometry, colours and text styles. Lengths are in points."""

from enum import Enum

from reportlab.lib.colors import HexColor
from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle

from fanlight.core.pdf.fonts import BOLD_FONT, REGULAR_FONT

PAGE_WIDTH, PAGE_HEIGHT = A4
PAGE_MARGIN = 52
CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN
BLOCK_SPACING = 10

TEXT_COLOR = HexColor("#0F172A")
MUTED_COLOR = HexColor("#526075")
ACCENT_COLOR = HexColor("#047857")
RULE_COLOR = HexColor("#D8DEE7")
FILL_COLOR = HexColor("#F3F5F8")


class Tone(Enum):
    """The bar colour and background colour of a callout."""

    NEUTRAL = (MUTED_COLOR, FILL_COLOR)
    SUCCESS = (ACCENT_COLOR, HexColor("#ECFDF5"))
    WARNING = (HexColor("#B45309"), HexColor("#FFFBEB"))
    DANGER = (HexColor("#B91C1C"), HexColor("#FEF2F2"))


_BASE = ParagraphStyle(
    "base", fontName=REGULAR_FONT, bulletFontName=REGULAR_FONT, textColor=TEXT_COLOR
)
BODY = ParagraphStyle("body", _BASE, fontSize=9.5, leading=14.5, spaceAfter=6, bulletFontSize=9.5)
NOTE = ParagraphStyle("note", BODY, fontSize=8.5, leading=12.5, textColor=MUTED_COLOR)
CLAUSE = ParagraphStyle("clause", BODY, leftIndent=32, bulletColor=MUTED_COLOR, allowWidows=0)
BULLET = ParagraphStyle("bullet", BODY, leftIndent=14, spaceAfter=3, bulletColor=ACCENT_COLOR)
CLAUSE_BULLET = ParagraphStyle("clauseBullet", BULLET, leftIndent=46, bulletIndent=32)
TITLE = ParagraphStyle("title", _BASE, fontName=BOLD_FONT, fontSize=22, leading=27, spaceAfter=4)
SUBTITLE = ParagraphStyle("subtitle", _BASE, fontSize=11.5, leading=16, textColor=MUTED_COLOR)
HEADING = ParagraphStyle("heading", TITLE, fontSize=13, leading=17, spaceBefore=16, spaceAfter=6)
SUBHEADING = ParagraphStyle(
    "subheading", HEADING, fontSize=10.5, leading=14, spaceBefore=10, textColor=ACCENT_COLOR
)
CELL = ParagraphStyle("cell", _BASE, fontSize=9, leading=13)
CELL_LABEL = ParagraphStyle("cellLabel", CELL, textColor=MUTED_COLOR)
CELL_HEADER = ParagraphStyle("cellHeader", CELL, fontName=BOLD_FONT, fontSize=8.5)
CAPTION = ParagraphStyle("caption", CELL_LABEL, fontSize=7.5, leading=10, spaceBefore=3)
BRAND_NAME = ParagraphStyle("brandName", _BASE, fontName=BOLD_FONT, fontSize=11, leading=14)
BRAND_NAME_BESIDE_LOGO = ParagraphStyle("brandNameBesideLogo", BRAND_NAME, alignment=TA_RIGHT)
FOOTER = ParagraphStyle("footer", CAPTION, spaceBefore=0)
