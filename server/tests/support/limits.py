from thirdhalf.core.rate_limits import build_counter_key, get_rate_limiter

# The host that Starlette's TestClient reports.
CLIENT_ADDRESS = "testclient"


def exhaust_limit(limit, *identifiers):
    """Fill the counter, so that the next request is the first one over `limit`."""
    key = build_counter_key(limit, identifiers)
    get_rate_limiter().shared_counters.hit(limit, key, cost=limit.amount)
