"""The nation of a postcode and the state of a certificate."""

import re
from datetime import date, timedelta
from enum import StrEnum

from fanlight.properties.models import Nation

DUE_SOON_PERIOD = timedelta(days=60)

CROWN_DEPENDENCY_AREAS = {"GY", "IM", "JE"}
SCOTTISH_AREAS = {
    *("AB", "DD", "DG", "EH", "FK", "G", "HS", "IV"),
    *("KA", "KW", "KY", "ML", "PA", "PH", "TD", "ZE"),
}
WELSH_AREAS = {"CF", "LD", "LL", "NP", "SA"}
WELSH_DISTRICTS = {
    *("CH5", "CH6", "CH7", "CH8"),
    *("SY16", "SY17", "SY18", "SY19", "SY20", "SY22", "SY23", "SY24", "SY25"),
}
BORDER_DISTRICTS = {
    *("CH1", "CH4", "HR2", "HR3", "HR5", "LD7", "LD8", "LL11", "LL12", "LL13", "LL14", "LL20"),
    *("NP7", "NP16", "NP25", "SY5", "SY10", "SY15", "SY21", "DG16", "TD9", "TD12", "TD15"),
}


class CertificateStatus(StrEnum):
    IN_DATE = "inDate"
    DUE_SOON = "dueSoon"
    EXPIRED = "expired"
    MISSING = "missing"
    NOT_APPLICABLE = "notApplicable"


def get_outward_code(postcode: str) -> str:
    """Return "LS6" for the normalized `postcode` "LS6 2AB"."""
    return postcode.partition(" ")[0]


def get_postcode_area(postcode: str) -> str:
    """Return "LS" for the normalized `postcode` "LS6 2AB"."""
    return re.split(r"\d", postcode, maxsplit=1)[0]


def is_uk_postcode(postcode: str) -> bool:
    return get_postcode_area(postcode) not in CROWN_DEPENDENCY_AREAS


def suggest_nation(postcode: str) -> Nation | None:
    """Return the nation of the UK `postcode`, or None if its district crosses a border."""
    area, outward_code = get_postcode_area(postcode), get_outward_code(postcode)
    if outward_code in BORDER_DISTRICTS:
        return None
    if area == "BT":
        return Nation.NORTHERN_IRELAND
    if area in SCOTTISH_AREAS:
        return Nation.SCOTLAND
    if area in WELSH_AREAS or outward_code in WELSH_DISTRICTS:
        return Nation.WALES
    return Nation.ENGLAND


def get_certificate_status(
    expiry_date: date | None, today: date, *, is_required: bool = True
) -> CertificateStatus:
    """A certificate is valid up to and including `expiry_date`."""
    if not is_required:
        return CertificateStatus.NOT_APPLICABLE
    if expiry_date is None:
        return CertificateStatus.MISSING
    if expiry_date < today:
        return CertificateStatus.EXPIRED
    if expiry_date <= today + DUE_SOON_PERIOD:
        return CertificateStatus.DUE_SOON
    return CertificateStatus.IN_DATE
