from tests.access.scenario import AccessCase, register_case
from tests.factories.accounts import create_supplier
from tests.factories.messaging import create_message, create_supplier_thread


@register_case("GET /threads")
def build_list(scenario):
    message = create_message(scenario.admin, scenario.tenancy)
    private_values = [scenario.tenancy.id, message["body"]]
    return AccessCase(party=scenario.tenant, path="/threads", private_values=private_values)


@register_case("GET /threads/unread-count")
def build_unread_count(scenario):
    create_message(scenario.admin, scenario.tenancy)
    return AccessCase(party=scenario.tenant, path="/threads/unread-count", private_values=["1"])


@register_case("GET /threads/{thread_id}")
def build_tenancy_thread_read(scenario):
    return AccessCase(party=scenario.tenant, path=f"/threads/{scenario.tenancy.id}")


@register_case("GET /threads/{thread_id}")
def build_property_thread_read(scenario):
    return AccessCase(party=scenario.landlord, path=f"/threads/{scenario.property.id}")


@register_case("GET /threads/{thread_id}")
def build_order_thread_read(scenario):
    supplier = create_supplier()
    thread_id = create_supplier_thread(scenario.property, supplier)
    return AccessCase(party=supplier, path=f"/threads/{thread_id}")


@register_case("POST /threads/{thread_id}/read")
def build_mark_read(scenario):
    message = create_message(scenario.admin, scenario.tenancy)
    path = f"/threads/{scenario.tenancy.id}/read"
    return AccessCase(party=scenario.tenant, path=path, json={"messageId": message["id"]})


@register_case("GET /threads/{thread_id}/messages")
def build_message_list(scenario):
    return AccessCase(party=scenario.tenant, path=f"/threads/{scenario.tenancy.id}/messages")


@register_case("POST /threads/{thread_id}/messages")
def build_message_create(scenario):
    path = f"/threads/{scenario.tenancy.id}/messages"
    return AccessCase(party=scenario.tenant, path=path, json={"body": "Hello"})


@register_case("GET /messages/{message_id}")
def build_message_read(scenario):
    message = create_message(scenario.admin, scenario.tenancy)
    return AccessCase(party=scenario.tenant, path=f"/messages/{message['id']}")
