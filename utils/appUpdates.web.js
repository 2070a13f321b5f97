import { HOUR } from "../domain/time/units.js";

/** Keeps a copy of the app in the browser. Calls `onUpdate(reload)` when a newer one is ready. */
export function keepAppOffline(onUpdate) {
  const workers = navigator.serviceWorker;
  if (!workers) return undefined;
  let hadCopy = Boolean(workers.controller);
  workers.oncontrollerchange = () => {
    if (hadCopy) onUpdate(() => location.reload());
    hadCopy = true;
  };
  // A desk tablet stays open for weeks. Offline, this fails and the next hour tries again.
  const check = () =>
    workers
      .register("/service-worker.js")
      .then((registration) => registration.update())
      .catch(() => {});
  check();
  const timer = setInterval(check, HOUR);
  return () => clearInterval(timer);
}
