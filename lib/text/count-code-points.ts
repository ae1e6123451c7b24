/** The server's limits count code points, while `String.length` counts UTF-16 units. */
export function countCodePoints(text: string): number {
  return [...text].length;
}
