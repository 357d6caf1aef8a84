"""The demo agency with its people, properties and tenancies, dated relative to today."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID

from dateutil.relativedelta import relativedelta
from flask import Flask

from dev.demo_data.accounts import DEMO_ACCOUNTS
from dev.demo_data.client import DemoClient
from dev.demo_data.homes import DEMO_HOMES, DEMO_OWNERS, DemoHome, DemoLet
from fanlight.accounts.memberships import (
    get_or_create_user,
    join_agency,
    join_as_landlord,
    join_as_tenant,
)
from fanlight.accounts.models import (
    Agency,
    Contact,
    ContactKind,
    Membership,
    Supplier,
    SupplierApproval,
)
from fanlight.core.access import Role
from fanlight.core.clock import get_today
from fanlight.core.database import commit_transaction, db
from fanlight.core.records import add_record
from fanlight.properties.models import Nation, Property, PropertyStatus
from fanlight.tenancies.models import Tenancy, TenancyStatus, TenancyTenant


@dataclass(frozen=True)
class DemoPortfolio:
    app: Flask
    # By lower-case first name, for the demo accounts and for every tenant.
    clients: dict[str, DemoClient]
    # By the keys in `homes.py`.
    property_ids: dict[str, str]
    tenancy_ids: dict[str, str]


def seed_portfolio(app: Flask) -> DemoPortfolio:
    property_ids, tenancy_ids = {}, {}
    with app.app_context():
        agency, membership_ids = create_agency()
        owner_ids = {key: create_owner(agency, values) for key, values in DEMO_OWNERS.items()}
        for home in DEMO_HOMES:
            property_id = create_property(agency, owner_ids[home.owner_key], home)
            property_ids[home.key] = str(property_id)
            for let in home.lets:
                tenancy_ids[let.key] = str(create_tenancy(agency, property_id, let, membership_ids))
        commit_transaction()
    clients = {key: DemoClient(app, membership_id) for key, membership_id in membership_ids.items()}
    return DemoPortfolio(app, clients, property_ids, tenancy_ids)


def create_agency() -> tuple[Agency, dict[str, UUID]]:
    users = {
        item["role"]: get_or_create_user(item["email"], item["name"]) for item in DEMO_ACCOUNTS
    }
    agency = add_record(
        Agency(
            name="Northgate Lettings",
            address={"address1": "41 Otley Road", "town": "Leeds", "postcode": "LS6 3AB"},
            out_of_hours_phone="0113 496 0123",
            report_footer="Northgate Lettings Ltd, 41 Otley Road, Leeds LS6 3AB · 0113 496 0100",
            created_by=users["agentAdmin"].id,
        )
    )
    supplier = add_record(
        Supplier(name="Riding Safety Services", coverage_areas=["LS", "HG", "YO"])
    )
    add_record(SupplierApproval(supplier_id=supplier.id, agency_id=agency.id))
    users["landlord"].address = DEMO_OWNERS["margaret"]["address"]
    memberships = {
        "priya": join_agency(users["agentAdmin"], agency.id, Role.AGENT_ADMIN),
        "tom": join_agency(users["agentStaff"], agency.id, Role.AGENT_STAFF),
        "margaret": join_as_landlord(users["landlord"]),
        "dev": add_record(
            Membership(user_id=users["supplier"].id, role=Role.SUPPLIER, supplier_id=supplier.id)
        ),
    }
    return agency, {key: membership.id for key, membership in memberships.items()}


def create_owner(agency: Agency, values: dict[str, Any]) -> UUID:
    contact = Contact(kind=ContactKind.LANDLORD, agency_id=agency.id, **values)
    if any(account["email"] == contact.email for account in DEMO_ACCOUNTS):
        contact.user_id = get_or_create_user(values["email"], None).id
    return add_record(contact).id


def create_property(agency: Agency, landlord_id: UUID, home: DemoHome) -> UUID:
    gas_expiry, epc_expiry, eicr_expiry = (
        None if days is None else get_today() + timedelta(days=days) for days in home.expiry_days
    )
    address1, town, postcode = home.address.rsplit(", ", 2)
    record = Property(
        agency_id=agency.id,
        landlord_id=landlord_id,
        status=PropertyStatus.ACTIVE,
        wizard_step=4,
        address1=address1,
        town=town,
        postcode=postcode,
        nation=Nation.ENGLAND,
        type=home.type,
        bedrooms=home.bedrooms,
        is_hmo=any(let.room_name for let in home.lets),
        has_gas=gas_expiry is not None,
        gas_safety_expiry=gas_expiry,
        epc_expiry=epc_expiry,
        eicr_expiry=eicr_expiry,
    )
    return add_record(record).id


def create_tenancy(
    agency: Agency, property_id: UUID, let: DemoLet, membership_ids: dict[str, UUID]
) -> UUID:
    """Create `let` with an account for each tenant, which is added to `membership_ids`."""
    start_date = get_today().replace(day=1) - relativedelta(months=let.age_months)
    tenancy = add_record(
        Tenancy(
            property_id=property_id,
            status=TenancyStatus.ACTIVE if let.is_already_signed else TenancyStatus.DRAFT,
            room_name=let.room_name,
            start_date=start_date,
            period_start_date=start_date,
            rent_pence=let.rent_pence,
            rent_period=let.rent_period,
            deposit_pence=let.deposit_pence,
            is_already_signed=let.is_already_signed,
            allows_email_service=let.is_already_signed,
        )
    )
    for position, (key, name) in enumerate(let.tenant_names.items()):
        user = get_or_create_user(f"{key}@example.test", name)
        membership_ids[key] = join_as_tenant(user).id
        contact = add_record(
            Contact(
                kind=ContactKind.TENANT,
                agency_id=agency.id,
                name=name,
                email=user.email,
                user_id=user.id,
            )
        )
        db.session.add(
            TenancyTenant(tenancy_id=tenancy.id, contact_id=contact.id, position=position)
        )
    return tenancy.id
