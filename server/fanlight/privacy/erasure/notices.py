"""Pseudonymises rent notices, in their snapshots and PDFs."""

from dataclasses import replace

from sqlalchemy import or_, select, update
from sqlalchemy.orm import undefer

from fanlight.core.database import db
from fanlight.core.records import RecordType, update_record
from fanlight.files.attachments import detach_files
from fanlight.files.services import delete_file_if_unattached, read_file_content
from fanlight.privacy.archive import archive_original, replace_content
from fanlight.privacy.erasure.subjects import Subject, build_id_filter
from fanlight.properties.models import Property
from fanlight.rent_notices.form import Form, Party
from fanlight.rent_notices.form_schemas import FORM_SNAPSHOT_SCHEMA
from fanlight.rent_notices.models import RentNotice, RentNoticeRecipient
from fanlight.rent_notices.services.forms import render_form


def pseudonymise_notices(subject: Subject, *, is_branding_changed: bool) -> None:
    db.session.execute(
        update(RentNoticeRecipient)
        .where(RentNoticeRecipient.contact_id.in_(subject.contact_ids))
        .values(email=None, note=None)
    )
    is_related = or_(
        build_id_filter(RentNotice.property_id, subject.property_ids),
        RentNotice.form_snapshot["landlord"]["contactId"].astext.in_(map(str, subject.contact_ids)),
    )
    statement = select(RentNotice).where(is_related).options(undefer(RentNotice.form_snapshot))
    for notice in db.session.scalars(statement).all():
        original_form = FORM_SNAPSHOT_SCHEMA.load(notice.form_snapshot)
        form = pseudonymise_form(subject, original_form)
        if form == original_form and not is_branding_changed:
            continue
        notice.form_snapshot = FORM_SNAPSHOT_SCHEMA.dump(form)
        if form.signer != original_form.signer:
            erase_signature(notice)
        signature = (
            read_file_content(notice.signature_file_id) if notice.signature_file_id else None
        )
        home = db.session.get_one(Property, notice.property_id)
        archive_original(notice.pdf_file_id, notice.tenancy_id)
        replace_content(notice.pdf_file_id, render_form(form, signature, home))


def pseudonymise_form(subject: Subject, form: Form) -> Form:
    def pseudonymise_party(party: Party) -> Party:
        if party.contact_id not in subject.contact_ids:
            return party
        return Party(contact_id=party.contact_id, name=subject.pseudonym)

    agent = form.agent
    if agent is not None and subject.redactor.has_match(agent.name):
        # An agency that is named after the person may also be at their home.
        agent = replace(agent, name=subject.redactor.redact_text(agent.name), address=None)
    if agent is not None and agent.contact_id in subject.contact_ids:
        agent = replace(agent, phone=None, email=None)
    return replace(
        form,
        tenants=[pseudonymise_party(tenant) for tenant in form.tenants],
        landlord=pseudonymise_party(form.landlord),
        signer=form.signer and pseudonymise_party(form.signer),
        agent=agent,
        room_name=subject.redactor.redact_value(form.room_name),
        joint_landlord_names=subject.redactor.redact_value(form.joint_landlord_names),
    )


def erase_signature(notice: RentNotice) -> None:
    file_id = notice.signature_file_id
    if file_id is not None:
        update_record(notice, {"signature_file_id": None})
        detach_files([file_id], RecordType.RENT_NOTICE, notice.id)
        delete_file_if_unattached(file_id)
