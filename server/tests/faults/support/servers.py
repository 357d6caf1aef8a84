"""A PostgreSQL cluster and a Redis server that belong to one test, on free loopback ports."""

import os
import shutil
import signal
import subprocess
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import psycopg
import redis

from tests.faults.support.processes import TIMEOUT_SECONDS, Process, find_free_port, wait_until

UNPRIVILEGED_USER = "nobody"


def find_postgresql_program(name):
    """Debian keeps the server's programs off PATH, in one directory per version."""
    debian_paths = sorted(Path("/usr/lib/postgresql").glob(f"*/bin/{name}"))
    return debian_paths[-1] if debian_paths else name


def accepts_connections(database_url):
    try:
        psycopg.connect(database_url).close()
    except psycopg.OperationalError:
        return False
    return True


@contextmanager
def run_postgresql_cluster(log_directory):
    """Yield the server's process, which has a `url`. PostgreSQL refuses to run as root."""
    with TemporaryDirectory(prefix="fanlight-cluster-") as directory:
        options = {"cwd": directory}
        if os.geteuid() == 0:
            shutil.chown(directory, UNPRIVILEGED_USER)
            options["user"] = UNPRIVILEGED_USER
        initdb_options = ["--username=fanlight", "--auth=trust", "--no-sync", "--no-locale"]
        subprocess.run(
            [find_postgresql_program("initdb"), *initdb_options, "data"],
            check=True,
            stdout=subprocess.DEVNULL,
            timeout=TIMEOUT_SECONDS,
            **options,
        )
        port = find_free_port()
        server_options = ["-D", "data", "-h", "127.0.0.1", "-p", port, "-k", directory]
        command = [find_postgresql_program("postgres"), *server_options]
        cluster = Process(command, log_directory / "postgresql.log", **options)
        cluster.url = f"postgresql://fanlight@127.0.0.1:{port}/postgres"
        try:
            wait_until(lambda: accepts_connections(cluster.url))
            yield cluster
        finally:
            cluster.stop(signal.SIGQUIT)


def is_redis_listening(redis_url):
    try:
        with redis.Redis.from_url(redis_url) as connection:
            return connection.ping()
    except redis.ConnectionError:
        return False


@contextmanager
def run_redis_server(directory):
    """Yield the server's process, which has a `url`. A restart loses all of its data."""
    port = find_free_port()
    command = ["redis-server", "--bind", "127.0.0.1", "--port", port, "--save", ""]
    server = Process(command, directory / "redis.log", cwd=directory)
    server.url = f"redis://127.0.0.1:{port}/0"
    try:
        wait_until(lambda: is_redis_listening(server.url))
        yield server
    finally:
        server.kill()
