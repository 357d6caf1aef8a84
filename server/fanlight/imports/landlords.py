"""Finds the landlord that a row names, among those of the portfolio and of the sheet."""

from collections import defaultdict
from collections.abc import Iterable

from fanlight.imports.columns import Column
from fanlight.imports.records import Landlord, normalize_words
from fanlight.imports.rows import ParsedRow


class LandlordIndex:
    """A name and an email together identify a landlord, since owners may share either."""

    def __init__(self, existing_landlords: Iterable[Landlord], rows: Iterable[ParsedRow]) -> None:
        self.landlords: dict[tuple[str | None, str | None], list[Landlord]] = defaultdict(list)
        for landlord in existing_landlords:
            self._add_landlord(landlord)
        # Complete identities are indexed first, so that the order of the rows has no effect.
        for row in rows:
            name, email = (
                row.values.get(Column.LANDLORD_NAME),
                row.values.get(Column.LANDLORD_EMAIL),
            )
            if name and email:
                self.resolve_landlords(name, email)

    def resolve_landlords(self, name: str | None, email: str | None) -> list[Landlord]:
        """Return the landlords who have `name` and `email`, or a new one if nobody has."""
        if name is None and email is None:
            return []
        key = (name and normalize_words(name), email)
        if key not in self.landlords:
            self._add_landlord(Landlord(name or email or "", email))
        matches = self.landlords[key]
        return [item for item in matches if item.email is None] or matches

    def _add_landlord(self, landlord: Landlord) -> None:
        name, email = normalize_words(landlord.name), landlord.email
        if any(item.email == email for item in self.landlords[name, email]):
            return
        for key in {(name, email), (name, None), (None, email)} - {(None, None)}:
            self.landlords[key].append(landlord)
