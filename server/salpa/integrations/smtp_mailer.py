"""Sends email through an SMTP server."""

from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib

from salpa.core.settings import SmtpSecurity, SmtpSettings
from salpa.integrations.mailer import Email, MailDeliveryError, MailTimeoutError

# Below the app's 15-second timeout, so that a sign-in request gets `mail_unavailable` instead.
TIMEOUT_SECONDS = 10


def build_message(email: Email, sender: Address) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = email.recipient
    message["Subject"] = email.subject
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender.domain)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(email.text, cte="quoted-printable")
    message.add_alternative(email.html, subtype="html", cte="quoted-printable")
    return message


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        self._sender = Address("Salpa", addr_spec=settings.smtp_sender)

    async def send_email(self, email: Email) -> None:
        settings = self._settings
        password = settings.smtp_password
        try:
            await aiosmtplib.send(
                build_message(email, self._sender),
                recipients=[email.recipient],
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                local_hostname=self._sender.domain,
                use_tls=settings.smtp_security is SmtpSecurity.TLS,
                start_tls=settings.smtp_security is SmtpSecurity.STARTTLS,
                timeout=TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as exception:
            message = f"SMTP server {settings.smtp_host}:{settings.smtp_port}: {exception}"
            if isinstance(exception, TimeoutError):
                raise MailTimeoutError(message) from exception
            raise MailDeliveryError(message) from exception
