"""Production entry of the worker and the scheduler: `celery --app fanlight.worker worker`."""

from celery.signals import setup_logging

from fanlight.core.logs import configure_logging
from fanlight.wsgi import app as flask_app


@setup_logging.connect
def replace_celery_logging(**_kwargs: object) -> None:
    configure_logging()


celery = flask_app.extensions["celery"]
