import time
from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import text

from fanlight.core.database import commit_transaction, db
from fanlight.tenancies.services.lifecycle import lock_tenancy
from tests.factories.accounts import create_landlord
from tests.factories.properties import create_property
from tests.factories.rent_notices import build_notice_body
from tests.factories.tenancies import create_tenancy
from tests.support.client import sign_in

IS_BLOCKING = text(
    "SELECT EXISTS (SELECT FROM pg_locks WHERE pg_backend_pid() = ANY (pg_blocking_pids(pid)))"
)


def wait_until_blocked(request):
    while not request.done() and not db.session.scalar(IS_BLOCKING):
        time.sleep(0.01)


def test_request_that_waited_for_a_lock_reads_the_joined_rows_afresh(app):
    landlord = create_landlord()
    tenancy = create_tenancy(create_property(landlord), allows_email_service=True)
    client, body = sign_in(landlord), build_notice_body(tenancy)
    commit_transaction()
    lock_tenancy(tenancy.id).tenants[0].email = "corrected@example.test"
    db.session.flush()

    with ThreadPoolExecutor(1) as executor:
        request = executor.submit(client.post, "/rent-notices", body)
        wait_until_blocked(request)
        commit_transaction()

    assert request.result().json["recipients"][0]["email"] == "corrected@example.test"
