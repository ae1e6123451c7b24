"""Configuration, read from environment variables named like the fields, in upper case."""

from pydantic import Field, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The settings of a process that uses the database but issues no tokens."""

    # A validation error would otherwise print the secret or the database password.
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: PositiveInt = 10


class Settings(DatabaseSettings):
    """The settings of the API."""

    secret_key: SecretStr = Field(min_length=32)
    shop_frame_ancestors: str = "'none'"
    grpc_host: str = "127.0.0.1"
    grpc_port: PositiveInt = 50051
    grpc_tls_authority: str | None = None
    session_idle_days: PositiveInt = 90
    sign_up_limit_per_address: PositiveInt = 100
    sign_in_limit_per_address: PositiveInt = 300
    sign_in_limit_per_address_and_email: PositiveInt = 10


class WorkerSettings(DatabaseSettings):
    """The settings of the Celery worker."""

    broker_url: str | None = Field(default=None, repr=False)
