from uuid import uuid4

from fanlight.inspections.schemas import InspectionBaselineItemSchema
from tests.factories.inspections import InspectionItemFactory, create_report


def get_baseline_items(client):
    [baseline] = client.get("/inspection-baselines").json["items"]
    return baseline["items"]


def test_baseline_items_have_their_schemas_shape_and_order(house, agent):
    report = create_report(house.property, house.admin)
    last_item = InspectionItemFactory(inspection_id=report.id, position=2, room='Siân’s "den"')
    first_item = InspectionItemFactory(
        inspection_id=report.id, position=1, rating=3, photo_file_ids=[uuid4()]
    )

    expected_items = InspectionBaselineItemSchema().dump([first_item, last_item], many=True)
    assert get_baseline_items(agent) == expected_items


def test_baseline_omits_removed_items(house, agent):
    report = create_report(house.property, house.admin)
    InspectionItemFactory(inspection_id=report.id, is_removed=True)

    assert get_baseline_items(agent) == []
