"""A fake SMTP sink: records messages, and stalls or refuses on request."""

import asyncio
from email import message_from_bytes

from aiosmtpd import handlers

from dev.mail_server import extract_code


class SmtpSink(handlers.Message):
    def __init__(self):
        super().__init__()
        self.messages = []
        self.stalled_messages = []
        self.recipient_count = 0
        # How many of the next messages never get a reply.
        self.stall_count = 0
        # Replies to the next RCPT commands, such as "550 No such user".
        self.recipient_replies = []

    def get_latest_code(self):
        return extract_code(self.messages[-1])

    def handle_message(self, message):
        self.messages.append(message)

    # aiosmtpd finds its hooks by these names.
    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        self.recipient_count += 1
        if self.recipient_replies:
            return f"{self.recipient_replies.pop(0)} <{address}>"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if len(self.stalled_messages) < self.stall_count:
            self.stalled_messages.append(message_from_bytes(envelope.content))
            await asyncio.Event().wait()
        return await super().handle_DATA(server, session, envelope)
