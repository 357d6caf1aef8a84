"""The contents of an export. Columns are listed one by one, so nothing is exported by default.

What a user wrote or uploaded for an agency is the agency's, and describes other people.
"""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Select, or_, select

from fanlight.accounts.models import (
    Agency,
    AuthSession,
    Contact,
    Invite,
    Membership,
    SignInCode,
    Supplier,
    User,
)
from fanlight.accounts.sessions import find_membership_actor
from fanlight.agreements.models import AgreementSigner
from fanlight.core.access import AGENT_ROLES
from fanlight.core.audit import AuditEvent
from fanlight.core.database import JsonObject, db
from fanlight.core.schemas import convert_to_camel_case
from fanlight.documents.models import Document, DocumentOpening
from fanlight.files.attachments import FILE_POLICIES
from fanlight.files.models import File, FileAttachment
from fanlight.inspections.models import Inspection, InspectionComment
from fanlight.maintenance.models import MaintenanceComment, MaintenanceRequest
from fanlight.marketplace.models import ServiceOffering, ServiceOrder
from fanlight.messaging.models import Message
from fanlight.notifications.models import Notification, NotificationPreference
from fanlight.properties.models import Property
from fanlight.referencing.models import ReferenceRequest
from fanlight.rent_notices.models import RentNotice, RentNoticeRecipient
from fanlight.rent_notices.services.forms import PREVIEW_FILE_NAME
from fanlight.tenancies.models import Tenancy, TenancyTenant

ADDRESS_COLUMNS = (Property.address1, Property.address2, Property.town, Property.postcode)


def select_columns(model: Any, names: str) -> Select[Any]:
    """Select the space-separated columns `names` of `model`."""
    return select(*(getattr(model, name) for name in names.split()))


def build_account_sections(user: User) -> dict[str, Select[Any]]:
    supplier_ids = select(Membership.supplier_id).filter_by(user_id=user.id)
    return {
        "roles": select_columns(Membership, "role created_at removed_at")
        .add_columns(Agency.name.label("agency_name"))
        .outerjoin_from(Membership, Agency)
        .where(Membership.user_id == user.id),
        "contactRecords": select_columns(Contact, "kind name email phone address").filter_by(
            user_id=user.id
        ),
        "sessions": select_columns(AuthSession, "created_at last_used_at").filter_by(
            user_id=user.id
        ),
        "signInRequests": select_columns(SignInCode, "created_at ip_address").where(
            SignInCode.email == user.email, SignInCode.used_at.is_not(None)
        ),
        "invites": select_columns(Invite, "created_at role status").filter_by(email=user.email),
        "notifications": select_columns(Notification, "created_at category kind read_at").filter_by(
            user_id=user.id
        ),
        "notificationPreferences": select_columns(
            NotificationPreference, "category is_push_enabled is_email_enabled"
        ).filter_by(user_id=user.id),
        "activity": select_columns(AuditEvent, "created_at record_type type").filter_by(
            actor_user_id=user.id
        ),
        "suppliers": select_columns(Supplier, "name coverage_areas registration_number").where(
            Supplier.id.in_(supplier_ids)
        ),
        "offerings": select_columns(
            ServiceOffering, "service_type price_pence description is_active"
        ).where(ServiceOffering.supplier_id.in_(supplier_ids)),
        "orders": select_columns(
            ServiceOrder, "created_at service_type price_pence status requested_date completed_at"
        ).where(
            or_(
                ServiceOrder.supplier_id.in_(supplier_ids),
                (ServiceOrder.ordered_by == user.id) & ServiceOrder.agency_id.is_(None),
            )
        ),
    }


def build_letting_sections(user: User) -> dict[str, Select[Any]]:
    contact_ids = select(Contact.id).filter_by(user_id=user.id)
    tenancy_ids = select(TenancyTenant.tenancy_id).where(TenancyTenant.contact_id.in_(contact_ids))
    is_own_home = or_(
        Property.landlord_id.in_(contact_ids),
        Property.id.in_(select(Tenancy.property_id).where(Tenancy.id.in_(tenancy_ids))),
    )
    home_repair_ids = select(MaintenanceRequest.id).join(Property).where(is_own_home)
    return {
        "properties": select_columns(
            Property, "type bedrooms status gas_safety_expiry epc_expiry eicr_expiry"
        )
        .add_columns(*ADDRESS_COLUMNS)
        .where(Property.landlord_id.in_(contact_ids)),
        "tenancies": select_columns(
            Tenancy, "status room_name start_date end_date rent_pence rent_period deposit_pence"
        )
        .add_columns(*ADDRESS_COLUMNS)
        .join_from(Tenancy, Property)
        .where(Tenancy.id.in_(tenancy_ids)),
        "signatures": select_columns(
            AgreementSigner,
            "role signed_at typed_name signature_file_id pdf_sha256 consent_wording ip_address "
            "user_agent",
        ).filter_by(user_id=user.id),
        "rentNotices": select_columns(RentNoticeRecipient, "response responded_at note")
        .add_columns(
            RentNotice.served_date,
            RentNotice.effective_date,
            RentNotice.current_rent_pence,
            RentNotice.proposed_rent_pence,
        )
        .join_from(RentNoticeRecipient, RentNotice)
        .where(RentNoticeRecipient.contact_id.in_(contact_ids)),
        "repairReports": select_columns(
            MaintenanceRequest,
            "created_at category urgency status description access_notes photo_file_ids",
        )
        .filter_by(reported_by=user.id)
        .where(MaintenanceRequest.id.in_(home_repair_ids.correlate(None))),
        "repairComments": select_columns(MaintenanceComment, "created_at body")
        .filter_by(author_id=user.id, is_internal=False)
        .where(MaintenanceComment.request_id.in_(home_repair_ids)),
        "inspectionComments": select_columns(InspectionComment, "created_at body")
        .filter_by(author_id=user.id)
        .where(
            InspectionComment.inspection_id.in_(
                select(Inspection.id).join(Property).where(is_own_home)
            )
        ),
        "references": select_columns(
            ReferenceRequest, "created_at applicant_name applicant_email product status outcome"
        ).filter_by(applicant_email=user.email),
        "messages": select_columns(Message, "created_at body attachment_file_id").where(
            Message.sender_id == user.id, Message.sender_role.not_in(AGENT_ROLES)
        ),
        "documents": select_columns(Document, "created_at title category file_id").filter_by(
            uploaded_by=user.id, agency_id=None
        ),
        "documentsOpened": select(DocumentOpening.opened_at, Document.category)
        .join_from(DocumentOpening, Document)
        .where(DocumentOpening.user_id == user.id),
    }


def fetch_rows(statement: Select[Any]) -> list[JsonObject]:
    return [
        {convert_to_camel_case(name): value for name, value in row.items()}
        for row in db.session.execute(statement).mappings()
    ]


def get_personal_data(user: User) -> JsonObject:
    profile = select_columns(User, "id created_at name email phone address").filter_by(id=user.id)
    sections = build_account_sections(user) | build_letting_sections(user)
    return {
        "profile": fetch_rows(profile)[0],
        **{name: fetch_rows(statement) for name, statement in sections.items()},
    }


def get_own_files(user: User) -> Sequence[File]:
    """Return the user's signatures, and the uploads that they can read in a role of their own."""
    membership_ids = select(Membership.id).filter_by(user_id=user.id, agency_id=None)
    actors = list(
        filter(None, map(find_membership_actor, db.session.scalars(membership_ids).all()))
    )

    def is_exportable(file: File) -> bool:
        attachments = db.session.scalars(select(FileAttachment).filter_by(file_id=file.id)).all()
        return not attachments or any(
            FILE_POLICIES[item.record_type](actor, item) for item in attachments for actor in actors
        )

    uploads = select(File).where(File.owner_id == user.id, File.name != PREVIEW_FILE_NAME)
    signature_ids = select(AgreementSigner.signature_file_id).filter_by(user_id=user.id)
    return [
        *filter(is_exportable, db.session.scalars(uploads.order_by(File.created_at)).all()),
        *db.session.scalars(select(File).where(File.id.in_(signature_ids))),
    ]
