"""Index the dashboard's figures, and the tenancies that have move-in duties left."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.add_column(
        "tenancies",
        sa.Column("is_move_in_open", sa.Boolean(), server_default=sa.true(), nullable=False),
    )
    op.create_index(
        "ix_tenancies_move_in_open", "tenancies", ["start_date"], postgresql_where="is_move_in_open"
    )
    op.create_index(
        "ix_tenancies_active_rent",
        "tenancies",
        ["property_id"],
        postgresql_include=["rent_period", "rent_pence"],
        postgresql_where="status = 'active'",
    )
    op.create_index(
        "ix_maintenance_requests_open",
        "maintenance_requests",
        ["property_id"],
        postgresql_where="status IN ('reported', 'acknowledged', 'inProgress')",
    )
    op.create_index("ix_properties_agency_id_id", "properties", ["agency_id", "id"])


def downgrade() -> None:
    op.drop_index("ix_properties_agency_id_id")
    op.drop_index("ix_maintenance_requests_open")
    op.drop_index("ix_tenancies_active_rent")
    op.drop_column("tenancies", "is_move_in_open")
