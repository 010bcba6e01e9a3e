import pytest

from towline_server.mail import Mail, MailError, SmtpMailer, send_mail_or_log_error
from towline_server.settings import MailSettings

MAIL = Mail("coach@club.example", "Reset your Towline password", "Your code is 123456")


def test_mail_is_delivered_over_smtp(smtp_server):
    settings = MailSettings(smtp_url=f"smtp://{smtp_server.address}", mail_from="a@club.example")

    SmtpMailer(settings).send_mail(MAIL)

    [message] = smtp_server.messages
    assert message["From"] == "a@club.example"
    assert Mail(message["To"], message["Subject"], message.get_content().strip()) == MAIL


def test_credentials_are_not_sent_without_tls(smtp_server):
    settings = MailSettings(smtp_url=f"smtp://user:secret@{smtp_server.address}")

    with pytest.raises(MailError, match="STARTTLS"):
        SmtpMailer(settings).send_mail(MAIL)

    assert "AUTH" not in smtp_server.commands


def test_failed_delivery_is_logged_without_the_code(caplog):
    send_mail_or_log_error(SmtpMailer(MailSettings(smtp_url=None)), MAIL)

    assert "SMTP_URL is not set" in caplog.text
    assert "123456" not in caplog.text
