from tests.factories.referencing import build_reference_body
from tests.fakes.payment_gateway import ACCEPTED_CARD_NUMBER, build_card_body
from tests.support.client import run_jobs


def send_payment(client, reference_path, number=ACCEPTED_CARD_NUMBER, **options):
    return client.post(f"{reference_path}/pay", {"card": build_card_body(number)}, **options)


def order_paid_reference(client, **values):
    """Order and pay, run the submission job once, and return the reference's path."""
    path = f"/references/{client.post('/references', build_reference_body(**values)).json['id']}"
    send_payment(client, path)
    run_jobs()
    return path


def run_jobs_after(clock, **duration):
    clock.advance(**duration)
    run_jobs()


def get_statuses(client, reference_path):
    reference = client.get(reference_path).json
    return reference["status"], reference["paymentStatus"]
