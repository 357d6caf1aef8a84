"""Index the searches of documents and threads, and two filters of lists."""

from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_index(
        "ix_documents_title",
        "documents",
        ["title"],
        postgresql_using="gin",
        postgresql_ops={"title": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_notifications_user_id_property_id_created_at_id",
        "notifications",
        ["user_id", "property_id", "created_at", "id"],
    )
    op.create_index(
        "ix_threads_for_search",
        "threads",
        ["last_activity_at", "id"],
        postgresql_include=["property_id", "tenancy_id", "supplier_id", "subject"],
    )
    op.create_index(
        "ix_threads_supplier_id_context_type_last_activity_at_id",
        "threads",
        ["supplier_id", "context_type", "last_activity_at", "id"],
    )
    op.drop_index("ix_threads_last_activity_at_id", "threads")
    op.drop_index("ix_threads_supplier_id", "threads")


def downgrade() -> None:
    op.create_index("ix_threads_supplier_id", "threads", ["supplier_id"])
    op.create_index("ix_threads_last_activity_at_id", "threads", ["last_activity_at", "id"])
    op.drop_index("ix_threads_supplier_id_context_type_last_activity_at_id", "threads")
    op.drop_index("ix_threads_for_search", "threads")
    op.drop_index("ix_notifications_user_id_property_id_created_at_id", "notifications")
    op.drop_index("ix_documents_title", "documents")
