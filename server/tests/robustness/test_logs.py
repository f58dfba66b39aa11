"""Drives every flow that carries a secret, then searches the logs for those secrets."""

import logging
from uuid import uuid4

from shiftproof.jobs.mail import send_pending_mail
from tests.robustness.api_process import run_api_process
from tests.robustness.secret_flows import (
    cause_server_error,
    use_invite_code,
    use_password,
    use_reset_code,
    use_single_sign_on,
    use_socket,
)
from tests.support.accounts import (
    create_email_address,
    read_invite_code,
    read_reset_code,
    register_user,
    send_invite,
)
from tests.support.mail import delete_pending_mail
from tests.support.oidc_provider import run_provider


def test_api_log_holds_no_secret(client, settings, session, tenant, tmp_path):
    log_path, email, client_secret = tmp_path / "output.log", create_email_address(), uuid4().hex
    with (
        run_provider() as provider,
        run_api_process(
            settings,
            log_path,
            OIDC_ISSUER=provider.issuer,
            OIDC_CLIENT_ID="shiftproof",
            OIDC_CLIENT_SECRET=client_secret,
        ) as http_client,
    ):
        secrets = [
            client_secret,
            settings.jwt_secret.get_secret_value(),
            *cause_server_error(http_client, session),
            *use_socket(http_client, tenant.worker),
            *use_password(http_client, email),
            *use_reset_code(http_client, client, email),
            *use_invite_code(http_client, tenant.admin),
            *use_single_sign_on(http_client, provider),
        ]

    log = log_path.read_text()
    # An empty log would also hold no secret.
    expected_texts = ["UndefinedTable", "/ws", "/auth/refresh", "/auth/oidc/callback"]
    assert [expected for expected in expected_texts if expected not in log] == []
    assert [secret for secret in secrets if secret in log] == []


def test_mail_job_log_holds_no_code(client, session, tenant, inbox, job_settings, caplog):
    delete_pending_mail(session)
    invited_email, reset_email = create_email_address(), create_email_address()
    send_invite(tenant.admin, invited_email)
    register_user(client, email=reset_email)
    client.post("/auth/password/forgot", json={"email": reset_email})
    codes = [read_invite_code(client, invited_email), read_reset_code(client, reset_email)]
    inbox.refused_recipients.add(reset_email)
    # This logger belongs to the test's SMTP server.
    caplog.set_level(logging.CRITICAL, "mail.log")
    caplog.set_level(logging.DEBUG)

    send_pending_mail(session, job_settings)

    # One mail was sent and one was refused, so both paths have logged.
    assert len(inbox.messages) == 1
    assert "failed on attempt 1" in caplog.text
    assert [code for code in codes if code in caplog.text] == []
