"""The assured periodic tenancy template, which is also the written statement of terms.

No clause contains a name or an email address. Those appear only in the key terms, so stored
sections remain valid when a party is pseudonymised.
"""

from fanlight.agreements.template import occupation, payments, rights
from fanlight.agreements.terms import Section, Terms


def build_sections(terms: Terms) -> tuple[Section, ...]:
    """Return the template's sections for `terms`, in printing order."""
    sections = (
        occupation.build_tenancy_section(terms),
        payments.build_rent_section(terms),
        payments.build_bills_section(terms),
        payments.build_deposit_section(terms),
        occupation.TENANT_DUTIES,
        rights.REPAIRS,
        rights.build_safety_section(terms),
        occupation.ACCESS,
        rights.PETS,
        rights.ADAPTATIONS,
        occupation.TENANT_NOTICE,
        rights.POSSESSION,
        occupation.NOTICES,
        occupation.GENERAL,
    )
    if not terms.options.extra_clauses:
        return sections
    additional_clauses = (occupation.ADDITIONAL_TERMS_PROVISO, *terms.options.extra_clauses)
    return (*sections, Section("Additional terms", additional_clauses))
