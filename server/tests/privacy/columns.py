"""Every text, JSON, array and binary column, by what an erasure must do with it.

A new column fails `test_every_column_is_classified` until it is listed here. Listing it as
personal fails `test_erasure_leaves_no_trace` until `history.py` fills it and erasure clears it.
"""


def parse_columns(**names_by_table):
    return {(table, name) for table, names in names_by_table.items() for name in names.split()}


# Anyone may type a name here. `history.py` does so in every row; see `erasure/free_text.py`.
FREE_TEXT_COLUMNS = parse_columns(
    agreement_signers="decline_reason",
    documents="title",
    files="name",
    inspection_comments="body",
    inspection_items="room item note meter_reading",
    invites="supplier_name",
    maintenance_comments="body",
    maintenance_requests="description access_notes contractor_name contractor_phone",
    messages="body",
    move_in_records="deposit_reference",
    notifications="title body",
    portfolio_imports="file_name sheet_name",
    rent_notice_recipients="note",
    service_orders="description notes status_note access_contact_name access_contact_phone",
    tenancies="room_name",
)

# These hold the person's details through ordinary use, and each has its own erasure step.
PERSONAL_COLUMNS = parse_columns(
    agencies="name address out_of_hours_phone report_footer",
    agreement_signers="typed_name ip_address user_agent",
    agreement_versions="terms_snapshot sections_snapshot",
    appointments="email",
    contacts="name email phone address search_text",
    idempotent_replies="body",
    inspection_items="hazard",
    invites="email",
    jobs="arguments",
    maintenance_requests="search_text",
    portfolio_imports="content rejected_content columns errors failure",
    reference_requests="applicant_name applicant_email provider_ref",
    rent_notice_recipients="email",
    rent_notices="form_snapshot",
    service_offerings="description",
    sign_in_codes="email ip_address",
    suppliers="name registration_number",
    users="email name phone address push_token",
)

# Ids, hashes, the product's own wording, and the addresses of the homes that are let.
IMPERSONAL_COLUMNS = parse_columns(
    agreement_signers="pdf_sha256 consent_wording",
    audit_events="type summary",
    auth_sessions="token_hash",
    documents="visible_to",
    files="mime sha256",
    idempotent_replies="key endpoint",
    inspection_comments="tenancy_ids",
    inspection_items="photo_file_ids",
    invites="token_hash property_address",
    jobs="name",
    maintenance_requests="photo_file_ids",
    messages="tenant_contact_ids manager_ids",
    notifications="kind path",
    portfolio_imports="chosen_indexes tenancy_ids landlord_ids",
    properties="address1 address2 town postcode search_text",
    reference_requests="payment_id",
    service_orders="no_access_dates deliverable_file_ids",
    sign_in_codes="code_hash",
    suppliers="coverage_areas",
    threads="subject",
)
