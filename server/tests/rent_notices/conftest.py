from datetime import date

import pytest

from fanlight.rent_notices.form import Charge, ChargeType, Form, Party, ServiceMethod
from fanlight.tenancies.models import RentPeriod
from tests.factories.accounts import create_landlord, create_tenant
from tests.factories.properties import create_property
from tests.factories.rent_notices import create_notice
from tests.factories.tenancies import create_tenancy
from tests.support.client import sign_in


@pytest.fixture
def landlord(app):
    return create_landlord(name="Margaret Okafor")


@pytest.fixture
def manager(landlord):
    return sign_in(landlord)


@pytest.fixture
def tenants(app):
    return [
        create_tenant(name="Łukasz Żak", email="lukasz@example.test"),
        create_tenant(name="Siân Ŵyn", email="sian@example.test"),
    ]


@pytest.fixture
def tenancy(landlord, tenants):
    """A joint tenancy at £1,300 a month from 10 June 2025, which allows service by email."""
    home = create_property(landlord)
    return create_tenancy(home, *tenants, allows_email_service=True, is_already_signed=True)


@pytest.fixture
def notice_path(landlord, tenancy):
    """A served notice that proposes £1,400 from 10 March 2027."""
    return create_notice(landlord, tenancy)


@pytest.fixture
def form():
    """A form on which every value is filled in and distinct."""
    return Form(
        tenants=[Party(name="Łukasz Żak"), Party(name="Siân Ŵyn")],
        premises=build_address("14 Albion Terrace", "Headingley", "Leeds", "LS6 2AB"),
        room_name="Room 2",
        landlord=Party(
            name="Ștefan Țiriac",
            address=build_address("2 The Grove", "Ben Rhydding", "Ilkley", "LS29 9EG"),
            phone="07700 900412",
            email="stefan@example.test",
        ),
        joint_landlord_names=["Ирина Петрова"],
        agent=Party(
            name="A & B <Lettings>",
            address=build_address("41 Otley Road", "Unit **3**", "Harrogate", "HG2 8QP"),
            phone="0113 496 0100",
            email="priya@example.test",
        ),
        rent_period=RentPeriod.MONTHLY,
        current_rent_pence=102_410,
        tenancy_start_date=date(2023, 4, 1),
        first_increase_date=date(2024, 4, 1),
        last_increase_date=date(2026, 4, 1),
        proposed_rent_pence=110_050,
        effective_date=date(2027, 4, 1),
        charges=[
            Charge(type=charge_type, existing_pence=1011 * count, proposed_pence=1212 * count)
            for count, charge_type in enumerate(ChargeType, start=1)
        ],
        service_method=ServiceMethod.POST,
        served_date=date(2027, 1, 12),
        is_signed_by_agent=True,
        signer=Party(name="Priya Shah"),
        signed_date=date(2027, 1, 10),
    )


def build_address(address1, address2, town, postcode):
    return {"address1": address1, "address2": address2, "town": town, "postcode": postcode}
