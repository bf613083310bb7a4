import os
import signal
import socket
import subprocess
from contextlib import contextmanager, suppress
from functools import partial

from tests.support import polling

# Longer than two runs of the slowest periodic task that a test depends on.
RECOVERY_TIMEOUT_SECONDS = 75

wait_until = partial(
    polling.wait_until, timeout_seconds=RECOVERY_TIMEOUT_SECONDS, interval_seconds=0.2
)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


class ServerProcess:
    """A command in its own process group. `is_ready()` tells when it has started."""

    def __init__(self, command, *, log_path, is_ready, stop_signal=signal.SIGKILL, **popen_options):
        self.command = [str(argument) for argument in command]
        self.log_path = log_path
        self.is_ready = is_ready
        self.stop_signal = stop_signal
        self.popen_options = popen_options

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *exception_info):
        self.stop()

    def start(self):
        with self.log_path.open("a") as log:
            self.skip_existing_log()
            self.process = subprocess.Popen(
                self.command, stdout=log, stderr=log, start_new_session=True, **self.popen_options
            )

    def skip_existing_log(self):
        self.log_offset = self.log_path.stat().st_size

    def has_logged(self, text):
        return text.encode() in self.log_path.read_bytes()[self.log_offset :]

    def wait_until_ready(self):
        wait_until(lambda: self.process.poll() is not None or self.is_ready())
        if self.process.returncode is not None:
            raise RuntimeError(f"{self.command} exited: {self.log_path.read_text()}")

    def send_signal(self, signal_number):
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, signal_number)

    def stop(self):
        self.send_signal(self.stop_signal)
        self.process.wait(RECOVERY_TIMEOUT_SECONDS)

    @contextmanager
    def simulate_crash(self):
        """Kill the server, and start it again on exit."""
        self.stop()
        try:
            yield
        finally:
            self.start()
            self.wait_until_ready()

    @contextmanager
    def simulate_hang(self):
        """Suspend the server, so that its connections time out instead of being refused."""
        self.send_signal(signal.SIGSTOP)
        try:
            yield
        finally:
            self.send_signal(signal.SIGCONT)
