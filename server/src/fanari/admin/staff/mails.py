from dataclasses import dataclass

from fanari.admin.models import StaffLanguage, StaffRow
from fanari.admin.settings import get_backoffice_config
from fanari.core.mail import Mail, send_mail


@dataclass(frozen=True)
class MailTemplate:
    subject: str
    body: str


MailTemplates = dict[StaffLanguage, MailTemplate]

# A link carries its token in the fragment, which browsers send to no server and so to no log.
INVITATION_MAIL: MailTemplates = {
    StaffLanguage.ENGLISH: MailTemplate(
        "You are invited to the Fanari back office",
        "You have been invited to the Fanari back office. Choose your password here:\n\n"
        "{backoffice_url}/accept-invitation#token={token}\n\n"
        "The link works once and expires in 7 days.\n",
    ),
    StaffLanguage.GREEK: MailTemplate(
        "Πρόσκληση στη διαχείριση του Fanari",
        "Έχετε προσκληθεί στη διαχείριση του Fanari. Ορίστε τον κωδικό σας εδώ:\n\n"
        "{backoffice_url}/accept-invitation#token={token}\n\n"
        "Ο σύνδεσμος ισχύει για μία χρήση και λήγει σε 7 ημέρες.\n",
    ),
}

PASSWORD_RESET_MAIL: MailTemplates = {
    StaffLanguage.ENGLISH: MailTemplate(
        "Reset your Fanari password",
        "Choose a new password for the Fanari back office here:\n\n"
        "{backoffice_url}/reset-password#token={token}\n\n"
        "The link works once and expires in 1 hour. "
        "If you did not ask for it, ignore this message and your password stays the same.\n",
    ),
    StaffLanguage.GREEK: MailTemplate(
        "Επαναφορά κωδικού στο Fanari",
        "Ορίστε νέο κωδικό για τη διαχείριση του Fanari εδώ:\n\n"
        "{backoffice_url}/reset-password#token={token}\n\n"
        "Ο σύνδεσμος ισχύει για μία χρήση και λήγει σε 1 ώρα. "
        "Αν δεν τον ζητήσατε, αγνοήστε το μήνυμα και ο κωδικός σας θα μείνει ο ίδιος.\n",
    ),
}


async def send_staff_mail(staff: StaffRow, templates: MailTemplates, **values: str) -> None:
    config = get_backoffice_config()
    template = templates[staff.language]
    mail = Mail(
        recipient=staff.email,
        subject=template.subject.format(**values),
        body=template.body.format(backoffice_url=f"{config.public_origin}/backoffice", **values),
    )
    await send_mail(mail, config.mail)
