"""Decoding of uploaded images, and their conversion to upright JPEG or PNG without metadata."""

from functools import cache
from io import BytesIO

from PIL import Image, ImageOps

from fanlight.files.models import JPEG_MIME, PNG_MIME, ImageSize

PILLOW_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_SIDE_LENGTHS = {ImageSize.FULL: 16_384, ImageSize.PREVIEW: 1000, ImageSize.THUMBNAIL: 400}
JPEG_QUALITIES = {ImageSize.FULL: 90, ImageSize.PREVIEW: 70, ImageSize.THUMBNAIL: 75}


@cache
def register_heif_plugin() -> None:
    """The plugin takes 3 MB and few uploads need it, so it is imported on first use."""
    from pillow_heif import register_heif_opener

    register_heif_opener()


def open_image(content: bytes) -> Image.Image:
    """Read the header of `content`. Pixels are decoded on first use."""
    is_iso_media_file = content[4:8] == b"ftyp"
    if is_iso_media_file:
        register_heif_plugin()
    return Image.open(BytesIO(content), formats=["HEIF"] if is_iso_media_file else PILLOW_FORMATS)


def get_served_mime(image: Image.Image) -> str:
    return PNG_MIME if image.format == "PNG" or image.has_transparency_data else JPEG_MIME


def convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode.startswith("I;16"):
        # Pillow clips 16-bit samples to 255 instead of scaling them.
        image = image.convert("I").point(lambda sample: sample / 257)
    return image.convert("RGBA" if image.has_transparency_data else "RGB")


def convert_image(content: bytes, size: ImageSize) -> bytes:
    return convert_open_image(open_image(content), size)


def convert_open_image(source: Image.Image, size: ImageSize) -> bytes:
    """Return `source` upright, within `size`, and with no metadata but its colour profile."""
    mime = get_served_mime(source)
    icc_profile = source.info.get("icc_profile") if source.mode in ("RGB", "RGBA") else None
    max_dimensions = (MAX_SIDE_LENGTHS[size], MAX_SIDE_LENGTHS[size])
    # A JPEG is then decoded at the smallest scale that still covers `max_dimensions`.
    source.draft(None, max_dimensions)
    ImageOps.exif_transpose(source, in_place=True)
    image = convert_to_rgb(source)
    image.thumbnail(max_dimensions)
    image.info = {}

    output = BytesIO()
    if mime == PNG_MIME:
        image.save(output, "PNG", icc_profile=icc_profile)
    else:
        image.save(output, "JPEG", icc_profile=icc_profile, quality=JPEG_QUALITIES[size])
    return output.getvalue()
