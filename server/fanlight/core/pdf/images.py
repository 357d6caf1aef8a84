"""Image blocks. JPEG data is embedded as it is, so pass downscaled photos."""

from collections.abc import Sequence
from dataclasses import dataclass
from hashlib import sha256
from io import BytesIO

from PIL import Image
from reportlab.lib.utils import ImageReader
from reportlab.platypus import Flowable, Spacer, Table

from fanlight.core.pdf import theme
from fanlight.core.pdf.text import create_paragraph

_PHOTO_GAP = 8


@dataclass(frozen=True)
class Photo:
    """JPEG or PNG `content` with an optional `caption`."""

    content: bytes
    caption: str = ""


class _JpegReader(ImageReader):
    """Embeds JPEG `content` without decoding it.

    ReportLab reads a JPEG's pixels only to detect duplicates, so the digest stands in for them.
    """

    def __init__(self, content: bytes) -> None:
        digest = sha256(content).digest()
        super().__init__(Image.frombytes("L", (len(digest), 1), digest))
        self._content = content

    def jpeg_fh(self) -> BytesIO:  # type: ignore[override]
        return BytesIO(self._content)


class FittedImage(Flowable):
    """An image scaled to fit a box. A PNG is decoded only while it is drawn."""

    def __init__(self, content: bytes, max_width: float, max_height: float) -> None:
        super().__init__()
        with Image.open(BytesIO(content)) as image:
            scale = min(max_width / image.width, max_height / image.height)
            self.width, self.height = image.width * scale, image.height * scale
            self._is_jpeg = image.format == "JPEG"
        self._content = content

    def draw(self) -> None:
        content = self._content
        reader = _JpegReader(content) if self._is_jpeg else ImageReader(BytesIO(content))
        self.canv.drawImage(reader, 0, 0, self.width, self.height, mask="auto")


def build_image(
    content: bytes, *, max_width: float = theme.CONTENT_WIDTH, max_height: float = 320
) -> Flowable:
    """Return JPEG or PNG `content`, scaled to fit `max_width` by `max_height` points."""
    return FittedImage(content, max_width, max_height)


def build_photo_grid(photos: Sequence[Photo], *, column_count: int = 3) -> Flowable:
    """Return `photos` in rows of `column_count`, splitting between rows across pages."""
    column_width = theme.CONTENT_WIDTH / column_count
    side_length = column_width - _PHOTO_GAP
    cells = [
        [
            FittedImage(photo.content, side_length, side_length),
            create_paragraph(photo.caption, theme.CAPTION),
        ]
        for photo in photos
    ]
    rows = [cells[index : index + column_count] for index in range(0, len(cells), column_count)]
    if not rows:
        return Spacer(0, 0)
    return Table(
        [[*row, *[""] * (column_count - len(row))] for row in rows],
        colWidths=column_width,
        spaceAfter=theme.BLOCK_SPACING,
        style=[
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("LEFTPADDING", (0, 0), (-1, -1), 0),
            ("RIGHTPADDING", (0, 0), (-1, -1), _PHOTO_GAP),
        ],
    )
