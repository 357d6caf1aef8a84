"""Routes that read and control the stand-ins."""

import time
from datetime import UTC
from typing import Any

from flask import Blueprint, request
from marshmallow import fields
from sqlalchemy import exists, func, select
from webargs.flaskparser import parser

from dev.demo_data.accounts import DEMO_ACCOUNTS
from dev.stand_ins import clock, inbox, payment_gateway, referencing_provider
from fanlight.core.access import allow_anonymous
from fanlight.core.clock import get_now
from fanlight.core.database import commit_transaction, db
from fanlight.core.jobs import Job, JobStatus, run_due_jobs
from fanlight.core.periodic import run_periodic_tasks

blueprint = Blueprint("dev", __name__, url_prefix="/dev")


@blueprint.get("/mail")
@allow_anonymous
def list_mail() -> dict[str, Any]:
    return {"items": inbox.list_messages(request.args.get("to"))}


@blueprint.get("/demo-accounts")
@allow_anonymous
def list_demo_accounts() -> dict[str, Any]:
    return {"items": DEMO_ACCOUNTS}


@blueprint.get("/payments/charges")
@allow_anonymous
def list_charges() -> dict[str, Any]:
    return {"items": payment_gateway.list_charges()}


@blueprint.get("/referencing/submissions")
@allow_anonymous
def list_submissions() -> dict[str, Any]:
    return {"items": referencing_provider.submissions.list_items()}


@blueprint.put("/referencing")
@allow_anonymous
def set_provider_reachability() -> dict[str, Any]:
    body = parser.parse({"isReachable": fields.Boolean(required=True)}, request, location="json")
    referencing_provider.set_reachable(body["isReachable"])
    return dict(body)


@blueprint.put("/clock")
@allow_anonymous
def move_clock() -> dict[str, Any]:
    now_field = fields.AwareDateTime(default_timezone=UTC, load_default=None)
    clock.move_to(parser.parse({"now": now_field}, request, location="json")["now"])
    return {"now": get_now().isoformat()}


@blueprint.post("/jobs/run")
@allow_anonymous
def run_jobs() -> dict[str, Any]:
    """Run the periodic tasks, and return when no job is due or running."""
    wait_for_jobs()
    run_periodic_tasks()
    wait_for_jobs()
    return {}


def wait_for_jobs() -> None:
    run_due_jobs()
    while has_unfinished_job():
        time.sleep(0.05)
        run_due_jobs()


def has_unfinished_job() -> bool:
    is_due_or_running = (Job.due_at <= get_now()) | (Job.lease_expires_at > func.now())
    has_job = db.session.scalar(
        select(exists().where(Job.status == JobStatus.PENDING, is_due_or_running))
    )
    commit_transaction()
    return bool(has_job)
