from typing import Any
from uuid import UUID

from flask_smorest import Blueprint
from sqlalchemy import Row, select

from fanlight.accounts import staff
from fanlight.accounts.agency_schemas import (
    AgencySchema,
    AgencyUpdateSchema,
    StaffMemberSchema,
    StaffMemberUpdateSchema,
)
from fanlight.accounts.models import Agency, User
from fanlight.core.access import AGENT_ROLES, Role, allow_roles, allow_signed_in, get_actor
from fanlight.core.database import db
from fanlight.core.pagination import Page, fetch_page
from fanlight.core.records import RecordType, get_visible_record, update_record
from fanlight.core.schemas import PageQuerySchema, build_page_schema
from fanlight.files.attachments import attach_files, authorize_files, detach_files

blueprint = Blueprint("agency", __name__)


@blueprint.get("/agency")
@allow_roles(*AGENT_ROLES)
@blueprint.response(200, AgencySchema)
def get_agency() -> Agency:
    """Return the caller's agency."""
    return db.session.get_one(Agency, get_actor().agency_id)


@blueprint.patch("/agency")
@allow_roles(Role.AGENT_ADMIN)
@blueprint.arguments(AgencyUpdateSchema)
@blueprint.response(200, AgencySchema)
def update_agency(body: dict[str, Any]) -> Agency:
    """Change the agency's details or branding. PDFs that already exist do not change."""
    actor = get_actor()
    agency = db.session.get_one(Agency, actor.agency_id, with_for_update={"key_share": True})
    logo_file_id = body.get("logo_file_id", agency.logo_file_id)
    if logo_file_id != agency.logo_file_id:
        if logo_file_id is not None:
            authorize_files(actor, [logo_file_id], mime_prefix="image/")
            attach_files([logo_file_id], RecordType.AGENCY, agency.id)
        if agency.logo_file_id is not None:
            detach_files([agency.logo_file_id], RecordType.AGENCY, agency.id)
    update_record(agency, body)
    return agency


@blueprint.get("/agency/staff")
@allow_signed_in
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(StaffMemberSchema))
def list_staff(query: dict[str, Any]) -> Page:
    """List the staff of the caller's agency, by name."""
    statement = staff.select_staff(get_actor().agency_id)
    return fetch_page(statement, query, [User.name, User.id], is_descending=False)


@blueprint.get("/agency/staff/<uuid:user_id>")
@allow_roles(*AGENT_ROLES)
@blueprint.response(200, StaffMemberSchema)
def get_staff_member(user_id: UUID) -> Row[Any]:
    statement = staff.select_staff(get_actor().agency_id)
    get_visible_record(User, user_id, User.id.in_(select(statement.subquery().c.id)))
    return db.session.execute(statement.where(User.id == user_id)).one()


@blueprint.patch("/agency/staff/<uuid:user_id>")
@allow_roles(Role.AGENT_ADMIN)
@blueprint.arguments(StaffMemberUpdateSchema)
@blueprint.response(200, StaffMemberSchema)
def update_staff_member(body: dict[str, Any], user_id: UUID) -> Row[Any] | None:
    """Make a member an admin, or an admin ordinary staff."""
    actor = get_actor()
    staff.change_staff_role(actor, staff.lock_staff_membership(actor, user_id), body["role"])
    return db.session.execute(staff.select_staff(actor.agency_id).where(User.id == user_id)).first()


@blueprint.delete("/agency/staff/<uuid:user_id>")
@allow_roles(Role.AGENT_ADMIN)
@blueprint.response(204)
def remove_staff_member(user_id: UUID) -> None:
    """Remove a member. Their next request with this agency's session is 401."""
    actor = get_actor()
    staff.remove_staff(actor, staff.lock_staff_membership(actor, user_id))
