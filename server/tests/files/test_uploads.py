import errno
import os
from io import BytesIO

import pytest
from PIL import Image
from sqlalchemy import func, select

from fanlight.core.database import db
from fanlight.files.models import File
from fanlight.files.rules import MAX_IMAGE_BYTES, MAX_PDF_BYTES
from fanlight.files.storage import get_storage_path
from tests.factories.accounts import create_landlord
from tests.factories.files import (
    build_image_content,
    build_pdf_content,
    create_file,
    encode_image,
    upload_file,
)
from tests.support.client import get_error, sign_in

PDF = build_pdf_content()
JPEG = build_image_content((640, 480))


def test_a_pdf_is_served_byte_for_byte(client):
    file = upload_file(client, PDF, "Gas.pdf").json

    response = client.get(file["url"])

    assert (response.data, response.mimetype) == (PDF, "application/pdf")


def test_a_download_is_never_rendered_or_cached_by_a_browser(client):
    headers = client.get(upload_file(client, PDF, "Gas.pdf").json["url"]).headers

    assert headers["Content-Disposition"] == "attachment; filename=Gas.pdf"
    assert headers["X-Content-Type-Options"] == "nosniff"
    assert headers["Cache-Control"] == "private, no-store"


def test_metadata_gives_the_name_type_and_size(client):
    file_id = upload_file(client, PDF, "Łukasz Żak.pdf").json["id"]

    file = client.get(f"/files/{file_id}/metadata").json

    assert (file["name"], file["mime"], file["sizeBytes"]) == (
        "Łukasz Żak.pdf",
        "application/pdf",
        len(PDF),
    )


def test_the_name_field_replaces_a_percent_encoded_filename(client):
    form = {"name": "Gas record.pdf", "file": (BytesIO(PDF), "Gas%20record.pdf")}

    assert client.post("/files", data=form).json["name"] == "Gas record.pdf"


def test_an_image_at_its_limit_is_accepted(client):
    assert upload_file(client, JPEG.ljust(MAX_IMAGE_BYTES, b"\0")).status_code == 201


def test_a_pdf_above_the_image_limit_is_accepted(client):
    content = build_pdf_content(attachment_size=MAX_PDF_BYTES - 4096)

    assert upload_file(client, content, "Scan.pdf").status_code == 201


@pytest.mark.parametrize(
    ("content", "size_bytes", "name", "expected_limit"),
    [
        (JPEG, MAX_IMAGE_BYTES + 1, "a.jpg", MAX_IMAGE_BYTES),
        (PDF, MAX_PDF_BYTES + 1, "a.pdf", MAX_PDF_BYTES),
        (PDF, 2 * MAX_PDF_BYTES, "a.pdf", MAX_PDF_BYTES),
    ],
    ids=["image", "pdf", "request body"],
)
def test_a_file_over_its_limit_is_refused_with_the_limit(
    client, content, size_bytes, name, expected_limit
):
    response = upload_file(client, content.ljust(size_bytes, b"\0"), name)

    assert get_error(response) == (413, "fileTooLarge")
    assert response.json["error"]["details"] == {"limitBytes": expected_limit}


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("side_length", [8001, 10_000, 14_000])
def test_an_image_over_64_megapixels_is_refused(client, side_length):
    content = encode_image(Image.new("1", (side_length, side_length)), "PNG", compress_level=1)

    assert get_error(upload_file(client, content, "a.png")) == (413, "imageTooLarge")


@pytest.mark.parametrize(
    ("content", "name", "expected_code"),
    [
        pytest.param(b"", "a.jpg", "unsupportedFileType", id="empty"),
        pytest.param(b"<html></html>", "a.pdf", "unsupportedFileType", id="html"),
        pytest.param(
            build_image_content(image_format="GIF"), "a.jpg", "unsupportedFileType", id="gif"
        ),
        pytest.param(PDF, "a.jpg", "fileTypeMismatch", id="pdf named as an image"),
        pytest.param(JPEG, "a.pdf", "fileTypeMismatch", id="image named as a pdf"),
        pytest.param(JPEG[: len(JPEG) // 2], "a.jpg", "fileCorrupt", id="truncated image"),
        pytest.param(PDF[: len(PDF) // 2], "a.pdf", "fileCorrupt", id="truncated pdf"),
        pytest.param(
            build_pdf_content(user_password="secret"), "a.pdf", "pdfEncrypted", id="password"
        ),
    ],
)
def test_unusable_content_is_refused_with_the_cause(client, content, name, expected_code):
    assert get_error(upload_file(client, content, name)) == (415, expected_code)


def test_a_pdf_that_only_restricts_editing_is_accepted(client):
    content = build_pdf_content(user_password="", owner_password="secret", algorithm="AES-128")

    assert upload_file(client, content, "EPC.pdf").status_code == 201


def test_a_request_without_a_file_is_invalid(client):
    assert get_error(client.post("/files", data={"name": "a.pdf"})) == (422, "invalidInput")


def test_a_repeated_idempotency_key_returns_the_first_file(client):
    headers = {"Idempotency-Key": "photo-1"}

    first_reply, second_reply = (upload_file(client, JPEG, headers=headers).json for _ in range(2))

    assert first_reply["id"] == second_reply["id"]


def test_a_full_disk_is_unavailable_and_stores_nothing(client, config, monkeypatch):
    def fail_with_full_disk(_descriptor):
        raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))

    monkeypatch.setattr(os, "fsync", fail_with_full_disk)

    assert get_error(upload_file(client, PDF, "a.pdf")) == (503, "storageUnavailable")
    assert db.session.scalar(select(func.count(File.id))) == 0
    assert list(config.file_storage_directory.rglob("*.tmp")) == []


def test_missing_content_is_unavailable(app):
    landlord = create_landlord()
    file = create_file(landlord)
    get_storage_path(file.id).unlink()

    assert get_error(sign_in(landlord).get(f"/files/{file.id}")) == (503, "storageUnavailable")
