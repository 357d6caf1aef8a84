"""Two complete move-in checklists, and one with a deposit still to protect."""

from datetime import date, timedelta

from dev.demo_data.portfolio import DemoPortfolio
from fanlight.core.clock import get_today


def seed_feature(portfolio: DemoPortfolio) -> None:
    agent = portfolio.clients["priya"]
    for key, scheme, reference in (("albion", "tds", "EW48213907"), ("queen", "dps", "31570442")):
        path = f"/tenancies/{portfolio.tenancy_ids[key]}"
        start_date = date.fromisoformat(agent.get(path)["startDate"])
        week_before = str(start_date - timedelta(weeks=1))
        agent.patch(
            f"{path}/move-in",
            rightToRentDate=week_before,
            gasSafetyGivenDate=week_before,
            epcGivenDate=week_before,
            eicrGivenDate=week_before,
            alarmsTestedDate=str(start_date),
            depositReceivedDate=week_before,
            depositScheme=scheme,
            depositReference=reference,
            depositProtectedDate=str(start_date),
            prescribedInformationDate=str(start_date),
        )

    with portfolio.app.app_context():
        received_date = str(get_today() - timedelta(days=12))
    agent.patch(
        f"/tenancies/{portfolio.tenancy_ids['victoria']}/move-in",
        rightToRentDate=received_date,
        depositReceivedDate=received_date,
    )
