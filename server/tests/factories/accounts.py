"""Each `create_*` function returns a `Membership`, which `sign_in` accepts."""

import factory

from fanlight.accounts.memberships import join_agency, join_as_landlord, join_as_tenant
from fanlight.accounts.models import Agency, Contact, ContactKind, Membership, Supplier, User
from fanlight.core.access import Role
from fanlight.core.records import add_record
from tests.factories.base import ModelFactory

ADDRESS = {"address1": "2 The Grove", "town": "Ilkley", "postcode": "LS29 9EG"}


class UserFactory(ModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index:04}@example.test")
    name = factory.Sequence(lambda index: f"User {index:04}")


class AgencyFactory(ModelFactory):
    class Meta:
        model = Agency

    name = factory.Sequence(lambda index: f"Agency {index:04}")
    created_by = factory.LazyFunction(lambda: UserFactory().id)


class ContactFactory(ModelFactory):
    class Meta:
        model = Contact

    kind = ContactKind.LANDLORD
    name = factory.Sequence(lambda index: f"Contact {index:04}")
    email = factory.Sequence(lambda index: f"contact{index:04}@example.test")


def create_landlord(**user_values):
    return join_as_landlord(UserFactory(**{"address": ADDRESS, **user_values}))


def create_agent(agency_id=None, role=Role.AGENT_ADMIN, **user_values):
    user = UserFactory(**user_values)
    return join_agency(user, agency_id or AgencyFactory(created_by=user.id).id, role)


def create_tenant(**user_values):
    return join_as_tenant(UserFactory(**user_values))


def create_supplier(**supplier_values):
    supplier = add_record(Supplier(**{"name": "Riding Safety", **supplier_values}))
    return add_record(
        Membership(user_id=UserFactory().id, role=Role.SUPPLIER, supplier_id=supplier.id)
    )
