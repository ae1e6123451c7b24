"""The English that all cues share. Words that concern one question belong in its cues."""

from glowbug.core.words import split_words
from glowbug.practice.review.vocabulary import FUNCTION_WORDS

# Words that only a sentence needs. "and", "not" and "before" also occur in a list of terms.
GRAMMAR_WORDS = split_words("""
    a an are as at be because but by can could did do does for from had has have he her him his i
    if in into is it its me my of on our she should so than that the their them then there these
    they this those to us was we were when which will with would you your
""")
# A list of short phrases, such as "my fault, since then", still lacks these.
CORE_GRAMMAR_WORDS = split_words("a an is it of the to")
# The grammar words that end a list of terms, unless they are part of a cue.
SENTENCE_WORDS = (GRAMMAR_WORDS | FUNCTION_WORDS) - {"and", "or"}

# Patterns over normalized words: what recognizers write for technical terms and for numbers.
RESPELLINGS = {
    r"\b([1-5]) (?:oh|o|0) (\d)\b": r"\g<1>0\2",
    r"\bfor (?:oh|o) (\d)\b": r"40\1",
    r"\b(?:4|for) (?:oh|o) for\b": "404",
    r"\b([1-5]) hundred (?:and )?(\d)\b": r"\g<1>0\2",
    r"\b([1-5]) hundreds?\b": r"\g<1>00",
    r"\b(?:to|too) hundreds?\b": "200",
    r"\bfor hundreds?\b": "400",
    r"\b([1-5])(?:xx|00s)\b": r"\g<1>00",
    r"\bseventeen\b": "17",
    r"\beighteen\b": "18",
    r"\bnineteen\b": "19",
    r"\bsixty ([4-6])\b": r"6\1",
    r"\b(?:sequel|s q l)\b": "sql",
    r"\bjason\b": "json",
    r"\ba p i\b": "api",
    r"\bi d\b": "id",
    r"\b(?:dev|deaf|death|developer) tools?\b": "devtools",
    r"\bcash\b(?! register| handling| desk)": "cache",
    r"\bcashed\b": "cached",
    r"\b(?:council|counsel)\b": "console",
    r"\bsweet\b": "suite",
    r"\bknoll\b": "null",
    r"\bbilled\b": "build",
    r"\blog(?:s|ged|ging)? (?:in|on)\b|\bsign(?:s|ed|ing)? in\b": "login",
    r"\blog(?:s|ged|ging)? out\b|\bsign(?:s|ed|ing)? out\b": "logout",
}

# In a cue, a key also matches each of its words. The relation is one-way.
SYNONYMS = {
    "ask": "clarify consult discuss speak spoke talk question",
    "app": "application product program site software system website",
    "before": "advance ahead beforehand earlier",
    "break": "broke broken fail",
    "bug": "defect error fault flaw issue problem",
    "change": "alter edit modify update",
    "check": "confirm inspect look see sure test try validate verify",
    "developer": "dev engineer programmer coder",
    "device": "handset iphone model phone tablet",
    "different": "another other several various vary",
    "error": "exception failure warning",
    "find": "catch caught discover found notice spot",
    "fix": "repair resolve solve",
    "important": "big biggest core critical crucial essential key main major vital",
    "not": "never no none nothing nobody without",
    "owner": "analyst boss lead manager pm po stakeholder supervisor",
    "quick": "brief fast minute quickly short",
    "report": "file raise ticket",
    "remove": "delete erase rid",
    "reproduce": "recreate repeat replicate repro",
    "requirement": "criteria criterion spec specification story documentation docs",
    "same": "identical alike",
    "show": "appear display shown",
    "tell": "communicate explain flag inform know notify said say told warn",
    "user": "buyer client customer people person shopper somebody someone",
    "write": "document jot note record wrote written",
    "wrong": "bad fake incorrect invalid",
}
