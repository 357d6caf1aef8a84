"""The time limit of the worker's tasks, which Celery does not enforce on threads."""

import logging
import os
from collections.abc import Iterator
from contextlib import contextmanager
from threading import Timer

logger = logging.getLogger(__name__)


@contextmanager
def exit_on_timeout(task_name: str, timeout_seconds: int) -> Iterator[None]:
    """Exit the process if the block outlasts `timeout_seconds`, since a thread cannot be stopped.

    The supervisor restarts the worker, and its jobs run again as they do after SIGKILL.
    """

    def exit_process() -> None:
        logger.error("Exiting because %s exceeded timeout_seconds=%s", task_name, timeout_seconds)
        os._exit(1)

    timer = Timer(timeout_seconds, exit_process)
    timer.start()
    try:
        yield
    finally:
        timer.cancel()
