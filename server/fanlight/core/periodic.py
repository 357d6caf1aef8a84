"""Periodic tasks. Each selects whatever is due, so a missed run is caught up by the next."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta

from fanlight.core.database import acquire_transaction_lock, commit_transaction

TaskFunction = Callable[[], None]


@dataclass(frozen=True)
class PeriodicTask:
    function: TaskFunction
    interval: timedelta


PERIODIC_TASKS: dict[str, PeriodicTask] = {}


def register_periodic_task(
    interval: timedelta = timedelta(minutes=1),
) -> Callable[[TaskFunction], TaskFunction]:
    def register_function(function: TaskFunction) -> TaskFunction:
        name = f"{function.__module__}.{function.__name__}"
        PERIODIC_TASKS[name] = PeriodicTask(function, interval)
        return function

    return register_function


def run_periodic_task(name: str) -> None:
    """Run the task called `name` in one transaction, never concurrently with itself."""
    acquire_transaction_lock(f"periodic:{name}")
    PERIODIC_TASKS[name].function()
    commit_transaction()


def run_periodic_tasks() -> None:
    for name in PERIODIC_TASKS:
        run_periodic_task(name)
