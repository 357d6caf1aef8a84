"""A real SMTP server on loopback that a test can stop, restart and stall."""

import asyncio
import re

from aiosmtpd.controller import Controller

from dev.inbox import parse_message
from tests.faults.support.processes import TIMEOUT_SECONDS, find_free_port, wait_until


class SmtpServer:
    def __init__(self, **controller_options):
        self.port = find_free_port()
        self.controller_options = controller_options
        self.controller = None
        self.messages = []
        # A session that names this recipient stalls before its message is transferred.
        self.stalled_recipient = None
        self.stalled_session_count = 0

    def start(self):
        self.controller = Controller(
            self,
            hostname="127.0.0.1",
            port=self.port,
            server_hostname="localhost",
            ready_timeout=TIMEOUT_SECONDS,
            **self.controller_options,
        )
        self.controller.start()

    def stop(self):
        if self.controller is not None:
            self.controller.stop()
            self.controller = None

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        if address == self.stalled_recipient:
            self.stalled_session_count += 1
        while address == self.stalled_recipient:
            await asyncio.sleep(0.05)
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(parse_message(envelope.original_content))
        return "250 OK"

    def list_messages(self, recipient, subject_text=""):
        return [
            message
            for message in self.messages
            if message["to"] == recipient and subject_text in message["subject"]
        ]

    def wait_for_match(self, recipient, subject_text, pattern):
        """Return the first group of `pattern` in the text of the newest such message."""
        messages = wait_until(lambda: self.list_messages(recipient, subject_text))
        return re.search(pattern, messages[-1]["text"])[1]
