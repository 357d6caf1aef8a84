"""An import is visible only through the membership that uploaded it."""

from uuid import UUID

from sqlalchemy import ColumnElement

from fanlight.core.access import Actor
from fanlight.core.records import get_visible_record
from fanlight.imports.models import PortfolioImport


def build_import_filter(actor: Actor) -> ColumnElement[bool]:
    return PortfolioImport.membership_id == actor.membership_id


def get_visible_import(actor: Actor, import_id: UUID, *, lock: bool = False) -> PortfolioImport:
    return get_visible_record(PortfolioImport, import_id, build_import_filter(actor), lock=lock)
