import re

from fanlight.appointments.handover import transfer_property
from fanlight.core.access import Role
from tests.agreements.helpers import get_path, get_recipients, reload_agreement, sign_as_all
from tests.factories.accounts import create_agent, create_landlord, create_tenant
from tests.factories.agreements import create_draft_tenancy, create_sent_agreement, sign_agreement
from tests.factories.properties import create_property
from tests.support.client import get_error, run_jobs, sign_in


def send_before_rendering(letting):
    draft = letting.landlord.post("/agreements", {"tenancyId": str(letting.tenancy.id)}).json
    return letting.landlord.post(get_path(draft, "send")).json


def test_send_asks_each_tenant_to_sign(letting, outbox):
    create_sent_agreement(letting.landlord, letting.tenancy)
    run_jobs()

    assert get_recipients(outbox, "ready to sign") == ["lukasz@example.test", "sian@example.test"]
    assert letting.get_tenancy()["status"] == "awaitingSignature"


def test_agreement_sent_before_its_pdf_is_rendered_can_be_signed_afterwards(letting):
    agreement = reload_agreement(letting.sian, send_before_rendering(letting))

    assert sign_as_all(letting.parties, agreement)["status"] == "signed"


def test_agreement_without_a_pdf_cannot_be_signed(letting):
    response = sign_agreement(letting.sian, send_before_rendering(letting), pdfSha256="0" * 64)

    assert get_error(response) == (409, "agreementPdfNotReady")


def test_second_send_is_refused(letting):
    agreement = send_before_rendering(letting)

    assert letting.landlord.post(get_path(agreement, "send")).status_code == 409


def test_tenant_who_joins_after_sending_can_sign(app, outbox):
    landlord = create_landlord()
    tenancy = create_draft_tenancy(create_property(landlord))
    agreement = create_sent_agreement(sign_in(landlord), tenancy)
    run_jobs()
    tenant = sign_in(create_tenant(email=tenancy.tenants[0].email, name="Another Spelling"))

    tenant.post(re.search(r"/invites/[\w-]+", outbox[0].body)[0] + "/accept")

    assert sign_agreement(tenant, agreement).json["status"] == "partiallySigned"


def test_reminder_goes_only_to_pending_signers(letting, outbox):
    agreement = create_sent_agreement(letting.landlord, letting.tenancy)
    sign_agreement(letting.lukasz, agreement)

    letting.landlord.post(get_path(agreement, "remind"))
    run_jobs()

    assert get_recipients(outbox, "Please sign") == ["sian@example.test"]


def test_reminder_invites_a_tenant_without_an_account_again(letting, outbox):
    letting.tenancy.tenants[1].user_id = None
    agreement = create_sent_agreement(letting.landlord, letting.tenancy)
    run_jobs()
    outbox.clear()

    letting.landlord.post(get_path(agreement, "remind"))
    run_jobs()

    assert [item.recipients for item in outbox if "/invites/" in item.body] == [
        ["sian@example.test"]
    ]


def test_reminders_are_an_hour_apart(letting, clock):
    path = get_path(send_before_rendering(letting), "remind")
    letting.landlord.post(path)

    refusal = letting.landlord.post(path)
    clock.advance(hours=1)

    assert get_error(refusal) == (429, "reminderTooSoon")
    assert letting.landlord.post(path).status_code == 200


def test_colleague_signs_only_after_taking_over(app):
    agent, tenant = create_agent(), create_tenant()
    colleague = sign_in(create_agent(agent.agency_id, Role.AGENT_STAFF))
    tenancy = create_draft_tenancy(create_property(agent), tenant)
    agreement = create_sent_agreement(sign_in(agent), tenancy)
    sign_agreement(sign_in(tenant), agreement)

    refusal = sign_agreement(colleague, agreement)
    colleague.post(get_path(agreement, "reassign"))

    assert get_error(refusal) == (403, "notASigner")
    assert sign_agreement(colleague, agreement).json["status"] == "signed"


def test_removed_agent_gets_no_copy_of_what_they_signed(app, clock, outbox):
    agent, tenant = create_agent(email="agent@example.test"), create_tenant()
    tenancy = create_draft_tenancy(create_property(agent), tenant)
    agreement = create_sent_agreement(sign_in(agent), tenancy)
    sign_agreement(sign_in(agent), agreement)
    agent.removed_at = clock.get_now()

    sign_as_all([sign_in(tenant)], agreement)

    recipients = get_recipients(outbox, "Your signed tenancy agreement")
    assert len(recipients) == 2
    assert "agent@example.test" not in recipients


def test_appointing_an_agency_keeps_the_signatures(letting):
    agreement = create_sent_agreement(letting.landlord, letting.tenancy)
    sign_agreement(letting.lukasz, agreement)

    transfer_property(letting.home, create_agent().agency_id)

    assert sign_as_all([letting.sian, letting.landlord], agreement)["status"] == "signed"


def test_landlord_signature_cannot_be_taken_over(letting):
    agreement = create_sent_agreement(letting.landlord, letting.tenancy)
    sign_agreement(letting.landlord, agreement)

    response = letting.landlord.post(get_path(agreement, "reassign"))

    assert get_error(response) == (409, "landlordAlreadySigned")
