"""Converts every exception of a request to the API's error reply."""

import logging
from typing import Any

from flask import Flask, g, request
from psycopg.errors import DeadlockDetected, UniqueViolation
from sqlalchemy.exc import DataError, IntegrityError, InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm.exc import StaleDataError
from werkzeug.exceptions import HTTPException

from fanlight.core.database import Base
from fanlight.core.errors import ApiError

logger = logging.getLogger(__name__)

ErrorReply = tuple[dict[str, Any], int]

HTTP_ERROR_CODES = {404: "notFound", 405: "methodNotAllowed", 500: "internalError"}
DATABASE_ERRORS = (
    DataError,
    IntegrityError,
    InterfaceError,
    OperationalError,
    PoolTimeoutError,
    StaleDataError,
)
# The error code for a client-generated id that is already in use, by primary key constraint.
DUPLICATE_ID_CODES: dict[str | None, str] = {}


def register_duplicate_id_code(model: type[Base], code: str) -> None:
    """Reply 409 `code` to the insert of a `model` whose id exists. No query need check for it."""
    DUPLICATE_ID_CODES[f"pk_{model.__tablename__}"] = code


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(RecursionError, handle_recursion_error)
    for error_class in DATABASE_ERRORS:
        app.register_error_handler(error_class, handle_database_error)


def build_error_reply(
    status_code: int, code: str, message: str, details: dict[str, Any] | None = None
) -> ErrorReply:
    return {"error": {"code": code, "message": message, "details": details or {}}}, status_code


def handle_api_error(error: ApiError) -> ErrorReply:
    g.should_commit_error = error.should_commit
    return build_error_reply(error.status_code, error.code, error.message, error.details)


def handle_http_error(error: HTTPException) -> ErrorReply:
    status_code = error.code or 500
    if status_code in {400, 422}:
        return build_invalid_input_reply(error)
    if status_code == 413:
        limit = request.max_content_length
        message = f"The request body exceeds the limit of {limit} bytes"
        return build_error_reply(413, "bodyTooLarge", message, {"limitBytes": limit})
    return build_error_reply(
        status_code, HTTP_ERROR_CODES.get(status_code, "httpError"), error.name
    )


def build_invalid_input_reply(error: HTTPException) -> ErrorReply:
    """Report webargs' messages, which it groups by location (json, query, files), by field."""
    field_messages: dict[str, Any] = {}
    for location, messages in getattr(error, "data", {}).get("messages", {}).items():
        field_messages.update(messages if isinstance(messages, dict) else {location: messages})
    message = f"Invalid input: {field_messages or error.description}"
    return build_error_reply(422, "invalidInput", message, {"fields": field_messages})


def handle_recursion_error(_error: RecursionError) -> ErrorReply:
    return build_error_reply(422, "invalidInput", "The request body is nested too deeply")


def handle_database_error(error: Exception) -> ErrorReply:
    """Log all but a duplicate id: a service should have locked the row or refused the value."""
    cause = getattr(error, "orig", None)
    if isinstance(cause, UniqueViolation) and cause.diag.constraint_name in DUPLICATE_ID_CODES:
        code = DUPLICATE_ID_CODES[cause.diag.constraint_name]
        return build_error_reply(409, code, f"`id` already exists in {cause.diag.table_name}")
    if isinstance(error, IntegrityError | StaleDataError) or isinstance(cause, DeadlockDetected):
        logger.error("A write conflicted with another or with a constraint", exc_info=error)
        message = "The request conflicts with a concurrent request or a stored record"
        return build_error_reply(409, "concurrentUpdate", message)
    if isinstance(error, DataError):
        logger.error("The database refused a value", exc_info=error)
        return build_error_reply(422, "invalidInput", "A value is outside its column's range")
    logger.error("The database is unavailable", exc_info=error)
    return build_error_reply(503, "databaseUnavailable", "The database is unavailable")
