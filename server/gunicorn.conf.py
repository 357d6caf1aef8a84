"""gunicorn reads this file from the working directory. `WEB_CONCURRENCY` sets the process count."""

import os

wsgi_app = "fanlight.wsgi:app"
bind = f"127.0.0.1:{os.environ.get('API_PORT') or 8000}"
worker_class = "gevent"
# Each open socket is one connection.
worker_connections = 10_000
keepalive = 75
