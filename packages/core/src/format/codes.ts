/** A code in the groups in which it is shown and said: "482913" is 482 and 913. */
export function codeGroups(code: string, size = 3): string[] {
  return Array.from({ length: Math.ceil(code.length / size) }, (_, at) =>
    code.slice(at * size, (at + 1) * size),
  );
}
