from io import BytesIO

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from marshmallow import ValidationError
from PIL import Image

from fanlight.core.errors import InvalidInputError
from fanlight.core.signatures import MAX_POINT_COUNT, SignatureSchema, render_signature_png

points = st.tuples(st.floats(0, 300), st.floats(0, 150))


def load_strokes(strokes):
    return SignatureSchema().load({"typedName": "Sam Okafor", "strokes": strokes})["strokes"]


def test_short_line_is_a_signature():
    assert load_strokes([[[0, 0], [10, 10]]]) == [[(0, 0), (10, 10)]]


@pytest.mark.parametrize(
    "strokes",
    [
        [],
        [[]],
        [[[40, 40]]],
        [[[40, 40], [40, 40]]],
        [[[40, 40], [41, 42]] * 20],
        [[[10, 10]], [[200, 100]]],
    ],
)
def test_dots_are_not_a_signature(strokes):
    with pytest.raises(InvalidInputError) as exception_info:
        load_strokes(strokes)

    assert (exception_info.value.code, exception_info.value.details["field"]) == (
        "signatureTooShort",
        "strokes",
    )


def test_point_count_is_limited():
    with pytest.raises(InvalidInputError) as exception_info:
        load_strokes([[[0, 0], [90, 90]] * (MAX_POINT_COUNT // 2 + 1)])

    assert exception_info.value.code == "signatureTooLong"


@pytest.mark.parametrize("point", [[301, 0], [0, 151], [-1, 0], ["nan", 0], [1], [1, 2, 3], None])
def test_point_outside_the_box_or_malformed_is_refused(point):
    with pytest.raises(ValidationError):
        load_strokes([[[0, 0], [90, 90], point]])


def test_image_has_ink_only_along_the_strokes():
    image = Image.open(BytesIO(render_signature_png([[(50, 75), (250, 75)]])))

    assert image.size == (600, 300)
    assert (image.getpixel((300, 150)), image.getpixel((300, 100))) == (0, 255)


@settings(max_examples=20, derandomize=True, deadline=None)
@given(st.lists(st.lists(points, min_size=1, max_size=20), min_size=1, max_size=4))
def test_every_stroke_in_the_box_leaves_ink(strokes):
    darkest_value, _ = Image.open(BytesIO(render_signature_png(strokes))).getextrema()

    assert darkest_value < 128
