"""Tests of `SmtpMailer` against a real SMTP server on loopback."""

import asyncio
import re
import socket
import ssl
from contextlib import ExitStack
from email import message_from_bytes, policy

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from fastapi.testclient import TestClient

from loadstar.accounts.mailer import MailDeliveryError, SmtpMailer
from loadstar.app import Services, create_app
from loadstar.core.settings import SmtpSettings
from tests.accounts.helpers import EMAIL, request_code, submit_code

HOST = "127.0.0.1"


class Inbox:
    """An aiosmtpd handler that keeps every message."""

    def __init__(self):
        self.envelopes = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd sets the name)
        self.envelopes.append(envelope)
        return "250 OK"

    def get_latest_message(self):
        return message_from_bytes(self.envelopes[-1].content, policy=policy.default)


@pytest.fixture
def inbox():
    return Inbox()


@pytest.fixture
def port():
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


@pytest.fixture
def start_smtp_server(inbox, port):
    with ExitStack() as exit_stack:

        def start(**options):
            controller = Controller(inbox, hostname=HOST, port=port, ready_timeout=30, **options)
            controller.start()
            exit_stack.callback(controller.stop)

        yield start


@pytest.fixture
def create_mailer(port, clock):
    def create(**options):
        sender = "Loadstar <sign-in@example.com>"
        settings = SmtpSettings(_env_file=None, host=HOST, port=port, sender=sender, **options)
        return SmtpMailer(settings, clock)

    return create


@pytest.fixture(scope="module")
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def ca_file(certificate_authority):
    with certificate_authority.cert_pem.tempfile() as path:
        yield path


@pytest.fixture
def tls_context(certificate_authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert(HOST).configure_cert(context)
    return context


def send_code(mailer):
    asyncio.run(mailer.send_sign_in_code(EMAIL, "012345"))


def test_message_states_code_and_lifetime(start_smtp_server, create_mailer, inbox):
    start_smtp_server()

    send_code(create_mailer(security="none"))

    message = inbox.get_latest_message()
    assert message["Subject"] == "012345 is your Loadstar code"
    assert "expires in 10 minutes" in message.get_content()


def test_delivers_over_starttls(start_smtp_server, create_mailer, inbox, tls_context, ca_file):
    start_smtp_server(tls_context=tls_context, require_starttls=True)

    send_code(create_mailer(ca_file=ca_file))

    assert inbox.envelopes[0].rcpt_tos == [EMAIL]


def test_delivers_over_implicit_tls(start_smtp_server, create_mailer, inbox, tls_context, ca_file):
    start_smtp_server(ssl_context=tls_context)

    send_code(create_mailer(security="tls", ca_file=ca_file))

    assert inbox.envelopes[0].rcpt_tos == [EMAIL]


def test_sends_configured_credentials(start_smtp_server, create_mailer, tls_context, ca_file):
    credentials = []

    def authenticate(server, session, envelope, mechanism, auth_data):
        credentials.append((auth_data.login, auth_data.password))
        return AuthResult(success=True)

    start_smtp_server(tls_context=tls_context, authenticator=authenticate, auth_required=True)

    send_code(create_mailer(username="loadstar", password="password", ca_file=ca_file))

    assert credentials == [(b"loadstar", b"password")]


def test_default_settings_reject_server_without_tls(start_smtp_server, create_mailer):
    start_smtp_server()

    with pytest.raises(MailDeliveryError):
        send_code(create_mailer())


def test_default_settings_reject_untrusted_certificate(
    start_smtp_server, create_mailer, tls_context
):
    start_smtp_server(tls_context=tls_context)

    with pytest.raises(MailDeliveryError):
        send_code(create_mailer())


def test_emailed_code_signs_in(start_smtp_server, create_mailer, inbox, db, settings, clock):
    start_smtp_server()
    app = create_app(settings, Services(clock=clock, mailer=create_mailer(security="none")))

    with TestClient(app) as client:
        request_code(client)
        code = re.search("[0-9]{6}", inbox.get_latest_message().get_content())[0]

        assert submit_code(client, code).status_code == 200


def test_smtp_timeout_returns_503(port, create_mailer, db, settings, clock):
    app = create_app(settings, Services(clock=clock, mailer=create_mailer(timeout_seconds=0.1)))

    # The socket accepts the connection and never sends a greeting.
    with socket.create_server((HOST, port)), TestClient(app) as client:
        response = request_code(client)

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")
