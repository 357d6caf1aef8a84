import pytest

from fanlight.core.access import Role
from tests.access.scenario import Scenario
from tests.factories.accounts import create_agent
from tests.factories.maintenance import create_repair


@pytest.fixture
def house(app):
    """An agency's house with two rooms let, a former tenant and a second member of staff."""
    scenario = Scenario()
    scenario.staff = create_agent(scenario.admin.agency_id, Role.AGENT_STAFF)
    return scenario


@pytest.fixture
def repair(house):
    return create_repair(house.property, house.tenant, house.tenancy)


@pytest.fixture
def path(repair):
    return f"/maintenance-requests/{repair.id}"
