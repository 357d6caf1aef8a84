import pytest

from tests.factories.accounts import create_landlord
from tests.support.client import sign_in


@pytest.fixture
def client(app):
    return sign_in(create_landlord())
