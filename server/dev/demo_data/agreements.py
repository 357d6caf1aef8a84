"""A fully signed agreement, and one for next month that only one of its tenants has signed."""

import math
from datetime import UTC, datetime, timedelta
from typing import Any

from dev.demo_data.backdating import backdate_records
from dev.demo_data.client import DemoClient
from dev.demo_data.portfolio import DemoPortfolio


def draw_signature() -> list[list[list[float]]]:
    """Return a line of loops that shrink from left to right, with an underline."""
    angles = [step / 4 for step in range(150)]
    loop_points = [
        [45 + 5.5 * angle - 12 * math.sin(angle), 80 + math.cos(angle) * (42 - angle)]
        for angle in angles
    ]
    return [loop_points, [[40, 130], [255, 112]]]


def seed_feature(portfolio: DemoPortfolio) -> None:
    seed_signed_agreement(portfolio)
    agreement = send_agreement(
        portfolio,
        "victoria",
        bills=[
            {"type": "water", "charge": "included"},
            {"type": "communications", "charge": "additional", "amountPence": 2800},
        ],
        extraClauses=["You may use the garden shed and one parking space on the drive."],
    )
    sign_agreement(portfolio.clients["noor"], agreement)


def seed_signed_agreement(portfolio: DemoPortfolio) -> None:
    agent = portfolio.clients["priya"]
    tenancy = agent.get(f"/tenancies/{portfolio.tenancy_ids['queen']}")
    tenancy_age = datetime.now(UTC) - datetime.fromisoformat(f"{tenancy['startDate']}T09:20Z")
    with backdate_records(tenancy_age + timedelta(days=6, minutes=35)):
        agreement = send_agreement(portfolio, "queen")
    with backdate_records(tenancy_age + timedelta(days=4, hours=15, minutes=8)):
        sign_agreement(portfolio.clients["zoe"], agreement)
    # The last signature is on the start date, so that it activates the tenancy.
    with backdate_records(tenancy_age):
        sign_agreement(agent, agreement)


def send_agreement(portfolio: DemoPortfolio, tenancy_key: str, **options: object) -> Any:
    agent = portfolio.clients["priya"]
    draft = agent.post("/agreements", tenancyId=portfolio.tenancy_ids[tenancy_key], **options)
    return agent.post(f"/agreements/{draft['id']}/send")


def sign_agreement(signer: DemoClient, agreement: dict[str, Any]) -> None:
    signer.post(
        f"/agreements/{agreement['id']}/sign",
        typedName=signer.get("/me")["name"],
        strokes=draw_signature(),
        pdfSha256=agreement["pdfSha256"],
    )
