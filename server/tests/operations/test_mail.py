import json
import re
import smtplib
import ssl
import subprocess
import sys
from email.message import EmailMessage
from pathlib import Path
from types import SimpleNamespace

import pytest
from fastapi.testclient import TestClient
from pydantic import SecretStr

from vitrine.mail import SmtpMailer
from vitrine.main import create_app

CREDENTIALS = "mail%40example.com:p%40ss%2Fword@"


@pytest.fixture(scope="module")
def smtp_server(tmp_path_factory):
    certificate_path = tmp_path_factory.mktemp("smtp") / "certificate.pem"
    command = [sys.executable, Path(__file__).with_name("smtp_server.py"), certificate_path]
    with subprocess.Popen(command, stdout=subprocess.PIPE) as process:
        ports = json.loads(process.stdout.readline())
        yield SimpleNamespace(
            certificate_path=certificate_path,
            get_url=lambda prefix, listener: f"{prefix}127.0.0.1:{ports[listener]}",
            read_message=lambda: json.loads(process.stdout.readline()),
        )
        process.terminate()


@pytest.fixture
def request_reset(settings, smtp_server, owner, monkeypatch):
    """Return a function that requests a reset from an app that trusts the server's certificate."""
    monkeypatch.setenv("SSL_CERT_FILE", str(smtp_server.certificate_path))

    def post_reset_request(smtp_url):
        app = create_app(settings.model_copy(update={"smtp_url": SecretStr(smtp_url)}))
        with TestClient(app) as client:
            return client.post("/auth/reset-request", json={"email": owner.email})

    return post_reset_request


@pytest.mark.parametrize(
    ("prefix", "listener", "expected_username"),
    [
        ("smtp://", "plain", None),
        (f"smtp://{CREDENTIALS}", "starttls", "mail@example.com"),
        (f"smtps://{CREDENTIALS}", "tls", "mail@example.com"),
    ],
)
def test_reset_code_arrives_over_smtp(
    smtp_server, request_reset, owner, caplog, prefix, listener, expected_username
):
    request_reset(smtp_server.get_url(prefix, listener))

    assert caplog.messages == []
    message = smtp_server.read_message()
    assert (message["recipient"], message["username"]) == (owner.email, expected_username)
    assert any(re.fullmatch(r"\d{6}", line) for line in message["lines"])


def test_refused_login_is_logged_without_the_password(smtp_server, request_reset, caplog):
    response = request_reset(smtp_server.get_url("smtps://mail:wrong-password@", "tls"))

    assert response.status_code == 204
    assert "SMTPAuthenticationError" in caplog.text
    assert "wrong-password" not in caplog.text


@pytest.mark.parametrize(
    ("scheme", "listener", "expected_error"),
    [
        ("smtp", "plain", smtplib.SMTPNotSupportedError),
        ("smtp", "starttls", ssl.SSLCertVerificationError),
        ("smtps", "tls", ssl.SSLCertVerificationError),
    ],
)
def test_credentials_are_not_sent_without_verified_tls(
    smtp_server, scheme, listener, expected_error
):
    mailer = SmtpMailer(smtp_server.get_url(f"{scheme}://{CREDENTIALS}", listener))

    with pytest.raises(expected_error):
        mailer.send_message(EmailMessage())
