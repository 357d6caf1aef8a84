"""Production entry of the API: run `gunicorn` in the server directory."""

import os

from fanlight.app import create_app, load_adapters
from fanlight.core.config import load_config
from fanlight.core.logs import configure_logging

configure_logging()
config = load_config(os.environ)
app = create_app(config, load_adapters(config))
