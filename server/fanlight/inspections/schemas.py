from typing import Any

from marshmallow import ValidationError, fields, validate, validates

from fanlight.core.schemas import (
    MAX_NAME_LENGTH,
    ApiSchema,
    BoundedInteger,
    CalendarDate,
    Choice,
    PageQuerySchema,
    PrebuiltNested,
    RecordSchema,
    Text,
)
from fanlight.inspections.hazards import (
    LIKELIHOOD_DENOMINATORS,
    OUTCOME_SCALE,
    HazardBand,
    is_valid_outcome_spread,
)
from fanlight.inspections.models import (
    MAX_ITEM_COUNT,
    MAX_PHOTO_COUNT,
    InspectionStatus,
    InspectionType,
    ItemKind,
)

MAX_TEXT_LENGTH = 4000


class InspectionBaselineQuerySchema(PageQuerySchema):
    property_id = fields.UUID()


class InspectionListQuerySchema(InspectionBaselineQuerySchema):
    status = Choice(InspectionStatus)
    search = Text(200, min_length=0)


class InspectionHazardSchema(ApiSchema):
    likelihood_denominator = fields.Integer(
        required=True, strict=True, validate=validate.OneOf(LIKELIHOOD_DENOMINATORS)
    )
    outcome_percentages = fields.List(
        fields.Float(),
        required=True,
        metadata={"description": "Extreme, severe, serious and moderate harm."},
    )
    action = Text(1000, is_multiline=True, required=True)

    @validates("outcome_percentages")
    def validate_outcomes(self, percentages: list[float], **_: Any) -> None:
        if not is_valid_outcome_spread(percentages):
            raise ValidationError(
                f"Must be 4 values that total 100, all but the largest one of {OUTCOME_SCALE}."
            )


class InspectionItemChangeSchema(ApiSchema):
    """Only the fields sent are changed. A new item needs `room` and `item`."""

    id = fields.UUID()
    kind = Choice(ItemKind)
    room = Text(MAX_NAME_LENGTH)
    item = Text(MAX_NAME_LENGTH)
    rating = BoundedInteger(1, 5, allow_none=True)
    note = Text(MAX_TEXT_LENGTH, min_length=0, is_multiline=True, allow_none=True)
    photo_file_ids = fields.List(fields.UUID(), validate=validate.Length(max=MAX_PHOTO_COUNT))
    # Unlike `photo_file_ids`, these keep a photo that the sender has not seen.
    added_photo_file_ids = fields.List(fields.UUID(), validate=validate.Length(max=MAX_PHOTO_COUNT))
    removed_photo_file_ids = fields.List(fields.UUID())
    meter_reading = Text(40, min_length=0, allow_none=True)
    occupier_count = BoundedInteger(0, 200, allow_none=True)
    area_square_metres = fields.Float(validate=validate.Range(0.01, 999.99), allow_none=True)
    hazard = fields.Nested(InspectionHazardSchema, allow_none=True)


class InspectionItemsSchema(ApiSchema):
    items = fields.List(
        fields.Nested(InspectionItemChangeSchema),
        load_default=list,
        validate=validate.Length(max=MAX_ITEM_COUNT),
    )


class InspectionUpdateSchema(InspectionItemsSchema):
    removed_item_ids = fields.List(fields.UUID(), load_default=list)


class InspectionCreateSchema(InspectionItemsSchema):
    id = fields.UUID()
    property_id = fields.UUID(required=True)
    type = Choice(InspectionType, required=True)
    tenancy_id = fields.UUID(load_default=None)
    inspected_date = CalendarDate(metadata={"description": "Today by default, and at the latest."})


class InspectionShareSchema(ApiSchema):
    tenancy_id = fields.UUID(load_default=None)
    is_shared_with_all_tenancies = fields.Boolean(load_default=False)


class InspectionFinaliseSchema(InspectionShareSchema):
    shared_with_tenant = fields.Boolean(load_default=False)


class InspectionCommentCreateSchema(ApiSchema):
    body = Text(MAX_TEXT_LENGTH, is_multiline=True, required=True)


class InspectionCommentSchema(RecordSchema):
    author_name = fields.String(required=True)
    body = fields.String(required=True)


class InspectionBaselineItemSchema(ApiSchema):
    id = fields.UUID(required=True)
    kind = Choice(ItemKind, required=True)
    room = fields.String(required=True)
    item = fields.String(required=True)
    rating = fields.Integer(required=True, allow_none=True)
    photo_file_ids = fields.List(fields.UUID(), required=True)


class InspectionBaselineSchema(ApiSchema):
    id = fields.UUID(required=True)
    property_id = fields.UUID(required=True)
    type = Choice(InspectionType, required=True)
    inspected_date = fields.Date(required=True)
    items = PrebuiltNested(InspectionBaselineItemSchema, many=True, required=True)


class InspectionItemSchema(InspectionBaselineItemSchema):
    note = fields.String(required=True, allow_none=True)
    meter_reading = fields.String(required=True, allow_none=True)
    occupier_count = fields.Integer(required=True, allow_none=True)
    area_square_metres = fields.Float(required=True, allow_none=True)
    hazard = fields.Nested(InspectionHazardSchema, required=True, allow_none=True)
    hazard_score = fields.Float(required=True, allow_none=True)
    hazard_band = Choice(HazardBand, required=True, allow_none=True)
    needs_action = fields.Boolean(required=True)
    previous_rating = fields.Integer(required=True, allow_none=True)
    previous_photo_file_id = fields.UUID(required=True, allow_none=True)
    repair_id = fields.UUID(required=True, allow_none=True)


class InspectionSummarySchema(RecordSchema):
    property_id = fields.UUID(required=True)
    address1 = fields.String(required=True)
    type = Choice(InspectionType, required=True)
    status = Choice(InspectionStatus, required=True)
    inspected_date = fields.Date(required=True)
    shared_with_tenant = fields.Boolean(required=True)
    pdf_file_id = fields.UUID(required=True, allow_none=True)
    item_count = fields.Integer(required=True)
    inspected_count = fields.Integer(required=True)
    action_count = fields.Integer(required=True)


class InspectionSchema(InspectionSummarySchema):
    tenancy_id = fields.UUID(required=True, allow_none=True)
    shared_tenancy_ids = fields.List(fields.UUID(), required=True)
    inspector_name = fields.String(required=True)
    items = fields.Nested(InspectionItemSchema, many=True, required=True)
    comments = fields.Nested(InspectionCommentSchema, many=True, required=True)
    can_comment = fields.Boolean(required=True)
