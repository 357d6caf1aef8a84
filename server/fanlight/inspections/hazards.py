"""Scoring under the Housing Health and Safety Rating System."""

from collections.abc import Mapping, Sequence
from enum import StrEnum
from fractions import Fraction
from typing import Any

LIKELIHOOD_DENOMINATORS = (1, 2, 3, 5, 10, 20, 30, 50, 100, 200, 300, 500, 1000, 2000, 3000, 5000)
OUTCOME_SCALE = (0, 0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 30, 50)
OUTCOME_WEIGHTS = {"extreme": 10_000, "severe": 1000, "serious": 300, "moderate": 10}


class HazardBand(StrEnum):
    HIGH = "high"
    MEDIUM = "medium"
    LOW = "low"


def convert_to_fractions(percentages: Sequence[float]) -> list[Fraction]:
    """Return the decimal values that `percentages` print as, so that 0.1 is exactly one tenth."""
    return [Fraction(str(percentage)) for percentage in percentages]


def is_valid_outcome_spread(percentages: Sequence[float]) -> bool:
    """Return whether three outcomes are on the scale and the likeliest takes the remainder."""
    return (
        len(percentages) == len(OUTCOME_WEIGHTS)
        and sum(convert_to_fractions(percentages)) == 100
        and all(percentage in OUTCOME_SCALE for percentage in sorted(percentages)[:-1])
    )


def calculate_hazard_score(hazard: Mapping[str, Any]) -> Fraction:
    percentages = convert_to_fractions(hazard["outcome_percentages"])
    pairs = zip(OUTCOME_WEIGHTS.values(), percentages, strict=True)
    weighted_sum = sum(weight * percentage for weight, percentage in pairs)
    return Fraction(weighted_sum, hazard["likelihood_denominator"])


def get_hazard_band(hazard: Mapping[str, Any]) -> HazardBand:
    """Return the band of the unrounded score."""
    score = calculate_hazard_score(hazard)
    if score >= 1000:
        return HazardBand.HIGH
    return HazardBand.MEDIUM if score >= 100 else HazardBand.LOW
