from tests.support.client import sign_in


def get_notifications(membership):
    return sign_in(membership).get("/notifications").json["items"]


def get_notification_kinds(membership):
    return [notification["kind"] for notification in get_notifications(membership)]
