"""Settings, read from environment variables. `docs/settings.md` describes each one."""

from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path

from flask import current_app

REQUIRED_VARIABLES = (
    "DATABASE_URL",
    "SECRET_KEY",
    "PUBLIC_URL",
    "FILE_STORAGE_DIRECTORY",
    "MAIL_SERVER",
    "MAIL_DEFAULT_SENDER",
    "PRIVACY_CONTACT_EMAIL",
)
MIN_SECRET_KEY_LENGTH = 32


class ConfigError(Exception):
    """A required setting is missing, or a setting has an invalid value."""


@dataclass(frozen=True, kw_only=True)
class Config:
    database_url: str
    secret_key: str
    public_url: str
    file_storage_directory: Path
    mail_server: str
    mail_default_sender: str
    privacy_contact_email: str
    mail_port: int = 587
    mail_security: str = "starttls"
    mail_username: str | None = None
    mail_password: str | None = None
    redis_url: str | None = None
    trusted_proxy_count: int = 0
    job_timeout_seconds: int = 600
    ios_app_url: str | None = None
    android_app_url: str | None = None
    push_endpoint_url: str | None = None
    form_4a_template_path: Path | None = None
    payment_gateway: str | None = None
    referencing_provider: str | None = None
    full_report_price_pence: int = 2_500
    credit_only_price_pence: int = 1_200
    open_banking_price_pence: int = 1_800
    hourly_code_limit_per_email: int = 5
    hourly_code_limit_per_ip_address: int = 100


def load_config(environment: Mapping[str, str]) -> Config:
    """Build the settings from `environment`, or raise `ConfigError` naming the variable."""
    missing_variables = [name for name in REQUIRED_VARIABLES if not environment.get(name)]
    if missing_variables:
        raise ConfigError(f"Missing required settings: {', '.join(missing_variables)}")
    if len(environment["SECRET_KEY"]) < MIN_SECRET_KEY_LENGTH:
        raise ConfigError(f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters")
    mail_security = environment.get("MAIL_SECURITY") or Config.mail_security
    if mail_security not in {"starttls", "tls", "none"}:
        raise ConfigError(f"MAIL_SECURITY must be starttls, tls or none, not {mail_security!r}")
    template_path = environment.get("FORM_4A_TEMPLATE_PATH")

    return Config(
        database_url=environment["DATABASE_URL"],
        secret_key=environment["SECRET_KEY"],
        public_url=environment["PUBLIC_URL"].rstrip("/"),
        file_storage_directory=Path(environment["FILE_STORAGE_DIRECTORY"]).resolve(),
        mail_server=environment["MAIL_SERVER"],
        mail_default_sender=environment["MAIL_DEFAULT_SENDER"],
        privacy_contact_email=environment["PRIVACY_CONTACT_EMAIL"],
        mail_port=read_integer(environment, "MAIL_PORT", Config.mail_port),
        mail_security=mail_security,
        mail_username=environment.get("MAIL_USERNAME") or None,
        mail_password=environment.get("MAIL_PASSWORD") or None,
        redis_url=environment.get("REDIS_URL") or None,
        trusted_proxy_count=read_integer(environment, "TRUSTED_PROXY_COUNT", 0),
        job_timeout_seconds=read_integer(
            environment, "JOB_TIMEOUT_SECONDS", Config.job_timeout_seconds, minimum=1
        ),
        ios_app_url=environment.get("IOS_APP_URL") or None,
        android_app_url=environment.get("ANDROID_APP_URL") or None,
        push_endpoint_url=environment.get("PUSH_ENDPOINT_URL") or None,
        form_4a_template_path=Path(template_path) if template_path else None,
        payment_gateway=environment.get("PAYMENT_GATEWAY") or None,
        referencing_provider=environment.get("REFERENCING_PROVIDER") or None,
        full_report_price_pence=read_integer(
            environment, "FULL_REPORT_PRICE_PENCE", Config.full_report_price_pence
        ),
        credit_only_price_pence=read_integer(
            environment, "CREDIT_ONLY_PRICE_PENCE", Config.credit_only_price_pence
        ),
        open_banking_price_pence=read_integer(
            environment, "OPEN_BANKING_PRICE_PENCE", Config.open_banking_price_pence
        ),
    )


def read_integer(environment: Mapping[str, str], name: str, default: int, minimum: int = 0) -> int:
    value = environment.get(name)
    if not value:
        return default
    if not value.isdecimal() or int(value) < minimum:
        raise ConfigError(f"{name} must be an integer of at least {minimum}, not {value!r}")
    return int(value)


def get_config() -> Config:
    config: Config = current_app.extensions["config"]
    return config
