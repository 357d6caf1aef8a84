from tests.factories.accounts import ContactFactory, create_agent
from tests.support.client import get_error, get_item_ids, sign_in


def test_pages_hold_each_record_once_when_sort_values_tie(app):
    agent = create_agent()
    contacts = ContactFactory.create_batch(5, agency_id=agent.agency_id, name="Sam")
    client = sign_in(agent)

    first_page = client.get("/contacts?limit=3")
    second_page = client.get(f"/contacts?limit=3&cursor={first_page.json['nextCursor']}")

    assert get_item_ids(first_page) + get_item_ids(second_page) == sorted(
        str(item.id) for item in contacts
    )


def test_full_last_page_has_no_cursor(app):
    agent = create_agent()
    ContactFactory.create_batch(2, agency_id=agent.agency_id)

    assert sign_in(agent).get("/contacts?limit=2").json["nextCursor"] is None


def test_altered_cursor_is_refused(app):
    assert get_error(sign_in(create_agent()).get("/contacts?cursor=abc")) == (422, "invalidCursor")


def test_limit_above_100_is_refused(app):
    assert get_error(sign_in(create_agent()).get("/contacts?limit=101")) == (422, "invalidInput")
