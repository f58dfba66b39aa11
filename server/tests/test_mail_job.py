from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from sqlalchemy import select, text, update

from shiftproof.jobs.mail import send_pending_mail
from shiftproof.jobs.pending_rows import get_retry_delay
from shiftproof.models.mail import PendingMail
from shiftproof.models.organisation import Org
from shiftproof.services.mail import queue_mail
from tests.support.accounts import create_email_address, create_invite_code, list_pending_mail
from tests.support.mail import delete_pending_mail


@pytest.fixture(autouse=True)
def delete_earlier_mail(session):
    delete_pending_mail(session)


@pytest.fixture
def code(tenant, email):
    return create_invite_code(tenant.admin, email)


@pytest.fixture
def run_job(app, job_settings):
    def run():
        with app.state.session_factory() as job_session:
            send_pending_mail(job_session, job_settings)

    return run


def test_invite_mail_delivers_the_code(inbox, run_job, email, code):
    run_job()

    [message] = inbox.messages
    assert message["To"] == email
    assert code in message.get_content()


@pytest.mark.usefixtures("code")
def test_mail_is_sent_once(inbox, run_job):
    run_job()
    run_job()

    assert len(inbox.messages) == 1


@pytest.mark.usefixtures("inbox")
@pytest.mark.parametrize("table", ["invites", "pending_mail"])
def test_sent_code_is_not_in_the_database(session, run_job, code, table):
    run_job()

    rows = session.scalars(text(f"SELECT replace(t::text, '-', '') FROM {table} t"))
    assert [row for row in rows if code.replace("-", "") in row] == []


def test_org_name_stays_text(session, tenant, inbox, run_job, email):
    name = "Café <b>\r\nBcc: other@example.com"
    session.execute(update(Org).filter_by(id=tenant.org_id).values(name=name))
    session.commit()
    create_invite_code(tenant.admin, email)

    run_job()

    [message] = inbox.messages
    assert (message["Bcc"], message.get_content_type()) == (None, "text/plain")
    assert "Café <b> Bcc: other@example.com" in message.get_content()


@pytest.mark.usefixtures("code")
def test_unreachable_server_keeps_the_mail(client, run_job, email):
    run_job()

    assert [mail.attempt_count for mail in list_pending_mail(client, email)] == [1]


@pytest.mark.usefixtures("code", "inbox")
def test_server_without_starttls_gets_no_mail(client, job_settings, run_job, email):
    job_settings.smtp_security = "starttls"

    run_job()

    assert len(list_pending_mail(client, email)) == 1


@pytest.mark.usefixtures("code")
@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(4, 0), (5, 1)])
def test_refused_mail_is_retried_after_the_delay(
    inbox, run_job, email, elapsed_seconds, expected_count
):
    inbox.refused_recipients.add(email)
    with time_machine.travel(datetime.now(UTC), tick=False) as clock:
        run_job()
        inbox.refused_recipients.clear()
        clock.shift(elapsed_seconds)

        run_job()

    assert len(inbox.messages) == expected_count


def test_retry_delay_grows_to_10_minutes():
    delays = [get_retry_delay(attempt_count).seconds for attempt_count in range(1, 6)]

    assert delays == [5, 30, 120, 600, 600]


@pytest.mark.usefixtures("code")
def test_refused_mail_does_not_hold_back_the_next(tenant, inbox, run_job, email):
    inbox.refused_recipients.add(email)
    next_email = create_email_address()
    create_invite_code(tenant.admin, next_email)

    run_job()

    assert [message["To"] for message in inbox.messages] == [next_email]


def test_failure_log_omits_the_code(inbox, run_job, email, code, caplog):
    inbox.refused_recipients.add(email)

    run_job()

    assert "failed on attempt 1" in caplog.text
    assert code not in caplog.text


def test_expired_mail_is_deleted_unsent(client, session, inbox, run_job, email):
    expires_at = datetime.now(UTC) - timedelta(seconds=1)
    queue_mail(session, recipient=email, subject="Code", body="ABCDE", expires_at=expires_at)
    session.commit()

    run_job()

    assert (inbox.messages, list_pending_mail(client, email)) == ([], [])


@pytest.mark.usefixtures("code")
def test_mail_claimed_by_another_worker_is_skipped(session, inbox, run_job):
    session.execute(select(PendingMail).with_for_update())

    run_job()

    assert inbox.messages == []
