"""The nginx example of docs/operations.md, with only its ports and paths replaced."""

import json
import re
import socket
import ssl
from contextlib import closing
from http.client import HTTPSConnection

import pytest

from dev.settings import SERVER_DIRECTORY
from tests.factories.files import build_pdf_content
from tests.faults.support import records
from tests.faults.support.certificates import create_certificate
from tests.faults.support.deployment import create_deployment
from tests.faults.support.http_client import HttpClient
from tests.faults.support.processes import TIMEOUT_SECONDS, Process, find_free_port, wait_until
from tests.support.sockets import RecordingSocket

# A loopback address that differs from the proxy's own.
CLIENT_ADDRESS = "127.0.0.2"
MAIN_DIRECTIVES = "daemon off; master_process off; pid pid; error_log stderr; events {}"
TEMPORARY_PATH_NAMES = ("client_body", "proxy", "fastcgi", "uwsgi", "scgi")


def build_configuration(port, upstream_url, certificate_path):
    page = (SERVER_DIRECTORY.parent / "docs" / "operations.md").read_text()
    example = re.search(r"```nginx\n(.*?)```", page, re.DOTALL)[1]
    example = example.replace("listen 443", f"listen 127.0.0.1:{port}")
    example = example.replace("http://127.0.0.1:8000", upstream_url)
    example = re.sub(r"/etc/ssl/[^;]+", str(certificate_path), example)
    example = re.sub(r"/var/log/\S+", "stderr", example)
    paths = "".join(f"{name}_temp_path {name};" for name in TEMPORARY_PATH_NAMES)
    return f"{MAIN_DIRECTIVES} http {{ {paths} {example} }}"


def is_listening(port):
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


@pytest.fixture(scope="module")
def deployment(tmp_path_factory):
    with create_deployment(tmp_path_factory.mktemp("deployment")) as deployment:
        deployment.start_all_processes()
        yield deployment


@pytest.fixture(scope="module")
def proxy(deployment, tmp_path_factory):
    directory, port = tmp_path_factory.mktemp("nginx"), find_free_port()
    certificate_path = create_certificate(directory)
    configuration = build_configuration(port, deployment.web_server.url, certificate_path)
    (directory / "nginx.conf").write_text(configuration)
    command = ["/usr/sbin/nginx", "-p", directory, "-c", "nginx.conf", "-e", "stderr"]
    proxy = Process(command, directory / "nginx.log")
    proxy.port, proxy.certificate_path = port, str(certificate_path)
    proxy.url = f"https://127.0.0.1:{port}"
    try:
        wait_until(lambda: proxy.require_running() or is_listening(port))
        yield proxy
    finally:
        proxy.kill()


@pytest.fixture(scope="module")
def let(deployment):
    return records.create_let(deployment)


@pytest.fixture
def send_request(proxy, let):
    client = HttpClient(proxy.url, let.landlord.token)
    return lambda *arguments, **options: client.send_request(
        *arguments, verify=proxy.certificate_path, **options
    )


def test_largest_pdf_is_uploaded_and_downloaded(send_request):
    content = build_pdf_content(20 * 1024 * 1024 - 2048)

    file = send_request("POST", "/files", files={"file": ("Scan.pdf", content)}).json()

    response = send_request("GET", f"/files/{file['id']}")
    assert response.content == content
    assert response.headers["X-Content-Type-Options"] == "nosniff"


def test_message_reaches_a_socket(proxy, let):
    options = {"websocket_extra_options": {"sslopt": {"ca_certs": proxy.certificate_path}}}
    with closing(RecordingSocket(proxy.url, let.tenant.token, **options)) as tenant_socket:
        message = let.landlord.post(let.messages_path, {"body": "Hello"})

        assert tenant_socket.wait_for_event("message.new")["id"] == message["id"]


def test_api_sees_the_clients_address_and_not_the_one_that_it_claims(deployment, proxy):
    email = records.generate_email()
    connection = HTTPSConnection(
        "127.0.0.1",
        proxy.port,
        timeout=TIMEOUT_SECONDS,
        source_address=(CLIENT_ADDRESS, 0),
        context=ssl.create_default_context(cafile=proxy.certificate_path),
    )
    headers = {"Content-Type": "application/json", "X-Forwarded-For": "2001:db8::1"}

    with closing(connection):
        connection.request("POST", "/auth/request-code", json.dumps({"email": email}), headers)
        connection.getresponse().read()

    statement = "SELECT ip_address FROM sign_in_codes WHERE email = %s"
    assert deployment.fetch_values(statement, email) == [CLIENT_ADDRESS]


def test_emailed_invite_link_opens_a_page_that_links_to_the_app(deployment, let, send_request):
    token = deployment.smtp_server.wait_for_match(let.tenant_email, "invited", r"/invites/(\S+)")

    assert f"fanlight://invites/{token}" in send_request("GET", f"/app/invites/{token}").text


def test_proxy_logs_no_token_while_the_api_is_down(deployment, proxy, send_request):
    deployment.web_server.kill()
    response = send_request("GET", "/app/invites/secret-token")
    deployment.web_server.start()
    wait_until(deployment.web_server.is_healthy)

    assert response.status_code == 502
    assert "secret-token" not in proxy.log_path.read_text()
