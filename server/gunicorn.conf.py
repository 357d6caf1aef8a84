"""gunicorn reads this file from the working directory. `WEB_CONCURRENCY` sets the process count."""

import os

wsgi_app = "fanlight.wsgi:app"
bind = f"127.0.0.1:{os.environ.get('API_PORT') or 8000}"
worker_class = "gevent"
# Each open socket is one connection.
worker_connections = 10_000
keepalive = 75
# An open socket never finishes, so a restart always waits this long.
graceful_timeout = 10
# Its default path is shared by every gunicorn of the user, and signals serve the same purpose.
control_socket_disable = True
