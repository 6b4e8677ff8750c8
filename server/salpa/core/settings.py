"""Settings read from environment variables of the same name, in upper case."""

from pathlib import Path

from pydantic import SecretStr
from pydantic_settings import BaseSettings


class DatabaseSettings(BaseSettings):
    database_url: str
    database_pool_size: int = 10


class Settings(DatabaseSettings):
    secret_key: SecretStr
    storage_directory: Path
    bank_account_holder: str
    bank_iban: str
    support_phone: str
    support_email: str
    payment_return_url_prefixes: list[str] = ["salpa://"]
