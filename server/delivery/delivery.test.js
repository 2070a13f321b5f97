import assert from "node:assert/strict";
import { test } from "node:test";

import { progressOf } from "../../domain/marketing/campaigns.js";
import { HOUR, MINUTE } from "../../domain/time/units.js";
import { spendQuotas } from "../database/quotas.js";
import { readSettings } from "../settings.js";
import { startCarriers } from "../testing/carriers.js";
import { startSalonOnClock } from "../testing/startSalonOnClock.js";
import { newId } from "../testing/testClient.js";
import { quotasOf } from "./sendQuotas.js";

const FRIDAY = "2027-06-04T14:00:00Z";

async function salonWithCarriers(t, options) {
  const carriers = await startCarriers(t, options);
  const salon = await startSalonOnClock(t);
  await salon.restart(carriers.env);
  return { carriers, salon, jo: await salon.addClient({ email: "jo@example.com" }) };
}

test("email and texts wait out an outage and a restart, then go once and in order", async (t) => {
  const { carriers, salon, jo } = await salonWithCarriers(t);
  const sam = await salon.addClient({ name: "Sam", phone: "212 555 0100" });
  carriers.down = true;
  const appointment = await salon.book(jo, FRIDAY);
  await salon.book(sam, "2027-06-04T16:00:00Z");
  await salon.settle();
  await salon.pass(10_000);
  await salon.restart(carriers.env);

  carriers.down = false;
  await salon.setStatus(appointment, "cancelled");
  await salon.settle();
  assert.deepEqual(carriers.received, []);
  await salon.pass(MINUTE);
  await salon.pass(HOUR);

  const received = (to) =>
    carriers.received.filter((message) => message.to === to).map(({ text }) => text.match(/confirmed|cancelled/)[0]);
  assert.deepEqual(received(jo.email), ["confirmed", "cancelled"]);
  assert.deepEqual(received("+12125550100"), ["confirmed"]);
});

test("a reminder held up by an outage is taken back when its appointment is cancelled", async (t) => {
  const { carriers, salon, jo } = await salonWithCarriers(t);
  const appointment = await salon.book(jo, FRIDAY);
  await salon.settle();
  carriers.down = true;
  await salon.settle("2027-06-03T14:00:00Z");
  await salon.setStatus(appointment, "cancelled");
  carriers.down = false;
  await salon.pass(HOUR);
  assert.deepEqual(
    carriers.received.map(({ text }) => text.match(/Reminder|confirmed|cancelled/)[0]),
    ["confirmed", "cancelled"],
  );
});

test("a notice that keeps failing shows its cause, until it is sent again", async (t) => {
  const { carriers, salon, jo } = await salonWithCarriers(t);
  carriers.down = true;
  const { id } = await salon.book(jo, FRIDAY);
  await salon.settle();
  for (let retry = 0; retry < 5; retry++) await salon.pass(2 * HOUR);
  const { delivery } = await salon.owner.record("appointments", id);
  assert.equal(delivery.state, "failed");
  assert.equal(delivery.error, "The mail server is not available.");
  assert.equal((await salon.owner.get("/deliveries")).body.deliveries[0].state, "failed");

  carriers.down = false;
  await salon.owner.post("/notify", { appointmentId: id });
  await salon.settle();
  assert.equal((await salon.owner.record("appointments", id)).delivery.state, "sent");
});

test("outside local mode, a text with no gateway fails at once", async (t) => {
  const { carriers, salon } = await salonWithCarriers(t);
  await salon.restart({ PUBLIC_URL: "http://127.0.0.1", SMTP_URL: carriers.env.SMTP_URL });
  const { id } = await salon.book(await salon.addClient({ phone: "212 555 0100" }), FRIDAY);
  await salon.settle();
  assert.match((await salon.owner.record("appointments", id)).delivery.error, /no text message gateway/);
});

test("a message that a crash makes leave twice has the same id both times", async (t) => {
  const { carriers, salon, jo } = await salonWithCarriers(t);
  await salon.book(jo, FRIDAY);
  await salon.book(await salon.addClient({ name: "Sam", phone: "212 555 0100" }), "2027-06-04T16:00:00Z");
  await salon.settle();
  // As a process leaves the rows when it dies after sending.
  await salon.server.services.db.updateTable("deliveries").set({ state: "queued", dueAt: 0 }).execute();
  await salon.restart(carriers.env);
  await salon.settle();

  const keys = carriers.received.map(({ key }) => key);
  assert.deepEqual([keys.filter(Boolean).length, new Set(keys).size], [4, 2]);
});

const campaignTo = (salon, channel) =>
  salon.owner.post("/campaigns", { id: newId(), name: "Offer", channel, audience: { type: "all" }, body: "Hello" });

async function addSubscribers(salon, count) {
  const clients = [];
  for (let index = 0; index < count; index++) {
    const contact = { email: `c${index}@example.com`, phone: `212 555 01${10 + index}` };
    clients.push(await salon.addClient({ ...contact, marketingOptIn: true }));
  }
  return clients;
}

const writeTo = (salon, { id }, text = "Hello") =>
  salon.owner.change("message.send", { id: newId(), clientId: id, text });
const sendLog = async (salon) => (await salon.owner.get("/deliveries")).body.deliveries;

/** Resolves once the next email is hanging at the mail server, with the function that lets it through. */
const holdMail = (carriers) =>
  new Promise((resolve) => {
    carriers.beforeMail = () => {
      carriers.beforeMail = null;
      return new Promise(resolve);
    };
  });

test("mail waits out a wrong password, then all leaves over TLS within three connections", async (t) => {
  const { carriers, salon } = await salonWithCarriers(t, { password: "right", maxClients: 3 });
  await salon.restart({ SMTP_URL: carriers.smtpUrlWith("wrong") });
  const [first] = await addSubscribers(salon, 8);
  await writeTo(salon, first);
  await campaignTo(salon, "email");
  for (let retry = 0; retry < 7; retry++) await salon.pass(3 * HOUR);
  const standing = new Set((await sendLog(salon)).map(({ state, error }) => `${state}: ${error}`));
  assert.deepEqual([...standing], ["queued: The mail server did not accept this server's password."]);

  await salon.restart(carriers.env);
  await Promise.all(Array.from({ length: 9 }, () => writeTo(salon, first)));
  await salon.settle();
  assert.equal(carriers.received.length, 18);
  assert.ok(carriers.signIns.every(({ secure }) => secure));
});

test("the password is not sent in clear, unless the operator says so", async (t) => {
  const { carriers, salon, jo } = await salonWithCarriers(t, { password: "right", tls: false });
  await writeTo(salon, jo);
  await salon.settle();
  assert.deepEqual(carriers.signIns, []);
  assert.match((await sendLog(salon))[0].error, /securely/);

  await salon.restart({ SMTP_URL: `${carriers.env.SMTP_URL}&requireTLS=false` });
  await salon.settle();
  assert.equal(carriers.received.length, 1);
});

test("a text takes the shape that the operator sets, and a redirect is not a text sent", async (t) => {
  const { carriers, salon } = await salonWithCarriers(t);
  const [to, gateway] = ["+12125550100", carriers.env.SMS_GATEWAY_URL];
  const sam = await salon.addClient({ name: "Sam", phone: to });
  const awkward = 'She said "50% & {to}" $& \\';
  async function textWith(env) {
    await salon.restart({ ...carriers.env, PUBLIC_URL: "http://127.0.0.1", ...env });
    await writeTo(salon, sam, awkward);
    await salon.settle();
    return carriers.requests.pop();
  }

  const android = await textWith({
    SMS_GATEWAY_URL: gateway.replace("//", "//sms:secret@"),
    SMS_GATEWAY_BODY: '{"message": "{text}", "phoneNumbers": ["{to}"]}',
  });
  const { message, ...rest } = JSON.parse(android.body);
  assert.ok(message.includes(awkward));
  assert.deepEqual([rest, android.headers.authorization], [{ phoneNumbers: [to] }, `Basic ${btoa("sms:secret")}`]);

  const traccar = await textWith({
    SMS_GATEWAY_BODY: '{"to": "{to}", "message": "{text}"}',
    SMS_GATEWAY_HEADERS: '{"Authorization": "token"}',
  });
  assert.deepEqual([JSON.parse(traccar.body), traccar.headers.authorization], [{ to, message }, "token"]);

  const form = await textWith({ SMS_GATEWAY_BODY: "To={digits}&Body={text}&From=Salon" });
  assert.match(form.headers["content-type"], /^application\/x-www-form-urlencoded/);
  assert.deepEqual([...new URLSearchParams(form.body).values()], ["12125550100", message, "Salon"]);

  assert.equal(await textWith({ SMS_GATEWAY_URL: `${gateway}behind-sign-in` }), undefined);
  assert.match((await sendLog(salon)).find(({ state }) => state === "queued").error, /sign-in/);
  assert.throws(() => readSettings({ SMS_GATEWAY_BODY: '{"to": {to}, "text": {text}}' }), /must be JSON or a form/);
});

test("a hanging campaign holds up no text, and can be stopped", async (t) => {
  const { carriers, salon } = await salonWithCarriers(t);
  const { jobs, delivery } = salon.server.services;
  await addSubscribers(salon, 5);
  const hanging = holdMail(carriers);
  const { id } = (await campaignTo(salon, "email")).body.campaign;
  const releaseMail = await hanging;

  await salon.book(await salon.addClient({ name: "Sam", phone: "212 555 0100" }), FRIDAY);
  await delivery.wake([{ channel: "sms", bulk: 0 }]);
  assert.deepEqual(
    carriers.received.map(({ channel }) => channel),
    ["sms"],
  );

  await salon.owner.change("campaign.stop", { id });
  await jobs.wake();
  releaseMail();
  await salon.settle();
  const campaign = await salon.owner.record("campaigns", id);
  assert.deepEqual([progressOf(campaign), campaign.results], ["stopped", { sent: 1, saved: 0, failed: 0, skipped: 4 }]);
});

test("a campaign's email unsubscribes in one click, and support mail can be replied to", async (t) => {
  const { carriers, salon } = await salonWithCarriers(t);
  await salon.restart({ ...carriers.env, SUPPORT_EMAIL: "help@example.com" });
  await addSubscribers(salon, 2);
  await campaignTo(salon, "email");
  await salon.settle();
  for (const [index, body] of [new URLSearchParams(), new FormData()].entries()) {
    const { text } = carriers.received[index];
    assert.match(text, /^List-Unsubscribe-Post: List-Unsubscribe=One-Click$/m);
    body.set("List-Unsubscribe", "One-Click");
    await salon.server.request("POST", new URL(text.match(/^List-Unsubscribe:\s+<(\S+)>/m)[1]).pathname, body);
  }
  assert.ok((await salon.owner.records("clients")).every(({ marketingOptIn }) => !marketingOptIn));

  await salon.owner.post("/support", { id: newId(), kind: "feedback", text: "More colours" });
  await salon.settle();
  assert.ok(carriers.received.at(-1).text.includes(`Reply-To: ${salon.owner.user.email}`));
});

test("past a day's quota a notice fails visibly, and a campaign, which has its own, goes on the next day", async (t) => {
  const { carriers, salon } = await salonWithCarriers(t);
  await salon.restart({ ...carriers.env, PUBLIC_URL: "http://127.0.0.1", TEXTS_PER_DAY: "1" });
  await addSubscribers(salon, 8);
  await campaignTo(salon, "sms");
  await salon.settle();
  assert.equal(carriers.received.length, 5);

  const sam = await salon.addClient({ name: "Sam", phone: "212 555 0100" });
  for (const client of [await salon.addClient({ name: "Pat", phone: "+1 900 555 0100" }), sam, sam]) {
    await writeTo(salon, client);
    await salon.settle();
  }
  const failures = (await sendLog(salon)).filter(({ state }) => state === "failed").map(({ error }) => error);
  assert.deepEqual(failures.sort(), [
    "Premium and satellite numbers are not texted.",
    "The limit of 1 texts a day has been reached.",
  ]);
  await salon.pass(24 * HOUR);
  assert.equal(carriers.received.length, 9);
});

test("one person's texts and a day's invitations are limited", async (t) => {
  const salon = await startSalonOnClock(t);
  const services = { ...salon.server.services, settings: { sendsPerDay: { sms: 1000, email: 1000 } } };
  async function allowedOf(rowAt) {
    let allowed = 0;
    for (let index = 0; index < 55; index++) {
      if (!(await spendQuotas(services, quotasOf(services, rowAt(index))))) allowed += 1;
    }
    return allowed;
  }
  assert.equal(await allowedOf(() => ({ channel: "sms", recipient: "+12125550100" })), 50);
  assert.equal(await allowedOf((recipient) => ({ channel: "email", purpose: "invitation", recipient })), 50);
});
