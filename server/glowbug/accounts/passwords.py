"""Password hashing. bcrypt takes a noticeable time by design, so it runs in a thread."""

import unicodedata

from passlib.context import CryptContext
from starlette.concurrency import run_in_threadpool

# Plain bcrypt reads only the first 72 bytes of a password.
password_context = CryptContext(schemes=["bcrypt_sha256"])


def normalize_password(password: str) -> str:
    """Keyboards differ in whether they send an accented letter composed or decomposed."""
    return unicodedata.normalize("NFKC", password)


async def hash_password(password: str) -> str:
    return await run_in_threadpool(password_context.hash, normalize_password(password))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """For a `password_hash` of None, verify a dummy hash, so that timing reveals no account."""
    return await run_in_threadpool(
        password_context.verify, normalize_password(password), password_hash
    )
