"""The `glowbug certificates` commands."""

import asyncio

import typer

from glowbug.certificates import service
from glowbug.certificates.schemas import CertificateDetails
from glowbug.core.database import open_session
from glowbug.core.settings import DatabaseSettings

certificates_cli = typer.Typer(help="Manage certificates.", no_args_is_help=True)


async def revoke_certificate_by_code(code: str) -> CertificateDetails:
    async with open_session(DatabaseSettings()) as session:
        certificate = await service.find_certificate(session, code)
        if certificate is None:
            raise typer.BadParameter(f"no certificate has the code {code!r}", param_hint="CODE")
        await service.revoke_certificate(session, certificate)
        return service.build_details(certificate)


@certificates_cli.command("revoke")
def run_revoke_command(code: str) -> None:
    """Mark a certificate as revoked, on its public page and on its holder's devices."""
    certificate = asyncio.run(revoke_certificate_by_code(code))
    typer.echo(f"{certificate.code}: course={certificate.course_title!r}, status=revoked")
