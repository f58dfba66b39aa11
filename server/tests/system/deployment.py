"""The processes of docs/deployment.md, configured by environment variables alone."""

import json
import os
import subprocess
import sys
from contextlib import ExitStack, contextmanager, suppress
from pathlib import Path
from types import SimpleNamespace
from uuid import uuid4

import httpx2
import psycopg
from aiosmtpd.controller import Controller
from websockets.sync.client import connect

from shiftproof.database import create_session_factory
from shiftproof.settings import Settings
from tests.support.loopback import LOOPBACK_ADDRESS, find_free_port
from tests.system.inbox import Inbox
from tests.system.processes import TIMEOUT_SECONDS, Process, wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]
CELERY_COMMAND = ["celery", "--quiet", "--app", "shiftproof.jobs.celery_app"]


class ApiProcess(Process):
    def __init__(self, log_path, **popen_options):
        port = find_free_port()
        command = ["uvicorn", "--factory", "shiftproof.main:create_app", "--port", port]
        super().__init__([*command, "--host", LOOPBACK_ADDRESS], log_path, **popen_options)
        self.client = httpx2.Client(
            base_url=f"http://{LOOPBACK_ADDRESS}:{port}",
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
            # Reusing a connection would race with Uvicorn's keep-alive timeout.
            limits=httpx2.Limits(max_keepalive_connections=0),
        )

    def is_ready(self):
        with suppress(httpx2.TransportError):
            return self.client.get("/ready").status_code == 204
        return False

    def wait_until_ready(self):
        self.wait_until(self.is_ready, "the API is ready")


class Deployment(ExitStack):
    """One database, media directory and mail server. Leaving the context ends its processes."""

    def __init__(self, postgres, directory):
        super().__init__()
        self.directory = directory
        self.inbox = Inbox()
        self.processes = {}
        database_name = f"shiftproof_{uuid4().hex}"
        with postgres.connect() as connection:
            connection.execute(f"CREATE DATABASE {database_name}")
        self.database_url = postgres.get_url(database_name)
        self.settings = Settings(
            database_url=self.database_url,
            jwt_secret=uuid4().hex,
            media_directory=directory / "media",
        )
        smtp_server = Controller(
            self.inbox, LOOPBACK_ADDRESS, find_free_port(), ready_timeout=TIMEOUT_SECONDS
        )
        smtp_server.start()
        self.callback(smtp_server.stop)
        search_paths = [Path(sys.executable).parent, postgres.binary_directory, os.environ["PATH"]]
        self.environment = {
            "PATH": os.pathsep.join(map(str, search_paths)),
            "DATABASE_URL": self.database_url,
            "JWT_SECRET": self.settings.jwt_secret.get_secret_value(),
            "MEDIA_DIRECTORY": str(self.settings.media_directory),
            "BCRYPT_ROUNDS": "4",
            "JOB_POLL_INTERVAL_SECONDS": "1",
            "MAIL_FROM": "shiftproof@example.com",
            "SMTP_HOST": LOOPBACK_ADDRESS,
            "SMTP_PORT": str(smtp_server.port),
            "SMTP_SECURITY": "none",
        }

    def run_script(self, script):
        command = ["bash", "-euc", script]
        subprocess.run(command, check=True, cwd=SERVER_DIRECTORY, env=self.environment)

    def start_process(self, process):
        self.processes[process.log_path.stem] = process
        self.callback(process.kill)
        process.start()
        return process

    def start_api(self, name="api"):
        api = ApiProcess(self.directory / f"{name}.log", cwd=SERVER_DIRECTORY, env=self.environment)
        # The factories in tests/support reach the database through `client.app`.
        session_factory = create_session_factory(self.settings.database_url)
        state = SimpleNamespace(settings=self.settings, session_factory=session_factory)
        api.client.app = SimpleNamespace(state=state)
        self.enter_context(api.client)
        return self.start_process(api)

    def start_celery(self, name, *arguments):
        command = [*CELERY_COMMAND, *arguments]
        log_path = self.directory / f"{name}.log"
        return self.start_process(
            Process(command, log_path, cwd=SERVER_DIRECTORY, env=self.environment)
        )

    def execute(self, statement, *parameters):
        """Commit `statement`, and return its first row if it has any."""
        with psycopg.connect(self.database_url) as connection:
            cursor = connection.execute(statement, parameters or None)
            return cursor.fetchone() if cursor.description else None

    def wait_until_empty(self, rows):
        wait_until(lambda: self.execute(f"SELECT 1 FROM {rows}") is None, f"no row is in {rows}")

    @contextmanager
    def lock_table(self, table_name):
        """Block every statement on the table, until the context ends or PostgreSQL is killed."""
        connection = psycopg.connect(self.database_url)
        try:
            connection.execute(f"LOCK TABLE {table_name}")
            yield
        finally:
            connection.close()

    def count_blocked_statements(self, table_name):
        statement = "SELECT count(*) FROM pg_locks WHERE NOT granted AND relation = %s::regclass"
        return self.execute(statement, table_name)[0]


def open_socket(member):
    url = member.client.base_url.copy_with(scheme="ws", path="/ws")
    return connect(f"{url}?token={member.access_token}", proxy=None, open_timeout=TIMEOUT_SECONDS)


def receive_event(socket, event_type):
    while (event := json.loads(socket.recv(TIMEOUT_SECONDS)))["type"] != event_type:
        pass
    return event
