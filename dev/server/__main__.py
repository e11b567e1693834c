"""The dev entry point of the API: `python -m dev.server`, with `server/` on PYTHONPATH."""

import argparse
import signal
import socket
import sys
from contextlib import ExitStack, suppress
from email.message import EmailMessage
from pathlib import Path
from tempfile import TemporaryDirectory

import uvicorn
from fastapi.middleware.cors import CORSMiddleware

from dev.server.databases import (
    PostgresUnavailableError,
    create_temporary_database,
    get_database_url,
    prepare_database,
)
from dev.server.sample_store import seed_sample_store
from vitrine.config import Settings
from vitrine.main import create_app

JWT_SECRET = "dev-only-secret-that-signs-sample-logins"
PHOTO_DIRECTORY = Path(__file__).parents[2] / "build" / "photos"
PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1):\d+"
# Test suites sign up thousands of users from loopback, and reuse the sample logins.
ATTEMPT_LIMIT = 1_000_000


class ConsoleMailer:
    def send_message(self, message: EmailMessage) -> None:
        print(f"Mail to {message['To']}: {message['Subject']}\n{message.get_content()}", flush=True)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=0, help="default: any free port")
    parser.add_argument("--temporary", action="store_true", help="drop all data on exit")
    parser.add_argument("--sample-items", type=int, default=0, help="size of the sample store")
    return parser.parse_args()


def create_settings(stack: ExitStack, *, is_temporary: bool) -> Settings:
    if is_temporary:
        database_url = stack.enter_context(create_temporary_database())
        photo_directory = Path(stack.enter_context(TemporaryDirectory()))
    else:
        database_url, photo_directory = get_database_url(), PHOTO_DIRECTORY
        prepare_database(database_url)
    return Settings(
        database_url=database_url,
        jwt_secret=JWT_SECRET,
        photo_directory=photo_directory,
        attempts_per_address=ATTEMPT_LIMIT,
        attempts_per_account=ATTEMPT_LIMIT,
    )


def run_server(arguments: argparse.Namespace) -> None:
    with ExitStack() as stack:
        listener = stack.enter_context(socket.create_server((arguments.host, arguments.port)))
        settings = create_settings(stack, is_temporary=arguments.temporary)
        app = create_app(settings, ConsoleMailer())
        if arguments.sample_items:
            seed_sample_store(app.state.session_factory, settings, arguments.sample_items)

        # Phones need no CORS. The preview does, because Metro serves it from another port.
        cors_app = CORSMiddleware(
            app,
            allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["*"],
        )
        print(f"API listening on http://127.0.0.1:{listener.getsockname()[1]}", flush=True)
        uvicorn.Server(uvicorn.Config(cors_app, log_level="warning")).run([listener])


if __name__ == "__main__":
    # Raising KeyboardInterrupt on SIGTERM too lets the exit stack drop a temporary database.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    try:
        with suppress(KeyboardInterrupt):
            run_server(parse_arguments())
    except (PostgresUnavailableError, OSError) as error:
        sys.exit(str(error))
