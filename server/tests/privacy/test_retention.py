import os
from uuid import uuid4

from sqlalchemy import select

from fanlight.accounts.invites import create_invite
from fanlight.accounts.models import AuthSession, Invite, SignInCode
from fanlight.core.access import Role
from fanlight.core.database import db
from fanlight.files.models import File
from fanlight.files.storage import get_storage_path, write_file_atomically
from tests.factories.accounts import create_landlord
from tests.factories.documents import create_document
from tests.factories.files import create_file
from tests.factories.properties import create_property
from tests.support.client import ApiClient, run_jobs, sign_in


def get_values_after(clock, column, **duration):
    clock.advance(**duration)
    run_jobs()
    return list(db.session.scalars(select(column)))


def test_code_is_purged_once_it_no_longer_counts_towards_the_rate_limit(clock):
    ApiClient().post("/auth/request-code", {"email": "sam@example.test"})

    assert get_values_after(clock, SignInCode.email, minutes=59) == ["sam@example.test"]
    assert get_values_after(clock, SignInCode.email, minutes=12) == []


def test_idle_session_is_purged(clock):
    landlord = create_landlord()
    sign_in(landlord)

    assert get_values_after(clock, AuthSession.user_id, days=29) == [landlord.user_id]
    assert get_values_after(clock, AuthSession.user_id, days=2) == []


def test_token_of_a_long_expired_invite_is_purged(clock):
    create_invite(None, "sam@example.test", Role.SUPPLIER, supplier_name="Sam")
    run_jobs()

    assert get_values_after(clock, Invite.token_hash, days=36) != [None]
    assert get_values_after(clock, Invite.token_hash, days=2) == [None]


def test_upload_is_purged_after_30_days_unless_a_record_refers_to_it(clock):
    landlord = create_landlord()
    upload_id, cover_id = create_file(landlord).id, create_file(landlord).id
    document = create_document(landlord, create_property(landlord, cover_file_id=cover_id))

    assert upload_id in get_values_after(clock, File.id, days=29)
    assert set(get_values_after(clock, File.id, days=2)) == {cover_id, document.file_id}
    assert not get_storage_path(upload_id).exists()


def test_only_old_bytes_without_a_row_are_purged(clock):
    stored_path = get_storage_path(create_file(create_landlord()).id)
    old_path, recent_path = get_storage_path(uuid4()), get_storage_path(uuid4())
    for path in (old_path, recent_path):
        write_file_atomically(path, b"orphan")
    for path in (old_path, stored_path):
        os.utime(path, (0, 0))
    clock.advance(days=5)
    run_jobs()

    assert [path.exists() for path in (old_path, recent_path, stored_path)] == [False, True, True]
