"""Builds records in which one person is a tenant, a landlord, an agent and a supplier."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import func, update

from fanlight.accounts.invites import create_invite
from fanlight.accounts.memberships import join_as_landlord, register_role
from fanlight.accounts.models import Agency, Membership, SignInCode, Supplier, User
from fanlight.accounts.sessions import find_membership_actor
from fanlight.compliance.models import MoveInRecord
from fanlight.core.access import Role
from fanlight.core.clock import get_now
from fanlight.core.database import db
from fanlight.core.jobs import enqueue_job
from fanlight.core.records import RecordType, add_record, update_record
from fanlight.documents.models import DocumentCategory
from fanlight.files.attachments import attach_files
from fanlight.imports.models import PortfolioImport
from fanlight.inspections.models import InspectionComment
from fanlight.referencing.models import ReferenceStatus
from fanlight.tenancies.models import Tenancy
from tests.factories.accounts import create_agent, create_tenant
from tests.factories.agreements import (
    build_signature,
    create_draft_tenancy,
    create_sent_agreement,
    sign_agreement,
)
from tests.factories.appointments import create_appointment
from tests.factories.imports import build_csv
from tests.factories.inspections import InspectionItemFactory, create_report
from tests.factories.maintenance import MaintenanceCommentFactory, create_repair
from tests.factories.marketplace import create_offering, create_order
from tests.factories.messaging import create_message
from tests.factories.properties import create_property
from tests.factories.referencing import create_reference
from tests.factories.rent_notices import create_notice
from tests.factories.tenancies import create_tenancy
from tests.privacy.columns import FREE_TEXT_COLUMNS
from tests.privacy.support import (
    ADDRESS,
    EMAIL,
    IP_ADDRESS,
    MENTION,
    NAME,
    PERSON,
    PHONE,
    create_pdf_upload,
    get_searchable_columns,
)
from tests.support.client import run_jobs, sign_in


@dataclass(kw_only=True)
class Letting:
    agent: Membership
    tenant: Membership
    joint_tenant: Membership
    tenancy: Tenancy
    agreement_path: str


def create_signed_letting(agent=None, tenant=None, owner=None, **agreement_options):
    """Return a joint tenancy whose agreement everyone has signed. By default the person rents."""
    agent, tenant = agent or create_agent(), tenant or create_tenant(**PERSON)
    joint_tenant = create_tenant(name="Joe Marsh", email="joe@example.test")
    tenancy = create_draft_tenancy(create_property(agent, owner), tenant, joint_tenant)
    agreement = create_sent_agreement(sign_in(agent), tenancy, **agreement_options)
    path = f"/agreements/{agreement['id']}"
    for signer in (tenant, joint_tenant, agent):
        name = db.session.get_one(User, signer.user_id).name
        response = sign_in(signer).post(
            f"{path}/sign",
            build_signature(agreement, typedName=name),
            headers={"User-Agent": f"Phone of {name}"},
            environ_base={"REMOTE_ADDR": IP_ADDRESS if name == NAME else "198.51.100.1"},
        )
        assert response.status_code == 200, response.text
    run_jobs()
    return Letting(
        agent=agent, tenant=tenant, joint_tenant=joint_tenant, tenancy=tenancy, agreement_path=path
    )


def upload_document(manager, tenancy, text, category=DocumentCategory.OTHER):
    """Share a PDF of `text` with `tenancy`, and return the file's id."""
    file = create_pdf_upload(manager, text)
    body = {
        "propertyId": str(tenancy.property_id),
        "tenancyId": str(tenancy.id),
        "fileId": str(file.id),
        "title": "Letter",
        "category": category,
        "visibleTo": ["tenant"],
    }
    response = sign_in(manager).post("/documents", body)
    assert response.status_code == 201, response.text
    return file.id


def create_complete_history():
    letting = create_signed_letting(extraClauses=[MENTION])
    user = db.session.get_one(User, letting.tenant.user_id)
    update_record(user, {"address": ADDRESS, "push_token": "token-zq1984"})
    add_tenant_history(letting)
    add_manager_history(user)
    add_supplier_history(user, letting)
    run_jobs()
    return letting


def add_tenant_history(letting):
    agent, tenant, tenancy = letting.agent, letting.tenant, letting.tenancy
    home = tenancy.property
    create_message(
        tenant,
        tenancy,
        "I moved from Larkspur Mews.",
        attachmentFileId=str(create_pdf_upload(tenant, MENTION).id),
    )
    sign_in(agent).post(
        f"/threads/{tenancy.id}/messages", {"body": MENTION}, headers={"Idempotency-Key": "first"}
    )
    upload_document(agent, tenancy, MENTION)
    create_pdf_upload(agent, MENTION)
    repair = create_repair(home, tenant, tenancy)
    MaintenanceCommentFactory(request_id=repair.id, author_id=agent.user_id)
    db.session.merge(MoveInRecord(tenancy_id=tenancy.id))

    inspection = create_report(home, agent, tenancy)
    InspectionItemFactory(inspection_id=inspection.id, rating=2, note=MENTION)
    enqueue_job("inspections.generate_report", inspection.id)
    add_record(
        InspectionComment(
            inspection_id=inspection.id,
            author_id=tenant.user_id,
            body="Agreed.",
            tenancy_ids=[tenancy.id],
        )
    )
    InspectionItemFactory(inspection_id=create_report(home, agent).id, hazard={"action": MENTION})

    report = create_pdf_upload(agent, MENTION)
    reference = create_reference(
        agent,
        tenancy,
        is_paid=True,
        status=ReferenceStatus.COMPLETED,
        applicant_name=NAME,
        applicant_email=EMAIL,
        provider_ref="check-zq1984",
        result_file_id=report.id,
    )
    attach_files([report.id], RecordType.REFERENCE, reference.id)

    earlier_tenancy = create_tenancy(create_property(agent), tenant, allows_email_service=True)
    create_notice(agent, earlier_tenancy)
    create_invite(
        find_membership_actor(agent.id), EMAIL, Role.TENANT, contact_id=tenancy.tenants[0].id
    )
    create_invite(find_membership_actor(agent.id), "other@example.test", Role.SUPPLIER)


def add_manager_history(user):
    """The person owns the home, and signs for an agency that is named after them."""
    landlord, agent = join_as_landlord(user), register_role(user, Role.AGENT_ADMIN, None)
    agency_values = {"report_footer": MENTION, "out_of_hours_phone": PHONE, "address": ADDRESS}
    update_record(db.session.get_one(Agency, agent.agency_id), agency_values)
    home = create_property(landlord)
    create_notice(
        landlord, create_tenancy(home, create_tenant(), allows_email_service=True), typedName=NAME
    )
    create_sent_agreement(
        sign_in(landlord), create_draft_tenancy(create_property(landlord), create_tenant())
    )
    create_appointment(home, landlord, agent)

    tenant = create_tenant()
    managed_tenancy = create_tenancy(create_property(agent), tenant, allows_email_service=True)
    create_notice(agent, managed_tenancy, typedName=NAME)
    agreement = create_sent_agreement(
        sign_in(agent), create_draft_tenancy(create_property(agent), tenant)
    )
    for signer, typed_name in ((tenant, "Tia Lund"), (agent, NAME)):
        assert sign_agreement(sign_in(signer), agreement, typedName=typed_name).status_code == 200


def add_supplier_history(user, letting):
    supplier = add_record(Supplier(name=f"{NAME} Gas", registration_number="zq1984"))
    membership = add_record(
        Membership(user_id=user.id, role=Role.SUPPLIER, supplier_id=supplier.id)
    )
    offering = create_offering(membership, description=MENTION)
    create_order(letting.tenancy.property, letting.agent, offering)


def add_short_lived_history(letting):
    """Add the records that would expire by themselves between a request and its erasure."""
    agent, tenancy = letting.agent, letting.tenancy
    sign_in(agent).post("/evidence-packs", {"tenancyId": str(tenancy.id)})
    run_jobs()
    add_record(
        SignInCode(email=EMAIL, ip_address=IP_ADDRESS, expires_at=get_now() + timedelta(days=2))
    )
    sheet = build_csv({"Tenant name": NAME})
    details = {"value": NAME}
    add_record(
        PortfolioImport(
            membership_id=agent.id,
            file_name="Portfolio.csv",
            content=sheet,
            rejected_content=sheet,
            columns=[details],
            errors=[details],
            failure=details,
        )
    )
    mail = {"subject": "Visit", "paragraphs": [MENTION]}
    enqueue_job(
        "notifications.send_contact_mail", tenancy.tenants[1].id, mail, delay=timedelta(days=9)
    )


def mention_person_in_all_free_text():
    columns = get_searchable_columns()
    for key in FREE_TEXT_COLUMNS:
        column = columns[key]
        db.session.execute(update(column.table).values({column: func.concat(column, " ", MENTION)}))
    db.session.commit()
