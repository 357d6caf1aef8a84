"""Processes and PostgreSQL stop under continuous writes. Leases and backoff run in real time."""

import signal
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing

import pytest

from tests.factories.agreements import build_signature
from tests.faults.support import records
from tests.faults.support.deployment import create_deployment
from tests.faults.support.http_client import HttpClient
from tests.faults.support.processes import wait_until
from tests.faults.support.servers import run_postgresql_cluster
from tests.faults.support.traffic import run_writers, wait_for_progress
from tests.support.sockets import RecordingSocket

INTERRUPTION_COUNT = 3


@pytest.fixture(scope="module")
def cluster(tmp_path_factory):
    with run_postgresql_cluster(tmp_path_factory.mktemp("cluster")) as cluster:
        yield cluster


@pytest.fixture(scope="module")
def deployment(tmp_path_factory, cluster):
    with create_deployment(tmp_path_factory.mktemp("deployment"), cluster.url) as deployment:
        deployment.start_all_processes(web_process_count=2)
        yield deployment


def assert_writes_survive_interruptions(deployment, interrupt):
    with run_writers(deployment) as writers:
        for _ in range(INTERRUPTION_COUNT):
            wait_for_progress(writers)
            interrupt()
        wait_for_progress(writers)
    deployment.wait_for_jobs()

    for writer in writers:
        writer.assert_each_write_took_effect_once()
    assert deployment.fetch_values("SELECT name FROM jobs WHERE status = 'failed'") == []


def test_nothing_is_lost_when_processes_are_killed(deployment):
    def kill_processes():
        deployment.web_server.kill_children()
        for process in (deployment.worker, deployment.beat):
            process.kill()
            process.start()

    assert_writes_survive_interruptions(deployment, kill_processes)


# PostgreSQL's fast shutdown, and its immediate shutdown, which is followed by crash recovery.
@pytest.mark.parametrize("signal_number", [signal.SIGINT, signal.SIGQUIT], ids=["fast", "crash"])
def test_nothing_is_lost_when_postgresql_restarts(deployment, cluster, signal_number):
    def restart_cluster():
        cluster.stop(signal_number)
        cluster.start()

    assert_writes_survive_interruptions(deployment, restart_cluster)


def test_notice_and_signature_take_effect_once_after_postgresql_crashes(deployment, cluster):
    let, draft_let = records.create_let(deployment), records.create_let(deployment, is_signed=False)
    agreement = records.send_agreement(draft_let)
    agreement_path = f"/agreements/{agreement['id']}"
    writes = [
        (let.landlord, "/rent-notices", records.build_earliest_notice_body(let)),
        (draft_let.tenant, f"{agreement_path}/sign", build_signature(agreement)),
    ]
    deployment.wait_for_jobs()

    with ThreadPoolExecutor(len(writes)) as executor:
        with deployment.block_commits():
            results = executor.map(lambda write: HttpClient.post_until_acknowledged(*write), writes)
            wait_until(lambda: deployment.count_blocked_connections() >= len(writes))
            cluster.stop(signal.SIGQUIT)
        cluster.start()
        notice, _ = results
    deployment.wait_for_jobs()

    event_types = [event["type"] for event in draft_let.landlord.get(agreement_path)["timeline"]]
    assert event_types.count("agreementSignatureAdded") == 1
    assert [item["id"] for item in let.landlord.list_items("/rent-notices")] == [notice["id"]]
    assert len(deployment.smtp_server.list_messages(let.tenant_email, records.NOTICE_SUBJECT)) == 1


def test_api_reports_503_while_postgresql_is_down(deployment, cluster):
    cluster.stop(signal.SIGINT)
    response = HttpClient(deployment.web_server.url).send_request("GET", "/health")
    cluster.start()
    wait_until(deployment.web_server.is_healthy)

    assert (response.status_code, response.json()["error"]["code"]) == (503, "databaseUnavailable")


def test_open_socket_resumes_after_postgresql_restarts(deployment, cluster):
    let = records.create_let(deployment)

    with closing(RecordingSocket(deployment.web_server.url, let.tenant.token)) as socket:
        socket.discard_events()
        cluster.stop(signal.SIGINT)
        cluster.start()
        socket.wait_for_event("sync.required")
        message = let.landlord.post_until_acknowledged(let.messages_path, {"body": "Hello"})

        assert socket.wait_for_event("message.new")["id"] == message["id"]


def test_each_process_exits_cleanly_on_sigterm(deployment):
    exit_statuses = [process.stop() for process in deployment.processes]
    for process in deployment.processes:
        process.start()
    wait_until(deployment.web_server.is_healthy)

    assert exit_statuses == [0, 0, 0]
