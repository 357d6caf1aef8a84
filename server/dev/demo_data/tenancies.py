"""A past tenancy of the vacant home, and a tenant who has given notice."""

from dateutil.relativedelta import relativedelta

from dev.demo_data.portfolio import DemoPortfolio
from fanlight.core.clock import get_today


def seed_feature(portfolio: DemoPortfolio) -> None:
    agent = portfolio.clients["tom"]
    with portfolio.app.app_context():
        month_start = get_today().replace(day=1)

    past_tenancy = agent.post(
        "/tenancies",
        propertyId=portfolio.property_ids["orchard"],
        tenants=[{"name": "Graham Whitaker"}, {"name": "Moira Whitaker"}],
        startDate=str(month_start - relativedelta(months=38)),
        rentPence=98_500,
        rentPeriod="monthly",
        depositPence=113_000,
        isAlreadySigned=True,
    )
    end_date = month_start - relativedelta(days=1)
    agent.post(f"/tenancies/{past_tenancy['id']}/end", endDate=str(end_date), reason="tenantNotice")

    path = f"/tenancies/{portfolio.tenancy_ids['bishop']}"
    earliest_end_date = agent.get(path)["earliestEndDate"]
    portfolio.clients["hannah"].post(f"{path}/give-notice", endDate=earliest_end_date)
