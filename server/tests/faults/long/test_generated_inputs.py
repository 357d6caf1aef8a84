"""Generated input against every operation, through gunicorn and with a worker running its jobs."""

import hypothesis
import pytest
from schemathesis import GenerationMode

from fanlight.core.database import db
from tests.conftest import START_TIME, delete_all_rows
from tests.faults.support.deployment import Deployment
from tests.faults.support.extreme_inputs import send_extreme_inputs
from tests.faults.support.operations import ANONYMOUS_CASES, OPERATIONS, OperationProbe
from tests.faults.support.processes import wait_until

EXAMPLE_COUNT = 12
OPERATIONS_WITH_INPUT = [
    name
    for name, definition in OPERATIONS.items()
    if "parameters" in definition or "requestBody" in definition
]


@pytest.fixture(scope="module")
def deployment(migrated_app, table_names, config, tmp_path_factory):
    """Shares the database and files of `migrated_app`, in which the access cases are built."""
    directory = tmp_path_factory.mktemp("deployment")
    settings = {"FILE_STORAGE_DIRECTORY": str(config.file_storage_directory)}
    with migrated_app.app_context():
        with Deployment(directory, config.database_url, **settings) as deployment:
            deployment.web_server = deployment.start_web_server()
            deployment.start_worker()
            wait_until(deployment.web_server.is_healthy)
            yield deployment
        db.session.rollback()
        delete_all_rows(table_names)


@pytest.fixture(params=list(OPERATIONS))
def probe(request, migrated_app, deployment):
    db.session.rollback()
    migrated_app.extensions["clock"].move_to(START_TIME)
    for process in deployment.processes:
        process.log_path.write_text("")
    return OperationProbe(request.param, deployment.web_server.url)


def list_failures(probe, deployment):
    """Return the faulty replies, and the errors that the API or a resulting job has logged."""
    wait_until(
        lambda: (
            not deployment.fetch_values(
                "SELECT id FROM jobs WHERE status = 'pending' AND lease_expires_at > now() "
                "UNION ALL SELECT NULL FROM kombu_message WHERE visible"
            )
        )
    )
    return probe.failures[:3] + deployment.list_logged_errors()[:1]


def merge_valid_ids(generated, valid):
    """Replace the generated ids with those of real records, so that the request passes 404."""
    if not isinstance(generated, dict) or not isinstance(valid, dict):
        return generated
    fields = {name: value for name, value in generated.items() if not is_id_field(name)}
    return fields | {name: value for name, value in valid.items() if is_id_field(name)}


def is_id_field(name):
    return name.endswith(("Id", "Ids", "Sha256"))


def send_generated_inputs(probe, generation_mode):
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(probe.operation.as_strategy(generation_mode=generation_mode))
    def send_case(case):
        def build_options(valid_query, valid_body):
            options = {"params": merge_valid_ids(case.query or {}, valid_query)}
            if case.media_type == "application/json" and isinstance(case.body, dict | list):
                options["json"] = merge_valid_ids(case.body, valid_body)
            return options

        probe.send_request(build_options)

    send_case()


def test_extreme_values_get_a_valid_reply(probe, deployment):
    valid_response = probe.send_request(lambda *_: {})
    send_extreme_inputs(probe)

    assert probe.name in ANONYMOUS_CASES or valid_response.status_code not in {401, 403, 404}
    assert list_failures(probe, deployment) == []


@pytest.mark.parametrize("probe", OPERATIONS_WITH_INPUT, indirect=True)
def test_schemathesis_input_gets_a_valid_reply(probe, deployment):
    for generation_mode in GenerationMode:
        send_generated_inputs(probe, generation_mode)

    assert list_failures(probe, deployment) == []
