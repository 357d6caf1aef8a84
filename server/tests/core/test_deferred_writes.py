from uuid import uuid4

import pytest
from sqlalchemy import exists, select

from fanlight.accounts.models import User
from fanlight.core.audit import AuditEvent, record_event
from fanlight.core.database import commit_transaction, db, rollback_transaction
from fanlight.core.records import RecordType, get_column_values
from tests.factories.accounts import create_agent

pytestmark = pytest.mark.usefixtures("app")


def defer_event(summary="Created"):
    return record_event(None, RecordType.PROPERTY, uuid4(), "created", summary)


def count_writes(statements):
    return sum("INSERT INTO audit_events" in statement for statement in statements)


def test_commit_stores_the_values_and_defaults():
    event = defer_event('Zoë’s "100%" \\ :name {} \n 🏠')
    commit_transaction()

    assert get_column_values(db.session.get_one(AuditEvent, event.id)) == get_column_values(event)


def test_rollback_discards_the_writes():
    defer_event()
    rollback_transaction()
    commit_transaction()

    assert db.session.scalars(select(AuditEvent)).all() == []


def test_subquery_of_the_table_sees_the_writes():
    agent = create_agent()
    event = defer_event()

    statement = select(User.id).where(exists().where(AuditEvent.id == event.id))

    assert db.session.scalars(statement).all() == [agent.user_id]


def test_query_of_another_table_does_not_split_the_statement(sql_statements):
    defer_event()
    db.session.execute(select(User.id))
    defer_event()
    commit_transaction()

    assert count_writes(sql_statements) == 1
