"""The operator's `flask suppliers` commands."""

import click
from flask.cli import AppGroup
from marshmallow import ValidationError
from sqlalchemy import select

from fanlight.accounts.invites import create_invite
from fanlight.accounts.models import Membership, Supplier, User
from fanlight.core.access import Role
from fanlight.core.database import commit_transaction, db
from fanlight.core.schemas import MAX_NAME_LENGTH, Email, Text
from fanlight.marketplace.services.suppliers import withdraw_all_approvals

command_group = AppGroup("suppliers", help="Invite and approve suppliers for every portfolio.")


def parse_text(_context: click.Context, parameter: click.Parameter, value: str) -> str:
    field = Email() if parameter.name == "email" else Text(MAX_NAME_LENGTH)
    try:
        return field.deserialize(value)
    except ValidationError as error:
        raise click.BadParameter(" ".join(error.messages)) from error


def get_supplier_by_email(email: str) -> Supplier:
    statement = select(Supplier).join(Membership).join(User).where(User.email == email)
    supplier = db.session.scalar(statement)
    if supplier is None:
        raise click.ClickException(f"No supplier has joined with the address {email}")
    return supplier


@command_group.command("invite")
@click.argument("email", callback=parse_text)
@click.option("--name", required=True, callback=parse_text, help="The business name.")
def invite_supplier(email: str, name: str) -> None:
    """Email an invite. Accepting it approves the supplier for every portfolio."""
    create_invite(None, email, Role.SUPPLIER, supplier_name=name)
    commit_transaction()
    click.echo(f"Invited {email}. The worker sends the email.")


@command_group.command("approve")
@click.argument("email", callback=parse_text)
def approve_supplier(email: str) -> None:
    """Approve the supplier that joined as EMAIL for every portfolio."""
    supplier = get_supplier_by_email(email)
    supplier.approved = True
    commit_transaction()
    click.echo(f"Approved {supplier.name} for every portfolio.")


@command_group.command("withdraw")
@click.argument("email", callback=parse_text)
def withdraw_supplier(email: str) -> None:
    """Withdraw every approval of the supplier that joined as EMAIL. Its open orders continue."""
    supplier = get_supplier_by_email(email)
    withdraw_all_approvals(supplier, email)
    commit_transaction()
    click.echo(f"Withdrew every approval of {supplier.name}.")
