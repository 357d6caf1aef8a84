"""A notification is visible to its recipient while they have access to its property."""

from sqlalchemy import ColumnElement, and_, or_, select

from fanlight.accounts.models import Contact, Membership, User
from fanlight.core.access import Actor, Role
from fanlight.notifications.models import Notification
from fanlight.properties.models import Property
from fanlight.tenancies.models import Tenancy, TenancyTenant


def build_recipient_access_filter() -> ColumnElement[bool]:
    """Return the condition that a notification's own membership still has access to it."""
    home = select(Property.id).where(Property.id == Notification.property_id)
    home = home.correlate(Notification, Membership)
    is_own_contact = Contact.user_id == Membership.user_id
    as_staff = home.where(Property.agency_id == Membership.agency_id)
    as_landlord = home.join(Contact, Contact.id == Property.landlord_id).where(is_own_contact)
    as_tenant = (
        home.join(Tenancy)
        .join(TenancyTenant)
        .join(Contact, Contact.id == TenancyTenant.contact_id)
        .where(is_own_contact)
    )
    membership = (
        select(Membership.id)
        .join(User)
        .where(
            Membership.id == Notification.membership_id,
            Membership.removed_at.is_(None),
            User.deletion_requested_at.is_(None),
            or_(
                Notification.property_id.is_(None),
                Membership.role == Role.SUPPLIER,
                and_(Membership.agency_id.is_not(None), as_staff.exists()),
                and_(Membership.role == Role.LANDLORD, as_landlord.exists()),
                and_(Membership.role == Role.TENANT, as_tenant.exists()),
            ),
        )
        .correlate(Notification)
    )
    return membership.exists()


RECIPIENT_HAS_ACCESS = build_recipient_access_filter()


def build_notification_filter(actor: Actor) -> ColumnElement[bool]:
    """Return the condition that a notification is visible through any of the user's memberships."""
    return and_(Notification.user_id == actor.user_id, RECIPIENT_HAS_ACCESS)
