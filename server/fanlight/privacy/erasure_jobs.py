from contextlib import suppress
from uuid import UUID

from sqlalchemy import select

from fanlight.accounts.models import Membership, User
from fanlight.core.clock import get_now, get_today
from fanlight.core.config import get_config
from fanlight.core.database import acquire_transaction_lock, db
from fanlight.core.errors import ApiError
from fanlight.core.formatting import format_date
from fanlight.core.jobs import Job, JobStatus, enqueue_job, register_job
from fanlight.core.mail import MailContent, send_mail
from fanlight.core.periodic import register_periodic_task
from fanlight.evidence.models import EvidencePack
from fanlight.evidence.services import delete_packs
from fanlight.imports.models import PortfolioImport
from fanlight.imports.reading import read_table
from fanlight.imports.services import delete_imports
from fanlight.privacy import archive
from fanlight.privacy.erasure.services import ERASE_JOB, erase_subject
from fanlight.privacy.erasure.subjects import Subject, build_id_filter, load_subject
from fanlight.privacy.models import Erasure
from fanlight.tenancies.models import Tenancy


@register_job("privacy.confirm_closure")
def confirm_closure(erasure_id: UUID) -> None:
    erasure = db.session.get_one(Erasure, erasure_id)
    if erasure.completed_at is not None:
        return
    content = MailContent(
        subject="Your Fanlight account is closed",
        paragraphs=[
            f"We’ll erase your personal data on {format_date(erasure.erasure_date)}. Signed "
            "agreements and served notices are kept, with your name replaced.",
            "After that you can use this address for a new account. If you didn’t ask for this, "
            f"email {get_config().privacy_contact_email} straight away.",
        ],
    )
    send_mail(db.session.get_one(User, erasure.user_id).email, content)


@register_job(ERASE_JOB)
def run_erasure(erasure_id: UUID) -> None:
    # Two erasures may rewrite the same snapshot and PDF, as those of joint tenants do.
    acquire_transaction_lock("erasure")
    erasure = db.session.get_one(Erasure, erasure_id)
    if erasure.completed_at is not None:
        return
    subject = load_subject(erasure)
    erase_subject(subject)
    tenancy_ids = select(Tenancy.id).where(
        build_id_filter(Tenancy.property_id, subject.property_ids)
    )
    delete_packs(EvidencePack.tenancy_id.in_(tenancy_ids) & EvidencePack.pdf_file_id.is_not(None))
    delete_imports_naming(subject)
    archive.withdraw_files_of_closed_tenancies()
    erasure.completed_at = get_now()


def delete_imports_naming(subject: Subject) -> None:
    membership_ids = select(Membership.id).where(
        build_id_filter(Membership.user_id, subject.related_user_ids)
    )
    statement = select(PortfolioImport).where(PortfolioImport.membership_id.in_(membership_ids))
    import_ids = [
        record.id
        for record in db.session.scalars(statement).all()
        if subject.redactor.has_match(get_import_text(record))
    ]
    delete_imports(PortfolioImport.id.in_(import_ids))


def get_import_text(record: PortfolioImport) -> str:
    values = [record.file_name, record.sheet_name, record.failure, record.columns, record.errors]
    for content in filter(None, (record.content, record.rejected_content)):
        # The preview job discards a sheet that cannot be read.
        with suppress(ApiError):
            values.extend("\t".join(row.cells) for row in read_table(content).rows)
    return "\n".join(map(str, values))


@register_job("privacy.withdraw_file")
def withdraw_file(file_id: UUID) -> None:
    archive.withdraw_content(file_id)


@register_periodic_task()
def start_due_erasures() -> None:
    """Enqueue a job for each due erasure that has none pending, so that failures are isolated."""
    pending_ids = select(Job.record_id).filter_by(name=ERASE_JOB, status=JobStatus.PENDING)
    statement = select(Erasure.id).where(
        Erasure.completed_at.is_(None),
        Erasure.erasure_date <= get_today(),
        Erasure.id.not_in(pending_ids),
    )
    for erasure_id in db.session.scalars(statement).all():
        enqueue_job(ERASE_JOB, erasure_id)
