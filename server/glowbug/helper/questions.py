"""Reads a learner's message: its intent and its topic."""

import re
from dataclasses import dataclass

from glowbug.core.words import get_stem
from glowbug.helper.intents import Intent, classify_intent
from glowbug.helper.search_index import QueryTerm
from glowbug.helper.spelling import SpellingCorrector
from glowbug.helper.vocabulary import (
    CONVERSATION_WORDS,
    EXPANSIONS,
    FILLER_WORDS,
    INTENT_WORDS,
    PHRASE_SYNONYMS,
    SYNONYMS_BY_STEM,
)
from glowbug.helper.words import STOP_WORDS, list_words

MAX_WORD_COUNT = 80


REASONING_CUE = re.compile(
    r"^(?:how|why|when|where|who|which|should|do|does|can)\b"
    r"(?!.*\b(?:differen|explain|mean|tell me))"
)
NAMING_CUE = re.compile(r"\b(?:called|(?:you|they|we) call|(?:word|name|term) for)\b")


@dataclass(frozen=True)
class ParsedQuestion:
    intent: Intent
    words: list[str]
    """Lower case, with abbreviations expanded and spelling corrected."""
    topic_stems: list[str]

    @property
    def query(self) -> list[QueryTerm]:
        return [(stem, *SYNONYMS_BY_STEM.get(stem, [])) for stem in self.topic_stems]

    @property
    def asks_for_reasoning(self) -> bool:
        return bool(REASONING_CUE.search(" ".join(self.words)))

    @property
    def asks_for_name(self) -> bool:
        return bool(NAMING_CUE.search(" ".join(self.words)))


def parse_question(text: str, corrector: SpellingCorrector) -> ParsedQuestion:
    words = [
        word
        for typed_word in list_words(text)[:MAX_WORD_COUNT]
        for word in EXPANSIONS.get(typed_word, corrector.correct_word(typed_word)).split()
    ]
    sentence = " ".join(words)
    intent = classify_intent(words)
    ignored_words = STOP_WORDS | FILLER_WORDS
    if intent is not Intent.TOPIC:
        has_topic = bool(set(words) - ignored_words - CONVERSATION_WORDS)
        ignored_words |= INTENT_WORDS if has_topic else CONVERSATION_WORDS
    for pattern, replacement in PHRASE_SYNONYMS.items():
        sentence = re.sub(rf"\b(?:{pattern})\b", replacement, sentence)
    stems = [get_stem(word) for word in sentence.split() if word not in ignored_words]
    return ParsedQuestion(intent, words, stems)
