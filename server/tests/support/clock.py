from datetime import UTC, date, datetime, time, timedelta


class ManualClock:
    """Advances a microsecond at each reading, so that creation times are distinct and ordered."""

    def __init__(self, now):
        self.now = now

    def get_now(self):
        self.now += timedelta(microseconds=1)
        return self.now

    def move_to(self, instant):
        self.now = instant

    def move_to_date(self, iso_date):
        self.now = datetime.combine(date.fromisoformat(iso_date), time(12), UTC)

    def advance(self, **duration):
        self.now += timedelta(**duration)
