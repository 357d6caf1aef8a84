import pytest

from tests.factories.accounts import create_landlord, create_tenant
from tests.factories.agreements import create_draft_tenancy
from tests.factories.properties import create_property
from tests.support.client import sign_in


class Letting:
    """A landlord's draft tenancy for two tenants who have accounts, with a client for each."""

    def __init__(self):
        landlord = create_landlord(name="A & B <Lettings>", email="landlord@example.test")
        tenants = [
            create_tenant(name="Łukasz Żak", email="lukasz@example.test"),
            create_tenant(name="Siân Ŵyn", email="sian@example.test"),
        ]
        self.home = create_property(landlord)
        self.tenancy = create_draft_tenancy(self.home, *tenants)
        self.tenancy_path = f"/tenancies/{self.tenancy.id}"
        self.landlord = sign_in(landlord)
        self.lukasz, self.sian = map(sign_in, tenants)
        self.parties = [self.lukasz, self.sian, self.landlord]

    def get_tenancy(self):
        return self.landlord.get(self.tenancy_path).json


@pytest.fixture
def letting(app):
    return Letting()
