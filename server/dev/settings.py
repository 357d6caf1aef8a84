"""Development defaults, overridden by the environment and by the repository's `.env`."""

import os
from dataclasses import replace
from pathlib import Path

from dotenv import load_dotenv
from sqlalchemy import make_url

from fanlight.core.config import Config, load_config

SERVER_DIRECTORY = Path(__file__).parent.parent

load_dotenv(SERVER_DIRECTORY.parent / ".env")

DATABASE_URL = os.environ.get("DATABASE_URL") or "postgresql:///fanlight_dev"
API_PORT = int(os.environ.get("API_PORT") or 8000)
# Files, mail and the stand-ins' state belong to one database, and are shared by its processes.
STATE_DIRECTORY = SERVER_DIRECTORY / ".dev" / (make_url(DATABASE_URL).database or "default")


def load_dev_config() -> Config:
    defaults = {
        "SECRET_KEY": "development-only-secret-key-0123456789",
        "PUBLIC_URL": f"http://localhost:{API_PORT}",
        "FILE_STORAGE_DIRECTORY": str(STATE_DIRECTORY / "files"),
        "PRIVACY_CONTACT_EMAIL": "privacy@fanlight.test",
        "MAIL_DEFAULT_SENDER": "Fanlight <no-reply@fanlight.test>",
    }
    # Development mail always goes to the local inbox, whose port the supervisor passes down.
    overrides = {
        "DATABASE_URL": DATABASE_URL,
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_PORT": os.environ.get("DEV_INBOX_PORT", ""),
        "MAIL_SECURITY": "none",
        "MAIL_USERNAME": "",
    }
    config = load_config({**defaults, **os.environ, **overrides})
    return replace(
        config, hourly_code_limit_per_email=10_000, hourly_code_limit_per_ip_address=100_000
    )
