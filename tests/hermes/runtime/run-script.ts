declare function quit(): never;
declare const HermesInternal: { enablePromiseRejectionTracker(options: object): void };

/** The VM ignores a rejected promise, but stops at an error in a timer. */
export function failScript(error: unknown) {
  setTimeout(() => {
    throw error;
  });
}

/** Prints the script's result for `compileForHermes` to read, and ends the VM whatever timers are left. */
export async function runScript(script: () => unknown) {
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id: number, error: unknown) => failScript(error),
  });
  try {
    const result = JSON.stringify((await script()) ?? null);
    // In a timer, so that an earlier `failScript` comes first.
    setTimeout(() => {
      console.log(`RESULT ${result}`);
      quit();
    });
  } catch (error) {
    failScript(error);
  }
}
