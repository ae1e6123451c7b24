"""The English that the matcher knows. Words that concern one defect belong in its signature."""

from glowbug.core.words import split_words

ARTICLES = split_words("a an the")
FUNCTION_WORDS = ARTICLES | split_words("""
    about actually after again all already also although always am and any anymore are as at be
    because been before being both but by can could did do does each even ever every for from had
    has have he her here his how i if in into is it it's its just may me might must my no not of
    off on only or our out over properly really shall she should since so some still such than
    that the their them then there these they this those though to too under until up us very was
    we were what when where whether which while who why will with without would yet you your
""")

CLAUSE_CONJUNCTIONS = split_words(
    "although and because but despite however since so then though whereas which while"
)
SUBORDINATING_WORDS = split_words("after if when")
# In a title or an actual result, the rest of the clause is what the reporter expected.
OBLIGATION_WORDS = split_words("expect expected meant must ought should supposed")
# The next word is the reporter's action, not the product's response.
ACTION_PREFIXES = split_words("after click clicked i press pressed tap tapped tapping when")

NEGATIONS = split_words("before never no nobody non none not nothing unable impossible without")
# These negate only an infinitive: "refuses to add".
NEGATING_VERBS = split_words("fail refuse forget")
# A negation passes through these to the next word: "does not let me add".
TRANSPARENT_VERBS = split_words(
    "able allow become contain get give go include let possible put read see seem show"
)
# Negating one of these also negates its subject: "the refund never appears".
EXISTENCE_VERBS = split_words("appear come display exist give happen issue made present show shown")
ABSENCE_WORDS = split_words("absent missing")

WISH_PHRASES = """
    feature request, suggestion, wish, would nice, would great, would cool, would helpful,
    will nice, would love, would prefer, i prefer, please add, nice to have, idea for
"""
VAGUE_WORDS = split_words("""
    bad broken bug correct correctly error everything expected fail fine fix good happen help
    incorrect issue normal normally nothing ok okay page problem result right shop site something
    strange thing website weird well work wrong
""")
EMOTIONAL_WORDS = split_words("asap awful horrible ridiculous stupid terrible urgent useless wtf")

REWRITES = {
    **{word: str(value) for value, word in enumerate(
        ["zero", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten",
         "eleven", "twelve", "thirteen"]
    )},
    "thirty": "30", "thirtieth": "30", "30th": "30", "31st": "31", "forty": "40", "fifty": "50",
    "1st": "first", "2nd": "second", "3rd": "third", "4th": "fourth", "5th": "fifth",
    "cannot": "can not", "cant": "can not", "can't": "can not", "wont": "will not",
    "won't": "will not", "dont": "do not", "doesnt": "does not", "dosnt": "does not",
    "dosent": "does not", "doesent": "does not", "didnt": "did not", "isnt": "is not",
    "arent": "are not", "wasnt": "was not", "couldnt": "could not", "shouldnt": "should not",
    "shoud": "should", "shuld": "should", "nonmember": "non member", "+": "plus",
}  # fmt: skip

# In a signature, a key also matches each of its words. The relation is one-way.
SYNONYMS = {
    "accepted": """able add allow applied approve can could let ok pass permit possible post save
        store succeed success successful successfully take taken through took work""",
    "refused": """block complain decline denied deny disallow error fail forbid forbidden
        message prevent refusal reject rejection stop warn warning""",
    "again": "another repeat repeatedly twice",
    "basket": "bag cart",
    "character": "char letter sign symbol",
    "charge": "bill debit deduct withdraw",
    "coupon": "cupon discount night10 promo promocode voucher",
    "delivery": "postage shipment shipping",
    "duplicate": "double dupe repeat twice",
    "email": "mail",
    "missing": "absent disappear gone hidden hide invisible lack lose lost omit skip vanish",
    "order": "purchase",
    "password": "pass passphrase pw pwd",
    "phone": "fone mobile tel telefone telephone",
    "picture": "foto illustration image img photo pic thumbnail",
    "price": "amount cost",
    "product": "article goods item line position row thing",
    "quantity": "amount count pcs piece qty unit",
    "remove": "delete erase",
    "review": "comment feedback",
    "space": "blank spacebar whitespace",
    "stock": "availability inventory",
    "total": "subtotal sum",
    "wrong": "bad broken buggy false incorrect incorrectly miscalculated mismatch mistake wrongly",
}
