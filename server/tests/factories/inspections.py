from datetime import date
from uuid import uuid4

from factory import LazyFunction, Sequence

from fanlight.core.clock import get_now
from fanlight.core.records import add_record
from fanlight.inspections.models import (
    Inspection,
    InspectionItem,
    InspectionShare,
    InspectionStatus,
    InspectionType,
    ItemKind,
)
from tests.factories.base import ModelFactory


class InspectionFactory(ModelFactory):
    class Meta:
        model = Inspection

    type = InspectionType.MID_TERM
    inspected_date = date(2027, 1, 10)


class InspectionItemFactory(ModelFactory):
    class Meta:
        model = InspectionItem

    id = LazyFunction(uuid4)
    position = Sequence(int)
    kind = ItemKind.CONDITION
    room = "Kitchen"
    item = "Sink and taps"
    photo_file_ids = LazyFunction(list)


def create_inspection(home, inspector, **values):
    """Create an inspection in progress, without items, by the membership `inspector`."""
    return InspectionFactory(property_id=home.id, inspector_id=inspector.user_id, **values)


def create_report(home, inspector, *tenancies, **values):
    """Create a final inspection, without its PDF, that is shared with `tenancies`."""
    inspection = create_inspection(
        home,
        inspector,
        status=InspectionStatus.FINAL,
        finalised_at=get_now(),
        shared_with_tenant=bool(tenancies),
        **values,
    )
    for tenancy in tenancies:
        add_record(InspectionShare(inspection_id=inspection.id, tenancy_id=tenancy.id))
    return inspection


def build_item(**values):
    """Return an element of `items` in a request body."""
    item = {"room": "Kitchen", "item": "Sink and taps", "rating": 4, "note": "", "photoFileIds": []}
    return item | values
