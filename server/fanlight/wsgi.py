"""Production entry of the API: run `gunicorn` in the server directory."""

import os

from fanlight.app import Adapters, create_app
from fanlight.core.config import load_config
from fanlight.core.logs import configure_logging

configure_logging()
app = create_app(load_config(os.environ), Adapters())
