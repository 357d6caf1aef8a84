"""Builds the terms of a version from the tenancy as it is now."""

from fanlight.accounts.models import Agency, Contact
from fanlight.agreements.rules import find_template_exclusion, is_in_england_or_wales
from fanlight.agreements.terms import Options, Tenant, Terms
from fanlight.core.addresses import format_address
from fanlight.core.database import JsonObject, db
from fanlight.core.errors import InvalidInputError
from fanlight.properties.landlords import require_landlord_address
from fanlight.tenancies.models import Tenancy


def build_terms(tenancy: Tenancy, options: Options) -> Terms:
    """Return the terms, or raise 422 if they would not make a valid agreement."""
    home = tenancy.property
    landlord = db.session.get_one(Contact, home.landlord_id)
    agency = db.session.get(Agency, home.agency_id) if home.agency_id else None
    check_names([landlord, *tenancy.tenants])
    landlord_address = require_landlord_address(landlord)

    if options.uploaded_file_id is None:
        check_template_applies(tenancy)
        service_address = format_address(select_service_address(options, landlord_address, agency))
    else:
        options, service_address = Options(uploaded_file_id=options.uploaded_file_id), None

    return Terms(
        landlord_id=landlord.id,
        landlord_name=landlord.name,
        tenants=[
            Tenant(contact_id=tenant.id, name=tenant.name, email=tenant.email)
            for tenant in tenancy.tenants
        ],
        agency_name=agency.name if agency else None,
        service_address=service_address,
        property_address=format_address(home.address),
        room_name=tenancy.room_name,
        has_gas=home.has_gas,
        start_date=tenancy.start_date,
        period_start_date=tenancy.period_start_date,
        rent_pence=tenancy.rent_pence,
        rent_period=tenancy.rent_period,
        deposit_pence=tenancy.deposit_pence,
        options=options,
    )


def check_names(parties: list[Contact]) -> None:
    for party in parties:
        if party.erased_at is not None:
            raise InvalidInputError("partyErased", f"`name` of contact {party.id} is a pseudonym")


def check_template_applies(tenancy: Tenancy) -> None:
    nation = tenancy.property.nation
    exclusion = find_template_exclusion(tenancy.rent_pence, tenancy.rent_period, nation)
    if exclusion is not None:
        message = f"`uploadedFileId` is required, because the template does not apply: {exclusion}"
        raise InvalidInputError("templateNotApplicable", message, {"reason": exclusion})


def select_service_address(
    options: Options, landlord_address: JsonObject, agency: Agency | None
) -> JsonObject:
    """Return `options.service_address`, else the landlord's, else the agency's.

    Section 48 of the Landlord and Tenant Act 1987 requires it to be in England or Wales.
    """
    if options.service_address is not None:
        candidates = [options.service_address]
    else:
        candidates = [landlord_address, *([agency.address] if agency and agency.address else [])]
    for address in candidates:
        is_chosen = options.service_address is not None
        if is_in_england_or_wales(address["postcode"], trusts_scottish_border=is_chosen):
            return address
    message = f"`serviceAddress` must be in England or Wales, not {candidates[0]['postcode']}"
    raise InvalidInputError("serviceAddressOutsideEnglandAndWales", message)
