"""Mail delivery over SMTP."""

import logging
import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol
from urllib.parse import unquote

from pydantic import AnyUrl

from towline_server.settings import MailSettings

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 20


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class MailError(Exception):
    """The mail was not accepted for delivery."""


class Mailer(Protocol):
    def send_mail(self, mail: Mail) -> None: ...


@dataclass(frozen=True)
class SmtpMailer:
    settings: MailSettings

    def send_mail(self, mail: Mail) -> None:
        url = self.settings.smtp_url
        if url is None:
            raise MailError("SMTP_URL is not set")
        try:
            with open_smtp_connection(url) as connection:
                connection.ehlo()
                # With credentials, STARTTLS is mandatory: the password never travels unencrypted.
                if url.scheme == "smtp" and (url.username or connection.has_extn("starttls")):
                    connection.starttls(context=ssl.create_default_context())
                if url.username:
                    connection.login(unquote(url.username), unquote(url.password or ""))
                connection.send_message(build_message(mail, self.settings.mail_from))
        except OSError as error:
            raise MailError(f"delivery through {url.host} failed: {error}") from error


def open_smtp_connection(url: AnyUrl) -> smtplib.SMTP:
    host, port = str(url.host), url.port or 0
    if url.scheme == "smtps":
        context = ssl.create_default_context()
        return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
    return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)


def build_message(mail: Mail, sender: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = mail.recipient
    message["Subject"] = mail.subject
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message.set_content(mail.body)
    return message


def send_mail_or_log_error(mailer: Mailer, mail: Mail) -> None:
    """Send `mail` from a background task, which has no response to report a failure in."""
    try:
        mailer.send_mail(mail)
    except MailError as error:
        logger.error("The mail %r was not sent: %s", mail.subject, error)
