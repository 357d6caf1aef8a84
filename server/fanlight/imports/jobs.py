from datetime import timedelta
from uuid import UUID

from flask import current_app
from sqlalchemy import update

from fanlight.accounts.models import Membership
from fanlight.accounts.sessions import find_membership_actor
from fanlight.core.access import Actor, Role
from fanlight.core.clock import get_now, get_today
from fanlight.core.database import JsonObject, acquire_transaction_lock, commit_transaction, db
from fanlight.core.errors import ApiError
from fanlight.core.jobs import register_job
from fanlight.core.periodic import register_periodic_task
from fanlight.core.realtime import emit_after_commit
from fanlight.core.records import update_record
from fanlight.imports import invites
from fanlight.imports.columns import Column
from fanlight.imports.models import ImportStatus, PortfolioImport
from fanlight.imports.planning import Plan, build_plan
from fanlight.imports.queries import load_portfolio
from fanlight.imports.reading import read_table
from fanlight.imports.services import delete_imports
from fanlight.imports.summary import summarize_plan
from fanlight.imports.writing import PortfolioWriter, analyze_imported_tables

BATCH_HOME_COUNT = 500
PURGE_INTERVAL = timedelta(minutes=30)
MAX_LIFETIME = timedelta(days=7)


def fail_import(
    import_id: UUID, code: str = "importFailed", details: JsonObject | None = None
) -> None:
    record = db.session.get(PortfolioImport, import_id)
    if record is not None:
        failure = {"code": code, "details": details or {}}
        save_changes(record, {"status": ImportStatus.FAILED, "failure": failure, "content": None})


@register_job("imports.preview", on_failure=fail_import)
def preview_import(import_id: UUID) -> None:
    record, actor = find_import(import_id, ImportStatus.PARSING)
    if record is None or actor is None:
        return
    try:
        plan = plan_import(record, actor)
    except ApiError as error:
        fail_import(import_id, error.code, error.details)
        return
    summary = summarize_plan(plan, is_agency=actor.is_agent)
    save_changes(record, {**summary, "status": ImportStatus.READY})


@register_job("imports.run", on_failure=fail_import)
def run_import(import_id: UUID) -> None:
    """Plan again, since the portfolio may have changed, and write it all in one transaction."""
    record, actor = find_import(import_id, ImportStatus.IMPORTING)
    if record is None or actor is None:
        return
    acquire_transaction_lock(f"import:{actor.agency_id or actor.user_id}")
    plan = plan_import(record, actor)
    writer = PortfolioWriter(actor)
    for index in range(0, len(plan.homes), BATCH_HOME_COUNT):
        report_progress(import_id, actor, index / len(plan.homes))
        writer.write_homes(plan.homes[index : index + BATCH_HOME_COUNT])
    if len(plan.homes) >= BATCH_HOME_COUNT:
        analyze_imported_tables()

    tenancy_ids = [tenancy.id for home in plan.homes for tenancy in home.tenancies]
    landlord_ids = list({home.landlord.id for home in plan.homes if home.landlord})
    outcome = {
        "status": ImportStatus.COMPLETED,
        "progress": 1,
        "content": None,
        "tenancy_ids": tenancy_ids,
        "landlord_ids": landlord_ids,
        "invitable_tenant_count": invites.count_invitable_tenants(tenancy_ids),
        "invitable_landlord_count": invites.count_invitable_landlords(landlord_ids),
    }
    save_changes(record, summarize_plan(plan, is_agency=actor.is_agent) | outcome)


@register_job("imports.invite")
def send_invites(import_id: UUID, role: str, offset: int) -> None:
    record, actor = find_import(import_id, ImportStatus.COMPLETED)
    if record is not None and actor is not None:
        invites.send_invite_batch(actor, record, Role(role), offset)


@register_periodic_task(PURGE_INTERVAL)
def purge_expired_imports() -> None:
    delete_imports(PortfolioImport.created_at < get_now() - MAX_LIFETIME + PURGE_INTERVAL)


def find_import(
    import_id: UUID, status: ImportStatus
) -> tuple[PortfolioImport | None, Actor | None]:
    """Return the import if it has `status`, and its uploader if they still have access."""
    record = db.session.get(PortfolioImport, import_id, populate_existing=True)
    if record is None or record.status is not status:
        return None, None
    return record, find_membership_actor(record.membership_id)


def plan_import(record: PortfolioImport, actor: Actor) -> Plan:
    assert record.content is not None
    chosen_indexes = None
    if record.chosen_indexes is not None:
        chosen_indexes = {Column(name): index for name, index in record.chosen_indexes.items()}
    portfolio = load_portfolio(actor, record.default_landlord_id)
    return build_plan(read_table(record.content), chosen_indexes, portfolio, get_today())


def save_changes(record: PortfolioImport, changes: JsonObject) -> None:
    update_record(record, changes)
    user_id = db.session.get_one(Membership, record.membership_id).user_id
    emit_after_commit([user_id], "record.updated", {"id": record.id})


def report_progress(import_id: UUID, actor: Actor, progress: float) -> None:
    """Commit `progress` in a session of its own, while the import's transaction stays open."""
    with current_app.app_context():
        db.session.execute(
            update(PortfolioImport).filter_by(id=import_id).values(progress=progress)
        )
        emit_after_commit([actor.user_id], "record.updated", {"id": import_id})
        commit_transaction()
