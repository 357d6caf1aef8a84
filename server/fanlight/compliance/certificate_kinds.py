"""The columns of each certificate kind, and the condition under which a property needs it."""

from dataclasses import dataclass
from datetime import date

from sqlalchemy import ColumnElement, true
from sqlalchemy.orm import QueryableAttribute

from fanlight.compliance.models import CertificateKind
from fanlight.compliance.rules import LICENSABLE_BEDROOM_COUNT
from fanlight.documents.models import DocumentCategory
from fanlight.properties.models import Property


@dataclass(frozen=True)
class CertificateDefinition:
    label: str
    category: DocumentCategory
    expiry_column: QueryableAttribute[date | None]
    is_required: ColumnElement[bool]
    # The field of `MoveInRecord`, or None for a certificate of which tenants need no copy.
    given_field_name: str | None = None


NEEDS_LICENCE = Property.is_hmo & (
    (Property.bedrooms >= LICENSABLE_BEDROOM_COUNT).is_(True)
    | Property.hmo_licence_expiry.is_not(None)
)

CERTIFICATES = {
    CertificateKind.GAS_SAFETY: CertificateDefinition(
        "Gas safety record",
        DocumentCategory.GAS_SAFETY,
        Property.gas_safety_expiry,
        Property.has_gas.is_(True),
        "gas_safety_given_date",
    ),
    CertificateKind.EPC: CertificateDefinition(
        "Energy performance certificate",
        DocumentCategory.EPC,
        Property.epc_expiry,
        true(),
        "epc_given_date",
    ),
    CertificateKind.EICR: CertificateDefinition(
        "Electrical safety report",
        DocumentCategory.EICR,
        Property.eicr_expiry,
        true(),
        "eicr_given_date",
    ),
    CertificateKind.HMO_LICENCE: CertificateDefinition(
        "HMO licence", DocumentCategory.LICENCE, Property.hmo_licence_expiry, NEEDS_LICENCE
    ),
}
