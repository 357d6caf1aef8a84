"""Add the default landlord of an import."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.add_column("portfolio_imports", sa.Column("default_landlord_id", sa.Uuid(), nullable=True))


def downgrade() -> None:
    op.drop_column("portfolio_imports", "default_landlord_id")
