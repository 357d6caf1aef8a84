from tests.access.scenario import AccessCase, register_case
from tests.factories.notifications import create_notification


def build_collection_case(scenario, path, json=None):
    notification = create_notification(scenario.tenant, property_id=scenario.property.id)
    return AccessCase(party=scenario.tenant, path=path, json=json, private_values=[notification.id])


@register_case("GET /notifications")
def build_list(scenario):
    return build_collection_case(scenario, "/notifications")


@register_case("GET /notifications/unread-count")
def build_unread_count(scenario):
    return build_collection_case(scenario, "/notifications/unread-count")


@register_case("POST /notifications/read-all")
def build_mark_all_read(scenario):
    return build_collection_case(scenario, "/notifications/read-all")


@register_case("GET /notifications/{notification_id}")
def build_read_case(scenario):
    notification = create_notification(scenario.tenant)
    return AccessCase(party=scenario.tenant, path=f"/notifications/{notification.id}")


@register_case("POST /notifications/{notification_id}/read")
def build_mark_read(scenario):
    notification = create_notification(scenario.tenant)
    return AccessCase(party=scenario.tenant, path=f"/notifications/{notification.id}/read")


@register_case("GET /me/notification-preferences")
def build_preference_list(scenario):
    return build_collection_case(scenario, "/me/notification-preferences")


@register_case("PATCH /me/notification-preferences")
def build_preference_update(scenario):
    changes = {"category": "messages", "isPushEnabled": False}
    return build_collection_case(scenario, "/me/notification-preferences", changes)
