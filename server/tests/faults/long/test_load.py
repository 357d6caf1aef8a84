"""Fifty clients read and write for a minute. Ten share each home, so their writes conflict."""

import random
import time
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.factories.files import build_image_content
from tests.factories.inspections import build_item
from tests.factories.referencing import build_reference_body
from tests.fakes.payment_gateway import build_card_body
from tests.faults.support import records
from tests.faults.support.deployment import create_deployment

CLIENT_COUNT = 50
LET_COUNT = 5
DURATION_SECONDS = 60
MAX_ACTION_COUNT_PER_CLIENT = 2000
READ_PATHS = [
    *("/me", "/dashboard", "/tasks", "/properties", "/tenancies", "/maintenance-requests"),
    *("/threads", "/notifications", "/documents", "/rent-notices", "/references", "/inspections"),
]


class LoadClient:
    def __init__(self, let, seed):
        self.let = let
        self.random = random.Random(seed)
        self.outcomes = Counter()
        self.message_bodies = []

    def send_request(self, client, method, path, json=None, **options):
        """Return the reply's JSON, or None for an error or an empty reply."""
        response = client.send_request(
            method, path, json, {"Idempotency-Key": str(uuid4())}, **options
        )
        error_code = None if response.ok else response.json()["error"]["code"]
        self.outcomes[response.status_code, error_code] += 1
        return response.json() if response.ok and response.content else None

    def choose_client(self):
        return self.random.choice([self.let.landlord, self.let.tenant])

    def change_newest_record(self, collection, actions):
        page = self.send_request(self.let.landlord, "GET", collection)
        if page and page["items"]:
            path = f"{collection}/{page['items'][0]['id']}/{self.random.choice(actions)}"
            self.send_request(self.choose_client(), "POST", path, {})

    def read_list(self):
        self.send_request(self.choose_client(), "GET", self.random.choice(READ_PATHS))

    def send_message(self):
        body = uuid4().hex
        if self.send_request(self.choose_client(), "POST", self.let.messages_path, {"body": body}):
            self.message_bodies.append(body)
        self.send_request(self.choose_client(), "POST", "/notifications/read-all")

    def report_repair(self):
        files = {"file": ("photo.jpg", build_image_content())}
        photo = self.send_request(self.let.tenant, "POST", "/files", files=files)
        body = records.build_repair_body(self.let, [photo["id"]] if photo else [])
        self.send_request(self.let.tenant, "POST", "/maintenance-requests", body)
        self.change_newest_record("/maintenance-requests", ["acknowledge", "start", "resolve"])

    def edit_property(self):
        body = {"bedrooms": self.random.randint(1, 5)}
        self.send_request(self.let.landlord, "PATCH", f"/properties/{self.let.property_id}", body)

    def serve_notice(self):
        body = records.build_earliest_notice_body(self.let)
        self.send_request(self.let.landlord, "POST", "/rent-notices", body)
        self.change_newest_record("/rent-notices", ["accept", "challenge", "withdraw"])

    def pay_for_reference(self):
        body = build_reference_body(tenancyId=self.let.tenancy_id)
        if reference := self.send_request(self.let.landlord, "POST", "/references", body):
            path = f"/references/{reference['id']}/pay"
            self.send_request(self.let.landlord, "POST", path, {"card": build_card_body()})

    def inspect_home(self):
        body = {"propertyId": self.let.property_id, "type": "midTerm", "items": [build_item()]}
        self.send_request(self.let.landlord, "POST", "/inspections", body)
        self.change_newest_record("/inspections", ["finalise"])

    def run_until(self, deadline):
        writes = [self.report_repair, self.edit_property, self.serve_notice, self.inspect_home]
        actions = [
            *[self.read_list] * 10,
            *[self.send_message] * 3,
            self.pay_for_reference,
            *writes,
        ]
        for _ in range(MAX_ACTION_COUNT_PER_CLIENT):
            if time.monotonic() > deadline:
                return
            self.random.choice(actions)()


@pytest.fixture(scope="module")
def deployment(tmp_path_factory):
    with create_deployment(tmp_path_factory.mktemp("deployment")) as deployment:
        deployment.start_all_processes(web_process_count=2)
        yield deployment


@pytest.fixture(scope="module")
def clients(deployment):
    lets = [records.create_let(deployment) for _ in range(LET_COUNT)]
    clients = [LoadClient(lets[index % LET_COUNT], index) for index in range(CLIENT_COUNT)]
    deadline = time.monotonic() + DURATION_SECONDS
    with ThreadPoolExecutor(CLIENT_COUNT) as executor:
        list(executor.map(lambda client: client.run_until(deadline), clients))
    deployment.wait_for_jobs()
    return clients


def test_no_reply_is_a_server_error(clients):
    outcomes = sum((client.outcomes for client in clients), Counter())
    print(outcomes)

    assert max(status_code for status_code, _ in outcomes) < 500, outcomes


def test_every_acknowledged_message_is_stored_once(clients):
    expected_bodies = [body for client in clients for body in client.message_bodies]

    bodies = [
        body for client in clients[:LET_COUNT] for body in records.list_message_bodies(client.let)
    ]

    assert sorted(bodies) == sorted(expected_bodies)


def test_no_process_logs_an_error(clients, deployment):
    assert deployment.list_logged_errors() == []
