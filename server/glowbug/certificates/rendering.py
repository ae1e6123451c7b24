"""The values that the public page and the shared document show."""

import segno

from glowbug.certificates.schemas import CertificateDetails
from glowbug.pages.rendering import environment


def build_template_context(certificate: CertificateDetails, base_url: str) -> dict[str, object]:
    page_url = f"{base_url}certificates/{certificate.code}"
    issued_on = certificate.issued_on
    return {
        "certificate": certificate,
        "issue_date": f"{issued_on:%B} {issued_on.day}, {issued_on.year}",
        "page_url": page_url,
        "icon_url": f"{base_url}icon.png",
        "qr_code_url": segno.make_qr(page_url).svg_data_uri(dark="#1E1B4B", light="#FFFFFF"),
    }


def render_document(certificate: CertificateDetails, base_url: str) -> str:
    template = environment.get_template("certificates/document.html")
    return template.render(build_template_context(certificate, base_url))
