"""Sends generated input to an operation, in the records of its access case."""

import importlib
import json
import pkgutil
from datetime import UTC, datetime
from urllib.parse import parse_qsl

import schemathesis
from schemathesis.core.failures import Failure, FailureGroup
from sqlalchemy import update

from dev.settings import SERVER_DIRECTORY
from fanlight.accounts.models import AuthSession, Invite
from fanlight.core.database import db
from tests.access import cases
from tests.access.scenario import ACCESS_CASES, AccessCase, Scenario
from tests.faults.support.http_client import HttpClient
from tests.support.client import commit_test_session, sign_in

for module_info in pkgutil.iter_modules(cases.__path__, prefix=f"{cases.__name__}."):
    importlib.import_module(module_info.name)

OPENAPI = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())
API_SCHEMA = schemathesis.openapi.from_dict(OPENAPI)
OPERATIONS = {
    f"{method.upper()} {path}": definition
    for path, item in OPENAPI["paths"].items()
    for method, definition in item.items()
    if method != "parameters"
}
EMAIL = "sam@example.test"
ANONYMOUS_CASES = {
    "GET /app/{screen_path}": AccessCase(party=None, path="/app/invites/token"),
    "GET /health": AccessCase(party=None, path="/health"),
    "GET /privacy-contact": AccessCase(party=None, path="/privacy-contact"),
    "GET /invites/{token}/preview": AccessCase(party=None, path="/invites/token/preview"),
    "POST /auth/request-code": AccessCase(
        party=None, path="/auth/request-code", json={"email": EMAIL}
    ),
    "POST /auth/verify": AccessCase(
        party=None, path="/auth/verify", json={"email": EMAIL, "code": "123456"}
    ),
}
# After a write has succeeded, these show that the case's record has left its initial state.
STALE_CASE_STATUSES = {401, 403, 404, 409}
MAX_REBUILD_COUNT = 8


class OperationProbe:
    """Collects in `failures` each reply that is a 5xx or that differs from its schema."""

    def __init__(self, name, url):
        self.name = name
        self.url = url
        self.method, path_template = name.split()
        self.operation = API_SCHEMA[path_template][self.method]
        self.definition = OPERATIONS[name]
        self.failures = []
        self.rebuild_count = 0
        self.build_case()

    def build_case(self):
        # The invite cases use one fixed token, and earlier cases remain in the database.
        db.session.execute(update(Invite).values(token_hash=None))
        self.case = ANONYMOUS_CASES.get(self.name) or ACCESS_CASES[self.name][0](Scenario())
        self.client = HttpClient(self.url, self.case.party and sign_in(self.case.party).token)
        # The case is built on the test clock, whereas the deployment reads the system's.
        db.session.execute(update(AuthSession).values(last_used_at=datetime.now(UTC)))
        commit_test_session()
        self.has_written = False

    def send_request(self, build_options):
        """Send the options that `build_options(valid_query, valid_body)` returns."""
        path, _, query = self.case.path.partition("?")
        options = {"params": dict(parse_qsl(query)), "json": self.case.json}
        if self.case.build_form:
            stream, filename = self.case.build_form()["file"][:2]
            options["files"] = {"file": (filename, stream.read())}
        options |= build_options(options["params"], self.case.json)
        response = self.client.send_request(self.method, path, **options)
        self.check_reply(response, options)

        is_stale = self.has_written and response.status_code in STALE_CASE_STATUSES
        if is_stale and self.rebuild_count < MAX_REBUILD_COUNT:
            self.rebuild_count += 1
            self.build_case()
            return self.send_request(build_options)
        self.has_written |= response.ok and self.method != "GET"
        return response

    def check_reply(self, response, options):
        try:
            if response.status_code >= 500:
                self.failures.append(f"{response.status_code} for {options!r:.600}")
            self.operation.validate_response(response)
        except (Failure, FailureGroup) as error:
            causes = getattr(error, "exceptions", [error])
            self.failures.append(f"{causes[0].message:.600} for {options!r:.600}")
