"""Replays the first result of a POST whose `Idempotency-Key` the user has already sent."""

from datetime import datetime
from uuid import UUID

from flask import Response, g, request
from flask_login import current_user
from sqlalchemy import ForeignKey, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from fanlight.core.access import get_actor
from fanlight.core.clock import get_now
from fanlight.core.database import Base, commit_transaction, db
from fanlight.core.deferred_writes import defer_write
from fanlight.core.errors import InvalidInputError

MAX_KEY_LENGTH = 200
# The `status_code` of a key that is claimed, and whose request has stored no reply.
NO_REPLY_STATUS_CODE = 0


class IdempotentReply(Base):
    __tablename__ = "idempotent_replies"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now, index=True)
    endpoint: Mapped[str]
    status_code: Mapped[int]
    body: Mapped[str]


# The update changes nothing. It waits for a concurrent duplicate, then locks and returns its row.
CLAIM_KEY = (
    insert(IdempotentReply)
    .values(status_code=NO_REPLY_STATUS_CODE, body="")
    .on_conflict_do_update(index_elements=["user_id", "key"], set_={"key": IdempotentReply.key})
    .returning(IdempotentReply.endpoint, IdempotentReply.status_code, IdempotentReply.body)
)


def replay_idempotent_request() -> Response | None:
    """Return the stored reply for this request's key. A duplicate waits for the first."""
    key = request.headers.get("Idempotency-Key")
    if request.method != "POST" or not key or not current_user.is_authenticated:
        return None
    if len(key) > MAX_KEY_LENGTH or not key.isprintable():
        message = f"Idempotency-Key must be at most {MAX_KEY_LENGTH} printable characters"
        raise InvalidInputError("invalidIdempotencyKey", message)

    primary_key = {"user_id": get_actor().user_id, "key": key}
    connection = db.session.connection()
    reply = connection.execute(CLAIM_KEY, {**primary_key, "endpoint": request.endpoint}).one()
    if reply.endpoint != request.endpoint:
        message = f"Idempotency-Key {key} was first sent to endpoint {reply.endpoint}"
        raise InvalidInputError("idempotencyKeyReused", message)
    if reply.status_code == NO_REPLY_STATUS_CODE:
        g.idempotency_primary_key = primary_key
        return None
    return Response(reply.body, reply.status_code, mimetype="application/json")


def commit_partial_request() -> Response | None:
    """Commit the request's work so far, and lock its key again.

    Return the reply of a concurrent duplicate that finished while the key was unlocked.
    """
    commit_transaction()
    g.pop("idempotency_primary_key", None)
    return replay_idempotent_request()


def store_idempotent_reply(response: Response) -> None:
    """Store `response` in the transaction of the request that produced it."""
    primary_key = g.pop("idempotency_primary_key", None)
    if primary_key is not None and (response.is_json or response.status_code == 204):
        values = {"status_code": response.status_code, "body": response.get_data(as_text=True)}
        defer_write(update(IdempotentReply).filter_by(**primary_key).values(values))
