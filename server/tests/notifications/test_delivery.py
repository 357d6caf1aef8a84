import json
from dataclasses import replace
from threading import Thread

import pytest
from werkzeug import Request, Response
from werkzeug.serving import make_server

from tests.factories.accounts import create_tenant
from tests.factories.notifications import create_notification
from tests.support.client import get_item_ids, run_jobs, sign_in


class PushEndpoint:
    def __init__(self):
        self.payloads = []
        self.status_code = 204

    @Request.application
    def __call__(self, request):
        self.payloads.append(json.loads(request.data))
        return Response(status=self.status_code)


@pytest.fixture
def push_endpoint(app, config, monkeypatch):
    endpoint = PushEndpoint()
    server = make_server("127.0.0.1", 0, endpoint)
    Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
    url = f"http://127.0.0.1:{server.port}/push"
    monkeypatch.setitem(app.extensions, "config", replace(config, push_endpoint_url=url))
    yield endpoint
    server.shutdown()


@pytest.fixture
def tenant(app):
    return create_tenant(push_token="token-1")


def disable_maintenance_channels(membership):
    changes = {"category": "maintenance", "isPushEnabled": False, "isEmailEnabled": False}
    sign_in(membership).patch("/me/notification-preferences", changes)


def test_a_notification_is_posted_with_the_push_token(tenant, push_endpoint):
    notification = create_notification(tenant)

    run_jobs()

    assert [(item["pushToken"], item["notificationId"]) for item in push_endpoint.payloads] == [
        ("token-1", str(notification.id))
    ]


def test_the_email_links_to_the_record_in_the_recipients_role(tenant, outbox):
    create_notification(tenant, path="/agreements/1")

    run_jobs()

    assert "https://fanlight.test/app/agreements/1?role=tenant" in outbox[0].body


def test_a_failed_push_leaves_the_notification_in_the_list(tenant, push_endpoint):
    push_endpoint.status_code = 503
    notification = create_notification(tenant)

    run_jobs()

    assert get_item_ids(sign_in(tenant).get("/notifications")) == [str(notification.id)]


def test_a_failed_push_is_retried(tenant, push_endpoint, clock):
    push_endpoint.status_code = 503
    create_notification(tenant)
    run_jobs()
    clock.advance(minutes=1)

    run_jobs()

    assert len(push_endpoint.payloads) == 2


@pytest.mark.parametrize(("is_urgent", "expected_count"), [(False, 0), (True, 1)])
def test_only_an_urgent_notification_uses_disabled_channels(
    tenant, push_endpoint, outbox, is_urgent, expected_count
):
    disable_maintenance_channels(tenant)
    create_notification(tenant, is_urgent=is_urgent)

    run_jobs()

    assert (len(push_endpoint.payloads), len(outbox)) == (expected_count, expected_count)


def test_a_push_token_moves_to_the_user_who_registers_it(tenant):
    sign_in(create_tenant()).patch("/me", {"pushToken": "token-1"})

    assert sign_in(tenant).get("/me").json["pushToken"] is None


def test_signing_out_clears_the_push_token(tenant):
    sign_in(tenant).post("/auth/sign-out")

    assert sign_in(tenant).get("/me").json["pushToken"] is None
