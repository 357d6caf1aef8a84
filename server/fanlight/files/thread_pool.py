"""Keeps decoding off the event loop of a gevent web process."""

from collections.abc import Callable
from concurrent.futures import Executor
from functools import cache
from typing import TypeVar

from gevent.monkey import is_module_patched
from gevent.threadpool import ThreadPoolExecutor

Result = TypeVar("Result")

# A decoded 64-megapixel image occupies 256 MB, so this also bounds memory.
MAX_THREAD_COUNT = 2


@cache
def get_executor() -> Executor:
    executor: Executor = ThreadPoolExecutor(MAX_THREAD_COUNT)
    return executor


def run_cpu_bound(function: Callable[[], Result]) -> Result:
    """Return `function()`, computed on a native thread if this process runs on gevent."""
    if is_module_patched("socket"):
        return get_executor().submit(function).result()
    return function()
