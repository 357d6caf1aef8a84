import logging
from functools import partial

import pytest
from sqlalchemy import text

from fanlight.core.database import db
from fanlight.referencing.payment_gateway import GatewayUnavailableError
from tests.fakes.payment_gateway import ACCEPTED_CARD_NUMBER, DECLINED_CARD_NUMBER, build_card_body
from tests.referencing.support import get_statuses, run_jobs_after, send_payment
from tests.support.client import get_error, run_concurrently, run_jobs


@pytest.fixture
def interrupt_payment(client, gateway, reference_path, monkeypatch):
    """Return a function that pays, and raises `error` once the gateway has recorded the attempt."""
    charge = gateway.charge

    def send_interrupted_payment(error, number=ACCEPTED_CARD_NUMBER):
        def charge_and_raise(**arguments):
            charge(**arguments)
            raise error

        with monkeypatch.context() as patch:
            patch.setattr(gateway, "charge", charge_and_raise)
            patch.setitem(client.app.config, "PROPAGATE_EXCEPTIONS", False)
            return send_payment(client, reference_path, number)

    return send_interrupted_payment


def test_payment_submits_the_reference(client, reference_path, gateway, provider):
    reference = send_payment(client, reference_path).json
    run_jobs()

    assert (reference["status"], reference["paymentStatus"]) == ("submitted", "paid")
    assert [(item["id"], item["amountPence"]) for item in gateway.list_charges()] == [
        (reference["paymentId"], 2_500)
    ]
    assert [item["referenceId"] for item in provider.submissions.list_items()] == [reference["id"]]


def test_declined_card_sends_nothing(client, reference_path, gateway, provider, clock):
    response = send_payment(client, reference_path, DECLINED_CARD_NUMBER)
    run_jobs_after(clock, hours=1)

    assert get_error(response) == (402, "cardDeclined")
    assert get_statuses(client, reference_path) == ("awaitingPayment", "failed")
    assert gateway.list_charges() == provider.submissions.list_items() == []


def test_declined_payment_can_be_retried_with_another_card(client, reference_path):
    send_payment(client, reference_path, DECLINED_CARD_NUMBER)

    assert send_payment(client, reference_path).json["status"] == "submitted"


def test_expired_card_is_declined_with_its_reason(client, reference_path):
    response = client.post(f"{reference_path}/pay", {"card": build_card_body(expiryYear=2026)})

    assert response.json["error"]["details"] == {"reason": "expiredCard"}


def test_concurrent_payments_charge_once(client, reference_path, gateway, provider):
    responses = run_concurrently(*[partial(send_payment, client, reference_path)] * 4)
    run_jobs()

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]
    assert len(gateway.list_charges()) == len(provider.submissions.list_items()) == 1


def test_concurrent_payments_with_one_key_get_one_reply(client, reference_path):
    send = partial(send_payment, client, reference_path, headers={"Idempotency-Key": "key-1"})

    responses = run_concurrently(*[send] * 4)

    assert {(response.status_code, response.text) for response in responses} == {
        (200, responses[0].text)
    }


@pytest.mark.parametrize("error", [RuntimeError("crash"), GatewayUnavailableError("timeout")])
def test_retry_with_another_card_finds_the_lost_charge(
    client, reference_path, gateway, interrupt_payment, error
):
    assert interrupt_payment(error).status_code >= 500

    response = send_payment(client, reference_path, DECLINED_CARD_NUMBER)

    assert [item["id"] for item in gateway.list_charges()] == [response.json["paymentId"]]


def test_lost_decline_does_not_block_another_card(client, reference_path, interrupt_payment):
    interrupt_payment(RuntimeError("crash"), DECLINED_CARD_NUMBER)

    assert send_payment(client, reference_path).json["paymentStatus"] == "paid"


def test_charge_lost_after_a_lost_decline_is_not_repeated(
    client, reference_path, gateway, interrupt_payment
):
    interrupt_payment(RuntimeError("crash"), DECLINED_CARD_NUMBER)
    interrupt_payment(RuntimeError("crash"))

    send_payment(client, reference_path)

    assert len(gateway.list_charges()) == 1


def test_lost_charge_is_submitted_without_a_retry(
    client, reference_path, provider, clock, interrupt_payment
):
    interrupt_payment(RuntimeError("crash"))

    run_jobs_after(clock, minutes=1)

    assert get_statuses(client, reference_path) == ("submitted", "paid")
    assert len(provider.submissions.list_items()) == 1


def test_reference_with_a_lost_charge_cannot_be_deleted(client, reference_path, interrupt_payment):
    interrupt_payment(RuntimeError("crash"))

    assert get_error(client.delete(reference_path)) == (409, "referenceAlreadyPaid")
    assert get_statuses(client, reference_path) == ("submitted", "paid")


def test_nothing_is_charged_without_a_provider(app, client, reference_path, gateway):
    app.extensions["referencing_provider"] = None

    assert get_error(send_payment(client, reference_path)) == (503, "referencingUnavailable")
    assert gateway.list_charges() == []


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("number", "4242424242424241"),
        ("number", "٤٢٤٢٤٢٤٢٤٢٤٢٤٢٤٢"),
        ("number", 4242424242424242),
        ("expiryMonth", 7777),
        ("expiryYear", 7777),
        ("cvc", "98765"),
    ],
)
def test_invalid_card_is_refused_without_being_quoted(client, reference_path, name, value):
    response = client.post(f"{reference_path}/pay", {"card": build_card_body(**{name: value})})

    assert list(response.json["error"]["details"]["fields"]["card"]) == [name]
    assert str(value) not in str(response.json)


def test_card_number_may_have_spaces(client, reference_path):
    assert send_payment(client, reference_path, "4242 4242 4242 4242").status_code == 200


def test_card_numbers_reach_no_table_log_or_file(client, reference_path, caplog, tmp_path):
    caplog.set_level(logging.DEBUG)
    numbers = [DECLINED_CARD_NUMBER, ACCEPTED_CARD_NUMBER]
    for index, number in enumerate(numbers):
        send_payment(client, reference_path, number, headers={"Idempotency-Key": f"key-{index}"})

    rows = [db.session.execute(text(f"TABLE {name}")).all() for name in db.metadata.tables]
    files = [path.read_text() for path in tmp_path.rglob("*.json")]
    stored_text = f"{[[tuple(row) for row in table] for table in rows]}{files}{caplog.text}"

    assert "cardDeclined" in stored_text
    assert [number for number in numbers if number in stored_text] == []
