import json
import logging

import pytest

from fanlight.core.logs import JsonFormatter
from tests.support.client import ApiClient


@pytest.fixture
def log(app, caplog):
    caplog.set_level(logging.INFO, "fanlight")
    caplog.handler.setFormatter(JsonFormatter())
    return caplog


def test_request_is_logged_with_the_id_that_the_reply_carries(log):
    response = ApiClient().get("/health")

    assert json.loads(log.text)["requestId"] == response.headers["X-Request-Id"]


def test_token_in_a_path_is_not_logged(log):
    ApiClient().get("/invites/secret-token/preview")

    assert json.loads(log.text)["route"] == "/invites/<token>/preview"
    assert "secret-token" not in log.text


def test_exception_is_logged_without_its_message(log):
    logging.getLogger("fanlight").error("Job failed", exc_info=ValueError("4242424242424242"))

    assert json.loads(log.text)["exception"] == {"type": "ValueError", "stack": []}


def test_exception_report_of_a_library_is_logged_without_its_arguments(log):
    logger = logging.getLogger("celery.app.trace")

    logger.error("Task raised %r", "sam@example.test", exc_info=ValueError())

    assert json.loads(log.text)["message"] == "Task raised %r"
