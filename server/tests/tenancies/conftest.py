import pytest

from tests.factories.accounts import create_landlord, create_tenant
from tests.factories.properties import create_property
from tests.support.client import sign_in


@pytest.fixture
def landlord(app):
    return create_landlord()


@pytest.fixture
def tenant(app):
    return create_tenant()


@pytest.fixture
def home(landlord):
    return create_property(landlord)


@pytest.fixture
def landlord_client(landlord):
    return sign_in(landlord)


@pytest.fixture
def tenant_client(tenant):
    return sign_in(tenant)
