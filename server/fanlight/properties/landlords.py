"""The landlord's details that an agreement or a notice must state."""

from fanlight.accounts.models import Contact, User
from fanlight.core.database import JsonObject, db
from fanlight.core.errors import InvalidInputError


def require_landlord_address(landlord: Contact) -> JsonObject:
    """Return the address of the contact or of its account, or raise 422 if neither has one."""
    address = landlord.address
    if address is None and landlord.user_id is not None:
        address = db.session.get_one(User, landlord.user_id).address
    if address is None:
        details = {"landlordId": str(landlord.id), "landlordName": landlord.name}
        message = f"Landlord contact {landlord.id} has no `address`"
        raise InvalidInputError("landlordAddressMissing", message, details)
    return address
