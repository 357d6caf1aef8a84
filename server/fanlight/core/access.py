"""The authenticated actor, and the access policy that every route declares."""

from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum
from typing import Any, TypeVar
from uuid import UUID

from flask import current_app, request
from flask_login import UserMixin, current_user

from fanlight.core.errors import ConflictError, ForbiddenError, UnauthorizedError

View = TypeVar("View", bound=Callable[..., Any])


class Role(StrEnum):
    AGENT_ADMIN = "agentAdmin"
    AGENT_STAFF = "agentStaff"
    LANDLORD = "landlord"
    TENANT = "tenant"
    SUPPLIER = "supplier"


AGENT_ROLES = (Role.AGENT_ADMIN, Role.AGENT_STAFF)
MANAGER_ROLES = (*AGENT_ROLES, Role.LANDLORD)


@dataclass(frozen=True, kw_only=True)
class Actor(UserMixin):  # type: ignore[misc]
    """A user acting through one membership. Without a membership, `role` is None."""

    user_id: UUID
    email: str
    name: str
    phone: str | None
    membership_id: UUID | None
    role: Role | None
    agency_id: UUID | None
    supplier_id: UUID | None
    # The manager's own contact, which signs on their behalf.
    contact_id: UUID | None
    # Every contact that is linked to the user, as a landlord or as a tenant.
    contact_ids: list[UUID]
    # None when a job acts for the user.
    session_id: UUID | None = None

    @property
    def is_agent(self) -> bool:
        return self.role in AGENT_ROLES

    @property
    def is_manager(self) -> bool:
        return self.role in MANAGER_ROLES


@dataclass(frozen=True)
class AccessPolicy:
    requires_session: bool
    roles: tuple[Role, ...] = ()


def set_access_policy(view: View, policy: AccessPolicy) -> View:
    view.__dict__["access_policy"] = policy
    return view


def allow_anonymous(view: View) -> View:
    return set_access_policy(view, AccessPolicy(requires_session=False))


def allow_signed_in(view: View) -> View:
    """Allow any session. Lists use this, so that a user without access gets an empty page."""
    return set_access_policy(view, AccessPolicy(requires_session=True))


def allow_roles(*roles: Role) -> Callable[[View], View]:
    return lambda view: set_access_policy(view, AccessPolicy(requires_session=True, roles=roles))


def enforce_access_policy() -> None:
    """Refuse the request unless its route has a policy that the caller satisfies."""
    if request.endpoint is None or request.method == "OPTIONS":
        return
    policy = getattr(current_app.view_functions[request.endpoint], "access_policy", None)
    if policy is None:
        raise ForbiddenError("forbidden", f"Endpoint {request.endpoint} declares no access policy")
    if not policy.requires_session:
        return
    actor = get_actor()
    check_expected_membership(actor)
    if policy.roles:
        require_role(actor, *policy.roles)


def check_expected_membership(actor: Actor) -> None:
    """Refuse a request that was queued under another membership than the session's active one."""
    expected_id = request.headers.get("Expected-Membership-Id")
    if expected_id is not None and expected_id != str(actor.membership_id):
        message = f"Expected-Membership-Id differs from the active membership {actor.membership_id}"
        raise ConflictError("membershipChanged", message)


def get_actor() -> Actor:
    actor = current_user._get_current_object()
    if not isinstance(actor, Actor):
        raise UnauthorizedError(
            "unauthorized", "The Authorization header has no valid session token"
        )
    return actor


def require_role(actor: Actor, *roles: Role) -> None:
    if actor.role not in roles:
        raise ForbiddenError("forbidden", f"Role {actor.role} is not one of: {', '.join(roles)}")
