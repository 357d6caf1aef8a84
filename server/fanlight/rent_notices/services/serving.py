"""Issues a notice, and records its service. The caller holds the tenancy's row lock."""

from dataclasses import replace
from datetime import timedelta
from smtplib import SMTPRecipientsRefused

from fanlight.core.access import Actor
from fanlight.core.addresses import format_address
from fanlight.core.clock import get_now, get_today
from fanlight.core.formatting import format_date, format_instant, format_pence
from fanlight.core.jobs import enqueue_job
from fanlight.core.mail import MailAttachment, MailContent, is_permanent_refusal, send_mail
from fanlight.core.records import RecordType, add_record, update_record
from fanlight.core.signatures import Strokes, render_signature_png
from fanlight.documents.models import DocumentCategory
from fanlight.documents.services import file_protected_document
from fanlight.files.attachments import attach_files
from fanlight.files.models import PDF_MIME, PNG_MIME
from fanlight.files.services import read_file_content, store_generated_file
from fanlight.rent_notices.form import SERVICE_METHOD_PHRASES, Form, Party, ServiceMethod
from fanlight.rent_notices.form_schemas import FORM_SNAPSHOT_SCHEMA
from fanlight.rent_notices.models import RentNotice, RentNoticeRecipient, RentNoticeStatus
from fanlight.rent_notices.services.events import (
    email_notice_retraction,
    format_proposal,
    notify_parties,
    record_notice_event,
)
from fanlight.rent_notices.services.forms import build_unsigned_form, render_form
from fanlight.rent_notices.services.lifecycle import close_notice
from fanlight.rent_notices.services.proposals import Proposal
from fanlight.tenancies.models import Tenancy

SEND_EMAIL_JOB = "rent_notices.send_email"
# The notice itself has just been emailed, so a second email is only a reminder to respond.
REMINDER_DELAY = timedelta(days=3)


def serve_notice(
    tenancy: Tenancy, proposal: Proposal, actor: Actor, typed_name: str, strokes: Strokes
) -> RentNotice:
    """Validate `proposal` against today's date, then sign and issue it.

    The PDF is rendered in the request, so no notice can exist without a form to serve.
    """
    form = replace(
        build_unsigned_form(tenancy, proposal, actor),
        signer=Party(contact_id=actor.contact_id, name=typed_name),
        signed_date=get_today(),
    )
    notice = _create_notice(tenancy, form, render_signature_png(strokes))
    tenancy.first_rent_increase_date = form.first_increase_date
    tenancy.last_rent_increase_date = form.last_increase_date
    summary = f"Rent increase notice signed, proposing {format_proposal(notice)}"
    record_notice_event(notice, actor, "rentNoticeSigned", summary)
    if notice.service_method is ServiceMethod.EMAIL:
        for recipient in notice.recipients:
            enqueue_job(SEND_EMAIL_JOB, notice.id, {"position": recipient.position})
    else:
        _record_paper_service(notice, actor)
    return notice


def email_notice(notice: RentNotice, recipient: RentNoticeRecipient) -> None:
    """Email the notice to one tenant. It counts as service only on `notice.served_date`."""
    if not notice.is_awaiting_email or recipient.emailed_at is not None:
        return
    if get_today() != notice.served_date or recipient.email is None:
        mark_not_served(notice)
        return
    attachment = MailAttachment("Form 4A.pdf", PDF_MIME, read_file_content(notice.pdf_file_id))
    try:
        send_mail(recipient.email, _build_mail_content(notice, recipient), [attachment])
    except SMTPRecipientsRefused as error:
        if not is_permanent_refusal(error):
            raise
        mark_not_served(notice)
        return
    recipient.emailed_at = get_now()
    if get_today() != notice.served_date:
        mark_not_served(notice)
    elif all(item.emailed_at for item in notice.recipients):
        _record_email_service(notice, recipient)


def mark_not_served(notice: RentNotice) -> None:
    close_notice(notice, RentNoticeStatus.NOT_SERVED)
    summary = (
        "Rent increase notice not served: the email did not reach every tenant on "
        f"{format_date(notice.served_date)}, so it has no effect"
    )
    record_notice_event(notice, None, "rentNoticeNotServed", summary)
    title = "Rent increase notice not served"
    notify_parties(notice, None, "rentNoticeNotServed", title, summary, is_urgent=True)
    email_notice_retraction(notice, title, summary)


def _create_notice(tenancy: Tenancy, form: Form, signature: bytes) -> RentNotice:
    content = render_form(form, signature, tenancy.property)
    pdf_file = store_generated_file(content, name=f"Form 4A, {format_date(form.served_date)}")
    signature_file = store_generated_file(signature, name="Signature", mime=PNG_MIME)
    is_email = form.service_method is ServiceMethod.EMAIL
    notice = add_record(
        RentNotice(
            tenancy=tenancy,
            property_id=tenancy.property_id,
            rent_period=form.rent_period,
            current_rent_pence=form.current_rent_pence,
            proposed_rent_pence=form.proposed_rent_pence,
            service_method=form.service_method,
            served_date=form.served_date,
            effective_date=form.effective_date,
            new_rent_pence=form.proposed_rent_pence,
            new_rent_start_date=form.effective_date,
            form_snapshot=FORM_SNAPSHOT_SCHEMA.dump(form),
            signature_file_id=signature_file.id,
            pdf_file_id=pdf_file.id,
            recipients=[
                RentNoticeRecipient(
                    position=position, contact=tenant, email=tenant.email if is_email else None
                )
                for position, tenant in enumerate(tenancy.tenants)
            ],
        )
    )
    attach_files([pdf_file.id, signature_file.id], RecordType.RENT_NOTICE, notice.id)
    return notice


def _record_paper_service(notice: RentNotice, actor: Actor) -> None:
    service = (
        f"{SERVICE_METHOD_PHRASES[notice.service_method]} on {format_date(notice.served_date)}"
    )
    record_notice_event(notice, actor, "rentNoticeServed", f"Service recorded: {service}")
    text = (
        f"A notice proposing {format_proposal(notice)} is being served {service}. "
        "This message and the copy in the app are not the formal notice"
    )
    notify_parties(notice, actor, "rentNoticeServed", "Rent increase proposed", text)
    _file_document(notice)


def _record_email_service(notice: RentNotice, last_recipient: RentNoticeRecipient) -> None:
    assert last_recipient.emailed_at is not None
    update_record(notice, {"emailed_at": last_recipient.emailed_at})
    summary = f"Served by email on {format_instant(last_recipient.emailed_at)}"
    record_notice_event(notice, None, "rentNoticeServed", summary)
    text = f"A notice proposing {format_proposal(notice)} has been served by email"
    title = "Rent increase proposed"
    notify_parties(notice, None, "rentNoticeServed", title, text, email_delay=REMINDER_DELAY)
    _file_document(notice)


def _file_document(notice: RentNotice) -> None:
    file_protected_document(
        property_id=notice.property_id,
        file_id=notice.pdf_file_id,
        title=f"Copy of rent increase notice, {format_date(notice.served_date)}",
        category=DocumentCategory.NOTICE,
        tenancy_ids=[notice.tenancy_id],
    )


def _build_mail_content(notice: RentNotice, recipient: RentNoticeRecipient) -> MailContent:
    home = notice.tenancy.property
    effective_date = format_date(notice.effective_date)
    has_account = recipient.contact.user_id is not None
    return MailContent(
        subject=f"Notice of a rent increase (Form 4A) for {home.address1}",
        heading="Your landlord is proposing a new rent",
        paragraphs=[
            f"The attached Form 4A is a formal notice about {format_address(home.address)}, under "
            "section 13 of the Housing Act 1988. It is served on you by this email, as your "
            "tenancy agreement allows. Please read all of it now.",
            f"Your rent is {format_pence(notice.current_rent_pence)}. The proposed rent is "
            f"{format_proposal(notice)}.",
            "If you do nothing, the new rent starts on that date. If you want a tribunal to decide "
            f"the rent, it must receive your application before {effective_date}. Section 5 of "
            "the form explains how, and where to get advice.",
        ],
        action_path=f"/rent-notices/{notice.id}?role=tenant" if has_account else None,
    )
