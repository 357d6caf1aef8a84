"""The backup and restore commands of docs/operations.md, into a second cluster and directory."""

import subprocess
from hashlib import sha256

from dev.databases import create_missing_database, replace_database_name
from tests.factories.files import build_image_content
from tests.faults.support import records
from tests.faults.support.deployment import Deployment, create_deployment
from tests.faults.support.http_client import HttpClient
from tests.faults.support.processes import TIMEOUT_SECONDS
from tests.faults.support.servers import find_postgresql_program, run_postgresql_cluster


def run_command(*command):
    subprocess.run(command, check=True, timeout=TIMEOUT_SECONDS)


def create_backup(deployment, backup_directory):
    dump_option = f"--file={backup_directory / 'fanlight.dump'}"
    run_command(
        find_postgresql_program("pg_dump"), "--format=custom", dump_option, deployment.database_url
    )
    archive_path = backup_directory / "files.tar"
    run_command("tar", "-cf", archive_path, "-C", deployment.directory / "files", ".")


def restore(deployment, backup_directory):
    create_missing_database(deployment.database_url)
    run_command(
        find_postgresql_program("pg_restore"),
        "--no-owner",
        "--single-transaction",
        f"--dbname={deployment.database_url}",
        backup_directory / "fanlight.dump",
    )
    (deployment.directory / "files").mkdir()
    run_command("tar", "-xf", backup_directory / "files.tar", "-C", deployment.directory / "files")


def read_state(landlord, let, file_ids):
    return {
        "tenancy": landlord.get(f"/tenancies/{let.tenancy_id}"),
        "messages": landlord.list_items(let.messages_path),
        "agreements": landlord.list_items("/agreements"),
        "files": [sha256(landlord.download_file(file_id)).hexdigest() for file_id in file_ids],
    }


def test_restored_deployment_has_the_records_files_sessions_and_pending_jobs(tmp_path_factory):
    backup_directory, old_directory, new_directory = map(
        tmp_path_factory.mktemp, ["backup", "old", "new"]
    )
    with (
        run_postgresql_cluster(old_directory) as cluster,
        create_deployment(old_directory, cluster.url) as deployment,
    ):
        deployment.start_all_processes()
        let = records.create_let(deployment, is_signed=False)
        let.tenant.post(let.messages_path, {"body": "Hello"})
        photo = let.landlord.upload_file(build_image_content(), "photo.jpg").json()
        file_ids = [photo["id"], records.send_agreement(let)["pdfFileId"]]
        deployment.wait_for_jobs()
        deployment.worker.stop()
        pending_email = records.generate_email()
        records.request_code(deployment.web_server.url, pending_email)
        expected_state = read_state(let.landlord, let, file_ids)
        create_backup(deployment, backup_directory)

    with (
        run_postgresql_cluster(new_directory) as cluster,
        Deployment(new_directory, replace_database_name(cluster.url, "restored")) as deployment,
    ):
        restore(deployment, backup_directory)
        deployment.migrate_database()
        deployment.start_all_processes()
        deployment.wait_for_jobs()
        landlord = HttpClient(deployment.web_server.url, let.landlord.token)

        assert read_state(landlord, let, file_ids) == expected_state
        assert len(deployment.smtp_server.list_messages(pending_email)) == 1
