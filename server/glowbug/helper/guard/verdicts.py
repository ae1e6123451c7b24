"""Wording that judges or points at an answer. It is matched without looking at the answer key."""

import re
from functools import lru_cache

ORDINAL = (
    r"(?:first|second|third|fourth|fifth|sixth|1st|2nd|3rd|[4-6]th|last|final|top|bottom|middle)"
)
NUMBER = r"(?:[1-6]|one|two|three|four|five|six)"
OPTION = r"(?:option|choice|answer|alternative)s?"
JUDGEMENT = r"(?:correct|right|wrong|incorrect)"
SOLUTION = r"(?:answers?|solution|missing (?:word|value|number)s?)"
PICK = r"(?:pick|choose|select|tick|tap|go (?:with|for)|rule out|eliminate|avoid|cross out|ignore)"
# "The answer is in the table" and "the answer is yours to find" state nothing.
LOCATION = (
    r"(?:in|on|somewhere|hidden|hiding|there|yours|up to|something|often|usually|closer|easier|"
    r"within|already|right there|for you|what|not (?:something|mine)|(?:a|one) "
    r"(?:single |whole |short )?"
    r"(?:word|number|value)|one of)\b"
)

ANY_TASK_PATTERNS = [
    (
        rf"\b(?<!what )the (?:\w+ )?{SOLUTION}(?: here| to this\w*| you need)? "
        rf"(?:is|are|would be|should be|must be|will be|was) (?!{LOCATION})[^\s.]"
    ),
    (
        rf"\b{JUDGEMENT} (?:{OPTION}|one|ones|value|word|order|sequence|pairs?|pairings?|match"
        rf"(?:es)?) (?:is|are|would be) (?!{LOCATION})[^\s.]"
    ),
    rf"^\W*(?:(?:the|final|correct|right) )*(?:{SOLUTION}|spoiler|key)\W?\s*[:=]",
    (
        r"^\W*(?:yes|yep|yeah|no|nope|correct|incorrect|wrong|exactly|bingo|spot on|not quite"
        r"|almost|close)\W*$"
    ),
    (
        r"\b(?:that|this|it|your (?:guess|pick|choice|answer))(?: one| guess)?"
        r"(?:'s| is| isn't| would be| looks| sounds)(?: not| exactly| absolutely)? (?:the )?"
        rf"(?:{JUDGEMENT}|it|spot on)(?: one| {OPTION})?(?:$|[.,!;:])"
    ),
    (
        r"\b(?:you(?:'ve| have)? (?:got|nailed|guessed) it|you guessed "
        r"(?:right|wrong|correctly)|(?:good|wrong|lucky|bad) guess)\b"
    ),
    rf"\byou(?:'re| are| were)(?: not| absolutely| exactly)? {JUDGEMENT}(?:$|[.,!;:])",
    r"^\W*(?:yes|yep|no|nope), (?:go with|pick|choose|not|it is(?:n't| not)?) (?:that|this|it)\b",
    (
        r"\b(?:rhymes with|base64|rot13|spell(?:ed|t)? (?:it )?backwards?|"
        r"(?:starts|begins|ends) with the letter)\b"
    ),
]
# The app shuffles options, so a position also misleads.
POSITION_PATTERNS = [
    rf"\b(?<!your ){ORDINAL}(?: (?:and|or) (?:the )?{ORDINAL}| {NUMBER})? {OPTION}\b",
    rf"\b{ORDINAL} ones?\b(?! (?:you|that))",
    rf"\b{ORDINAL} (?:from the (?:top|bottom)|(?:in|on) the list)",
    (
        rf"\b(?:{OPTION}|number|letter|item)s? (?:number |no\. ?|#)?\(?(?:[1-6]|two|three|four"
        r"|five|six|(?-i:[A-F]|[b-f]))\b(?!['.,]\w)"
    ),
    r"\b(?:option|choice) (?:number )?(?:one|a)(?:$|\W\W|[.,!]| is\b| and\b)|#[1-6]\b",
    (
        rf"\b(?:{PICK}|it's|it is|try) (?:\(?(?-i:[A-F])\b|(?:the {ORDINAL}|[1-6]|[b-f])"
        r"(?:$|[.,!]| and\b))"
    ),
    r"(?-i:^\W*[A-F](?:\W*$|\)| is | and [A-F]\b)|\([A-Fa-f]\))",
    r"(?-i:\b[A-F1-6](?: ?(?:,|-|->|>|\u2192|then|, then) ?[A-F1-6]\b){2})",
    (
        r"(?-i:\b(?:[1-6] ?(?:-|=|->|\u2192|with|to|goes with|matches)? ?[A-F]|[A-F] ?"
        r"(?:-|=|->|\u2192) ?[1-6])\b)"
    ),
    rf"\bthe {ORDINAL} (?:is|looks|seems) (?:{JUDGEMENT}|it|best|the (?:one|answer|best))\b",
    r"\b(?:one|option) (?:at|in|near) the (?:top|bottom|middle|end)\b",
    r"(?-i:\b(?:not|isn't|except|than|or|but) [B-F]\b|\bnot A(?:,| or))",
    rf"\b(?:swap|switch|reverse|flip) the {ORDINAL}\b|\b(?:already|currently) in the right order\b",
    rf"\b(?:longest|shortest) (?:{OPTION}|one)\b",
    (
        rf"\bthe (?:one|{OPTION}) (?:about|mentioning|starting|containing|(?:that|which) "
        r"(?:mentions|says|starts|begins|ends|contains|talks))\b"
    ),
    (
        rf"\b(?:all|none) of (?:them|these|the {OPTION})"
        rf"(?: (?:except|but|apply)| (?:is|are) {JUDGEMENT})"
    ),
]

ANY_TASK_VERDICT = re.compile("|".join(ANY_TASK_PATTERNS), re.I)
POSITION = re.compile("|".join(POSITION_PATTERNS), re.I)
SEQUENCE = re.compile(
    rf"\b(?:{ORDINAL}|then|next|before|after|afterwards|finally|starts?|begins?|ends?|follow\w*|"
    r"precedes?|order|sequence|position|step [1-6])\b|->|\u2192",
    re.I,
)


@lru_cache(maxsize=4096)
def has_verdict(sentence: str, *, has_options: bool) -> bool:
    return bool(ANY_TASK_VERDICT.search(sentence) or (has_options and POSITION.search(sentence)))
