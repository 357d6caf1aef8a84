"""Two API instances and two workers share one Redis server, as on several hosts."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import closing

import pytest

from tests.faults.support import records
from tests.faults.support.deployment import create_deployment
from tests.faults.support.http_client import HttpClient
from tests.faults.support.processes import wait_until
from tests.faults.support.servers import run_redis_server
from tests.support.sockets import RecordingSocket

JOB_COUNT = 40


@pytest.fixture(scope="module")
def redis_server(tmp_path_factory):
    with run_redis_server(tmp_path_factory.mktemp("redis")) as server:
        yield server


@pytest.fixture(scope="module")
def deployment(tmp_path_factory, redis_server):
    directory = tmp_path_factory.mktemp("deployment")
    with create_deployment(directory, REDIS_URL=redis_server.url) as deployment:
        deployment.second_web_server = deployment.start_web_server()
        deployment.second_worker = deployment.start_worker()
        deployment.start_all_processes()
        wait_until(deployment.second_web_server.is_healthy)
        yield deployment


@pytest.fixture
def let(deployment):
    return records.create_let(deployment)


@pytest.fixture
def tenant_socket(deployment, let):
    """A socket on the second instance. The clients of `let` call the first."""
    with closing(RecordingSocket(deployment.second_web_server.url, let.tenant.token)) as socket:
        yield socket


def request_codes(deployment):
    """Start `JOB_COUNT` email jobs through both instances, and return their recipients."""
    emails = [records.generate_email() for _ in range(JOB_COUNT)]
    urls = [deployment.web_server.url, deployment.second_web_server.url] * (JOB_COUNT // 2)
    with ThreadPoolExecutor(JOB_COUNT) as executor:
        list(executor.map(records.request_code, urls, emails))
    return emails


def count_emails(deployment, recipients):
    deployment.wait_for_jobs()
    return [len(deployment.smtp_server.list_messages(recipient)) for recipient in recipients]


def test_message_reaches_a_socket_on_the_other_instance(let, tenant_socket):
    message = let.landlord.post(let.messages_path, {"body": "Hello"})

    assert tenant_socket.wait_for_event("message.new")["id"] == message["id"]


def test_event_of_a_worker_reaches_a_socket(let, tenant_socket):
    let.landlord.post("/rent-notices", records.build_earliest_notice_body(let))

    notification_id = tenant_socket.wait_for_event("notification.new")["id"]

    assert let.tenant.get(f"/notifications/{notification_id}")["kind"] == "rentNoticeServed"


def test_sign_out_disconnects_a_socket_on_the_other_instance(let, tenant_socket):
    let.tenant.send_request("POST", "/auth/sign-out")

    assert tenant_socket.wait_for_event("disconnect") is None


def test_duplicate_sent_to_the_other_instance_has_no_effect(deployment, let):
    clients = [let.tenant, HttpClient(deployment.second_web_server.url, let.tenant.token)]

    with ThreadPoolExecutor() as executor:
        for client in clients:
            executor.submit(client.post_with_key, let.messages_path, {"body": "Hello"}, "key")

    assert records.list_message_bodies(let) == ["Hello"]


def test_two_workers_run_each_job_once(deployment):
    assert count_emails(deployment, request_codes(deployment)) == [1] * JOB_COUNT


def test_one_worker_takes_over_from_a_killed_one(deployment):
    deployment.wait_for_jobs()
    deployment.second_worker.kill()

    email_counts = count_emails(deployment, request_codes(deployment))
    deployment.second_worker.start()

    assert email_counts == [1] * JOB_COUNT


def test_jobs_accepted_during_a_redis_outage_run_after_it(deployment, redis_server):
    deployment.wait_for_jobs()
    redis_server.kill()
    recipients = request_codes(deployment)
    redis_server.start()

    assert count_emails(deployment, recipients) == [1] * JOB_COUNT


def test_open_socket_resumes_after_redis_restarts(let, tenant_socket, redis_server):
    tenant_socket.discard_events()
    redis_server.kill()
    redis_server.start()

    tenant_socket.wait_for_event("sync.required")
    message = let.landlord.post(let.messages_path, {"body": "Hello"})

    assert tenant_socket.wait_for_event("message.new")["id"] == message["id"]
