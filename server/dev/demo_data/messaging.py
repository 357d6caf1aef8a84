"""Conversations of the last few days."""

from datetime import timedelta

from sqlalchemy import update

from dev.demo_data.portfolio import DemoPortfolio
from fanlight.core.clock import get_now
from fanlight.core.database import commit_transaction, db
from fanlight.messaging.models import Message, Thread
from fanlight.notifications.models import Notification

# Each line is the sender, the message's age in minutes and its text.
Conversation = list[tuple[str, int, str]]

TENANCY_CONVERSATIONS: dict[str, Conversation] = {
    "bishop": [
        ("hannah", 8700, "Could I put up two shelves in the second bedroom?"),
        ("priya", 8580, "David is happy with that, as long as you fill the holes when you leave."),
    ],
    "wharf": [
        ("owen", 3050, "The fob for the bike store has stopped working. Who do I ask?"),
        ("tom", 2990, "I've ordered a new one from the block manager. It will be here on Friday."),
    ],
    "queen": [
        ("zoe", 190, "I'm away from the 18th for three weeks. Shall I leave the heating on?")
    ],
    "albion": [
        ("sian", 1590, "Hello, we've lost one of the back door keys. Can we get another cut?"),
        ("priya", 1560, "Of course. We keep a spare, so we'll have one cut for you today."),
        ("lukasz", 1535, "Thank you. I can call in after work tomorrow."),
        ("tom", 48, "Your key is ready at the Otley Road office. We're open until 6."),
        ("lukasz", 31, "Great, I'll be there at about half past five."),
        ("tom", 26, "See you then. Please bring some photo ID."),
    ],
}
PROPERTY_CONVERSATIONS: dict[str, Conversation] = {
    "albion": [
        ("priya", 1700, "The gutters are due a clear-out. We've been quoted £85. Shall we book?"),
        ("margaret", 420, "Yes please, and ask them to look at the loose ridge tile too."),
    ],
}


def seed_feature(portfolio: DemoPortfolio) -> None:
    for key, conversation in TENANCY_CONVERSATIONS.items():
        seed_conversation(portfolio, portfolio.tenancy_ids[key], conversation)
    for key, conversation in PROPERTY_CONVERSATIONS.items():
        seed_conversation(portfolio, portfolio.property_ids[key], conversation)


def seed_conversation(portfolio: DemoPortfolio, thread_id: str, conversation: Conversation) -> None:
    for sender, age_minutes, body in conversation:
        client = portfolio.clients[sender]
        message = client.post(f"/threads/{thread_id}/messages", body=body)
        client.post(f"/threads/{thread_id}/read", messageId=message["id"])
        with portfolio.app.app_context():
            sent_at = get_now() - timedelta(minutes=age_minutes)
            for statement in (
                update(Message).filter_by(id=message["id"]).values(created_at=sent_at),
                update(Thread).filter_by(id=thread_id).values(last_activity_at=sent_at),
                update(Notification)
                .filter_by(path=f"/threads/{thread_id}")
                .values(created_at=sent_at),
            ):
                db.session.execute(statement)
            commit_transaction()
