import importlib
import json
import pkgutil

import pytest

from dev.settings import SERVER_DIRECTORY
from tests.access import cases
from tests.access.scenario import ACCESS_CASES, Scenario
from tests.support.client import sign_in

for module_info in pkgutil.iter_modules(cases.__path__, prefix=f"{cases.__name__}."):
    importlib.import_module(module_info.name)

ANONYMOUS_OPERATIONS = {
    "GET /app/{screen_path}",
    "GET /health",
    "GET /privacy-contact",
    "POST /auth/request-code",
    "POST /auth/verify",
    "GET /invites/{token}/preview",
}
CASE_PARAMETERS = [
    pytest.param(
        operation, builder, id=f"{builder.__module__.rpartition('.')[2]}.{builder.__name__}"
    )
    for operation, builders in ACCESS_CASES.items()
    for builder in builders
]


def test_every_route_declares_an_access_policy(app):
    routes_without_policy = [
        name for name, view in app.view_functions.items() if not hasattr(view, "access_policy")
    ]

    assert routes_without_policy == []


def test_every_operation_has_an_access_case():
    paths = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())["paths"]
    operations = {
        f"{method.upper()} {path}"
        for path, item in paths.items()
        for method in item
        if method != "parameters"
    }

    assert operations - ANONYMOUS_OPERATIONS == set(ACCESS_CASES)


@pytest.mark.parametrize(("operation", "build_case"), CASE_PARAMETERS)
def test_only_a_party_reaches_the_record(app, operation, build_case):
    scenario = Scenario()
    outsiders = scenario.sign_in_outsiders()
    case = build_case(scenario)

    def send_request(client):
        form = {"data": case.build_form()} if case.build_form else {}
        return client.send_request(operation.split()[0], case.path, json=case.json, **form)

    leaks = {
        name: response.status_code
        for name, client in outsiders.items()
        if name not in case.permitted_outsiders
        and is_leak(name, response := send_request(client), case)
    }
    party_response = send_request(sign_in(case.party))

    assert leaks == {}
    assert party_response.status_code < 300, party_response.text


def is_leak(outsider_name, response, case):
    if outsider_name in {"nobody", "removed staff"}:
        return response.status_code != 401
    if case.private_values is None:
        return response.status_code != 403
    return any(str(value).encode() in response.data for value in case.private_values)
