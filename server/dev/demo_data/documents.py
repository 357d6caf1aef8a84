"""Sample certificates and papers, with each kind of sharing."""

from typing import Any

from dev.demo_data.homes import DEMO_HOMES
from dev.demo_data.portfolio import DemoPortfolio
from fanlight.core import pdf

ISSUER = pdf.Branding(
    "Riding Safety Services", footer="A sample for demonstration. Not a real record."
)

GAS_CHECKS = [
    ["Kitchen", "Combination boiler", "Pass", "Safe to use"],
    ["Kitchen", "Four-ring hob", "Pass", "Safe to use"],
    ["Hall", "Carbon monoxide alarm", "Pass", "Working"],
]
TENANTS_AND_LANDLORD = {"visibleTo": ["landlord", "tenant"], "isSharedWithAllTenancies": True}

DEMO_DOCUMENTS: list[tuple[str, str, str, dict[str, Any]]] = [
    ("albion", "Boiler service invoice", "invoice", {"visibleTo": []}),
    ("albion", "Buildings insurance schedule", "insurance", {"visibleTo": ["landlord"]}),
    ("albion", "Deposit protection certificate", "deposit", TENANTS_AND_LANDLORD),
    ("albion", "EPC, rating C", "epc", TENANTS_AND_LANDLORD),
    ("albion", "Annual gas safety check", "gasSafety", TENANTS_AND_LANDLORD),
    ("cardigan", "HMO licence", "licence", TENANTS_AND_LANDLORD),
]


def render_sample(title: str, address: str, category: str) -> bytes:
    blocks = [
        pdf.build_callout("This document was made for the demo.", title="Sample"),
        pdf.build_key_value_table([("Property", address), ("Prepared for", "Northgate Lettings")]),
    ]
    if category == "gasSafety":
        blocks += [
            pdf.build_heading("Appliances checked"),
            pdf.build_data_table(["Room", "Appliance", "Result", "Outcome"], GAS_CHECKS),
            pdf.build_page_break(),
            pdf.build_heading("If you smell gas"),
            pdf.build_bullets(["Open the windows.", "Call the emergency line on 0800 111 999."]),
        ]
    return pdf.render_pdf(title=title, subtitle=address, branding=ISSUER, blocks=blocks)


def seed_feature(portfolio: DemoPortfolio) -> None:
    agent = portfolio.clients["priya"]
    addresses = {home.key: home.address for home in DEMO_HOMES}
    for home_key, title, category, sharing in DEMO_DOCUMENTS:
        content = render_sample(title, addresses[home_key], category)
        document = agent.post(
            "/documents",
            propertyId=portfolio.property_ids[home_key],
            fileId=agent.upload_file(f"{title}.pdf", content),
            title=title,
            category=category,
            **sharing,
        )
        if category == "deposit":
            portfolio.clients["lukasz"].get(f"/files/{document['fileId']}")
