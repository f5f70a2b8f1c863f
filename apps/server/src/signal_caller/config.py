"""Settings, read from the environment. `.env.example` lists them."""

from pathlib import Path
from typing import Literal

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """All that migrations and a manual import need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)


class SchedulerSettings(DatabaseSettings):
    dataset_directory: Path


class ApiSettings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=32)

    smtp_host: str
    smtp_port: int = 587
    smtp_tls: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_timeout_seconds: float = Field(default=3, gt=0)
    mail_from: str

    max_codes_per_email_per_hour: int = Field(default=10, gt=0)
    max_codes_per_client_per_hour: int = Field(default=60, gt=0)
