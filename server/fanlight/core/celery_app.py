"""The Celery application, on Redis if it is configured and otherwise on PostgreSQL."""

from typing import Any
from uuid import UUID

from celery import Celery
from flask import Flask
from kombu.transport import TRANSPORT_ALIASES

from fanlight.core.config import Config
from fanlight.core.database import build_database_url
from fanlight.core.jobs import PUBLISH_JOBS_TASK_NAME, RUN_JOB_TASK_NAME, run_job
from fanlight.core.periodic import PERIODIC_TASKS, run_periodic_task
from fanlight.core.watchdog import exit_on_timeout

RUN_PERIODIC_TASK_NAME = "run_periodic_task"


def build_broker_settings(config: Config) -> dict[str, Any]:
    if config.redis_url:
        # A request must not wait for the broker, since its job is republished from the row.
        options = {"max_retries": 0, "socket_connect_timeout": 3, "socket_timeout": 5}
        return {"broker_url": config.redis_url, "broker_transport_options": options}
    # The first part of a compound scheme selects the transport, and overrides `broker_transport`.
    TRANSPORT_ALIASES["fanlight"] = "fanlight.core.postgres_broker:PostgresTransport"
    return {
        "broker_url": build_database_url(config.database_url, "fanlight+postgresql+psycopg"),
        "broker_transport_options": {
            "max_retries": 0,
            "pool_pre_ping": True,
            "connect_args": {"connect_timeout": 5},
        },
    }


def create_celery_app(app: Flask, config: Config) -> Celery:
    celery_app = Celery("fanlight", set_as_current=False)
    celery_app.conf.update(
        **build_broker_settings(config),
        broker_connection_max_retries=None,
        worker_cancel_long_running_tasks_on_connection_loss=True,
        task_ignore_result=True,
        # After its retries run out, beat keeps a closed channel and never publishes again.
        task_publish_retry=False,
        worker_concurrency=4,
        worker_enable_remote_control=False,
        # Once a child is killed, the prefork pool hangs on PostgreSQL and can crash on Redis.
        worker_pool="threads",
        # A threaded worker at its prefetch limit stalls for seconds.
        worker_prefetch_multiplier=0,
        beat_schedule={
            name: {
                "task": RUN_PERIODIC_TASK_NAME,
                "args": [name],
                "schedule": task.interval,
                "options": {"expires": task.interval.total_seconds()},
            }
            for name, task in PERIODIC_TASKS.items()
        },
    )

    @celery_app.task(name=RUN_JOB_TASK_NAME, shared=False)
    def run_job_in_context(job_id: str) -> None:
        with exit_on_timeout(f"job {job_id}", config.job_timeout_seconds), app.app_context():
            run_job(UUID(job_id))

    @celery_app.task(name=PUBLISH_JOBS_TASK_NAME, shared=False)
    def publish_each_job(*job_ids: str) -> None:
        for job_id in job_ids:
            celery_app.send_task(RUN_JOB_TASK_NAME, [job_id])

    @celery_app.task(name=RUN_PERIODIC_TASK_NAME, shared=False)
    def run_periodic_task_in_context(name: str) -> None:
        with exit_on_timeout(name, config.job_timeout_seconds), app.app_context():
            run_periodic_task(name)

    return celery_app
