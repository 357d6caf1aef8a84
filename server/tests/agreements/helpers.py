from tests.factories.agreements import sign_agreement
from tests.factories.files import build_pdf_content, upload_file
from tests.support.client import run_jobs
from tests.support.pdf import extract_pdf_text


def get_path(agreement, action=None):
    return "/".join(filter(None, ["/agreements", agreement["id"], action]))


def reload_agreement(client, agreement):
    run_jobs()
    return client.get(get_path(agreement)).json


def sign_as_all(clients, agreement):
    """Sign as each of `clients`, and return the agreement after its jobs have run."""
    for client in clients:
        response = sign_agreement(client, agreement)
        assert response.status_code == 200, response.text
    return reload_agreement(clients[-1], agreement)


def download_pdf(client, agreement):
    response = client.get(f"/files/{agreement['pdfFileId']}")
    assert response.status_code == 200, response.text
    return response.data


def download_text(client, agreement):
    return extract_pdf_text(download_pdf(client, agreement))


def upload_pdf(client, **encryption):
    return upload_file(client, build_pdf_content(**encryption), "own.pdf").json


def get_recipients(outbox, subject_text):
    return sorted(message.recipients[0] for message in outbox if subject_text in message.subject)
