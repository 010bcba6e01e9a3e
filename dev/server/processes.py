"""Runs the production command `towline-server serve`, for tests and benchmarks."""

import os
import random
import socket
import subprocess
import sys
import time
from collections.abc import Iterator
from contextlib import closing, contextmanager, suppress
from http.client import HTTPConnection
from pathlib import Path

from towline_server.settings import Settings

HOST = "127.0.0.1"
# Below the ephemeral range, where an outgoing connection could take the port before the server.
PORTS = range(9120, 9200)
START_TIMEOUT_SECONDS = 60


def find_free_port() -> int:
    for port in random.sample(PORTS, len(PORTS)):
        with suppress(OSError), socket.create_server((HOST, port)):
            return port
    raise OSError(f"no free port in {PORTS}")


def wait_until_serving(process: subprocess.Popen[bytes], port: int) -> None:
    deadline = time.monotonic() + START_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        with suppress(OSError), closing(HTTPConnection(HOST, port, timeout=5)) as connection:
            connection.request("GET", "/health")
            connection.getresponse()
            return
        time.sleep(0.05)
    raise RuntimeError(f"towline-server did not start on port {port}")


@contextmanager
def run_server_process(settings: Settings, worker_count: int) -> Iterator[int]:
    """Yield the port of a server on the loopback interface."""
    port = find_free_port()
    executable = Path(sys.executable).with_name("towline-server")
    command = [str(executable), "serve", "--port", str(port), "--workers", str(worker_count)]
    environment = {
        **os.environ,
        "DATABASE_URL": settings.database_url,
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "SMTP_URL": "",
    }
    with subprocess.Popen(command, env=environment, stdout=subprocess.DEVNULL) as process:
        try:
            wait_until_serving(process, port)
            yield port
        finally:
            process.terminate()
