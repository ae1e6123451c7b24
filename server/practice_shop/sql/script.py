"""Splits a script into statements and undoes a phone keyboard's substitutions.

Every replacement keeps the text's length, so that an offset is valid in the original script.
"""

import re
from dataclasses import dataclass

KEYBOARD_CHARACTERS = str.maketrans(
    dict.fromkeys("\u2018\u2019\u201a\u201b\u2032\u00b4\u02bc", "'")
    | dict.fromkeys("\u201c\u201d\u201e\u201f\u2033\u00ab\u00bb", '"')
    | dict.fromkeys("\u00a0\u202f", " ")
)
# Keyboards turn the `--` of a comment into an em dash, U+2014.
TOKEN = re.compile(
    r"""(?P<literal>'[^']*(?:'|\Z)|`[^`]*`|\[[^\]]*\]?)
    |(?P<identifier>"[^"`]*")
    |(?P<ignored>(?:--|\u2014)[^\n]*|/\*.*?(?:\*/|\Z)|[\u200b-\u200f\u2060\ufeff]|[^\S\n])
    |(?P<minus>[\u2010-\u2013\u2212])
    |(?P<separator>;)""",
    re.VERBOSE | re.DOTALL,
)


@dataclass(frozen=True)
class Statement:
    text: str
    offset: int

    @property
    def command(self) -> str:
        """The first word in upper case, such as SELECT."""
        return re.split(r"\W", self.text, maxsplit=1)[0].upper()


def normalize_token(token: re.Match[str]) -> str:
    match token.lastgroup:
        case "identifier":
            # SQLite reads an unknown "name" as text, which hides typos. It never does with `name`.
            return f"`{token[0][1:-1]}`"
        case "ignored":
            return " " * len(token[0])
        case "minus":
            return "-"
        case "separator":
            return "\0"
        case _:
            return token[0]


def split_script(script: str) -> list[Statement]:
    """Return the non-empty statements of `script`, which must not contain NUL."""
    normalized = TOKEN.sub(normalize_token, script.translate(KEYBOARD_CHARACTERS))
    return [
        Statement(match[0].rstrip(), match.start())
        for match in re.finditer(r"[^\s\0][^\0]*", normalized)
    ]
