from collections.abc import Mapping
from typing import Any

from sqlalchemy import ScalarSelect, func, literal, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from fanlight.agreements.models import Agreement, AgreementStatus, AgreementVersion
from fanlight.core.access import Actor
from fanlight.core.audit import AuditEvent, get_timeline, select_events
from fanlight.core.clock import get_today
from fanlight.core.database import JsonObject, db
from fanlight.core.pagination import Page, fetch_page
from fanlight.rent_notices import rules
from fanlight.rent_notices.form import Charge, Form, ServiceMethod
from fanlight.rent_notices.form_schemas import FORM_SNAPSHOT_SCHEMA
from fanlight.rent_notices.models import RentChange, RentNotice, RentNoticeRecipient
from fanlight.rent_notices.permissions import build_notice_filter
from fanlight.rent_notices.schemas import RentNoticeSummarySchema
from fanlight.rent_notices.services import proposals
from fanlight.rent_notices.services.rent_changes import has_ended
from fanlight.rent_notices.services.responses import find_own_recipient, get_available_actions
from fanlight.tenancies.models import Tenancy
from fanlight.tenancies.queries import build_tenancy_search_filter
from fanlight.tenancies.services.endings import is_assured
from fanlight.tenancies.services.events import format_home_name

SUMMARY_FIELD_NAMES = tuple(RentNoticeSummarySchema().fields)
NOTE_SEPARATOR = "\n\n"


def list_notices(actor: Actor, query: Mapping[str, Any]) -> Page:
    filters = {name: query[name] for name in query.keys() & {"property_id", "tenancy_id", "status"}}
    statement = (
        select(RentNotice, select_tenant_note(actor).label("tenant_note"))
        .filter_by(**filters)
        .where(build_notice_filter(actor))
    )
    if query.get("search"):
        statement = statement.where(
            build_tenancy_search_filter(
                RentNotice.property_id, RentNotice.tenancy_id, query["search"]
            )
        )
    if "is_open" in query:
        is_open = RentNotice.closed_at.is_(None)
        statement = statement.where(is_open if query["is_open"] else ~is_open)
    page = fetch_page(statement, query, [RentNotice.created_at, RentNotice.id])
    page["items"] = [
        {**get_summary(row["RentNotice"]), "tenant_note": row["tenant_note"]}
        for row in page["items"]
    ]
    return page


def select_tenant_note(actor: Actor) -> ScalarSelect[Any]:
    """Select the notes on `RentNotice` that `actor` may read, joined in the tenants' order."""
    separator = aggregate_order_by(literal(NOTE_SEPARATOR), RentNoticeRecipient.position)
    notes = select(func.string_agg(RentNoticeRecipient.note, separator)).where(
        RentNoticeRecipient.notice_id == RentNotice.id
    )
    if not actor.is_manager:
        notes = notes.where(RentNoticeRecipient.contact_id.in_(actor.contact_ids))
    return notes.scalar_subquery()


def get_summary(notice: RentNotice) -> JsonObject:
    return {name: getattr(notice, name) for name in SUMMARY_FIELD_NAMES}


def get_notice_detail(actor: Actor, notice: RentNotice) -> JsonObject:
    """Return the values of `RentNoticeSchema` for a notice with its relationships loaded."""
    own_recipient = find_own_recipient(notice, actor)
    recipients = [
        _describe_recipient(item, actor, is_caller=item is own_recipient)
        for item in notice.recipients
    ]
    return {
        **get_summary(notice),
        "home_name": format_home_name(notice.tenancy),
        "emailed_at": notice.emailed_at,
        "tenant_note": NOTE_SEPARATOR.join(item["note"] for item in recipients if item["note"])
        or None,
        "recipients": recipients,
        "actions": get_available_actions(notice, actor),
        "timeline": get_timeline(notice.id, actor),
    }


def get_rent_history(tenancy: Tenancy) -> JsonObject:
    """Return the values of `RentHistorySchema`."""
    notices = db.session.scalars(
        select(RentNotice).filter_by(tenancy_id=tenancy.id).order_by(RentNotice.created_at.desc())
    ).all()
    changes = select(RentChange).filter_by(tenancy_id=tenancy.id)
    corrections = select_events(
        AuditEvent.record_id == tenancy.id, AuditEvent.type == "rentCorrected"
    )
    can_serve = is_assured(tenancy) and not has_ended(tenancy)
    earliest_effective_date = None
    if can_serve and not any(notice.is_open for notice in notices):
        schedule = proposals.build_schedule(tenancy)
        earliest_effective_date = rules.find_earliest_effective_date(schedule, get_today())
    return {
        "notices": notices,
        "changes": db.session.scalars(changes.order_by(RentChange.start_date.desc())).all(),
        "corrections": db.session.execute(corrections.order_by(AuditEvent.created_at.desc())).all(),
        "earliest_effective_date": earliest_effective_date,
    }


def get_notice_defaults(tenancy: Tenancy) -> JsonObject:
    """Return the values of `RentNoticeDefaultsSchema`."""
    return {
        "service_options": [_describe_service_option(tenancy, method) for method in ServiceMethod],
        "open_notice_id": proposals.get_open_notice_id(tenancy.id),
        "is_increase_history_editable": proposals.is_increase_history_editable(tenancy),
        "erased_parties": proposals.get_erased_parties(tenancy),
        "joint_landlord_names": get_joint_landlord_names(tenancy),
        "charges": _get_current_charges(tenancy),
    }


def get_joint_landlord_names(tenancy: Tenancy) -> list[str]:
    """Return the other landlords on the previous notice, or failing that the signed agreement."""
    previous_form = _get_previous_form(tenancy)
    if previous_form is not None:
        return previous_form.joint_landlord_names
    version = db.session.scalar(
        select(AgreementVersion)
        .join(Agreement)
        .where(
            Agreement.tenancy_id == tenancy.id,
            Agreement.status == AgreementStatus.SIGNED,
            AgreementVersion.number == Agreement.version_number,
        )
    )
    return version.terms.options.joint_landlord_names if version else []


def _get_previous_form(tenancy: Tenancy) -> Form | None:
    snapshot = db.session.scalar(
        select(RentNotice.form_snapshot)
        .filter_by(tenancy_id=tenancy.id)
        .order_by(RentNotice.created_at.desc())
        .limit(1)
    )
    return FORM_SNAPSHOT_SCHEMA.load(snapshot) if snapshot else None


def _get_current_charges(tenancy: Tenancy) -> list[Charge]:
    """Return the previous notice's charges. If its rent began, its proposed ones now exist."""
    form = _get_previous_form(tenancy)
    if form is None:
        return []
    if form.last_increase_date == tenancy.last_rent_increase_date:
        return form.charges
    return [
        Charge(
            type=item.type, existing_pence=item.proposed_pence, proposed_pence=item.proposed_pence
        )
        for item in form.charges
    ]


def _describe_service_option(tenancy: Tenancy, method: ServiceMethod) -> JsonObject:
    served_date = rules.calculate_earliest_served_date(method, get_today())
    schedule = proposals.build_schedule(tenancy)
    is_email = method is ServiceMethod.EMAIL
    return {
        "method": method,
        "violations": proposals.find_email_violations(tenancy) if is_email else [],
        "earliest_served_date": served_date,
        "earliest_effective_date": rules.find_earliest_effective_date(schedule, served_date),
    }


def _describe_recipient(
    recipient: RentNoticeRecipient, actor: Actor, *, is_caller: bool
) -> JsonObject:
    is_disclosed = actor.is_manager or is_caller
    return {
        "contact_id": recipient.contact_id,
        "name": recipient.contact.name,
        "is_caller": is_caller,
        "email": recipient.email if is_disclosed else None,
        "emailed_at": recipient.emailed_at,
        "response": recipient.response,
        "responded_at": recipient.responded_at,
        "note": recipient.note if is_disclosed else None,
    }
