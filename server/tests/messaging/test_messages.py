from functools import partial

import pytest
from hypothesis import given
from hypothesis import strategies as st

from fanlight.messaging.rules import PREVIEW_LENGTH, build_preview
from tests.factories.messaging import create_message
from tests.support.client import get_item_ids, run_concurrently, run_jobs, sign_in


def get_bodies(response):
    return [message["body"] for message in response.json["items"]]


def get_unread_count(membership):
    return sign_in(membership).get("/threads/unread-count").json["unreadCount"]


def mark_message_read(membership, message):
    path = f"/threads/{message['threadId']}/read"
    return sign_in(membership).post(path, {"messageId": message["id"]})


def test_a_message_of_4000_characters_is_stored_whole(tenant, tenancy):
    assert create_message(tenant, tenancy, "😀" * 4000)["body"] == "😀" * 4000


def test_a_message_of_4001_characters_is_refused_with_the_limit(tenant, tenancy):
    response = sign_in(tenant).post(f"/threads/{tenancy.id}/messages", {"body": "a" * 4001})

    assert response.status_code == 422
    assert "4000" in response.json["error"]["details"]["fields"]["body"][0]


@pytest.mark.parametrize("body", [{}, {"body": " \n "}, {"body": "a\x00b"}, {"body": 1}])
def test_a_message_without_valid_content_is_refused(tenant, tenancy, body):
    assert sign_in(tenant).post(f"/threads/{tenancy.id}/messages", body).status_code == 422


def test_a_repeated_idempotency_key_stores_one_message(tenant, tenancy):
    client, path = sign_in(tenant), f"/threads/{tenancy.id}/messages"

    for _ in range(2):
        client.post(path, {"body": "Hello"}, headers={"Idempotency-Key": "key-1"})

    assert get_bodies(client.get(path)) == ["Hello"]


def test_the_cursor_returns_older_messages(tenant, tenancy):
    for body in "abc":
        create_message(tenant, tenancy, body)
    client, path = sign_in(tenant), f"/threads/{tenancy.id}/messages?limit=2"

    first_page = client.get(path)
    second_page = client.get(f"{path}&cursor={first_page.json['nextCursor']}")

    assert (get_bodies(first_page), get_bodies(second_page)) == (["c", "b"], ["a"])


def test_after_returns_later_messages_oldest_first(tenant, tenancy):
    first_message, *_ = [create_message(tenant, tenancy, body) for body in "abc"]

    response = sign_in(tenant).get(f"/threads/{tenancy.id}/messages?after={first_message['id']}")

    assert get_bodies(response) == ["b", "c"]


def test_after_includes_a_later_commit_with_an_earlier_time(tenant, tenancy, clock):
    first_message = create_message(tenant, tenancy, "a")
    clock.advance(minutes=-1)
    create_message(tenant, tenancy, "b")

    response = sign_in(tenant).get(f"/threads/{tenancy.id}/messages?after={first_message['id']}")

    assert get_bodies(response) == ["b"]


def test_after_skips_no_message_of_concurrent_senders(agent, tenant, tenancy):
    path = f"/threads/{tenancy.id}/messages"
    received_ids = [create_message(tenant, tenancy)["id"]]
    reader, sender = sign_in(agent), sign_in(tenant)

    def read_new_messages(request_count):
        for _ in range(request_count):
            received_ids.extend(get_item_ids(reader.get(f"{path}?after={received_ids[-1]}")))

    send_functions = [partial(sender.post, path, {"body": "Hello"})] * 6
    _, *responses = run_concurrently(partial(read_new_messages, 15), *send_functions)
    read_new_messages(1)

    assert sorted(received_ids[1:]) == sorted(response.json["id"] for response in responses)


def test_after_refuses_a_message_of_another_thread(agent, home, tenancy):
    message = create_message(agent, home)

    response = sign_in(agent).get(f"/threads/{tenancy.id}/messages?after={message['id']}")

    assert response.status_code == 403


def test_a_message_is_unread_for_everyone_but_its_sender(agent, tenant, tenancy):
    create_message(agent, tenancy)
    create_message(agent, tenancy)

    assert (get_unread_count(tenant), get_unread_count(agent)) == (2, 0)


def test_marking_read_leaves_later_messages_unread(agent, tenant, tenancy):
    first_message, *_ = [create_message(agent, tenancy, body) for body in "abc"]

    assert mark_message_read(tenant, first_message).json["unreadCount"] == 2


def test_marking_an_earlier_message_read_never_raises_the_count(agent, tenant, tenancy):
    messages = [create_message(agent, tenancy, body) for body in "abc"]
    mark_message_read(tenant, messages[1])

    assert mark_message_read(tenant, messages[0]).json["unreadCount"] == 1


def test_is_unread_lists_only_threads_with_unread_messages(agent, tenant, home, tenancy):
    create_message(agent, home)
    create_message(tenant, tenancy)

    assert get_item_ids(sign_in(agent).get("/threads?isUnread=true")) == [str(tenancy.id)]


def test_a_thread_has_one_notification_for_its_latest_message(agent, tenant, tenancy):
    for body in "ab":
        create_message(agent, tenancy, body)

    assert get_bodies(sign_in(tenant).get("/notifications")) == ["b"]


def test_reading_a_thread_marks_its_notification_read(agent, tenant, tenancy):
    mark_message_read(tenant, create_message(agent, tenancy))

    assert sign_in(tenant).get("/notifications/unread-count").json["unreadCount"] == 0


def test_consecutive_unread_messages_cause_one_email(agent, tenancy, clock, outbox):
    for body in "ab":
        create_message(agent, tenancy, body)
    clock.advance(minutes=11)

    run_jobs()

    assert [mail.subject for mail in outbox] == ["Priya Shah · 14 Albion Terrace"]


def test_a_message_read_promptly_causes_no_email(agent, tenant, tenancy, clock, outbox):
    mark_message_read(tenant, create_message(agent, tenancy))
    clock.advance(minutes=11)

    run_jobs()

    assert outbox == []


@given(st.text(max_size=400))
def test_a_preview_is_one_short_non_empty_line(body):
    preview = build_preview(body)

    assert len(preview.splitlines()) == 1
    assert len(preview) <= PREVIEW_LENGTH
