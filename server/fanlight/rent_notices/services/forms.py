"""Fills in a `Form` from a tenancy, and renders it."""

from functools import partial

from fanlight.accounts.models import Agency, Contact, User
from fanlight.core.access import Actor
from fanlight.core.config import get_config
from fanlight.core.database import db
from fanlight.files.branding import load_branding
from fanlight.files.models import File
from fanlight.files.services import store_generated_file
from fanlight.files.thread_pool import run_cpu_bound
from fanlight.properties.landlords import require_landlord_address
from fanlight.properties.models import Property
from fanlight.rent_notices.form import Form, Party
from fanlight.rent_notices.pdf import render_notice_pdf
from fanlight.rent_notices.pdf.template import load_template
from fanlight.rent_notices.services.proposals import (
    Proposal,
    find_legal_name,
    get_landlord,
    require_valid_proposal,
)
from fanlight.tenancies.models import Tenancy

PREVIEW_FILE_NAME = "Form 4A preview.pdf"


def build_unsigned_form(tenancy: Tenancy, proposal: Proposal, actor: Actor) -> Form:
    """Return the form of `proposal`, or raise 422 if a notice on that form would be void."""
    assert proposal.service_method is not None
    assessment = require_valid_proposal(tenancy, proposal)
    return Form(
        tenants=[
            Party(contact_id=tenant.id, name=_get_legal_name(tenant, proposal))
            for tenant in tenancy.tenants
        ],
        premises=tenancy.property.address,
        room_name=tenancy.room_name,
        landlord=_build_landlord(get_landlord(tenancy), proposal),
        joint_landlord_names=list(proposal.joint_landlord_names),
        agent=_build_agent(tenancy.property, actor),
        rent_period=tenancy.rent_period,
        current_rent_pence=tenancy.rent_pence,
        tenancy_start_date=tenancy.start_date,
        last_increase_date=assessment.schedule.last_increase_date,
        first_increase_date=assessment.schedule.first_increase_date,
        proposed_rent_pence=proposal.proposed_rent_pence,
        effective_date=proposal.effective_date,
        charges=list(proposal.charges),
        service_method=proposal.service_method,
        served_date=assessment.served_date,
        is_signed_by_agent=actor.is_agent,
        signer=None,
        signed_date=None,
    )


def render_form(form: Form, signature: bytes | None, home: Property) -> bytes:
    """Return the PDF of `form`, with the branding of `home` and on the configured template."""
    render_pdf = partial(
        render_notice_pdf,
        form,
        signature=signature,
        branding=load_branding(home.agency_id),
        template=load_template(get_config().form_4a_template_path),
    )
    return run_cpu_bound(render_pdf)


def create_preview(tenancy: Tenancy, proposal: Proposal, actor: Actor) -> File:
    """Store an unsigned PDF that only `actor` can read. It is purged like an unattached upload."""
    content = render_form(build_unsigned_form(tenancy, proposal, actor), None, tenancy.property)
    file = store_generated_file(content, name=PREVIEW_FILE_NAME)
    file.owner_id = actor.user_id
    return file


def _get_legal_name(contact: Contact, proposal: Proposal) -> str:
    name = find_legal_name(contact, proposal)
    assert name is not None
    return name


def _build_landlord(landlord: Contact, proposal: Proposal) -> Party:
    has_contact_details = proposal.includes_landlord_contact_details and not landlord.erased_at
    return Party(
        contact_id=landlord.id,
        name=_get_legal_name(landlord, proposal),
        address=require_landlord_address(landlord),
        phone=landlord.phone if has_contact_details else None,
        email=landlord.email if has_contact_details else None,
    )


def _build_agent(home: Property, actor: Actor) -> Party | None:
    """Return the agency, with the phone and email of `actor` if they are one of its staff."""
    if home.agency_id is None:
        return None
    agency = db.session.get_one(Agency, home.agency_id)
    if not actor.is_agent:
        return Party(name=agency.name, address=agency.address)
    return Party(
        contact_id=actor.contact_id,
        name=agency.name,
        address=agency.address,
        phone=db.session.get_one(User, actor.user_id).phone,
        email=actor.email,
    )
