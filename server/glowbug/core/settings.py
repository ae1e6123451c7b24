"""Configuration, read from environment variables named like the fields, in upper case."""

from typing import Literal, Self

from pydantic import EmailStr, Field, HttpUrl, PositiveInt, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The settings of a process that uses the database but issues no tokens."""

    # A validation error would otherwise print the secret or the database password.
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: PositiveInt = 10


class ChatModelSettings(BaseSettings):
    """The optional self-hosted chat model."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    chat_model_url: HttpUrl | None = None
    chat_model_name: str | None = None
    chat_model_api_key: SecretStr | None = None

    @model_validator(mode="after")
    def validate_chat_model(self) -> Self:
        if (self.chat_model_url is None) != (self.chat_model_name is None):
            raise ValueError("CHAT_MODEL_URL and CHAT_MODEL_NAME must be set together")
        return self


class MailSettings(BaseSettings):
    """The optional mail server."""

    smtp_host: str | None = None
    smtp_port: PositiveInt = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: EmailStr | None = None

    @model_validator(mode="after")
    def validate_mail_server(self) -> Self:
        if (self.smtp_host is None) != (self.smtp_sender is None):
            raise ValueError("SMTP_HOST and SMTP_SENDER must be set together")
        return self


class IdentitySettings(BaseSettings):
    """The optional one-tap sign-in providers."""

    google_ios_client_id: str | None = None
    google_android_client_id: str | None = None
    apple_client_id: str | None = None
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key: SecretStr | None = None

    @model_validator(mode="after")
    def validate_apple_client(self) -> Self:
        values = [
            self.apple_client_id,
            self.apple_team_id,
            self.apple_key_id,
            self.apple_private_key,
        ]
        if any(values) and not all(values):
            raise ValueError(
                "APPLE_CLIENT_ID, APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY "
                "must be set together"
            )
        return self


class WorkerSettings(DatabaseSettings, ChatModelSettings, MailSettings, IdentitySettings):
    """The settings of the Celery worker, which the API shares."""

    broker_url: str | None = Field(default=None, repr=False)


class Settings(WorkerSettings):
    """The settings of the API."""

    secret_key: SecretStr = Field(min_length=32)
    shop_frame_ancestors: str = "'none'"
    grpc_host: str = "127.0.0.1"
    grpc_port: PositiveInt = 50051
    grpc_tls_authority: str | None = None
    transcription_url: HttpUrl | None = None
    transcription_model_name: str | None = None
    transcription_api_key: SecretStr | None = None
    certificate_lookup_limit_per_address: PositiveInt = 300
    session_idle_days: PositiveInt = 90
    sign_up_limit_per_address: PositiveInt = 100
    sign_in_limit_per_address: PositiveInt = 300
    sign_in_limit_per_address_and_email: PositiveInt = 10
    code_limit_per_address: PositiveInt = 100
