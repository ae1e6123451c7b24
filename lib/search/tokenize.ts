/** Punctuation separates tokens, so `Content-Type` and `content type` are the same query. */
export const TOKEN_PATTERN = /[\p{L}\p{N}]+/gu;

export function tokenize(text: string): string[] {
  return text.toLowerCase().match(TOKEN_PATTERN) ?? [];
}
