import assert from "node:assert/strict";
import { test } from "node:test";

import ICAL from "ical.js";

import { limits } from "../../domain/core/limits.js";
import { DAY, HOUR, MINUTE } from "../../domain/time/units.js";
import { watchWaitingRequests } from "../database/migrations/requests.js";
import { startCarriers } from "../testing/carriers.js";
import { FRIDAY, openPages } from "../testing/openPages.js";
import { newId } from "../testing/testClient.js";

const JO = { name: "Jo Walker", email: "jo@example.com" };
const kindsTold = async ({ owner }) => (await owner.records("notifications")).map(({ kind }) => kind).sort();
const linkIn = ({ body }, ending) => body.match(new RegExp(`href="([^"]*${ending}[^"]*)"`))[1].replaceAll("&amp;", "&");
const eventsIn = ({ body }) =>
  ICAL.Component.fromString(body)
    .getAllSubcomponents("vevent")
    .map((part) => new ICAL.Event(part));

test("notice and horizon bind clients, by default too, and never the team", async (t) => {
  const salon = await openPages(t);
  const statusAt = async (start) => (await salon.ask({ ...JO, start })).status;
  const firstSlot = async (date) =>
    (
      await salon.get(
        `/public/businesses/${salon.business.id}/slots?serviceId=${salon.service.id}&from=${date}&to=${date}`,
      )
    ).body.slots[0]?.start;
  await salon.settle("2027-06-01T12:57:00Z");
  assert.equal(await firstSlot("2027-06-01"), "2027-06-01T14:00:00.000Z");
  assert.equal(await statusAt("2027-06-01T13:00:00Z"), 409);
  assert.equal(await statusAt("2028-06-01T14:00:00Z"), 409);
  assert.equal(await statusAt("2028-05-31T14:00:00Z"), 200);

  await salon.owner.change("business.save", { minNoticeMin: 0, maxAdvanceDays: 2 });
  assert.equal(await firstSlot("2027-06-01"), "2027-06-01T13:00:00.000Z");
  assert.equal(await firstSlot("2027-06-04"), undefined);
  assert.match((await salon.ask(JO)).body, /more than 2 days ahead/);
  await salon.book(await salon.addClient(), FRIDAY);
});

test("an accepted booking is confirmed at once with its note, and the page follows what becomes of it", async (t) => {
  const salon = await openPages(t);
  await salon.owner.change("business.save", { autoAccept: true });
  const form = { ...JO, attempt: newId(), note: "Sensitive scalp" };
  assert.match((await salon.ask(form)).body, /You are booked/);
  const [appointment] = await salon.owner.records("appointments");
  assert.deepEqual([appointment.status, appointment.note], ["confirmed", "Sensitive scalp"]);
  await salon.settle();
  assert.match(salon.sentTo(JO.email)[0].subject, /is confirmed/);
  assert.equal(salon.sentTo(salon.owner.user.email).at(-1).subject, "New booking");

  await salon.setStatus(appointment, "cancelled");
  assert.match((await salon.ask(form)).body, /no longer held/);
});

test("an unanswered request reminds the owner after a day, and lapses after seven if it is still ahead", async (t) => {
  const salon = await openPages(t);
  for (const start of [FRIDAY, "2027-06-20T14:00:00Z", "2027-06-21T14:00:00Z"]) await salon.ask({ ...JO, start });
  const inOrder = async () =>
    (await salon.owner.records("appointments")).sort((a, b) => a.start.localeCompare(b.start));
  const news = async () => (await kindsTold(salon)).filter((kind) => kind !== "new_booking");
  await salon.setStatus((await inOrder())[2], "confirmed");
  await salon.pass(DAY - MINUTE);
  assert.deepEqual(await news(), []);
  await salon.pass(6 * DAY);
  assert.deepEqual(await news(), ["request_waiting"]);
  await salon.pass(MINUTE);
  assert.deepEqual(
    (await inOrder()).map(({ status }) => status),
    ["requested", "cancelled", "confirmed"],
  );
  assert.deepEqual(await news(), ["request_lapsed", "request_waiting"]);
  assert.match(salon.sentTo(JO.email).at(-1).subject, /has lapsed/);
});

test("a request that was waiting before the upgrade gets its day and its week from then", async (t) => {
  const salon = await openPages(t);
  await salon.ask(JO);
  const [{ id }] = await salon.owner.records("appointments");
  await salon.book(await salon.addClient({ name: "Al" }), "2027-06-20T14:00:00Z");
  await salon.settle();
  const { db } = salon.server.services;
  await db.deleteFrom("jobs").execute();

  const upgradedAt = Date.parse("2027-06-02T09:00:00Z");
  const clock = t.mock.method(Date, "now", () => upgradedAt);
  await watchWaitingRequests(db);
  clock.mock.restore();
  const jobs = await db.selectFrom("jobs").selectAll().orderBy("dueAt").execute();
  assert.deepEqual(
    jobs.map(({ kind, refId, dueAt }) => [kind, refId, dueAt]),
    [
      ["requestReminder", id, upgradedAt + DAY],
      ["requestLapse", id, upgradedAt + 7 * DAY],
    ],
  );
});

test("a move into the cut-off that is sent twice is done, not refused", async (t) => {
  const salon = await openPages(t);
  await salon.owner.change("business.save", { cancelNoticeHours: 24 });
  const jo = await salon.addClient(JO);
  const { id } = await salon.book(jo, FRIDAY);
  const move = () => salon.post(`${salon.linkOf(jo)}/move/${id}`, { start: "2027-06-01T18:00:00Z" });
  for (const { body } of [await move(), await move()]) assert.match(body, /Your appointment has moved/);
});

test("a client moves a whole visit from their link, to a free time only and until the cut-off", async (t) => {
  const salon = await openPages(t);
  const { owner, service, business } = salon;
  const [jo, other] = [await salon.addClient(JO), await salon.addClient({ name: "Al", email: "al@example.com" })];
  const items = [FRIDAY, "2027-06-04T15:00:00Z"].map((start) => ({
    id: newId(),
    serviceId: service.id,
    staffId: business.ownerStaffId,
    start,
  }));
  await owner.change("visit.book", { id: newId(), clientId: jo.id, items });
  await salon.book(other, "2027-06-05T15:00:00Z");
  await owner.change("business.save", { cancelNoticeHours: 24 });
  const moveTo = (start, client = jo) => salon.post(`${salon.linkOf(client)}/move/${items[1].id}`, { start });

  assert.equal((await moveTo("2027-06-05T14:00:00Z")).status, 409);
  assert.equal((await moveTo("2027-06-05T16:00:00Z", other)).status, 404);
  await moveTo("2027-06-05T16:00:00Z");
  assert.match((await moveTo("2027-06-05T16:00:00Z")).body, /Your appointment has moved/);
  assert.equal((await owner.record("appointments", items[1].id)).start, "2027-06-05T17:00:00.000Z");
  assert.deepEqual(await kindsTold(salon), ["client_move"]);
  await salon.settle();
  assert.equal(salon.sentTo(JO.email).filter(({ subject }) => /has moved/.test(subject)).length, 1);

  await salon.settle("2027-06-04T16:01:00Z");
  assert.equal((await moveTo("2027-06-07T14:00:00Z")).status, 409);
  assert.equal((await salon.post(`${salon.linkOf(jo)}/cancel/${items[0].id}`, {})).status, 409);
  assert.match((await salon.get(salon.linkOf(jo))).body, /until 24 hours before/);
});

test("the calendar file keeps its UID through a move, and is given for no one else's appointment", async (t) => {
  const salon = await openPages(t, { name: "Cuts, Curls; & Co" });
  const [first] = eventsIn(await salon.get(linkIn(await salon.ask(JO), "\\.ics")));
  assert.deepEqual([first.summary, first.startDate.toJSDate().toISOString()], ["Cut at Cuts, Curls; & Co", FRIDAY]);

  await salon.pass(HOUR);
  const [[{ id }], [jo]] = [await salon.owner.records("appointments"), await salon.owner.records("clients")];
  await salon.owner.change("appointment.move", { id, start: "2027-06-05T14:00:00Z" });
  const [second] = eventsIn(await salon.get(linkIn(await salon.get(salon.linkOf(jo)), "\\.ics")));
  assert.deepEqual([second.uid, second.sequence > first.sequence, second.startDate.day], [first.uid, true, 5]);

  const theirs = await salon.book(await salon.addClient({ name: "Al" }), FRIDAY);
  for (const base of [salon.home, `${salon.linkOf(jo)}/book`]) {
    assert.equal((await salon.get(`${base}/calendar/${theirs.id}.ics`)).status, 404);
  }
});

test("a confirmation email links to a calendar file of every date, and a cancellation to none", async (t) => {
  const salon = await openPages(t);
  const jo = await salon.addClient(JO);
  const item = { id: newId(), serviceId: salon.service.id, staffId: salon.business.ownerStaffId, start: FRIDAY };
  const repeat = { everyWeeks: 1, count: 8 };
  await salon.owner.change("visit.book", { id: newId(), clientId: jo.id, items: [item], repeat });
  await salon.settle();
  const [, link] = salon.sentTo(JO.email)[0].text.match(/Add to calendar: \S+(\/c\/\S+)/);
  const events = eventsIn(await salon.get(link));
  assert.deepEqual([events.length, events[0].uid], [8, item.id]);

  await salon.setStatus(item, "cancelled");
  await salon.settle();
  assert.doesNotMatch(salon.sentTo(JO.email).find(({ subject }) => /cancelled/.test(subject)).text, /calendar/);
});

test("a booking by a client's own link is not the marketplace's, and needs no channel", async (t) => {
  const salon = await openPages(t);
  await salon.owner.change("channel.save", { source: "web", enabled: false });
  await salon.ask({}, { base: `${salon.linkOf(await salon.addClient(JO))}/book` });
  assert.equal((await salon.owner.records("appointments"))[0].source, "web");
});

test("the public page shows categories, each member's price and closed days, and a full week offers the waitlist", async (t) => {
  const salon = await openPages(t);
  const { owner, service, home } = salon;
  const ben = await owner.change("staff.save", { id: newId(), name: "Ben" });
  await owner.change("service.save", {
    id: service.id,
    category: "Hair",
    byStaff: [{ staffId: ben.id, priceCents: 6500 }],
  });
  await owner.change("service.save", { id: newId(), name: "Wash", durationMin: 15, priceCents: 900, category: "hair" });
  await owner.change("closure.save", { id: newId(), from: "2027-06-01", to: "2027-06-07", note: "Private" });
  const { body } = await salon.get(home);
  assert.deepEqual(body.match(/<h2>hair<\/h2>/gi), ["<h2>Hair</h2>"]);
  assert.match(body, /\$50\.00 – \$65\.00[^]*Closed Tue 1 Jun – Mon 7 Jun/);
  assert.doesNotMatch(body, /Private/);

  const week = await salon.get(`${home}/time?serviceId=${service.id}&staffId=${ben.id}`);
  assert.match(week.body, /60 min · \$65\.00/);
  const form = { ...JO, attempt: newId(), from: "2027-06-01", to: "2027-06-07", sat: "on", partOfDay: "afternoon" };
  const join = (fields) => salon.post(linkIn(week, "/waitlist"), { ...form, ...fields });
  assert.equal((await join({ to: "2027-05-01" })).status, 422);
  await join();
  assert.match((await join()).body, /You are on the waitlist/);
  assert.equal((await owner.records("waitlist")).length, 1);

  await owner.change("closure.delete", { id: (await owner.records("closures"))[0].id });
  const match = (await owner.records("notifications")).find(({ kind }) => kind === "waitlist_match");
  assert.match(match.text, /Ben is now free on Sat 5 June, 12:00 pm/);
});

test("one network cannot fill the waitlist", async (t) => {
  const salon = await openPages(t);
  await salon.restart({ ...(await startCarriers(t)).env, PUBLIC_URL: "https://salon.example" });
  const join = async (email) => {
    const form = new URLSearchParams({ name: "Jo", email, attempt: newId(), from: "2027-06-01", to: "2027-06-07" });
    return (await salon.server.request("POST", `${salon.home}/waitlist?serviceId=${salon.service.id}`, form)).body;
  };
  for (let count = 0; count < limits.openRequestsPerCaller; count += 1)
    assert.match(await join(`jo${count}@example.com`), /You are on/);
  assert.match(await join(JO.email), /Many people on your network/);
});
