"""Prepares the dev database, then runs the SMTP inbox, the API and the worker until interrupted."""

import argparse
import contextlib
import os
import shutil
import signal
import socket
import subprocess
import sys
import threading

import psycopg
from sqlalchemy import make_url, select

from dev import stand_ins
from dev.databases import create_missing_database, drop_database
from dev.demo_data import seed_demo_data
from dev.settings import API_PORT, DATABASE_URL, SERVER_DIRECTORY, STATE_DIRECTORY, load_dev_config
from fanlight.accounts.models import User
from fanlight.app import create_app
from fanlight.core.database import db
from fanlight.migrations import upgrade_database

SHUTDOWN_TIMEOUT_SECONDS = 5


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--host", default="127.0.0.1", help="the address that the API binds to")
    parser.add_argument("--no-demo-data", action="store_true", help="leave a new database empty")
    parser.add_argument(
        "--reset", action="store_true", help="drop the database and its files first"
    )
    return parser.parse_args()


def create_database(*, should_reset: bool) -> None:
    try:
        if should_reset:
            drop_database(DATABASE_URL)
            shutil.rmtree(STATE_DIRECTORY, ignore_errors=True)
        create_missing_database(DATABASE_URL)
    except psycopg.Error as error:
        sys.exit(
            f"Cannot use PostgreSQL at {make_url(DATABASE_URL)}. Start it, or set DATABASE_URL "
            f"in .env to a role that may create databases.\n{error}"
        )


def prepare_database(*, should_seed: bool) -> None:
    app = create_app(load_dev_config(), stand_ins.adapters)
    with app.app_context():
        upgrade_database()
        is_empty = db.session.scalar(select(User.id).limit(1)) is None
    if should_seed and is_empty:
        print("Adding demo data", flush=True)
        seed_demo_data(app)


def build_commands(host: str) -> list[list[str]]:
    api_options = [
        "--worker-class=gevent",
        f"--bind={host}:{API_PORT}",
        "--graceful-timeout=1",
        "--keep-alive=75",
    ]
    celery = [sys.executable, "-m", "celery", "--quiet", "--app=dev.worker"]
    return [
        [sys.executable, "-m", "gunicorn", *api_options, "--log-level=warning", "dev.wsgi:app"],
        [
            *celery,
            "worker",
            "--pool=threads",
            "--concurrency=4",
            "--without-gossip",
            "--without-mingle",
            "--without-heartbeat",
        ],
        [*celery, "beat", f"--schedule={STATE_DIRECTORY / 'beat-schedule'}"],
    ]


def is_api_listening() -> bool:
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", API_PORT)) == 0


def supervise_processes(commands: list[list[str]], ready_message: str) -> int:
    """Run `commands` until a signal arrives or one exits, then stop all. Return the exit status."""
    stop_requested = threading.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM, signal.SIGHUP):
        signal.signal(signal_number, lambda *_: stop_requested.set())
    processes = [subprocess.Popen(command, cwd=SERVER_DIRECTORY) for command in commands]

    is_ready = False
    while not stop_requested.wait(0.2) and all(process.poll() is None for process in processes):
        if not is_ready and is_api_listening():
            is_ready = True
            print(ready_message, flush=True)
    for process in processes:
        process.terminate()
    for process in processes:
        with contextlib.suppress(subprocess.TimeoutExpired):
            process.wait(SHUTDOWN_TIMEOUT_SECONDS)
        process.kill()
    return 0 if stop_requested.is_set() else 1


def main() -> int:
    arguments = parse_arguments()
    create_database(should_reset=arguments.reset)
    stand_ins.clock.move_to(None)
    inbox_server = stand_ins.inbox.start_server()
    os.environ["DEV_INBOX_PORT"] = str(inbox_server.port)
    prepare_database(should_seed=not arguments.no_demo_data)

    api_url = f"http://{arguments.host}:{API_PORT}"
    addresses = f"API    {api_url}\nInbox  {api_url}/dev/mail (SMTP port {inbox_server.port})"
    return supervise_processes(build_commands(arguments.host), addresses)


sys.exit(main())
