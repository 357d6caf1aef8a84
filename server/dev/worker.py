"""Dev entry of the worker and the scheduler."""

from dev.wsgi import app as flask_app

celery = flask_app.extensions["celery"]
