from datetime import date

import pytest

from tests.factories.accounts import create_landlord
from tests.factories.properties import create_property
from tests.support.client import sign_in


@pytest.fixture
def landlord(app):
    return create_landlord()


@pytest.fixture
def client(landlord):
    return sign_in(landlord)


@pytest.fixture
def home(landlord):
    """A property whose certificates are all in date."""
    return create_property(
        landlord,
        gas_safety_expiry=date(2027, 9, 1),
        epc_expiry=date(2031, 1, 1),
        eicr_expiry=date(2030, 1, 1),
    )
