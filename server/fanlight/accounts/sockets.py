"""Authenticates sockets."""

import logging

from flask_socketio import join_room
from sqlalchemy.exc import SQLAlchemyError

from fanlight.accounts.sessions import authenticate_token
from fanlight.core.database import commit_transaction
from fanlight.core.realtime import get_user_room, socketio

logger = logging.getLogger(__name__)


@socketio.on("connect")
def authenticate_socket(auth: object = None) -> bool:
    """Accept a socket whose `auth` holds a valid session token, and add it to its user's room."""
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str) or not token.isascii():
        return False
    try:
        actor = authenticate_token(token)
        commit_transaction()
    except SQLAlchemyError:
        # An exception would leave the client without a reply, whereas it retries after a refusal.
        logger.exception("Could not authenticate a socket")
        return False
    if actor is None:
        return False
    join_room(get_user_room(actor.user_id))
    return True
