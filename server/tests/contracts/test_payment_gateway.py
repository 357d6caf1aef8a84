import os
from uuid import uuid4

import pytest

from fanlight.referencing.payment_gateway import Card, DeclineReason
from tests.fakes.payment_gateway import ACCEPTED_CARD_NUMBER, DECLINED_CARD_NUMBER

ACCEPTED_NUMBER = os.environ.get("CONTRACT_ACCEPTED_CARD_NUMBER", ACCEPTED_CARD_NUMBER)
DECLINED_NUMBER = os.environ.get("CONTRACT_DECLINED_CARD_NUMBER", DECLINED_CARD_NUMBER)


@pytest.fixture
def key():
    return f"{uuid4()}:1"


def charge_card(gateway, key, number):
    card = Card(number=number, expiry_month=12, expiry_year=2040, cvc="123")
    return gateway.charge(idempotency_key=key, amount_pence=2_500, card=card)


def test_accepted_card_is_charged(gateway, key):
    assert charge_card(gateway, key, ACCEPTED_NUMBER).decline_reason is None


def test_decline_is_a_result_with_a_reason(gateway, key):
    assert isinstance(charge_card(gateway, key, DECLINED_NUMBER).decline_reason, DeclineReason)


def test_repeated_key_returns_the_first_charge_whatever_the_card(gateway, key):
    first_charge = charge_card(gateway, key, ACCEPTED_NUMBER)

    assert charge_card(gateway, key, DECLINED_NUMBER) == first_charge


def test_another_key_makes_another_charge(gateway, key):
    first_charge = charge_card(gateway, key, ACCEPTED_NUMBER)

    assert charge_card(gateway, f"{uuid4()}:1", ACCEPTED_NUMBER).id != first_charge.id


@pytest.mark.parametrize("number", [ACCEPTED_NUMBER, DECLINED_NUMBER], ids=["paid", "declined"])
def test_charge_is_found_by_its_key_at_once(gateway, key, number):
    charge = charge_card(gateway, key, number)

    assert gateway.find_charge(key) == charge


def test_unused_key_finds_nothing(gateway, key):
    assert gateway.find_charge(key) is None


def test_refund_can_be_repeated_and_keeps_the_charge(gateway, key):
    charge = charge_card(gateway, key, ACCEPTED_NUMBER)

    gateway.refund(charge.id)
    gateway.refund(charge.id)

    assert gateway.find_charge(key) == charge
