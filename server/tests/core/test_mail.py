import asyncio

import pytest

from fanari.core.mail import Mail, MailConfig, MailError, send_mail
from tests.support.smtp import run_smtp_server

MAIL = Mail("editor@example.com", "Πρόσκληση", "Καλώς ήρθατε.")


def send_test_mail(smtp_url):
    asyncio.run(send_mail(MAIL, MailConfig(smtp_url, "Fanari <fanari@example.com>")))


def test_greek_text_arrives_intact():
    with run_smtp_server() as mailbox:
        send_test_mail(f"smtp://127.0.0.1:{mailbox.port}")

    [message] = mailbox.messages
    assert (message["Subject"], message.get_content().strip()) == (MAIL.subject, MAIL.body)


def test_credentials_are_not_sent_without_tls():
    with (
        run_smtp_server(auth_require_tls=False) as mailbox,
        pytest.raises(MailError, match="STARTTLS"),
    ):
        send_test_mail(f"smtp://user:password@127.0.0.1:{mailbox.port}")


def test_stopped_server_raises_mail_error():
    with run_smtp_server() as mailbox:
        smtp_url = f"smtp://127.0.0.1:{mailbox.port}"

    with pytest.raises(MailError, match="smtp_host"):
        send_test_mail(smtp_url)
