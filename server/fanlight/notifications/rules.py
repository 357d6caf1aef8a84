from fanlight.core.access import Role
from fanlight.notifications.models import NotificationCategory

SUPPLIER_CATEGORIES = (
    NotificationCategory.ACCOUNT,
    NotificationCategory.MESSAGES,
    NotificationCategory.ORDERS,
)
MANAGER_ONLY_CATEGORIES = (NotificationCategory.COMPLIANCE, NotificationCategory.REFERENCING)


def get_role_categories(role: Role | None) -> list[NotificationCategory]:
    """Return the categories in which `role` can receive a notification."""
    if role == Role.SUPPLIER:
        return list(SUPPLIER_CATEGORIES)
    excluded_categories = MANAGER_ONLY_CATEGORIES if role == Role.TENANT else ()
    return [category for category in NotificationCategory if category not in excluded_categories]
