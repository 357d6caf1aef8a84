import pytest

from fanlight.core.audit import AuditEvent
from fanlight.core.database import db
from fanlight.properties.models import PropertyStatus
from tests.factories.accounts import create_agent, create_landlord
from tests.factories.properties import create_property
from tests.factories.tenancies import create_tenancy
from tests.support.client import get_error, run_concurrently, sign_in

ADDRESS = {"address1": "14 Ash Grove", "town": "Leeds", "postcode": " ls62ab"}


@pytest.fixture
def client(app):
    return sign_in(create_landlord())


def create_draft_path(client):
    return f"/properties/{client.post('/properties', ADDRESS).json['id']}"


def test_address_creates_a_draft_at_step_2(client):
    response = client.post("/properties", ADDRESS)

    assert response.status_code == 201
    expected_values = {
        "status": "draft",
        "wizardStep": 2,
        "postcode": "LS6 2AB",
        "nation": "england",
    }
    assert expected_values.items() <= response.json.items()


def test_border_district_needs_a_nation(client):
    response = client.post("/properties", ADDRESS | {"postcode": "HR3 5DF"})

    assert get_error(response) == (422, "nationRequired")


def test_chosen_nation_overrides_the_suggestion(client):
    assert client.post("/properties", ADDRESS | {"nation": "wales"}).json["nation"] == "wales"


@pytest.mark.parametrize(
    ("postcode", "expected_code"), [("JE2 3AB", "postcodeOutsideUk"), ("LS6", "invalidInput")]
)
def test_postcode_must_be_a_full_uk_one(client, postcode, expected_code):
    response = client.post("/properties", ADDRESS | {"postcode": postcode, "nation": "england"})

    assert get_error(response) == (422, expected_code)


def test_draft_keeps_its_step_and_answers(client):
    path = create_draft_path(client)
    answers = {"type": "flat", "bedrooms": 2, "hasGas": False, "wizardStep": 3}

    client.patch(path, answers)

    assert answers.items() <= client.get(path).json.items()


def test_landlord_activates_without_choosing_an_owner(client):
    assert client.post(f"{create_draft_path(client)}/activate").json["status"] == "active"


def test_agent_cannot_activate_without_an_owner(app):
    client = sign_in(create_agent())

    assert get_error(client.post(f"{create_draft_path(client)}/activate")) == (422, "ownerMissing")


def test_simultaneous_activations_add_the_property_once(client):
    path = f"{create_draft_path(client)}/activate"

    responses = run_concurrently(lambda: client.post(path), lambda: client.post(path))

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert db.session.query(AuditEvent).filter_by(type="property.added").count() == 1


def test_discarded_draft_is_gone(client):
    path = create_draft_path(client)

    assert client.delete(path).status_code == 204
    assert client.get(path).status_code == 404


def test_active_property_cannot_be_discarded(app):
    landlord = create_landlord()

    response = sign_in(landlord).delete(f"/properties/{create_property(landlord).id}")

    assert get_error(response) == (409, "propertyNotDraft")


def test_draft_with_records_cannot_be_discarded(app):
    landlord = create_landlord()
    draft = create_property(landlord, status=PropertyStatus.DRAFT)
    create_tenancy(draft)

    assert get_error(sign_in(landlord).delete(f"/properties/{draft.id}")) == (409, "propertyInUse")
