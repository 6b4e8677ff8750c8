import asyncio
import ssl
import subprocess

import pytest
from aiosmtpd.smtp import AuthResult

from salpa.core.settings import SmtpSettings
from salpa.integrations import smtp_mailer
from salpa.integrations.mailer import Email, MailDeliveryError, MailTimeoutError
from salpa.integrations.smtp_mailer import SmtpMailer
from tests.fixtures.smtp import run_smtp_server

EMAIL = Email("giulia@example.com", "Il saldo è 1.200,00 €", "Novità", "<p>Novità</p>")
CERTIFICATE_COMMAND = (
    "openssl req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -days 1 "
    "-subj /CN=localhost -addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out certificate.pem"
)


def create_mailer(server, **overrides):
    return SmtpMailer(
        SmtpSettings(
            smtp_host="127.0.0.1",
            smtp_port=server.port,
            smtp_sender="noreply@salpa.example",
            **overrides,
        )
    )


def check_credentials(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=tuple(credentials) == (b"salpa", b"password"), handled=False)


@pytest.fixture
def untrusted_tls_context(tmp_path):
    subprocess.run(CERTIFICATE_COMMAND.split(), cwd=tmp_path, check=True, capture_output=True)
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(tmp_path / "certificate.pem", tmp_path / "key.pem")
    return context


@pytest.fixture
def tls_context(untrusted_tls_context, tmp_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "certificate.pem"))
    return untrusted_tls_context


async def test_message_arrives_with_its_headers_text_and_html(smtp_server):
    await create_mailer(smtp_server, smtp_security="none").send_email(EMAIL)

    message = await smtp_server.receive_message()
    assert message["From"] == "Salpa <noreply@salpa.example>"
    assert (message["To"], message["Subject"]) == (EMAIL.recipient, EMAIL.subject)
    assert message.get_body(["plain"]).get_content().strip() == EMAIL.text
    assert message.get_body(["html"]).get_content().strip() == EMAIL.html


async def test_default_authenticates_over_starttls(tls_context):
    async with run_smtp_server(
        tls_context=tls_context,
        require_starttls=True,
        auth_required=True,
        authenticator=check_credentials,
    ) as server:
        mailer = create_mailer(server, smtp_username="salpa", smtp_password="password")
        await mailer.send_email(EMAIL)

    assert server.messages.qsize() == 1


async def test_implicit_tls_delivers(tls_context):
    async with run_smtp_server(implicit_tls_context=tls_context) as server:
        await create_mailer(server, smtp_security="tls").send_email(EMAIL)

    assert server.messages.qsize() == 1


async def test_default_refuses_a_server_without_starttls(smtp_server):
    with pytest.raises(MailDeliveryError, match="STARTTLS"):
        await create_mailer(smtp_server).send_email(EMAIL)


async def test_default_refuses_an_untrusted_certificate(untrusted_tls_context):
    async with run_smtp_server(tls_context=untrusted_tls_context) as server:
        with pytest.raises(MailDeliveryError, match="certificate"):
            await create_mailer(server).send_email(EMAIL)


async def test_unresponsive_server_raises_a_timeout_error(smtp_server, monkeypatch):
    monkeypatch.setattr(smtp_mailer, "TIMEOUT_SECONDS", 0.1)
    smtp_server.handle_DATA = lambda *_arguments: asyncio.Event().wait()

    with pytest.raises(MailTimeoutError):
        await create_mailer(smtp_server, smtp_security="none").send_email(EMAIL)


async def test_stopped_server_raises_a_delivery_error():
    async with run_smtp_server() as server:
        mailer = create_mailer(server)

    with pytest.raises(MailDeliveryError, match=f"127.0.0.1:{server.port}"):
        await mailer.send_email(EMAIL)
