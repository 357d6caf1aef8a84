"""An image above `MAX_IN_PROCESS_PIXEL_COUNT` is decoded by a child process."""

from io import BytesIO

import pytest
from PIL import Image

from tests.factories.files import encode_image, upload_file
from tests.support.client import get_error


@pytest.fixture(scope="module")
def large_content():
    return encode_image(Image.new("RGB", (4000, 3000), "teal"), "PNG")


def test_large_image_is_served_before_its_job_has_run(client, large_content):
    url = upload_file(client, large_content).json["url"]

    assert Image.open(BytesIO(client.get(f"{url}?size=thumbnail").data)).size == (400, 300)


def test_truncated_large_image_is_refused(client, large_content):
    response = upload_file(client, large_content[: len(large_content) // 2])

    assert get_error(response) == (415, "fileCorrupt")
