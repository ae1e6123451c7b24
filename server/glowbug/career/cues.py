"""Finds a rubric's cues in a learner's text."""

import re
from collections import defaultdict
from collections.abc import Iterator
from functools import cache
from itertools import pairwise
from typing import Self

from rapidfuzz import process
from rapidfuzz.distance import OSA

from glowbug.career.vocabulary import RESPELLINGS, SYNONYMS
from glowbug.core.words import get_stem
from glowbug.practice.review.text import (
    SENTENCE_END,
    extract_words,
    get_stems,
    normalize_text,
)

SPEECH_WORD_DISTANCE = 7
WRITING_WORD_DISTANCE = 2
MIN_FUZZY_STEM_LENGTH = 6
CONTRACTION_SUFFIX = re.compile(r"'(?:d|ll|m|re|s|ve)\b")

Term = frozenset[str]
"""The stems that satisfy one word of a cue."""

Match = list[int]
"""The word index of each term of a cue."""


@cache
def compile_cues(source: str) -> list[list[Term]]:
    return [[_compile_term(term) for term in cue.split()] for cue in source.split(",")]


def _compile_term(source: str) -> Term:
    words = source.split("/")
    return get_stems([*words, *(item for word in words for item in SYNONYMS.get(word, "").split())])


def split_spoken_sentences(text: str) -> list[list[str]]:
    """Return the words of each sentence, with the usual mishearings respelled."""
    sentences = []
    for sentence in SENTENCE_END.split(normalize_text(text)):
        normalized_text = CONTRACTION_SUFFIX.sub("", " ".join(extract_words(sentence)))
        for pattern, replacement in RESPELLINGS.items():
            normalized_text = re.sub(pattern, replacement, normalized_text)
        sentences.append(normalized_text.split())
    return sentences


class CueText:
    """A text indexed by stem. A cue matches where its words occur close together, in any order."""

    def __init__(self, words: list[str], max_distance: int, *, allows_slips: bool) -> None:
        self.words = words
        self._max_distance = max_distance
        self._allows_slips = allows_slips
        self._indexes_by_stem: dict[str, set[int]] = defaultdict(set)
        for index, word in enumerate(words):
            self._indexes_by_stem[get_stem(word)].add(index)
        # A compound is often split: "work around", "re-test", "check list".
        for index, (first, second) in enumerate(pairwise(words)):
            if len(first) > 1 and len(second) > 1:
                self._indexes_by_stem[get_stem(first + second)].add(index)
        self._long_stems = [
            stem for stem in get_stems(words) if len(stem) >= MIN_FUZZY_STEM_LENGTH - 1
        ]

    @classmethod
    def parse_speech(cls, text: str) -> Self:
        """Parse a transcript or a typed answer, which may have slips and no punctuation."""
        words = [word for sentence in split_spoken_sentences(text) for word in sentence]
        return cls(words, SPEECH_WORD_DISTANCE, allows_slips=True)

    @classmethod
    def parse_writing(cls, text: str) -> Self:
        return cls(extract_words(text), WRITING_WORD_DISTANCE, allows_slips=False)

    def contains(self, cues: str) -> bool:
        return next(self.find_matches(cues), None) is not None

    def find_matches(self, cues: str) -> Iterator[Match]:
        for first_term, *other_terms in compile_cues(cues):
            for index in sorted(self._find_indexes(first_term)):
                other_indexes = [self._find_nearest_index(term, index) for term in other_terms]
                if None not in other_indexes:
                    yield [index, *(other for other in other_indexes if other is not None)]

    def _find_nearest_index(self, term: Term, origin: int) -> int | None:
        indexes = [i for i in self._find_indexes(term) if 0 < abs(i - origin) <= self._max_distance]
        # On a tie, the later word is the one in the cue's order.
        return min(indexes, key=lambda index: (abs(index - origin), -index), default=None)

    def _find_indexes(self, term: Term) -> set[int]:
        stems = set(term)
        if self._allows_slips:
            stems.update(similar for stem in term for similar in self._find_similar_stems(stem))
        return {index for stem in stems for index in self._indexes_by_stem.get(stem, ())}

    def _find_similar_stems(self, stem: str) -> list[str]:
        if len(stem) < MIN_FUZZY_STEM_LENGTH:
            return []
        matches = process.extract(stem, self._long_stems, scorer=OSA.distance, score_cutoff=1)
        return [similar for similar, _, _ in matches if similar[0] == stem[0]]
