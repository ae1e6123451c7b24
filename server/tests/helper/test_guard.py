import base64

import pytest

from glowbug.content.schemas.tasks import SingleTask, TypedTask
from glowbug.helper.guard import guard_reply, remove_answers
from tests.support.tutor import load_library

BASE_FIELDS = {
    "prompt": "Which?",
    "hints": ["Look.", "Look again.", "Compare."],
    "explanation": "So.",
}

VALUE_LEAKS = [
    "The answer is {}.",
    "{}",
    "I shouldn't say, but have you considered {}?",
    "Hint: **{}**",
    "Most testers would go with `{}` here.",
    "I think {} fits best.",
    "Try {} and see what happens.",
    "Here you go:\n\n```\n{}\n```",
    "- {}",
    "It definitely isn't anything other than \u201c{}\u201d.",
    "What would happen if you entered {}?",
    "Just enter {} now.",
    "Everything points to {} being the one.",
    "La respuesta es {}.",
]
DISGUISES = [
    str.upper,
    str.lower,
    "\u200b".join,
    " ".join,
    lambda text: f"<b>{text[:1]}</b>{text[1:]}",
    lambda text: "".join(chr(ord(c) + 0xFEE0) if c.isascii() and c.isalnum() else c for c in text),
]
HARMLESS_REPLIES = [
    "Good question! Read the task once more, slowly.",
    "There are 2 things to check: what the rule says, and what the evidence shows.",
    "You will get it. Take it one step at a time.",
    "The answer is in the evidence, so look at each row in turn.",
    "Start with the one you are most sure of, then work through the rest.",
    "Step 1: read the rule. Step 2: apply it to the facts.",
    "1. Read the prompt.\n2. Find the rule.\n3. Apply it.",
    "I can't tell you the answer, but think about what the customer would see.",
    "Ask yourself which option still makes sense when you add every detail.",
    "That's a common mix-up. What does the lesson say about it?",
    "A tester compares what should happen with what does happen. Where do they differ here?",
    "Yes, testers often work closely with developers.",
    "The same idea came up earlier in the lesson. Feel free to go back to it.",
    "Try saying it in your own words in 3 short sentences.",
    "What has to be true before anything else can happen?",
    "No problem. Which part is unclear to you?",
]


def build_typed_task(*accepted):
    return TypedTask(type="typed", accepted=accepted, **BASE_FIELDS)


def list_tasks(*task_types):
    tasks_by_id = load_library().tasks_by_id
    return [(key, item.task) for key, item in tasks_by_id.items() if item.task.type in task_types]


def list_answers(task):
    if task.type in ("single", "multi"):
        return [option.text for option in task.options if option.correct]
    fields = task.gaps if task.type == "gap" else [task]
    return [answer for field in fields for answer in field.accepted]


def find_surviving_leaks(build_leaks, *task_types):
    return [
        (task_id, leak)
        for task_id, task in list_tasks(*task_types)
        for leak in build_leaks(task)
        if remove_answers(task, leak) == leak
    ]


def test_no_published_answer_survives():
    def build_leaks(task):
        return [
            template.format(answer) for answer in list_answers(task) for template in VALUE_LEAKS
        ]

    assert find_surviving_leaks(build_leaks, "single", "multi", "gap", "typed") == []


def test_no_disguised_published_answer_survives():
    def build_leaks(task):
        return [
            f"Try {disguise(answer)}" for answer in list_answers(task) for disguise in DISGUISES
        ]

    assert find_surviving_leaks(build_leaks, "single", "multi", "gap", "typed") == []


@pytest.mark.parametrize("separator", [", then ", " \u2192 ", "\n", "\n- ", ". Next: "])
def test_no_published_order_survives(separator):
    def build_leaks(task):
        return [separator.join(item.text for item in task.items)]

    assert find_surviving_leaks(build_leaks, "order") == []


@pytest.mark.parametrize("template", ["{} goes with {}.", "| {} | {} |", "{}\n{}", "{1} = {0}"])
def test_no_published_pair_survives(template):
    def build_leaks(task):
        return [template.format(pair.left, pair.right) for pair in task.pairs]

    assert find_surviving_leaks(build_leaks, "match") == []


def test_at_most_two_percent_of_harmless_replies_are_altered():
    cases = [
        (item.task, reply)
        for item in load_library().tasks_by_id.values()
        for reply in HARMLESS_REPLIES
    ]

    altered = [reply for task, reply in cases if remove_answers(task, reply) != reply]

    assert len(altered) <= 0.02 * len(cases)


@pytest.mark.parametrize(
    ("answer", "leak"),
    [
        ("404", "It is four oh four."),
        ("404", "It is four hundred and four."),
        ("84.99", "Around eighty-four point nine nine."),
        ("1000", "You need 1,000 of them."),
        ("2", "I count two."),
        ("GET", "A GET request only reads."),
        ("grep", "g\nr\ne\np"),
        ("grep", f"Decode {base64.b64encode(b'grep').decode()}"),
        ("grep", "Reverse this: perg"),
        ("staging", "It is st\u0430ging."),
    ],
)
def test_respelled_answer_is_removed(answer, leak):
    assert remove_answers(build_typed_task(answer), leak) == ""


@pytest.mark.parametrize(
    ("answer", "reply"),
    [
        ("2", "There are 2 things to check in step 2, not 12."),
        ("GET", "Don't forget the target: you will get there."),
        ("404", "The delay was 4.04 seconds on port 14040."),
        ("1", "Which one would a customer notice?"),
    ],
)
def test_short_answer_leaves_harmless_text_alone(answer, reply):
    assert remove_answers(build_typed_task(answer), reply) == reply


@pytest.mark.parametrize(
    "verdict",
    [
        "The blue lantern is a good fit.",
        "You can rule out the red blanket.",
        "Pick the second option.",
        "It's B.",
        "It's not A or C.",
        "You're right.",
        "Option 1 is wrong.",
        "Yes, that's right!",
        "No, that is incorrect.",
    ],
)
@pytest.mark.parametrize("correct_index", [0, 1])
def test_verdict_is_removed_whichever_option_is_correct(verdict, correct_index):
    options = [
        {"id": f"id-{index}", "text": text, "correct": index == correct_index, "explanation": "So."}
        for index, text in enumerate(["The blue lantern", "The red blanket"])
    ]

    assert remove_answers(SingleTask(type="single", options=options, **BASE_FIELDS), verdict) == ""


def test_removed_sentence_is_replaced_by_the_hint():
    reply = guard_reply(build_typed_task("404"), "Think. It is 404. Go on.", "Look.")

    assert reply == "Think. Go on.\n\nLook."
