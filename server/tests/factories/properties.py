import factory

from fanlight.properties.models import Nation, Property, PropertyStatus, PropertyType
from tests.factories.accounts import ADDRESS, ContactFactory
from tests.factories.base import ModelFactory


class PropertyFactory(ModelFactory):
    class Meta:
        model = Property

    status = PropertyStatus.ACTIVE
    wizard_step = 4
    address1 = factory.Sequence(lambda index: f"{index + 1000} Albion Terrace")
    town = "Leeds"
    postcode = "LS6 2AB"
    nation = Nation.ENGLAND
    type = PropertyType.HOUSE
    bedrooms = 3


def create_property(manager, owner=None, **values):
    """Create an active property of `manager`. For an agent, `owner` is a landlord membership."""
    if manager.agency_id is None:
        return PropertyFactory(landlord_id=manager.contact_id, **values)
    landlord = ContactFactory(
        agency_id=manager.agency_id, address=ADDRESS, user_id=owner and owner.user_id
    )
    return PropertyFactory(agency_id=manager.agency_id, landlord_id=landlord.id, **values)
