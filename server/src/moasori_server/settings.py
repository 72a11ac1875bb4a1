from pathlib import Path

from pydantic import EmailStr, Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

PROJECT_DIRECTORY = Path(__file__).resolve().parents[2]


class DatabaseSettings(BaseSettings):
    """What the maintenance commands need. Each field is read from the environment."""

    # A validation error would otherwise print the other settings, with their passwords.
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^mysql://.+/.+", repr=False)


class Settings(DatabaseSettings):
    """What the API and the worker need."""

    secret_key: SecretStr = Field(min_length=32)
    public_url: HttpUrl
    broker_url: str = Field(min_length=1, repr=False)
    upload_directory: Path
    mail_from: EmailStr
    smtp_host: str
    smtp_port: int = 587
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_starttls: bool = True

    @property
    def back_office_url(self) -> str:
        return f"{str(self.public_url).rstrip('/')}/operator/"
