"""A mailer that keeps messages in memory."""

from textwrap import indent

from salpa.integrations.mailer import Email, MailDeliveryError


class MemoryMailer:
    def __init__(self) -> None:
        self.emails: list[Email] = []
        self.is_available = True

    async def send_email(self, email: Email) -> None:
        if not self.is_available:
            raise MailDeliveryError("MemoryMailer.is_available is False")
        self.emails.append(email)


class ConsoleMailer(MemoryMailer):
    """Also prints each message, so that a developer reads sign-in codes in the terminal."""

    async def send_email(self, email: Email) -> None:
        await super().send_email(email)
        print(f"\nEmail to {email.recipient}: {email.subject}", flush=True)
        print(indent(email.text, "    "), flush=True)
