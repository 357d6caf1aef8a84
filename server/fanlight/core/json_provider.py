"""Encodes replies with orjson, which is about ten times faster than the standard library."""

from contextlib import suppress
from typing import Any

import orjson
from flask import current_app
from flask.json.provider import DefaultJSONProvider
from werkzeug.sansio.response import Response


class JsonProvider(DefaultJSONProvider):
    sort_keys = False

    def response(self, *args: Any, **kwargs: Any) -> Response:
        """Leave to Flask what orjson refuses: a lone surrogate, a huge integer, an integer key."""
        if len(args) == 1 and not kwargs:
            with suppress(orjson.JSONEncodeError):
                return current_app.response_class(orjson.dumps(args[0]), mimetype=self.mimetype)
        return super().response(*args, **kwargs)
