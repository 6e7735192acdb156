"""Serves the development API on a temporary database and a free port, until stdin closes."""

import signal
import socket
import sys
import threading
from pathlib import Path
from tempfile import TemporaryDirectory

import uvicorn
from dev.app import DevSettings, create_dev_app
from dev.databases import create_temporary_database
from loadstar.core.database import Database
from loadstar.foods.seeding import seed_foods


def stop_at_end_of_input(server: uvicorn.Server) -> None:
    """The pipe also closes when the parent process is killed, so the database is still dropped."""
    sys.stdin.read()
    server.should_exit = True


def main() -> None:
    # The default handler would exit without running the context managers below.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with (
        create_temporary_database() as database_url,
        TemporaryDirectory() as media_directory,
        socket.create_server(("127.0.0.1", 0)) as listener,
    ):
        settings = DevSettings(
            database_url=database_url,
            model_directory=None,
            media_directory=Path(media_directory),
        )
        with Database(settings).session_factory.begin() as db:
            seed_foods(db)
        # Jobs run only when a test asks, so that none changes a plan in the middle of one.
        app = create_dev_app(settings, should_run_jobs=False)
        # A keep-alive timeout during a test would race with the reuse of its connection.
        server = uvicorn.Server(
            uvicorn.Config(app, log_level="warning", timeout_keep_alive=3600)
        )
        threading.Thread(
            target=stop_at_end_of_input, args=[server], daemon=True
        ).start()
        sys.stdout.write(f"http://127.0.0.1:{listener.getsockname()[1]}\n")
        sys.stdout.flush()
        server.run(sockets=[listener])


if __name__ == "__main__":
    main()
