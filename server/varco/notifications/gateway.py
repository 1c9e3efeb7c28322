from typing import Protocol

from varco.settings import Settings


class PushGateway(Protocol):
    pass


class SocketIoPushGateway:
    def __init__(self, settings: Settings) -> None:
        self._redis_url = settings["REDIS_URL"]
