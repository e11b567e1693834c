"""Settings, read from the environment."""

from pathlib import Path
from typing import Annotated
from urllib.parse import urlsplit

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import Field, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset that migrations and maintenance commands need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    photo_directory: Path = Path("photos")
    smtp_url: SecretStr = SecretStr("smtp://localhost:25")
    mail_from: str = Field(default="Vitrine <vitrine@localhost>", pattern=".@.")
    # Each applies per action and window; `rate_limits.WINDOWS` lists them.
    attempts_per_address: PositiveInt = 200
    attempts_per_account: PositiveInt = 20

    @field_validator("smtp_url")
    @classmethod
    def validate_smtp_url(cls, smtp_url: SecretStr) -> SecretStr:
        url = urlsplit(smtp_url.get_secret_value())
        # An unencoded "/", "?" or "#" in the password ends the host early and leaves a suffix.
        has_suffix = url.path.strip("/") or url.query or url.fragment
        if url.scheme not in ("smtp", "smtps") or not url.hostname or has_suffix:
            raise ValueError("expected smtp[s]://[USER:PASSWORD@]HOST[:PORT], percent-encoded")
        return smtp_url


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
