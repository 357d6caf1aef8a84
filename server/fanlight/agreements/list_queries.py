"""A page of agreements, selected as columns in two queries."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import Select, any_, case, func, select

from fanlight.accounts.models import Contact
from fanlight.agreements.models import (
    Agreement,
    AgreementSigner,
    AgreementStatus,
    AgreementVersion,
)
from fanlight.agreements.permissions import (
    build_agreement_filter,
    build_latest_version_filter,
    is_own_signer,
)
from fanlight.core.access import Actor
from fanlight.core.cached_pages import fetch_page_with_cached_statement
from fanlight.core.pagination import PARENT_IDS, Page, PageStatement, fetch_child_rows
from fanlight.files.models import File
from fanlight.tenancies.queries import build_tenancy_search_filter

PDF_FILE_ID = case(
    (Agreement.status == AgreementStatus.SIGNED, Agreement.completed_file_id),
    else_=AgreementVersion.pdf_file_id,
)
PREMISES = func.concat_ws(
    ", ",
    AgreementVersion.terms_snapshot["roomName"].astext,
    AgreementVersion.terms_snapshot["propertyAddress"].astext,
)
SUMMARY_SELECT: Select[Any] = (
    select(
        Agreement.id,
        Agreement.created_at,
        Agreement.tenancy_id,
        Agreement.property_id,
        Agreement.status,
        Agreement.void_reason,
        Agreement.signed_at,
        AgreementVersion.id.label("version_id"),
        AgreementVersion.sent_at,
        File.id.label("pdf_file_id"),
        File.sha256.label("pdf_sha256"),
        PREMISES.label("premises"),
    )
    .join(Agreement.versions)
    .outerjoin(File, File.id == PDF_FILE_ID)
)
SIGNER_SELECT: Select[Any] = (
    select(
        AgreementSigner.version_id.label("parent_id"),
        AgreementSigner.contact_id,
        AgreementSigner.role,
        func.coalesce(AgreementSigner.user_id, Contact.user_id).label("user_id"),
        AgreementSigner.signed_at,
        AgreementSigner.signature_file_id,
        AgreementSigner.decline_reason,
        Contact.name,
    )
    .join(AgreementSigner.contact)
    .where(AgreementSigner.version_id == any_(PARENT_IDS))
    .order_by(AgreementSigner.position)
)


def build_agreement_statement(actor: Actor, query: Mapping[str, Any]) -> PageStatement:
    statement = SUMMARY_SELECT.where(
        build_agreement_filter(actor), build_latest_version_filter(actor)
    )
    if "property_id" in query:
        statement = statement.where(Agreement.property_id == query["property_id"])
    if "tenancy_id" in query:
        statement = statement.where(Agreement.tenancy_id == query["tenancy_id"])
    if query.get("status"):
        statement = statement.where(Agreement.status.in_(query["status"]))
    if query.get("search"):
        statement = statement.where(
            build_tenancy_search_filter(
                Agreement.property_id, Agreement.tenancy_id, query["search"]
            )
        )
    sort_key = [Agreement.created_at, Agreement.id]
    return PageStatement(statement, sort_key, has_cursor="cursor" in query, is_descending=True)


def fetch_agreement_page(actor: Actor, query: Mapping[str, Any]) -> Page:
    page = fetch_page_with_cached_statement(build_agreement_statement, actor, query)
    signers = fetch_child_rows(SIGNER_SELECT, [item["version_id"] for item in page["items"]])
    for item in page["items"]:
        item["signers"] = signers[item["version_id"]]
        for signer in item["signers"]:
            signer["is_current_user"] = is_own_signer(actor, signer["role"], signer["contact_id"])
    return page
