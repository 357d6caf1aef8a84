from tests.faults.support import records
from tests.faults.support.processes import wait_until


def wait_for_service(deployment, let, notice):
    """Return the notice's emails, once it has been served and no job remains."""

    def is_served():
        deployment.expire_job_timers()
        return let.landlord.get(f"/rent-notices/{notice['id']}")["emailedAt"]

    wait_until(is_served)
    deployment.wait_for_jobs()
    return deployment.smtp_server.list_messages(let.tenant_email, records.NOTICE_SUBJECT)


def test_notice_is_emailed_once_after_its_worker_is_killed(deployment):
    let, smtp_server = records.create_let(deployment), deployment.smtp_server
    deployment.wait_for_jobs()
    smtp_server.stalled_recipient = let.tenant_email
    notice = let.landlord.post("/rent-notices", records.build_earliest_notice_body(let))
    wait_until(lambda: smtp_server.stalled_session_count)

    deployment.worker.kill()
    smtp_server.stalled_recipient = None
    deployment.worker.start()

    assert len(wait_for_service(deployment, let, notice)) == 1


def test_notice_is_emailed_once_after_an_smtp_outage(deployment):
    let = records.create_let(deployment)
    deployment.wait_for_jobs()

    deployment.smtp_server.stop()
    notice = let.landlord.post("/rent-notices", records.build_earliest_notice_body(let))
    wait_until(lambda: "ConnectionRefusedError" in deployment.worker.log_path.read_text())
    deployment.smtp_server.start()

    assert len(wait_for_service(deployment, let, notice)) == 1
