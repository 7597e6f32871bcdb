"""Configuration, read from environment variables of the same names in upper case."""

from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import EmailStr, Field, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The settings that the CLI and the migrations need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://")


class ApiSettings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    photo_directory: Path = Path("photos")
    cors_origins: Annotated[list[str], NoDecode] = []

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, origins: str | list[str]) -> list[str]:
        return origins.replace(",", " ").split() if isinstance(origins, str) else origins


class MailSettings(BaseSettings):
    """Without mail_server, no mail is sent."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    mail_server: str = ""
    mail_port: int = 587
    mail_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_username: str = ""
    mail_password: SecretStr = SecretStr("")
    mail_from: EmailStr | None = None

    @model_validator(mode="after")
    def require_sender(self) -> Self:
        if self.mail_server and not self.mail_from:
            raise ValueError("MAIL_FROM is required when MAIL_SERVER is set")
        return self


class WorkerSettings(DatabaseSettings, MailSettings):
    redis_url: str
