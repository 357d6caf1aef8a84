"""Connects real WebSocket clients to the application, which a thread serves on loopback."""

from threading import Thread

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError
from sqlalchemy import text
from werkzeug.serving import make_server

from fanlight.accounts.memberships import join_as_landlord
from fanlight.accounts.models import User
from fanlight.core.access import Role
from fanlight.core.database import build_database_url, db, rollback_transaction
from fanlight.core.postgres_pubsub import APPLICATION_NAME, RESYNC_EVENT
from fanlight.core.realtime import PostgresClientManager, get_user_room
from tests.factories.accounts import create_agent
from tests.factories.messaging import create_message
from tests.factories.notifications import create_notification
from tests.factories.properties import create_property
from tests.support.client import commit_test_session, sign_in
from tests.support.sockets import RecordingSocket


@pytest.fixture(scope="module")
def server_url(migrated_app):
    server = make_server("127.0.0.1", 0, migrated_app, threaded=True)
    Thread(target=server.serve_forever, daemon=True).start()
    yield f"http://127.0.0.1:{server.port}"
    server.shutdown()


@pytest.fixture
def open_socket(app, server_url):
    sockets = []

    def connect_client(client):
        commit_test_session()
        sockets.append(RecordingSocket(server_url, client.token))
        return sockets[-1]

    yield connect_client
    for socket in sockets:
        socket.close()


@pytest.fixture
def other_process(config):
    """A manager with its own host id and connection, as in the worker or another web process."""
    url = build_database_url(config.database_url, "postgresql")
    return PostgresClientManager(url, write_only=True)


def test_a_member_receives_the_ids_of_a_new_message(agent, tenant, tenancy, open_socket):
    socket = open_socket(sign_in(tenant))

    message = create_message(agent, tenancy)

    assert socket.wait_for_event("message.new") == {
        "id": message["id"],
        "threadId": str(tenancy.id),
    }


def test_a_rolled_back_notification_is_not_emitted(tenant, open_socket):
    socket = open_socket(sign_in(tenant))
    create_notification(tenant)
    rollback_transaction()

    notification = create_notification(tenant)
    commit_test_session()

    assert socket.wait_for_event("notification.new") == {"id": str(notification.id)}


def test_an_unknown_token_is_refused(app, server_url):
    with pytest.raises(SocketConnectionError):
        RecordingSocket(server_url, "unknown")


def test_removed_staff_are_disconnected_and_cannot_reconnect(agent, open_socket):
    staff = create_agent(agent.agency_id, Role.AGENT_STAFF)
    staff_client = sign_in(staff)
    socket = open_socket(staff_client)

    sign_in(agent).delete(f"/agency/staff/{staff.user_id}")

    socket.wait_for_event("disconnect")
    with pytest.raises(SocketConnectionError):
        open_socket(staff_client)


def test_removed_staff_get_no_event_through_another_role(agent, home, open_socket):
    staff = create_agent(agent.agency_id, Role.AGENT_STAFF)
    landlord = join_as_landlord(db.session.get_one(User, staff.user_id))
    sign_in(agent).delete(f"/agency/staff/{staff.user_id}")
    socket = open_socket(sign_in(landlord))

    create_message(agent, home)
    own_message = create_message(landlord, create_property(landlord))

    assert socket.wait_for_event("message.new")["id"] == own_message["id"]


def test_another_process_disconnects_a_user(tenant, open_socket, other_process):
    socket = open_socket(sign_in(tenant))

    other_process.close_room(get_user_room(tenant.user_id))

    assert socket.wait_for_event("disconnect") is None


def test_events_resume_after_the_database_drops_its_connections(tenant, open_socket, other_process):
    socket, room = open_socket(sign_in(tenant)), get_user_room(tenant.user_id)
    other_process.emit("order.updated", {"id": "before"}, to=room)
    socket.wait_for_event("order.updated")

    db.session.execute(
        text(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
            "WHERE datname = current_database() AND application_name = :name"
        ),
        {"name": APPLICATION_NAME},
    )
    socket.wait_for_event(RESYNC_EVENT)
    other_process.emit("order.updated", {"id": "after"}, to=room)

    assert socket.wait_for_event("order.updated") == {"id": "after"}
