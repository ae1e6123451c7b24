"""Corrects typing errors to the words of the courses."""

from collections import Counter
from functools import cache
from pathlib import Path

from pocketsphinx import get_model_path
from rapidfuzz import process
from rapidfuzz.distance import OSA

from glowbug.helper.vocabulary import CONVERSATION_WORDS, FILLER_WORDS, INTENT_WORDS
from glowbug.helper.words import STOP_WORDS

MIN_CORRECTED_LENGTH = 4
MIN_LENGTH_FOR_TWO_EDITS = 7


@cache
def _load_english_words() -> frozenset[str]:
    """Return the headwords of the speech recognizer's pronouncing dictionary."""
    lines = Path(get_model_path("en-us/cmudict-en-us.dict")).read_text("utf-8").splitlines()
    return frozenset(line.partition(" ")[0] for line in lines)


class SpellingCorrector:
    def __init__(self, course_words: list[str]) -> None:
        self._counts = Counter([*course_words, *STOP_WORDS, *FILLER_WORDS, *CONVERSATION_WORDS])
        self._known_words = list(self._counts)
        self._english_words = _load_english_words()

    def correct_word(self, word: str) -> str:
        is_known = word in self._counts or word in self._english_words
        if is_known or len(word) < MIN_CORRECTED_LENGTH or not word.isalpha():
            return word
        candidates = process.extract(
            word,
            self._known_words,
            scorer=OSA.distance,
            score_cutoff=2 if len(word) >= MIN_LENGTH_FOR_TWO_EDITS else 1,
            limit=None,
        )
        # The nearest word wins, then a word that signals an intent, then the most frequent.
        ranking = [
            (distance, known not in INTENT_WORDS, -self._counts[known], known)
            for known, distance, _ in candidates
        ]
        return min(ranking)[-1] if ranking else word
