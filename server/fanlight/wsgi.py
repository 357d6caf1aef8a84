"""Production entry of the API: `gunicorn --worker-class gevent fanlight.wsgi:app`."""

import os

from fanlight.app import Adapters, create_app
from fanlight.core.config import load_config

app = create_app(load_config(os.environ), Adapters())
