"""The production processes, started from the Procfile, with each dependency behind a proxy."""

import os
import re
import secrets
import signal
import subprocess
import sys
from contextlib import ExitStack, contextmanager
from pathlib import Path

import requests
from sqlalchemy import NullPool, create_engine, text

from tests.database import get_server_address, route_to_loopback_port
from tests.integration.support import catalog
from tests.integration.support.processes import (
    DEFAULT_TIMEOUT_SECONDS,
    LOOPBACK_HOST,
    ChildProcess,
    allocate_port,
    wait_until,
)
from tests.integration.support.services import RedisServer, S3Server, SmtpServer
from tests.tcp_proxy import TcpProxy

SERVER_DIRECTORY = Path(__file__).parents[3]


def read_procfile():
    lines = (SERVER_DIRECTORY / "Procfile").read_text().splitlines()
    return dict(line.split(": ", 1) for line in lines)


class ProductionStack(ExitStack):
    def __init__(self, database_url, directory):
        super().__init__()
        self._database_url = database_url
        self._directory = directory
        self._engine = create_engine(database_url, poolclass=NullPool)
        self.api_url = f"http://{LOOPBACK_HOST}:{allocate_port()}"
        self.socket_url = f"http://{LOOPBACK_HOST}:{allocate_port()}"
        self.issued_tokens = []

    def start(self):
        self._start_services()
        self._process_options = {"cwd": SERVER_DIRECTORY, "env": self._build_environment()}
        commands = read_procfile()
        self._run_command("sh", "-c", commands.pop("release"))
        osm_path = self._directory / "cafes.osm"
        catalog.write_osm_file(osm_path)
        self.run_flask_command("catalog", "import", osm_path)
        self.processes = {name: self._start_process(name, line) for name, line in commands.items()}
        self.s3.create_bucket()
        for url in (self.api_url, self.socket_url):
            wait_until_healthy(url)
        wait_until(lambda: " ready." in self.processes["worker"].read_log(), "the Celery worker")

    def run_flask_command(self, *arguments):
        self._run_command("flask", "--app", "varco", *arguments)

    def query_database(self, sql, **parameters):
        """Run `sql` directly on PostgreSQL, bypassing the proxy."""
        with self._engine.connect() as connection:
            return connection.execute(text(sql), parameters).all()

    @contextmanager
    def lock_table(self, table_name):
        with self._engine.begin() as connection:
            connection.execute(text(f"LOCK TABLE {table_name}"))
            yield

    def kill_api_worker(self):
        worker_pids = re.findall(
            r"Booting worker with pid: (\d+)", self.processes["web"].read_log()
        )
        os.kill(int(worker_pids[-1]), signal.SIGKILL)

    def _run_command(self, *arguments):
        subprocess.run(
            arguments, check=True, timeout=DEFAULT_TIMEOUT_SECONDS, **self._process_options
        )

    def _start_process(self, name, command):
        arguments = ["sh", "-c", f"exec {command}"]
        log_path = self._directory / f"{name}.log"
        return self.enter_context(ChildProcess(arguments, log_path, **self._process_options))

    def _start_services(self):
        self.s3 = self.enter_context(S3Server(self._directory))
        self.redis = self.enter_context(RedisServer(self._directory))
        self.smtp = self.enter_context(SmtpServer())
        upstream_addresses = {
            "postgresql": get_server_address(self._engine),
            "redis": (LOOPBACK_HOST, self.redis.port),
            "s3": (LOOPBACK_HOST, self.s3.port),
            "smtp": (LOOPBACK_HOST, self.smtp.port),
        }
        self.proxies = {
            name: self.enter_context(TcpProxy(address))
            for name, address in upstream_addresses.items()
        }

    def _build_environment(self):
        database_url = route_to_loopback_port(
            self._database_url.set(drivername="postgresql"), self.proxies["postgresql"].port
        )
        return {
            # The scripts of the virtual environment that runs pytest.
            "PATH": os.pathsep.join([str(Path(sys.executable).parent), os.environ["PATH"]]),
            "API_BIND": self.api_url.removeprefix("http://"),
            "SOCKET_BIND": self.socket_url.removeprefix("http://"),
            "BEAT_SCHEDULE_FILE": str(self._directory / "celerybeat-schedule"),
            "DATABASE_URL": database_url.render_as_string(hide_password=False),
            "REDIS_URL": f"redis://{LOOPBACK_HOST}:{self.proxies['redis'].port}/0",
            "SECRET_KEY": secrets.token_hex(32),
            "MAIL_SERVER": LOOPBACK_HOST,
            "MAIL_PORT": str(self.proxies["smtp"].port),
            "MAIL_USE_TLS": "false",
            "MAIL_USERNAME": "",
            "MAIL_DEFAULT_SENDER": "Varco <sign-in@example.org>",
            "S3_ENDPOINT_URL": f"http://{LOOPBACK_HOST}:{self.proxies['s3'].port}",
            "S3_BUCKET": self.s3.bucket,
            "AWS_ACCESS_KEY_ID": self.s3.access_key,
            "AWS_SECRET_ACCESS_KEY": self.s3.secret_key,
            "AWS_DEFAULT_REGION": "us-east-1",
            "AWS_EC2_METADATA_DISABLED": "true",
            "TRUSTED_PROXY_COUNT": "1",
        }


def wait_until_healthy(url):
    wait_until(
        lambda: requests.get(f"{url}/health", timeout=10).status_code == 204,
        f"{url}/health to answer 204",
        [requests.RequestException],
    )
