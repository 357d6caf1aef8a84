"""Drawn signatures: the request fields, their validation and the stored image."""

import math
from collections.abc import Sequence
from io import BytesIO
from itertools import pairwise
from typing import Any

from marshmallow import fields, post_load, validate
from PIL import Image, ImageDraw

from fanlight.core.errors import InvalidInputError
from fanlight.core.schemas import MAX_NAME_LENGTH, ApiSchema, Text

Point = tuple[float, float]
Strokes = Sequence[Sequence[Point]]

BOX_WIDTH = 300
BOX_HEIGHT = 150
MAX_POINT_COUNT = 10_000
# A tap moves by a few units at most, so it never reaches this length.
MIN_LINE_LENGTH = 8
LINE_WIDTH = 2.5
IMAGE_SCALE = 2
# Pillow does not antialias lines, so they are drawn enlarged and then reduced.
SUPERSAMPLING_FACTOR = 3


def validate_strokes(strokes: Strokes) -> None:
    """Raise 422 unless `strokes` contain a line and at most `MAX_POINT_COUNT` points."""
    point_count = sum(map(len, strokes))
    if point_count > MAX_POINT_COUNT:
        message = f"`strokes` has {point_count} points; the limit is {MAX_POINT_COUNT}"
        details = {"field": "strokes", "limit": MAX_POINT_COUNT}
        raise InvalidInputError("signatureTooLong", message, details)
    if all(measure_extent(stroke) < MIN_LINE_LENGTH for stroke in strokes):
        message = (
            f"`strokes` must contain a line of at least {MIN_LINE_LENGTH} units, not only dots"
        )
        raise InvalidInputError("signatureTooShort", message, {"field": "strokes"})


def measure_extent(stroke: Sequence[Point]) -> float:
    """Return the greatest distance of a point of `stroke` from its first point."""
    return max((math.dist(stroke[0], point) for point in stroke), default=0)


class SignatureSchema(ApiSchema):
    """The base of every request that carries a signature."""

    typed_name = Text(MAX_NAME_LENGTH, required=True)
    strokes = fields.List(
        fields.List(
            fields.Tuple(
                (
                    fields.Float(validate=validate.Range(0, BOX_WIDTH)),
                    fields.Float(validate=validate.Range(0, BOX_HEIGHT)),
                )
            )
        ),
        required=True,
        metadata={"description": f"Lists of [x, y] points in a {BOX_WIDTH} x {BOX_HEIGHT} box"},
    )

    @post_load
    def check_strokes(self, body: dict[str, Any], **_kwargs: Any) -> dict[str, Any]:
        validate_strokes(body["strokes"])
        return body


def render_signature_png(strokes: Strokes) -> bytes:
    """Return `strokes` as a greyscale PNG, black on white."""
    scale = IMAGE_SCALE * SUPERSAMPLING_FACTOR
    image = Image.new("L", (BOX_WIDTH * scale, BOX_HEIGHT * scale), "white")
    canvas = ImageDraw.Draw(image)
    line_width = round(LINE_WIDTH * scale)
    for stroke in strokes:
        points = [(x * scale, y * scale) for x, y in stroke]
        for segment in pairwise(points):
            canvas.line(segment, fill="black", width=line_width)
        for point in points:
            canvas.circle(point, line_width // 2, fill="black")
    output = BytesIO()
    image.reduce(SUPERSAMPLING_FACTOR).save(output, "PNG")
    return output.getvalue()
