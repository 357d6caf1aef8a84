from functools import partial
from uuid import uuid4

import pytest

from fanlight.files.models import JPEG_MIME
from tests.factories.accounts import create_agent
from tests.factories.files import create_file
from tests.factories.inspections import InspectionItemFactory, build_item, create_report
from tests.support.client import get_error, get_item_ids, run_concurrently, sign_in
from tests.support.tasks import get_task_kinds

HAZARD = {"likelihoodDenominator": 30, "outcomePercentages": [2, 10, 20, 68], "action": "Fix it."}


def add_items(client, path, *items):
    response = client.patch(path, {"items": list(items)})
    assert response.status_code == 200, response.text
    return response.json["items"]


def test_a_repeated_patch_adds_an_item_once(agent, path):
    item = build_item(id=str(uuid4()))
    add_items(agent, path, item)

    assert len(add_items(agent, path, item)) == 1


def test_a_change_keeps_the_fields_that_it_omits(agent, path):
    [item] = add_items(agent, path, build_item(note="Limescale"))

    [changed_item] = add_items(agent, path, {"id": item["id"], "rating": 3})

    assert (changed_item["rating"], changed_item["note"]) == (3, "Limescale")


def test_concurrent_edits_of_different_items_are_both_kept(house, agent, path):
    items = add_items(agent, path, build_item(rating=None), build_item(item="Hob", rating=None))
    clients = [agent, sign_in(house.landlord)]

    run_concurrently(
        *(
            partial(client.patch, path, {"items": [{"id": item["id"], "rating": rating}]})
            for client, item, rating in zip(clients, items, (2, 5), strict=True)
        )
    )

    inspection = agent.get(path).json
    assert [item["rating"] for item in inspection["items"]] == [2, 5]
    assert (inspection["inspectedCount"], inspection["actionCount"]) == (2, 1)


def test_a_late_edit_restores_a_removed_item(agent, path):
    [item] = add_items(agent, path, build_item())
    assert agent.patch(path, {"removedItemIds": [item["id"]]}).json["items"] == []

    [restored_item] = add_items(agent, path, {"id": item["id"], "rating": 1})

    assert restored_item["item"] == "Sink and taps"


@pytest.mark.parametrize(
    "item",
    [
        {"rating": 3},
        build_item(rating=6),
        build_item(hazard=HAZARD | {"likelihoodDenominator": 7}),
        build_item(hazard=HAZARD | {"outcomePercentages": [2, 10, 20, 60]}),
    ],
)
def test_an_invalid_item_rejects_the_whole_patch(agent, path, item):
    assert agent.patch(path, {"items": [build_item(), item]}).status_code == 422
    assert agent.get(path).json["items"] == []


def test_the_item_limit_counts_existing_items(agent, path, monkeypatch):
    monkeypatch.setattr("fanlight.inspections.services.editing.MAX_ITEM_COUNT", 2)
    add_items(agent, path, build_item(), build_item())

    response = agent.patch(path, {"items": [build_item()]})

    assert get_error(response) == (422, "tooManyInspectionItems")


def test_added_and_removed_photos_keep_one_that_the_sender_has_not_seen(house, agent, path):
    seen_id, unseen_id, added_id = (str(create_file(house.admin, JPEG_MIME).id) for _ in range(3))
    [item] = add_items(agent, path, build_item(photoFileIds=[seen_id, unseen_id]))
    change = {"id": item["id"], "addedPhotoFileIds": [added_id], "removedPhotoFileIds": [seen_id]}

    [changed_item] = add_items(agent, path, change)

    assert changed_item["photoFileIds"] == [unseen_id, added_id]


def test_photo_added_twice_is_listed_once(house, agent, path):
    photo_id = str(create_file(house.admin, JPEG_MIME).id)
    [item] = add_items(agent, path, build_item(photoFileIds=[photo_id]))

    [changed_item] = add_items(agent, path, {"id": item["id"], "addedPhotoFileIds": [photo_id]})

    assert changed_item["photoFileIds"] == [photo_id]


@pytest.mark.parametrize("field_name", ["photoFileIds", "addedPhotoFileIds"])
def test_another_users_photo_is_refused(agent, path, field_name):
    photo = create_file(create_agent(), JPEG_MIME)

    response = agent.patch(path, {"items": [build_item(**{field_name: [str(photo.id)]})]})

    assert response.status_code == 403


def test_the_server_scores_a_hazard(agent, path):
    [item] = add_items(agent, path, build_item(kind="hazard", hazard=HAZARD))

    assert (item["hazardScore"], item["hazardBand"], item["needsAction"]) == (1222.67, "high", True)


def test_items_match_the_last_inspection_by_id_or_name(house, agent):
    report = create_report(house.property, house.admin)
    renamed_item = InspectionItemFactory(inspection_id=report.id, item="Cooker", rating=5)
    InspectionItemFactory(inspection_id=report.id, rating=3)
    items = [build_item(id=str(renamed_item.id), item="Oven"), build_item(), build_item(item="Bin")]
    body = {"propertyId": str(house.property.id), "type": "midTerm", "items": items}

    inspection = agent.post("/inspections", body).json

    assert [item["previousRating"] for item in inspection["items"]] == [5, 3, None]


def test_the_baseline_is_the_latest_final_inspection(house, agent, path):
    create_report(house.property, house.admin)
    latest_report = create_report(house.property, house.admin)

    assert get_item_ids(agent.get("/inspection-baselines")) == [str(latest_report.id)]


def test_a_final_inspection_cannot_be_changed(agent, path):
    agent.post(f"{path}/finalise", {"sharedWithTenant": False})

    assert get_error(agent.patch(path, {"items": [build_item()]})) == (409, "inspectionFinalised")
    assert get_error(agent.delete(path)) == (409, "inspectionFinalised")


def test_discarding_deletes_the_photos(house, agent, path):
    photo_id = str(create_file(house.admin, JPEG_MIME).id)
    add_items(agent, path, build_item(photoFileIds=[photo_id]))

    assert agent.delete(path).status_code == 204
    assert agent.get(f"/files/{photo_id}").status_code == 404


def test_an_inspection_is_a_task_until_it_is_final(agent, path):
    assert get_task_kinds(agent, "inspection") == ["inspectionUnfinished"]

    agent.post(f"{path}/finalise", {"sharedWithTenant": False})

    assert get_task_kinds(agent, "inspection") == []


def test_reading_an_inspection_takes_at_most_eight_queries(agent, path, sql_statements):
    add_items(agent, path, *[build_item()] * 30)
    sql_statements.clear()

    assert len(agent.get(path).json["items"]) == 30
    assert len(sql_statements) <= 8
