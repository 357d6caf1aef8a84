"""Upload validation. A file's type is detected from its content, never from its name."""

import unicodedata
from functools import partial
from io import BytesIO
from pathlib import PurePosixPath, PureWindowsPath
from subprocess import SubprocessError

from PIL import Image, UnidentifiedImageError
from pypdf import PdfReader
from pypdf.errors import FileNotDecryptedError

from fanlight.core.errors import PayloadTooLargeError, UnsupportedMediaTypeError
from fanlight.files.images import get_served_mime, open_image
from fanlight.files.isolated_conversion import convert_in_isolation
from fanlight.files.models import JPEG_MIME, PDF_MIME, PNG_MIME, ImageSize
from fanlight.files.thread_pool import run_cpu_bound

MAX_IMAGE_BYTES = 10 * 1024 * 1024
MAX_PDF_BYTES = 20 * 1024 * 1024
MAX_PIXEL_COUNT = 64_000_000
MAX_BASE_NAME_LENGTH = 120
PDF_HEADER_SEARCH_BYTES = 1024

EXTENSIONS = {PDF_MIME: ".pdf", JPEG_MIME: ".jpg", PNG_MIME: ".png"}
IMAGE_EXTENSIONS = {".jpg", ".jpeg", ".png", ".webp", ".heic", ".heif"}


def create_size_error(limit_bytes: int) -> PayloadTooLargeError:
    message = f"`file` exceeds the limit of {limit_bytes} bytes"
    return PayloadTooLargeError("fileTooLarge", message, {"limitBytes": limit_bytes})


def create_pixel_count_error() -> PayloadTooLargeError:
    message = f"`file` exceeds the limit of {MAX_PIXEL_COUNT} pixels"
    return PayloadTooLargeError("imageTooLarge", message, {"limitPixels": MAX_PIXEL_COUNT})


def create_corruption_error(error: Exception) -> UnsupportedMediaTypeError:
    message = f"`file` is truncated or corrupt ({type(error).__name__})"
    return UnsupportedMediaTypeError("fileCorrupt", message)


def identify_image(content: bytes) -> Image.Image | None:
    try:
        return open_image(content)
    except UnidentifiedImageError:
        return None
    except Image.DecompressionBombError as error:
        raise create_pixel_count_error() from error
    except Exception as error:  # Decoders report malformed input with many exception types.
        raise create_corruption_error(error) from error


def check_image(image: Image.Image, content: bytes) -> None:
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise create_pixel_count_error()
    try:
        convert_in_isolation(image, content, ImageSize.THUMBNAIL)
    except (MemoryError, SubprocessError):
        raise
    except Exception as error:
        raise create_corruption_error(error) from error


def check_pdf(content: bytes) -> None:
    try:
        PdfReader(BytesIO(content)).get_page(0)
    except FileNotDecryptedError as error:
        raise UnsupportedMediaTypeError("pdfEncrypted", "`file` needs a password") from error
    except Exception as error:  # pypdf reports malformed input with many exception types.
        raise create_corruption_error(error) from error


def validate_upload(content: bytes, name: str, claimed_mime: str) -> str:
    """Return the type in which `content` is served, or raise 413 or 415 with the cause."""
    extension = PurePosixPath(name).suffix.lower()
    claims_pdf = claimed_mime == PDF_MIME or extension == ".pdf"
    claims_image = claimed_mime.startswith("image/") or extension in IMAGE_EXTENSIONS
    image = run_cpu_bound(partial(identify_image, content))
    is_pdf = image is None and b"%PDF-" in content[:PDF_HEADER_SEARCH_BYTES]

    limit_bytes = MAX_IMAGE_BYTES if image or (claims_image and not is_pdf) else MAX_PDF_BYTES
    if len(content) > limit_bytes:
        raise create_size_error(limit_bytes)
    if image is None and not is_pdf:
        message = "The content of `file` is not PDF, JPEG, PNG, WebP or HEIC"
        raise UnsupportedMediaTypeError("unsupportedFileType", message)
    if claims_image if is_pdf else claims_pdf:
        actual_type = "pdf" if is_pdf else "image"
        message = f"The content of `file` is of type {actual_type}, unlike its name or Content-Type"
        raise UnsupportedMediaTypeError("fileTypeMismatch", message, {"actual": actual_type})

    if image is None:
        run_cpu_bound(partial(check_pdf, content))
        return PDF_MIME
    mime = get_served_mime(image)
    check_image(image, content)
    return mime


def remove_directories(upload_name: str) -> str:
    """Return the last segment of `upload_name`, which some clients send as a whole path."""
    return PureWindowsPath(upload_name).name


def normalize_file_name(name: str, mime: str) -> str:
    """Return `name` as one printable path segment, with the extension that `mime` implies."""
    characters = (
        character if character.isprintable() and character not in '/\\"' else " "
        for character in unicodedata.normalize("NFC", name)
    )
    path = PurePosixPath("".join(characters).strip())
    is_known_extension = path.suffix.lower() in {*IMAGE_EXTENSIONS, ".pdf"}
    extension = EXTENSIONS.get(mime, path.suffix)
    base_name = path.stem if is_known_extension or extension == path.suffix else path.name
    return (" ".join(base_name.split())[:MAX_BASE_NAME_LENGTH].strip(". ") or "File") + extension
