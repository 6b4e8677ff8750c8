"""Settings read from environment variables of the same name, in upper case."""

import re
from enum import StrEnum, auto
from pathlib import Path
from typing import Annotated, Self, TypeVar

from pydantic import (
    AfterValidator,
    EmailStr,
    Field,
    HttpUrl,
    PositiveInt,
    SecretStr,
    ValidationError,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict
from stdnum import iban

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTER_COUNT = 8
PLACEHOLDER_PATTERN = re.compile(
    r"change.?(me|this)|replace.?(me|this)|placeholder|example|your.?(secret|key)", re.IGNORECASE
)


def validate_secret(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if (
        len(value) < MIN_SECRET_LENGTH
        or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTER_COUNT
        or PLACEHOLDER_PATTERN.search(value)
    ):
        raise ValueError(
            f"must be {MIN_SECRET_LENGTH} or more random characters (openssl rand -hex 32)"
        )
    return secret


def validate_iban(value: str) -> str:
    if not iban.is_valid(value):
        raise ValueError("must be a valid IBAN")
    return iban.compact(value)


def validate_base_url(value: str) -> str:
    return str(HttpUrl(value)).rstrip("/")


Secret = Annotated[SecretStr, AfterValidator(validate_secret)]
BaseUrl = Annotated[str, AfterValidator(validate_base_url)]


class SmtpSecurity(StrEnum):
    STARTTLS = auto()
    TLS = auto()
    NONE = auto()


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_ignore_empty=True, str_strip_whitespace=True, hide_input_in_errors=True
    )


class DatabaseSettings(EnvironmentSettings):
    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?://")]
    database_pool_size: PositiveInt = 10


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: Annotated[int, Field(ge=1, le=65_535)] = 587
    smtp_security: SmtpSecurity = SmtpSecurity.STARTTLS
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: EmailStr


class Settings(DatabaseSettings):
    secret_key: Secret
    storage_directory: Path
    bank_account_holder: str
    bank_iban: Annotated[str, AfterValidator(validate_iban)]
    support_phone: str
    support_email: EmailStr
    payment_return_url_prefixes: list[str] = ["salpa://"]
    public_url: BaseUrl | None = None
    card_gateway_url: BaseUrl | None = None
    card_gateway_secret: Secret | None = None
    sign_in_resend_delay_seconds: Annotated[int, Field(ge=0, le=600)] = 30
    sign_in_hourly_limit_per_email: PositiveInt = 5
    sign_in_hourly_limit_per_client: PositiveInt = 60

    @model_validator(mode="after")
    def check_card_settings(self) -> Self:
        card_values = (self.card_gateway_url, self.card_gateway_secret)
        if any(card_values) and not all((*card_values, self.public_url)):
            raise ValueError("card payments need CARD_GATEWAY_URL, CARD_GATEWAY_SECRET, PUBLIC_URL")
        return self


class ProductionSettings(Settings, SmtpSettings):
    pass


class WorkerSettings(ProductionSettings):
    redis_url: Annotated[str, Field(pattern=r"^rediss?://")]
    redis_key_prefix: str = "salpa:"


SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit with a line naming each problem."""
    try:
        return settings_class()
    except ValidationError as exception:
        problems = [
            ": ".join(
                [
                    *(str(name).upper() for name in error["loc"][:1]),
                    error["msg"].removeprefix("Value error, "),
                ]
            )
            for error in exception.errors()
        ]
        raise SystemExit(f"Invalid settings. {'; '.join(problems)}") from None
