"""The layout of every generated PDF. All text arguments are plain text and print literally.

    content = pdf.render_pdf(
        title="Tenancy agreement",
        subtitle="14 Elm Road, Leeds",
        branding=branding,
        blocks=[
            pdf.build_key_value_table([("Rent", "£1,300.00 a month")]),
            pdf.build_heading("1. Rent"),
            pdf.build_clause("1.1", ["The rent is due ", pdf.Bold("in advance"), "."]),
        ],
    )

Lists of blocks may be nested.
"""

from fanlight.core.pdf.blocks import (
    Block,
    build_bullets,
    build_callout,
    build_clause,
    build_data_table,
    build_group,
    build_heading,
    build_key_value_table,
    build_note,
    build_page_break,
    build_paragraph,
    build_subheading,
)
from fanlight.core.pdf.images import Photo, build_image, build_photo_grid
from fanlight.core.pdf.layout import Branding, build_title, render_pdf
from fanlight.core.pdf.text import Bold
from fanlight.core.pdf.theme import Tone

__all__ = [
    "Block",
    "Bold",
    "Branding",
    "Photo",
    "Tone",
    "build_bullets",
    "build_callout",
    "build_clause",
    "build_data_table",
    "build_group",
    "build_heading",
    "build_image",
    "build_key_value_table",
    "build_note",
    "build_page_break",
    "build_paragraph",
    "build_photo_grid",
    "build_subheading",
    "build_title",
    "render_pdf",
]
