"""UK postal addresses."""

import re
from collections.abc import Mapping
from typing import Any

POSTCODE_PATTERN = re.compile(r"([A-Z]{1,2}[0-9][A-Z0-9]?)([0-9][A-Z]{2})")
ADDRESS_FIELD_NAMES = ("address1", "address2", "town", "postcode")


def normalize_postcode(text: str) -> str | None:
    """Return `text` in upper case with one space, or None if it is not a full postcode."""
    match = POSTCODE_PATTERN.fullmatch("".join(text.split()).upper())
    return f"{match[1]} {match[2]}" if match else None


def format_address(address: Mapping[str, Any]) -> str:
    return ", ".join(address[name] for name in ADDRESS_FIELD_NAMES if address.get(name))
