import os
from datetime import UTC, datetime
from uuid import uuid4

import pytest
from hypothesis import HealthCheck, settings
from sqlalchemy import event, inspect, text

from dev.databases import create_missing_database, drop_database, replace_database_name
from dev.settings import DATABASE_URL
from fanlight.app import Adapters, create_app
from fanlight.core.config import Config
from fanlight.core.database import db
from fanlight.core.mail import mail
from fanlight.core.realtime import socketio
from fanlight.migrations import upgrade_database
from tests.fakes.payment_gateway import FakePaymentGateway
from tests.fakes.referencing_provider import FakeReferencingProvider
from tests.support.clock import ManualClock

settings.register_profile(
    "seeded",
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=[HealthCheck.too_slow],
)
settings.load_profile("seeded")

START_TIME = datetime(2027, 1, 10, 12, tzinfo=UTC)
# The rows of these tables come from the migrations.
SEEDED_TABLE_NAMES = {"alembic_version", "kombu_queue"}


@pytest.fixture(scope="session")
def config(tmp_path_factory):
    database_url = replace_database_name(
        DATABASE_URL, f"fanlight_test_{os.getpid()}_{uuid4().hex[:6]}"
    )
    create_missing_database(database_url)
    yield Config(
        database_url=database_url,
        secret_key="test-secret-key",
        public_url="https://fanlight.test",
        file_storage_directory=tmp_path_factory.mktemp("files"),
        mail_server="127.0.0.1",
        mail_default_sender="no-reply@fanlight.test",
        privacy_contact_email="privacy@fanlight.test",
    )
    drop_database(database_url)


@pytest.fixture(scope="session")
def migrated_app(config):
    app = create_app(config, Adapters(clock=ManualClock(START_TIME)))
    app.testing = True
    app.extensions["mail"].suppress = True
    # Tests run jobs from their rows, with `run_jobs`.
    app.extensions["celery"].conf.update(broker_url="memory://", broker_transport="memory")
    with app.app_context():
        upgrade_database()
    yield app
    # python-socketio logs even an intended end of its listener as an error.
    socketio.server.logger.disabled = True
    socketio.server.manager.stop_listener()


@pytest.fixture(scope="session")
def table_names(migrated_app):
    """The tables that tests write to, including those without a model, such as the broker's."""
    with migrated_app.app_context():
        return set(inspect(db.engine).get_table_names()) - SEEDED_TABLE_NAMES


@pytest.fixture
def app(migrated_app, table_names, tmp_path):
    """The application, with empty tables, the clock at `START_TIME` and a context pushed."""
    clock = migrated_app.extensions["clock"]
    clock.move_to(START_TIME)
    migrated_app.extensions.update(
        payment_gateway=FakePaymentGateway(tmp_path / "payments", clock),
        referencing_provider=FakeReferencingProvider(tmp_path / "referencing", clock),
    )
    with migrated_app.app_context():
        yield migrated_app
        db.session.rollback()
        delete_all_rows(table_names)


def delete_all_rows(table_names):
    """Empty every table in one statement, which is far quicker than TRUNCATE for a few rows."""
    names = sorted(table_names - {"audit_events"})
    deletions = ", ".join(f"deleted_{name} AS (DELETE FROM {name})" for name in names)
    db.session.execute(text(f"WITH {deletions} SELECT 1"))
    db.session.execute(text("TRUNCATE audit_events"))
    db.session.commit()


@pytest.fixture
def clock(app):
    return app.extensions["clock"]


@pytest.fixture
def outbox(app):
    """The Flask-Mail messages that jobs have sent."""
    with mail.record_messages() as messages:
        yield messages


@pytest.fixture
def sql_statements(app):
    """Every statement sent to the database. Clear it before the request under test."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    yield statements
    event.remove(db.engine, "before_cursor_execute", record_statement)
