from hashlib import sha256

import pytest

from fanlight.accounts.models import Agency, Contact
from fanlight.core.database import db
from fanlight.properties.models import Nation
from fanlight.tenancies.models import TenancyStatus
from tests.agreements.helpers import download_pdf, download_text, get_path, upload_pdf
from tests.factories.accounts import ADDRESS, create_agent, create_landlord
from tests.factories.agreements import create_draft_agreement, create_draft_tenancy
from tests.factories.properties import create_property
from tests.support.client import get_error, run_concurrently, sign_in


def post_agreement(letting, **options):
    return letting.landlord.post("/agreements", {"tenancyId": str(letting.tenancy.id), **options})


def test_draft_has_each_tenant_and_its_creator_as_signers(letting):
    agreement = post_agreement(letting).json

    assert agreement["status"] == "draft"
    assert [(signer["name"], signer["role"]) for signer in agreement["signers"]] == [
        ("Łukasz Żak", "tenant"),
        ("Siân Ŵyn", "tenant"),
        ("A & B <Lettings>", "landlord"),
    ]


def test_hash_is_that_of_the_served_pdf(letting):
    agreement = create_draft_agreement(letting.landlord, letting.tenancy)

    assert sha256(download_pdf(letting.landlord, agreement)).hexdigest() == agreement["pdfSha256"]


def test_pdf_holds_the_options(letting):
    agreement = create_draft_agreement(
        letting.landlord,
        letting.tenancy,
        bills=[{"type": "water", "charge": "included"}],
        extraClauses=["Bikes go in the <b>shed</b> & nowhere else."],
        jointLandlordNames=["Zoë O'Neill"],
    )

    text = download_text(letting.landlord, agreement)

    assert "Water and sewerage: included in the rent" in text
    assert "Bikes go in the <b>shed</b> & nowhere else." in text
    assert "Zoë O'Neill" in text


@pytest.mark.parametrize(
    "options",
    [
        {"bills": [{"type": "water", "charge": "included"}] * 2},
        {"bills": [{"type": "water", "charge": "included", "amountPence": 100}]},
        {"bills": [{"type": "water", "charge": "included"}, {"type": "milk"}]},
        {"extraClauses": [" "]},
        {"extraClauses": ["x" * 2001]},
        {"jointLandlordNames": ["Name"] * 6},
    ],
)
def test_invalid_options_are_refused(letting, options):
    assert get_error(post_agreement(letting, **options)) == (422, "invalidInput")


def test_landlord_address_is_required(app):
    landlord = create_landlord(address=None)
    client = sign_in(landlord)
    body = {"tenancyId": str(create_draft_tenancy(create_property(landlord)).id)}

    refusal = client.post("/agreements", body)
    client.patch("/me", {"address": ADDRESS})

    assert get_error(refusal) == (422, "landlordAddressMissing")
    assert client.post("/agreements", body).status_code == 201


@pytest.mark.parametrize("postcode", ["EH1 1YZ", "BT1 5GS", "JE2 3NN", "TD9 9AA"])
def test_landlord_outside_england_and_wales_must_give_a_service_address(letting, postcode):
    letting.landlord.patch("/me", {"address": ADDRESS | {"postcode": postcode}})

    assert get_error(post_agreement(letting)) == (422, "serviceAddressOutsideEnglandAndWales")


def test_service_address_replaces_the_landlord_address(letting):
    address = {"address1": "5 Castle Street", "town": "Cardiff", "postcode": "CF10 1BS"}
    agreement = create_draft_agreement(letting.landlord, letting.tenancy, serviceAddress=address)

    text = download_text(letting.landlord, agreement)

    assert "5 Castle Street, Cardiff, CF10 1BS" in text
    assert ADDRESS["postcode"] not in text


def test_agency_address_serves_a_landlord_in_scotland(app):
    agent = create_agent()
    home = create_property(agent)
    db.session.get_one(Contact, home.landlord_id).address = ADDRESS | {"postcode": "EH1 1YZ"}
    db.session.get_one(Agency, agent.agency_id).address = ADDRESS | {"postcode": "LS6 3AB"}
    client = sign_in(agent)

    agreement = create_draft_agreement(client, create_draft_tenancy(home))

    assert "LS6 3AB" in download_text(client, agreement)


@pytest.mark.parametrize(
    ("nation", "rent_pence", "expected_reason"),
    [(Nation.WALES, 130_000, "outsideEngland"), (Nation.ENGLAND, 833_334, "rentAboveLimit")],
)
def test_template_is_refused_where_it_does_not_apply(letting, nation, rent_pence, expected_reason):
    letting.home.nation, letting.tenancy.rent_pence = nation, rent_pence

    response = post_agreement(letting)

    assert get_error(response) == (422, "templateNotApplicable")
    assert response.json["error"]["details"] == {"reason": expected_reason}


def test_uploaded_pdf_is_the_version_to_sign(letting):
    letting.home.nation = Nation.SCOTLAND
    file = upload_pdf(letting.landlord)

    agreement = post_agreement(letting, uploadedFileId=file["id"]).json

    assert (agreement["pdfFileId"], agreement["pdfSha256"]) == (file["id"], file["sha256"])


def test_another_user_file_is_refused(letting):
    file = upload_pdf(sign_in(create_landlord()))

    assert post_agreement(letting, uploadedFileId=file["id"]).status_code == 403


def test_concurrent_creates_make_one_agreement(letting):
    responses = run_concurrently(*[lambda: post_agreement(letting)] * 2)

    assert sorted(map(get_error, responses)) == [(201, None), (409, "agreementExists")]


def test_active_tenancy_gets_no_agreement(letting):
    letting.tenancy.status = TenancyStatus.ACTIVE

    assert get_error(post_agreement(letting)) == (409, "tenancyNeedsNoAgreement")


def test_pseudonym_is_never_named_as_a_party(letting, clock):
    letting.tenancy.tenants[0].erased_at = clock.get_now()

    assert get_error(post_agreement(letting)) == (422, "partyErased")


def test_edit_changes_only_the_options_sent(letting):
    agreement = post_agreement(letting, extraClauses=["No candles."]).json

    edited = letting.landlord.patch(get_path(agreement), {"jointLandlordNames": ["Ann Lee"]}).json

    assert edited["terms"] == agreement["terms"] | {
        "options": agreement["terms"]["options"] | {"jointLandlordNames": ["Ann Lee"]}
    }


def test_tenant_cannot_see_a_draft_or_its_pdf(letting):
    agreement = create_draft_agreement(letting.landlord, letting.tenancy)

    assert letting.lukasz.get(get_path(agreement)).status_code == 403
    assert letting.lukasz.get(f"/files/{agreement['pdfFileId']}").status_code == 403
    assert letting.lukasz.get("/agreements").json["items"] == []
