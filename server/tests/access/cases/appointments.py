from tests.access.scenario import AccessCase, register_case
from tests.factories.appointments import create_appointment
from tests.factories.properties import create_property


def create_request(scenario):
    return create_appointment(create_property(scenario.landlord), scenario.landlord, scenario.admin)


def build_request_case(scenario, party, action=""):
    return AccessCase(party=party, path=f"/appointments/{create_request(scenario).id}{action}")


@register_case("GET /properties/{property_id}/management")
def build_management_read(scenario):
    path = f"/properties/{scenario.property.id}/management"
    return AccessCase(party=scenario.landlord, path=path)


@register_case("POST /properties/{property_id}/end-appointment")
def build_ending(scenario):
    path = f"/properties/{scenario.property.id}/end-appointment"
    return AccessCase(party=scenario.landlord, path=path)


@register_case("POST /properties/{property_id}/remove-owner-access")
def build_owner_removal(scenario):
    path = f"/properties/{scenario.property.id}/remove-owner-access"
    return AccessCase(party=scenario.admin, path=path)


@register_case("GET /appointments")
def build_list(scenario):
    private_values = [create_request(scenario).id]
    return AccessCase(party=scenario.admin, path="/appointments", private_values=private_values)


@register_case("POST /appointments")
def build_request(scenario):
    body = {"propertyId": str(create_property(scenario.landlord).id), "email": "a@example.test"}
    return AccessCase(party=scenario.landlord, path="/appointments", json=body)


@register_case("GET /appointments/{appointment_id}")
def build_read_case(scenario):
    return build_request_case(scenario, scenario.admin)


@register_case("POST /appointments/{appointment_id}/accept")
def build_acceptance(scenario):
    return build_request_case(scenario, scenario.admin, "/accept")


@register_case("POST /appointments/{appointment_id}/decline")
def build_refusal(scenario):
    return build_request_case(scenario, scenario.admin, "/decline")


@register_case("POST /appointments/{appointment_id}/withdraw")
def build_withdrawal(scenario):
    return build_request_case(scenario, scenario.landlord, "/withdraw")
