from contextlib import contextmanager

import httpx2
from moto.server import ThreadedMotoServer

BUCKET_NAME = "thirdhalf"


@contextmanager
def serve_s3():
    """Serve an empty bucket on loopback and yield the environment variables that select it."""
    server = ThreadedMotoServer(ip_address="127.0.0.1", port=0, verbose=False)
    server.start()
    try:
        endpoint_url = f"http://127.0.0.1:{server.get_host_and_port()[1]}"
        httpx2.put(f"{endpoint_url}/{BUCKET_NAME}", trust_env=False).raise_for_status()
        yield {
            "FILE_STORAGE_URL": f"s3://{BUCKET_NAME}/files",
            "AWS_ENDPOINT_URL": endpoint_url,
            "AWS_ALLOW_HTTP": "true",
            "AWS_REGION": "us-east-1",
            "AWS_ACCESS_KEY_ID": "test",
            "AWS_SECRET_ACCESS_KEY": "test",
        }
    finally:
        server.stop()
