"""Authenticates sockets."""

from flask_socketio import join_room

from fanlight.accounts.sessions import authenticate_token
from fanlight.core.database import commit_transaction
from fanlight.core.realtime import get_user_room, socketio


@socketio.on("connect")
def authenticate_socket(auth: object = None) -> bool:
    token = auth.get("token") if isinstance(auth, dict) else None
    actor = authenticate_token(token) if isinstance(token, str) and token.isascii() else None
    commit_transaction()
    if actor is None:
        return False
    join_room(get_user_room(actor.user_id))
    return True
