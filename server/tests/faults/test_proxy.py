"""The deployment trusts one proxy, which appends the client's address to X-Forwarded-For."""

from tests.factories.agreements import build_signature
from tests.faults.support import records
from tests.faults.support.http_client import HttpClient

CLIENT_ADDRESS = "2001:db8:1::1"
HEADERS = {"X-Forwarded-For": f"2001:db8:2::2, {CLIENT_ADDRESS}"}


def test_code_limit_counts_the_address_that_the_proxy_saw(deployment):
    email = records.generate_email()

    HttpClient(deployment.web_server.url).post(
        "/auth/request-code", {"email": email}, headers=HEADERS
    )

    statement = "SELECT ip_address FROM sign_in_codes WHERE email = %s"
    assert deployment.fetch_values(statement, email) == [CLIENT_ADDRESS]


def test_signature_records_the_address_that_the_proxy_saw(deployment):
    let = records.create_let(deployment, is_signed=False)
    agreement = records.send_agreement(let)

    let.tenant.post(
        f"/agreements/{agreement['id']}/sign", build_signature(agreement), headers=HEADERS
    )

    assert CLIENT_ADDRESS in deployment.fetch_values("SELECT ip_address FROM agreement_signers")
