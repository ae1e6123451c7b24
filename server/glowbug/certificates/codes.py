"""Verification codes."""

import secrets
import unicodedata

CODE_LENGTH = 10
# Leaves out 0, O, 1, I and L, which readers confuse.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def normalize_code(text: str) -> str:
    """Return a typed code as it is stored: in upper case, without spaces or dashes."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKC", text))).upper()


def format_code(code: str) -> str:
    return f"{code[: CODE_LENGTH // 2]}-{code[CODE_LENGTH // 2 :]}"
