import socket
import threading
from contextlib import contextmanager

import uvicorn


@contextmanager
def serve_app(app, *, log_level="warning"):
    """Serve the ASGI `app` on a free loopback port and yield its base URL."""
    server = uvicorn.Server(uvicorn.Config(app, log_level=log_level, timeout_graceful_shutdown=1))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = threading.Thread(target=server.run, args=([listener],), daemon=True)
        thread.start()
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        thread.join(timeout=5)
