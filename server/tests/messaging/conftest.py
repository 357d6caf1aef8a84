import pytest

from tests.factories.accounts import create_agent, create_tenant
from tests.factories.properties import create_property
from tests.factories.tenancies import create_tenancy


@pytest.fixture
def agent(app):
    return create_agent(name="Priya Shah")


@pytest.fixture
def tenant(app):
    return create_tenant(name="Siân Evans")


@pytest.fixture
def home(agent):
    return create_property(agent, address1="14 Albion Terrace")


@pytest.fixture
def tenancy(home, tenant):
    return create_tenancy(home, tenant)
