/** A code in the groups in which it is shown and said: "482913" is 482 and 913. */
export function codeGroups(code: string, size = 3): string[] {
  return code.match(new RegExp(`.{1,${size}}`, 'g')) ?? [];
}
