from datetime import timedelta
from uuid import UUID

from fanlight.core.clock import get_now
from fanlight.core.database import db
from fanlight.core.jobs import register_job
from fanlight.core.periodic import register_periodic_task
from fanlight.core.realtime import emit_after_commit
from fanlight.privacy import archive, exports, retention
from fanlight.privacy.models import DataExport, ExportStatus


def mark_export_failed(export_id: UUID) -> None:
    export = db.session.get(DataExport, export_id)
    if export is not None:
        export.status = ExportStatus.FAILED
        emit_after_commit([export.user_id], "record.updated", {"id": export.id})


@register_job("privacy.prepare_export", on_failure=mark_export_failed)
def prepare_export(export_id: UUID) -> None:
    export = db.session.get(DataExport, export_id, with_for_update=True)
    if export is not None and export.status is ExportStatus.PREPARING:
        exports.complete_export(export)


@register_periodic_task(timedelta(minutes=30))
def purge_expired_data() -> None:
    retention.purge_credentials()
    exports.delete_exports(DataExport.expires_at <= get_now())
    retention.purge_unattached_files()


@register_periodic_task(timedelta(minutes=30))
def maintain_archive() -> None:
    archive.withdraw_files_of_closed_tenancies()
    archive.purge_archive()


@register_periodic_task(timedelta(hours=6))
def purge_file_store() -> None:
    retention.purge_orphaned_content()
