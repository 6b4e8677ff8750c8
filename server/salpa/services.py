"""Builds the real external services, for the API and the worker."""

from salpa.context import Services
from salpa.core.clock import SystemClock
from salpa.core.settings import ProductionSettings, Settings
from salpa.integrations.file_storage import DirectoryFileStorage
from salpa.integrations.hosted_page_gateway import HostedPageGateway
from salpa.integrations.payment_gateway import PaymentGateway
from salpa.integrations.smtp_mailer import SmtpMailer


def create_payment_gateway(settings: Settings) -> PaymentGateway | None:
    if not (settings.card_gateway_url and settings.card_gateway_secret and settings.public_url):
        return None
    secret = settings.card_gateway_secret.get_secret_value()
    return HostedPageGateway(settings.card_gateway_url, secret, settings.public_url)


def create_services(settings: ProductionSettings) -> Services:
    return Services(
        clock=SystemClock(),
        mailer=SmtpMailer(settings),
        file_storage=DirectoryFileStorage(settings.storage_directory),
        payment_gateway=create_payment_gateway(settings),
    )
