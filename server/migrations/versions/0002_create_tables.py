"""Create the tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "audit_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("actor_user_id", sa.Uuid(), nullable=True),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column(
            "record_type",
            sa.Enum(
                "agency",
                "agreement",
                "document",
                "evidencePack",
                "export",
                "import",
                "inspection",
                "maintenanceRequest",
                "message",
                "order",
                "property",
                "reference",
                "rentNotice",
                "tenancy",
                name="recordtype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=True),
        sa.Column("tenancy_id", sa.Uuid(), nullable=True),
        sa.Column("is_internal", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_events")),
    )
    op.create_index(
        op.f("ix_audit_events_property_id_created_at"),
        "audit_events",
        ["property_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_events_record_id_created_at"),
        "audit_events",
        ["record_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_events_tenancy_id_created_at"),
        "audit_events",
        ["tenancy_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column(
            "arguments", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "completed", "failed", name="jobstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("retry_deadline_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_jobs")),
    )
    op.create_index(
        op.f("ix_jobs_due_at"),
        "jobs",
        ["due_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("ip_address", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(
        op.f("ix_sign_in_codes_email_created_at"),
        "sign_in_codes",
        ["email", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sign_in_codes_ip_address_created_at"),
        "sign_in_codes",
        ["ip_address", "created_at"],
        unique=False,
    )
    op.create_table(
        "suppliers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("coverage_areas", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("registration_number", sa.Text(), nullable=True),
        sa.Column("approved", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_suppliers")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column(
            "address", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("is_normalized", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_files_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_files")),
    )
    op.create_index(op.f("ix_files_owner_id"), "files", ["owner_id"], unique=False)
    op.create_table(
        "idempotent_replies",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("endpoint", sa.Text(), nullable=False),
        sa.Column("status_code", sa.Integer(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_idempotent_replies_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotent_replies")),
    )
    op.create_index(
        op.f("ix_idempotent_replies_created_at"), "idempotent_replies", ["created_at"], unique=False
    )
    op.create_table(
        "notification_preferences",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "account",
                "agreements",
                "compliance",
                "documents",
                "inspections",
                "maintenance",
                "messages",
                "orders",
                "referencing",
                "rentNotices",
                "tenancies",
                name="notificationcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("is_push_enabled", sa.Boolean(), nullable=False),
        sa.Column("is_email_enabled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notification_preferences_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "category", name=op.f("pk_notification_preferences")),
    )
    op.create_table(
        "service_offerings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("supplier_id", sa.Uuid(), nullable=False),
        sa.Column(
            "service_type",
            sa.Enum(
                "inventory",
                "checkIn",
                "checkOut",
                "epc",
                "gasSafety",
                "eicr",
                "cleaning",
                name="servicetype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("price_pence", sa.Integer(), nullable=False),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.CheckConstraint("price_pence > 0", name=op.f("ck_service_offerings_price")),
        sa.ForeignKeyConstraint(
            ["supplier_id"], ["suppliers.id"], name=op.f("fk_service_offerings_supplier_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_service_offerings")),
    )
    op.create_index(
        op.f("ix_service_offerings_supplier_id"), "service_offerings", ["supplier_id"], unique=False
    )
    op.create_table(
        "agencies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "address", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("out_of_hours_phone", sa.Text(), nullable=True),
        sa.Column("logo_file_id", sa.Uuid(), nullable=True),
        sa.Column("report_footer", sa.Text(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_agencies_created_by")),
        sa.ForeignKeyConstraint(
            ["logo_file_id"], ["files.id"], name=op.f("fk_agencies_logo_file_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_agencies")),
    )
    op.create_table(
        "data_exports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "preparing", "ready", "failed", name="exportstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("file_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["file_id"], ["files.id"], name=op.f("fk_data_exports_file_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_data_exports_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_data_exports")),
    )
    op.create_index(op.f("ix_data_exports_user_id"), "data_exports", ["user_id"], unique=False)
    op.create_table(
        "file_attachments",
        sa.Column("file_id", sa.Uuid(), nullable=False),
        sa.Column(
            "record_type",
            sa.Enum(
                "agency",
                "agreement",
                "document",
                "evidencePack",
                "export",
                "import",
                "inspection",
                "maintenanceRequest",
                "message",
                "order",
                "property",
                "reference",
                "rentNotice",
                "tenancy",
                name="recordtype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["file_id"], ["files.id"], name=op.f("fk_file_attachments_file_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint(
            "file_id", "record_type", "record_id", name=op.f("pk_file_attachments")
        ),
    )
    op.create_index(
        op.f("ix_file_attachments_record_id"), "file_attachments", ["record_id"], unique=False
    )
    op.create_table(
        "contacts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "agent", "landlord", "tenant", name="contactkind", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column(
            "address", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("agency_id", sa.Uuid(), nullable=True),
        sa.Column("owner_user_id", sa.Uuid(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("has_appointed_agency", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("erased_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "lower(translate(name, 'ÀÁÂÃÄÅÇÈÉÊËÌÍÎÏÐÑÒÓÔÕÖØÙÚÛÜÝàáâãäåçèéêëìíîïðñòóôõöøùúûüýÿĀāĂăĄąĆćĈĉĊċČčĎďĐđĒēĔĕĖėĘęĚěĜĝĞğĠġĢģĤĥĦħĨĩĪīĬĭĮįİıĴĵĶķĸĹĺĻļĽľĿŀŁłŃńŅņŇňŌōŎŏŐőŔŕŖŗŘřŚśŜŝŞşŠšŢţŤťŦŧŨũŪūŬŭŮůŰűŲųŴŵŶŷŸŹźŻżŽžſȘșȚț’', 'aaaaaaceeeeiiiidnoooooouuuuyaaaaaaceeeeiiiidnoooooouuuuyyaaaaaaccccccccddddeeeeeeeeeegggggggghhhhiiiiiiiiiijjkkqllllllllllnnnnnnoooooorrrrrrssssssssttttttuuuuuuuuuuuuwwyyyzzzzzzssstt'''))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.CheckConstraint(
            "num_nonnulls(agency_id, owner_user_id) = 1", name=op.f("ck_contacts_one_owner")
        ),
        sa.ForeignKeyConstraint(["agency_id"], ["agencies.id"], name=op.f("fk_contacts_agency_id")),
        sa.ForeignKeyConstraint(
            ["owner_user_id"], ["users.id"], name=op.f("fk_contacts_owner_user_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_contacts_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contacts")),
    )
    op.create_index(
        op.f("ix_contacts_agency_id_kind_name_id"),
        "contacts",
        ["agency_id", "kind", "name", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_contacts_owner_user_id"), "contacts", ["owner_user_id"], unique=False)
    op.create_index(
        op.f("ix_contacts_search_text"),
        "contacts",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(op.f("ix_contacts_user_id"), "contacts", ["user_id"], unique=False)
    op.create_table(
        "supplier_approvals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("supplier_id", sa.Uuid(), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=True),
        sa.Column("landlord_user_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "num_nonnulls(agency_id, landlord_user_id) = 1",
            name=op.f("ck_supplier_approvals_one_approver"),
        ),
        sa.ForeignKeyConstraint(
            ["agency_id"], ["agencies.id"], name=op.f("fk_supplier_approvals_agency_id")
        ),
        sa.ForeignKeyConstraint(
            ["landlord_user_id"], ["users.id"], name=op.f("fk_supplier_approvals_landlord_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["supplier_id"], ["suppliers.id"], name=op.f("fk_supplier_approvals_supplier_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_supplier_approvals")),
    )
    op.create_index(
        op.f("ix_supplier_approvals_agency_id_supplier_id"),
        "supplier_approvals",
        ["agency_id", "supplier_id"],
        unique=True,
    )
    op.create_index(
        op.f("ix_supplier_approvals_landlord_user_id_supplier_id"),
        "supplier_approvals",
        ["landlord_user_id", "supplier_id"],
        unique=True,
    )
    op.create_table(
        "erasures",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("contact_id", sa.Uuid(), nullable=True),
        sa.Column("reference_id", sa.Uuid(), nullable=True),
        sa.Column("erasure_date", sa.Date(), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "num_nonnulls(user_id, contact_id, reference_id) = 1",
            name=op.f("ck_erasures_one_subject"),
        ),
        sa.ForeignKeyConstraint(
            ["contact_id"], ["contacts.id"], name=op.f("fk_erasures_contact_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_erasures_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_erasures")),
        sa.UniqueConstraint("user_id", name=op.f("uq_erasures_user_id")),
    )
    op.create_index(
        op.f("ix_erasures_erasure_date"),
        "erasures",
        ["erasure_date"],
        unique=False,
        postgresql_where=sa.text("completed_at IS NULL"),
    )
    op.create_table(
        "memberships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "agentAdmin",
                "agentStaff",
                "landlord",
                "tenant",
                "supplier",
                name="role",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("agency_id", sa.Uuid(), nullable=True),
        sa.Column("supplier_id", sa.Uuid(), nullable=True),
        sa.Column("contact_id", sa.Uuid(), nullable=True),
        sa.Column("last_activated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["agency_id"], ["agencies.id"], name=op.f("fk_memberships_agency_id")
        ),
        sa.ForeignKeyConstraint(
            ["contact_id"], ["contacts.id"], name=op.f("fk_memberships_contact_id")
        ),
        sa.ForeignKeyConstraint(
            ["supplier_id"], ["suppliers.id"], name=op.f("fk_memberships_supplier_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_memberships_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memberships")),
    )
    op.create_index(op.f("ix_memberships_agency_id"), "memberships", ["agency_id"], unique=False)
    op.create_index(
        op.f("ix_memberships_supplier_id"), "memberships", ["supplier_id"], unique=False
    )
    op.create_index(op.f("ix_memberships_user_id"), "memberships", ["user_id"], unique=False)
    op.create_index(
        op.f("ix_memberships_user_id_agency_id"),
        "memberships",
        ["user_id", "agency_id"],
        unique=True,
        postgresql_where=sa.text("removed_at IS NULL"),
    )
    op.create_index(
        op.f("ix_memberships_user_id_role"),
        "memberships",
        ["user_id", "role"],
        unique=True,
        postgresql_where=sa.text("removed_at IS NULL AND agency_id IS NULL"),
    )
    op.create_table(
        "properties",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=True),
        sa.Column("landlord_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "draft", "active", "archived", name="propertystatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("wizard_step", sa.Integer(), nullable=False),
        sa.Column("address1", sa.Text(), nullable=False),
        sa.Column("address2", sa.Text(), nullable=True),
        sa.Column("town", sa.Text(), nullable=False),
        sa.Column("postcode", sa.Text(), nullable=False),
        sa.Column(
            "nation",
            sa.Enum(
                "england",
                "wales",
                "scotland",
                "northernIreland",
                name="nation",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "type",
            sa.Enum(
                "house",
                "flat",
                "bungalow",
                "maisonette",
                "studio",
                name="propertytype",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("bedrooms", sa.Integer(), nullable=True),
        sa.Column("is_hmo", sa.Boolean(), nullable=False),
        sa.Column("has_gas", sa.Boolean(), nullable=False),
        sa.Column("gas_safety_expiry", sa.Date(), nullable=True),
        sa.Column("epc_expiry", sa.Date(), nullable=True),
        sa.Column("eicr_expiry", sa.Date(), nullable=True),
        sa.Column(
            "epc_rating",
            sa.Enum(
                "A", "B", "C", "D", "E", "F", "G", name="epcrating", native_enum=False, length=40
            ),
            nullable=True,
        ),
        sa.Column("hmo_licence_expiry", sa.Date(), nullable=True),
        sa.Column("cover_file_id", sa.Uuid(), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "lower(translate(address1 || ' ' || coalesce(address2, '') || ' ' || town || ' ' || postcode || ' ' || replace(postcode, ' ', ''), 'ÀÁÂÃÄÅÇÈÉÊËÌÍÎÏÐÑÒÓÔÕÖØÙÚÛÜÝàáâãäåçèéêëìíîïðñòóôõöøùúûüýÿĀāĂăĄąĆćĈĉĊċČčĎďĐđĒēĔĕĖėĘęĚěĜĝĞğĠġĢģĤĥĦħĨĩĪīĬĭĮįİıĴĵĶķĸĹĺĻļĽľĿŀŁłŃńŅņŇňŌōŎŏŐőŔŕŖŗŘřŚśŜŝŞşŠšŢţŤťŦŧŨũŪūŬŭŮůŰűŲųŴŵŶŷŸŹźŻżŽžſȘșȚț’', 'aaaaaaceeeeiiiidnoooooouuuuyaaaaaaceeeeiiiidnoooooouuuuyyaaaaaaccccccccddddeeeeeeeeeegggggggghhhhiiiiiiiiiijjkkqllllllllllnnnnnnoooooorrrrrrssssssssttttttuuuuuuuuuuuuwwyyyzzzzzzssstt'''))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.CheckConstraint(
            "status = 'draft' OR landlord_id IS NOT NULL", name=op.f("ck_properties_has_landlord")
        ),
        sa.ForeignKeyConstraint(
            ["agency_id"], ["agencies.id"], name=op.f("fk_properties_agency_id")
        ),
        sa.ForeignKeyConstraint(
            ["cover_file_id"], ["files.id"], name=op.f("fk_properties_cover_file_id")
        ),
        sa.ForeignKeyConstraint(
            ["landlord_id"], ["contacts.id"], name=op.f("fk_properties_landlord_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_properties")),
    )
    op.create_index(
        op.f("ix_properties_agency_id_created_at_id"),
        "properties",
        ["agency_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_properties_agency_id_eicr_expiry"),
        "properties",
        ["agency_id", "eicr_expiry"],
        unique=False,
    )
    op.create_index(
        op.f("ix_properties_agency_id_epc_expiry"),
        "properties",
        ["agency_id", "epc_expiry"],
        unique=False,
    )
    op.create_index(
        op.f("ix_properties_agency_id_epc_rating"),
        "properties",
        ["agency_id", "epc_rating"],
        unique=False,
    )
    op.create_index(
        op.f("ix_properties_agency_id_gas_safety_expiry"),
        "properties",
        ["agency_id", "gas_safety_expiry"],
        unique=False,
    )
    op.create_index(
        op.f("ix_properties_agency_id_is_hmo"), "properties", ["agency_id", "is_hmo"], unique=False
    )
    op.create_index(
        op.f("ix_properties_agency_id_status_created_at_id"),
        "properties",
        ["agency_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_properties_landlord_id_created_at_id"),
        "properties",
        ["landlord_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_properties_search_text"),
        "properties",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "appointments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("requested_by", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "declined",
                "withdrawn",
                name="appointmentstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("fk_appointments_property_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["requested_by"], ["users.id"], name=op.f("fk_appointments_requested_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_appointments")),
    )
    op.create_index(op.f("ix_appointments_email"), "appointments", ["email"], unique=False)
    op.create_index(
        op.f("ix_appointments_property_id"),
        "appointments",
        ["property_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        op.f("ix_appointments_requested_by"), "appointments", ["requested_by"], unique=False
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=True),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["memberships.id"], name=op.f("fk_auth_sessions_membership_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_auth_sessions_token_hash")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "certificate_reminders",
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "gasSafety",
                "epc",
                "eicr",
                "hmoLicence",
                name="certificatekind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("expiry_date", sa.Date(), nullable=False),
        sa.Column("threshold_days", sa.Integer(), nullable=False),
        sa.Column("sent_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["membership_id"],
            ["memberships.id"],
            name=op.f("fk_certificate_reminders_membership_id"),
        ),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("fk_certificate_reminders_property_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "property_id",
            "membership_id",
            "kind",
            "expiry_date",
            "threshold_days",
            name=op.f("pk_certificate_reminders"),
        ),
    )
    op.create_index(
        op.f("ix_certificate_reminders_sent_date_membership_id"),
        "certificate_reminders",
        ["sent_date", "membership_id"],
        unique=False,
    )
    op.create_table(
        "documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("file_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "agreement",
                "notice",
                "gasSafety",
                "epc",
                "eicr",
                "deposit",
                "inventory",
                "inspection",
                "licence",
                "insurance",
                "invoice",
                "other",
                name="documentcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("visible_to", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("uploaded_by", sa.Uuid(), nullable=True),
        sa.Column("agency_id", sa.Uuid(), nullable=True),
        sa.Column("is_sharing_locked", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["agency_id"], ["agencies.id"], name=op.f("fk_documents_agency_id")
        ),
        sa.ForeignKeyConstraint(["file_id"], ["files.id"], name=op.f("fk_documents_file_id")),
        sa.ForeignKeyConstraint(
            ["property_id"], ["properties.id"], name=op.f("fk_documents_property_id")
        ),
        sa.ForeignKeyConstraint(
            ["uploaded_by"], ["users.id"], name=op.f("fk_documents_uploaded_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_documents")),
    )
    op.create_index(
        op.f("ix_documents_created_at_id"), "documents", ["created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_documents_file_id"), "documents", ["file_id"], unique=False)
    op.create_index(
        op.f("ix_documents_property_id_created_at_id"),
        "documents",
        ["property_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_documents_uploaded_by"), "documents", ["uploaded_by"], unique=False)
    op.create_table(
        "maintenance_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("reported_by", sa.Uuid(), nullable=False),
        sa.Column("reported_date", sa.Date(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "plumbing",
                "heating",
                "gas",
                "electrical",
                "appliances",
                "dampAndMould",
                "doorsAndWindows",
                "structure",
                "alarms",
                "pests",
                "garden",
                "other",
                name="maintenancecategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "urgency",
            sa.Enum("emergency", "urgent", "routine", name="urgency", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "reported",
                "acknowledged",
                "inProgress",
                "resolved",
                "closed",
                name="maintenancestatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("photo_file_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("allows_key_access", sa.Boolean(), nullable=False),
        sa.Column("access_notes", sa.Text(), nullable=True),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("contractor_name", sa.Text(), nullable=True),
        sa.Column("contractor_phone", sa.Text(), nullable=True),
        sa.Column("visit_date", sa.Date(), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "lower(translate(description, 'ÀÁÂÃÄÅÇÈÉÊËÌÍÎÏÐÑÒÓÔÕÖØÙÚÛÜÝàáâãäåçèéêëìíîïðñòóôõöøùúûüýÿĀāĂăĄąĆćĈĉĊċČčĎďĐđĒēĔĕĖėĘęĚěĜĝĞğĠġĢģĤĥĦħĨĩĪīĬĭĮįİıĴĵĶķĸĹĺĻļĽľĿŀŁłŃńŅņŇňŌōŎŏŐőŔŕŖŗŘřŚśŜŝŞşŠšŢţŤťŦŧŨũŪūŬŭŮůŰűŲųŴŵŶŷŸŹźŻżŽžſȘșȚț’', 'aaaaaaceeeeiiiidnoooooouuuuyaaaaaaceeeeiiiidnoooooouuuuyyaaaaaaccccccccddddeeeeeeeeeegggggggghhhhiiiiiiiiiijjkkqllllllllllnnnnnnoooooorrrrrrssssssssttttttuuuuuuuuuuuuwwyyyzzzzzzssstt'''))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "sort_rank",
            sa.Integer(),
            sa.Computed(
                "CASE WHEN status IN ('resolved', 'closed') THEN 2 WHEN urgency = 'emergency' THEN 0 ELSE 1 END",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.CheckConstraint(
            "cardinality(photo_file_ids) <= 6", name=op.f("ck_maintenance_requests_photo_count")
        ),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["memberships.id"], name=op.f("fk_maintenance_requests_assignee_id")
        ),
        sa.ForeignKeyConstraint(
            ["property_id"], ["properties.id"], name=op.f("fk_maintenance_requests_property_id")
        ),
        sa.ForeignKeyConstraint(
            ["reported_by"], ["users.id"], name=op.f("fk_maintenance_requests_reported_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_maintenance_requests")),
    )
    op.create_index(
        op.f("ix_maintenance_requests_created_at_id"),
        "maintenance_requests",
        ["created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_maintenance_requests_property_id_created_at"),
        "maintenance_requests",
        ["property_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_maintenance_requests_reported_by"),
        "maintenance_requests",
        ["reported_by"],
        unique=False,
    )
    op.create_index(
        op.f("ix_maintenance_requests_sort_rank_created_at_id"),
        "maintenance_requests",
        ["sort_rank", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_maintenance_requests_status_created_at_id"),
        "maintenance_requests",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_maintenance_requests_visit_date"),
        "maintenance_requests",
        ["visit_date"],
        unique=False,
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("actor_user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "category",
            sa.Enum(
                "account",
                "agreements",
                "compliance",
                "documents",
                "inspections",
                "maintenance",
                "messages",
                "orders",
                "referencing",
                "rentNotices",
                "tenancies",
                name="notificationcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("path", sa.Text(), nullable=False),
        sa.Column("is_urgent", sa.Boolean(), nullable=False),
        sa.Column("should_push", sa.Boolean(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["actor_user_id"], ["users.id"], name=op.f("fk_notifications_actor_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["memberships.id"], name=op.f("fk_notifications_membership_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_ref_id"), "notifications", ["ref_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_user_id_created_at"),
        "notifications",
        ["user_id", "created_at"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "portfolio_imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "parsing",
                "ready",
                "importing",
                "completed",
                "failed",
                name="importstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=True),
        sa.Column(
            "chosen_indexes",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column(
            "failure", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("progress", sa.Float(), nullable=False),
        sa.Column("sheet_name", sa.Text(), nullable=True),
        sa.Column("columns", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("errors", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("rejected_content", sa.LargeBinary(), nullable=True),
        sa.Column("error_count", sa.Integer(), nullable=False),
        sa.Column("rejected_row_count", sa.Integer(), nullable=False),
        sa.Column("property_count", sa.Integer(), nullable=False),
        sa.Column("draft_count", sa.Integer(), nullable=False),
        sa.Column("tenancy_count", sa.Integer(), nullable=False),
        sa.Column("tenant_count", sa.Integer(), nullable=False),
        sa.Column("landlord_count", sa.Integer(), nullable=False),
        sa.Column("existing_property_count", sa.Integer(), nullable=False),
        sa.Column("existing_tenancy_count", sa.Integer(), nullable=False),
        sa.Column("tenancy_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("landlord_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("invitable_tenant_count", sa.Integer(), nullable=False),
        sa.Column("invitable_landlord_count", sa.Integer(), nullable=False),
        sa.Column("tenants_invited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("landlords_invited_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["memberships.id"], name=op.f("fk_portfolio_imports_membership_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_portfolio_imports")),
    )
    op.create_index(
        op.f("ix_portfolio_imports_membership_id_created_at_id"),
        "portfolio_imports",
        ["membership_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "service_orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("offering_id", sa.Uuid(), nullable=False),
        sa.Column("ordered_by", sa.Uuid(), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=True),
        sa.Column("supplier_id", sa.Uuid(), nullable=False),
        sa.Column(
            "service_type",
            sa.Enum(
                "inventory",
                "checkIn",
                "checkOut",
                "epc",
                "gasSafety",
                "eicr",
                "cleaning",
                name="servicetype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("price_pence", sa.Integer(), nullable=False),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "requested",
                "dateProposed",
                "accepted",
                "declined",
                "completed",
                "cancelled",
                name="orderstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("status_note", sa.Text(), nullable=True),
        sa.Column("requested_date", sa.Date(), nullable=False),
        sa.Column("proposed_date", sa.Date(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("access_contact_name", sa.Text(), nullable=True),
        sa.Column("access_contact_phone", sa.Text(), nullable=True),
        sa.Column("no_access_dates", sa.ARRAY(sa.Date()), nullable=False),
        sa.Column("is_visit_missed", sa.Boolean(), nullable=False),
        sa.Column("deliverable_file_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expiry_date", sa.Date(), nullable=True),
        sa.Column("has_failed", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "(status = 'completed') = (cardinality(deliverable_file_ids) > 0)",
            name=op.f("ck_service_orders_deliverable"),
        ),
        sa.CheckConstraint(
            "status <> 'dateProposed' OR proposed_date IS NOT NULL",
            name=op.f("ck_service_orders_proposal"),
        ),
        sa.ForeignKeyConstraint(
            ["agency_id"], ["agencies.id"], name=op.f("fk_service_orders_agency_id")
        ),
        sa.ForeignKeyConstraint(
            ["offering_id"], ["service_offerings.id"], name=op.f("fk_service_orders_offering_id")
        ),
        sa.ForeignKeyConstraint(
            ["ordered_by"], ["users.id"], name=op.f("fk_service_orders_ordered_by")
        ),
        sa.ForeignKeyConstraint(
            ["property_id"], ["properties.id"], name=op.f("fk_service_orders_property_id")
        ),
        sa.ForeignKeyConstraint(
            ["supplier_id"], ["suppliers.id"], name=op.f("fk_service_orders_supplier_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_service_orders")),
    )
    op.create_index(
        op.f("ix_service_orders_completed_at"),
        "service_orders",
        ["completed_at"],
        unique=False,
        postgresql_where="has_failed",
    )
    op.create_index(
        op.f("ix_service_orders_created_at_id"),
        "service_orders",
        ["created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_service_orders_open",
        "service_orders",
        [sa.literal_column("coalesce(proposed_date, requested_date)"), "id"],
        unique=False,
        postgresql_where=sa.text("status IN ('requested', 'dateProposed', 'accepted')"),
    )
    op.create_index(
        op.f("ix_service_orders_ordered_by"), "service_orders", ["ordered_by"], unique=False
    )
    op.create_index(
        op.f("ix_service_orders_property_id_created_at"),
        "service_orders",
        ["property_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_service_orders_status_requested_date_id"),
        "service_orders",
        ["status", "requested_date", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_service_orders_supplier_id_created_at_id"),
        "service_orders",
        ["supplier_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "tenancies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "awaitingSignature",
                "active",
                "ended",
                "cancelled",
                name="tenancystatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("room_name", sa.Text(), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("period_start_date", sa.Date(), nullable=False),
        sa.Column("rent_pence", sa.Integer(), nullable=False),
        sa.Column(
            "rent_period",
            sa.Enum("weekly", "monthly", name="rentperiod", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("deposit_pence", sa.Integer(), nullable=False),
        sa.Column("is_already_signed", sa.Boolean(), nullable=False),
        sa.Column("allows_email_service", sa.Boolean(), nullable=False),
        sa.Column("first_rent_increase_date", sa.Date(), nullable=True),
        sa.Column("last_rent_increase_date", sa.Date(), nullable=True),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("agreement_file_id", sa.Uuid(), nullable=True),
        sa.Column("predecessor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "end_reason",
            sa.Enum(
                "tenantNotice",
                "mutualAgreement",
                "possession",
                "sharerReplaced",
                "other",
                name="endreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("notice_given_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("notice_end_date", sa.Date(), nullable=True),
        postgresql.ExcludeConstraint(
            (sa.column("property_id"), "="),
            (
                sa.text("int8range(hashtext(lower(room_name)), hashtext(lower(room_name)), '[]')"),
                "&&",
            ),
            (sa.text("daterange(start_date, end_date, '[]')"), "&&"),
            where=sa.text(
                "status <> 'cancelled' AND (predecessor_id IS NULL OR signed_at IS NOT NULL)"
            ),
            using="gist",
            name="ex_tenancies_no_overlap",
        ),
        sa.CheckConstraint("end_date >= start_date", name=op.f("ck_tenancies_ends_after_start")),
        sa.ForeignKeyConstraint(
            ["agreement_file_id"], ["files.id"], name=op.f("fk_tenancies_agreement_file_id")
        ),
        sa.ForeignKeyConstraint(
            ["predecessor_id"], ["tenancies.id"], name=op.f("fk_tenancies_predecessor_id")
        ),
        sa.ForeignKeyConstraint(
            ["property_id"], ["properties.id"], name=op.f("fk_tenancies_property_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tenancies")),
    )
    op.create_index(
        "ix_tenancies_interval_start_date",
        "tenancies",
        [sa.literal_column("coalesce(last_rent_increase_date, start_date)"), "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_tenancies_notice_end_date"),
        "tenancies",
        ["notice_end_date"],
        unique=False,
        postgresql_where=sa.text("notice_end_date IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_tenancies_predecessor_id"), "tenancies", ["predecessor_id"], unique=False
    )
    op.create_index(op.f("ix_tenancies_property_id"), "tenancies", ["property_id"], unique=False)
    op.create_index(
        op.f("ix_tenancies_start_date_id"), "tenancies", ["start_date", "id"], unique=False
    )
    op.create_index(
        op.f("ix_tenancies_status_end_date"), "tenancies", ["status", "end_date"], unique=False
    )
    op.create_index(
        op.f("ix_tenancies_status_start_date"), "tenancies", ["status", "start_date"], unique=False
    )
    op.create_table(
        "agreements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("tenancy_id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "sent",
                "partiallySigned",
                "signed",
                "voided",
                name="agreementstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("version_number", sa.Integer(), nullable=False),
        sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "void_reason",
            sa.Enum(
                "withdrawn",
                "declined",
                "tenancyCancelled",
                "termsChanged",
                name="voidreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("completed_file_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["completed_file_id"], ["files.id"], name=op.f("fk_agreements_completed_file_id")
        ),
        sa.ForeignKeyConstraint(
            ["property_id"], ["properties.id"], name=op.f("fk_agreements_property_id")
        ),
        sa.ForeignKeyConstraint(
            ["tenancy_id"], ["tenancies.id"], name=op.f("fk_agreements_tenancy_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_agreements")),
    )
    op.create_index(
        op.f("ix_agreements_created_at_id"), "agreements", ["created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_agreements_property_id"), "agreements", ["property_id"], unique=False)
    op.create_index(
        op.f("ix_agreements_status_property_id"),
        "agreements",
        ["status", "property_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_agreements_tenancy_id"),
        "agreements",
        ["tenancy_id"],
        unique=True,
        postgresql_where=sa.text("status <> 'voided'"),
    )
    op.create_index(
        op.f("ix_agreements_tenancy_id_created_at_id"),
        "agreements",
        ["tenancy_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "archived_files",
        sa.Column("file_id", sa.Uuid(), nullable=False),
        sa.Column("tenancy_id", sa.Uuid(), nullable=False),
        sa.Column("is_still_served", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["tenancy_id"], ["tenancies.id"], name=op.f("fk_archived_files_tenancy_id")
        ),
        sa.PrimaryKeyConstraint("file_id", name=op.f("pk_archived_files")),
    )
    op.create_table(
        "document_openings",
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("tenancy_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["documents.id"],
            name=op.f("fk_document_openings_document_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["tenancy_id"],
            ["tenancies.id"],
            name=op.f("fk_document_openings_tenancy_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_document_openings_user_id")
        ),
        sa.PrimaryKeyConstraint(
            "document_id", "tenancy_id", "user_id", name=op.f("pk_document_openings")
        ),
    )
    op.create_table(
        "document_shares",
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("tenancy_id", sa.Uuid(), nullable=False),
        sa.Column("shared_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["document_id"],
            ["documents.id"],
            name=op.f("fk_document_shares_document_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["tenancy_id"],
            ["tenancies.id"],
            name=op.f("fk_document_shares_tenancy_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("document_id", "tenancy_id", name=op.f("pk_document_shares")),
    )
    op.create_index(
        op.f("ix_document_shares_tenancy_id"), "document_shares", ["tenancy_id"], unique=False
    )
    op.create_table(
        "evidence_packs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("tenancy_id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("pdf_file_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["memberships.id"], name=op.f("fk_evidence_packs_membership_id")
        ),
        sa.ForeignKeyConstraint(
            ["pdf_file_id"], ["files.id"], name=op.f("fk_evidence_packs_pdf_file_id")
        ),
        sa.ForeignKeyConstraint(
            ["tenancy_id"], ["tenancies.id"], name=op.f("fk_evidence_packs_tenancy_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_evidence_packs")),
    )
    op.create_index(
        op.f("ix_evidence_packs_tenancy_id"), "evidence_packs", ["tenancy_id"], unique=False
    )
    op.create_table(
        "inspections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("tenancy_id", sa.Uuid(), nullable=True),
        sa.Column("inspector_id", sa.Uuid(), nullable=False),
        sa.Column("previous_inspection_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum("midTerm", "hmo", "hhsrs", name="inspectiontype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("inProgress", "final", name="inspectionstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("inspected_date", sa.Date(), nullable=False),
        sa.Column("finalised_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("shared_with_tenant", sa.Boolean(), nullable=False),
        sa.Column("pdf_file_id", sa.Uuid(), nullable=True),
        sa.Column("item_count", sa.Integer(), nullable=False),
        sa.Column("inspected_count", sa.Integer(), nullable=False),
        sa.Column("action_count", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "(status = 'final') = (finalised_at IS NOT NULL)",
            name=op.f("ck_inspections_finalised_at"),
        ),
        sa.CheckConstraint(
            "status = 'final' OR NOT shared_with_tenant",
            name=op.f("ck_inspections_shared_when_final"),
        ),
        sa.ForeignKeyConstraint(
            ["inspector_id"], ["users.id"], name=op.f("fk_inspections_inspector_id")
        ),
        sa.ForeignKeyConstraint(
            ["pdf_file_id"], ["files.id"], name=op.f("fk_inspections_pdf_file_id")
        ),
        sa.ForeignKeyConstraint(
            ["previous_inspection_id"],
            ["inspections.id"],
            name=op.f("fk_inspections_previous_inspection_id"),
        ),
        sa.ForeignKeyConstraint(
            ["property_id"], ["properties.id"], name=op.f("fk_inspections_property_id")
        ),
        sa.ForeignKeyConstraint(
            ["tenancy_id"], ["tenancies.id"], name=op.f("fk_inspections_tenancy_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_inspections")),
    )
    op.create_index(
        op.f("ix_inspections_created_at_id"), "inspections", ["created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_inspections_inspector_id"), "inspections", ["inspector_id"], unique=False
    )
    op.create_index(
        op.f("ix_inspections_pdf_file_id"), "inspections", ["pdf_file_id"], unique=False
    )
    op.create_index(
        op.f("ix_inspections_property_id_created_at_id"),
        "inspections",
        ["property_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_inspections_status_created_at_id"),
        "inspections",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_inspections_status_inspected_date"),
        "inspections",
        ["status", "inspected_date"],
        unique=False,
    )
    op.create_index(op.f("ix_inspections_tenancy_id"), "inspections", ["tenancy_id"], unique=False)
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "agentAdmin",
                "agentStaff",
                "landlord",
                "tenant",
                "supplier",
                name="role",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "expired",
                "revoked",
                name="invitestatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("token_hash", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("invited_by", sa.Uuid(), nullable=True),
        sa.Column("agency_id", sa.Uuid(), nullable=True),
        sa.Column("contact_id", sa.Uuid(), nullable=True),
        sa.Column("tenancy_id", sa.Uuid(), nullable=True),
        sa.Column("supplier_name", sa.Text(), nullable=True),
        sa.Column("property_address", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["agency_id"], ["agencies.id"], name=op.f("fk_invites_agency_id")),
        sa.ForeignKeyConstraint(
            ["contact_id"], ["contacts.id"], name=op.f("fk_invites_contact_id")
        ),
        sa.ForeignKeyConstraint(["invited_by"], ["users.id"], name=op.f("fk_invites_invited_by")),
        sa.ForeignKeyConstraint(
            ["tenancy_id"], ["tenancies.id"], name=op.f("fk_invites_tenancy_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_invites_token_hash")),
    )
    op.create_index(op.f("ix_invites_agency_id"), "invites", ["agency_id"], unique=False)
    op.create_index(op.f("ix_invites_contact_id"), "invites", ["contact_id"], unique=False)
    op.create_index(op.f("ix_invites_invited_by"), "invites", ["invited_by"], unique=False)
    op.create_index(op.f("ix_invites_tenancy_id"), "invites", ["tenancy_id"], unique=False)
    op.create_table(
        "maintenance_comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("is_internal", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_maintenance_comments_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"],
            ["maintenance_requests.id"],
            name=op.f("fk_maintenance_comments_request_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_maintenance_comments")),
    )
    op.create_index(
        op.f("ix_maintenance_comments_author_id"),
        "maintenance_comments",
        ["author_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_maintenance_comments_request_id_created_at"),
        "maintenance_comments",
        ["request_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "maintenance_shares",
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("tenancy_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["request_id"],
            ["maintenance_requests.id"],
            name=op.f("fk_maintenance_shares_request_id"),
        ),
        sa.ForeignKeyConstraint(
            ["tenancy_id"], ["tenancies.id"], name=op.f("fk_maintenance_shares_tenancy_id")
        ),
        sa.PrimaryKeyConstraint("request_id", "tenancy_id", name=op.f("pk_maintenance_shares")),
    )
    op.create_index(
        op.f("ix_maintenance_shares_tenancy_id"), "maintenance_shares", ["tenancy_id"], unique=False
    )
    op.create_table(
        "move_in_records",
        sa.Column("tenancy_id", sa.Uuid(), nullable=False),
        sa.Column("right_to_rent_date", sa.Date(), nullable=True),
        sa.Column("right_to_rent_follow_up_date", sa.Date(), nullable=True),
        sa.Column("gas_safety_given_date", sa.Date(), nullable=True),
        sa.Column("epc_given_date", sa.Date(), nullable=True),
        sa.Column("eicr_given_date", sa.Date(), nullable=True),
        sa.Column("alarms_tested_date", sa.Date(), nullable=True),
        sa.Column("deposit_received_date", sa.Date(), nullable=True),
        sa.Column(
            "deposit_scheme",
            sa.Enum(
                "dps",
                "mydeposits",
                "tds",
                "safeDepositsScotland",
                "lpsScotland",
                name="depositscheme",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("deposit_reference", sa.Text(), nullable=True),
        sa.Column("deposit_protected_date", sa.Date(), nullable=True),
        sa.Column("prescribed_information_date", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["tenancy_id"],
            ["tenancies.id"],
            name=op.f("fk_move_in_records_tenancy_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("tenancy_id", name=op.f("pk_move_in_records")),
    )
    op.create_index(
        op.f("ix_move_in_records_right_to_rent_follow_up_date"),
        "move_in_records",
        ["right_to_rent_follow_up_date"],
        unique=False,
    )
    op.create_table(
        "reference_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=True),
        sa.Column("owner_user_id", sa.Uuid(), nullable=True),
        sa.Column("orderer_membership_id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=True),
        sa.Column("tenancy_id", sa.Uuid(), nullable=True),
        sa.Column("applicant_name", sa.Text(), nullable=False),
        sa.Column("applicant_email", sa.Text(), nullable=False),
        sa.Column("monthly_rent_share_pence", sa.Integer(), nullable=True),
        sa.Column(
            "product",
            sa.Enum(
                "fullReport",
                "creditOnly",
                "openBanking",
                name="referenceproduct",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("price_pence", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "awaitingPayment",
                "submitted",
                "inProgress",
                "completed",
                "failed",
                name="referencestatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "payment_status",
            sa.Enum(
                "pending",
                "paid",
                "failed",
                "refunded",
                name="paymentstatus",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("payment_attempt_number", sa.Integer(), nullable=False),
        sa.Column("payment_id", sa.Text(), nullable=True),
        sa.Column("paid_date", sa.Date(), nullable=True),
        sa.Column("provider_ref", sa.Text(), nullable=True),
        sa.Column("provider_accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "outcome",
            sa.Enum(
                "acceptable",
                "guarantorAdvised",
                "needsReview",
                name="referenceoutcome",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("result_file_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "product IS NULL OR (status = 'awaitingPayment') = (payment_id IS NULL)",
            name=op.f("ck_reference_requests_submitted_if_paid"),
        ),
        sa.CheckConstraint(
            "num_nonnulls(agency_id, owner_user_id) = 1",
            name=op.f("ck_reference_requests_one_owner"),
        ),
        sa.ForeignKeyConstraint(
            ["agency_id"], ["agencies.id"], name=op.f("fk_reference_requests_agency_id")
        ),
        sa.ForeignKeyConstraint(
            ["orderer_membership_id"],
            ["memberships.id"],
            name=op.f("fk_reference_requests_orderer_membership_id"),
        ),
        sa.ForeignKeyConstraint(
            ["owner_user_id"], ["users.id"], name=op.f("fk_reference_requests_owner_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("fk_reference_requests_property_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["result_file_id"], ["files.id"], name=op.f("fk_reference_requests_result_file_id")
        ),
        sa.ForeignKeyConstraint(
            ["tenancy_id"], ["tenancies.id"], name=op.f("fk_reference_requests_tenancy_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reference_requests")),
        sa.UniqueConstraint("payment_id", name=op.f("uq_reference_requests_payment_id")),
    )
    op.create_index(
        op.f("ix_reference_requests_agency_id"), "reference_requests", ["agency_id"], unique=False
    )
    op.create_index(
        op.f("ix_reference_requests_created_at_id"),
        "reference_requests",
        ["created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_reference_requests_owner_user_id"),
        "reference_requests",
        ["owner_user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_reference_requests_paid_date"),
        "reference_requests",
        ["paid_date"],
        unique=False,
        postgresql_where=sa.text("payment_status = 'paid' AND status <> 'completed'"),
    )
    op.create_index(
        op.f("ix_reference_requests_property_id"),
        "reference_requests",
        ["property_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_reference_requests_tenancy_id"), "reference_requests", ["tenancy_id"], unique=False
    )
    op.create_table(
        "rent_notices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("tenancy_id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "served",
                "accepted",
                "challenged",
                "withdrawn",
                "notServed",
                name="rentnoticestatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "rent_period",
            sa.Enum("weekly", "monthly", name="rentperiod", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("current_rent_pence", sa.Integer(), nullable=False),
        sa.Column("proposed_rent_pence", sa.Integer(), nullable=False),
        sa.Column(
            "service_method",
            sa.Enum(
                "email", "handDelivery", "post", name="servicemethod", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("served_date", sa.Date(), nullable=False),
        sa.Column("effective_date", sa.Date(), nullable=False),
        sa.Column("emailed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "form_snapshot",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("signature_file_id", sa.Uuid(), nullable=True),
        sa.Column("pdf_file_id", sa.Uuid(), nullable=False),
        sa.Column(
            "outcome",
            sa.Enum(
                "noApplication", "agreed", "tribunal", name="outcome", native_enum=False, length=40
            ),
            nullable=True,
        ),
        sa.Column("new_rent_pence", sa.Integer(), nullable=True),
        sa.Column("new_rent_start_date", sa.Date(), nullable=True),
        sa.Column("applied_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "effective_date >= served_date + interval '2 months'",
            name=op.f("ck_rent_notices_gives_notice"),
        ),
        sa.CheckConstraint(
            "new_rent_pence <= proposed_rent_pence",
            name=op.f("ck_rent_notices_rent_within_proposal"),
        ),
        sa.CheckConstraint(
            "new_rent_start_date >= effective_date",
            name=op.f("ck_rent_notices_starts_after_notice"),
        ),
        sa.CheckConstraint(
            "proposed_rent_pence > current_rent_pence", name=op.f("ck_rent_notices_rent_is_higher")
        ),
        sa.ForeignKeyConstraint(
            ["pdf_file_id"], ["files.id"], name=op.f("fk_rent_notices_pdf_file_id")
        ),
        sa.ForeignKeyConstraint(
            ["property_id"], ["properties.id"], name=op.f("fk_rent_notices_property_id")
        ),
        sa.ForeignKeyConstraint(
            ["signature_file_id"], ["files.id"], name=op.f("fk_rent_notices_signature_file_id")
        ),
        sa.ForeignKeyConstraint(
            ["tenancy_id"], ["tenancies.id"], name=op.f("fk_rent_notices_tenancy_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rent_notices")),
    )
    op.create_index(
        op.f("ix_rent_notices_created_at_id"), "rent_notices", ["created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_rent_notices_property_id"), "rent_notices", ["property_id"], unique=False
    )
    op.create_index(
        op.f("ix_rent_notices_status_served_date"),
        "rent_notices",
        ["status", "served_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_rent_notices_tenancy_id"),
        "rent_notices",
        ["tenancy_id"],
        unique=True,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_index(
        op.f("ix_rent_notices_tenancy_id_created_at_id"),
        "rent_notices",
        ["tenancy_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "tenancy_tenants",
        sa.Column("tenancy_id", sa.Uuid(), nullable=False),
        sa.Column("contact_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["contact_id"], ["contacts.id"], name=op.f("fk_tenancy_tenants_contact_id")
        ),
        sa.ForeignKeyConstraint(
            ["tenancy_id"], ["tenancies.id"], name=op.f("fk_tenancy_tenants_tenancy_id")
        ),
        sa.PrimaryKeyConstraint("tenancy_id", "contact_id", name=op.f("pk_tenancy_tenants")),
    )
    op.create_index(
        op.f("ix_tenancy_tenants_contact_id"), "tenancy_tenants", ["contact_id"], unique=False
    )
    op.create_table(
        "threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "context_type",
            sa.Enum(
                "property",
                "tenancy",
                "order",
                name="threadcontexttype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("tenancy_id", sa.Uuid(), nullable=True),
        sa.Column("supplier_id", sa.Uuid(), nullable=True),
        sa.Column("subject", sa.Text(), nullable=True),
        sa.Column("message_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("last_activity_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(context_type = 'order') = (supplier_id IS NOT NULL)", name=op.f("ck_threads_supplier")
        ),
        sa.CheckConstraint(
            "(context_type = 'tenancy') = (tenancy_id IS NOT NULL)", name=op.f("ck_threads_tenancy")
        ),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("fk_threads_property_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["supplier_id"], ["suppliers.id"], name=op.f("fk_threads_supplier_id")
        ),
        sa.ForeignKeyConstraint(
            ["tenancy_id"], ["tenancies.id"], name=op.f("fk_threads_tenancy_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_threads")),
    )
    op.create_index(
        op.f("ix_threads_context_type_last_activity_at_id"),
        "threads",
        ["context_type", "last_activity_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_threads_last_activity_at_id"), "threads", ["last_activity_at", "id"], unique=False
    )
    op.create_index(op.f("ix_threads_property_id"), "threads", ["property_id"], unique=False)
    op.create_index(op.f("ix_threads_supplier_id"), "threads", ["supplier_id"], unique=False)
    op.create_index(op.f("ix_threads_tenancy_id"), "threads", ["tenancy_id"], unique=False)
    op.create_index(
        "ix_threads_with_messages",
        "threads",
        ["last_activity_at", "id"],
        unique=False,
        postgresql_where=sa.text("message_count > 0"),
    )
    op.create_table(
        "agreement_versions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("agreement_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column(
            "terms_snapshot",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("sections_snapshot", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("pdf_file_id", sa.Uuid(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["agreement_id"], ["agreements.id"], name=op.f("fk_agreement_versions_agreement_id")
        ),
        sa.ForeignKeyConstraint(
            ["pdf_file_id"], ["files.id"], name=op.f("fk_agreement_versions_pdf_file_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_agreement_versions")),
        sa.UniqueConstraint(
            "agreement_id", "number", name=op.f("uq_agreement_versions_agreement_id_number")
        ),
    )
    op.create_table(
        "inspection_comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("inspection_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("tenancy_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_inspection_comments_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["inspection_id"], ["inspections.id"], name=op.f("fk_inspection_comments_inspection_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_inspection_comments")),
    )
    op.create_index(
        op.f("ix_inspection_comments_author_id"), "inspection_comments", ["author_id"], unique=False
    )
    op.create_index(
        op.f("ix_inspection_comments_inspection_id_created_at"),
        "inspection_comments",
        ["inspection_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "inspection_items",
        sa.Column("inspection_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "condition",
                "alarm",
                "meter",
                "occupancy",
                "bedroomSize",
                "hazard",
                name="itemkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("room", sa.Text(), nullable=False),
        sa.Column("item", sa.Text(), nullable=False),
        sa.Column("rating", sa.Integer(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("photo_file_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("meter_reading", sa.Text(), nullable=True),
        sa.Column("occupier_count", sa.Integer(), nullable=True),
        sa.Column("area_square_metres", sa.Float(), nullable=True),
        sa.Column(
            "hazard", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("previous_rating", sa.Integer(), nullable=True),
        sa.Column("previous_photo_file_id", sa.Uuid(), nullable=True),
        sa.Column("repair_id", sa.Uuid(), nullable=True),
        sa.Column("is_removed", sa.Boolean(), nullable=False),
        sa.CheckConstraint("rating BETWEEN 1 AND 5", name=op.f("ck_inspection_items_rating")),
        sa.ForeignKeyConstraint(
            ["inspection_id"],
            ["inspections.id"],
            name=op.f("fk_inspection_items_inspection_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["repair_id"], ["maintenance_requests.id"], name=op.f("fk_inspection_items_repair_id")
        ),
        sa.PrimaryKeyConstraint("inspection_id", "id", name=op.f("pk_inspection_items")),
    )
    op.create_table(
        "inspection_shares",
        sa.Column("inspection_id", sa.Uuid(), nullable=False),
        sa.Column("tenancy_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["inspection_id"], ["inspections.id"], name=op.f("fk_inspection_shares_inspection_id")
        ),
        sa.ForeignKeyConstraint(
            ["tenancy_id"], ["tenancies.id"], name=op.f("fk_inspection_shares_tenancy_id")
        ),
        sa.PrimaryKeyConstraint("inspection_id", "tenancy_id", name=op.f("pk_inspection_shares")),
    )
    op.create_index(
        op.f("ix_inspection_shares_tenancy_id"), "inspection_shares", ["tenancy_id"], unique=False
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column(
            "sender_role",
            sa.Enum(
                "agentAdmin",
                "agentStaff",
                "landlord",
                "tenant",
                "supplier",
                name="role",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("attachment_file_id", sa.Uuid(), nullable=True),
        sa.Column("tenant_contact_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "body <> '' OR attachment_file_id IS NOT NULL", name=op.f("ck_messages_has_content")
        ),
        sa.ForeignKeyConstraint(
            ["attachment_file_id"], ["files.id"], name=op.f("fk_messages_attachment_file_id")
        ),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("fk_messages_thread_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
    )
    op.create_index(op.f("ix_messages_sender_id"), "messages", ["sender_id"], unique=False)
    op.create_index(
        op.f("ix_messages_thread_id_sequence_number"),
        "messages",
        ["thread_id", "sequence_number"],
        unique=True,
    )
    op.create_table(
        "rent_changes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("tenancy_id", sa.Uuid(), nullable=False),
        sa.Column("notice_id", sa.Uuid(), nullable=True),
        sa.Column("previous_rent_pence", sa.Integer(), nullable=False),
        sa.Column("rent_pence", sa.Integer(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("applied_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["notice_id"], ["rent_notices.id"], name=op.f("fk_rent_changes_notice_id")
        ),
        sa.ForeignKeyConstraint(
            ["tenancy_id"], ["tenancies.id"], name=op.f("fk_rent_changes_tenancy_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rent_changes")),
        sa.UniqueConstraint("notice_id", name=op.f("uq_rent_changes_notice_id")),
    )
    op.create_index(
        op.f("ix_rent_changes_tenancy_id"),
        "rent_changes",
        ["tenancy_id"],
        unique=True,
        postgresql_where=sa.text("applied_at IS NULL"),
    )
    op.create_index(
        op.f("ix_rent_changes_tenancy_id_start_date"),
        "rent_changes",
        ["tenancy_id", "start_date"],
        unique=False,
    )
    op.create_table(
        "rent_notice_recipients",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("notice_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("contact_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("emailed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "response",
            sa.Enum("accepted", "challenged", name="tenantresponse", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("responded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["contact_id"], ["contacts.id"], name=op.f("fk_rent_notice_recipients_contact_id")
        ),
        sa.ForeignKeyConstraint(
            ["notice_id"], ["rent_notices.id"], name=op.f("fk_rent_notice_recipients_notice_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rent_notice_recipients")),
        sa.UniqueConstraint(
            "notice_id", "position", name=op.f("uq_rent_notice_recipients_notice_id_position")
        ),
    )
    op.create_index(
        op.f("ix_rent_notice_recipients_contact_id"),
        "rent_notice_recipients",
        ["contact_id"],
        unique=False,
    )
    op.create_table(
        "unread_counters",
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("message_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["memberships.id"], name=op.f("fk_unread_counters_membership_id")
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["threads.id"],
            name=op.f("fk_unread_counters_thread_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("membership_id", "thread_id", name=op.f("pk_unread_counters")),
    )
    op.create_index(
        op.f("ix_unread_counters_thread_id"), "unread_counters", ["thread_id"], unique=False
    )
    op.create_table(
        "agreement_signers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("contact_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("tenant", "landlord", "agent", name="signerrole", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("typed_name", sa.Text(), nullable=True),
        sa.Column("signature_file_id", sa.Uuid(), nullable=True),
        sa.Column("pdf_sha256", sa.Text(), nullable=True),
        sa.Column("consent_wording", sa.Text(), nullable=True),
        sa.Column("ip_address", sa.Text(), nullable=True),
        sa.Column("user_agent", sa.Text(), nullable=True),
        sa.Column("declined_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("decline_reason", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "signed_at IS NULL OR num_nulls(user_id, typed_name, pdf_sha256, consent_wording) = 0",
            name=op.f("ck_agreement_signers_has_evidence"),
        ),
        sa.ForeignKeyConstraint(
            ["contact_id"], ["contacts.id"], name=op.f("fk_agreement_signers_contact_id")
        ),
        sa.ForeignKeyConstraint(
            ["signature_file_id"], ["files.id"], name=op.f("fk_agreement_signers_signature_file_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_agreement_signers_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["version_id"], ["agreement_versions.id"], name=op.f("fk_agreement_signers_version_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_agreement_signers")),
        sa.UniqueConstraint(
            "version_id", "position", name=op.f("uq_agreement_signers_version_id_position")
        ),
    )
    op.create_index(
        op.f("ix_agreement_signers_contact_id"), "agreement_signers", ["contact_id"], unique=False
    )


def downgrade() -> None:
    op.drop_table("agreement_signers")
    op.drop_table("unread_counters")
    op.drop_table("rent_notice_recipients")
    op.drop_table("rent_changes")
    op.drop_table("messages")
    op.drop_table("inspection_shares")
    op.drop_table("inspection_items")
    op.drop_table("inspection_comments")
    op.drop_table("agreement_versions")
    op.drop_table("threads")
    op.drop_table("tenancy_tenants")
    op.drop_table("rent_notices")
    op.drop_table("reference_requests")
    op.drop_table("move_in_records")
    op.drop_table("maintenance_shares")
    op.drop_table("maintenance_comments")
    op.drop_table("invites")
    op.drop_table("inspections")
    op.drop_table("evidence_packs")
    op.drop_table("document_shares")
    op.drop_table("document_openings")
    op.drop_table("archived_files")
    op.drop_table("agreements")
    op.drop_table("tenancies")
    op.drop_table("service_orders")
    op.drop_table("portfolio_imports")
    op.drop_table("notifications")
    op.drop_table("maintenance_requests")
    op.drop_table("documents")
    op.drop_table("certificate_reminders")
    op.drop_table("auth_sessions")
    op.drop_table("appointments")
    op.drop_table("properties")
    op.drop_table("memberships")
    op.drop_table("erasures")
    op.drop_table("supplier_approvals")
    op.drop_table("contacts")
    op.drop_table("file_attachments")
    op.drop_table("data_exports")
    op.drop_table("agencies")
    op.drop_table("service_offerings")
    op.drop_table("notification_preferences")
    op.drop_table("idempotent_replies")
    op.drop_table("files")
    op.drop_table("users")
    op.drop_table("suppliers")
    op.drop_table("sign_in_codes")
    op.drop_table("jobs")
    op.drop_table("audit_events")
