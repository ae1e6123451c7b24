"""Finds the lists of terms in an answer that also has sentences."""

from collections.abc import Iterator
from itertools import groupby

from glowbug.career.cues import Match
from glowbug.career.vocabulary import GRAMMAR_WORDS, SENTENCE_WORDS

MAX_CONTENT_WORD_RUN = 9
CONTEXT_RADIUS = 10
MIN_CONTEXT_GRAMMAR_WORD_COUNT = 2
# One point in a fragment, such as "Nothing else broke.", is a terse statement.
MIN_LISTED_POINT_COUNT = 2


def find_listed_indexes(
    sentences: list[list[str]], matches_by_point: list[list[Match]]
) -> set[int]:
    """Return the indexes, counted across `sentences`, of the words that belong to a list."""
    words = [word for sentence in sentences for word in sentence]
    indexes_by_point = [{i for match in matches for i in match} for matches in matches_by_point]
    matched_indexes = set[int]().union(*indexes_by_point)
    # A grammar word inside a cue, as in "my fault", is no evidence of a sentence.
    grammar_indexes = {
        i for i, word in enumerate(words) if word in SENTENCE_WORDS
    } - matched_indexes

    listed_indexes = {index for index in matched_indexes if not _has_grammar_context(words, index)}
    for run in _split_content_runs(len(words), grammar_indexes):
        if len(run) > MAX_CONTENT_WORD_RUN:
            listed_indexes |= run
    for fragment in _split_fragments(sentences, grammar_indexes):
        if sum(bool(indexes & fragment) for indexes in indexes_by_point) >= MIN_LISTED_POINT_COUNT:
            listed_indexes |= fragment
    return listed_indexes


def _has_grammar_context(words: list[str], index: int) -> bool:
    context = words[max(index - CONTEXT_RADIUS, 0) : index + CONTEXT_RADIUS + 1]
    return len(GRAMMAR_WORDS.intersection(context)) >= MIN_CONTEXT_GRAMMAR_WORD_COUNT


def _split_content_runs(word_count: int, grammar_indexes: set[int]) -> Iterator[set[int]]:
    """Yield each run of words between two grammar words."""
    for is_grammar, run in groupby(range(word_count), key=lambda index: index in grammar_indexes):
        if not is_grammar:
            yield set(run)


def _split_fragments(sentences: list[list[str]], grammar_indexes: set[int]) -> Iterator[set[int]]:
    """Yield each run of consecutive sentences that have no grammar word."""
    fragment: set[int] = set()
    start = 0
    for sentence in sentences:
        indexes = set(range(start, start + len(sentence)))
        start += len(sentence)
        if indexes.isdisjoint(grammar_indexes):
            fragment |= indexes
        else:
            yield fragment
            fragment = set()
    yield fragment
