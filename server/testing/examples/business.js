import { notify } from "../../../domain/notifications/notify.js";
import { LINK_SOURCES } from "../../../domain/presence/channels.js";
import { cameraPhoto } from "../photos.js";
import { newId } from "../testClient.js";

const base64 = (await cameraPhoto({ width: 8, height: 8 })).toString("base64");

const afterRestore = (example) => async (salon) => {
  await salon.write(function* (ctx) {
    ctx.put("restores", { id: (yield* ctx.business()).id, restoredAt: ctx.now, backedUpAt: ctx.now });
  });
  return example(salon);
};

export const businessExamples = {
  "client.restore": afterRestore(async ({ addClient }) => ({ ...(await addClient()), notes: "Likes tea" })),
  "appointment.restore": afterRestore(async ({ example }) => ({
    ...(await example("appointment.book")),
    status: "confirmed",
  })),
  "formerClient.restore": afterRestore(async ({ addClient }) => ({
    id: (await addClient()).id,
    mergedInto: (await addClient()).id,
    linkOffset: 0,
  })),
  "product.restore": afterRestore(() => ({ id: newId(), name: "Wax", priceCents: 900, stock: 4 })),
  "business.save": () => ({ address: "1 High Street" }),
  "staff.save": async ({ owner, service }) => ({
    id: (await owner.change("staff.save", { id: newId(), name: "Cleo" })).id,
    commissionPct: 30,
    serviceIds: [service.id],
  }),
  "staff.leave": () => ({}),
  "service.save": async ({ make, staffId }) => ({
    id: newId(),
    name: "Facial",
    durationMin: 30,
    priceCents: 4000,
    resourceIds: [(await make("resource.save")).id],
    byStaff: [{ staffId, priceCents: 4500 }],
  }),
  "resource.save": () => ({ id: newId(), name: `Room ${newId()}` }),
  "product.save": ({ product }) => ({ id: product.id, lowStockAt: 2 }),
  "stock.adjust": ({ product }) => ({ productId: product.id, by: 3 }),

  async "notifications.markRead"({ write, staffId, product }) {
    const id = newId();
    await write((ctx) => notify(ctx, { id, kind: "low_stock", refId: product.id, text: "Low", staffIds: [staffId] }));
    return { ids: [id] };
  },
  "notifications.choose": () => ({ mutedKinds: ["message"] }),
  "image.add": () => ({ id: newId(), base64 }),

  "automations.save": () => ({ askForReviews: false }),
  "campaign.save": () => ({ id: newId(), name: "Spring", channel: "email", audience: { type: "all" }, body: "Hello" }),
  "campaign.delete": async ({ make }) => ({ id: (await make("campaign.save")).id }),
  async "campaign.stop"({ make, owner, freeDate }) {
    const draft = await make("campaign.save");
    await make("client.save", { email: `${newId()}@example.com`, marketingOptIn: true });
    await owner.post("/campaigns", { ...draft, sendAt: `${freeDate()}T15:00:00Z` });
    return { id: draft.id };
  },

  "profile.save": () => ({ description: "Cuts and colour" }),
  "profile.showService": ({ service }) => ({ id: service.id, listed: true }),
  "profile.addPhoto": async ({ make, me }) => ({ imageId: (await make("image.add", {}, me)).id }),
  "profile.removePhoto": ({ make }) => make("profile.addPhoto"),
  "channel.save": () => ({ source: LINK_SOURCES[0], enabled: true }),
};
