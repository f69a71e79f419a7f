const POLL_INTERVAL_MS = 2;
const TIMEOUT_MS = 60_000;

/** Resolves once `condition` is true. It needs real timers. */
export async function waitUntil(
  condition: () => boolean | Promise<boolean>,
): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadline) {
      throw new Error(`Not true within ${TIMEOUT_MS} ms: ${condition}`);
    }
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
