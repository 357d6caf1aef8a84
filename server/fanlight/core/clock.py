"""The injected clock. No other module reads the system time."""

from datetime import UTC, date, datetime
from typing import Protocol
from zoneinfo import ZoneInfo

from flask import current_app

LONDON = ZoneInfo("Europe/London")


class Clock(Protocol):
    def get_now(self) -> datetime: ...


class SystemClock:
    def get_now(self) -> datetime:
        return datetime.now(UTC)


def get_now() -> datetime:
    """Return the current instant in UTC."""
    clock: Clock = current_app.extensions["clock"]
    return clock.get_now()


def get_today() -> date:
    """Return the current calendar date in Europe/London."""
    return get_now().astimezone(LONDON).date()
