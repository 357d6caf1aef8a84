"""The agreement of the tenancy that starts next month, which one of its tenants has signed."""

import math

from dev.demo_data.portfolio import DemoPortfolio


def draw_signature() -> list[list[list[float]]]:
    """Return a line of loops that shrink from left to right, with an underline."""
    angles = [step / 4 for step in range(150)]
    loops = [
        [45 + 5.5 * angle - 12 * math.sin(angle), 80 + math.cos(angle) * (42 - angle)]
        for angle in angles
    ]
    return [loops, [[40, 130], [255, 112]]]


def seed_feature(portfolio: DemoPortfolio) -> None:
    agent = portfolio.clients["priya"]
    draft = agent.post(
        "/agreements",
        tenancyId=portfolio.tenancy_ids["victoria"],
        bills=[
            {"type": "water", "charge": "included"},
            {"type": "communications", "charge": "additional", "amountPence": 2800},
        ],
        extraClauses=["You may use the garden shed and one parking space on the drive."],
    )
    path = f"/agreements/{draft['id']}"
    agreement = agent.post(f"{path}/send")
    portfolio.clients["noor"].post(
        f"{path}/sign",
        typedName="Noor Rahman",
        strokes=draw_signature(),
        pdfSha256=agreement["pdfSha256"],
    )
