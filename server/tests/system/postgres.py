"""A temporary PostgreSQL cluster with the default durability settings."""

import os
import shutil
import signal
import subprocess
from contextlib import suppress
from pathlib import Path

import psycopg

from tests.support.loopback import LOOPBACK_ADDRESS, find_free_port
from tests.system.processes import Process, wait_until

# PostgreSQL refuses to run as root.
OWNER = "postgres" if os.geteuid() == 0 else None


def find_binary_directory():
    """Debian keeps the server's binaries off PATH."""
    debian_paths = sorted(Path("/usr/lib/postgresql").glob("*/bin/initdb"), reverse=True)
    initdb_path = shutil.which("initdb") or next(iter(debian_paths), None)
    assert initdb_path, "initdb was not found: install the PostgreSQL server and add it to PATH"
    return Path(initdb_path).resolve().parent


class PostgresCluster(Process):
    def __init__(self, directory):
        self.port = find_free_port()
        self.binary_directory = find_binary_directory()
        self.data_directory = directory / "data"
        command = [self.binary_directory / "postgres", "-D", self.data_directory, "-p", self.port]
        command += ["-h", LOOPBACK_ADDRESS, "-k", "", "-c", "fsync=on"]
        super().__init__(command, directory / "postgres.log", user=OWNER, cwd=directory)

    def initialize(self):
        if OWNER:
            shutil.chown(self.data_directory.parent, OWNER)
        command = [self.binary_directory / "initdb", "--username=postgres", "--auth=trust"]
        command += ["--encoding=UTF8", "--no-locale", "--no-sync", self.data_directory]
        subprocess.run(command, check=True, stdout=subprocess.DEVNULL, **self.popen_options)

    def get_url(self, database_name):
        return f"postgresql://postgres@{LOOPBACK_ADDRESS}:{self.port}/{database_name}"

    def connect(self):
        return psycopg.connect(self.get_url("postgres"), autocommit=True)

    def start(self):
        super().start()
        wait_until(self.attempt_connection, "PostgreSQL accepts connections")

    def attempt_connection(self):
        # The postmaster exits while a process of the killed cluster still has its shared memory.
        if not self.is_running():
            super().start()
        with suppress(psycopg.OperationalError), self.connect():
            return True
        return False

    def kill(self):
        """Send SIGKILL to the postmaster and its children, so that none flushes or checkpoints."""
        with self.connect() as connection:
            child_pids = [pid for (pid,) in connection.execute("SELECT pid FROM pg_stat_activity")]
            self.popen.kill()
            for pid in child_pids:
                with suppress(ProcessLookupError):
                    os.kill(pid, signal.SIGKILL)
        self.popen.wait()

    def stop(self):
        self.popen.send_signal(signal.SIGQUIT)
        self.popen.wait()
