"""The object store that holds photo variants."""

from collections.abc import Iterator
from contextlib import contextmanager
from functools import cached_property
from typing import Any, Protocol
from uuid import UUID

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from flask import redirect
from werkzeug import Response

from varco.photos.images import PhotoVariant
from varco.settings import Settings

S3_CONNECT_TIMEOUT_SECONDS = 2
S3_READ_TIMEOUT_SECONDS = 4
PRESIGNED_URL_LIFETIME_SECONDS = 300
OBJECT_CACHE_CONTROL = "private, max-age=86400"


class StorageError(Exception):
    """The object store refused a request or did not answer within the timeout."""


class PhotoStorage(Protocol):
    def put_object(self, key: str, jpeg_bytes: bytes) -> None:
        """Store `jpeg_bytes` under `key`, or raise StorageError."""

    def delete_object(self, key: str) -> None:
        """Delete `key` if it exists, or raise StorageError."""

    def create_download_response(self, key: str) -> Response:
        """Return the HTTP response that leads a client to the object under `key`."""


class S3PhotoStorage:
    """A private bucket in any S3-compatible store."""

    def __init__(self, settings: Settings) -> None:
        self._bucket = settings["S3_BUCKET"]
        self._endpoint_url = settings["S3_ENDPOINT_URL"]

    @cached_property
    def _client(self) -> Any:
        """Created on first use, since boto3's search for credentials can use the network."""
        return boto3.Session().client(
            "s3",
            endpoint_url=self._endpoint_url,
            config=Config(
                connect_timeout=S3_CONNECT_TIMEOUT_SECONDS,
                read_timeout=S3_READ_TIMEOUT_SECONDS,
                retries={"total_max_attempts": 1},
                signature_version="s3v4",
                # Several S3-compatible stores reject the checksum trailers sent by default.
                request_checksum_calculation="when_required",
            ),
        )

    def put_object(self, key: str, jpeg_bytes: bytes) -> None:
        with _translate_boto_errors(key):
            self._client.put_object(
                Bucket=self._bucket,
                Key=key,
                Body=jpeg_bytes,
                ContentType="image/jpeg",
                CacheControl=OBJECT_CACHE_CONTROL,
            )

    def delete_object(self, key: str) -> None:
        with _translate_boto_errors(key):
            self._client.delete_object(Bucket=self._bucket, Key=key)

    def create_download_response(self, key: str) -> Response:
        # Signing needs no request to the store, so a hung store holds no API thread.
        with _translate_boto_errors(key):
            url = self._client.generate_presigned_url(
                "get_object",
                Params={"Bucket": self._bucket, "Key": key},
                ExpiresIn=PRESIGNED_URL_LIFETIME_SECONDS,
            )
        return redirect(url)


def format_object_key(photo_id: UUID, variant: PhotoVariant) -> str:
    return f"photos/{photo_id}-{variant}.jpg"


@contextmanager
def _translate_boto_errors(key: str) -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        raise StorageError(f"S3 request for key {key} failed") from error
