"""Durable background jobs. The row is the job; the Celery message only carries its id."""

import logging
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from typing import Any, TypeVar
from uuid import UUID, uuid4

from flask import current_app, g
from sqlalchemy import ColumnElement, Index, and_, func, or_, select, text, update
from sqlalchemy.orm import Mapped, mapped_column

from fanlight.core.clock import get_now
from fanlight.core.database import (
    JsonObject,
    Record,
    call_after_commit,
    commit_transaction,
    db,
    rollback_transaction,
)
from fanlight.core.deferred_writes import defer_insert

logger = logging.getLogger(__name__)

Handler = TypeVar("Handler", bound=Callable[..., None])

RUN_JOB_TASK_NAME = "run_job"
PUBLISH_JOBS_TASK_NAME = "publish_jobs"
LEASE_DURATION = timedelta(seconds=30)
FIRST_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(minutes=15)
# Ends a job that kills its worker, for example by exhausting memory, and so never raises.
MAX_ATTEMPT_COUNT = 200


class JobStatus(StrEnum):
    PENDING = "pending"
    COMPLETED = "completed"
    FAILED = "failed"


class Job(Record):
    """`due_at` follows the injected clock; the lease and `published_at` follow the database's."""

    __tablename__ = "jobs"
    __table_args__ = (Index(None, "due_at", postgresql_where=text("status = 'pending'")),)

    name: Mapped[str]
    record_id: Mapped[UUID]
    arguments: Mapped[JsonObject]
    status: Mapped[JobStatus] = mapped_column(default=JobStatus.PENDING)
    due_at: Mapped[datetime]
    retry_deadline_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(default=0)
    published_at: Mapped[datetime | None]
    lease_expires_at: Mapped[datetime | None]


@dataclass(frozen=True)
class JobDefinition:
    handler: Callable[..., None]
    failure_handler: Callable[[UUID], None] | None


JOB_DEFINITIONS: dict[str, JobDefinition] = {}


def register_job(
    name: str, *, on_failure: Callable[[UUID], None] | None = None
) -> Callable[[Handler], Handler]:
    """Register the idempotent `handler(record_id, **arguments)` of the jobs called `name`.

    An exception rolls the handler back and schedules a retry. When an attempt fails at or after
    the job's deadline, `on_failure(record_id)` runs instead.
    """

    def register_handler(handler: Handler) -> Handler:
        JOB_DEFINITIONS[name] = JobDefinition(handler, on_failure)
        return handler

    return register_handler


def enqueue_job(
    name: str,
    record_id: UUID,
    arguments: dict[str, Any] | None = None,
    *,
    delay: timedelta = timedelta(0),
    retry_period: timedelta = timedelta(hours=24),
) -> None:
    """Insert a job in the current transaction, and publish its id after the commit."""
    if name not in JOB_DEFINITIONS:
        raise KeyError(f"No handler is registered for job {name!r}")
    due_at = get_now() + delay
    job = Job(
        id=uuid4(),
        name=name,
        record_id=record_id,
        arguments=arguments or {},
        due_at=due_at,
        retry_deadline_at=due_at + retry_period,
    )
    if not delay:
        # PostgreSQL reads the timestamp "now" as the start of the transaction.
        job.published_at = "now"  # type: ignore[assignment]
        call_after_commit(publish_jobs, job.id)
    defer_insert(job)


def publish_after_commit(job: Job) -> None:
    job.published_at = func.now()
    call_after_commit(publish_jobs, job.id)


def publish_jobs(job_ids: Sequence[UUID]) -> None:
    """Send one message. For several jobs a worker sends one each, so that they run in parallel."""
    task_name = RUN_JOB_TASK_NAME if len(job_ids) == 1 else PUBLISH_JOBS_TASK_NAME
    current_app.extensions["celery"].send_task(task_name, [str(job_id) for job_id in job_ids])


def build_runnable_job_filter() -> ColumnElement[bool]:
    return and_(
        Job.status == JobStatus.PENDING,
        Job.due_at <= get_now(),
        or_(Job.lease_expires_at.is_(None), Job.lease_expires_at < func.now()),
    )


def run_job(job_id: UUID) -> None:
    """Run the job, unless it is finished, not yet due or running elsewhere."""
    if not lease_job(job_id):
        return
    # The row lock protects a handler that outlasts its lease, and ends if the worker is killed.
    job = db.session.get_one(Job, job_id, with_for_update=True, populate_existing=True)
    if job.status != JobStatus.PENDING:
        rollback_transaction()
        return
    log_fields = {"jobId": str(job_id), "jobName": job.name, "attemptCount": job.attempt_count}
    g.job_id = job_id
    try:
        if job.attempt_count > MAX_ATTEMPT_COUNT and get_now() >= job.retry_deadline_at:
            raise RuntimeError(
                f"Job {job_id} is past its deadline, after {job.attempt_count} leases"
            )
        JOB_DEFINITIONS[job.name].handler(job.record_id, **job.arguments)
        finish_job(job, JobStatus.COMPLETED)
        commit_transaction()
        logger.info("Job finished", extra={"fields": log_fields})
    except Exception:
        rollback_transaction()
        logger.exception("Job failed", extra={"fields": log_fields})
        handle_failed_attempt(db.session.get_one(Job, job_id, with_for_update=True))


def lease_job(job_id: UUID) -> bool:
    runnable_id = (
        select(Job.id)
        .where(Job.id == job_id, build_runnable_job_filter())
        .with_for_update(skip_locked=True)
        .scalar_subquery()
    )
    leased_id = db.session.scalar(
        update(Job)
        .where(Job.id == runnable_id)
        .values(lease_expires_at=func.now() + LEASE_DURATION, attempt_count=Job.attempt_count + 1)
        .returning(Job.id)
    )
    commit_transaction()
    return leased_id is not None


def handle_failed_attempt(job: Job) -> None:
    """Commit a retry of the locked `job` or, from its deadline, its failure."""
    now = get_now()
    if now < job.retry_deadline_at:
        delay = min(FIRST_RETRY_DELAY * 2 ** min(job.attempt_count - 1, 10), MAX_RETRY_DELAY)
        schedule_retry(job, min(now + delay, job.retry_deadline_at))
    else:
        fail_job(job)


def fail_job(job: Job) -> None:
    """If the failure handler raises, the job stays pending, since its record is not yet updated."""
    job_id, definition = job.id, JOB_DEFINITIONS.get(job.name)
    try:
        if definition is not None and definition.failure_handler is not None:
            definition.failure_handler(job.record_id)
        finish_job(job, JobStatus.FAILED)
        commit_transaction()
    except Exception:
        rollback_transaction()
        logger.exception("Job failure handler failed", extra={"fields": {"jobId": str(job_id)}})
        job = db.session.get_one(Job, job_id, with_for_update=True)
        schedule_retry(job, get_now() + MAX_RETRY_DELAY)


def schedule_retry(job: Job, due_at: datetime) -> None:
    job.due_at = due_at
    job.lease_expires_at = job.published_at = None
    commit_transaction()


def finish_job(job: Job, status: JobStatus) -> None:
    job.status = status
    job.lease_expires_at = None
    # The arguments may hold personal data.
    job.arguments = {}


def find_runnable_job_id() -> UUID | None:
    return db.session.scalar(
        select(Job.id)
        .where(build_runnable_job_filter())
        .order_by(Job.due_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def run_due_jobs() -> None:
    """Run jobs in this process until none is runnable, including those that they enqueue."""
    while (job_id := find_runnable_job_id()) is not None:
        run_job(job_id)
    commit_transaction()
