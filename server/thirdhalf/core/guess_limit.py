"""The limit on share-code guesses. Only a miss is counted, so a valid code never calls Redis."""

from collections.abc import AsyncIterator

from fastapi.concurrency import run_in_threadpool

from thirdhalf.core.client_address import ClientAddress
from thirdhalf.core.errors import NotFoundError
from thirdhalf.core.rate_limits import GUESSES_PER_ADDRESS, enforce_rate_limit, reject_if_exceeded


async def limit_share_code_guesses(client_address: ClientAddress) -> AsyncIterator[None]:
    """A route dependency. Over the limit it refuses valid codes too, to hide a correct guess."""
    reject_if_exceeded(GUESSES_PER_ADDRESS, client_address)
    try:
        yield
    except NotFoundError as error:
        if error.code == "share_code_not_found":
            await run_in_threadpool(enforce_rate_limit, GUESSES_PER_ADDRESS, client_address)
        raise
