"""Finds a person's name, email addresses and phone numbers in free text."""

import re
from collections.abc import Iterable
from typing import Any

ERASED_TEXT = "[erased]"
MIN_PHONE_DIGIT_COUNT = 7
NO_MATCH = "(?!)"
PHONE_SEPARATOR = r"[\s().-]*"


def build_name_pattern(name: str) -> str:
    """Match the words of `name` with any separator, as in `sam_reed.pdf`.

    A one-word name such as May is also an ordinary word, so it matches only as the whole text.
    """
    words = re.findall(r"[^\W_]+", name)
    if len(words) < 2:
        return rf"\A{re.escape(name)}\Z"
    return r"(?<![^\W_])" + r"[\W_]{0,3}".join(words) + r"(?![^\W_])"


def build_email_pattern(email: str) -> str:
    return rf"(?<![\w.+-]){re.escape(email)}(?![\w-]|\.\w)"


def build_phone_pattern(phone: str) -> str:
    """Match `phone` with any spacing, in national or international form."""
    digits = re.sub(r"\A(?:00)?(?:44)?0?", "", re.sub(r"\D", "", phone))
    if len(digits) < MIN_PHONE_DIGIT_COUNT:
        return rf"\A{re.escape(phone)}\Z"
    prefix = rf"(?:(?:\+|00)?44{PHONE_SEPARATOR})?(?:0{PHONE_SEPARATOR})?\+?"
    return rf"(?<!\d){prefix}{PHONE_SEPARATOR.join(digits)}(?!\d)"


def compile_alternatives(patterns: Iterable[str]) -> re.Pattern[str]:
    alternatives = sorted(patterns, key=len, reverse=True)
    return re.compile("|".join(alternatives) or NO_MATCH, re.IGNORECASE)


class Redactor:
    def __init__(
        self, pseudonym: str, names: Iterable[str], emails: Iterable[str], phones: Iterable[str]
    ) -> None:
        self.pseudonym = pseudonym
        self.name_pattern = compile_alternatives(map(build_name_pattern, names))
        self.details_pattern = compile_alternatives(
            [*map(build_email_pattern, emails), *map(build_phone_pattern, phones)]
        )

    def has_match(self, text: str) -> bool:
        return bool(self.details_pattern.search(text) or self.name_pattern.search(text))

    def redact_text(self, text: str) -> str:
        # Details go first, because an email address often contains the name.
        return self.name_pattern.sub(self.pseudonym, self.details_pattern.sub(ERASED_TEXT, text))

    def redact_value(self, value: Any) -> Any:
        """Return a copy of the JSON `value` with every string redacted, except object keys."""
        if isinstance(value, dict):
            return {key: self.redact_value(item) for key, item in value.items()}
        if isinstance(value, list):
            return [self.redact_value(item) for item in value]
        return self.redact_text(value) if isinstance(value, str) else value
