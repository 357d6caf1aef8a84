"""Record the managers of a private message, and the end that a signed successor replaces."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column("messages", sa.Column("manager_ids", postgresql.ARRAY(sa.Uuid())))
    op.add_column("tenancies", sa.Column("predecessor_end_date", sa.Date()))
    op.add_column("tenancies", sa.Column("predecessor_end_reason", sa.String(40)))
    # Earlier managers were not recorded, so an existing message goes to the current ones.
    op.execute("""
        UPDATE messages
        SET manager_ids = array_remove(ARRAY[properties.agency_id, contacts.user_id], NULL)
        FROM threads
        JOIN properties ON properties.id = threads.property_id
        LEFT JOIN contacts ON contacts.id = properties.landlord_id
        WHERE threads.id = messages.thread_id
            AND threads.supplier_id IS NULL AND messages.tenant_contact_ids = '{}';

        UPDATE tenancies
        SET predecessor_end_date = predecessor.notice_end_date, predecessor_end_reason = 'tenantNotice'
        FROM tenancies AS predecessor
        WHERE predecessor.id = tenancies.predecessor_id
            AND tenancies.signed_at IS NOT NULL AND predecessor.notice_end_date IS NOT NULL
    """)


def downgrade() -> None:
    op.drop_column("tenancies", "predecessor_end_reason")
    op.drop_column("tenancies", "predecessor_end_date")
    op.drop_column("messages", "manager_ids")
