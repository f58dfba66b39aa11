"""Child processes on loopback, and waiting for their state."""

import subprocess
import time

# Only a failing test waits this long.
TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05


def wait_until(condition, description):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"timed out waiting until {description}"
        time.sleep(POLL_INTERVAL_SECONDS)


class Process:
    """A command that can be killed and started again. Every run appends to `log_path`."""

    def __init__(self, command, log_path, **popen_options):
        self.command = [str(argument) for argument in command]
        self.log_path = log_path
        self.popen_options = popen_options
        self.popen = None

    def start(self):
        with self.log_path.open("ab") as log_file:
            self.popen = subprocess.Popen(
                self.command, stdout=log_file, stderr=log_file, **self.popen_options
            )

    def kill(self):
        """Send SIGKILL."""
        if self.popen:
            self.popen.kill()
            self.popen.wait()

    def is_running(self):
        return self.popen.poll() is None

    def read_log(self):
        return self.log_path.read_text()

    def wait_until(self, condition, description):
        """Fail at once, with the log, if the process exits first."""

        def check_condition():
            assert self.is_running(), f"{self.log_path.stem} exited:\n{self.read_log()}"
            return condition()

        wait_until(check_condition, description)
