from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from fanlight.core.errors import PayloadTooLargeError, UnsupportedMediaTypeError
from fanlight.files.models import JPEG_MIME, PDF_MIME
from fanlight.files.rules import EXTENSIONS, normalize_file_name, validate_upload
from tests.factories.files import build_image_content, build_pdf_content

VALID_CONTENTS = [
    build_pdf_content(),
    *(build_image_content(image_format=name) for name in ("JPEG", "PNG", "WEBP", "HEIF")),
]


@pytest.mark.parametrize(
    ("name", "mime", "expected_name"),
    [
        ("IMG_0042.HEIC", JPEG_MIME, "IMG_0042.jpg"),
        ("Invoice no. 12", PDF_MIME, "Invoice no. 12.pdf"),
        ("Flat 2/1 agreement.pdf", PDF_MIME, "Flat 2 1 agreement.pdf"),
        ("", PDF_MIME, "File.pdf"),
        ("My data.zip", "application/zip", "My data.zip"),
    ],
)
def test_a_name_gets_the_extension_of_its_type(name, mime, expected_name):
    assert normalize_file_name(name, mime) == expected_name


@given(st.text(st.characters()))
def test_a_name_is_one_printable_path_segment(name):
    normalized_name = normalize_file_name(name, PDF_MIME)

    assert normalized_name.isprintable()
    assert not set(normalized_name) & set('/\\"')


@given(st.sampled_from(VALID_CONTENTS), st.integers(0, 600), st.binary(min_size=1, max_size=8))
def test_damaged_content_is_accepted_or_refused_with_a_cause(content, offset, replacement):
    damaged_content = content[:offset] + replacement + content[offset + len(replacement) :]

    with suppress(UnsupportedMediaTypeError, PayloadTooLargeError):
        assert validate_upload(damaged_content, "upload", "") in EXTENSIONS
