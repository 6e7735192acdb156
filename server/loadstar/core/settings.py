"""Configuration, read from environment variables and `.env`."""

from pathlib import Path
from typing import Annotated, Literal

from fastapi import Depends
from pydantic import DirectoryPath, Field, PositiveFloat, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from starlette.requests import HTTPConnection

MIN_SECRET_KEY_LENGTH = 32
POSTGRESQL_SCHEMES = ("postgres", "postgresql", "postgresql+psycopg")


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )


class DatabaseSettings(EnvironmentSettings):
    """The subset of the settings that migrations need."""

    database_url: str = Field(repr=False)
    # The maximum stays below the 40 worker threads, so a request that holds a lock can always run.
    database_pool_size: int = Field(default=10, ge=1, le=32)

    @field_validator("database_url")
    @classmethod
    def select_psycopg_driver(cls, database_url: str) -> str:
        scheme, separator, location = database_url.partition("://")
        if not separator or scheme not in POSTGRESQL_SCHEMES:
            raise ValueError("DATABASE_URL must start with postgresql://")
        return f"postgresql+psycopg://{location}"


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=MIN_SECRET_KEY_LENGTH)
    code_request_limit_per_address: PositiveInt = 5
    code_request_limit_per_client: PositiveInt = 30
    media_directory: Path = Path("media")
    model_directory: DirectoryPath | None = None


class SmtpSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_")

    host: str
    port: int = Field(default=587, ge=1, le=65535)
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    sender: str
    ca_file: str | None = None
    timeout_seconds: PositiveFloat = 10


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
