const RAISE_AFTER_MS = 500;
const LOWER_AFTER_MS = 3000;

/** Follows a reading only once it has lasted, so that a note on screen does not flicker. */
export function createSteadyFlag(): (reading: boolean, nowMs: number) => boolean {
  let raised = false;
  let differsSinceMs: number | null = null;

  return (reading, nowMs) => {
    differsSinceMs = reading === raised ? null : (differsSinceMs ?? nowMs);
    const neededMs = raised ? LOWER_AFTER_MS : RAISE_AFTER_MS;
    if (differsSinceMs !== null && nowMs - differsSinceMs >= neededMs) {
      raised = reading;
      differsSinceMs = null;
    }
    return raised;
  };
}
