"""Background writers, which record what the API has acknowledged."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Event

from tests.factories.referencing import build_reference_body
from tests.fakes.payment_gateway import build_card_body
from tests.faults.support import records
from tests.faults.support.processes import wait_until

MAX_ROUND_COUNT = 1000
ROUND_DELAY_SECONDS = 0.5


class Writer:
    """Orders a reference, pays for it and sends a message, round after round."""

    def __init__(self, deployment):
        self.deployment = deployment
        self.let = records.create_let(deployment)
        self.message_bodies = []
        self.payment_paths = []

    def write_until(self, stop_event):
        landlord, tenant = self.let.landlord, self.let.tenant
        for index in range(MAX_ROUND_COUNT):
            reference = landlord.post_until_acknowledged("/references", build_reference_body())
            payment_path = f"/references/{reference['id']}/pay"
            landlord.post_until_acknowledged(payment_path, {"card": build_card_body()})
            self.payment_paths.append(payment_path)
            body = f"Message {index}"
            tenant.post_until_acknowledged(self.let.messages_path, {"body": body})
            self.message_bodies.append(body)
            if stop_event.wait(ROUND_DELAY_SECONDS):
                return

    def wait_for_rounds(self, round_count=3):
        expected_count = len(self.message_bodies) + round_count
        wait_until(lambda: self.future.done() or len(self.message_bodies) >= expected_count)

    def assert_each_write_took_effect_once(self):
        references = self.let.landlord.list_items("/references")
        charge_counts = {
            len(records.list_charges(self.deployment, path)) for path in self.payment_paths
        }
        assert records.list_message_bodies(self.let) == self.message_bodies
        assert [item["paymentStatus"] for item in references] == ["paid"] * len(self.payment_paths)
        assert charge_counts == {1}


@contextmanager
def run_writers(deployment, writer_count=4):
    """Yield running writers. On exit they finish their round, and any failure of one is raised."""
    writers, stop_event = [Writer(deployment) for _ in range(writer_count)], Event()
    with ThreadPoolExecutor(writer_count) as executor:
        for writer in writers:
            writer.future = executor.submit(writer.write_until, stop_event)
        try:
            yield writers
        finally:
            stop_event.set()
        for writer in writers:
            writer.future.result()


def wait_for_progress(writers):
    for writer in writers:
        writer.wait_for_rounds()
