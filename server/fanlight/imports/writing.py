"""Inserts the records of a plan in bulk, as the wizards would have created them."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import insert, text

from fanlight.accounts.models import Contact, ContactKind
from fanlight.compliance.move_in_queries import RECENT_START_PERIOD
from fanlight.core.access import Actor
from fanlight.core.audit import AuditEvent
from fanlight.core.clock import get_now, get_today
from fanlight.core.database import Base, db
from fanlight.core.formatting import format_date
from fanlight.core.records import RecordType, update_record
from fanlight.imports.cells import NO_GAS
from fanlight.imports.columns import Column
from fanlight.imports.records import (
    PROPERTY_ATTRIBUTES,
    TENANCY_ATTRIBUTES,
    TENANT_ATTRIBUTES,
    PlannedHome,
    PlannedTenancy,
    get_attributes,
)
from fanlight.messaging.models import Thread
from fanlight.messaging.threads import create_missing_threads
from fanlight.properties.models import WIZARD_STEP_COUNT, Property, PropertyStatus
from fanlight.properties.services import activate_property
from fanlight.tenancies.models import Tenancy, TenancyStatus, TenancyTenant

# In the order of their foreign keys.
MODELS = (Contact, Property, Tenancy, TenancyTenant, AuditEvent)


def analyze_imported_tables() -> None:
    """Update the planner's statistics, which would otherwise suit the portfolio's earlier size."""
    table_names = ", ".join(model.__tablename__ for model in (*MODELS, Thread))
    db.session.execute(text(f"ANALYZE {table_names}"))


class PortfolioWriter:
    def __init__(self, actor: Actor) -> None:
        self.actor = actor
        self.today = get_today()
        self.written_landlord_ids: set[UUID] = set()
        self.pending_rows: dict[type[Base], list[dict[str, Any]]] = defaultdict(list)

    def write_homes(self, homes: Sequence[PlannedHome]) -> None:
        for home in homes:
            self._add_landlord(home)
            if home.is_new:
                self._add_property(home)
            for tenancy in home.tenancies:
                self._add_tenancy(home, tenancy)
        for model in MODELS:
            if rows := self.pending_rows.pop(model, None):
                db.session.connection().execute(insert(model), rows)
        for home in homes:
            if home.is_completed_draft:
                self._complete_draft(home)
        create_missing_threads([home.id for home in homes])

    def _add_contact(self, contact_id: UUID, kind: ContactKind, **values: Any) -> None:
        owner = {
            "agency_id": self.actor.agency_id,
            "owner_user_id": None if self.actor.is_agent else self.actor.user_id,
        }
        self.pending_rows[Contact].append({"id": contact_id, "kind": kind, **owner, **values})

    def _add_landlord(self, home: PlannedHome) -> None:
        landlord = home.landlord
        if landlord and landlord.is_new and landlord.id not in self.written_landlord_ids:
            self.written_landlord_ids.add(landlord.id)
            values = {"name": landlord.name, "email": landlord.email, "phone": None}
            self._add_contact(landlord.id, ContactKind.LANDLORD, **values)

    def _build_property_values(self, home: PlannedHome) -> dict[str, Any]:
        values = get_attributes(home.values, PROPERTY_ATTRIBUTES)
        if values["gas_safety_expiry"] == NO_GAS:
            values.update(has_gas=False, gas_safety_expiry=None)
        named_landlord_id = home.landlord.id if home.landlord else None
        values["landlord_id"] = named_landlord_id if self.actor.is_agent else self.actor.contact_id
        return values

    def _add_property(self, home: PlannedHome) -> None:
        values = {"has_gas": True, **self._build_property_values(home)}
        is_active = values["landlord_id"] is not None
        values.update(
            id=home.id,
            agency_id=self.actor.agency_id,
            is_hmo=bool(values["is_hmo"]),
            status=PropertyStatus.ACTIVE if is_active else PropertyStatus.DRAFT,
            wizard_step=WIZARD_STEP_COUNT,
        )
        self.pending_rows[Property].append(values)
        if is_active:
            self._add_event(home, None, "property.added", "Property added from a spreadsheet")

    def _complete_draft(self, home: PlannedHome) -> None:
        draft = db.session.get_one(Property, home.id, with_for_update={"key_share": True})
        values = self._build_property_values(home)
        del values["address1"], values["address2"]
        update_record(draft, {name: value for name, value in values.items() if value is not None})
        activate_property(self.actor, draft)

    def _add_tenancy(self, home: PlannedHome, tenancy: PlannedTenancy) -> None:
        values = get_attributes(tenancy.values, TENANCY_ATTRIBUTES)
        values.update(
            id=tenancy.id,
            property_id=home.id,
            status=self._get_status(tenancy),
            is_already_signed=True,
            signed_at=get_now(),
            is_move_in_open=values["start_date"] >= self.today - RECENT_START_PERIOD,
            period_start_date=values["period_start_date"] or values["start_date"],
            last_rent_increase_date=(
                values["last_rent_increase_date"] or values["first_rent_increase_date"]
            ),
        )
        self.pending_rows[Tenancy].append(values)
        for position, tenant in enumerate(tenancy.tenants):
            contact_id = uuid4()
            contact_values = get_attributes(tenant, TENANT_ATTRIBUTES)
            self._add_contact(contact_id, ContactKind.TENANT, **contact_values)
            self.pending_rows[TenancyTenant].append(
                {"tenancy_id": tenancy.id, "contact_id": contact_id, "position": position}
            )
        summary = (
            f"Signed tenancy imported, with a start date of {format_date(values['start_date'])}"
        )
        self._add_event(home, tenancy.id, "tenancyCreated", summary)

    def _get_status(self, tenancy: PlannedTenancy) -> TenancyStatus:
        if tenancy.values[Column.START_DATE] > self.today:
            return TenancyStatus.AWAITING_SIGNATURE
        has_ended = tenancy.values.get(Column.END_DATE, self.today) < self.today
        return TenancyStatus.ENDED if has_ended else TenancyStatus.ACTIVE

    def _add_event(
        self, home: PlannedHome, tenancy_id: UUID | None, event_type: str, summary: str
    ) -> None:
        self.pending_rows[AuditEvent].append(
            {
                "actor_user_id": self.actor.user_id,
                "type": event_type,
                "summary": summary,
                "record_type": RecordType.TENANCY if tenancy_id else RecordType.PROPERTY,
                "record_id": tenancy_id or home.id,
                "property_id": home.id,
                "tenancy_id": tenancy_id,
                "is_internal": tenancy_id is None,
            }
        )
