"""The production entries, started with the commands of docs/operations.md."""

import json
import os
import subprocess
import sys
from contextlib import closing, contextmanager
from uuid import uuid4

import psycopg
import requests

from dev.databases import create_missing_database, drop_database, replace_database_name
from dev.settings import DATABASE_URL, SERVER_DIRECTORY
from tests.faults.support import adapters
from tests.faults.support.http_client import HttpClient
from tests.faults.support.processes import TIMEOUT_SECONDS, Process, find_free_port, wait_until
from tests.faults.support.smtp_server import SmtpServer

CELERY_COMMAND = ("celery", "--app=fanlight.worker", "--quiet")
INHERITED_VARIABLE_PREFIXES = ("PATH", "HOME", "LANG", "PG")
# Storing its reply is a request's last statement.
CREATE_BLOCKING_TRIGGER = """
    CREATE OR REPLACE FUNCTION wait_for_test_lock() RETURNS trigger LANGUAGE plpgsql
        AS 'BEGIN PERFORM pg_advisory_xact_lock_shared(1); RETURN NEW; END';
    CREATE OR REPLACE TRIGGER wait_for_test_lock BEFORE INSERT OR UPDATE ON idempotent_replies
        FOR EACH ROW WHEN (NEW.status_code <> 0) EXECUTE FUNCTION wait_for_test_lock()
"""


class WebServer(Process):
    def __init__(self, command, log_path, **popen_options):
        self.url = f"http://127.0.0.1:{popen_options['env']['API_PORT']}"
        super().__init__(command, log_path, **popen_options)

    def is_healthy(self):
        self.require_running()
        try:
            return HttpClient(self.url).send_request("GET", "/health").ok
        except requests.ConnectionError:
            return False


class Deployment:
    """`settings` override the environment. `command_prefix` wraps each command."""

    def __init__(self, directory, database_url, *, command_prefix=(), **settings):
        self.directory = directory
        self.database_url = database_url
        self.command_prefix = command_prefix
        self.smtp_server = SmtpServer()
        self.payment_gateway = adapters.create_payment_gateway(directory)
        self.processes = []
        self.environment = {
            **{
                name: value
                for name, value in os.environ.items()
                if name.startswith(INHERITED_VARIABLE_PREFIXES)
            },
            "FLASK_SKIP_DOTENV": "1",
            "DATABASE_URL": database_url,
            "SECRET_KEY": "fault-test-secret-key-0123456789abcdef",
            "PUBLIC_URL": "https://fanlight.test",
            "FILE_STORAGE_DIRECTORY": str(directory / "files"),
            "MAIL_SERVER": "127.0.0.1",
            "MAIL_PORT": str(self.smtp_server.port),
            "MAIL_SECURITY": "none",
            "MAIL_DEFAULT_SENDER": "Fanlight <no-reply@fanlight.test>",
            "PRIVACY_CONTACT_EMAIL": "privacy@fanlight.test",
            "TRUSTED_PROXY_COUNT": "1",
            "PAYMENT_GATEWAY": f"{adapters.__name__}:create_payment_gateway",
            "REFERENCING_PROVIDER": f"{adapters.__name__}:create_referencing_provider",
            "FAKE_STATE_DIRECTORY": str(directory),
            **settings,
        }

    def __enter__(self):
        self.smtp_server.start()
        return self

    def __exit__(self, *_exception):
        for process in self.processes:
            process.kill()
        self.smtp_server.stop()

    def build_command(self, *arguments):
        return [*self.command_prefix, sys.executable, "-m", *arguments]

    def migrate_database(self):
        command = self.build_command("flask", "--app=fanlight.wsgi", "db", "upgrade")
        subprocess.run(
            command, cwd=SERVER_DIRECTORY, env=self.environment, check=True, timeout=TIMEOUT_SECONDS
        )

    def start_process(self, name, arguments, process_class=Process, **settings):
        process = process_class(
            self.build_command(*arguments),
            self.directory / f"{name}-{len(self.processes)}.log",
            cwd=SERVER_DIRECTORY,
            env=self.environment | settings,
        )
        self.processes.append(process)
        return process

    def start_web_server(self, process_count=1):
        settings = {"API_PORT": str(find_free_port()), "WEB_CONCURRENCY": str(process_count)}
        return self.start_process("web", ["gunicorn"], WebServer, **settings)

    def start_worker(self, **settings):
        return self.start_process("worker", [*CELERY_COMMAND, "worker"], **settings)

    def start_beat(self):
        schedule_option = f"--schedule={self.directory / 'beat-schedule'}"
        return self.start_process("beat", [*CELERY_COMMAND, "beat", schedule_option])

    def start_all_processes(self, web_process_count=1):
        self.web_server = self.start_web_server(web_process_count)
        self.worker = self.start_worker()
        self.beat = self.start_beat()
        wait_until(self.web_server.is_healthy)

    def fetch_values(self, statement, *parameters):
        """Return the first column of the rows of `statement`."""
        with psycopg.connect(self.database_url) as connection:
            return [row[0] for row in connection.execute(statement, parameters or None)]

    def expire_job_timers(self):
        """Make each leased or failed job runnable now, instead of after its lease or backoff."""
        self.fetch_values("""
            UPDATE jobs SET lease_expires_at = NULL, published_at = NULL, due_at = now()
            WHERE id IN (
                SELECT id FROM jobs
                WHERE status = 'pending' AND (attempt_count > 0 OR published_at IS NOT NULL)
                FOR UPDATE SKIP LOCKED
            )
            RETURNING id
        """)

    def list_unfinished_jobs(self):
        """Return the names of the pending jobs, except those that are scheduled for later."""
        return self.fetch_values(
            "SELECT name FROM jobs WHERE status = 'pending' "
            "AND (due_at <= now() OR attempt_count > 0)"
        )

    def wait_for_jobs(self):
        wait_until(lambda: not self.list_unfinished_jobs())

    def count_blocked_connections(self):
        return self.fetch_values(
            "SELECT count(*) FROM pg_stat_activity "
            "WHERE datname = current_database() AND wait_event_type = 'Lock'"
        )[0]

    @contextmanager
    def block_commits(self):
        """Stall each POST that has an Idempotency-Key after its work and before its commit."""
        with closing(psycopg.connect(self.database_url, autocommit=True)) as connection:
            connection.execute(CREATE_BLOCKING_TRIGGER)
            connection.execute("SELECT pg_advisory_lock(1)")
            yield

    def read_logs(self):
        return "".join(process.log_path.read_text() for process in self.processes)

    def list_logged_errors(self):
        return [json.loads(line) for line in self.read_logs().splitlines() if '"ERROR"' in line]


@contextmanager
def create_deployment(directory, server_url=DATABASE_URL, **options):
    """Yield a deployment with no process yet, on a new migrated database at `server_url`."""
    database_url = replace_database_name(server_url, f"fanlight_faults_{uuid4().hex[:12]}")
    create_missing_database(database_url)
    try:
        with Deployment(directory, database_url, **options) as deployment:
            deployment.migrate_database()
            yield deployment
    finally:
        drop_database(database_url)
