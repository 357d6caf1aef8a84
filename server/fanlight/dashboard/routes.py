from typing import Any

from flask_smorest import Blueprint

from fanlight.core.access import allow_signed_in, get_actor
from fanlight.core.pagination import Page
from fanlight.core.schemas import build_page_schema
from fanlight.dashboard import queries
from fanlight.dashboard.schemas import DashboardSchema, TaskQuerySchema, TaskSchema
from fanlight.dashboard.task_queries import fetch_task_page

blueprint = Blueprint("dashboard", __name__)


@blueprint.get("/dashboard")
@allow_signed_in
@blueprint.response(200, DashboardSchema)
def get_dashboard() -> dict[str, Any]:
    """Return the figures of the caller's portfolio and its most urgent tasks."""
    return queries.get_dashboard(get_actor())


@blueprint.get("/tasks")
@allow_signed_in
@blueprint.arguments(TaskQuerySchema, location="query")
@blueprint.response(200, build_page_schema(TaskSchema))
def list_tasks(query: dict[str, Any]) -> Page:
    """List every open task, by priority and then by date."""
    return fetch_task_page(get_actor(), query)
