"""Compares typed answers as lib/tasks/typed-answer.ts does. Both run tests/vectors/."""

import re
import unicodedata
from collections.abc import Sequence

INVISIBLE_CHARACTERS = re.compile(r"[\u00AD\u200B-\u200F\u202A-\u202E\u2060\uFEFF]")
SINGLE_QUOTES = re.compile(r"[\u2018-\u201B\u2032\u00B4\u02BC]")
DOUBLE_QUOTES = re.compile(r"[\u201C-\u201F\u2033\u00AB\u00BB]")
HYPHENS = re.compile(r"[\u2010-\u2012\u2212]")
# JavaScript's \s after NFKC. Python's \s also matches U+001C to U+001F and U+0085.
WHITESPACE = re.compile(r"[ \t\n\v\f\r\u1680\u2028\u2029]+")
SHORT_OPTION = re.compile(r"-[A-Za-z]")
EN_DASH = "\u2013"
EM_DASH = "\u2014"

# The lookbehind keeps the search linear in a long run of digits.
NUMBER_WITH_SEPARATORS = re.compile(r"(?<!\d)\d+(?:[.,]\d+)+", re.ASCII)
NUMBER_WITH_THOUSANDS_COMMAS = re.compile(r"[1-9]\d{0,2}(?:,\d{3})+(?:\.\d+)?")
NUMBER_WITH_DECIMAL_COMMA = re.compile(r"\d+,\d+")


def is_typed_answer_accepted(text: str, accepted_answers: Sequence[str]) -> bool:
    """Tell whether `text` is an accepted answer, ignoring keyboard substitutions."""
    variants = _list_variants(text)
    # Only the input's commas are reinterpreted: an accepted `1,2` is a list, not a number.
    variants |= {NUMBER_WITH_SEPARATORS.sub(_normalize_number, variant) for variant in variants}
    return any(variants & _list_variants(answer) for answer in accepted_answers)


def _list_variants(text: str) -> set[str]:
    """Keyboards substitute an en dash for either one hyphen or two."""
    normalized = _normalize_text(text)
    return {_fold_case(normalized.replace(EN_DASH, dash)) for dash in ("-", "--")}


def _fold_case(text: str) -> str:
    """A command's short option keeps its case: `-d` and `-D` are different options."""
    return " ".join(word if SHORT_OPTION.match(word) else word.lower() for word in text.split(" "))


def _normalize_text(text: str) -> str:
    text = INVISIBLE_CHARACTERS.sub("", text)
    # Quotes precede NFKC, which decomposes U+00B4 and U+2033 into two characters.
    text = DOUBLE_QUOTES.sub('"', SINGLE_QUOTES.sub("'", text))
    text = HYPHENS.sub("-", unicodedata.normalize("NFKC", text)).replace(EM_DASH, "--")
    return WHITESPACE.sub(" ", text).strip(" ")


def _normalize_number(match: re.Match[str]) -> str:
    """A comma that can separate thousands is never read as a decimal comma: `1,000` is 1000."""
    number = match.group()
    if NUMBER_WITH_THOUSANDS_COMMAS.fullmatch(number):
        return number.replace(",", "")
    if NUMBER_WITH_DECIMAL_COMMA.fullmatch(number):
        return number.replace(",", ".")
    return number
