"""Moves the clock back while demo records are created, so that they have a history."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta

from dev.stand_ins import clock


@contextmanager
def backdate_records(age: timedelta) -> Iterator[None]:
    """Run the block with the clock set `age` before the system time."""
    clock.move_to(datetime.now(UTC) - age)
    try:
        yield
    finally:
        clock.move_to(None)
