"""A database error that no service foresaw is still not a 500, in a view or at the commit."""

from threading import Barrier
from uuid import uuid4

import pytest
from sqlalchemy import text

from fanlight.accounts.models import Membership
from fanlight.core.access import Role, allow_anonymous
from fanlight.core.database import acquire_transaction_lock, db
from tests.support.client import ApiClient, get_error, run_concurrently


@pytest.fixture
def use_view(app, monkeypatch):
    """Replace the view of GET /health with one that calls `function`."""

    def replace_view(function):
        @allow_anonymous
        def call_function():
            function()
            return {}

        monkeypatch.setitem(app.view_functions, "health.get_health", call_function)

    return replace_view


def add_orphan_row():
    db.session.add(Membership(user_id=uuid4(), role=Role.TENANT))


def flush_orphan_row():
    add_orphan_row()
    db.session.flush()


@pytest.mark.parametrize("function", [flush_orphan_row, add_orphan_row], ids=["view", "commit"])
def test_constraint_violation_is_a_conflict(use_view, function):
    use_view(function)

    assert get_error(ApiClient().get("/health")) == (409, "concurrentUpdate")


def test_statement_has_a_time_limit(app):
    assert db.session.scalar(text("SHOW statement_timeout")) == "5min"


def test_statement_over_its_time_limit_is_unavailable(use_view):
    statement = text("SET LOCAL statement_timeout = 1; SELECT pg_sleep(60)")
    use_view(lambda: db.session.execute(statement))

    assert get_error(ApiClient().get("/health")) == (503, "databaseUnavailable")


def test_value_out_of_range_is_invalid_input(use_view):
    use_view(lambda: db.session.execute(text("SELECT CAST(9999999999 AS integer)")))

    assert get_error(ApiClient().get("/health")) == (422, "invalidInput")


def test_deadlock_refuses_one_request_and_completes_the_other(use_view):
    barrier, key_orders = Barrier(2), [("a", "b"), ("b", "a")]

    def lock_both_keys():
        first_key, second_key = key_orders.pop()
        acquire_transaction_lock(first_key)
        barrier.wait()
        acquire_transaction_lock(second_key)

    use_view(lock_both_keys)
    client = ApiClient()

    responses = run_concurrently(lambda: client.get("/health"), lambda: client.get("/health"))

    assert sorted(response.status_code for response in responses) == [200, 409]
