from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import delete, select, update

from fanlight.accounts.models import Invite, InviteStatus, Supplier, SupplierApproval
from fanlight.core.access import Actor, Role
from fanlight.core.database import db
from fanlight.core.records import add_record, get_visible_record, update_record
from fanlight.marketplace.models import ServiceOffering
from fanlight.marketplace.permissions import build_own_approval_filter


def update_supplier(actor: Actor, changes: Mapping[str, Any]) -> None:
    supplier = db.session.get_one(Supplier, actor.supplier_id)
    areas = sorted(set(changes.get("coverage_areas", supplier.coverage_areas)))
    update_record(supplier, {**changes, "coverage_areas": areas})


def create_offering(actor: Actor, body: Mapping[str, Any]) -> ServiceOffering:
    supplier = db.session.get_one(Supplier, actor.supplier_id)
    return add_record(ServiceOffering(supplier=supplier, **body))


def withdraw_own_approval(actor: Actor, supplier_id: UUID) -> None:
    own_supplier_ids = select(SupplierApproval.supplier_id).where(build_own_approval_filter(actor))
    get_visible_record(Supplier, supplier_id, Supplier.id.in_(own_supplier_ids))
    approvals = delete(SupplierApproval).filter_by(supplier_id=supplier_id)
    db.session.execute(approvals.where(build_own_approval_filter(actor)))


def withdraw_all_approvals(supplier: Supplier, email: str) -> None:
    """Also revoke the pending invites to `email`, as accepting one would approve it again."""
    supplier.approved = False
    db.session.execute(delete(SupplierApproval).filter_by(supplier_id=supplier.id))
    invites = update(Invite).filter_by(email=email, role=Role.SUPPLIER, status=InviteStatus.PENDING)
    db.session.execute(invites.values(status=InviteStatus.REVOKED))
