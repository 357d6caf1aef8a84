from flask_smorest import Blueprint
from marshmallow import fields
from sqlalchemy import select

from fanlight.core.access import allow_anonymous
from fanlight.core.database import db
from fanlight.core.schemas import ApiSchema

blueprint = Blueprint("health", __name__)


class HealthSchema(ApiSchema):
    status = fields.String(required=True)


@blueprint.get("/health")
@allow_anonymous
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Report whether the database answers."""
    db.session.execute(select(1))
    return {"status": "ok"}
