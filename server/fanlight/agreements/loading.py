"""Loads an agreement with every version and signer, in two queries."""

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import joinedload, selectinload

from fanlight.agreements.models import Agreement, AgreementSigner, AgreementVersion
from fanlight.core.database import db

AGREEMENT_LOAD_OPTIONS = (
    joinedload(Agreement.completed_file),
    selectinload(Agreement.versions).options(
        joinedload(AgreementVersion.pdf_file),
        joinedload(AgreementVersion.signers).joinedload(AgreementSigner.contact),
    ),
)


def find_agreement(*conditions: ColumnElement[bool]) -> Agreement | None:
    statement = select(Agreement).where(*conditions).options(*AGREEMENT_LOAD_OPTIONS)
    return db.session.scalar(statement.execution_options(populate_existing=True))
