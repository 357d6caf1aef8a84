from datetime import date
from functools import partial
from uuid import UUID

import pytest
from sqlalchemy import select

from fanlight.agreements.models import AgreementSigner
from fanlight.core.database import db
from tests.agreements.helpers import (
    download_pdf,
    get_path,
    get_recipients,
    reload_agreement,
    sign_as_all,
    upload_pdf,
)
from tests.factories.agreements import (
    build_signature,
    create_draft_agreement,
    create_sent_agreement,
    sign_agreement,
)
from tests.support.client import get_error, run_concurrently, run_jobs
from tests.support.pdf import extract_pdf_pages

ALL_EMAILS = ["landlord@example.test", "lukasz@example.test", "sian@example.test"]


@pytest.fixture
def agreement(letting):
    return create_sent_agreement(letting.landlord, letting.tenancy)


def test_agreement_is_signed_only_once_every_signer_has_signed(letting, agreement):
    statuses = [sign_agreement(client, agreement).json["status"] for client in letting.parties]

    assert statuses == ["partiallySigned", "partiallySigned", "signed"]


def test_last_signature_activates_the_tenancy(letting, agreement):
    sign_as_all(letting.parties, agreement)

    assert letting.get_tenancy()["status"] == "active"


def test_future_tenancy_becomes_active_on_its_start_date(letting, clock):
    letting.tenancy.start_date = letting.tenancy.period_start_date = date(2027, 1, 20)
    sign_as_all(letting.parties, create_sent_agreement(letting.landlord, letting.tenancy))
    status_before_start = letting.get_tenancy()["status"]

    clock.move_to_date("2027-01-20")
    run_jobs()

    assert (status_before_start, letting.get_tenancy()["status"]) == ("awaitingSignature", "active")


def test_signed_template_allows_service_by_email(letting, agreement):
    sign_as_all(letting.parties, agreement)

    assert letting.get_tenancy()["allowsEmailService"] is True


def test_signed_upload_does_not_allow_service_by_email(letting):
    file_id = upload_pdf(letting.landlord)["id"]
    agreement = create_sent_agreement(letting.landlord, letting.tenancy, uploadedFileId=file_id)

    sign_as_all(letting.parties, agreement)

    assert letting.get_tenancy()["allowsEmailService"] is False


def test_signature_stores_its_evidence(letting, agreement, clock):
    response = letting.sian.post(
        get_path(agreement, "sign"),
        build_signature(agreement, typedName=" Siân  Ŵyn "),
        headers={"User-Agent": "Fanlight/1.0 iOS"},
    )

    signer = db.session.scalars(select(AgreementSigner).filter_by(position=1)).one()
    assert (signer.typed_name, signer.pdf_sha256) == ("Siân Ŵyn", agreement["pdfSha256"])
    assert (signer.ip_address, signer.user_agent) == ("127.0.0.1", "Fanlight/1.0 iOS")
    assert signer.user_id == UUID(letting.sian.get("/me").json["id"])
    assert signer.consent_wording == response.json["consentWording"]
    assert signer.signed_at.date() == clock.get_now().date()
    assert letting.sian.get(f"/files/{signer.signature_file_id}").mimetype == "image/png"


def test_completed_pdf_is_the_signed_pages_followed_by_the_evidence(letting, agreement):
    signed_pages = extract_pdf_pages(download_pdf(letting.lukasz, agreement))

    completed = sign_as_all(letting.parties, agreement)

    *pages, evidence_page = extract_pdf_pages(download_pdf(letting.lukasz, completed))
    assert pages == signed_pages
    for expected_text in [agreement["pdfSha256"], "Siân Ŵyn", "127.0.0.1", *ALL_EMAILS]:
        assert expected_text in evidence_page


@pytest.mark.parametrize(
    "encryption", [{}, {"user_password": "", "owner_password": "locked", "algorithm": "AES-256"}]
)
def test_uploaded_pdf_gains_the_evidence_page(letting, encryption):
    file_id = upload_pdf(letting.landlord, **encryption)["id"]
    agreement = create_sent_agreement(letting.landlord, letting.tenancy, uploadedFileId=file_id)

    completed = sign_as_all(letting.parties, agreement)

    assert "Signing record" in extract_pdf_pages(download_pdf(letting.sian, completed))[1]


def test_completed_pdf_is_emailed_to_every_party(letting, agreement, outbox):
    content = download_pdf(letting.sian, sign_as_all(letting.parties, agreement))

    copies = {item.recipients[0]: item.attachments[0].data for item in outbox if item.attachments}
    assert copies == dict.fromkeys(ALL_EMAILS, content)


def test_completed_pdf_is_filed_under_documents(letting, agreement):
    completed = sign_as_all(letting.parties, agreement)

    for client in letting.parties:
        documents = client.get("/documents").json["items"]
        assert [document["fileId"] for document in documents] == [completed["pdfFileId"]]


def test_simultaneous_last_signers_complete_the_agreement_once(letting, agreement, outbox):
    responses = run_concurrently(
        *(partial(sign_agreement, client, agreement) for client in letting.parties)
    )

    statuses = sorted(response.json["status"] for response in responses)
    timeline = reload_agreement(letting.landlord, agreement)["timeline"]
    assert statuses == ["partiallySigned", "partiallySigned", "signed"]
    assert [event["type"] for event in timeline].count("agreementSigned") == 1
    assert get_recipients(outbox, "Your signed tenancy agreement") == ALL_EMAILS


def test_simultaneous_submissions_of_one_signer_store_one_signature(letting, agreement):
    responses = run_concurrently(*[partial(sign_agreement, letting.sian, agreement)] * 2)

    assert sorted(map(get_error, responses)) == [(200, None), (409, "alreadySigned")]


def test_edit_during_the_last_signature_lets_exactly_one_succeed(letting, agreement):
    sign_as_all([letting.landlord, letting.lukasz], agreement)

    signature, edit = run_concurrently(
        partial(sign_agreement, letting.sian, agreement),
        partial(letting.landlord.patch, get_path(agreement), {"extraClauses": ["No candles."]}),
    )

    outcome = (signature.status_code, edit.status_code, letting.get_tenancy()["status"])
    assert outcome in {(200, 409, "active"), (409, 200, "draft")}


def test_stale_hash_is_refused(letting, agreement):
    response = sign_agreement(letting.sian, agreement, pdfSha256="0" * 64)

    assert get_error(response) == (409, "stalePdfSha256")


def test_single_dot_is_refused(letting, agreement):
    response = sign_agreement(letting.sian, agreement, strokes=[[[150, 75]]])

    assert get_error(response) == (422, "signatureTooShort")


def test_draft_cannot_be_signed(letting):
    draft = create_draft_agreement(letting.landlord, letting.tenancy)

    assert get_error(sign_agreement(letting.landlord, draft)) == (409, "agreementNotSignable")


def test_signed_agreement_cannot_be_edited_or_voided(letting, agreement):
    sign_as_all(letting.parties, agreement)

    assert letting.landlord.patch(get_path(agreement), {"bills": []}).status_code == 409
    assert letting.landlord.post(get_path(agreement, "void")).status_code == 409


def test_decline_voids_the_agreement_and_returns_the_tenancy_to_draft(letting, agreement):
    declined = letting.sian.post(get_path(agreement, "decline"), {"reason": "Wrong rent"}).json

    assert (declined["status"], declined["voidReason"]) == ("voided", "declined")
    assert letting.get_tenancy()["status"] == "draft"
    assert get_error(sign_agreement(letting.lukasz, agreement)) == (409, "agreementNotSignable")


def test_decline_notifies_the_other_parties_of_the_reason(letting, agreement, outbox):
    letting.sian.post(get_path(agreement, "decline"), {"reason": "Wrong rent"})
    run_jobs()

    recipients = sorted(item.recipients[0] for item in outbox if "Wrong rent" in item.body)
    assert recipients == ["landlord@example.test", "lukasz@example.test"]


def test_signer_cannot_decline_after_signing(letting, agreement):
    sign_agreement(letting.sian, agreement)

    response = letting.sian.post(get_path(agreement, "decline"), {"reason": "Changed my mind"})

    assert get_error(response) == (409, "alreadySigned")
