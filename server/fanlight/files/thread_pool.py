"""Keeps decoding off the event loop of a gevent web process."""

from collections.abc import Callable
from functools import cache
from typing import TypeVar

from gevent.monkey import is_module_patched
from gevent.threadpool import ThreadPool

Result = TypeVar("Result")

# This also bounds the memory that decoding takes.
MAX_THREAD_COUNT = 2


@cache
def get_thread_pool() -> ThreadPool:
    return ThreadPool(MAX_THREAD_COUNT)


def run_cpu_bound(function: Callable[[], Result]) -> Result:
    """Return `function()`, computed on a native thread if this process runs on gevent."""
    if not is_module_patched("socket"):
        return function()

    # gevent logs a task that raises, with its arguments, which here are a user's file.
    def capture_outcome() -> Result | Exception:
        try:
            return function()
        except Exception as error:
            return error

    outcome: Result | Exception = get_thread_pool().apply(capture_outcome)
    if isinstance(outcome, Exception):
        raise outcome
    return outcome
