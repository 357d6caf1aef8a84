import pytest

from tests.factories.accounts import create_agent
from tests.factories.referencing import build_reference_body
from tests.support.client import sign_in


@pytest.fixture
def gateway(app):
    return app.extensions["payment_gateway"]


@pytest.fixture
def provider(app):
    return app.extensions["referencing_provider"]


@pytest.fixture
def agent(app):
    return create_agent()


@pytest.fixture
def client(agent):
    return sign_in(agent)


@pytest.fixture
def reference_path(client):
    """The path of an unpaid Full Tenant Report."""
    return f"/references/{client.post('/references', build_reference_body()).json['id']}"
