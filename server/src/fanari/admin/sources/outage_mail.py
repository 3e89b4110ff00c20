"""Mails each administrator once when a source has failed for 15 minutes, and once on recovery."""

import asyncio
import logging
from datetime import datetime, timedelta
from itertools import product

from sqlalchemy import func, select

from fanari.admin.models import ReportedOutageRow, StaffLanguage, StaffRow
from fanari.admin.staff.access import find_active_administrators
from fanari.admin.staff.mails import MailTemplate, MailTemplates, send_staff_mail
from fanari.core.database import open_session
from fanari.core.island import ISLAND_TIME_ZONE
from fanari.core.mail import MailError
from fanari.ingest.models import SourceRow
from fanari.ingest.sources import find_sources

MIN_OUTAGE_DURATION = timedelta(minutes=15)

FAILURE_MAIL: MailTemplates = {
    StaffLanguage.ENGLISH: MailTemplate(
        "Fanari: the {record_type} source is failing",
        "Fanari has been unable to read this source since {failing_since} (island time):\n\n"
        "{url}\n\nLast error: {error}\n\n"
        "The app keeps showing the last records it received. Fanari keeps trying, and will write "
        "again when the source recovers.\n\n{backoffice_url}/sources\n",
    ),
    StaffLanguage.GREEK: MailTemplate(
        "Fanari: η πηγή {record_type} δεν λειτουργεί",
        "Το Fanari δεν μπορεί να διαβάσει αυτή την πηγή από τις {failing_since} (ώρα νησιού):\n\n"
        "{url}\n\nΤελευταίο σφάλμα: {error}\n\n"
        "Η εφαρμογή δείχνει τα τελευταία δεδομένα που έλαβε. Το Fanari συνεχίζει να προσπαθεί και "
        "θα σας ενημερώσει όταν η πηγή επανέλθει.\n\n{backoffice_url}/sources\n",
    ),
}

RECOVERY_MAIL: MailTemplates = {
    StaffLanguage.ENGLISH: MailTemplate(
        "Fanari: the {record_type} source has recovered",
        "Fanari can read this source again:\n\n{url}\n",
    ),
    StaffLanguage.GREEK: MailTemplate(
        "Fanari: η πηγή {record_type} επανήλθε",
        "Το Fanari διαβάζει ξανά αυτή την πηγή:\n\n{url}\n",
    ),
}

logger = logging.getLogger(__name__)


def send_outage_mails(*, now: datetime) -> None:
    with open_session() as lock_session:
        # A slow SMTP server can make two runs overlap.
        if not lock_session.scalar(select(func.pg_try_advisory_xact_lock(func.hashtext(__name__)))):
            return
        administrators = find_active_administrators(lock_session)
        for source, staff in product(find_sources(lock_session), administrators):
            try:
                send_due_mail(source, staff, now=now)
            except MailError as error:
                logger.error("outage mail postponed (source_id=%s): %s", source.id, error)


def send_due_mail(source: SourceRow, staff: StaffRow, *, now: datetime) -> None:
    """The report is written after the mail, so a mail that fails is retried by the next run."""
    values = {"record_type": source.record_type, "url": source.display_url}
    with open_session() as session:
        report = session.get(ReportedOutageRow, (source.id, staff.id))
        if source.failing_since is None:
            if report:
                asyncio.run(send_staff_mail(staff, RECOVERY_MAIL, **values))
                session.delete(report)
        elif not report and now - source.failing_since >= MIN_OUTAGE_DURATION:
            values["failing_since"] = (
                f"{source.failing_since.astimezone(ISLAND_TIME_ZONE):%d/%m %H:%M}"
            )
            values["error"] = str(source.last_error)
            asyncio.run(send_staff_mail(staff, FAILURE_MAIL, **values))
            session.add(ReportedOutageRow(source_id=source.id, staff_id=staff.id))
