import { readFile } from "node:fs/promises";
import path from "node:path";

import { expect } from "@playwright/test";

import { getMailDirectory } from "@/tests/e2e/support/environment";

/** Waits until the worker has sent `email` a mail, and returns the code in it. */
export async function receiveCode(email: string): Promise<string> {
  let code = "";
  await expect(async () => {
    const body = await readFile(path.join(getMailDirectory(), email), "utf8");
    code = /\d{8}/.exec(body)?.[0] ?? "";
    expect(code).not.toBe("");
  }).toPass();
  return code;
}
