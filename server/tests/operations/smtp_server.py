"""A loopback SMTP server with real TLS. It implements only the commands that smtplib sends."""

import ssl
import subprocess
from base64 import b64decode
from contextlib import contextmanager, suppress
from socketserver import StreamRequestHandler, TCPServer
from threading import Thread
from types import SimpleNamespace

HOST = "127.0.0.1"
ACCEPTED_CREDENTIALS = ("mail@example.com", "p@ss/word")


def create_tls_context(certificate_path):
    """Write a self-signed certificate for `HOST`, and return a server context that presents it."""
    key_path = certificate_path.with_suffix(".key")
    command = ["openssl", "req", "-x509", "-newkey", "rsa:2048", "-nodes"]
    names = ["-subj", "/CN=Test SMTP server", "-addext", f"subjectAltName=IP:{HOST}"]
    subprocess.run([*command, *names, "-keyout", key_path, "-out", certificate_path], check=True)
    tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    tls_context.load_cert_chain(certificate_path, key_path)
    return tls_context


class SmtpHandler(StreamRequestHandler):
    username = None
    recipient = None

    def handle(self):
        # A client that does not trust the certificate aborts the handshake.
        with suppress(OSError):
            if self.server.encryption == "tls":
                self.start_tls()
            self.send_reply("220 Ready")
            while line := self.rfile.readline():
                self.handle_command(*line.decode().split())
        self.request.close()

    def handle_command(self, command, *arguments):
        match command.upper():
            case "EHLO":
                extensions = ["250-STARTTLS"] if self.server.encryption == "starttls" else []
                self.send_reply(f"250-{HOST}", *extensions, "250 AUTH PLAIN")
            case "STARTTLS":
                self.send_reply("220 Ready")
                self.start_tls()
            case "AUTH":
                _, self.username, password = b64decode(arguments[1]).decode().split("\0")
                is_accepted = (self.username, password) == ACCEPTED_CREDENTIALS
                self.send_reply("235 OK" if is_accepted else "535 Invalid credentials")
            case "MAIL":
                self.send_reply("250 OK")
            case "RCPT":
                self.recipient = arguments[0].partition(":")[2].strip("<>")
                self.send_reply("250 OK")
            case "DATA":
                self.receive_message()
            case "QUIT":
                self.send_reply("221 Closing")

    def receive_message(self):
        self.send_reply("354 Start mail input")
        lines = [line.decode().rstrip() for line in iter(self.rfile.__next__, b".\r\n")]
        self.server.messages.append(
            SimpleNamespace(recipient=self.recipient, username=self.username, lines=lines)
        )
        self.send_reply("250 OK")

    def send_reply(self, *lines):
        self.wfile.write("".join(f"{line}\r\n" for line in lines).encode())

    def start_tls(self):
        self.request = self.server.tls_context.wrap_socket(self.request, server_side=True)
        self.setup()


class SmtpServer(TCPServer):
    def __init__(self, encryption, tls_context):
        super().__init__((HOST, 0), SmtpHandler)
        self.encryption = encryption
        self.tls_context = tls_context
        self.address = f"{HOST}:{self.server_address[1]}"
        self.messages = []


@contextmanager
def run_smtp_server(encryption, tls_context):
    """Serve in a thread. `encryption` is "none", "starttls" or "tls"."""
    with SmtpServer(encryption, tls_context) as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.05}).start()
        try:
            yield server
        finally:
            server.shutdown()
