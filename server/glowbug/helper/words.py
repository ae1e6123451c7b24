"""Words, stems and stop words, for retrieval and for the answer guard."""

import re
from itertools import pairwise

from glowbug.core.words import get_stem, split_words

WORD = re.compile(r"\d+(?:\.\d+)?|[^\W\d_]+|[<>!]=|(?<=[ `])[<>](?=[ `?]|$)")
APOSTROPHE = re.compile(r"['\u2019]")
LINK = re.compile(r"\[([^\]]*)\]\([^)\s]*\)")


STOP_WORDS = split_words("""
    a about again all also am an and any are arent as at be because been being but by can cant
    could did didnt do does doesnt doing dont each even ever for from had has have having he her
    here him his how hows i id if ill im in into is isnt it its ive just me might much must my no
    not of off on or our out over own really s shall she should shouldnt so some still such than
    that thats the their them then there theres these they theyre this those to too up us very was
    wasnt we were what whats when where wheres whether which while who whos whose why will with
    wont would wouldnt you your youre couldnt havent hasnt hadnt werent
""")


def list_words(markdown: str) -> list[str]:
    text = APOSTROPHE.sub("", LINK.sub(r"\1", markdown).lower())
    return WORD.findall(text.replace("%", " percent "))


def list_content_stems(markdown: str) -> list[str]:
    return [get_stem(word) for word in list_words(markdown) if word not in STOP_WORDS]


def list_bigrams(words: list[str]) -> list[str]:
    """Return the pairs of adjacent stems. Stop words stay: "how soon" differs from "how bad"."""
    return [" ".join(pair) for pair in pairwise(map(get_stem, words))]
