import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from fanlight.inspections.hazards import (
    LIKELIHOOD_DENOMINATORS,
    OUTCOME_SCALE,
    calculate_hazard_score,
    get_hazard_band,
    is_valid_outcome_spread,
)
from fanlight.inspections.models import InspectionItem
from fanlight.inspections.rules import is_undersized


def build_hazard(denominator, percentages):
    return {"likelihood_denominator": denominator, "outcome_percentages": percentages}


@pytest.mark.parametrize(
    ("denominator", "percentages", "expected_score", "expected_band"),
    [
        (200, [2, 10, 20, 68], 183.4, "medium"),
        (30, [2, 10, 20, 68], 1222.67, "high"),
        (20, [2, 10, 20, 68], 1834, "high"),
        (1, [0, 0, 0, 100], 1000, "high"),
        (10, [0, 0, 0, 100], 100, "medium"),
        (2, [0, 1, 10, 89], 2445, "high"),
        (1000, [0.1, 1, 10, 88.9], 5.89, "low"),
    ],
)
def test_hazard_inputs_give_the_expected_score_and_band(
    denominator, percentages, expected_score, expected_band
):
    hazard = build_hazard(denominator, percentages)

    assert round(float(calculate_hazard_score(hazard)), 2) == expected_score
    assert get_hazard_band(hazard) == expected_band


@pytest.mark.parametrize(
    "percentages", [[2, 10, 20, 67], [3, 10, 20, 67], [50, 30, 5.5, 14.5], [0, 0, 100], []]
)
def test_an_outcome_spread_off_the_scale_is_invalid(percentages):
    assert not is_valid_outcome_spread(percentages)


@settings(derandomize=True, max_examples=60)
@given(
    st.lists(st.sampled_from(OUTCOME_SCALE[:-2]), min_size=3, max_size=3),
    st.integers(0, 3),
    st.sampled_from(LIKELIHOOD_DENOMINATORS),
)
def test_any_outcome_can_take_the_remainder(percentages, likeliest_index, denominator):
    percentages.insert(likeliest_index, round(100 - sum(percentages), 1))

    assert is_valid_outcome_spread(percentages)
    score = calculate_hazard_score(build_hazard(denominator, percentages))
    assert 1000 <= score * denominator <= 1_000_000


@pytest.mark.parametrize(
    ("area", "occupier_count", "expected"),
    [(6.5, 1, True), (6.51, 1, False), (10.21, 2, True), (10.22, 2, False), (4, 0, False)],
)
def test_bedroom_minimum_depends_on_its_occupiers(area, occupier_count, expected):
    item = InspectionItem(area_square_metres=area, occupier_count=occupier_count)

    assert is_undersized(item) is expected
