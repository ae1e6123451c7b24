export function formatNumberedSteps(steps: string[]): string {
  return steps.map((step, index) => `${index + 1}. ${step}`).join("\n");
}

/** Returns `text`, with the next number added if the edit was a line break after a numbered step. */
export function continueNumbering(previousText: string, text: string): string {
  const lastStep = /(?:^|\n)(\d+)\. .+$/.exec(previousText);
  return lastStep && text === `${previousText}\n` ? `${text}${Number(lastStep[1]) + 1}. ` : text;
}
