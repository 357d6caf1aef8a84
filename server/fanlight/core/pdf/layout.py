"""The page template: branded header and footer, title block and page numbers."""

from collections.abc import Sequence
from dataclasses import dataclass
from io import BytesIO

from gevent.monkey import get_original
from reportlab import rl_config
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Flowable, Frame, HRFlowable, PageTemplate

from fanlight.core.pdf import theme
from fanlight.core.pdf.blocks import Block, flatten_blocks
from fanlight.core.pdf.fonts import REGULAR_FONT
from fanlight.core.pdf.images import FittedImage
from fanlight.core.pdf.text import create_paragraph

# ASCII85 encoding is slow in pure Python and enlarges every image by a quarter.
rl_config.useA85 = 0

_EDGE_MARGIN = 32
_CONTENT_GAP = 20
_RULE_GAP = 8
_LOGO_MAX_WIDTH = 160
_LOGO_MAX_HEIGHT = 38
_PAGE_NUMBER_WIDTH = 76
_CONTENT_RIGHT = theme.PAGE_MARGIN + theme.CONTENT_WIDTH

# Registered fonts are process-wide, and ReportLab's font subsetting is not thread-safe.
# The lock is a native one, because gevent's replacement can lose a wake-up between native threads.
RENDER_LOCK = get_original("threading", "Lock")()


@dataclass(frozen=True)
class Branding:
    """The header and footer of every page. `logo` is JPEG or PNG data."""

    name: str = ""
    logo: bytes | None = None
    footer: str = ""


class _NumberedCanvas(Canvas):
    """Defines each page's "Page x of y" form, which pages reference before y is known."""

    def save(self) -> None:
        page_count = self.getPageNumber() - 1
        for page_number in range(1, page_count + 1):
            self.beginForm(f"pageNumber{page_number}")
            self.setFont(REGULAR_FONT, theme.FOOTER.fontSize)
            self.setFillColor(theme.MUTED_COLOR)
            self.drawRightString(
                _CONTENT_RIGHT, _EDGE_MARGIN + 2.5, f"Page {page_number} of {page_count}"
            )
            self.endForm()
        super().save()


class _BrandedPageTemplate(PageTemplate):
    """Sizes the content frame to the space that the header and footer leave."""

    def __init__(self, branding: Branding) -> None:
        self._logo = (
            FittedImage(branding.logo, _LOGO_MAX_WIDTH, _LOGO_MAX_HEIGHT) if branding.logo else None
        )
        self._name_offset = _LOGO_MAX_WIDTH + _CONTENT_GAP if self._logo else 0
        self._name = create_paragraph(
            " ".join(branding.name.split()),
            theme.BRAND_NAME_BESIDE_LOGO if self._logo else theme.BRAND_NAME,
        )
        self._name.wrap(theme.CONTENT_WIDTH - self._name_offset, theme.PAGE_HEIGHT)
        self._header_height = max(self._name.height, self._logo.height if self._logo else 0)
        self._header_bottom = theme.PAGE_HEIGHT - _EDGE_MARGIN - self._header_height

        self._footer = create_paragraph(" ".join(branding.footer.split()), theme.FOOTER)
        self._footer.wrap(theme.CONTENT_WIDTH - _PAGE_NUMBER_WIDTH, theme.PAGE_HEIGHT)
        self._footer_top = _EDGE_MARGIN + max(self._footer.height, theme.FOOTER.leading) + _RULE_GAP

        bottom = self._footer_top + _CONTENT_GAP
        height = self._header_bottom - _RULE_GAP - _CONTENT_GAP - bottom
        frame = Frame(theme.PAGE_MARGIN, bottom, theme.CONTENT_WIDTH, height, 0, 0, 0, 0)
        super().__init__(frames=[frame])

    def afterDrawPage(self, canv: Canvas, doc: BaseDocTemplate) -> None:  # noqa: N802
        if canv.getPageNumber() == 1:
            self._define_branding_form(canv)
        canv.doForm("branding")
        canv.doForm(f"pageNumber{canv.getPageNumber()}")

    def _define_branding_form(self, canvas: Canvas) -> None:
        canvas.beginForm("branding")
        canvas.setStrokeColor(theme.RULE_COLOR)
        canvas.setLineWidth(0.5)
        if self._logo:
            self._draw_in_header(canvas, self._logo, 0)
        self._draw_in_header(canvas, self._name, self._name_offset)
        if self._header_height:
            rule_y = self._header_bottom - _RULE_GAP
            canvas.line(theme.PAGE_MARGIN, rule_y, _CONTENT_RIGHT, rule_y)
        canvas.line(theme.PAGE_MARGIN, self._footer_top, _CONTENT_RIGHT, self._footer_top)
        self._footer.drawOn(canvas, theme.PAGE_MARGIN, _EDGE_MARGIN)
        canvas.endForm()

    def _draw_in_header(self, canvas: Canvas, flowable: Flowable, offset: float) -> None:
        y = self._header_bottom + (self._header_height - flowable.height) / 2
        flowable.drawOn(canvas, theme.PAGE_MARGIN + offset, y)


def build_title(title: str, subtitle: str = "") -> Block:
    """Return a title block. `render_pdf` adds the first; use this for a later part's title."""
    return [
        create_paragraph(title, theme.TITLE),
        create_paragraph(subtitle, theme.SUBTITLE),
        HRFlowable(44, 2.5, "butt", theme.ACCENT_COLOR, 10, 14, hAlign="LEFT"),
    ]


def render_pdf(
    *, title: str, subtitle: str = "", branding: Branding, blocks: Sequence[Block]
) -> bytes:
    """Return an A4 PDF of `blocks`. A block can be rendered once; equal input gives equal bytes."""
    output = BytesIO()
    with RENDER_LOCK:
        document = BaseDocTemplate(
            output,
            pagesize=(theme.PAGE_WIDTH, theme.PAGE_HEIGHT),
            pageTemplates=[_BrandedPageTemplate(branding)],
            title=title,
            subject=subtitle,
            author=branding.name,
            creator="Fanlight",
            lang="en-GB",
            invariant=True,
            initialFontName=REGULAR_FONT,
        )
        flowables = flatten_blocks([build_title(title, subtitle), blocks])
        document.build(flowables, canvasmaker=_NumberedCanvas)
    return output.getvalue()
