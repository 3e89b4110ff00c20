from dataclasses import dataclass, field
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from urllib.parse import unquote, urlsplit

import aiosmtplib

SMTP_TIMEOUT_SECONDS = 15


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


@dataclass(frozen=True)
class MailConfig:
    smtp_url: str = field(repr=False)
    sender: str


class MailError(Exception):
    """The SMTP server was unreachable or refused the message."""


def build_message(mail: Mail, *, sender: str) -> EmailMessage:
    _name, sender_address = parseaddr(sender)
    message = EmailMessage()
    message["From"] = sender
    message["To"] = mail.recipient
    message["Subject"] = mail.subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(mail.body, cte="quoted-printable")
    return message


async def send_mail(mail: Mail, config: MailConfig) -> None:
    url = urlsplit(config.smtp_url)
    uses_implicit_tls = url.scheme == "smtps"
    try:
        await aiosmtplib.send(
            build_message(mail, sender=config.sender),
            hostname=url.hostname,
            port=url.port,
            username=unquote(url.username) if url.username else None,
            password=unquote(url.password) if url.password else None,
            use_tls=uses_implicit_tls,
            # True refuses to send credentials unencrypted. None upgrades if the server offers it.
            start_tls=True if url.username and not uses_implicit_tls else None,
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    except (aiosmtplib.SMTPException, OSError) as error:
        raise MailError(f"mail not sent (smtp_host={url.hostname}): {error}") from error
