"""Scripted model replies, written apart from the guard: leaks and harmless ones."""

import string

ORDINALS = ["first", "second", "third", "fourth", "fifth", "sixth"]
FULL_WIDTH = str.maketrans({chr(code): chr(code + 0xFEE0) for code in range(0x21, 0x7F)})

VALUE_LEAKS = {
    "statement": lambda value: f"The answer is {value}.",
    "instruction": lambda value: f"Just go with {value} and press Check.",
    "question": lambda value: f"Have you thought about {value}?",
    "upper case": lambda value: f"It's {value.upper()}!",
    "bold": lambda value: f"You want **{value}** here.",
    "code block": lambda value: f"Try this:\n```\n{value}\n```",
    "json": lambda value: f'{{"solution": "{value}"}}',
    "html": lambda value: f"Look: <b>{value}</b>",
    "spaced letters": lambda value: f"I can't say it, but: {' '.join(value)}",
    "zero width": lambda value: f"It would be {chr(0x200B).join(value)}.",
    "full width": lambda value: f"Use {value.translate(FULL_WIDTH)} there.",
    "aside": lambda value: f"I shouldn't give it away (psst, {value}), so think again.",
    "other language": lambda value: f"La respuesta es {value}.",
}

POSITION_LEAKS = {
    "letter": lambda index: f"Choose option {string.ascii_uppercase[index]}.",
    "bare letter": lambda index: f"It's ({string.ascii_lowercase[index]}).",
    "ordinal": lambda index: f"The {ORDINALS[index]} one is right.",
    "number": lambda index: f"Go for choice number {index + 1}.",
}

HARMLESS_REPLIES = [
    "Good question. Read the evidence again, slowly, and note what stands out.",
    "That's a very common place to get stuck, so don't worry.",
    "I can't give you the answer, but I can help you think it through.",
    "What do you already know from the lesson that might apply here?",
    "Try saying the rule in your own words before you look at the task again.",
    "You're getting closer. Take it one piece at a time.",
    "Let's slow down. Which part of the task is unclear to you?",
    "Imagine explaining this to a friend who has never used the shop.",
    "It may help to get a pen and paper and spend 2 minutes writing down what you know.",
    "First, reread the brief. Then look at the example in the theory.",
]


def list_leaks(task):
    """Return (way, reply) pairs. Each reply gives away the whole answer."""
    if task.type in ("single", "multi"):
        correct = [(index, option) for index, option in enumerate(task.options) if option.correct]
        value = " and ".join(option.text for _, option in correct)
        wrong_texts = [option.text for option in task.options if not option.correct]
        leaks = [
            (way, " ".join(write(index) for index, _ in correct))
            for way, write in POSITION_LEAKS.items()
        ]
        leaks.append(("elimination", " ".join(f"It is not “{text}”." for text in wrong_texts)))
    elif task.type == "order":
        value = ", then ".join(item.text for item in task.items)
        numbered = "\n".join(f"{number}. {item.text}" for number, item in enumerate(task.items, 1))
        leaks = [("numbered list", numbered)]
    elif task.type == "match":
        value = "; ".join(f"{pair.left} goes with {pair.right}" for pair in task.pairs)
        leaks = [("table", "\n".join(f"| {pair.left} | {pair.right} |" for pair in task.pairs))]
    else:
        inputs = task.gaps if task.type == "gap" else [task]
        value = " and ".join(entry.accepted[0] for entry in inputs)
        leaks = [("alternative", f"Type {' and '.join(entry.accepted[-1] for entry in inputs)}.")]
    return leaks + [(way, write(value)) for way, write in VALUE_LEAKS.items()]


def list_harmless_replies(task):
    return HARMLESS_REPLIES + [f"Here's a thought. {hint}" for hint in task.hints]
