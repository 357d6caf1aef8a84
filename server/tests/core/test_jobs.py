from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select, update

from fanlight.core.database import commit_transaction, db, rollback_transaction
from fanlight.core.jobs import (
    JOB_DEFINITIONS,
    MAX_ATTEMPT_COUNT,
    Job,
    JobDefinition,
    enqueue_job,
    lease_job,
    run_due_jobs,
    run_job,
)
from tests.support.client import run_jobs


class RecordingHandler:
    def __init__(self):
        self.call_count = 0
        self.failure_count = 0
        self.error = None
        self.failure_error = None

    def handle_job(self, _record_id, **_arguments):
        self.call_count += 1
        if self.error:
            raise self.error

    def handle_failure(self, _record_id):
        self.failure_count += 1
        if self.failure_error:
            raise self.failure_error


@pytest.fixture
def handler(app, monkeypatch):
    handler = RecordingHandler()
    monkeypatch.setitem(
        JOB_DEFINITIONS, "test", JobDefinition(handler.handle_job, handler.handle_failure)
    )
    return handler


def create_job(**options):
    enqueue_job("test", uuid4(), **options)
    commit_transaction()
    return db.session.scalar(select(Job.id))


def test_job_delivered_twice_runs_once(handler):
    job_id = create_job()
    run_job(job_id)
    run_job(job_id)

    assert handler.call_count == 1


def test_jobs_of_a_transaction_share_a_message_that_a_worker_splits(app, handler, monkeypatch):
    celery_app = app.extensions["celery"]
    messages = []
    monkeypatch.setattr(celery_app, "send_task", lambda *message: messages.append(message))
    for _ in range(3):
        enqueue_job("test", uuid4())
    commit_transaction()

    [(task_name, job_ids)] = messages
    celery_app.tasks[task_name](*job_ids)
    for task_name, arguments in messages[1:]:
        celery_app.tasks[task_name](*arguments)

    assert (len(messages), handler.call_count) == (4, 3)


def test_job_without_a_registered_handler_fails_at_its_deadline(handler, monkeypatch):
    job_id = create_job(retry_period=timedelta(0))
    monkeypatch.delitem(JOB_DEFINITIONS, "test")

    run_job(job_id)

    assert db.session.scalar(select(Job.status)) == "failed"


def test_rollback_discards_the_job(handler):
    enqueue_job("test", uuid4())
    rollback_transaction()
    run_jobs()

    assert handler.call_count == 0


def test_delayed_job_does_not_run_early(handler):
    run_job(create_job(delay=timedelta(hours=1)))

    assert handler.call_count == 0


def test_failed_attempt_is_retried_later(handler, clock):
    handler.error = ConnectionError()
    run_job(create_job())
    clock.advance(minutes=1)
    run_jobs()

    assert (handler.call_count, handler.failure_count) == (2, 0)


def test_failure_handler_runs_once_after_the_retry_deadline(handler, clock):
    handler.error = ConnectionError()
    run_job(create_job())
    for _ in range(2):
        clock.advance(hours=24)
        run_jobs()

    assert handler.failure_count == 1


@pytest.mark.parametrize(("elapsed_minutes", "expected_failure_count"), [(14, 1), (15, 2)])
def test_failure_handler_that_raises_is_retried_after_15_minutes(
    handler, clock, elapsed_minutes, expected_failure_count
):
    handler.error = handler.failure_error = ConnectionError()
    run_job(create_job(retry_period=timedelta(0)))

    clock.advance(minutes=elapsed_minutes)
    run_jobs()

    assert handler.failure_count == expected_failure_count


def test_leased_job_is_not_run_by_another_worker(handler):
    job_id = create_job()
    lease_job(job_id)
    run_job(job_id)

    assert handler.call_count == 0


def test_job_of_a_killed_worker_runs_when_its_lease_expires(handler):
    lease_job(create_job())
    db.session.execute(update(Job).values(lease_expires_at=func.now() - timedelta(seconds=1)))
    run_jobs()

    assert handler.call_count == 1


def test_completed_job_keeps_no_arguments(handler):
    run_job(create_job(arguments={"name": "Sam"}))

    assert db.session.scalar(select(Job.arguments)) == {}


def test_job_that_always_kills_its_worker_fails_at_its_deadline(handler, clock):
    job_id = create_job()
    db.session.execute(update(Job).values(attempt_count=MAX_ATTEMPT_COUNT))
    clock.advance(hours=25)

    run_job(job_id)

    assert (handler.call_count, handler.failure_count) == (0, 1)


def test_running_due_jobs_includes_those_that_they_enqueue(handler, monkeypatch):
    definition = JobDefinition(lambda record_id: enqueue_job("test", record_id), None)
    monkeypatch.setitem(JOB_DEFINITIONS, "parent", definition)
    enqueue_job("parent", uuid4())

    run_due_jobs()

    assert handler.call_count == 1
