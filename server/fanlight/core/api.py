"""The Flask and flask-smorest classes that give every request one transaction."""

from typing import Any

import flask_smorest
from flask import Flask, Response, g
from flask.typing import ResponseReturnValue

from fanlight.core.database import commit_transaction, rollback_transaction
from fanlight.core.idempotency import store_idempotent_reply
from fanlight.core.schemas import ErrorSchema


class TransactionalFlask(Flask):
    def finalize_request(self, rv: Any, from_error_handler: bool = False) -> Response:
        """Commit a successful request and roll back a failed one, before the reply is sent."""
        reply: ResponseReturnValue = self.make_response(rv)
        assert isinstance(reply, Response)
        if reply.status_code >= 400 and not g.pop("should_commit_error", False):
            rollback_transaction()
        else:
            try:
                store_idempotent_reply(reply)
                commit_transaction()
            except Exception as error:
                rollback_transaction()
                reply = self.handle_user_exception(error)
        return super().finalize_request(reply, from_error_handler)


class Api(flask_smorest.Api):  # type: ignore[misc]
    ERROR_SCHEMA = ErrorSchema
