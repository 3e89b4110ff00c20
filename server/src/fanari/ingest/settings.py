from typing import Annotated

from pydantic import field_validator
from pydantic_settings import NoDecode

from fanari.core.settings import EnvironmentSettings


class IngestSettings(EnvironmentSettings):
    # Comma-separated host names or addresses, as they are written in URLs, without a port.
    allowed_private_hosts: Annotated[frozenset[str], NoDecode] = frozenset()

    @field_validator("allowed_private_hosts", mode="before")
    @classmethod
    def split_hosts(cls, hosts: object) -> object:
        if isinstance(hosts, str):
            return {host.strip(" []").lower() for host in hosts.split(",")}
        return hosts
