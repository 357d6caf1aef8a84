"""Pure rules: the status transitions, where the template applies and what a signer consents to."""

from enum import StrEnum

from fanlight.agreements.models import AgreementStatus, SignerRole
from fanlight.agreements.terms import Terms
from fanlight.properties.models import Nation
from fanlight.properties.rules import (
    SCOTTISH_AREAS,
    get_postcode_area,
    is_uk_postcode,
    suggest_nation,
)
from fanlight.tenancies.models import RentPeriod
from fanlight.tenancies.rules import is_assured_tenancy

_SIGNABLE_TRANSITIONS = {
    AgreementStatus.DRAFT,
    AgreementStatus.PARTIALLY_SIGNED,
    AgreementStatus.SIGNED,
    AgreementStatus.VOIDED,
}
TRANSITIONS = {
    AgreementStatus.DRAFT: {AgreementStatus.DRAFT, AgreementStatus.SENT, AgreementStatus.VOIDED},
    AgreementStatus.SENT: _SIGNABLE_TRANSITIONS,
    AgreementStatus.PARTIALLY_SIGNED: _SIGNABLE_TRANSITIONS,
}


class TemplateExclusion(StrEnum):
    OUTSIDE_ENGLAND = "outsideEngland"
    RENT_ABOVE_LIMIT = "rentAboveLimit"


def find_template_exclusion(
    rent_pence: int, rent_period: RentPeriod, nation: Nation
) -> TemplateExclusion | None:
    """Return why the assured periodic template does not apply, or None if it does."""
    if is_assured_tenancy(rent_pence, rent_period, nation):
        return None
    if nation is Nation.ENGLAND:
        return TemplateExclusion.RENT_ABOVE_LIMIT
    return TemplateExclusion.OUTSIDE_ENGLAND


def is_in_england_or_wales(postcode: str, *, trusts_scottish_border: bool) -> bool:
    """A district that crosses the Scottish border counts only with `trusts_scottish_border`."""
    if not is_uk_postcode(postcode):
        return False
    nation = suggest_nation(postcode)
    if nation is None:
        return trusts_scottish_border or get_postcode_area(postcode) not in SCOTTISH_AREAS
    return nation in {Nation.ENGLAND, Nation.WALES}


def build_consent_wording(role: SignerRole, terms: Terms) -> str:
    """Return the statement that a signer in `role` confirms by signing."""
    consent = (
        "I have read this agreement, and I agree that my electronic signature is as binding as "
        "one on paper."
    )
    if role is SignerRole.AGENT:
        return f"{consent} I have authority to sign for every landlord that it names."
    if role is SignerRole.LANDLORD and terms.options.joint_landlord_names:
        return f"{consent} I have authority to sign for every joint landlord."
    return consent
