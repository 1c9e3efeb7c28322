"""The Redis, S3 and SMTP servers that the suite runs on loopback ports."""

import email
import email.policy
import json
import secrets
from functools import partial

import boto3
from aiosmtpd.controller import Controller
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from redis import Redis, RedisError

from dev.server.mailer import CODE_PATTERN
from tests.integration.support.processes import (
    LOOPBACK_HOST,
    ChildProcess,
    allocate_port,
    wait_until,
)


class RedisServer(ChildProcess):
    """Keeps nothing on disk, so a restart loses every queued task."""

    def __init__(self, directory):
        self.port = allocate_port()
        arguments = ["redis-server", "--bind", LOOPBACK_HOST, "--port", str(self.port)]
        super().__init__([*arguments, "--save", ""], directory / "redis.log", cwd=directory)
        self.url = f"redis://{LOOPBACK_HOST}:{self.port}"
        self.client = Redis.from_url(self.url)

    def start(self):
        super().start()
        wait_until(self.client.ping, "Redis to answer", [RedisError])


class S3Server(ChildProcess):
    """SeaweedFS with one bucket. It refuses unsigned requests."""

    bucket = "varco-photos"
    access_key = "integration"

    def __init__(self, directory):
        self.port = allocate_port()
        self.secret_key = secrets.token_hex(16)
        data_directory = directory / "seaweedfs"
        data_directory.mkdir()
        identity = {
            "name": "varco",
            "credentials": [{"accessKey": self.access_key, "secretKey": self.secret_key}],
            "actions": ["Admin", "Read", "Write", "List"],
        }
        (data_directory / "s3.json").write_text(json.dumps({"identities": [identity]}))
        internal_ports = ["master.port", "volume.port", "filer.port"]
        grpc_ports = [f"{name}.grpc" for name in [*internal_ports, "s3.port"]]
        options = {
            **{name: allocate_port() for name in internal_ports + grpc_ports},
            "dir": ".",
            "ip": LOOPBACK_HOST,
            "ip.bind": LOOPBACK_HOST,
            "master.telemetry": "false",
            "master.peers": "none",
            "master.volumeSizeLimitMB": 64,
            "volume.max": 32,
            "volume.minFreeSpace": "64MiB",
            "filer.localSocket": "filer.sock",
            "s3": "true",
            "s3.config": "s3.json",
            "s3.ip.bind": LOOPBACK_HOST,
            "s3.localSocket": "s3.sock",
            "s3.port": self.port,
            "s3.port.iceberg": 0,
        }
        arguments = ["weed", "server", *(f"-{name}={value}" for name, value in options.items())]
        super().__init__(arguments, directory / "seaweedfs.log", cwd=data_directory)
        self.client = boto3.client(
            "s3",
            endpoint_url=f"http://{LOOPBACK_HOST}:{self.port}",
            aws_access_key_id=self.access_key,
            aws_secret_access_key=self.secret_key,
            region_name="us-east-1",
            config=Config(retries={"total_max_attempts": 1}),
        )

    def create_bucket(self):
        """Create the bucket, and wait until it accepts objects."""
        errors = [BotoCoreError, ClientError]
        wait_until(self.client.list_buckets, "S3 to answer", errors)
        self.client.create_bucket(Bucket=self.bucket)
        # A new SeaweedFS can stall its second write for longer than the API's timeout.
        for key in ("probe-1", "probe-2"):
            put_object = partial(
                self.client.put_object, Bucket=self.bucket, Key=key, Body=bytes(4096)
            )
            wait_until(put_object, f"S3 to store {key}", errors)

    def list_photo_keys(self, photo_id):
        response = self.client.list_objects_v2(Bucket=self.bucket, Prefix=f"photos/{photo_id}")
        return [item["Key"] for item in response.get("Contents", [])]


class SmtpServer:
    def __init__(self):
        self.port = allocate_port()
        self.messages = []
        self._controller = Controller(
            self, hostname=LOOPBACK_HOST, port=self.port, server_hostname="localhost"
        )

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook)
        message = email.message_from_bytes(envelope.content, policy=email.policy.default)
        self.messages.append(message)
        return "250 OK"

    def get_latest_message(self, recipient):
        return next(message for message in reversed(self.messages) if message["To"] == recipient)

    def __enter__(self):
        self._controller.start()
        return self

    def __exit__(self, *_exception_info):
        self._controller.stop()


def extract_code(message):
    return CODE_PATTERN.search(message.get_body("plain").get_content()).group()
