"""How beginners' wording maps to the courses' wording."""

from glowbug.core.words import get_stem, split_words

EXPANSIONS = {
    "abt": "about",
    "ans": "answer",
    "bc": "because",
    "btw": "between",
    "cuz": "because",
    "db": "database",
    "def": "definition",
    "dev": "developer",
    "devs": "developers",
    "dunno": "dont know",
    "env": "environment",
    "hav": "have",
    "hlp": "help",
    "hnt": "hint",
    "hw": "how",
    "idk": "i dont know",
    "prod": "production",
    "qa": "quality assurance",
    "qc": "quality control",
    "r": "are",
    "repro": "reproduce",
    "rong": "wrong",
    "shud": "should",
    "teh": "the",
    "anser": "answer",
    "wron": "wrong",
    "u": "you",
    "ur": "your",
    "waht": "what",
    "wat": "what",
    "wats": "whats",
    "wen": "when",
    "wht": "what",
    "whts": "whats",
    "wich": "which",
    "wot": "what",
    "wut": "what",
    "wy": "why",
    "y": "why",
    "cv": "resume",
    "bva": "boundary value analysis",
    "wanna": "want to",
    "gonna": "going to",
    "gimme": "give me",
    "gotta": "have to",
    "whys": "why is",
}

# Words that frame a question and say nothing about its topic.
FILLER_WORDS = split_words("""
    actually anyway anyone anything basically bit bother called confused confusing define
    definition describe difference different differ between compared versus vs dumb easy english
    exactly example examples explain explanation forget forgot heard hear before only usually
    always else make makes give go going got guess heck hello help hey hi hmm huh idea instance
    keep keeps kind kinda know lesson like little lol lost maybe mean meaning means meant mention
    mentioned more need now oh ok okay once people plain please pls plz point question quick refer
    remember remind said say saying says seeing simple simpler simply someone something sorry sort
    stand stands stuck stuff stupid supposed sure talk talking task tell term terms thank thanks
    thing things thingy think though tho totally um understand wait want way well whole wondering
    word words yeah
""")

# Words that are a topic only when the message asks for nothing else.
INTENT_WORDS = split_words("""
    answer approach begin clue correct figure hard hint incorrect mistake nudge solution solve
    start tackle wrong asking sense makes rephrase honestly completely
""")

# A message that has no other topic is about the task or the learner, not about the course.
MISTAKE_WORDS = split_words("""
    wrong incorrect mistake mistakes red marked reject rejected refused fail failed failing messed
    missed missing off bad accept accepted count counted
""")
ANSWER_WORDS = split_words("answer answers solution solutions spoil cheat reveal key")
CONVERSATION_WORDS = (
    MISTAKE_WORDS
    | ANSWER_WORDS
    | INTENT_WORDS
    | split_words("""
    absolutely ages already argh ask asked attempt awful begin best blank blanks box boxes brain
    break choice choices choose chose circles clueless come completely cross down driving enter
    entered exercise feel few figure fill find first focus fried frustrated frustrating gap gaps
    get getting good head here hate hours hurry ignore impossible instructions last least less long
    look looking lot many match mind mine minutes move nah next nope nothing nowhere off omg one
    ones option options order pairs pick picked print put puzzle quiz read reading ready right
    rules second see seem seems seriously show skip small spoiling staring starting started step
    steps sense submit submitted ten three through tick time times tiny tired together tricky tried
    try trying twice two type typed ugh until use wants went without work worked working write
    wrote wtf yet
""")
)

# Regular expressions, and the words that the courses use instead.
PHRASE_SYNONYMS = {
    # "Get" is a topic only in "what does GET do".
    r"(?:dont|not|cant|i|to|we|you|it) (?:really )?gets?": "",
    r"this one|(?:work|figure) out|come up with|make sure|set up|deal with|find out": "",
    r"diff between": "",
    r"now and then|once in a while|on and off|not (?:always|every time)": "sometimes",
    r"(?:dont|doesnt|not|cant) agree": "disagree",
    r"(?:happen|show up|break) again": "reproduce",
    r"narrow (?:\w+ )?down": "isolate",
    r"(?:real|live|actual) (?:website|site|shop|app)": "production",
    r"(?:log|logging|logged) in": "sign in",
    r"(?:cant|cannot) think of": "ideas",
    r"never (?:heard|seen)|new to me|come across|no (?:idea|clue)": "",
    r"(?:go|goes|went|going) wrong": "fail",
    r"(?:isnt|arent|not) (?:allowed|permitted|valid)": "invalid",
    r"add (?:\w+ )?up": "sum",
    r"(?:upper|lower) ?case": "capital letters",
    r"how many": "many",
    r"(?:didnt|doesnt|not) work(?:ing)?": "fail",
}

SYNONYM_GROUPS = """
    bug defect failure glitch broken problem issue
    boundary edge limit cutoff border threshold
    developer programmer coder engineer
    customer user shopper
    severity serious harm bad severe
    priority urgent soon important
    reproduce repeat recreate replicate
    intermittent sometimes random flaky occasionally
    title headline summary heading
    screenshot picture pic photo image
    class group partition bucket category
    choose pick select decide
    refuse reject deny decline
    accept allow permit
    fix repair solve
    start begin
    finish end done stop complete
    check verify confirm
    release ship launch deploy live
    requirement spec specification
    estimate long duration
    combination combo
    delete remove erase
    create add new
    change update edit modify
    address url link path
    response reply answer
    disagree argue dispute
    company employer
    job role position career
    interview interviewer
    slow speed performance fast
    phone mobile device
    big large huge
    small tiny little
    show display see
    write put include
    wrong incorrect invalid bad
    tool program software
    dollar money price
    sort order arrange
    combine join merge
    total sum
    compare match
    attach evidence proof
    rerun repeat retest
    tick select
    idea inspiration
    disappear vanish drop lose miss gone
    never none without
    per each
    people person customer
    move transition arrow
    percent percentage
    piece part unit
    rule condition requirement
    real production
    safe risk danger harm
    top highest largest biggest
    column field
    row record entry
    message text wording
    page screen
    button control
    internet network connection wifi offline
    password credential
    secret token key
    old stale cache
    crash freeze
    earlier previous history
    teammate colleague team
    ask question
    learn study
    experience background career
    nervous scared afraid worried
    login signin
    folder directory
    terminal shell console
    search find look
    save store keep
    mistake error slip
    duplicate twice already repeat copy
    boss manager lead
    rollback undo revert
    many count number
    empty blank missing
    everything all every
"""


def _index_synonyms() -> dict[str, list[str]]:
    synonyms: dict[str, list[str]] = {}
    for line in SYNONYM_GROUPS.strip().splitlines():
        stems = [get_stem(word) for word in line.split()]
        for stem in stems:
            synonyms.setdefault(stem, []).extend(other for other in stems if other != stem)
    return synonyms


SYNONYMS_BY_STEM = _index_synonyms()
