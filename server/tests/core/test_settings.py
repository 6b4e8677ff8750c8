import pytest

from salpa.core.settings import ProductionSettings, load_settings
from salpa.services import create_payment_gateway


@pytest.fixture
def load_with_overrides(environment, monkeypatch):
    def load_production_settings(**overrides):
        for name, value in (environment | overrides).items():
            monkeypatch.setenv(name, value)
        return load_settings(ProductionSettings)

    return load_production_settings


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "0f3a9c"),
        ("SECRET_KEY", "x" * 64),
        ("SECRET_KEY", "CHANGE_ME_before_going_to_production_0123"),
        ("BANK_IBAN", "IT61X0542811101000000123456"),
        ("DATABASE_URL", "mysql:///salpa"),
        ("SUPPORT_EMAIL", "assistenza"),
        ("PUBLIC_URL", "api.salpa.example"),
        ("CARD_GATEWAY_URL", "https://cards.example"),
    ],
)
def test_invalid_setting_is_named_in_one_line_without_its_value(load_with_overrides, name, value):
    with pytest.raises(SystemExit, match=name) as exception_info:
        load_with_overrides(**{name: value})

    [message] = str(exception_info.value).splitlines()
    assert value not in message


def test_every_missing_setting_is_named(load_with_overrides):
    with pytest.raises(SystemExit, match="SMTP_HOST: Field required; SECRET_KEY: Field required"):
        load_with_overrides(SECRET_KEY="", SMTP_HOST="")


def test_iban_is_accepted_in_its_printed_form(load_with_overrides):
    settings = load_with_overrides(BANK_IBAN="it60 x054 2811 1010 0000 0123 456")

    assert settings.bank_iban == "IT60X0542811101000000123456"


def test_card_gateway_exists_only_when_configured(load_with_overrides, environment):
    default_settings = load_with_overrides()
    card_settings = load_with_overrides(
        CARD_GATEWAY_URL="https://cards.example",
        CARD_GATEWAY_SECRET=environment["SECRET_KEY"],
        PUBLIC_URL="https://api.salpa.example/",
    )

    assert create_payment_gateway(default_settings) is None
    assert create_payment_gateway(card_settings) is not None
