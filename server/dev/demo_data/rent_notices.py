"""One notice that awaits its joint tenants, and one that has been challenged."""

from dev.demo_data.agreements import draw_signature
from dev.demo_data.portfolio import DemoPortfolio


def seed_feature(portfolio: DemoPortfolio) -> None:
    serve_notice(portfolio, "albion", 136_500)
    notice_id = serve_notice(portfolio, "bishop", 127_500)
    portfolio.clients["hannah"].post(
        f"/rent-notices/{notice_id}/challenge",
        note="The maisonette next door has just been let for £1,190. Could we meet halfway?",
    )


def serve_notice(portfolio: DemoPortfolio, tenancy_key: str, proposed_rent_pence: int) -> str:
    client, tenancy_id = portfolio.clients["priya"], portfolio.tenancy_ids[tenancy_key]
    notice = client.post(
        "/rent-notices",
        tenancyId=tenancy_id,
        proposedRentPence=proposed_rent_pence,
        effectiveDate=client.get(f"/tenancies/{tenancy_id}/rent-history")["earliestEffectiveDate"],
        serviceMethod="email",
        typedName=client.get("/me")["name"],
        strokes=draw_signature(),
    )
    return str(notice["id"])
