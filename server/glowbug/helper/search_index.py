"""BM25 ranking of short documents."""

import math
from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

SATURATION = 2.0
LENGTH_NORMALIZATION = 0.6
SYNONYM_WEIGHT = 0.8

QueryTerm = tuple[str, ...]
"""A stem, followed by its synonyms."""


@dataclass(frozen=True)
class Match:
    index: int
    score: float
    term_count: int
    coverage: float
    """The share of the query that the document contains, with rare terms weighing more."""


class SearchIndex:
    def __init__(self, documents: Sequence[Sequence[str]]) -> None:
        self._document_count = len(documents)
        self._weights_by_stem: dict[str, dict[int, float]] = defaultdict(dict)
        mean_length = sum(map(len, documents)) / max(len(documents), 1) or 1
        for index, stems in enumerate(documents):
            length_factor = (
                1 - LENGTH_NORMALIZATION + LENGTH_NORMALIZATION * len(stems) / mean_length
            )
            for stem, count in Counter(stems).items():
                weight = count * (SATURATION + 1) / (count + SATURATION * length_factor)
                self._weights_by_stem[stem][index] = weight

    def search(self, query: Sequence[QueryTerm]) -> list[Match]:
        """Return the documents that contain any term of `query`, best first."""
        scores: dict[int, float] = defaultdict(float)
        covered_idfs: dict[int, float] = defaultdict(float)
        term_counts: Counter[int] = Counter()
        total_idf = 0.0
        for term in dict.fromkeys(query):
            weights = self._get_weights(term)
            idf = math.log(1 + (self._document_count - len(weights) + 0.5) / (len(weights) + 0.5))
            total_idf += idf
            term_counts.update(weights.keys())
            for index, weight in weights.items():
                scores[index] += idf * weight
                covered_idfs[index] += idf
        matches = [
            Match(i, score, term_counts[i], covered_idfs[i] / total_idf)
            for i, score in scores.items()
        ]
        return sorted(matches, key=lambda match: -match.score)

    def _get_weights(self, term: QueryTerm) -> dict[int, float]:
        stem, *synonyms = term
        weights = dict(self._weights_by_stem.get(stem, {}))
        for synonym in synonyms:
            for index, weight in self._weights_by_stem.get(synonym, {}).items():
                weights[index] = max(weights.get(index, 0), weight * SYNONYM_WEIGHT)
        return weights
