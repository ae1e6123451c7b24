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
from glowbug.practice.review.text import extract_words, get_stem, get_stems

SPEECH_WORD_DISTANCE = 7
WRITING_WORD_DISTANCE = 2
MIN_FUZZY_STEM_LENGTH = 6
CONTRACTION_SUFFIX = re.compile(r"'(?:d|ll|m|re|s|ve)\b")

Term = frozenset[str]
"""The stems that satisfy one word of a cue."""


@cache
def compile_cues(source: str) -> list[list[Term]]:
    return [[_compile_term(term) for term in cue.split()] for cue in source.split(",")]


def _compile_term(source: str) -> Term:
    words = source.split("/")
    return get_stems([*words, *(item for word in words for item in SYNONYMS.get(word, "").split())])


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
        normalized_text = CONTRACTION_SUFFIX.sub("", " ".join(extract_words(text)))
        for pattern, replacement in RESPELLINGS.items():
            normalized_text = re.sub(pattern, replacement, normalized_text)
        return cls(normalized_text.split(), SPEECH_WORD_DISTANCE, allows_slips=True)

    @classmethod
    def parse_writing(cls, text: str) -> Self:
        return cls(extract_words(text), WRITING_WORD_DISTANCE, allows_slips=False)

    def contains(self, cues: str) -> bool:
        return next(self.find_matches(cues), None) is not None

    def find_matches(self, cues: str) -> Iterator[int]:
        """Yield the word index of the first term of each match."""
        for terms in compile_cues(cues):
            for index in sorted(self._find_indexes(terms[0])):
                window = set(range(index - self._max_distance, index + self._max_distance + 1))
                window.remove(index)
                if all(window & self._find_indexes(term) for term in terms[1:]):
                    yield index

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
