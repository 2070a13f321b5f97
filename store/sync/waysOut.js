import { carriesMoney } from "../../domain/applyChange.js";
import { removesClient } from "../../domain/clientRemoval/deleteClient.js";
import { clash } from "../../domain/core/refusal.js";
import { subjectOf } from "../../domain/describeChange.js";
import { amendsAppointment, booksAppointment, overrules } from "../../domain/schedule/amendments.js";
import { idsIn } from "./idsIn.js";

/** What can be done about the changes in Needs attention. */
export function waysOut({ replica, dispatchAll, sync }) {
  const { queue } = replica;
  const refused = () => queue.entries.filter(({ error }) => error);

  return {
    async retry(changeId, corrected) {
      const replacing = queue.find(changeId);
      if (corrected) {
        const later = queue.entries.filter(({ order, clock }) => order > replacing.order && !clock);
        const overruled = later.filter(({ change }) => overrules(corrected, replacing.change, change));
        return void (await dispatchAll([corrected], { replacing, overruled }));
      }
      // A payment is refused for want of its sale, so money goes again together.
      const isMoney = ({ change }) => carriesMoney(change);
      await replica.resend(isMoney(replacing) ? refused().filter(isMoney) : [replacing]);
      await sync();
    },

    async retryForClient(goneId, clientId, { isSamePerson = false } = {}) {
      const swap = (key, value) => (value === goneId ? clientId : value);
      const passesOn = (change) =>
        isSamePerson
          ? !carriesMoney(change) && !removesClient(change)
          : booksAppointment(change) || amendsAppointment(change);
      const naming = refused().filter(({ change }) => idsIn(change).includes(goneId) && passesOn(change));
      const affected = new Set(naming.flatMap((entry) => [entry, ...queue.waitingOn(entry)]));
      // They go to the back, behind the change that may have just added the client.
      let { order } = queue.entries.at(-1);
      const corrected = queue.entries
        .filter((entry) => affected.has(entry))
        .map((entry) => {
          const change = JSON.parse(JSON.stringify(entry.change), swap);
          return { ...entry, change, about: replica.read(subjectOf, [change]), order: (order += 1) };
        });
      await replica.resend(corrected);
      await sync();
    },

    async discard(changeId) {
      const entry = queue.find(changeId);
      if (carriesMoney(entry.change)) throw clash("money_taken", "Money that was taken cannot be discarded.");
      const bringBack = await replica.discard(entry);
      let undoing = null;
      return () => (undoing ??= bringBack());
    },

    async discardUnreadable(key) {
      await queue.rows.eraseUnreadable(key);
      replica.onChange();
    },
  };
}
