import assert from "node:assert/strict";
import { test } from "node:test";

import sharp from "sharp";

import { DAY } from "../../domain/time/units.js";
import { FRIDAY, openPages } from "../testing/openPages.js";
import { newId } from "../testing/testClient.js";

const MARKUP = `</script><i>"x"</i>`;

test("the marketplace finds a business by name, description or shown service", async (t) => {
  const salon = await openPages(t, { name: "Café Élan" });
  await salon.server.createSalon({ name: "Barber Bros" });
  await salon.owner.change("profile.save", { description: "Curl specialists" });
  const { id } = await salon.owner.change("service.save", {
    id: newId(),
    name: "Balayage",
    durationMin: 60,
    priceCents: 1,
  });
  const found = async (words) =>
    [...(await salon.get(`/marketplace?q=${encodeURIComponent(words)}`)).body.matchAll(/<h2>(.*)<\/h2>/g)].map(
      ([, name]) => name,
    );

  assert.deepEqual(await found(""), ["Barber Bros", "Café Élan"]);
  for (const words of ["ELAN cafe", "curl", "balay"]) assert.deepEqual(await found(words), ["Café Élan"]);
  await salon.owner.change("profile.showService", { id, listed: false });
  assert.deepEqual(await found("balay"), []);
  assert.doesNotMatch((await salon.get(salon.home)).body, /Balayage/);
});

test("a channel's link sets the source, books once if sent twice, and closes when turned off", async (t) => {
  const salon = await openPages(t);
  const page = (await salon.get(`${salon.home}?source=social`)).body;
  assert.match(page, /property="og:title" content="Test Salon"/);
  assert.equal(JSON.parse(page.match(/ld\+json">(.*?)<\/script>/)[1]).makesOffer[0].price, "50.00");
  assert.match(page, /\/time\?serviceId=[\w-]+&amp;source=social/);

  const fields = { attempt: newId(), name: "Jo", email: "jo@example.com" };
  assert.match((await salon.ask(fields, { source: "social" })).body, /Request sent/);
  assert.match((await salon.ask(fields, { source: "social" })).body, /Request sent/);
  assert.deepEqual(
    (await salon.owner.records("appointments")).map(({ source }) => source),
    ["social"],
  );

  await salon.owner.change("channel.save", { source: "social", enabled: false });
  assert.equal((await salon.get(`${salon.home}?source=social`)).status, 404);
  assert.equal((await salon.get(salon.home)).status, 200);
});

test("a slot taken meanwhile, or a missing contact, says so and keeps what was typed", async (t) => {
  const salon = await openPages(t);
  const incomplete = await salon.ask({ name: "Sam Lee" });
  assert.equal(incomplete.status, 422);
  assert.match(incomplete.body, /Enter an email address or a mobile number/);

  await salon.book(await salon.addClient(), FRIDAY);
  const { status, body } = await salon.ask({ name: "Sam Lee", email: "sam@example.com" });
  assert.equal(status, 409);
  assert.match(body, /That time is not free[^]*value="2027-06-04T15:00:00.000Z"[^]*value="Sam Lee"/);
  assert.ok(!body.includes(`value="${FRIDAY}"`));
});

test("a custom price shows behind the client's link, and typing their email reveals nothing", async (t) => {
  const salon = await openPages(t);
  const jo = await salon.addClient({ email: "jo@example.com" });
  await salon.owner.change("clientPrice.save", {
    id: newId(),
    clientId: jo.id,
    serviceId: salon.service.id,
    priceCents: 4000,
  });

  const pages = [];
  for (const email of [jo.email, "stranger@example.com"]) {
    pages.push((await salon.ask({ name: jo.name, email })).body.replace(/[\w-]+\.ics/, ""));
    for (const appointment of await salon.owner.records("appointments"))
      await salon.setStatus(appointment, "cancelled");
  }
  assert.equal(pages[0], pages[1]);
  assert.doesNotMatch((await salon.get(salon.home)).body, /40\.00/);

  assert.match((await salon.get(`${salon.linkOf(jo)}/book`)).body, /\$40\.00/);
  await salon.ask({}, { base: `${salon.linkOf(jo)}/book` });
  assert.match((await salon.get(salon.linkOf(jo))).body, /Requested[^]*\$40\.00/);
});

test("a client cancels their own appointment, and their link opens nothing of another's", async (t) => {
  const salon = await openPages(t);
  const [jo, sam] = [await salon.addClient(), await salon.addClient({ name: "Sam" })];
  const { id } = await salon.book(jo, FRIDAY);
  const statusOf = async () => (await salon.owner.record("appointments", id)).status;

  assert.equal((await salon.get(salon.linkOf(sam).replace(sam.id, jo.id))).status, 404);
  assert.equal((await salon.get(`${salon.linkOf(sam)}/cancel/${id}`)).status, 404);
  assert.equal((await salon.post(`${salon.linkOf(sam)}/cancel/${id}`)).status, 404);
  assert.equal((await salon.get(`${salon.linkOf(jo)}/cancel/${id}`)).status, 200);
  assert.equal(await statusOf(), "confirmed");

  await salon.post(`${salon.linkOf(jo)}/cancel/${id}`);
  assert.equal(await statusOf(), "cancelled");
  assert.deepEqual(
    (await salon.owner.records("notifications")).map(({ kind }) => kind),
    ["cancel"],
  );
});

test("only a client who has visited can review, once, and markup stays text on every page", async (t) => {
  const salon = await openPages(t, { name: MARKUP, ownerName: MARKUP });
  const jo = await salon.addClient({ name: MARKUP });
  const link = salon.linkOf(jo);
  assert.equal((await salon.post(`${link}/review`, { rating: 5 })).status, 403);
  await salon.setStatus(await salon.book(jo, "2027-05-28T14:00:00Z"), "completed");
  assert.equal((await salon.post(`${link}/review`, { rating: 6 })).status, 422);
  for (const rating of [2, 4]) await salon.post(`${link}/review`, { rating, text: MARKUP });
  assert.deepEqual((await salon.owner.record("businesses", salon.business.id)).ratings, { count: 1, total: 4 });

  const [review] = await salon.owner.records("reviews");
  await salon.owner.change("review.reply", { id: review.id, reply: MARKUP });
  await salon.owner.change("profile.save", { description: MARKUP });
  await salon.owner.change("service.save", { id: salon.service.id, name: MARKUP });
  const { id } = await salon.book(jo, FRIDAY);
  const paths = [
    ...[
      "/marketplace",
      `/marketplace?q=${encodeURIComponent(MARKUP)}`,
      salon.home,
      `${salon.home}/time?serviceId=${salon.service.id}`,
    ],
    ...["", "/book", "/review", "/unsubscribe", `/cancel/${id}`].map((page) => link + page),
  ];
  for (const path of paths) {
    const { body } = await salon.get(path);
    assert.ok(body.includes("&lt;i&gt;&quot;x&quot;") && !body.includes("<i>"), path);
  }
});

test("a photo is public only while it is on the profile", async (t) => {
  const salon = await openPages(t);
  const picture = await sharp({ create: { width: 8, height: 8, channels: 3, background: "purple" } })
    .jpeg()
    .toBuffer();
  const { id: imageId } = await salon.owner.change("image.add", { id: newId(), base64: picture.toString("base64") });
  const statusOf = async () => (await salon.get(`${salon.home}/photos/${imageId}`)).status;
  assert.equal(await statusOf(), 404);
  await salon.owner.change("profile.addPhoto", { imageId });
  assert.equal(await statusOf(), 200);
  await salon.owner.change("profile.removePhoto", { imageId });
  assert.equal(await statusOf(), 404);
});

test("a mistyped address or form gets a page that explains", async (t) => {
  const salon = await openPages(t);
  const time = `${salon.home}/time?serviceId=${salon.service.id}`;
  const answers = [
    ...[
      "/book/nobody",
      `/book/${newId()}`,
      "/c/cut-off",
      `${salon.home}/time`,
      `${time}&date=soon`,
      "/marketplace?q=a&q=b",
    ].map(salon.get),
    ...[{}, { start: "tomorrow" }, { start: FRIDAY, attempt: newId(), name: "\0" }].map((fields) =>
      salon.post(time, fields),
    ),
  ];
  for (const { status, headers } of await Promise.all(answers)) {
    assert.ok([404, 422].includes(status), `got ${status}`);
    assert.match(headers["content-type"], /html/);
  }
});

test("a link ends after 400 days, and can still unsubscribe", async (t) => {
  const salon = await openPages(t);
  const { get, post, linkOf } = salon;
  const jo = await salon.addClient({ email: "jo@example.com", marketingOptIn: true });
  const links = [linkOf(jo)];
  const statuses = () => Promise.all(links.map(async (link) => (await get(link)).status));

  await salon.pass(400 * DAY);
  assert.deepEqual(await statuses(), [200]);
  await salon.pass(DAY);
  links.push(linkOf(jo));
  assert.deepEqual(await statuses(), [404, 200]);
  assert.equal((await post(`${links[0]}/subscribe`)).status, 404);

  const pages = [await get(`${links[0]}/unsubscribe`), await post(`${links[0]}/unsubscribe`)].map(({ body }) => body);
  assert.match(pages[1], /You are unsubscribed/);
  assert.doesNotMatch(pages.join(), /Walker|\/c\//);
  assert.match((await get(links[1])).body, /Get news and offers/);
});

test("a link ends when withdrawn or when its own address is replaced, and a new one is sent", async (t) => {
  const salon = await openPages(t);
  const { id } = await salon.addClient({ email: "jo@example.com", phone: "212 555 0100" });
  await salon.book({ id }, FRIDAY);
  const statusOf = async (link) => (await salon.get(link)).status;
  async function latestLinkTo(address) {
    await salon.settle();
    return salon
      .sentTo(address)
      .at(-1)
      .text.match(/\/c\/\S+/)[0];
  }
  const [emailed, unmarked] = [await latestLinkTo("jo@example.com"), salon.linkOf({ id })];
  assert.equal(await statusOf(unmarked), 200);

  await salon.owner.change("client.save", { id, phone: "212 555 0101" });
  assert.deepEqual([await statusOf(emailed), await statusOf(unmarked)], [200, 404]);

  await salon.owner.change("client.save", { id, email: "jo.lee@example.com" });
  const renewed = await latestLinkTo("jo.lee@example.com");
  assert.deepEqual([await statusOf(emailed), await statusOf(renewed)], [404, 200]);

  await salon.owner.change("client.withdrawLinks", { id });
  assert.equal(await statusOf(renewed), 404);
});
