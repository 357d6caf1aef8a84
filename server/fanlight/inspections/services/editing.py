"""Starting, editing and discarding an inspection that is in progress."""

from collections.abc import Collection, Mapping, Sequence
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import inspect, select
from sqlalchemy.orm.attributes import flag_modified

from fanlight.core.access import Actor
from fanlight.core.clock import get_today
from fanlight.core.database import db
from fanlight.core.errors import ConflictError, InvalidInputError
from fanlight.core.records import RecordType, add_record
from fanlight.files.attachments import attach_files, authorize_files, detach_files
from fanlight.files.models import FileAttachment
from fanlight.files.services import delete_unattached_files
from fanlight.inspections.models import (
    MAX_ITEM_COUNT,
    MAX_PHOTO_COUNT,
    Inspection,
    InspectionItem,
    InspectionStatus,
    ItemKind,
)
from fanlight.inspections.queries import build_baseline_filter, get_items
from fanlight.inspections.rules import describe_result, needs_action
from fanlight.properties.models import Property, PropertyStatus
from fanlight.tenancies.sharing import find_default_tenancy, get_property_tenancy

Change = Mapping[str, Any]


def create_inspection(actor: Actor, home: Property, body: Mapping[str, Any]) -> Inspection:
    tenancy_id = body["tenancy_id"]
    tenancy = (
        get_property_tenancy(home.id, tenancy_id) if tenancy_id else find_default_tenancy(home.id)
    )
    if home.status == PropertyStatus.DRAFT:
        raise ConflictError("inspectedPropertyIsDraft", f"Property {home.id} is a draft")
    inspection_id = body.get("id", uuid4())
    if db.session.get(Inspection, inspection_id) is not None:
        raise ConflictError("inspectionAlreadySent", f"Inspection {inspection_id} already exists")

    baseline = select(Inspection.id).filter_by(property_id=home.id, type=body["type"])
    today = get_today()
    inspection = Inspection(
        id=inspection_id,
        property_id=home.id,
        tenancy_id=tenancy.id if tenancy else None,
        inspector_id=actor.user_id,
        previous_inspection_id=db.session.scalar(baseline.where(build_baseline_filter())),
        type=body["type"],
        # A phone's clock may be ahead, which must not reject the work that it has queued.
        inspected_date=min(body.get("inspected_date", today), today),
    )
    update_items(actor, add_record(inspection), body["items"])
    return inspection


def require_inspection_in_progress(inspection: Inspection) -> None:
    if inspection.status != InspectionStatus.IN_PROGRESS:
        raise ConflictError("inspectionFinalised", f"Inspection {inspection.id} is final")


def update_items(
    actor: Actor,
    inspection: Inspection,
    changes: Sequence[Change],
    removed_item_ids: Collection[UUID] = (),
) -> None:
    """Upsert `changes` into the locked `inspection`, then remove `removed_item_ids`.

    A change to a removed item restores it, so that a colleague's removal loses no finding.
    """
    require_inspection_in_progress(inspection)
    attach_new_photos(actor, inspection, changes)
    statement = select(InspectionItem).filter_by(inspection_id=inspection.id)
    items = {item.id: item for item in db.session.scalars(statement)}
    new_items = []
    for index, change in enumerate(changes):
        item_id = change.get("id", uuid4())
        if item_id not in items:
            check_new_item(index, change)
            items[item_id] = InspectionItem(
                inspection_id=inspection.id,
                id=item_id,
                position=len(items),
                kind=ItemKind.CONDITION,
                photo_file_ids=[],
            )
            new_items.append(items[item_id])
        apply_item_change(items[item_id], change)
    for item_id in items.keys() & set(removed_item_ids):
        items[item_id].is_removed = True
    align_changed_columns([item for item in db.session.dirty if isinstance(item, InspectionItem)])

    update_counts(inspection, [item for item in items.values() if not item.is_removed])
    if new_items and inspection.previous_inspection_id:
        copy_previous_results(new_items, get_items(inspection.previous_inspection_id))
    db.session.add_all(new_items)
    db.session.flush()


def apply_item_change(item: InspectionItem, change: Change) -> None:
    values = {"photo_file_ids": item.photo_file_ids, **change, "is_removed": False}
    file_ids = dict.fromkeys([*values["photo_file_ids"], *values.pop("added_photo_file_ids", ())])
    removed_file_ids = set(values.pop("removed_photo_file_ids", ()))
    values["photo_file_ids"] = [file_id for file_id in file_ids if file_id not in removed_file_ids]
    for name, value in values.items():
        setattr(item, name, value)


def align_changed_columns(items: Sequence[InspectionItem]) -> None:
    """Make a flush update `items` in one statement. It groups rows by their changed columns."""
    attributes = [attribute for item in items for attribute in inspect(item).attrs]
    changed_names = {attribute.key for attribute in attributes if attribute.history.has_changes()}
    for item in items:
        for name in changed_names:
            flag_modified(item, name)


def check_new_item(index: int, change: Change) -> None:
    if "room" not in change or "item" not in change:
        message = f"`items[{index}]` is a new item, so it needs `room` and `item`"
        raise InvalidInputError("inspectionItemUnknown", message, {"field": "items"})


def update_counts(inspection: Inspection, items: Sequence[InspectionItem]) -> None:
    photo_count = sum(len(item.photo_file_ids) for item in items)
    if len(items) > MAX_ITEM_COUNT:
        message = f"The inspection would have {len(items)} items; the limit is {MAX_ITEM_COUNT}"
        raise InvalidInputError("tooManyInspectionItems", message, {"maxCount": MAX_ITEM_COUNT})
    if photo_count > MAX_PHOTO_COUNT:
        message = f"The inspection would have {photo_count} photos; the limit is {MAX_PHOTO_COUNT}"
        raise InvalidInputError("tooManyInspectionPhotos", message, {"maxCount": MAX_PHOTO_COUNT})
    inspection.item_count = len(items)
    inspection.inspected_count = sum(describe_result(item) is not None for item in items)
    inspection.action_count = sum(map(needs_action, items))


def copy_previous_results(
    items: Sequence[InspectionItem], previous_items: Sequence[InspectionItem]
) -> None:
    """Match each item by its id, or else by its room and name."""

    def get_name_key(item: InspectionItem) -> tuple[str, str]:
        return item.room.casefold(), item.item.casefold()

    previous_by_id = {item.id: item for item in previous_items}
    previous_by_name = {get_name_key(item): item for item in previous_items}
    for item in items:
        if previous := previous_by_id.get(item.id) or previous_by_name.get(get_name_key(item)):
            item.previous_rating = previous.rating
            item.previous_photo_file_id = next(iter(previous.photo_file_ids), None)


def get_attached_file_ids(inspection: Inspection) -> set[UUID]:
    statement = select(FileAttachment.file_id).filter_by(
        record_type=RecordType.INSPECTION, record_id=inspection.id
    )
    return set(db.session.scalars(statement))


def attach_new_photos(actor: Actor, inspection: Inspection, changes: Sequence[Change]) -> None:
    file_ids = {
        file_id
        for change in changes
        for name in ("photo_file_ids", "added_photo_file_ids")
        for file_id in change.get(name, ())
    }
    if file_ids:
        new_file_ids = file_ids - get_attached_file_ids(inspection)
        authorize_files(actor, new_file_ids, mime_prefix="image/")
        attach_files(new_file_ids, RecordType.INSPECTION, inspection.id)


def delete_unused_photos(inspection: Inspection, items: Sequence[InspectionItem]) -> None:
    """Detach each photo that none of `items` shows, and delete it unless another record has it."""
    used_file_ids = {file_id for item in items for file_id in item.photo_file_ids}
    unused_file_ids = get_attached_file_ids(inspection) - used_file_ids
    if unused_file_ids:
        detach_files(unused_file_ids, RecordType.INSPECTION, inspection.id)
        delete_unattached_files(unused_file_ids)


def discard_inspection(inspection: Inspection) -> None:
    require_inspection_in_progress(inspection)
    delete_unused_photos(inspection, [])
    db.session.delete(inspection)
    db.session.flush()
