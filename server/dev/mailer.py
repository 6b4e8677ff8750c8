"""A mailer that keeps messages in memory."""

from salpa.integrations.mailer import Email, MailDeliveryError


class MemoryMailer:
    def __init__(self) -> None:
        self.emails: list[Email] = []
        self.is_available = True

    async def send_email(self, email: Email) -> None:
        if not self.is_available:
            raise MailDeliveryError("MemoryMailer.is_available is False")
        self.emails.append(email)
