"""The address by which a client is rate limited.

Only uvicorn reads `X-Forwarded-For`, and only from the proxies in FORWARDED_ALLOW_IPS.
"""

from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request

# One subscriber can use every address of a /64 network.
IPV6_PREFIX_LENGTH = 64


def normalise_address(host: str) -> str:
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), IPV6_PREFIX_LENGTH), strict=False))


async def get_client_address(request: Request) -> str:
    return normalise_address(request.client.host if request.client else "")


ClientAddress = Annotated[str, Depends(get_client_address)]
