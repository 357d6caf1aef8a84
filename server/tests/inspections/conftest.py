import pytest

from tests.access.scenario import Scenario
from tests.factories.inspections import create_inspection
from tests.support.client import sign_in


@pytest.fixture
def house(clock):
    return Scenario()


@pytest.fixture
def agent(house):
    return sign_in(house.admin)


@pytest.fixture
def path(house):
    """The path of an empty inspection whose default audience is the tenancy of Room 1."""
    inspection = create_inspection(house.property, house.admin, tenancy_id=house.tenancy.id)
    return f"/inspections/{inspection.id}"
