"""Runs migrations on the application's engine, in one transaction."""

from alembic import context

from fanlight.core.database import db


def is_application_table(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Exclude the tables of Celery's PostgreSQL transport, which have no model."""
    return not (object_type == "table" and name is not None and name.startswith("kombu_"))


with db.engine.connect() as connection:
    context.configure(
        connection=connection, target_metadata=db.metadata, include_name=is_application_table
    )
    with context.begin_transaction():
        context.execute("SET LOCAL statement_timeout = 0")
        context.run_migrations()
