from functools import partial

import pytest

from fanlight.marketplace.models import OrderStatus
from tests.factories.accounts import create_agent, create_landlord, create_tenant
from tests.factories.marketplace import create_approved_supplier, create_offering, create_order
from tests.factories.properties import create_property
from tests.factories.tenancies import create_tenancy


@pytest.fixture
def agent(app):
    return create_agent()


@pytest.fixture
def landlord(app):
    return create_landlord()


@pytest.fixture
def home(agent, landlord):
    return create_property(agent, landlord)


@pytest.fixture
def tenant(home):
    membership = create_tenant()
    create_tenancy(home, membership)
    return membership


@pytest.fixture
def supplier(agent):
    return create_approved_supplier(agent)


@pytest.fixture
def offering(supplier):
    return create_offering(supplier)


@pytest.fixture
def create_gas_order(home, agent, offering):
    return partial(create_order, home, agent, offering)


@pytest.fixture
def order(create_gas_order):
    return create_gas_order()


@pytest.fixture
def accepted_order(create_gas_order):
    return create_gas_order(status=OrderStatus.ACCEPTED)
