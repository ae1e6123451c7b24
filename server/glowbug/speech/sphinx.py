"""The built-in recognizer: PocketSphinx's English model plus the courses' technical words."""

from functools import cache

from pocketsphinx import Decoder

from glowbug.speech.audio import SAMPLE_RATE

# Spellings with their CMUdict phones. A word that the model has in lower case is only respelled.
PHONES_BY_WORD = {
    "API": "EY P IY AY",
    "backend": "B AE K EH N D",
    "CI": "S IY AY",
    "CSS": "S IY EH S EH S",
    "DevTools": "D EH V T UW L Z",
    "endpoint": "EH N D P OY N T",
    "frontend": "F R AH N T EH N D",
    "GraphQL": "G R AE F K Y UW EH L",
    "grep": "G R EH P",
    "gRPC": "JH IY AA R P IY S IY",
    "HTML": "EY CH T IY EH M EH L",
    "HTTP": "EY CH T IY T IY P IY",
    "idempotent": "AY D EH M P OW T AH N T",
    "JSON": "JH EY S AA N",
    "Kanban": "K AA N B AA N",
    "Moonbasket": "M UW N B AE S K AH T",
    "pairwise": "P EH R W AY Z",
    "QA": "K Y UW EY",
    "retest": "R IY T EH S T",
    "rollback": "R OW L B AE K",
    "SQL": "EH S K Y UW EH L",
    "testable": "T EH S T AH B AH L",
    "timebox": "T AY M B AA K S",
    "timestamp": "T AY M S T AE M P",
    "URL": "Y UW AA R EH L",
    "WebSocket": "W EH B S AA K AH T",
    "workaround": "W ER K ER AW N D",
    "WSDL": "W IH Z D AH L",
    "XML": "EH K S EH M EH L",
}
# The model prefers the first name, which sounds the same.
SPELLINGS = {word.lower(): word for word in PHONES_BY_WORD} | {"jason": "JSON", "i": "I"}


@cache
def _load_decoder() -> Decoder:
    decoder = Decoder(samprate=SAMPLE_RATE, loglevel="FATAL")
    new_words = [word for word in PHONES_BY_WORD if decoder.lookup_word(word.lower()) is None]
    for word in new_words:
        # Updating the search is slow, so it is done once, with the last word.
        decoder.add_word(word.lower(), PHONES_BY_WORD[word], update=word == new_words[-1])
    return decoder


def recognize_speech(pcm: bytes) -> str:
    """Return the words in `pcm`. It holds the GIL, so call it in a process of its own."""
    decoder = _load_decoder()
    decoder.start_utt()
    decoder.process_raw(pcm, full_utt=True)
    decoder.end_utt()
    hypothesis = decoder.hyp()
    words = hypothesis.hypstr.split() if hypothesis else []
    text = " ".join(SPELLINGS.get(word, word) for word in words)
    return text[:1].upper() + text[1:]
