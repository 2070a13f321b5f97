const POLL_INTERVAL = 5000;

/** Calls `step` until it gives false, at each interval and when woken. Two rounds never overlap. */
export function createPoller(name, step, log, interval = POLL_INTERVAL) {
  let running = Promise.resolve();
  let waiting = null;
  let stopped = false;

  async function drain() {
    waiting = null;
    for (let more = true; more && !stopped;) more = await step();
  }

  /** Resolves once everything that is due now has been tried. */
  function wake() {
    waiting ??= running = running
      .then(drain)
      .catch((err) => log.error({ err }, `${name} failed, and will be tried again.`));
    return waiting;
  }

  const timer = setInterval(wake, interval).unref();
  return {
    wake,
    async stop() {
      stopped = true;
      clearInterval(timer);
      await running;
    },
  };
}
