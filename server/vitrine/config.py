"""Settings, read from the environment."""

from pathlib import Path
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import Field, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset that migrations and maintenance commands need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    photo_directory: Path = Path("photos")
    smtp_url: SecretStr = SecretStr("smtp://localhost:25")
    mail_from: str = "Vitrine <vitrine@localhost>"
    # Each applies per action and window; `rate_limits.WINDOWS` lists them.
    attempts_per_address: PositiveInt = 200
    attempts_per_account: PositiveInt = 20


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
