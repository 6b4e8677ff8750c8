"""Settings for development and tests."""

from pathlib import Path

from pydantic import SecretStr

from salpa.core.settings import Settings


def create_dev_settings(database_url: str, storage_directory: Path) -> Settings:
    return Settings(
        database_url=database_url,
        secret_key=SecretStr("salpa-development-key-4f1c9a7e52b83d60"),
        storage_directory=storage_directory,
        bank_account_holder="Salpa Viaggi S.r.l.",
        bank_iban="IT60X0542811101000000123456",
        support_phone="+39 02 0000 0000",
        support_email="assistenza@salpa.example",
        # Expo Go returns to exp://, and the browser preview to http://.
        payment_return_url_prefixes=["salpa://", "exp://", "http://"],
    )
