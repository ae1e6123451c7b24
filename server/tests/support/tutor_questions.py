"""Model-labelled beginner questions. The tutor was tuned on one file, and never on the other."""

import csv
from pathlib import Path

from tests.support.tutor import ask_tutor, load_library

TUNING_PATH = Path(__file__).parents[1] / "helper/questions.tsv"
HELD_OUT_PATH = TUNING_PATH.with_name("held_out_questions.tsv")


def read_questions(path=TUNING_PATH):
    with path.open(encoding="utf-8") as file:
        return list(csv.DictReader(file, delimiter="\t", quoting=csv.QUOTE_NONE))


def is_answered_correctly(row):
    """`task` is a task ID or a lesson ID. `expected` lists kinds, term IDs, step IDs or titles."""
    task_id = next(
        key for key in load_library().tasks_by_id if f"{key}.".startswith(f"{row['task']}.")
    )
    reply = ask_tutor(task_id, row["question"], attempt=["wrong"])
    labels = {reply.kind, *reply.term_ids}
    if reply.kind == "passage":
        labels |= {reply.source_step.id, reply.source_step.title}
    return bool(labels & set(row["expected"].split("|")))
