"""Child processes of a test. Each leads its own process group, so a signal reaches nothing else."""

import os
import re
import signal
import socket
import subprocess
import time
from contextlib import suppress
from pathlib import Path

TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05


def wait_until(get_result, timeout_seconds=TIMEOUT_SECONDS):
    """Return the first truthy value of `get_result()`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"{get_result} was false for {timeout_seconds} seconds"
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as probe:
        return probe.getsockname()[1]


def read_peak_memory_bytes(process_id):
    """Return the highest resident set size so far, from Linux's /proc."""
    status = Path(f"/proc/{process_id}/status").read_text()
    return int(re.search(r"VmHWM:\s+(\d+) kB", status)[1]) * 1024


class Process:
    """A restartable command whose output is appended to `log_path`."""

    def __init__(self, command, log_path, **popen_options):
        self.command = [str(argument) for argument in command]
        self.log_path = log_path
        self.popen_options = popen_options
        self.start()

    def start(self):
        with self.log_path.open("ab") as log_file:
            self.popen = subprocess.Popen(
                self.command,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
                **self.popen_options,
            )

    def require_running(self):
        assert self.popen.poll() is None, f"{self.command} exited:\n{self.log_path.read_text()}"

    def stop(self, signal_number=signal.SIGTERM):
        """Signal the main process, and return its exit status."""
        self.popen.send_signal(signal_number)
        return self.popen.wait(TIMEOUT_SECONDS)

    def kill(self):
        """Send SIGKILL to the process and its children."""
        if self.popen.returncode is None:
            with suppress(ProcessLookupError):
                os.killpg(self.popen.pid, signal.SIGKILL)
            self.popen.wait()

    def list_child_ids(self):
        """Return the ids of the direct children, from Linux's /proc."""
        paths = Path(f"/proc/{self.popen.pid}/task").glob("*/children")
        return [int(child_id) for path in paths for child_id in path.read_text().split()]

    def kill_children(self):
        for child_id in self.list_child_ids():
            os.kill(child_id, signal.SIGKILL)
