"""Reads the official blank that `FORM_4A_TEMPLATE_PATH` names."""

from dataclasses import dataclass
from functools import cache
from io import BytesIO
from pathlib import Path

from pypdf import PdfReader
from pypdf.errors import PyPdfError

from fanlight.core.config import ConfigError
from fanlight.rent_notices.pdf.official_fields import FIELD_NAMES, FORM_VERSION


@dataclass(frozen=True, kw_only=True)
class Box:
    """The position of one field, in points from the bottom left of its page."""

    page_index: int
    x: float
    y: float
    width: float
    height: float
    # The number of one-character cells of a date or postcode field, and otherwise 0.
    cell_count: int


def read_boxes(reader: PdfReader) -> dict[str, Box]:
    boxes = {}
    for page_index, page in enumerate(reader.pages):
        for reference in page.annotations or []:
            annotation = reference.get_object()
            if annotation.get("/Subtype") == "/Widget":
                left, bottom, right, top = map(float, annotation["/Rect"])
                boxes[str(annotation.get("/T"))] = Box(
                    page_index=page_index,
                    x=left,
                    y=bottom,
                    width=right - left,
                    height=top - bottom,
                    cell_count=int(annotation.get("/MaxLen", 0)),
                )
    return boxes


@cache
def load_template(path: Path | None) -> bytes | None:
    """Return the blank form at `path`, or raise `ConfigError` if the file is anything else."""
    if path is None:
        return None
    try:
        content = path.read_bytes()
        reader = PdfReader(BytesIO(content))
        is_recognised = read_boxes(reader).keys() == FIELD_NAMES and all(
            marker in reader.pages[0].extract_text() for marker in ("Form 4A", FORM_VERSION)
        )
    except (OSError, PyPdfError) as error:
        raise ConfigError(f"FORM_4A_TEMPLATE_PATH={path} is not a readable PDF: {error}") from error
    if not is_recognised:
        raise ConfigError(
            f"FORM_4A_TEMPLATE_PATH={path} is not the fillable Form 4A, version {FORM_VERSION}"
        )
    return content
