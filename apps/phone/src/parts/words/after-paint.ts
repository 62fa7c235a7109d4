/** Turning words into keys freezes a cheap phone for seconds, so the spinner is drawn first. */
export async function afterPaint<Result>(work: () => Promise<Result>): Promise<Result> {
  await new Promise((resolve) => setTimeout(resolve, 32));
  return work();
}
