"""Three suppliers with their prices, and an order in each state that needs attention."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from dev.demo_data.client import DemoClient
from dev.demo_data.documents import render_sample
from dev.demo_data.portfolio import DemoPortfolio
from fanlight.accounts.memberships import get_or_create_user
from fanlight.accounts.models import Membership, Supplier, SupplierApproval
from fanlight.core.access import Role
from fanlight.core.clock import get_today
from fanlight.core.database import commit_transaction
from fanlight.core.records import add_record

# By supplier key: the contact's name, the business name and its areas.
OTHER_SUPPLIERS = {
    "ruth": ("Ruth Adeyemi", "Aire Valley Inventories", ["BD", "HG", "LS", "WF"]),
    "marek": ("Marek Nowak", "Minster Property Care", ["LS", "YO"]),
}
DEMO_OFFERINGS = [
    ("dev", "gasSafety", 7_500, "Boiler and up to two appliances"),
    ("dev", "eicr", 16_500, "Up to ten circuits"),
    ("dev", "epc", 6_900, None),
    ("ruth", "inventory", 12_000, "Up to three bedrooms, with photos"),
    ("ruth", "checkIn", 6_000, "Meter readings and keys"),
    ("ruth", "checkOut", 9_500, "Compared with the inventory"),
    ("marek", "gasSafety", 8_400, "Includes a boiler health check"),
    ("marek", "cleaning", 18_000, "End of tenancy, oven included"),
]


def create_supplier_client(portfolio: DemoPortfolio, key: str) -> DemoClient:
    user_name, name, areas = OTHER_SUPPLIERS[key]
    agency_id = UUID(portfolio.clients["priya"].get("/me")["agencyId"])
    with portfolio.app.app_context():
        user = get_or_create_user(f"{key}@suppliers.test", user_name)
        supplier = add_record(Supplier(name=name, coverage_areas=areas))
        add_record(SupplierApproval(supplier_id=supplier.id, agency_id=agency_id))
        membership = add_record(
            Membership(user_id=user.id, role=Role.SUPPLIER, supplier_id=supplier.id)
        )
        commit_transaction()
    return DemoClient(portfolio.app, membership.id)


def seed_feature(portfolio: DemoPortfolio) -> None:
    agent, engineer = portfolio.clients["priya"], portfolio.clients["dev"]
    suppliers = {key: create_supplier_client(portfolio, key) for key in OTHER_SUPPLIERS}
    suppliers["dev"] = engineer
    engineer.patch("/supplier", registrationNumber="Gas Safe 000123, NICEIC 000456")
    offering_ids = {
        (key, service_type): suppliers[key].post(
            "/offerings", serviceType=service_type, pricePence=price_pence, description=description
        )["id"]
        for key, service_type, price_pence, description in DEMO_OFFERINGS
    }
    with portfolio.app.app_context():
        today = get_today()

    def create_order(home_key: str, offering_key: tuple[str, str], days: int, **body: Any) -> str:
        order = agent.post(
            "/orders",
            propertyId=portfolio.property_ids[home_key],
            offeringId=offering_ids[offering_key],
            requestedDate=str(today + timedelta(days=days)),
            **body,
        )
        return f"/orders/{order['id']}"

    path = create_order("victoria", ("ruth", "inventory"), 0)
    report = render_sample("Inventory", "9 Victoria Gardens, Leeds, LS18 4PJ", "inventory")
    suppliers["ruth"].post(f"{path}/accept")
    file_id = suppliers["ruth"].upload_file("Inventory.pdf", report)
    suppliers["ruth"].post(f"{path}/complete", deliverableFileIds=[file_id])

    path = create_order(
        "albion",
        ("dev", "epc"),
        6,
        notes="The loft was insulated last autumn. The hatch is on the landing.",
        accessContactName="Łukasz Żak",
        accessContactPhone="07700 900318",
    )
    engineer.post(f"{path}/accept")
    messages_path = path.replace("/orders/", "/threads/") + "/messages"
    agent.post(messages_path, body="You can park on the street without a permit.")
    engineer.post(messages_path, body="Thanks. Is there a loft ladder, or should I bring my own?")

    path = create_order("queen", ("dev", "eicr"), 5)
    engineer.post(
        f"{path}/propose-date",
        proposedDate=str(today + timedelta(days=8)),
        note="Fully booked that day, sorry. I can be there by 9 am on this one.",
    )

    create_order("orchard", ("dev", "eicr"), 9, notes="The home is empty. Keys are at our office.")
