import json
import re

import pytest

from tests.fakes.payment_gateway import ACCEPTED_CARD_NUMBER, build_card_body
from tests.faults.support import records

MESSAGE_BODY = "The key safe is behind the bins"
# The gunicorn master loads no application code, so its own lines are plain text.
GUNICORN_MASTER_LINE = re.compile(r"\[\d{4}-.*?\] \[\d+\] \[[A-Z]+\] ")


@pytest.fixture(scope="module")
def let(deployment):
    let = records.create_let(deployment)
    let.tenant.post(let.messages_path, {"body": MESSAGE_BODY})
    let.landlord.post(records.create_payment_path(let.landlord), {"card": build_card_body()})
    deployment.wait_for_jobs()
    return let


def test_logs_hold_no_secret_or_user_text(deployment, let):
    wait_for_match = deployment.smtp_server.wait_for_match
    code = wait_for_match(let.tenant_email, "sign-in code", r"\b(\d{6})\b")
    invite_token = wait_for_match(let.tenant_email, "invited", r"/invites/(\S+)")
    values = [let.tenant.token, invite_token, let.tenant_email, ACCEPTED_CARD_NUMBER, MESSAGE_BODY]

    logs = deployment.read_logs()

    assert [value for value in values if value in logs] == []
    # The microseconds of a timestamp may equal the code.
    assert not re.search(rf"(?<![\w.]){code}\b", logs)


def test_every_process_logs_json_lines(deployment, let):
    # The last element is empty, or a line that is still being written.
    lines = deployment.read_logs().split("\n")[:-1]

    entries = [json.loads(line) for line in lines if not GUNICORN_MASTER_LINE.match(line)]

    assert {"Request finished", "Job finished"} <= {entry["message"] for entry in entries}


def test_request_is_logged_with_the_id_in_its_reply(deployment, let):
    request_id = let.tenant.send_request("GET", "/me").headers["X-Request-Id"]

    assert f'"requestId": "{request_id}"' in deployment.read_logs()
