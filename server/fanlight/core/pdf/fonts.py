"""Embedded fonts. All come from the pymupdf-fonts package, under the SIL Open Font License."""

from functools import cache
from io import BytesIO

import pymupdf_fonts
from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont

REGULAR_FONT = "FiraGO"
BOLD_FONT = "FiraGO-Bold"

# FiraGO covers Latin, Greek, Cyrillic, Arabic, Hebrew, Devanagari, Georgian and Thai. The Noto
# fonts add rarer Latin letters.
_PACKAGE_CODE_BY_FONT = {
    REGULAR_FONT: "figo",
    BOLD_FONT: "figbo",
    "NotoSans": "notos",
    "NotoSans-Bold": "notosbo",
}
_FALLBACK_CHAINS = {
    REGULAR_FONT: (REGULAR_FONT, "NotoSans"),
    BOLD_FONT: (BOLD_FONT, "NotoSans-Bold"),
}


@cache
def load_font(font_name: str) -> frozenset[int]:
    """Register `font_name` with ReportLab and return the code points that it has glyphs for."""
    font = TTFont(font_name, BytesIO(pymupdf_fonts.myfont(_PACKAGE_CODE_BY_FONT[font_name])))
    pdfmetrics.registerFont(font)
    return frozenset(code_point for code_point, glyph in font.face.charToGlyph.items() if glyph)


def find_font(character: str, primary_font: str) -> str | None:
    """Return the first font in the fallback chain of `primary_font` that can draw `character`."""
    chain = _FALLBACK_CHAINS[primary_font]
    return next((font_name for font_name in chain if ord(character) in load_font(font_name)), None)
