"""A real SMTP server on a loopback port."""

from contextlib import contextmanager
from dataclasses import dataclass, field
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from tests.support.processes import find_free_port


@dataclass
class Mailbox:
    port: int
    messages: list = field(default_factory=list)
    refused_recipients: set = field(default_factory=set)

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if self.refused_recipients.intersection(envelope.rcpt_tos):
            return "550 Mailbox unavailable"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@contextmanager
def run_smtp_server(**server_options):
    mailbox = Mailbox(find_free_port())
    controller = Controller(
        mailbox, hostname="127.0.0.1", port=mailbox.port, ready_timeout=60, **server_options
    )
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()
