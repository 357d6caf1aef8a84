from fanlight.properties.models import PropertyStatus
from tests.access.scenario import AccessCase, register_case
from tests.factories.accounts import ADDRESS
from tests.factories.properties import create_property


def build_vacant_property_case(scenario, status, action=""):
    home = create_property(scenario.admin, scenario.landlord, status=status)
    return AccessCase(party=scenario.admin, path=f"/properties/{home.id}{action}")


@register_case("GET /properties")
def build_list_case(scenario):
    return AccessCase(
        party=scenario.admin, path="/properties", private_values=[scenario.property.id]
    )


@register_case("GET /properties")
def build_search_case(scenario):
    return AccessCase(
        party=scenario.admin,
        path=f"/properties?search=Albion&landlordId={scenario.property.landlord_id}",
        private_values=[scenario.property.id],
    )


@register_case("POST /properties")
def build_create_case(scenario):
    return AccessCase(
        party=scenario.admin,
        path="/properties",
        json=ADDRESS,
        private_values=[scenario.landlord.contact_id],
    )


@register_case("GET /properties/{property_id}")
def build_read_case(scenario):
    return AccessCase(party=scenario.landlord, path=f"/properties/{scenario.property.id}")


@register_case("PATCH /properties/{property_id}")
def build_update_case(scenario):
    path = f"/properties/{scenario.property.id}"
    return AccessCase(party=scenario.landlord, path=path, json={"bedrooms": 6})


@register_case("DELETE /properties/{property_id}")
def build_discard_case(scenario):
    return build_vacant_property_case(scenario, PropertyStatus.DRAFT)


@register_case("POST /properties/{property_id}/activate")
def build_activate_case(scenario):
    return build_vacant_property_case(scenario, PropertyStatus.DRAFT, "/activate")


@register_case("POST /properties/{property_id}/archive")
def build_archive_case(scenario):
    return build_vacant_property_case(scenario, PropertyStatus.ACTIVE, "/archive")


@register_case("POST /properties/{property_id}/restore")
def build_restore_case(scenario):
    return build_vacant_property_case(scenario, PropertyStatus.ARCHIVED, "/restore")
