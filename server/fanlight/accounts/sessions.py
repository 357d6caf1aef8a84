"""Auth sessions, and Flask-Login's request loader."""

from datetime import timedelta
from uuid import UUID

from flask import Request
from flask_login import LoginManager
from sqlalchemy import bindparam, delete, func, select, update

from fanlight.accounts.models import AuthSession, Contact, Membership, User
from fanlight.accounts.tokens import generate_token, hash_token
from fanlight.core.access import Actor
from fanlight.core.clock import get_now
from fanlight.core.database import db
from fanlight.core.realtime import disconnect_after_commit
from fanlight.core.records import add_record

SESSION_IDLE_TIMEOUT = timedelta(days=30)
LAST_USED_RESOLUTION = timedelta(hours=1)

LINKED_CONTACT_IDS = select(Contact.id).where(Contact.user_id == User.id).scalar_subquery()
ACTOR_COLUMNS = (
    User.id.label("user_id"),
    User.email,
    User.name,
    User.phone,
    Membership.id.label("membership_id"),
    Membership.role,
    Membership.agency_id,
    Membership.supplier_id,
    Membership.contact_id,
    func.array(LINKED_CONTACT_IDS).label("contact_ids"),
)
IS_ENABLED = User.deletion_requested_at.is_(None) & Membership.removed_at.is_(None)
SELECT_SESSION_ACTOR = (
    select(*ACTOR_COLUMNS, AuthSession.id.label("session_id"), AuthSession.last_used_at)
    .join_from(AuthSession, User)
    .outerjoin(Membership, Membership.id == AuthSession.membership_id)
    .where(AuthSession.token_hash == bindparam("token_hash"), IS_ENABLED)
)

login_manager = LoginManager()


@login_manager.request_loader
def load_request_actor(request: Request) -> Actor | None:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        return None
    return authenticate_token(authorization.token)


def authenticate_token(token: str) -> Actor | None:
    """Return the actor of `token`. The membership is read afresh, so a removal applies at once."""
    row = db.session.execute(SELECT_SESSION_ACTOR, {"token_hash": hash_token(token)}).one_or_none()
    if row is None:
        return None
    values = row._asdict()
    now = get_now()
    idle_time = now - values.pop("last_used_at")
    if idle_time > SESSION_IDLE_TIMEOUT:
        return None
    if idle_time > LAST_USED_RESOLUTION:
        db.session.execute(
            update(AuthSession).filter_by(id=row.session_id).values(last_used_at=now)
        )
    return Actor(**values)


def find_membership_actor(membership_id: UUID) -> Actor | None:
    """Return the actor for a job to act as, or None if the membership has lost its access."""
    statement = select(*ACTOR_COLUMNS).join_from(Membership, User)
    row = db.session.execute(statement.where(Membership.id == membership_id, IS_ENABLED)).first()
    return Actor(**row._asdict()) if row else None


def create_session(user_id: UUID, membership: Membership | None) -> str:
    """Start a session and return its token."""
    token = generate_token()
    session = add_record(
        AuthSession(token_hash=hash_token(token), user_id=user_id, last_used_at=get_now())
    )
    if membership is not None:
        activate_membership(session.id, membership)
    return token


def activate_membership(session_id: UUID | None, membership: Membership) -> None:
    membership.last_activated_at = get_now()
    db.session.execute(
        update(AuthSession).filter_by(id=session_id).values(membership_id=membership.id)
    )


def revoke_session(actor: Actor) -> None:
    db.session.execute(delete(AuthSession).filter_by(id=actor.session_id))
    # A phone that is still signed in registers its token again when its socket reconnects.
    db.session.execute(update(User).filter_by(id=actor.user_id).values(push_token=None))
    disconnect_after_commit(actor.user_id)
