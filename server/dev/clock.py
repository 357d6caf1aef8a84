"""A clock whose offset from the system time is shared by the API and the worker."""

from datetime import UTC, datetime, timedelta
from pathlib import Path
from uuid import uuid4


class MovableClock:
    def __init__(self, offset_path: Path) -> None:
        self.offset_path = offset_path

    def get_now(self) -> datetime:
        offset_seconds = float(self.offset_path.read_text()) if self.offset_path.exists() else 0
        return datetime.now(UTC) + timedelta(seconds=offset_seconds)

    def move_to(self, instant: datetime | None) -> None:
        """Make the clock run on from `instant`, or from the system time if it is None."""
        offset = instant - datetime.now(UTC) if instant else timedelta(0)
        self.offset_path.parent.mkdir(parents=True, exist_ok=True)
        temporary_path = self.offset_path.with_suffix(f".{uuid4()}")
        temporary_path.write_text(str(offset.total_seconds()))
        temporary_path.replace(self.offset_path)
