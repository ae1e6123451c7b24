"""A loopback SMTP server that prints each mail and delivers none: `python -m dev.mail_inbox`."""

import asyncio
from dataclasses import dataclass
from email import message_from_bytes, policy
from pathlib import Path

import typer
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.settings import DevSettings


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class MailInbox:
    def __init__(self) -> None:
        self.mails: asyncio.Queue[Mail] = asyncio.Queue()

    async def listen(self, port: int) -> asyncio.Server:
        return await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost"), "127.0.0.1", port
        )

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802 - aiosmtpd's hook
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = message.get_body()
        text = body.get_content() if body else ""
        self.mails.put_nowait(Mail(envelope.rcpt_tos[0], message["Subject"], text))
        return "250 OK"


async def show_mails(output_directory: Path | None) -> None:
    inbox = MailInbox()
    async with await inbox.listen(DevSettings().smtp_port):
        while True:
            mail = await inbox.mails.get()
            typer.echo(f"\nTo: {mail.recipient}\nSubject: {mail.subject}\n\n{mail.body}")
            if output_directory:
                (output_directory / Path(mail.recipient).name).write_text(mail.body)


def serve_inbox(output_directory: Path | None = None) -> None:
    """Listen on SMTP_PORT. OUTPUT_DIRECTORY gets each recipient's latest mail as a file."""
    asyncio.run(show_mails(output_directory))


if __name__ == "__main__":
    typer.run(serve_inbox)
