"""Deletes credentials and files that have outlived their purpose."""

from datetime import datetime, timedelta
from itertools import groupby
from pathlib import Path
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, func, select, update

from fanlight.accounts.models import AuthSession, Invite, SignInCode
from fanlight.accounts.sessions import SESSION_IDLE_TIMEOUT
from fanlight.accounts.sign_in_codes import RATE_LIMIT_WINDOW
from fanlight.core.clock import get_now
from fanlight.core.config import get_config
from fanlight.core.database import db
from fanlight.files.models import File
from fanlight.files.services import delete_file_if_unattached

# Until then an old link says that it has expired, rather than that it is unknown.
INVITE_TOKEN_RETENTION = timedelta(days=30)
# The app's offline queue may attach an upload this long after sending it.
UNATTACHED_FILE_RETENTION = timedelta(days=30)
# Bytes are written before their row commits, so recent ones may belong to an open transaction.
ORPHANED_CONTENT_RETENTION = timedelta(days=1)


def purge_credentials() -> None:
    now = get_now()
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at < now - RATE_LIMIT_WINDOW))
    db.session.execute(
        delete(AuthSession).where(AuthSession.last_used_at < now - SESSION_IDLE_TIMEOUT)
    )
    db.session.execute(
        update(Invite)
        .where(Invite.token_hash.is_not(None), Invite.expires_at < now - INVITE_TOKEN_RETENTION)
        .values(token_hash=None)
    )


def build_unreferenced_filter() -> ColumnElement[bool]:
    """Return the condition that no foreign key of any table, attachments included, has `File`."""
    columns = [
        key.parent
        for table in db.metadata.tables.values()
        for key in table.foreign_keys
        if key.references(db.metadata.tables[File.__tablename__])
    ]
    return and_(*(~select(column).where(column == File.id).exists() for column in columns))


def delete_unreferenced_files(condition: ColumnElement[bool]) -> None:
    statement = select(File.id).where(condition, build_unreferenced_filter())
    for file_id in db.session.scalars(statement).all():
        delete_file_if_unattached(file_id)


def purge_unattached_files() -> None:
    delete_unreferenced_files(File.created_at < get_now() - UNATTACHED_FILE_RETENTION)


def purge_orphaned_content() -> None:
    """Delete stored bytes that no row refers to, which a rollback or a crash leaves behind."""
    # An empty table more likely means a wrong DATABASE_URL than a store full of orphans.
    if db.session.scalar(select(File.id).limit(1)) is None:
        return
    # Modification times follow the system clock, as the database does and the injected one may not.
    cutoff = db.session.execute(select(func.now())).scalar_one() - ORPHANED_CONTENT_RETENTION
    paths = get_config().file_storage_directory.glob("??/????????-????-????-????-????????????.*")
    for _, directory_paths in groupby(sorted(paths), lambda path: path.parent):
        old_paths = [path for path in directory_paths if is_older(path, cutoff)]
        if not old_paths:
            continue
        statement = select(File.id).where(File.id.in_({UUID(path.stem) for path in old_paths}))
        stored_ids = set(db.session.scalars(statement))
        for path in old_paths:
            if UUID(path.stem) not in stored_ids:
                path.unlink(missing_ok=True)


def is_older(path: Path, cutoff: datetime) -> bool:
    try:
        return path.stat().st_mtime < cutoff.timestamp()
    except FileNotFoundError:
        return False
