"""Database migrations. A web process does not import this, since Alembic takes 9 MB."""

from pathlib import Path

from flask import Flask, current_app
from flask_migrate import Migrate, upgrade

from fanlight.core.database import db

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def register_migrations(app: Flask) -> None:
    """Add the `flask db` commands."""
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))


def upgrade_database() -> None:
    register_migrations(current_app)
    upgrade()
