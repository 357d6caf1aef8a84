from sqlalchemy.dialects import postgresql

from fanlight.core.access import Role
from fanlight.core.clock import get_today
from fanlight.dashboard.queries import select_figures
from fanlight.dashboard.task_queries import build_task_statements


def compile_statements(role):
    statements = [select_figures(role, get_today()), *build_task_statements(role, get_today())]
    return [str(statement.compile(dialect=postgresql.dialect())) for statement in statements]


def test_no_statement_differs_between_an_admin_and_staff(app):
    assert compile_statements(Role.AGENT_ADMIN) == compile_statements(Role.AGENT_STAFF)
