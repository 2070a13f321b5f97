import { z } from "zod";

import { id, localDate, parseInput } from "../../../domain/core/fields.js";
import { html } from "../../../domain/core/html.js";
import { deriveId } from "../../../domain/core/ids.js";
import { invalid, notFound, Refusal } from "../../../domain/core/refusal.js";
import { offersFor } from "../../../domain/presence/offers.js";
import { profilePhotosOf } from "../../../domain/presence/presenceChanges.js";
import { bookingRequest, requestBooking } from "../../../domain/presence/outsideBooking.js";
import { noSuchImage, sendImage } from "../../images/imageStore.js";
import { describeAppointment } from "../../notices/noticeText.js";
import { sendPage, servePages } from "../layout.js";
import { formFields } from "../parts.js";
import { businessPage } from "./businessPage.js";
import { timePage } from "./timePage.js";
import { knownVisitor, publicVisitor } from "./visitor.js";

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

function* submit(ctx, { client, source }, { offer, staffId }, { attempt, start, ...contact }) {
  if (!start) throw invalid("Choose a time.", "start");
  // Sending the form twice books once, while going back and choosing another time is a new request.
  const bookingId = deriveId(parseInput(id, attempt), parseInput(bookingRequest.shape.start, start));
  const who = client ? { name: client.name } : contact;
  const request = parseInput(bookingRequest, { ...who, id: bookingId, serviceId: offer.id, staffId, start, source });
  if (!client && !request.email && !request.phone) throw invalid("Enter an email address or a mobile number.", "email");
  return yield* describeAppointment(ctx, yield* requestBooking(ctx, request, { clientId: client?.id }));
}

// The same for a stranger and for someone who typed a client's contact: no price, no link.
function requestedPage({ business, client, home, link }, summary) {
  const next = client ? home : { href: link(), label: `Back to ${business.name}` };
  const body = html`<h1>Request sent</h1>
    <div class="card">
      <h2>${business.name}</h2>
      <p><strong>${summary}</strong></p>
      <p class="muted">
        The time is held for you. You will hear by email or text when it is confirmed, with a link to see or cancel it.
      </p>
    </div>
    <a class="button secondary" href="${next.href}">${next.label}</a>`;
  return { title: "Request sent", body };
}

export async function bookingPages(app, services) {
  await servePages(app);

  for (const { base, access, identify } of ENTRANCES) {
    const reading = { config: { access, perMinute: 120 } };

    app.get(base, reading, async (request, reply) =>
      sendPage(reply, await businessPage(services, await identify(services, request))),
    );

    app.get(`${base}/time`, reading, async (request, reply) => {
      const visitor = await identify(services, request);
      return sendPage(reply, await timePage(services, visitor, await readChoice(services, visitor, request.query)));
    });

    app.post(`${base}/time`, { config: { access, perMinute: 10 } }, async (request, reply) => {
      const visitor = await identify(services, request);
      const choice = await readChoice(services, visitor, request.query);
      const entered = formFields(request.body, ["attempt", "start", "name", "email", "phone"]);
      try {
        const summary = await services.records.write(visitor.business.id, (ctx) =>
          submit(ctx, visitor, choice, entered),
        );
        return sendPage(reply, requestedPage(visitor, summary));
      } catch (refusal) {
        if (!(refusal instanceof Refusal)) throw refusal;
        return sendPage(reply, await timePage(services, visitor, { ...choice, entered, refusal }));
      }
    });
  }

  app.get("/book/:businessId/photos/:imageId", { config: { access: "public" } }, async (request, reply) => {
    const { business } = await publicVisitor(services, request);
    if (!profilePhotosOf(business).includes(request.params.imageId)) throw noSuchImage();
    return sendImage(reply, services, business.id, request.params.imageId);
  });
}
