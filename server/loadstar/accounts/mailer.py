"""Delivery of sign-in codes by email."""

import logging
from datetime import timedelta
from email.headerregistry import AddressHeader
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid
from typing import Protocol

import aiosmtplib

from loadstar.accounts.codes import CODE_LIFETIME
from loadstar.core.clock import Clock
from loadstar.core.errors import ServiceUnavailableError
from loadstar.core.settings import SmtpSettings

logger = logging.getLogger(__name__)


class MailDeliveryError(ServiceUnavailableError):
    code = "mail_unavailable"

    def __init__(self) -> None:
        super().__init__("We couldn’t send your code. Check the address and try again shortly.")


class Mailer(Protocol):
    async def send_sign_in_code(self, email: str, code: str) -> None:
        """Send `code` to `email`, or raise `MailDeliveryError`."""


class SmtpMailer:
    def __init__(self, settings: SmtpSettings, clock: Clock) -> None:
        self._settings = settings
        self._clock = clock

    async def send_sign_in_code(self, email: str, code: str) -> None:
        settings = self._settings
        try:
            await aiosmtplib.send(
                self._create_message(email, code),
                recipients=[email],
                hostname=settings.host,
                port=settings.port,
                username=settings.username,
                password=settings.password.get_secret_value() if settings.password else None,
                use_tls=settings.security == "tls",
                # True makes STARTTLS mandatory. The default, None, falls back to plain text.
                start_tls=settings.security == "starttls",
                cert_bundle=settings.ca_file,
                timeout=settings.timeout_seconds,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.error(
                "SMTP delivery via %s:%d failed", settings.host, settings.port, exc_info=error
            )
            raise MailDeliveryError from error

    def _create_message(self, email: str, code: str) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._settings.sender
        message["To"] = email
        message["Subject"] = f"{code} is your Loadstar code"
        message["Date"] = format_datetime(self._clock.now())
        sender: AddressHeader = message["From"]
        message["Message-ID"] = make_msgid(domain=sender.addresses[0].domain)
        message.set_content(
            f"Your Loadstar sign-in code is {code}.\n\n"
            f"It works once and expires in {CODE_LIFETIME // timedelta(minutes=1)} minutes.\n"
            "If you didn't ask for it, you can ignore this email.\n"
        )
        return message
