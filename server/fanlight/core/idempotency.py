"""Replays the first result of a POST whose `Idempotency-Key` the user has already sent."""

from datetime import datetime
from uuid import UUID

from flask import Response, g, request
from flask_login import current_user
from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from fanlight.core.access import get_actor
from fanlight.core.clock import get_now
from fanlight.core.database import Base, acquire_transaction_lock, commit_transaction, db
from fanlight.core.errors import InvalidInputError

MAX_KEY_LENGTH = 200


class IdempotentReply(Base):
    __tablename__ = "idempotent_replies"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now, index=True)
    endpoint: Mapped[str]
    status_code: Mapped[int]
    body: Mapped[str]


def replay_idempotent_request() -> Response | None:
    """Return the stored reply for this request's key. A duplicate waits for the first."""
    key = request.headers.get("Idempotency-Key")
    if request.method != "POST" or not key or not current_user.is_authenticated:
        return None
    if len(key) > MAX_KEY_LENGTH or not key.isprintable():
        message = f"Idempotency-Key must be at most {MAX_KEY_LENGTH} printable characters"
        raise InvalidInputError("invalidIdempotencyKey", message)

    user_id = get_actor().user_id
    acquire_transaction_lock(f"idempotency:{user_id}:{key}")
    reply = db.session.get(IdempotentReply, (user_id, key))
    if reply is None:
        g.idempotent_reply = IdempotentReply(user_id=user_id, key=key, endpoint=request.endpoint)
        return None
    if reply.endpoint != request.endpoint:
        message = f"Idempotency-Key {key} was first sent to endpoint {reply.endpoint}"
        raise InvalidInputError("idempotencyKeyReused", message)
    return Response(reply.body, reply.status_code, mimetype="application/json")


def commit_partial_request() -> Response | None:
    """Commit the request's work so far, and lock its key again.

    Return the reply of a concurrent duplicate that finished while the key was unlocked.
    """
    commit_transaction()
    g.pop("idempotent_reply", None)
    return replay_idempotent_request()


def store_idempotent_reply(response: Response) -> None:
    """Store `response` in the transaction of the request that produced it."""
    reply: IdempotentReply | None = g.pop("idempotent_reply", None)
    if reply is not None and (response.is_json or response.status_code == 204):
        reply.status_code = response.status_code
        reply.body = response.get_data(as_text=True)
        db.session.add(reply)
