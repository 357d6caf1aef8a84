"""Lets a large statement be built once per role, and be executed for any actor of that role."""

from typing import Any

from sqlalchemy import bindparam

from fanlight.core.access import Actor, Role

PARAMETER_NAMES = {name: f"actor_{name}" for name in Actor.__dataclass_fields__ if name != "role"}


def get_statement_role(actor: Actor) -> Role | None:
    """Admins share the staff's task and dashboard statements, which take a megabyte each."""
    return Role.AGENT_STAFF if actor.is_agent else actor.role


def build_placeholder_actor(role: Role | None) -> Actor:
    """Return an actor whose fields, other than `role`, are bound parameters."""
    placeholders: dict[str, Any] = {name: bindparam(key) for name, key in PARAMETER_NAMES.items()}
    return Actor(role=role, **placeholders)


def get_actor_parameters(actor: Actor) -> dict[str, Any]:
    return {key: getattr(actor, name) for name, key in PARAMETER_NAMES.items()}
