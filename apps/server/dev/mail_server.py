"""An SMTP server on loopback that prints sign-in codes in place of delivering them."""

import re
from collections.abc import Iterator
from contextlib import contextmanager
from email.message import Message
from typing import Any

from aiosmtpd import handlers
from aiosmtpd.controller import Controller

from dev.api_process import STARTUP_TIMEOUT_SECONDS, find_free_port

LOOPBACK_ADDRESS = "127.0.0.1"


class ConsoleMailbox(handlers.Message):
    def __init__(self) -> None:
        super().__init__()
        self.latest_code_by_email: dict[str, str] = {}

    def handle_message(self, message: Message) -> None:
        email, code = message["To"], extract_code(message)
        self.latest_code_by_email[email] = code
        print(f"\nSign-in code for {email}: {code}\n", flush=True)


def extract_code(message: Message) -> str:
    [code] = re.findall(r"\b\d{6}\b", message["Subject"])
    return str(code)


@contextmanager
def run_mail_server(
    handler: handlers.Message, controller_options: dict[str, Any] | None = None
) -> Iterator[int]:
    """Serve SMTP from a background thread, and yield its port."""
    port = find_free_port()
    controller = Controller(
        handler,
        LOOPBACK_ADDRESS,
        port,
        server_hostname="localhost",
        ready_timeout=STARTUP_TIMEOUT_SECONDS,
        **(controller_options or {}),
    )
    controller.start()
    try:
        yield port
    finally:
        controller.stop()
