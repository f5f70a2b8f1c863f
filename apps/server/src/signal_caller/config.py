"""Settings, read from the environment. `.env.example` lists them."""

from typing import Literal

from pydantic import BaseModel, DirectoryPath, Field, FilePath, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from signal_caller.crontab import Crontab


class DatabaseSettings(BaseSettings):
    """All that migrations and a manual import need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: str) -> str:
        try:
            make_url(database_url)
        except (ArgumentError, ValueError):
            raise ValueError("expected postgresql://user:password@host:port/name") from None
        return database_url


class AppStoreSettings(BaseModel):
    bundle_id: str
    issuer_id: str
    key_id: str
    private_key_file: FilePath


class PlayStoreSettings(BaseModel):
    package_name: str
    service_account_file: FilePath


class StoreSettings(DatabaseSettings):
    """`APP_STORE_KEY_ID` sets `app_store.key_id`. A store needs all of its settings or none."""

    model_config = SettingsConfigDict(env_nested_delimiter="_", env_nested_max_split=1)

    app_store: AppStoreSettings | None = None
    play_store: PlayStoreSettings | None = None


class SchedulerSettings(StoreSettings):
    dataset_directory: DirectoryPath
    # A crontab line in US Eastern time. nflverse's stat corrections arrive by Thursday.
    import_schedule: Crontab = "0 9 * * tue,thu"


class ApiSettings(StoreSettings):
    jwt_secret: SecretStr = Field(min_length=32)

    smtp_host: str
    smtp_port: int = 587
    smtp_tls: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_timeout_seconds: float = Field(default=3, gt=0)
    mail_from: str
    # The contact on the legal pages. Defaults to the address in `mail_from`.
    support_email: str | None = None

    max_codes_per_email_per_hour: int = Field(default=10, gt=0)
    max_codes_per_client_per_hour: int = Field(default=60, gt=0)
