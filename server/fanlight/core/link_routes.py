"""The page behind every link in an email, which hands the link to the app."""

from urllib.parse import quote, urlencode

from flask import Response, make_response, render_template, request
from flask_smorest import Blueprint

from fanlight.core.access import allow_anonymous
from fanlight.core.config import get_config

APP_SCHEME = "fanlight"

blueprint = Blueprint("links", __name__)


@blueprint.get("/app/<path:screen_path>")
@allow_anonymous
@blueprint.response(200, {"type": "string"}, content_type="text/html")
def show_link_page(screen_path: str) -> Response:
    """Explain the link and offer to open it in the app. The page reads no record."""
    # `role` makes the app switch to that role of the user before it opens the screen.
    role = request.args.get("role")
    query = f"?{urlencode({'role': role})}" if role else ""
    page = render_template(
        "link.html",
        app_url=f"{APP_SCHEME}://{quote(screen_path)}{query}",
        is_invite=screen_path.startswith("invites/"),
        config=get_config(),
    )
    response = make_response(page)
    response.headers["Content-Security-Policy"] = (
        "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'"
    )
    return response
