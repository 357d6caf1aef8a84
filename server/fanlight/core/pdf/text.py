"""Conversion of plain text to ReportLab paragraphs: escaping, font fallback and shaping."""

import re
import textwrap
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import groupby
from xml.sax.saxutils import escape

from anyascii import anyascii
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Paragraph

from fanlight.core.pdf.fonts import BOLD_FONT, find_font, load_font

# Hebrew, Arabic, Devanagari, Thai and combining marks need HarfBuzz to select and position glyphs.
_SHAPED_CHARACTER = re.compile("[\u0300-\u036f\u0590-\u077f\u0900-\u097f\u0e00-\u0e7f]")
_RIGHT_TO_LEFT_WORD = "[\u0590-\u065f\u066e-\u06ef\u06fa-\u077f]+"
_RIGHT_TO_LEFT_RUN = re.compile(f"{_RIGHT_TO_LEFT_WORD}(?:[ \u060c]+{_RIGHT_TO_LEFT_WORD})*")
_RIGHT_TO_LEFT_LINE_LENGTH = 45
_EMOJI_MODIFIER = re.compile("[\ufe00-\ufe0f\U0001f3fb-\U0001f3ff]")
_NO_BREAK_SPACE = "\u00a0"


@dataclass(frozen=True)
class Bold:
    """A span of plain text that is set in bold."""

    text: str


Text = str | Bold | Sequence[str | Bold]


def _convert_character(character: str, primary_font: str) -> str:
    """Return `character`, or its transliteration if no embedded font can draw it."""
    category = unicodedata.category(character)
    if character in ("\n", _NO_BREAK_SPACE):
        return character
    if character.isspace():
        return " "
    if category in ("Cc", "Cf"):
        return ""
    if category != "Co" and find_font(character, primary_font):
        return character
    return anyascii(character) or ("" if category.startswith("M") else "?")


def _join_right_to_left_run(match: re.Match[str]) -> str:
    """Make each line of the run one word, which HarfBuzz then lays out from right to left."""
    lines = textwrap.wrap(match.group(), _RIGHT_TO_LEFT_LINE_LENGTH)
    prefix = " " if match.string[match.start() - 1 : match.start()].isalnum() else ""
    suffix = " " if match.string[match.end() : match.end() + 1].isalnum() else ""
    return prefix + "\n".join(line.replace(" ", _NO_BREAK_SPACE) for line in lines) + suffix


def _convert_to_markup(text: str, primary_font: str) -> str:
    load_font(primary_font)
    normalized_text = "\n".join(unicodedata.normalize("NFC", text).splitlines())
    drawable_text = "".join(
        _convert_character(character, primary_font)
        for character in _EMOJI_MODIFIER.sub("", normalized_text)
    )
    runs = groupby(
        _RIGHT_TO_LEFT_RUN.sub(_join_right_to_left_run, drawable_text),
        key=lambda character: find_font(character, primary_font) or primary_font,
    )
    markup = "".join(f'<font face="{font}">{escape("".join(run))}</font>' for font, run in runs)
    return markup.replace("\n", "<br/>")


def create_paragraph(text: Text, style: ParagraphStyle, bullet: str | None = None) -> Paragraph:
    """Return a paragraph that prints `text` literally, with its line breaks."""
    load_font(style.fontName)
    spans = [text] if isinstance(text, str | Bold) else text
    markup = "".join(
        _convert_to_markup(span.text, BOLD_FONT)
        if isinstance(span, Bold)
        else _convert_to_markup(span, style.fontName)
        for span in spans
    )
    if bullet is not None:
        markup = f"<bullet>{_convert_to_markup(bullet, style.bulletFontName)}</bullet>{markup}"
    if _SHAPED_CHARACTER.search(markup):
        style = ParagraphStyle(style.name, parent=style, shaping=True)
    return Paragraph(markup, style)
