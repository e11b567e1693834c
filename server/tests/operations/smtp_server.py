"""Twisted's SMTP server on loopback: `python smtp_server.py CERTIFICATE_PATH`.

It writes a self-signed certificate for 127.0.0.1 to CERTIFICATE_PATH. Then it prints one JSON line
with its ports, and one per received message.
"""

import json
import sys
from datetime import UTC, datetime, timedelta
from ipaddress import ip_address
from pathlib import Path

from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from twisted.cred.checkers import InMemoryUsernamePasswordDatabaseDontUse
from twisted.cred.portal import Portal
from twisted.internet import defer, reactor, ssl
from twisted.mail import imap4, smtp

HOST = "127.0.0.1"


class PrintedMessage:
    def __init__(self, recipient, username):
        self.record = {"recipient": recipient, "username": username, "lines": []}

    def lineReceived(self, line):
        self.record["lines"].append(line.decode())

    def eomReceived(self):
        print(json.dumps(self.record), flush=True)
        return defer.succeed(None)


class Delivery:
    def __init__(self, username):
        self.username = username

    def receivedHeader(self, helo, origin, recipients):
        return None

    def validateFrom(self, helo, origin):
        return origin

    def validateTo(self, user):
        return lambda: PrintedMessage(str(user), self.username)


class Realm:
    def requestAvatar(self, username, mind, *interfaces):
        return smtp.IMessageDelivery, Delivery(username.decode()), lambda: None


class ServerFactory(smtp.SMTPFactory):
    def __init__(self, starttls_options=None):
        checker = InMemoryUsernamePasswordDatabaseDontUse()
        checker.addUser(b"mail@example.com", b"p@ss/word")
        super().__init__(Portal(Realm(), [checker]))
        self.starttls_options = starttls_options

    def protocol(self):
        server = smtp.ESMTP({b"PLAIN": imap4.PLAINCredentials}, self.starttls_options)
        server.delivery = Delivery(None)
        return server


def create_tls_options(certificate_path):
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=Test SMTP server")
    now = datetime.now(UTC)
    certificate_pem = (
        x509.CertificateBuilder(name, name, key.public_key(), 1, now, now + timedelta(days=1))
        .add_extension(x509.SubjectAlternativeName([x509.IPAddress(ip_address(HOST))]), False)
        .sign(key, hashes.SHA256())
        .public_bytes(Encoding.PEM)
    )
    certificate_path.write_bytes(certificate_pem)
    key_pem = key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    return ssl.PrivateCertificate.loadPEM(certificate_pem + key_pem).options()


if __name__ == "__main__":
    tls_options = create_tls_options(Path(sys.argv[1]))
    listeners = {
        "plain": reactor.listenTCP(0, ServerFactory(), interface=HOST),
        "starttls": reactor.listenTCP(0, ServerFactory(tls_options), interface=HOST),
        "tls": reactor.listenSSL(0, ServerFactory(), tls_options, interface=HOST),
    }
    ports = {name: listener.getHost().port for name, listener in listeners.items()}
    print(json.dumps(ports), flush=True)
    reactor.run()
