from hashlib import sha256
from io import BytesIO
from uuid import UUID

import pytest
from PIL import ExifTags, Image

from fanlight.files.storage import get_storage_path
from tests.factories.files import build_image_content, encode_image, upload_file
from tests.support.client import run_jobs

LOCATION_MARKER = "secret-location"
ROTATED_CLOCKWISE = 6


@pytest.fixture(params=["before the job", "after the job"])
def serve_image(request, client):
    """Upload `content` and return the bytes that are served for it."""

    def upload_and_download(content, size="full"):
        url = upload_file(client, content).json["url"]
        if request.param == "after the job":
            run_jobs()
        return client.get(f"{url}?size={size}").data

    return upload_and_download


def decode_image(content):
    return Image.open(BytesIO(content))


def build_located_photo(image_format="JPEG"):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = LOCATION_MARKER
    marker = LOCATION_MARKER.encode()
    content = build_image_content(
        image_format=image_format, exif=exif.tobytes(), xmp=marker, comment=marker
    )
    assert marker in content
    return content


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
@pytest.mark.parametrize("size", ["full", "thumbnail"])
def test_location_data_is_never_served(serve_image, image_format, size):
    assert LOCATION_MARKER.encode() not in serve_image(build_located_photo(image_format), size)


def test_the_job_removes_location_data_from_storage(client):
    file_id = UUID(upload_file(client, build_located_photo()).json["id"])

    run_jobs()

    assert LOCATION_MARKER.encode() not in get_storage_path(file_id).read_bytes()


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
def test_a_sideways_photo_is_served_upright(serve_image, image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATED_CLOCKWISE
    content = build_image_content((128, 64), image_format, exif=exif.tobytes())

    assert decode_image(serve_image(content)).size == (64, 128)


def test_a_heic_photo_named_jpg_is_served_as_jpeg(serve_image):
    assert decode_image(serve_image(build_image_content(image_format="HEIF"))).format == "JPEG"


@pytest.mark.parametrize(
    ("mode", "image_format"), [("RGBA", "PNG"), ("P", "PNG"), ("RGBA", "WEBP")]
)
def test_transparency_is_kept(serve_image, mode, image_format):
    content = encode_image(Image.new("RGBA", (40, 40)).convert(mode), image_format)

    assert decode_image(serve_image(content, "preview")).getpixel((0, 0))[3] == 0


def test_a_16_bit_grey_scan_keeps_its_brightness(serve_image):
    content = encode_image(Image.new("I;16", (8, 8), 128 * 257), "PNG")

    assert decode_image(serve_image(content)).getpixel((0, 0)) == (128, 128, 128)


@pytest.mark.parametrize(
    ("size", "expected_dimensions"),
    [("full", (2000, 1000)), ("preview", (1000, 500)), ("thumbnail", (400, 200))],
)
def test_each_size_has_its_dimensions(serve_image, size, expected_dimensions):
    content = serve_image(build_image_content((2000, 1000)), size)

    assert decode_image(content).size == expected_dimensions


def test_metadata_describes_the_normalized_bytes(client):
    url = upload_file(client, build_located_photo()).json["url"]

    run_jobs()

    assert client.get(f"{url}/metadata").json["sha256"] == sha256(client.get(url).data).hexdigest()
