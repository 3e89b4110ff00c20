from datetime import timedelta

import pytest

from fanari.admin.sources.outage_mail import send_outage_mails
from fanari.admin.tasks import report_source_outages
from fanari.core.clock import get_current_time
from tests.admin.support import ADMINISTRATOR_EMAIL, EDITOR_EMAIL, insert_source, insert_staff
from tests.builders import NOW
from tests.support.processes import FANARI_COMMAND, run_process, wait_until

SOURCE_URL = "https://user:hunter2@feeds.example.com/flights?key=s3cret"
FAILURE_SUBJECT = "Fanari: the flights source is failing"
RECOVERY_SUBJECT = "Fanari: the flights source has recovered"


def set_failing_since(failing_since):
    insert_source("flights", SOURCE_URL, failing_since=failing_since, last_error="status 500")


def run_checks(*elapsed_minutes):
    for minutes in elapsed_minutes:
        send_outage_mails(now=NOW + timedelta(minutes=minutes))


def get_headers(mailbox, header_name):
    return [message[header_name] for message in mailbox.messages]


@pytest.fixture(autouse=True)
def failing_source(database):
    insert_staff(ADMINISTRATOR_EMAIL, is_superuser=True)
    set_failing_since(NOW)


def test_outage_under_15_minutes_sends_nothing(mailbox):
    run_checks(14.99)
    set_failing_since(None)
    run_checks(16)

    assert mailbox.messages == []


def test_outage_sends_a_mail_at_15_minutes(mailbox):
    run_checks(15)

    assert get_headers(mailbox, "Subject") == [FAILURE_SUBJECT]


def test_each_outage_and_recovery_sends_one_mail(mailbox):
    run_checks(15, 16)
    set_failing_since(None)
    run_checks(17, 18)
    set_failing_since(NOW + timedelta(minutes=20))
    run_checks(35, 36)

    assert get_headers(mailbox, "Subject") == [FAILURE_SUBJECT, RECOVERY_SUBJECT, FAILURE_SUBJECT]


def test_only_active_administrators_are_mailed(mailbox):
    insert_staff(EDITOR_EMAIL)
    insert_staff("former@example.com", is_superuser=True, is_active=False)

    run_checks(15)

    assert get_headers(mailbox, "To") == [ADMINISTRATOR_EMAIL]


def test_refused_mail_is_retried_without_repeating_the_others(mailbox):
    insert_staff("second@example.com", is_superuser=True, language="el")
    mailbox.refused_recipients.add(ADMINISTRATOR_EMAIL)
    run_checks(15)
    mailbox.refused_recipients.clear()

    run_checks(16)

    assert get_headers(mailbox, "To") == ["second@example.com", ADMINISTRATOR_EMAIL]


def test_mail_shows_the_url_without_credentials(mailbox):
    run_checks(15)

    lines = mailbox.messages[0].get_content().splitlines()
    assert "https://feeds.example.com/flights?key=***" in lines


def test_worker_process_sends_the_mail(mailbox):
    set_failing_since(get_current_time() - timedelta(minutes=15))
    report_source_outages.delay()

    with run_process([FANARI_COMMAND, "worker", "--concurrency=1"]):
        wait_until(lambda: mailbox.messages)

    assert get_headers(mailbox, "Subject") == [FAILURE_SUBJECT]
