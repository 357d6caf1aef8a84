from datetime import date

import pytest

from fanlight.imports.columns import Column
from fanlight.properties.models import Nation
from fanlight.tenancies.models import RentPeriod
from tests.factories.imports import CLEAN_CSV, build_csv, plan_sheet

SHARER = {"Tenant name": "Ada Reed"}


def get_problems(content):
    return [(item.row_number, item.code) for item in plan_sheet(content).problems]


def get_tenancies(content):
    return [tenancy for home in plan_sheet(content).homes for tenancy in home.tenancies]


@pytest.mark.parametrize(
    ("change", "expected_code"),
    [
        ({"Deposit": "1500.01"}, "depositAboveCap"),
        ({"Last rent increase": "2024-01-01"}, "rentIncreaseOutsideTenancy"),
        ({"Postcode": "SY10 7AA"}, "nationRequired"),
        ({"Postcode": "JE2 3AB"}, "postcodeOutsideUk"),
        ({"Rent": "1.300"}, "amountAmbiguous"),
        ({"Rent": "0"}, "invalidAmount"),
        ({"Rent": ""}, "valueMissing"),
        ({"Rent": "300 pw"}, "rentPeriodConflict"),
        ({"Rent period": ""}, "rentPeriodMissing"),
        ({"Tenancy start": "April 2025"}, "invalidDate"),
        ({"Tenant name": "#REF!"}, "invalidText"),
        ({"Tenant email": "sam@"}, "invalidEmail"),
        ({"Landlord name": ""}, "landlordMissing"),
        ({"Move-out date": "2020-01-01"}, "endBeforeStart"),
    ],
)
def test_invalid_row_is_rejected_with_its_cause(change, expected_code):
    assert get_problems(build_csv(change)) == [(2, expected_code)]


@pytest.mark.parametrize(
    "change",
    [
        {"Tenant email": "ada@"},
        {"Postcode": "LS6"},
        {"Address line 1": ""},
        {"Address line 1": "", "Town": "", "Postcode": ""},
        {"Tenancy start": "31/02/2025"},
        {"Tenancy start": "2025-04-04"},
        {"Rent": "650"},
    ],
)
def test_joint_tenancy_is_rejected_whole(change):
    assert get_tenancies(build_csv({}, SHARER | change)) == []


def test_invalid_room_does_not_reject_another_room():
    content = build_csv({"Room": "1"}, {"Room": "2", "Tenancy start": "soon"})

    assert get_problems(content) == [(3, "invalidDate")]


def test_sharer_may_leave_the_terms_empty():
    (tenancy,) = get_tenancies(build_csv({}, SHARER | {"Rent": "", "Rent period": ""}))

    assert (tenancy.values[Column.RENT], len(tenancy.tenants)) == (130_000, 2)


def test_repeated_row_adds_one_tenant():
    assert len(get_tenancies(build_csv({}, {}))[0].tenants) == 1


def test_sharers_cannot_have_one_email():
    email = {"Tenant email": "reed@example.test"}

    assert (3, "duplicateTenantEmail") in get_problems(build_csv(email, SHARER | email))


def test_nation_column_resolves_a_border_postcode():
    plan = plan_sheet(build_csv({"Postcode": "SY10 7AA", "Nation": "Wales"}))

    assert plan.homes[0].values[Column.NATION] is Nation.WALES


def test_heading_of_the_rent_can_give_its_period():
    content = build_csv({"Rent period": ""}).replace(b"Rent,", b"Rent (pw),")

    assert get_tenancies(content)[0].values[Column.RENT_PERIOD] is RentPeriod.WEEKLY


def test_slashed_date_has_the_day_first():
    (tenancy,) = get_tenancies(build_csv({"Tenancy start": "03/04/2025"}))

    assert tenancy.values[Column.START_DATE] == date(2025, 4, 3)


def test_month_first_file_is_not_guessed():
    content = build_csv(
        {"Room": "1", "Tenancy start": "4/3/2025"}, {"Room": "2", "Tenancy start": "9/14/2026"}
    )

    assert get_problems(content) == [(2, "dateOrderAmbiguous"), (3, "dateOrderAmbiguous")]


def test_repeated_heading_is_not_guessed():
    assert get_problems(CLEAN_CSV.replace(b"Deposit", b"Rent")) == [(1, "columnAmbiguous")]


def test_foreign_code_page_is_not_misread():
    assert (2, "garbledText") in get_problems(CLEAN_CSV.decode().encode("cp1250"))


def test_landlord_without_an_email_is_not_guessed_among_namesakes():
    emails = ["one@example.test", "two@example.test", ""]
    rows = [
        {"Address line 1": f"{index} Hill Road", "Landlord email": email}
        for index, email in enumerate(emails)
    ]

    assert get_problems(build_csv(*rows)) == [(4, "landlordAmbiguous")]
