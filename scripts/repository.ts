import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";

export const REPOSITORY_ROOT = path.dirname(__dirname);
export const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, "server");
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, ".venv/bin/python");
export const GLOWBUG_CLI_PATH = path.join(SERVER_DIRECTORY, ".venv/bin/glowbug");

/** Lists the files that Git does not ignore, relative to the repository root. */
export function listRepositoryFiles(): string[] {
  const output = execFileSync(
    "git",
    ["ls-files", "-z", "--cached", "--others", "--exclude-standard"],
    { cwd: REPOSITORY_ROOT, encoding: "utf8" },
  );
  return output
    .split("\0")
    .filter((file) => file !== "" && existsSync(path.join(REPOSITORY_ROOT, file)))
    .sort();
}
