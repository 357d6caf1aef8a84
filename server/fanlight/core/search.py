"""Substring search that ignores letter case, accents and the style of apostrophe."""

import re
from typing import Any

from anyascii import anyascii
from sqlalchemy import ColumnElement, Computed, SQLColumnExpression, Text, and_, func, true

MAX_TERM_COUNT = 8
# Both cases are listed, because `lower` leaves these letters alone in a database with the C locale.
ACCENTED_LETTERS = "".join(
    letter
    for letter in map(chr, (*range(0xC0, 0x180), *range(0x218, 0x21C)))
    if letter.isalpha() and len(anyascii(letter)) == 1
)
FOLDED_CHARACTERS = ACCENTED_LETTERS + "\N{RIGHT SINGLE QUOTATION MARK}"
REPLACEMENT_CHARACTERS = anyascii(FOLDED_CHARACTERS).lower()
TRANSLATION_TABLE = str.maketrans(FOLDED_CHARACTERS, REPLACEMENT_CHARACTERS)


def fold_text(text: SQLColumnExpression[Any]) -> ColumnElement[str]:
    return func.lower(func.translate(text, FOLDED_CHARACTERS, REPLACEMENT_CHARACTERS), type_=Text)


def build_search_column(text: SQLColumnExpression[Any]) -> Computed:
    """Return the definition of a stored column that holds the folded `text`."""
    return Computed(fold_text(text), persisted=True)


def split_search_terms(search: str) -> list[str]:
    return search.replace(",", " ").split()[:MAX_TERM_COUNT]


def build_search_filter(
    search_column: SQLColumnExpression[str], search: str
) -> ColumnElement[bool]:
    """Return the condition that `search_column` contains every term of `search`, in any order."""
    # A generic plan would run `fold_text` on the pattern once per row.
    terms = split_search_terms(search.translate(TRANSLATION_TABLE))
    patterns = ["%" + re.sub(r"([\\%_])", r"\\\1", term) + "%" for term in terms]
    return and_(true(), *(search_column.like(func.lower(pattern)) for pattern in patterns))
