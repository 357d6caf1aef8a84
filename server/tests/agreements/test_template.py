from dataclasses import replace
from datetime import date
from uuid import uuid4

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from fanlight.agreements.pdf import render_agreement_pdf
from fanlight.agreements.template import build_sections
from fanlight.agreements.template.payments import describe_rent_day
from fanlight.agreements.terms import Bill, BillCharge, BillType, Options, Tenant, Terms
from fanlight.agreements.terms_schemas import TERMS_SNAPSHOT_SCHEMA
from fanlight.core.pdf import Branding
from fanlight.tenancies.models import RentPeriod
from tests.support.pdf import extract_pdf_pages

TERMS = Terms(
    landlord_id=uuid4(),
    landlord_name="A & B <Lettings>",
    tenants=[
        Tenant(contact_id=uuid4(), name="Łukasz Żak", email="lukasz@example.test"),
        Tenant(contact_id=uuid4(), name="Siân Ŵyn", email="sian@example.test"),
    ],
    agency_name=None,
    service_address="2 The Grove, Ilkley, LS29 9EG",
    property_address="14 Albion Terrace, Leeds, LS6 2AB",
    room_name=None,
    has_gas=True,
    start_date=date(2027, 3, 1),
    period_start_date=date(2027, 3, 1),
    rent_pence=102_410,
    rent_period=RentPeriod.MONTHLY,
    deposit_pence=118_165,
    options=Options(joint_landlord_names=["Ștefan Pop"]),
)


def get_wording(**changes):
    sections = build_sections(replace(TERMS, **changes))
    return " ".join(clause for section in sections for clause in section.clauses)


@pytest.fixture(scope="module")
def pdf_text():
    return " ".join(
        extract_pdf_pages(render_agreement_pdf(TERMS, build_sections(TERMS), Branding()))
    )


@pytest.mark.parametrize(
    "expected_text",
    [
        "A & B <Lettings>",
        "Ștefan Pop",
        "2 The Grove, Ilkley, LS29 9EG",
        "Łukasz Żak",
        "Siân Ŵyn",
        "14 Albion Terrace, Leeds, LS6 2AB",
        "first entitled to possession on 1 March 2027",
        "£1,024.10 a month, due on the 1st of each month",
        "section 13 of the Housing Act 1988",
        "No bills are included in the rent",
        "The deposit is £1,181.65",
        "at least two months' notice",
        "by the execution of that order",
        "grounds determine the minimum period of notice",
        "section 9A of the Landlord and Tenant Act 1985",
        "section 11 of the Landlord and Tenant Act 1985",
        "Electrical Safety Standards",
        "Gas Safety (Installation and Use) Regulations 1998",
        "section 190 of the Equality Act 2010",
        "You may keep a pet",
        "not let as supported accommodation",
        "emailed to you is served on the day it is sent",
    ],
)
def test_pdf_holds_each_item_of_the_written_statement(pdf_text, expected_text):
    assert expected_text in pdf_text


def test_home_without_gas_has_no_gas_safety_duties():
    assert "Gas Safe" not in get_wording(has_gas=False)


def test_agreement_states_that_there_is_no_deposit():
    assert "No deposit is payable" in get_wording(deposit_pence=0)


def test_supported_accommodation_states_its_reason():
    wording = get_wording(options=Options(support_description="A charity gives daily support."))

    assert "for this reason: A charity gives daily support." in wording


@pytest.mark.parametrize(
    ("charge", "amount_pence", "expected_text"),
    [
        (BillCharge.INCLUDED, None, "Electricity: included in the rent"),
        (BillCharge.ADDITIONAL, 4500, "on top of the rent, at £45.00 a month"),
        (BillCharge.ADDITIONAL, None, "We will tell you each amount in writing"),
    ],
)
def test_bill_states_how_it_is_charged(charge, amount_pence, expected_text):
    bill = Bill(type=BillType.ELECTRICITY, charge=charge, amount_pence=amount_pence)

    assert expected_text in get_wording(options=Options(bills=[bill]))


@pytest.mark.parametrize(
    ("rent_period", "day", "expected_text"),
    [
        (RentPeriod.WEEKLY, 1, "every Monday"),
        (RentPeriod.MONTHLY, 11, "on the 11th of each month"),
        (RentPeriod.MONTHLY, 22, "on the 22nd of each month"),
        (RentPeriod.MONTHLY, 31, "on the 31st of each month, or the last day of a shorter month"),
    ],
)
def test_rent_day_follows_the_period_start(rent_period, day, expected_text):
    terms = replace(TERMS, rent_period=rent_period, period_start_date=date(2027, 3, day))

    assert describe_rent_day(terms) == expected_text


def test_pseudonym_in_the_terms_removes_the_name_from_the_pdf():
    pseudonymised = replace(TERMS.tenants[0], name="Former tenant 1", email=None)
    terms = replace(TERMS, tenants=[pseudonymised, TERMS.tenants[1]])

    text = " ".join(
        extract_pdf_pages(render_agreement_pdf(terms, build_sections(TERMS), Branding()))
    )

    assert "Former tenant 1" in text
    assert "ukasz" not in text


@settings(max_examples=50)
@given(
    start_date=st.dates(date(2000, 1, 1), date(2100, 1, 1)),
    rent_pence=st.integers(1, 10**8),
    rent_period=st.sampled_from(RentPeriod),
    bill_types=st.lists(st.sampled_from(BillType), unique=True),
    room_name=st.none() | st.text(min_size=1),
)
def test_snapshot_round_trips(bill_types, **changes):
    bills = [Bill(type=bill_type, charge=BillCharge.INCLUDED) for bill_type in bill_types]
    terms = replace(TERMS, options=Options(bills=bills), **changes)

    assert TERMS_SNAPSHOT_SCHEMA.load(TERMS_SNAPSHOT_SCHEMA.dump(terms)) == terms
