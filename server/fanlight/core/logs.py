"""One JSON object per log line, with the request id and without anything that a user sent."""

import json
import logging
import time
import traceback
from datetime import UTC, datetime
from typing import Any
from uuid import uuid4

from flask import Flask, Response, g, has_request_context, request

logger = logging.getLogger(__name__)


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry: dict[str, Any] = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(),
            "level": record.levelname,
            "logger": record.name,
            "processId": record.process,
            "message": get_safe_message(record),
            **getattr(record, "fields", {}),
        }
        if has_request_context():
            entry["requestId"] = g.get("request_id")
            # Flask's message for an unhandled exception holds the path, which may hold a token.
            entry["message"] = entry["message"].replace(request.path, get_route())
        if record.exc_info and record.exc_info[1] is not None:
            entry["exception"] = describe_exception(record.exc_info[1])
        return json.dumps(entry)


def get_safe_message(record: logging.LogRecord) -> str:
    """Omit the arguments of a library's exception report, which quote the exception or the URL."""
    is_library_exception = record.exc_info and not record.name.startswith("fanlight")
    return str(record.msg) if is_library_exception else record.getMessage()


def describe_exception(error: BaseException) -> dict[str, Any]:
    """Return the type and stack of `error`. Its message may quote a row, an address or a card."""
    description: dict[str, Any] = {
        "type": type(error).__qualname__,
        "stack": [
            f"{frame.filename}:{frame.lineno} in {frame.name}"
            for frame in traceback.extract_tb(error.__traceback__)
        ],
    }
    if error.__cause__ is not None:
        description["cause"] = describe_exception(error.__cause__)
    return description


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.getLogger("fanlight").setLevel(logging.INFO)
    logging.captureWarnings(True)
    logging.getLogger("gunicorn.error").handlers = [handler]


def register_request_logging(app: Flask) -> None:
    app.before_request(start_request)
    app.after_request(log_request)


def get_route() -> str:
    return request.url_rule.rule if request.url_rule else "(no route)"


def start_request() -> None:
    g.request_id = uuid4().hex
    g.start_time = time.perf_counter()


def log_request(response: Response) -> Response:
    response.headers["X-Request-Id"] = g.request_id
    fields = {
        "method": request.method,
        "route": get_route(),
        "status": response.status_code,
        "durationMs": round((time.perf_counter() - g.start_time) * 1000, 1),
    }
    logger.info("Request finished", extra={"fields": fields})
    return response
