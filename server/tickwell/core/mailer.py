import asyncio

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType

from tickwell.core.settings import MailSettings

# For the whole exchange; the library's own timeout applies to each reply.
SEND_TIMEOUT_SECONDS = 20


def join_details(*details: str | None) -> str:
    """Join users' text on one line, so that it can add neither a header nor an entry."""
    return ", ".join(" ".join(detail.split()) for detail in details if detail)


def send_mail(settings: MailSettings, *, recipient: str, subject: str, body: str) -> None:
    config = ConnectionConfig(
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port,
        MAIL_USERNAME=settings.mail_username,
        MAIL_PASSWORD=settings.mail_password,
        MAIL_FROM=settings.mail_from,
        MAIL_FROM_NAME="Tickwell",
        MAIL_STARTTLS=settings.mail_security == "starttls",
        MAIL_SSL_TLS=settings.mail_security == "tls",
        USE_CREDENTIALS=bool(settings.mail_username),
    )
    message = MessageSchema(
        recipients=[recipient], subject=subject, body=body, subtype=MessageType.plain
    )
    asyncio.run(asyncio.wait_for(FastMail(config).send_message(message), SEND_TIMEOUT_SECONDS))
