"""The file store is a small tmpfs, mounted in a namespace that only this deployment enters."""

import errno
from contextlib import contextmanager
from pathlib import Path

import pytest

from tests.factories.files import build_pdf_content
from tests.faults.support import records
from tests.faults.support.deployment import create_deployment
from tests.faults.support.processes import Process, wait_until

STORE_SIZE_BYTES = 8 * 1024 * 1024
MOUNT_SCRIPT = (
    f"mount -t tmpfs -o size={STORE_SIZE_BYTES} tmpfs files && echo mounted && exec sleep 900"
)


@pytest.fixture(scope="module")
def deployment(tmp_path_factory):
    directory = tmp_path_factory.mktemp("deployment")
    (directory / "files").mkdir()
    command = ["unshare", "--map-root-user", "--mount", "sh", "-c", MOUNT_SCRIPT]
    namespace = Process(command, directory / "namespace.log", cwd=directory)
    target_option = f"--target={namespace.popen.pid}"
    prefix = ["nsenter", target_option, "--user", "--mount", "--preserve-credentials", "--wd=."]
    try:
        assert wait_until(namespace.log_path.read_text) == "mounted\n"
        with create_deployment(directory, command_prefix=prefix) as deployment:
            deployment.store_directory = Path(f"/proc/{namespace.popen.pid}/root{directory}/files")
            deployment.start_all_processes()
            yield deployment
    finally:
        namespace.kill()


@contextmanager
def fill_file_store(deployment):
    path = deployment.store_directory / "padding"
    with pytest.raises(OSError, check=lambda error: error.errno == errno.ENOSPC):
        path.write_bytes(bytes(STORE_SIZE_BYTES + 1))
    try:
        yield
    finally:
        path.unlink()


def test_upload_is_refused_and_leaves_no_partial_file(deployment):
    landlord = records.register_landlord(deployment)

    with fill_file_store(deployment):
        response = landlord.upload_file(build_pdf_content(), "Scan.pdf")

    assert (response.status_code, response.json()["error"]["code"]) == (503, "storageUnavailable")
    assert list(deployment.store_directory.rglob("*.tmp")) == []


def test_stored_file_stays_readable(deployment):
    landlord, content = records.register_landlord(deployment), build_pdf_content()
    file_id = landlord.upload_file(content, "Scan.pdf").json()["id"]

    with fill_file_store(deployment):
        assert landlord.download_file(file_id) == content


def test_notice_is_served_only_once_its_form_can_be_stored(deployment):
    let = records.create_let(deployment)
    body = records.build_earliest_notice_body(let)

    with fill_file_store(deployment):
        first_response = let.landlord.post_with_key("/rent-notices", body, "key")
    second_response = let.landlord.post_with_key("/rent-notices", body, "key")
    deployment.wait_for_jobs()

    assert (first_response.status_code, second_response.status_code) == (503, 201)
    assert len(deployment.smtp_server.list_messages(let.tenant_email, records.NOTICE_SUBJECT)) == 1


def test_job_writes_its_pdf_once_there_is_space(deployment):
    let = records.create_let(deployment, is_signed=False)

    with fill_file_store(deployment):
        pack = let.landlord.post("/evidence-packs", {"tenancyId": let.tenancy_id})
        wait_until(lambda: "UnavailableError" in deployment.worker.log_path.read_text())
    file_id = wait_until(lambda: let.landlord.get(f"/evidence-packs/{pack['id']}")["pdfFileId"])

    assert let.landlord.download_file(file_id).startswith(b"%PDF-")
