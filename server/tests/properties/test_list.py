from datetime import date

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from fanlight.properties.models import PropertyStatus
from fanlight.tenancies.models import RentPeriod, TenancyStatus
from tests.factories.accounts import ContactFactory, create_agent, create_tenant
from tests.factories.properties import PropertyFactory, create_property
from tests.factories.tenancies import create_tenancy
from tests.support.client import get_item_ids, sign_in

FAR_DATE = date(2030, 1, 1)
IN_DATE = {"gas_safety_expiry": FAR_DATE, "epc_expiry": FAR_DATE, "eicr_expiry": FAR_DATE}


@pytest.fixture
def agent(app):
    return create_agent()


def list_streets(agent, **query):
    items = sign_in(agent).get("/properties", query_string=query).json["items"]
    return {item["address1"] for item in items}


@pytest.mark.parametrize(
    ("query", "expected_streets"),
    [
        ({}, {"Let", "Upcoming", "No gas", "Due", "Draft"}),
        ({"filter": "let"}, {"Let"}),
        ({"filter": "vacant"}, {"Upcoming", "No gas", "Due"}),
        ({"filter": "needsAttention"}, {"Upcoming", "Due"}),
        ({"status": "draft"}, {"Draft"}),
        ({"status": "archived"}, {"Archived"}),
    ],
)
def test_filter_selects_its_properties(agent, query, expected_streets):
    create_tenancy(create_property(agent, address1="Let", **IN_DATE))
    create_tenancy(create_property(agent, address1="Upcoming"), status=TenancyStatus.DRAFT)
    create_property(
        agent, address1="No gas", has_gas=False, **IN_DATE | {"gas_safety_expiry": None}
    )
    create_property(agent, address1="Due", **IN_DATE | {"eicr_expiry": date(2027, 3, 11)})
    create_property(agent, address1="Draft", status=PropertyStatus.DRAFT)
    create_property(agent, address1="Archived", status=PropertyStatus.ARCHIVED)

    assert list_streets(agent, **query) == expected_streets


@pytest.mark.parametrize(
    "search",
    ["john's 14", "14 St John's Road, York", "yo17hh", "YO1 7", "sian wyn", "ŻAK", "lukasz"],
)
def test_search_finds_an_address_landlord_or_tenant(agent, search):
    street = "14 St John\N{RIGHT SINGLE QUOTATION MARK}s Road"
    landlord = ContactFactory(agency_id=agent.agency_id, name="Siân Ŵyn")
    home = PropertyFactory(
        agency_id=agent.agency_id,
        landlord_id=landlord.id,
        address1=street,
        town="York",
        postcode="YO1 7HH",
    )
    create_tenancy(home, create_tenant(name="Łukasz Żak"))
    create_tenancy(create_property(agent))

    assert list_streets(agent, search=search) == {street}


@settings(max_examples=25, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(search=st.text("%_\\'\";*", min_size=1, max_size=6))
def test_punctuation_in_a_search_is_matched_literally(agent, search):
    create_property(agent)

    assert list_streets(agent, search=search) == set()


def test_row_totals_the_active_tenancies_only(agent):
    home = create_property(agent)
    create_tenancy(home, create_tenant(name="Bo"), room_name="2", rent_pence=50_010)
    create_tenancy(home, create_tenant(name="Al"), room_name="1", rent_pence=52_400)
    weekly_terms = {"rent_pence": 13_500, "rent_period": RentPeriod.WEEKLY}
    create_tenancy(home, create_tenant(name="Cy"), room_name="3", **weekly_terms)
    create_tenancy(home, room_name="4", status=TenancyStatus.DRAFT)

    [row] = sign_in(agent).get("/properties").json["items"]

    assert (row["monthlyRentPence"], row["weeklyRentPence"]) == (102_410, 13_500)
    assert row["tenantNames"] == ["Al", "Bo", "Cy"]
    assert row["hasUpcomingTenancy"]


def test_pages_hold_every_property_once(agent):
    expected_ids = [str(create_property(agent).id) for _ in range(5)]
    client = sign_in(agent)

    first_page = client.get("/properties?limit=3")
    second_page = client.get(f"/properties?limit=3&cursor={first_page.json['nextCursor']}")

    assert sorted(get_item_ids(first_page) + get_item_ids(second_page)) == sorted(expected_ids)
    assert second_page.json["nextCursor"] is None


def test_query_count_does_not_grow_with_the_page(agent, sql_statements):
    for _ in range(6):
        create_tenancy(create_property(agent))
    client = sign_in(agent)
    client.get("/me")
    sql_statements.clear()

    client.get("/properties?search=albion")

    assert len(sql_statements) <= 4
