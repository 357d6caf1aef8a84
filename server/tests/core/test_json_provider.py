import json

import pytest
from flask import jsonify


@pytest.mark.parametrize(
    "value", [None, {"name": "Siân 🏠"}, {"field": "\ud800"}, {"count": 10**30}, {0: ["Invalid"]}]
)
def test_reply_decodes_as_the_standard_librarys_encoding_does(app, value):
    assert jsonify(value).json == json.loads(json.dumps(value))
