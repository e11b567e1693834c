import re
import smtplib
import ssl
from email.message import EmailMessage

import pytest
from fastapi.testclient import TestClient
from pydantic import SecretStr

from tests.operations.smtp_server import create_tls_context, run_smtp_server
from vitrine.mail import SmtpMailer
from vitrine.main import create_app

CREDENTIALS = "mail%40example.com:p%40ss%2Fword@"


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    return tmp_path_factory.mktemp("smtp") / "certificate.pem"


@pytest.fixture(scope="module")
def tls_context(certificate_path):
    return create_tls_context(certificate_path)


@pytest.fixture
def smtp_server(encryption, tls_context):
    with run_smtp_server(encryption, tls_context) as server:
        yield server


@pytest.fixture
def request_reset(settings, certificate_path, owner, monkeypatch):
    """Return a function that requests a reset from an app that trusts the server's certificate."""
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    def post_reset_request(smtp_url):
        app = create_app(settings.model_copy(update={"smtp_url": SecretStr(smtp_url)}))
        with TestClient(app) as client:
            return client.post("/auth/reset-request", json={"email": owner.email})

    return post_reset_request


@pytest.mark.parametrize(
    ("prefix", "encryption", "expected_username"),
    [
        ("smtp://", "none", None),
        (f"smtp://{CREDENTIALS}", "starttls", "mail@example.com"),
        (f"smtps://{CREDENTIALS}", "tls", "mail@example.com"),
    ],
)
def test_reset_code_arrives_over_smtp(
    smtp_server, request_reset, owner, caplog, prefix, expected_username
):
    request_reset(prefix + smtp_server.address)

    assert caplog.messages == []
    [message] = smtp_server.messages
    assert (message.recipient, message.username) == (owner.email, expected_username)
    assert any(re.fullmatch(r"\d{6}", line) for line in message.lines)


@pytest.mark.parametrize("encryption", ["tls"])
def test_refused_login_is_logged_without_the_password(smtp_server, request_reset, caplog):
    response = request_reset(f"smtps://mail:wrong-password@{smtp_server.address}")

    assert response.status_code == 204
    assert "SMTPAuthenticationError" in caplog.text
    assert "wrong-password" not in caplog.text


@pytest.mark.parametrize(
    ("scheme", "encryption", "expected_error"),
    [
        ("smtp", "none", smtplib.SMTPNotSupportedError),
        ("smtp", "starttls", ssl.SSLCertVerificationError),
        ("smtps", "tls", ssl.SSLCertVerificationError),
    ],
)
def test_credentials_are_not_sent_without_verified_tls(smtp_server, scheme, expected_error):
    mailer = SmtpMailer(f"{scheme}://{CREDENTIALS}{smtp_server.address}")

    with pytest.raises(expected_error):
        mailer.send_message(EmailMessage())
