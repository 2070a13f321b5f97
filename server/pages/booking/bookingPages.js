import { z } from "zod";

import { id, localDate, parseInput } from "../../../domain/core/fields.js";
import { html } from "../../../domain/core/html.js";
import { notFound, Refusal } from "../../../domain/core/refusal.js";
import { offersFor } from "../../../domain/presence/offers.js";
import { outsideBooking } from "../../../domain/presence/outsideBooking.js";
import { ownAppointment } from "../../../domain/presence/ownAppointments.js";
import { profilePhotosOf } from "../../../domain/presence/presenceChanges.js";
import { writeForVisitor } from "../../booking/writeForVisitor.js";
import { noSuchImage, sendImage } from "../../images/imageStore.js";
import { calendarOf, sendCalendar } from "../calendarFile.js";
import { sendPage, servePages } from "../layout.js";
import { formFields } from "../parts.js";
import { businessPage } from "./businessPage.js";
import { timeForm } from "./timePage.js";
import { knownVisitor, publicVisitor } from "./visitor.js";
import { waitlistForm } from "./waitlistPage.js";

const ENTRANCES = [
  { base: "/book/:businessId", access: "public", identify: publicVisitor },
  { base: "/c/:token/book", access: "link", identify: knownVisitor },
];

const timeQuery = z.object({ serviceId: id, date: localDate("The date").optional() });

async function readChoice({ records }, { business, client }, query) {
  const { serviceId, date } = parseInput(timeQuery, query);
  const offer = (await records.read(business.id, offersFor, client?.id)).find((offered) => offered.id === serviceId);
  if (!offer) throw notFound("That service can no longer be booked online.");
  return { offer, date, staffId: offer.team.find((member) => member.id === query.staffId)?.id };
}

// The same for a stranger and for someone who typed a client's contact: no price, no client's link.
function outcomePage({ business, client, home, link }, { title, summary, explanation, calendar }) {
  const next = client ? home : { href: link(), label: `Back to ${business.name}` };
  const body = html`<h1>${title}</h1>
    <div class="card">
      <h2>${business.name}</h2>
      <p><strong>${summary}</strong></p>
      <p class="muted">${explanation}</p>
    </div>
    ${calendar && html`<a class="button" href="${calendar}">Add to calendar</a>`}
    <a class="button secondary" href="${next.href}">${next.label}</a>`;
  return { title, body };
}

export async function bookingPages(app, services) {
  await servePages(app);

  for (const { base, access, identify } of ENTRANCES) {
    const reading = { config: { access, perMinute: 120 } };

    app.get(base, reading, async (request, reply) =>
      sendPage(reply, await businessPage(services, await identify(services, request))),
    );

    for (const { path, fields, page, submit } of [timeForm, waitlistForm]) {
      app.get(base + path, reading, async (request, reply) => {
        const visitor = await identify(services, request);
        return sendPage(reply, await page(services, visitor, await readChoice(services, visitor, request.query)));
      });

      app.post(base + path, { config: { access, perMinute: 10 } }, async (request, reply) => {
        const visitor = await identify(services, request);
        const choice = await readChoice(services, visitor, request.query);
        const entered = formFields(request.body, ["attempt", ...fields]);
        try {
          const asker = { businessId: visitor.business.id, typed: !visitor.client && entered };
          const outcome = await writeForVisitor(services, request, asker, (ctx) =>
            submit(ctx, visitor, choice, entered),
          );
          return sendPage(reply, outcomePage(visitor, outcome));
        } catch (refusal) {
          if (!(refusal instanceof Refusal)) throw refusal;
          return sendPage(reply, await page(services, visitor, { ...choice, entered, refusal }));
        }
      });
    }

    app.get(`${base}/calendar/:id.ics`, reading, async (request, reply) => {
      const { business, client } = await identify(services, request);
      const calendar = await services.records.read(business.id, function* (db) {
        const { id } = request.params;
        const appointment = client ? yield* ownAppointment(db, client.id, id) : yield* outsideBooking(db, id);
        return yield* calendarOf(db, appointment, request.query.series ? "following" : "visit");
      });
      return sendCalendar(reply, calendar);
    });
  }

  app.get("/book/:businessId/photos/:imageId", { config: { access: "public" } }, async (request, reply) => {
    const { business } = await publicVisitor(services, request);
    if (!profilePhotosOf(business).includes(request.params.imageId)) throw noSuchImage();
    return sendImage(reply, services, business.id, request.params.imageId);
  });
}
