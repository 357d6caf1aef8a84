import pytest

from tests.factories.accounts import create_agent
from tests.support.client import get_error, sign_in


@pytest.mark.parametrize(
    "body",
    [
        b'{"name": ',
        b"[]",
        b'{"name": 3}',
        b'{"name": "a\\u0000b"}',
        b'{"name": "\\ud800"}',
        b"[" * 100_000,
        b"\xff",
    ],
    ids=["truncated", "array", "wrong type", "NUL", "surrogate", "deep nesting", "not UTF-8"],
)
def test_malformed_body_is_invalid_input(app, body):
    response = sign_in(create_agent()).post("/contacts", data=body, content_type="application/json")

    assert get_error(response) == (422, "invalidInput")


def test_invalid_field_is_named(app):
    response = sign_in(create_agent()).post("/contacts", {"name": "Sam", "email": "sam"})

    assert list(response.json["error"]["details"]["fields"]) == ["email"]


def test_body_over_one_megabyte_names_the_limit(app):
    response = sign_in(create_agent()).post("/contacts", {"name": "x" * 1024 * 1024})

    assert (response.status_code, response.json["error"]["details"]) == (
        413,
        {"limitBytes": 1048576},
    )


def test_unknown_path_has_the_error_shape(app):
    assert get_error(sign_in(create_agent()).get("/missing")) == (404, "notFound")
