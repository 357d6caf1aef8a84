"""A job that never returns, because the SMTP server stalls for longer than the job's time limit."""

from tests.faults.support import records
from tests.faults.support.deployment import create_deployment
from tests.faults.support.processes import TIMEOUT_SECONDS, wait_until


def test_worker_exits_and_its_successor_finishes_the_job(tmp_path):
    with create_deployment(tmp_path) as deployment:
        email = deployment.smtp_server.stalled_recipient = records.generate_email()
        web_server = deployment.start_web_server()
        worker = deployment.start_worker(JOB_TIMEOUT_SECONDS="1")
        wait_until(web_server.is_healthy)
        records.request_code(web_server.url, email)

        assert worker.popen.wait(TIMEOUT_SECONDS) == 1
        assert "exceeded timeout_seconds=1" in worker.log_path.read_text()

        deployment.smtp_server.stalled_recipient = None
        deployment.expire_job_timers()
        deployment.start_worker()
        deployment.start_beat()
        deployment.wait_for_jobs()

        assert len(deployment.smtp_server.list_messages(email)) == 1
