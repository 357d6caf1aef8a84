import pytest
from sqlalchemy import text
from sqlalchemy.exc import SQLAlchemyError

from fanlight.core.celery_app import create_celery_app
from fanlight.core.postgres_broker import PostgresTransport


@pytest.fixture
def connection(app, config):
    with create_celery_app(app, config).connection_for_write() as connection:
        yield connection


def test_broker_url_selects_the_adapted_transport(connection):
    assert isinstance(connection.transport, PostgresTransport)


def test_channel_publishes_again_after_a_failed_transaction(connection):
    with connection.SimpleQueue("celery") as queue:
        with pytest.raises(SQLAlchemyError):
            queue.channel.session.execute(text("SELECT 1 / 0"))
        with pytest.raises(SQLAlchemyError):
            queue.put("lost")

        queue.put("delivered")

        assert queue.get_nowait().payload == "delivered"
