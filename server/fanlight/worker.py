"""Production entry of the worker and the scheduler: `celery --app fanlight.worker worker`."""

from fanlight.wsgi import app as flask_app

celery = flask_app.extensions["celery"]
