import pytest

from tests.faults.support.deployment import create_deployment


@pytest.fixture(scope="package")
def deployment(tmp_path_factory):
    """gunicorn, a worker and beat. A test that stops one of them starts it again."""
    with create_deployment(tmp_path_factory.mktemp("deployment")) as deployment:
        deployment.start_all_processes()
        yield deployment
