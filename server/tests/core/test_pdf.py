import re
from io import BytesIO

import pytest
from hypothesis import given
from hypothesis import strategies as st
from pypdf import PdfReader

from fanlight.core import pdf
from fanlight.core.pdf import theme
from fanlight.core.pdf.fonts import load_font
from fanlight.core.pdf.text import create_paragraph
from tests.factories.files import build_image_content

NO_BRANDING = pdf.Branding()
MIXED_TEXT = st.lists(
    st.text(st.characters(), max_size=6)
    | st.sampled_from(
        ["<b>", "&amp;", "\n", " ", "محمد علی", "שרה", "प्रिया", "ọ̀", "王伟", "👍🏽", "W" * 90]
    )
).map("".join)


def render_pages(blocks, branding=NO_BRANDING):
    content = pdf.render_pdf(title="Report", branding=branding, blocks=blocks)
    return PdfReader(BytesIO(content)).pages


def extract_words(page):
    return " ".join(page.extract_text().split())


def build_text_blocks(text):
    return [
        pdf.build_title(text, text),
        pdf.build_heading(text),
        pdf.build_subheading(text),
        pdf.build_paragraph(pdf.Bold(text)),
        pdf.build_note(text),
        pdf.build_clause("1.1", text),
        pdf.build_bullets([text]),
        pdf.build_key_value_table([(text, text)]),
        pdf.build_data_table(["Notes"], [[text]]),
        pdf.build_group([pdf.build_callout(text, title=text)]),
    ]


@pytest.mark.parametrize(
    "text",
    ["Łukasz Żak", "Siân Ŵyn", "Ștefan Nguyễn", "Ольга Νίκος", "A & B <Lettings>", "<b>&lt;"],
)
def test_every_block_prints_text_literally(text):
    assert extract_words(render_pages(build_text_blocks(text))[0]).count(text) == 13


@pytest.mark.parametrize(("text", "expected_text"), [("王伟", "WangWei"), ("👍🏽", ":thumbsup:")])
def test_a_character_without_a_glyph_gets_a_readable_substitute(text, expected_text):
    assert expected_text in extract_words(render_pages([pdf.build_paragraph(text)])[0])


@given(MIXED_TEXT)
def test_every_printed_character_has_a_glyph_in_its_font(text):
    fragments = create_paragraph(text, theme.BODY).frags

    assert [
        character
        for fragment in fragments
        for character in fragment.text
        if ord(character) not in load_font(fragment.fontName)
    ] == []


@given(MIXED_TEXT)
def test_any_text_renders_in_any_block(text):
    assert (
        len(render_pages(build_text_blocks(text), pdf.Branding(text[:120], None, text[:300]))) > 0
    )


def test_every_page_has_the_branding_and_its_number():
    footer = ("Registered in England. " * 14)[:300]
    branding = pdf.Branding("Harbour Lettings", build_image_content(), footer)

    pages = render_pages([pdf.build_page_break(), pdf.build_paragraph("Second")], branding)

    for page_number, page in enumerate(pages, 1):
        assert f"Harbour Lettings {footer.strip()} Page {page_number} of 2" in extract_words(page)
        assert len(page.images) == 1


def test_a_table_repeats_its_header_on_each_page():
    pages = render_pages([pdf.build_data_table(["Room"], [["Kitchen"]] * 80)])

    assert [extract_words(page).count("Room") for page in pages] == [1, 1, 1]


@pytest.mark.parametrize(
    "build_block",
    [
        pdf.build_paragraph,
        pdf.build_callout,
        lambda text: pdf.build_clause("1", text),
        lambda text: pdf.build_key_value_table([("Notes", text)]),
        lambda text: pdf.build_data_table(["Notes"], [[text]]),
    ],
    ids=["paragraph", "callout", "clause", "key-value table", "data table"],
)
@pytest.mark.parametrize("prefix", ["", "प्रिया محمد "], ids=["plain", "shaped"])
def test_text_longer_than_a_page_continues_on_the_next(build_block, prefix):
    pages = render_pages([build_block(prefix + "damp " * 1500)])

    assert sum(len(re.findall("damp", page.extract_text())) for page in pages) == 1500


def test_a_jpeg_is_embedded_without_being_encoded_again():
    photo = build_image_content((1000, 750))

    content = pdf.render_pdf(
        title="Report", branding=NO_BRANDING, blocks=[pdf.build_photo_grid([pdf.Photo(photo)])]
    )

    assert photo in content


def test_each_distinct_photo_is_embedded_once():
    photos = [pdf.Photo(build_image_content((width, 30))) for width in (40, 50, 40)]

    (page,) = render_pages([pdf.build_photo_grid(photos)])

    assert sorted(item.image.width for item in page.images) == [40, 50]


def test_equal_input_gives_equal_bytes():
    first_content, second_content = (
        pdf.render_pdf(title="Report", branding=NO_BRANDING, blocks=build_text_blocks("Siân"))
        for _ in range(2)
    )

    assert first_content == second_content
