"""Redacts the person from text that anyone typed."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, or_, select, tuple_, update
from sqlalchemy.orm import InstrumentedAttribute

from fanlight.accounts.models import Invite, Supplier
from fanlight.agreements.models import Agreement, AgreementSigner, AgreementVersion
from fanlight.compliance.models import MoveInRecord
from fanlight.core.database import db
from fanlight.documents.models import Document
from fanlight.files.models import File
from fanlight.inspections.models import Inspection, InspectionComment, InspectionItem
from fanlight.maintenance.models import MaintenanceComment, MaintenanceRequest
from fanlight.marketplace.models import ServiceOffering, ServiceOrder
from fanlight.messaging.models import Message, Thread
from fanlight.notifications.models import Notification
from fanlight.privacy.erasure.subjects import Subject, build_id_filter
from fanlight.privacy.erasure.uploads import build_related_file_filter
from fanlight.rent_notices.models import RentNotice, RentNoticeRecipient
from fanlight.tenancies.models import Tenancy


@dataclass(frozen=True)
class TextSource:
    """Free-text `columns` of one table, and the rows in which the person may be named."""

    columns: Sequence[InstrumentedAttribute[Any]]
    condition: ColumnElement[bool]


def get_text_sources(subject: Subject) -> list[TextSource]:
    def build_property_filter(model: Any) -> ColumnElement[bool]:
        return build_id_filter(model.property_id, subject.property_ids)

    def build_parent_filter(column: SQLColumnExpression[Any], parent: Any) -> ColumnElement[bool]:
        return column.in_(select(parent.id).where(build_property_filter(parent)))

    version_ids = select(AgreementVersion.id).where(
        build_parent_filter(AgreementVersion.agreement_id, Agreement)
    )
    item, repair, order = InspectionItem, MaintenanceRequest, ServiceOrder
    return [
        TextSource([AgreementSigner.decline_reason], AgreementSigner.version_id.in_(version_ids)),
        TextSource([Document.title], build_property_filter(Document)),
        TextSource(
            [File.name],
            or_(
                build_related_file_filter(subject, subject.property_ids),
                File.owner_id.in_([subject.user.id] if subject.user else []),
            ),
        ),
        TextSource(
            [InspectionComment.body],
            build_parent_filter(InspectionComment.inspection_id, Inspection),
        ),
        TextSource(
            [item.room, item.item, item.note, item.meter_reading, item.hazard],
            build_parent_filter(item.inspection_id, Inspection),
        ),
        TextSource(
            [Invite.supplier_name], build_id_filter(Invite.invited_by, subject.related_user_ids)
        ),
        TextSource(
            [MaintenanceComment.body], build_parent_filter(MaintenanceComment.request_id, repair)
        ),
        TextSource(
            [
                repair.description,
                repair.access_notes,
                repair.contractor_name,
                repair.contractor_phone,
            ],
            build_property_filter(repair),
        ),
        TextSource([Message.body], build_parent_filter(Message.thread_id, Thread)),
        TextSource(
            [MoveInRecord.deposit_reference], build_parent_filter(MoveInRecord.tenancy_id, Tenancy)
        ),
        TextSource(
            [Notification.title, Notification.body],
            or_(
                build_property_filter(Notification),
                Notification.property_id.is_(None)
                & build_id_filter(Notification.user_id, subject.related_user_ids),
            ),
        ),
        TextSource(
            [RentNoticeRecipient.note],
            build_parent_filter(RentNoticeRecipient.notice_id, RentNotice),
        ),
        TextSource(
            [ServiceOffering.description], ServiceOffering.supplier_id.in_(subject.supplier_ids)
        ),
        TextSource(
            [
                order.description,
                order.notes,
                order.status_note,
                order.access_contact_name,
                order.access_contact_phone,
            ],
            build_property_filter(order),
        ),
        TextSource([Supplier.name], Supplier.id.in_(subject.supplier_ids)),
        TextSource([Tenancy.room_name], build_property_filter(Tenancy)),
    ]


def redact_free_text(subject: Subject) -> None:
    for source in get_text_sources(subject):
        for column in source.columns:
            redact_column(subject, column, source.condition)


def redact_column(
    subject: Subject, column: InstrumentedAttribute[Any], condition: ColumnElement[bool]
) -> None:
    model = column.class_
    key_columns = column.parent.mapper.primary_key
    statement = select(column, *key_columns).where(condition).execution_options(yield_per=1000)
    matching_keys = [
        key
        for value, *key in db.session.execute(statement)
        if subject.redactor.redact_value(value) != value
    ]
    for key in matching_keys:
        # Only matching rows are locked, and each is read again in case it was edited meanwhile.
        is_match = tuple_(*key_columns).in_([key])
        value = db.session.scalar(select(column).where(is_match).with_for_update())
        redacted_value = subject.redactor.redact_value(value)
        db.session.execute(update(model).where(is_match).values({column: redacted_value}))
