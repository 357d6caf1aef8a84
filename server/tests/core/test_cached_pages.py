from datetime import date

from tests.factories.accounts import create_agent
from tests.factories.properties import create_property
from tests.support.client import get_item_ids, sign_in


def test_cached_statement_returns_each_actors_own_rows(app):
    agents = [create_agent(), create_agent()]
    homes = [create_property(agent) for agent in agents]

    pages = [get_item_ids(sign_in(agent).get("/threads")) for agent in agents]

    assert pages == [[str(home.id)] for home in homes]


def test_cached_statement_takes_each_requests_limit(app):
    agent = create_agent()
    create_property(agent)
    create_property(agent)
    client = sign_in(agent)

    row_counts = [len(get_item_ids(client.get(f"/threads?limit={limit}"))) for limit in (1, 2)]

    assert row_counts == [1, 2]


def test_cached_statement_is_rebuilt_on_the_next_day(clock):
    agent = create_agent()
    create_property(agent, gas_safety_expiry=date(2027, 1, 10))
    client = sign_in(agent)
    assert client.get("/certificates?status=expired").json["items"] == []

    clock.advance(days=1)

    items = client.get("/certificates?status=expired").json["items"]
    assert [item["kind"] for item in items] == ["gasSafety"]
