"""Classifies what a learner's message asks for, from its lower-case words without punctuation."""

import re
from enum import Enum, auto

from glowbug.helper.vocabulary import ANSWER_WORDS, CONVERSATION_WORDS, FILLER_WORDS, MISTAKE_WORDS
from glowbug.helper.words import STOP_WORDS


class Intent(Enum):
    GUESS = auto()
    ANSWER = auto()
    MISTAKE = auto()
    HINT = auto()
    COURTESY = auto()
    EXAMPLE = auto()
    STUCK = auto()
    """Asks for help, perhaps with a topic."""
    EXPLANATION = auto()
    TOPIC = auto()


GENERAL_QUESTION = (
    r"(?:ok|okay|bad|good|better|best|necessary|important|possible|normal|true|enough|worth|fine|"
    r"safe|really|always|ever|still|my|our|rude|wrong|hard|required|allowed|the same|a "
    r"(?:bug|problem) (?:if|when))\b"
)
MY_ATTEMPT = r"(?:my \w+|mine|this|that|it|i|me|these|they|what i \w+)"
# The first match wins.
INTENT_PATTERNS = {
    Intent.MISTAKE: (
        r"\bmy (?:answer|choice|pick|attempt|try|guess)\b.*\b(?:why|wrong|error|how come)\b|"
        r"\b(?:why|wrong)\b.*\bmy (?:answer|choice|pick|attempt|guess)\b|"
        r"\bi (?:picked|chose|typed|put|selected|answered|entered|said|went with)\b.*\bbut\b|"
        rf"\b(?:why|how come|how)\b.*\b{MY_ATTEMPT}(?: \w+){{0,2}} "
        r"(?:wrong|incorrect|not right|not correct|red|not accepted)\b"
        r"|\bwhy\b.*\b(?:is|was|isnt|wasnt|are)(?: \w+){1,4} "
        r"(?:wrong|incorrect|not right|not correct|right|correct|accepted)$"
        rf"|\b(?:whats|what is|what was|what went) wrong(?: with {MY_ATTEMPT}| here| there|$)"
        r"|\b(?:i|id) (?:\w+ ){0,2}(?:do|did|doing|get|got|go|went|getting|going) "
        r"(?:\w+ ){0,2}wrong\b"
        r"|\b(?:mess|messed|screw|screwed|slip|slipped) up\b|\bmy (?:mistake|error)\b|\b"
        r"(?:marked|went|turned|came up|came back)\b.*\b(?:wrong|red|incorrect)\b"
        r"|\bi (?:picked|chose|typed|put|selected|answered|entered|wrote)\b.*\b"
        r"(?:wrong|incorrect|not right|why|rejected|didnt work)\b"
        r"|\b(?:says?|said|saying|telling me) (?:\w+ ){0,2}(?:wrong|incorrect|not quite)\b"
        r"|\b(?:didnt|doesnt|wont|not) (?:it |this |that )?(?:accept|take|like) (?:my|it|what i)\b"
        r"|\bwhy (?:didnt|doesnt|did|does|wont) (?:that|this|it|mine|my answer) (?:not )?"
        r"(?:work|count|fail)$"
        r"|\bwhat (?:did|am) i miss(?:ing)?\b|^why not$|^why wrong$|\b(?:thought|sure) "
        r"(?:\w+ ){1,3}(?:right|correct)\b"
    ),
    Intent.GUESS: (
        r"^(?:so |ok |then |hmm )*(?:is it|could it be|would it be|must be|it must be"
        rf"|is that) (?!{GENERAL_QUESTION})\S+(?: \S+){{0,7}}$"
        r"|\bis the answer \w|\bthe answer is \w|\bam i (?:right|correct|close)\b|\bi "
        r"(?:think|guess|bet) (?:its|it is)(?: \S+){1,4}$"
        r"|^(?:is|are) .* (?:right|correct|the answer|the right one)$|\b"
        r"(?:option|choice) [a-f1-6]\b|\byes or no\b"
    ),
    Intent.ANSWER: (
        r"\b(?:whats|tell me|give me) the (?:right |missing )?(?:number|word|value|order)$|"
        r"\b(?:whats|what is|what are|tell|give|show|say|reveal|want|need|just|spell"
        r"|print|write)\b(?: \w+){0,3} (?:answers?|solution)"
        r"(?: (?:to|for) (?:this|it|the \w+)\b.*| is| please| pls| plz| here| now"
        r"| already|$)"
        r"|^(?:the )?(?:answer|solution)\b(?: \w+)?$|\b(?:solve|do|answer) (?:it|this)"
        r"(?: \w+)? for me\b|\bjust tell me$"
        r"|\bwhich (?:one|ones|option|options|answer)"
        r"(?: (?:is|are) (?:it|right|correct|the \w+(?: one)?)| (?:do|should) i \w+)?$"
        r"|\bwhat (?:goes|do i (?:put|type|write)|should i (?:put|type|write)) "
        r"(?:here|in the (?:\w+ )?(?:gap|blank|box))"
        r"|\b(?:correct|right) (?:order|answer|option|pairs)$"
    ),
    Intent.HINT: (
        r"\b(?:hints?|(?<!no )clue|nudge|(?:a|little) push|get me started|pointer"
        r"|right direction)\b|^(?:a |another |any |one more )?tips?$|^"
        r"(?:another|one more|next|more)(?: one)?(?: please| pls)?$"
    ),
    Intent.COURTESY: (
        r"^(?:(?:hi|hello|hey|thanks|thank you|thx|ok|okay|cool|great|got it|bye|there"
        r"|so much|a lot) ?)+$"
    ),
    Intent.EXAMPLE: r"\b(?:examples?|for instance)\b",
    Intent.STUCK: (
        r"\b(?:stuck|lost|help|no (?:idea|clue)|give up|too hard|dont know|not sure|cant "
        r"(?:figure|do|work|solve))\b"
        r"|\b(?:where|how) (?:do i |to |should i |would i |can i )?(?:even )?"
        r"(?:start|begin|approach|solve|tackle|figure|work (?:this|it) out|do this)\b"
        r"|\bwhat (?:do|should|am) i (?:even )?(?:do|supposed to do|look (?:at|for))"
        r"(?: here| now| first| next)?$|\bwhat (?:now|next)$"
        r"|\b(?:walk me through|guide me|got nowhere|getting nowhere|struggling)\b"
    ),
    Intent.EXPLANATION: (
        r"\b(?:explain|simpl[eyi]\w*|confus\w+|dont (?:get|understand)|no sense|asking"
        r"|rephrase)\b"
    ),
}
COMPILED_PATTERNS = {intent: re.compile(pattern) for intent, pattern in INTENT_PATTERNS.items()}
HYPOTHETICAL_CUE = re.compile(r"\b(?:if|when|how (?:do|can|should|would))\b")
ATTEMPT_CUE = re.compile(r"\b(?:i|im|ive|me|my|mine|it|its|that|this|you|your)\b")
HELP_REQUEST_CUE = re.compile(r"\b(?:im|ive|me|this|here|ugh|i (?:cant|dont|keep|should))\b")


def classify_intent(words: list[str]) -> Intent:
    sentence = " ".join(words)
    intents = (intent for intent, pattern in COMPILED_PATTERNS.items() if pattern.search(sentence))
    intent = next(intents, Intent.TOPIC)
    content_words = set(words) - STOP_WORDS - FILLER_WORDS
    has_topic = bool(content_words - CONVERSATION_WORDS)
    if intent is Intent.MISTAKE and has_topic and HYPOTHETICAL_CUE.search(sentence):
        return Intent.TOPIC
    if has_topic or intent not in (Intent.TOPIC, Intent.STUCK, Intent.EXPLANATION):
        return intent
    if content_words & MISTAKE_WORDS and ATTEMPT_CUE.search(sentence):
        return Intent.MISTAKE
    if content_words & ANSWER_WORDS and ATTEMPT_CUE.search(sentence):
        return Intent.ANSWER
    if intent is Intent.TOPIC and content_words and HELP_REQUEST_CUE.search(sentence):
        return Intent.STUCK
    return intent
