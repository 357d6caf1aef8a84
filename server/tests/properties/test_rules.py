import json
from datetime import date, timedelta

import pytest

from dev.settings import SERVER_DIRECTORY
from fanlight.properties.rules import get_certificate_status, is_uk_postcode, suggest_nation

TODAY = date(2027, 1, 10)
APP_DATA_DIRECTORY = SERVER_DIRECTORY.parent / "frontend" / "data"


@pytest.mark.parametrize(
    ("postcode", "expected_nation"),
    [
        ("LS6 2AB", "england"),
        ("GL1 1AA", "england"),
        ("G1 1AA", "scotland"),
        ("TD1 1AA", "scotland"),
        ("BT7 1NN", "northernIreland"),
        ("CH5 1AA", "wales"),
        ("CH45 1AA", "england"),
        ("SY1 1AA", "england"),
        ("SY16 1AA", "wales"),
        ("SY21 7AA", None),
        ("TD15 1AA", None),
    ],
)
def test_postcode_suggests_its_nation(postcode, expected_nation):
    assert suggest_nation(postcode) == expected_nation


def test_app_and_server_agree_on_the_region_of_every_district():
    regions = json.loads((APP_DATA_DIRECTORY / "postcodeNations.json").read_text())
    areas = [*json.loads((APP_DATA_DIRECTORY / "postTowns.json").read_text()), "GY", "IM", "JE"]

    for area in areas:
        for outward_code in (f"{area}{district}" for district in range(100)):
            postcode = f"{outward_code} 1AA"
            app_region = next(
                (
                    name
                    for name, codes in regions.items()
                    if {area, outward_code} & {*codes.split()}
                ),
                "england",
            )
            region = suggest_nation(postcode) if is_uk_postcode(postcode) else "outsideUk"
            assert app_region == (region or "border"), postcode


@pytest.mark.parametrize(
    ("days_until_expiry", "expected_status"),
    [(-1, "expired"), (0, "dueSoon"), (60, "dueSoon"), (61, "inDate")],
)
def test_certificate_status_follows_its_expiry(days_until_expiry, expected_status):
    assert get_certificate_status(TODAY + timedelta(days_until_expiry), TODAY) == expected_status


def test_certificate_without_a_date_is_missing():
    assert get_certificate_status(None, TODAY) == "missing"


def test_expired_certificate_that_is_not_required_is_not_applicable():
    assert get_certificate_status(date(2020, 1, 1), TODAY, is_required=False) == "notApplicable"
