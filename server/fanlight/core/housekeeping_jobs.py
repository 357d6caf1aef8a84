"""Periodic maintenance of the job, broker and idempotency tables."""

from datetime import timedelta

from sqlalchemy import delete, func, or_, select, text

from fanlight.core.clock import get_now
from fanlight.core.database import db
from fanlight.core.idempotency import IdempotentReply
from fanlight.core.jobs import (
    LEASE_DURATION,
    Job,
    JobStatus,
    build_runnable_job_filter,
    publish_after_commit,
)
from fanlight.core.periodic import register_periodic_task

FINISHED_JOB_RETENTION = timedelta(days=7)
IDEMPOTENT_REPLY_RETENTION = timedelta(days=90)


@register_periodic_task(timedelta(seconds=5))
def republish_runnable_jobs() -> None:
    """Publish retries, delayed jobs, and jobs whose message or worker was lost."""
    is_unpublished = or_(Job.published_at.is_(None), Job.published_at < func.now() - LEASE_DURATION)
    statement = (
        select(Job)
        .where(build_runnable_job_filter(), is_unpublished)
        .order_by(Job.due_at)
        .limit(200)
        .with_for_update(skip_locked=True)
    )
    for job in db.session.scalars(statement):
        publish_after_commit(job)


@register_periodic_task()
def purge_consumed_messages() -> None:
    """Delete consumed Celery messages, which the PostgreSQL transport only marks as invisible."""
    db.session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))


@register_periodic_task(timedelta(minutes=30))
def purge_finished_work() -> None:
    now = get_now()
    db.session.execute(
        delete(Job).where(
            Job.status != JobStatus.PENDING, Job.due_at < now - FINISHED_JOB_RETENTION
        )
    )
    db.session.execute(
        delete(IdempotentReply).where(IdempotentReply.created_at < now - IDEMPOTENT_REPLY_RETENTION)
    )
