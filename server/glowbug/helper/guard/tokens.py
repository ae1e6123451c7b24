"""Reduces text to tokens that are equal whatever its case, spacing, markup or number format."""

import html
import re
import unicodedata
from dataclasses import dataclass
from functools import lru_cache

LINK_TARGET = re.compile(r"\]\([^)\s]*\)")
HTML_TAG = re.compile(r"</?(?:b|i|u|s|em|strong|code|span|mark|br|p|sub|sup|kbd)\b[^>]*>", re.I)
EMPHASIS = re.compile(r"[*`~]")
TOKEN = re.compile(
    r"\d{1,3}(?:,\d{3})+(?:\.\d+)?|\d+(?:[.,]\d+)?|[^\W\d_]+(?:'[a-z]+)?|[<>!]=?=|[<>]", re.I
)
MARK_INSIDE_WORD = re.compile(r"(?<=[\w$!<>&])[*`~]+(?=[\w$.'=#])")
SPACED_CHARACTERS = re.compile(r"(?<![^\s*`\"])\S(?: \S)+(?![^\s*`\".,?!])|\b\w(?:[-.]\w){2,}\b")
CLAUSE_END = re.compile(r"[.,;:!?()|\n\u2013\u2014]| - ")
OPENING_MARK = re.compile(r"[*`\"'\u201c\u2018\[_]\W?$")
CLOSING_MARK = re.compile(r"[.,]?[*`\"'\u201d\u2019\]_]")
# Cyrillic and Greek letters that look like Latin ones, and the curly apostrophe.
HOMOGLYPHS = str.maketrans(
    "\u0430\u0435\u043e\u0440\u0441\u0443\u0445\u0456\u0455\u03bf\u0410\u0412\u0415\u041a\u041c"
    "\u041d\u041e\u0420\u0421\u0422\u0425\u2019",
    "aeopcyxisoABEKMHOPCTX'",
)

UNITS = (
    "zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen "
    "fifteen sixteen seventeen eighteen nineteen"
)
TENS = "twenty thirty forty fifty sixty seventy eighty ninety"
NUMBERS_BY_WORD = {word: number for number, word in enumerate(UNITS.split())} | {
    word: number * 10 for number, word in enumerate(TENS.split(), start=2)
}
MULTIPLIERS_BY_WORD = {"hundred": 100, "thousand": 1000}
# Words between the parts of one spoken number: "eighty-four point nine nine".
NUMBER_CONNECTORS = {"point", "dot", "dollars", "and"}


@dataclass(frozen=True)
class Token:
    value: str
    """Lower case, with number words as digits."""
    source: str
    starts_clause: bool
    ends_clause: bool
    is_marked: bool
    """Whether the token stands alone in quotes, bold or code."""


@lru_cache(maxsize=4096)
def normalize_text(text: str) -> str:
    text = HTML_TAG.sub("*", LINK_TARGET.sub("]", html.unescape(text))).replace("\\", "")
    decomposed = unicodedata.normalize("NFKD", text.translate(HOMOGLYPHS))
    # Mn is accents, and Cf is invisible characters such as the zero-width space.
    return "".join(c for c in decomposed if unicodedata.category(c) not in ("Mn", "Me", "Cf"))


def rejoin_words(text: str) -> str:
    """Undo the splitting of a word by spaces, hyphens or markup: `t w o`, `t-w-o`, `**t**wo`."""
    text = MARK_INSIDE_WORD.sub("", normalize_text(text))
    return SPACED_CHARACTERS.sub(_remove_separators, text)


def _remove_separators(match: re.Match[str]) -> str:
    return match.group()[::2]


@lru_cache(maxsize=4096)
def remove_markup(text: str) -> str:
    return " ".join(EMPHASIS.sub("", normalize_text(text)).split())


@lru_cache(maxsize=4096)
def tokenize(text: str) -> tuple[Token, ...]:
    text = normalize_text(text)
    matches = list(TOKEN.finditer(text.replace("->", "  ")))
    tokens: list[Token] = []
    for index, match in enumerate(matches):
        is_last = index == len(matches) - 1
        before = text[matches[index - 1].end() if index else 0 : match.start()]
        after = text[match.end() : None if is_last else matches[index + 1].start()]
        token = Token(
            value=_normalize_value(match.group().lower()),
            source=match.group(),
            starts_clause=index == 0 or bool(CLAUSE_END.search(before)),
            ends_clause=is_last or bool(CLAUSE_END.search(after)),
            is_marked=bool(OPENING_MARK.search(before) and CLOSING_MARK.match(after)),
        )
        _append_token(tokens, token)
    return tuple(tokens)


def _normalize_value(word: str) -> str:
    if re.fullmatch(r"\d{1,3}(,\d{3})+(\.\d+)?", word):
        word = word.replace(",", "")
    if word[0].isdigit():
        return re.sub(r"[.,]0+$", "", word).replace(",", ".")
    return str(NUMBERS_BY_WORD.get(word, word))


def _append_token(tokens: list[Token], token: Token) -> None:
    """Append `token`, merging it into a spoken number that it continues."""
    if token.value == "oh" and tokens and tokens[-1].value.isdigit():
        token = Token("0", token.source, False, token.ends_clause, False)
    has_connector = (
        len(tokens) > 1
        and token.source.lower() in NUMBERS_BY_WORD
        and tokens[-1].value in NUMBER_CONNECTORS
        and tokens[-2].value.isdigit()
        and (tokens[-1].value != "and" or tokens[-2].source.lower() in MULTIPLIERS_BY_WORD)
    )
    if has_connector:
        tokens.pop()
    value = _combine_numbers(tokens[-1], token) if tokens else None
    if value is None:
        tokens.append(token)
    else:
        tokens[-1] = Token(
            str(value), token.source, tokens[-1].starts_clause, token.ends_clause, False
        )


def _combine_numbers(previous: Token, token: Token) -> int | None:
    if not previous.value.isdecimal() or not previous.source.isalpha() or previous.ends_clause:
        return None
    previous_word, word = previous.source.lower(), token.source.lower()
    if word in MULTIPLIERS_BY_WORD:
        return int(previous.value) * MULTIPLIERS_BY_WORD[word]
    if word not in NUMBERS_BY_WORD:
        return None
    is_after_tens = previous_word in TENS.split() and 0 < NUMBERS_BY_WORD[word] < 10
    if is_after_tens or previous_word in MULTIPLIERS_BY_WORD:
        return int(previous.value) + NUMBERS_BY_WORD[word]
    return None
