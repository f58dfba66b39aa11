"""The API in a Uvicorn process on loopback, with a cap on its address space."""

import os
import resource
import socket
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

import httpx2

MEMORY_CAP_BYTES = 1024**3
REQUEST_TIMEOUT_SECONDS = 60


@contextmanager
def run_api_process(settings, log_path, **environment):
    """Yield an HTTP client of an API on the tests' database. Its output goes to `log_path`."""
    environment |= {
        "DATABASE_URL": settings.database_url,
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "BCRYPT_ROUNDS": str(settings.bcrypt_rounds),
        "PUBLIC_URL": settings.public_url,
        "LOG_LEVEL": "info",
        "RATE_LIMIT_PER_ADDRESS": str(settings.rate_limit_per_address),
        # glibc otherwise reserves 64 MB of address space for each thread.
        "MALLOC_ARENA_MAX": "1",
    }
    # The socket listens before the process starts, so the first request waits for start-up.
    with socket.create_server(("127.0.0.1", 0)) as listener, log_path.open("w") as log_file:
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        command = [sys.executable, "-m", "uvicorn", "--factory", "shiftproof.main:create_app"]
        process = subprocess.Popen(
            [*command, "--fd", str(listener.fileno()), "--log-level", "debug"],
            cwd=Path(__file__).parents[2],
            env=os.environ | environment,
            pass_fds=[listener.fileno()],
            stdout=log_file,
            stderr=subprocess.STDOUT,
        )
    try:
        # macOS has no prlimit and does not enforce RLIMIT_AS.
        if sys.platform == "linux":
            resource.prlimit(process.pid, resource.RLIMIT_AS, (MEMORY_CAP_BYTES, MEMORY_CAP_BYTES))
        with httpx2.Client(
            base_url=base_url, timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False
        ) as http_client:
            yield http_client
    finally:
        process.kill()
        process.wait()
