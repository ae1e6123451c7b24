"""Recognizes a list of keywords, which could match a signature without describing anything."""

import re
from itertools import groupby

from glowbug.practice.review.text import SENTENCE_END, extract_content_words, extract_words
from glowbug.practice.review.vocabulary import FUNCTION_WORDS
from glowbug.practice.schemas import ReportText

MAX_CONTENT_WORD_RUN = 7
MIN_LIST_LENGTH = 5
MIN_SINGLE_WORD_ITEM_COUNT = 4
MIN_MEASURED_WORD_COUNT = 15
MIN_FUNCTION_WORD_SHARE = 0.06
ITEM_SEPARATOR = re.compile(r"[,;\n]|\b(?:and|or)\b")


def is_keyword_list(report: ReportText) -> bool:
    fields = (report.title, report.expected, report.actual)
    return (
        any(has_long_content_run(text) or has_single_word_items(text) for text in fields)
        or all(map(has_only_content_words, fields))
        or has_few_function_words("\n".join(fields))
    )


def list_function_word_flags(text: str) -> list[bool]:
    """Numbers are left out, because a fair report can quote a row of prices."""
    return [word in FUNCTION_WORDS for word in extract_words(text) if word.isalpha()]


def has_long_content_run(text: str) -> bool:
    return any(
        not is_function_word and len(list(run)) > MAX_CONTENT_WORD_RUN
        for sentence in SENTENCE_END.split(text)
        for is_function_word, run in groupby(list_function_word_flags(sentence))
    )


def has_single_word_items(text: str) -> bool:
    items = [extract_content_words(item) for item in ITEM_SEPARATOR.split(text)]
    single_words = [words[0] for words in items if len(words) == 1]
    return sum(word.isalpha() for word in single_words) >= MIN_SINGLE_WORD_ITEM_COUNT


def has_only_content_words(text: str) -> bool:
    words = extract_words(text)
    return len(words) >= MIN_LIST_LENGTH and FUNCTION_WORDS.isdisjoint(words)


def has_few_function_words(text: str) -> bool:
    flags = list_function_word_flags(text)
    return (
        len(flags) >= MIN_MEASURED_WORD_COUNT and sum(flags) / len(flags) < MIN_FUNCTION_WORD_SHARE
    )
