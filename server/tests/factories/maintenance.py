from fanlight.core.records import add_record
from fanlight.maintenance.models import (
    MaintenanceCategory,
    MaintenanceComment,
    MaintenanceRequest,
    MaintenanceShare,
    Urgency,
)
from tests.factories.base import ModelFactory


class MaintenanceRequestFactory(ModelFactory):
    class Meta:
        model = MaintenanceRequest

    category = MaintenanceCategory.PLUMBING
    urgency = Urgency.ROUTINE
    description = "The kitchen tap drips."


class MaintenanceCommentFactory(ModelFactory):
    class Meta:
        model = MaintenanceComment

    body = "Any weekday morning suits me."
    is_internal = False


def create_repair(home, reporter, *tenancies, **values):
    """Create a request of the membership `reporter` that is shared with `tenancies`."""
    repair = MaintenanceRequestFactory(property_id=home.id, reported_by=reporter.user_id, **values)
    for tenancy in tenancies:
        add_record(MaintenanceShare(request_id=repair.id, tenancy_id=tenancy.id))
    return repair


def build_report(home, **values):
    """Return a body for `POST /maintenance-requests`."""
    return {
        "propertyId": str(home.id),
        "category": "plumbing",
        "urgency": "routine",
        "description": "The kitchen tap drips.",
        "photoFileIds": [],
        **values,
    }
