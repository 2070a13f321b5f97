import { datesWished, prepareSearch, timesOn } from "../domain/schedule/findTime.js";
import { dateOf } from "../domain/time/zone.js";

// Well within a frame, even when a slice's last day overruns it.
const SLICE_MS = 5;

/**
 * Looks for the first `wanted` days with a time for a wish, leaving the thread free between slices. It calls
 * `onFound({ days: [{ date, times }], done, more })` when it has news, and gives a function that stops it.
 */
export function searchInSlices(phone, wish, wanted, onFound) {
  const search = phone.read(prepareSearch, wish, phone.now());
  const dates = datesWished(wish, dateOf(phone.now(), phone.read((db) => db.business()).timeZone));
  const days = [];
  const isDone = () => !dates.length || days.length >= wanted;
  let timer;

  function slice() {
    const [deadline, known] = [performance.now() + SLICE_MS, days.length];
    while (!isDone() && performance.now() < deadline) {
      const date = dates.shift();
      const times = phone.read(timesOn, search, date);
      if (times.length) days.push({ date, times });
    }
    if (!isDone()) timer = setTimeout(slice);
    if (isDone() || days.length > known) onFound({ days: [...days], done: isDone(), more: dates.length > 0 });
  }

  slice();
  return () => clearTimeout(timer);
}
