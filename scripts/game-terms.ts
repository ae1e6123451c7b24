import { execFileSync } from "node:child_process";

import type { GameTerm } from "@/lib/games/terms";
import { PYTHON_PATH, REPOSITORY_ROOT } from "@/scripts/repository";

// Reads only the glossary files, because loading every lesson takes ten seconds.
const PRINT_TERMS_SCRIPT = `
import json, yaml
from pathlib import Path
paths = sorted(Path("content/glossary").glob("*.yaml"))
terms = [
    term
    for path in paths if Path("content/courses/manual-testing", path.stem).is_dir()
    for term in yaml.load(path.read_bytes(), yaml.BaseLoader) if "clue" in term
]
print(json.dumps(sorted(terms, key=lambda term: term["term"].upper())))
`;

/** The first course's terms with a clue, in the order of a published pool. */
export function readGameTerms(): GameTerm[] {
  const options = { cwd: REPOSITORY_ROOT, encoding: "utf8" } as const;
  return JSON.parse(execFileSync(PYTHON_PATH, ["-c", PRINT_TERMS_SCRIPT], options));
}
