"""Money and dates as users read them, in PDFs, email and notifications."""

from datetime import date, datetime

from fanlight.core.clock import LONDON


def format_pence(amount_pence: int) -> str:
    pounds, pence = divmod(abs(amount_pence), 100)
    return f"{'-' if amount_pence < 0 else ''}£{pounds:,}.{pence:02}"


def format_date(calendar_date: date) -> str:
    return f"{calendar_date.day} {calendar_date:%B %Y}"


def format_instant(instant: datetime) -> str:
    london_time = instant.astimezone(LONDON)
    return f"{format_date(london_time)} at {london_time:%H:%M %Z}"
