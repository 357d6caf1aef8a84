"""A reference in each state. The clock is moved back, so that the provider has had time."""

from datetime import timedelta
from typing import Any

from dev.demo_data.backdating import backdate_records
from dev.demo_data.client import DemoClient
from dev.demo_data.portfolio import DemoPortfolio
from tests.fakes.payment_gateway import build_card_body
from tests.fakes.referencing_provider import ABANDONED_TAG, UNANSWERED_TAG


def order_reference(
    client: DemoClient, product: str, name: str, email_tag: str = "", **values: object
) -> str:
    reference = client.post(
        "/references",
        product=product,
        applicantName=name,
        applicantEmail=f"{name.split()[0].lower()}{email_tag}@example.test",
        hasApplicantConsent=True,
        **values,
    )
    return f"/references/{reference['id']}"


def seed_feature(portfolio: DemoPortfolio) -> None:
    agent = portfolio.clients["priya"]
    vacant_home: dict[str, Any] = {
        "propertyId": portfolio.property_ids["orchard"],
        "rentPence": 105_000,
    }
    with backdate_records(timedelta(days=1)):
        paths = [
            order_reference(agent, "creditOnly", "Jonas Weber", ABANDONED_TAG, **vacant_home),
            order_reference(agent, "openBanking", "Maya Clarke", UNANSWERED_TAG, **vacant_home),
            order_reference(
                agent, "fullReport", "Noor Rahman", tenancyId=portfolio.tenancy_ids["victoria"]
            ),
        ]
        for path in paths:
            agent.post(f"{path}/pay", card=build_card_body())
    order_reference(agent, "fullReport", "Callum Shaw", **vacant_home)
