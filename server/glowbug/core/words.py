"""English word sets and stems, for the features that match learners' text."""

from functools import lru_cache

import snowballstemmer

STEM_CACHE_SIZE = 50_000


def split_words(text: str) -> frozenset[str]:
    return frozenset(text.split())


@lru_cache(maxsize=STEM_CACHE_SIZE)
def get_stem(word: str) -> str:
    # A stemmer holds its input as state, so threads cannot share one.
    stem: str = snowballstemmer.stemmer("english").stemWord(word)
    return stem
