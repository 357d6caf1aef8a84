"""The AcroForm field names of the official Form 4A, version 05.26."""

FORM_VERSION = "05.26"

# Field name to its key in `build_answers`, and the question that an extra sheet would continue.
TEXT_FIELDS = {
    "Text Field 109": ("tenant_names", "1.1"),
    "Text Field 93": ("premises_address1", "1.2, first line"),
    "Text Field 92": ("premises_address2", "1.2, second line"),
    "Text Field 91": ("premises_town", "1.2, town or city"),
    "Text Field 1018": ("premises_postcode", "1.2, postcode"),
    "Text Field 95": ("landlord_name", "2.1"),
    "Text Field 107": ("landlord_address1", "2.2, first line"),
    "Text Field 106": ("landlord_address2", "2.2, second line"),
    "Text Field 105": ("landlord_town", "2.2, town or city"),
    "Text Field 103": ("landlord_postcode", "2.2, postcode"),
    "Text Field 99": ("landlord_phone", "2.3, phone number"),
    "Text Field 100": ("landlord_email", "2.3, email"),
    "Text Field 128": ("agent_name", "3.1"),
    "Text Field 1017": ("agent_address1", "3.2, first line"),
    "Text Field 1016": ("agent_address2", "3.2, second line"),
    "Text Field 1015": ("agent_town", "3.2, town or city"),
    "Text Field 1010": ("agent_postcode", "3.2, postcode"),
    "Text Field 127": ("agent_phone", "3.3, phone number"),
    "Text Field 101": ("agent_email", "3.3, email"),
    "Text Field 113": ("frequency", "4.1"),
    "Text Field 115": ("frequency", "4.5"),
    "Text Field 112": ("signer_name", "Print name"),
}

# The form prints the pound sign of these fields itself.
AMOUNT_FIELDS = {
    "Text Field 114": "current_rent",
    "Text Field 116": "proposed_rent",
    "Text Field 129": "councilTax_existing",
    "Text Field 130": "councilTax_proposed",
    "Text Field 131": "water_existing",
    "Text Field 132": "water_proposed",
    "Text Field 133": "fuel_existing",
    "Text Field 134": "fuel_proposed",
    "Text Field 135": "communications_existing",
    "Text Field 136": "communications_proposed",
    "Text Field 137": "fixedService_existing",
    "Text Field 138": "fixedService_proposed",
}

# Field name to the attribute of `Form`.
DATE_FIELDS = {
    "Text Field 102": "tenancy_start_date",
    "Text Field 1014": "last_increase_date",
    "Text Field 1012": "first_increase_date",
    "Text Field 108": "effective_date",
    "Text Field 1013": "signed_date",
}

SIGNATURE_FIELD = "Text Field 111"
LANDLORD_CHECKBOX = "Check Box 37"
AGENT_CHECKBOX = "Check Box 36"
EXTRA_SHEET_FIELD = "Text Field 124"
EXTRA_SHEET_SIGNATURE_FIELD = "Text Field 126"
EXTRA_SHEET_DATE_FIELD = "Text Field 125"
# The three counties and the three additional signatures.
UNFILLED_FIELDS = tuple(f"Text Field {number}" for number in (90, 104, 1011, 1025, 123, 122))

FIELD_NAMES = frozenset(
    {
        *TEXT_FIELDS,
        *AMOUNT_FIELDS,
        *DATE_FIELDS,
        *UNFILLED_FIELDS,
        SIGNATURE_FIELD,
        LANDLORD_CHECKBOX,
        AGENT_CHECKBOX,
        EXTRA_SHEET_FIELD,
        EXTRA_SHEET_SIGNATURE_FIELD,
        EXTRA_SHEET_DATE_FIELD,
    }
)
