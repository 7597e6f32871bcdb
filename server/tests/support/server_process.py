import os
import socket
import subprocess
import sys

import httpx2


class ServerProcess:
    """Uvicorn in its own process. Its loopback port survives a restart."""

    def __init__(self, settings, log_path, application="tickwell.main:app", source_directory=None):
        self.application = application
        self.source_directory = source_directory
        self.log_path = log_path
        self.socket = socket.create_server(("127.0.0.1", 0))
        self.socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        self.address = f"127.0.0.1:{self.socket.getsockname()[1]}"
        self.client = httpx2.Client(base_url=f"http://{self.address}", timeout=60, trust_env=False)
        self.environment = os.environ | {
            "DATABASE_URL": settings.database_url,
            "UVICORN_TIMEOUT_KEEP_ALIVE": "600",
            "JWT_SECRET": settings.jwt_secret.get_secret_value(),
            "PHOTO_DIRECTORY": str(settings.photo_directory),
        }
        self.start_process()

    def start_process(self):
        descriptor = self.socket.fileno()
        command = [sys.executable, "-m", "uvicorn", self.application, "--fd", str(descriptor)]
        with self.log_path.open("a") as log:
            self.process = subprocess.Popen(
                command,
                cwd=self.source_directory,
                env=self.environment,
                pass_fds=[descriptor],
                stdout=log,
                stderr=log,
            )

    def kill_process(self):
        self.process.kill()
        self.process.wait()

    def close(self):
        self.kill_process()
        self.client.close()
        self.socket.close()
