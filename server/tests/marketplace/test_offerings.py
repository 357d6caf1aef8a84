import pytest

from fanlight.accounts.models import User
from fanlight.core.clock import get_now
from fanlight.core.database import db
from tests.factories.accounts import create_agent, create_supplier
from tests.factories.marketplace import create_approved_supplier, create_offering
from tests.factories.properties import create_property
from tests.support.client import get_item_ids, sign_in


def get_offering_ids(manager, home):
    return get_item_ids(sign_in(manager).get(f"/offerings?propertyId={home.id}"))


@pytest.mark.parametrize(
    ("area", "postcode", "is_covered"),
    [
        ("B", "B1 1AA", True),
        ("B", "BS1 4DJ", False),
        ("BS", "B1 1AA", False),
        ("W", "W1A 1AA", True),
    ],
)
def test_coverage_matches_the_whole_postcode_area(agent, area, postcode, is_covered):
    create_offering(create_approved_supplier(agent, [area]))

    assert bool(get_offering_ids(agent, create_property(agent, postcode=postcode))) == is_covered


def test_offerings_are_paged_cheapest_first(agent, home, supplier):
    higher_priced_offering, lower_priced_offering = (
        create_offering(supplier, price_pence=price) for price in (9000, 6000)
    )
    client = sign_in(agent)
    first_page = client.get("/offerings?limit=1")
    second_page = client.get(f"/offerings?limit=1&cursor={first_page.json['nextCursor']}")

    assert get_item_ids(first_page) + get_item_ids(second_page) == [
        str(lower_priced_offering.id),
        str(higher_priced_offering.id),
    ]


def test_another_agencys_supplier_is_not_listed(agent, home):
    create_offering(create_approved_supplier(create_agent()))

    assert get_offering_ids(agent, home) == []


def test_an_agencys_supplier_is_not_listed_for_a_self_managed_property(landlord, offering):
    assert get_offering_ids(landlord, create_property(landlord)) == []


def test_a_landlords_supplier_is_listed_for_their_property_only(agent, landlord, home):
    offering = create_offering(create_approved_supplier(landlord))

    assert get_offering_ids(agent, home) == [str(offering.id)]
    assert get_offering_ids(agent, create_property(agent)) == []


def test_a_supplier_approved_for_everybody_is_listed(agent, home):
    offering = create_offering(create_supplier(approved=True, coverage_areas=["LS"]))

    assert get_offering_ids(agent, home) == [str(offering.id)]


def test_a_paused_offering_is_listed_only_to_its_supplier(agent, home, supplier, offering):
    sign_in(supplier).patch(f"/offerings/{offering.id}", {"isActive": False})

    assert get_offering_ids(agent, home) == []
    assert get_item_ids(sign_in(supplier).get("/offerings")) == [str(offering.id)]


def test_a_supplier_whose_account_is_disabled_is_not_listed(agent, home, supplier, offering):
    db.session.get_one(User, supplier.user_id).deletion_requested_at = get_now()

    assert get_offering_ids(agent, home) == []


def test_a_manager_withdraws_their_own_approval(agent, home, supplier, offering):
    sign_in(agent).delete(f"/suppliers/{supplier.supplier_id}/approval")

    assert get_offering_ids(agent, home) == []


def test_coverage_areas_are_normalized(supplier):
    response = sign_in(supplier).patch("/supplier", {"coverageAreas": [" ls", "B", "LS"]})

    assert response.json["coverageAreas"] == ["B", "LS"]


@pytest.mark.parametrize("area", ["LS6", "", "B1", "ß"])
def test_a_coverage_area_must_be_one_or_two_letters(supplier, area):
    assert sign_in(supplier).patch("/supplier", {"coverageAreas": [area]}).status_code == 422


@pytest.mark.parametrize("price_pence", [0, -1, 75.5, 10**10])
def test_an_invalid_price_is_refused(supplier, price_pence):
    body = {"serviceType": "epc", "pricePence": price_pence}

    assert sign_in(supplier).post("/offerings", body).status_code == 422


def test_service_types_follow_the_active_offerings(supplier):
    client = sign_in(supplier)
    assert client.get("/supplier").json["serviceTypes"] == []

    client.post("/offerings", {"serviceType": "eicr", "pricePence": 15000})

    assert client.get("/supplier").json["serviceTypes"] == ["eicr"]
