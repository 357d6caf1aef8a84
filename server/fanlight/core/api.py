"""The flask-smorest API class, and the hooks that run before and after every request."""

import flask_smorest
from flask import Response, g, make_response, request

from fanlight.core.database import commit_transaction, rollback_transaction
from fanlight.core.error_handlers import DATABASE_ERRORS, handle_database_error
from fanlight.core.idempotency import store_idempotent_reply
from fanlight.core.schemas import ErrorSchema


class Api(flask_smorest.Api):  # type: ignore[misc]
    ERROR_SCHEMA = ErrorSchema


def read_json_body() -> None:
    """Read the body before the first query, so that a slow client holds no database connection."""
    if request.is_json:
        request.get_data()
        # Werkzeug truncates a chunked body at the limit, and raises 413 only on a further read.
        if request.content_length is None:
            request.stream.read(1)


def add_security_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers.setdefault("X-Content-Type-Options", "nosniff")
    response.headers.setdefault("Referrer-Policy", "no-referrer")
    return response


def finish_transaction(response: Response) -> Response:
    """Commit a successful request and roll back a failed one, before the reply is sent."""
    try:
        if response.status_code >= 400 and not g.pop("should_commit_error", False):
            rollback_transaction()
        else:
            store_idempotent_reply(response)
            commit_transaction()
    except DATABASE_ERRORS as error:
        rollback_transaction()
        return make_response(handle_database_error(error))
    return response
