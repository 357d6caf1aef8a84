"""Emails that carry a secret. Each job generates its secret, so no row holds one in clear."""

from uuid import UUID

from fanlight.accounts.invites import get_invite_status
from fanlight.accounts.models import Invite, InviteStatus, SignInCode
from fanlight.accounts.queries import get_inviter_name
from fanlight.accounts.sign_in_codes import generate_code
from fanlight.accounts.tokens import generate_token, hash_token
from fanlight.core.access import Role
from fanlight.core.clock import get_now
from fanlight.core.database import commit_transaction, db
from fanlight.core.jobs import register_job
from fanlight.core.mail import MailContent, send_mail

INVITE_PURPOSES = {
    Role.AGENT_ADMIN: "join their team as an admin",
    Role.AGENT_STAFF: "join their team",
    Role.LANDLORD: "follow your properties, tenancies and repairs",
    Role.TENANT: "sign documents, report repairs and send messages about your home",
    Role.SUPPLIER: "receive their orders as an approved supplier",
}


@register_job("accounts.send_sign_in_code")
def send_sign_in_code(sign_in_code_id: UUID) -> None:
    sign_in_code = db.session.get(SignInCode, sign_in_code_id)
    if sign_in_code is None or sign_in_code.used_at or sign_in_code.expires_at <= get_now():
        return
    digits = generate_code(sign_in_code)
    # The hash must be stored before the recipient can present the code.
    commit_transaction()
    content = MailContent(
        subject="Your Fanlight sign-in code",
        code=digits,
        paragraphs=[
            "Enter this code in the app. It works once, for 10 minutes.",
            "If you didn't ask for it, you can ignore this email.",
        ],
    )
    send_mail(sign_in_code.email, content)


@register_job("accounts.send_invite")
def send_invite(invite_id: UUID) -> None:
    invite = db.session.get(Invite, invite_id)
    if invite is None or get_invite_status(invite) != InviteStatus.PENDING:
        return
    token = generate_token()
    invite.token_hash = hash_token(token)
    inviter_name = get_inviter_name(invite)
    # The hash must be stored before the recipient can present the token.
    commit_transaction()
    home = f" at {invite.property_address}" if invite.property_address else ""
    content = MailContent(
        subject=f"{inviter_name} has invited you to Fanlight",
        paragraphs=[
            f"{inviter_name} has invited you to {INVITE_PURPOSES[invite.role]}{home}.",
            "Open this email on your phone. The link works once, for 7 days.",
        ],
        action_label="Accept the invite",
        action_path=f"/invites/{token}",
    )
    send_mail(invite.email, content)
