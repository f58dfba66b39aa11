"""The mail job against an SMTP server that requires TLS and a login."""

from contextlib import ExitStack
from datetime import UTC, datetime, timedelta

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from shiftproof.jobs.mail import send_pending_mail
from shiftproof.services.mail import queue_mail
from tests.support.accounts import create_email_address
from tests.support.certificates import create_certificate
from tests.support.loopback import LOOPBACK_ADDRESS
from tests.support.mail import Inbox, delete_pending_mail

USERNAME = "shiftproof"
PASSWORD = "pässword with spaces"

pytestmark = pytest.mark.filterwarnings("ignore:Requiring AUTH while not requiring TLS")


class LoginInbox(Inbox):
    def __init__(self):
        super().__init__()
        self.login_count = 0

    def authenticate(self, _server, _session, _envelope, _mechanism, credentials):
        self.login_count += 1
        is_valid = tuple(credentials) == (USERNAME.encode(), PASSWORD.encode())
        return AuthResult(success=is_valid, handled=False)


@pytest.fixture(params=["starttls", "tls"])
def job_settings(request, job_settings):
    credentials = {"smtp_username": USERNAME, "smtp_password": SecretStr(PASSWORD)}
    return job_settings.model_copy(update={"smtp_security": request.param, **credentials})


@pytest.fixture
def certificate(tmp_path, monkeypatch):
    trusted_certificate = create_certificate(tmp_path)
    monkeypatch.setenv("SSL_CERT_FILE", str(trusted_certificate.path))
    return trusted_certificate


@pytest.fixture
def start_server(job_settings):
    with ExitStack() as stack:

        def start(certificate):
            inbox = LoginInbox()
            if job_settings.smtp_security == "starttls":
                options = {"tls_context": certificate.server_context, "require_starttls": True}
            else:
                # aiosmtpd's check for TLS recognises only STARTTLS.
                options = {"ssl_context": certificate.server_context, "auth_require_tls": False}
            controller = Controller(
                inbox,
                hostname=LOOPBACK_ADDRESS,
                port=job_settings.smtp_port,
                authenticator=inbox.authenticate,
                auth_required=True,
                **options,
            )
            controller.start()
            stack.callback(controller.stop)
            return inbox

        yield start


def send_one_mail(session, job_settings):
    delete_pending_mail(session)
    queue_mail(
        session,
        recipient=create_email_address(),
        subject="Your code",
        body="ABCDE",
        expires_at=datetime.now(UTC) + timedelta(hours=1),
    )
    session.commit()
    send_pending_mail(session, job_settings)


def test_mail_is_delivered_after_the_login(session, job_settings, start_server, certificate):
    inbox = start_server(certificate)

    send_one_mail(session, job_settings)

    assert [message["Subject"] for message in inbox.messages] == ["Your code"]


def test_refused_login_is_logged(session, job_settings, start_server, certificate, caplog):
    start_server(certificate)
    job_settings.smtp_password = SecretStr("wrong password")

    send_one_mail(session, job_settings)

    assert "failed on attempt 1 with SMTPAuthenticationError" in caplog.text


def test_untrusted_server_gets_no_password(session, job_settings, start_server, tmp_path):
    inbox = start_server(create_certificate(tmp_path))

    send_one_mail(session, job_settings)

    assert inbox.login_count == 0


def test_server_with_another_hosts_certificate_gets_no_password(
    session, job_settings, start_server, tmp_path, monkeypatch
):
    certificate = create_certificate(tmp_path, address="127.0.0.2")
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate.path))
    inbox = start_server(certificate)

    send_one_mail(session, job_settings)

    assert inbox.login_count == 0


def test_untrusted_certificate_is_logged(session, job_settings, start_server, tmp_path, caplog):
    start_server(create_certificate(tmp_path))

    send_one_mail(session, job_settings)

    [message] = [message for message in caplog.messages if "failed on attempt" in message]
    assert "SSLCertVerificationError" in message
