"""Splits markdown into the units that the guard keeps or removes."""

import re
from dataclasses import dataclass

# A code block or a table is one unit, because a part of one does not render.
BLOCK_OR_LINE = re.compile(r"```.*?(?:```|\Z)\s*|(?:^\|[^\n]*\n?)+\s*|[^\n]+\s*", re.S | re.M)
LIST_MARKER = re.compile(r"\s*(?:[-*+]|\d{1,2}[.)])\s+(?=\S)")
SENTENCE = re.compile(r".+?(?:(?<! )[.!?][\"'\u201d\u2019*)]*\s+|\Z)", re.S)


@dataclass(frozen=True)
class Sentence:
    marker: str
    """The list marker before a line's first sentence."""
    text: str
    """With its trailing whitespace."""


def split_sentences(markdown: str) -> list[Sentence]:
    sentences = []
    for block in BLOCK_OR_LINE.findall(markdown):
        if block.startswith(("```", "|")):
            sentences.append(Sentence("", block))
            continue
        marker = match.group() if (match := LIST_MARKER.match(block)) else ""
        for index, text in enumerate(SENTENCE.findall(block.removeprefix(marker))):
            sentences.append(Sentence("" if index else marker, text))
    return sentences


def join_sentences(sentences: list[Sentence], removed_indexes: set[int]) -> str:
    parts = []
    for index, sentence in enumerate(sentences):
        if index not in removed_indexes:
            parts.append(sentence.marker + sentence.text)
        else:
            parts.append("\n" * sentence.text[len(sentence.text.rstrip()) :].count("\n"))
    return re.sub(r" *\n\s*\n", "\n\n", "".join(parts)).strip()
