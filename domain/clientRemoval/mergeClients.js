import { z } from "zod";

import { mergeCredit } from "../checkout/sale/credit.js";
import { combineClients } from "../clients/combineClients.js";
import { customPriceOf } from "../clients/customPrice.js";
import { currentClientId } from "../clients/formerClients.js";
import { id } from "../core/fields.js";
import { invalid } from "../core/refusal.js";
import { handOverImage } from "../images/imageChanges.js";
import { linkVersionOf } from "../marketing/clientLinks.js";
import { mergeThreads } from "../messages/threads.js";
import { mergeReviews } from "../presence/reviews.js";
import { visitFigures } from "../schedule/visits.js";
import { CLIENT_KINDS } from "./clientKinds.js";

/** Where both have a price for one service, that of the client who remains stands. */
function* dropRivalPrices(ctx, fromId, intoId) {
  for (const price of yield* ctx.find("clientPrices", "clientId", fromId)) {
    if (yield* customPriceOf(ctx, intoId, price.serviceId)) ctx.remove("clientPrices", price.id);
  }
}

/** A deposit that is for no appointment names its client. */
function* redirectDeposits(ctx, fromId, intoId) {
  for (const sale of yield* ctx.find("sales", "clientId", fromId)) {
    for (const line of yield* ctx.find("saleLines", "saleId", sale.id)) {
      if (line.refId === fromId) ctx.put("saleLines", { ...line, refId: intoId });
    }
  }
}

/** The ids of these come from their client's, so they are joined rather than handed over. */
const JOINED = { messageThreads: mergeThreads, reviews: mergeReviews };

function* handOverRecords(ctx, fromId, into) {
  for (const kind of CLIENT_KINDS.filter((name) => !JOINED[name])) {
    for (const record of yield* ctx.find(kind, "clientId", fromId)) {
      ctx.put(kind, { ...record, clientId: into.id, ...("clientName" in record && { clientName: into.name }) });
    }
  }
  for (const join of Object.values(JOINED)) yield* join(ctx, fromId, into.id);
}

/** Leaves word of where a client went. `linkOffset` turns the version in their links into that of the one who remains. */
function* forward(ctx, from, into) {
  const offset = linkVersionOf(into) - linkVersionOf(from);
  for (const former of [{ id: from.id, linkOffset: 0 }, ...(yield* ctx.find("formerClients", "mergedInto", from.id))]) {
    ctx.put("formerClients", { id: former.id, mergedInto: into.id, linkOffset: former.linkOffset + offset });
  }
}

/** Gives everything of one client to another, and removes the first. */
export function* mergeClients(ctx, fromId, intoId) {
  yield* ctx.need("clients", intoId);
  yield* mergeCredit(ctx, fromId, intoId);
  const [from, into] = [yield* ctx.need("clients", fromId), yield* ctx.need("clients", intoId)];
  yield* dropRivalPrices(ctx, fromId, intoId);
  yield* redirectDeposits(ctx, fromId, intoId);
  yield* handOverRecords(ctx, fromId, into);
  for (const imageId of from.photoIds) yield* handOverImage(ctx, imageId, intoId);

  const combined = combineClients(from, into, yield* ctx.business());
  const { visitCount, noShowCount } = yield* visitFigures(ctx, combined);
  ctx.put("clients", { ...combined, visitCount, noShowCount, mergedAt: ctx.now });
  yield* forward(ctx, from, into);
  ctx.remove("clients", fromId);
}

export const clientMerging = {
  "client.merge": {
    who: "moveData",
    refusal: "Only the owner can merge clients.",
    input: z.object({ id, intoId: id }),
    describe: () => "Merge two clients",
    *apply(ctx, data) {
      if (data.id === data.intoId) throw invalid("Choose two different clients.", "intoId");
      const [fromId, intoId] = [yield* currentClientId(ctx, data.id), yield* currentClientId(ctx, data.intoId)];
      // Another phone may have merged them already, either way round.
      if (fromId !== intoId) yield* mergeClients(ctx, fromId, intoId);
    },
  },

  "client.keepApart": {
    who: "moveData",
    input: z.object({ id, otherId: id }),
    describe: () => "Mark two clients as different people",
    *apply(ctx, { id: clientId, otherId }) {
      const client = yield* ctx.need("clients", clientId);
      yield* ctx.need("clients", otherId);
      ctx.put("clients", { ...client, distinctFrom: [...new Set([...(client.distinctFrom ?? []), otherId])] });
    },
  },
};
