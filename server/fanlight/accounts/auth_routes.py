from typing import Any

from flask import request
from flask_smorest import Blueprint

from fanlight.accounts import sign_in_codes
from fanlight.accounts.memberships import find_membership, get_or_create_user, register_role
from fanlight.accounts.queries import get_profile
from fanlight.accounts.schemas import CodeRequestSchema, SessionSchema, VerificationSchema
from fanlight.accounts.sessions import create_session, revoke_session
from fanlight.core.access import allow_anonymous, allow_signed_in, get_actor
from fanlight.core.schemas import EmptySchema

blueprint = Blueprint("auth", __name__, url_prefix="/auth")


@blueprint.post("/request-code")
@allow_anonymous
@blueprint.arguments(CodeRequestSchema)
@blueprint.response(202, EmptySchema)
def request_code(body: dict[str, Any]) -> dict[str, Any]:
    """Email a sign-in code. The reply is the same for known and unknown addresses."""
    sign_in_codes.request_code(body["email"], request.remote_addr or "")
    return {}


@blueprint.post("/verify")
@allow_anonymous
@blueprint.arguments(VerificationSchema)
@blueprint.response(200, SessionSchema)
def verify_code(body: dict[str, Any]) -> dict[str, Any]:
    """Exchange a code for a session. With `role`, also register a landlord or an agency."""
    sign_in_codes.consume_code(body["email"], body["code"])
    user = get_or_create_user(body["email"], body.get("name"))
    membership = (
        register_role(user, body["role"], body.get("agency_name"))
        if "role" in body
        else find_membership(user.id)
    )
    token = create_session(user.id, membership)
    return {"token": token, "user": get_profile(user.id, membership.id if membership else None)}


@blueprint.post("/sign-out")
@allow_signed_in
@blueprint.response(204)
def sign_out() -> None:
    """Revoke the caller's session token."""
    revoke_session(get_actor())
