import assert from "node:assert/strict";
import { after, before, test } from "node:test";

import sharp from "sharp";
import { io } from "socket.io-client";

import { limits } from "../../domain/core/limits.js";
import { unreadMessages } from "../../domain/messages/queries.js";
import { DAY, toIso } from "../../domain/time/units.js";
import { createTestPhone } from "../../store/testing/createTestPhone.js";
import { clientLink } from "../pages/clientLink.js";
import { cameraPhoto, uploadPhoto } from "../testing/photos.js";
import { startTestServer } from "../testing/startTestServer.js";
import { newId } from "../testing/testClient.js";

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

async function openThread(fields) {
  const salon = await server.createSalon();
  const client = await salon.addClient({ email: `${newId()}@example.com`, ...fields });
  const path = new URL(clientLink(server.services, { ...client, businessId: salon.business.id })).pathname;
  function reply({ id = newId(), text = "", file }) {
    const form = new FormData();
    form.set("id", id);
    form.set("text", text);
    if (file) form.set("image", new Blob([file]), "photo.jpg");
    return server.request("POST", `${path}/messages`, form, { maxRedirects: 0, maxBodyLength: Infinity });
  }
  return { ...salon, client, path, reply };
}

const noticesTo = async (to) => {
  await server.services.delivery.wake();
  return server.outbox().filter((notice) => notice.to === to);
};

async function connect(t, { token }) {
  const socket = io(server.url, { transports: ["websocket"], auth: { token } });
  t.after(() => socket.close());
  const next = (name) => new Promise((resolve) => socket.once(name, resolve));
  await next("connect");
  return { socket, next };
}

test("a message queued offline is sent once, though the first reply is lost", async () => {
  const { owner, client, path } = await openThread();
  const phone = await createTestPhone(server, { session: owner });
  const id = newId();
  phone.link.down = true;
  await phone.dispatch("message.send", { id, clientId: client.id, text: "Running late" });
  await phone.sync();
  assert.equal(phone.get("messages", id).state, "queued");

  Object.assign(phone.link, { down: false, loseReplies: true });
  await phone.sync();
  phone.link.loseReplies = false;
  await phone.sync();
  const notices = await noticesTo(client.email);
  await phone.sync();
  assert.deepEqual(
    phone.all("messages").map(({ state }) => state),
    ["sent"],
  );
  assert.equal(notices.length, 1);
  assert.ok(notices[0].text.includes("Running late") && notices[0].text.endsWith(`${path}/messages`));
});

test("a message that cannot reach the client fails with its cause, and Retry sends it", async () => {
  const { owner, client } = await openThread({ email: null });
  const { id } = await owner.change("message.send", { id: newId(), clientId: client.id, text: "Hello" });
  const { state, delivery } = await owner.record("messages", id);
  assert.equal(state, "failed");
  assert.match(delivery.error, /no email address or phone/);

  await owner.change("client.save", { id: client.id, phone: "212 555 0177" });
  await owner.change("message.retry", { id });
  await owner.change("message.retry", { id });
  assert.equal((await noticesTo("+12125550177")).length, 1);
  assert.equal((await owner.record("messages", id)).state, "sent");
});

test(
  "the socket takes message.send once for each id, and carries both sides' events",
  { timeout: 20_000 },
  async (t) => {
    const { owner, client, reply } = await openThread();
    const { socket, next } = await connect(t, owner);
    const [sent, received] = [next("message.sent"), next("message.received")];
    const data = { id: newId(), clientId: client.id, text: "Hello" };
    for (let tries = 0; tries < 2; tries += 1)
      assert.deepEqual(await socket.emitWithAck("message.send", data), { id: data.id });
    assert.equal((await sent).message.id, data.id);
    assert.equal((await noticesTo(client.email)).length, 1);

    for (const bad of [null, "hi", { ...data, id: newId(), text: " " }]) {
      assert.equal((await socket.emitWithAck("message.send", bad)).error.code, "invalid");
    }
    await reply({ text: "Hi" });
    assert.equal((await received).message.text, "Hi");
  },
);

test("staff get a thread, whole, only while the client has an appointment with them", async () => {
  const { owner, client, service, addStaff, reply } = await openThread();
  const ben = await addStaff();
  await reply({ text: "Private" });
  const phone = await createTestPhone(server, { session: ben });
  const hello = { id: newId(), clientId: client.id, text: "Hello" };
  assert.deepEqual([...phone.all("messages"), ...phone.all("notifications")], []);
  assert.equal((await ben.attempt("message.send", hello)).status, 403);

  const booking = { id: newId(), start: toIso(Date.now() + DAY), staffId: ben.user.staffId };
  await owner.change("appointment.book", { ...booking, clientId: client.id, serviceId: service.id });
  await ben.change("message.send", hello);
  await phone.sync();
  assert.deepEqual(
    phone
      .all("messages")
      .map(({ text }) => text)
      .sort(),
    ["Hello", "Private"],
  );

  await owner.change("appointment.move", { ...booking, staffId: owner.user.staffId });
  await phone.sync();
  assert.deepEqual([...phone.all("messages"), ...phone.all("messageThreads")], []);
});

test("a reply counts once, and stays unread if it came after what was read", async () => {
  const { owner, client, reply } = await openThread();
  const first = { id: newId(), text: "One", file: await cameraPhoto() };
  for (let tries = 0; tries < 2; tries += 1) assert.equal((await reply(first)).status, 303);
  const [{ unreadCount, lastMessageAt }] = await owner.records("messageThreads");
  assert.equal(unreadCount, 1);
  assert.deepEqual(
    (await owner.records("notifications")).map(({ text }) => text),
    ["Jo Walker: One"],
  );

  await reply({ text: "Two" });
  await owner.change("thread.markRead", { clientId: client.id, upTo: lastMessageAt });
  assert.equal((await owner.records("messageThreads"))[0].unreadCount, 1);
});

test("each member has their own unread count, and a newcomer starts with what nobody has read", async () => {
  const { owner, business, client, reply, addStaff } = await openThread();
  const desk = await addStaff({ role: "desk" });
  const unread = ({ user }) => server.services.records.read(business.id, unreadMessages, user.staffId);
  await reply({ text: "One" });
  const [{ lastMessageAt }] = await owner.records("messageThreads");
  await desk.change("thread.markRead", { clientId: client.id, upTo: lastMessageAt });
  assert.deepEqual([await unread(owner), await unread(desk)], [1, 0]);

  await reply({ text: "Two" });
  const newcomer = await addStaff({ role: "desk" });
  assert.deepEqual([await unread(owner), await unread(desk), await unread(newcomer)], [2, 1, 1]);
});

test("a client's page keeps text as text, and serves only their thread's images, without location", async () => {
  const { owner, client, path, reply } = await openThread();
  await reply({ text: "<b>bold</b>", file: await cameraPhoto() });
  const { body: page } = await server.request("GET", `${path}/messages`);
  assert.ok(page.includes("&lt;b&gt;bold") && !page.includes("<b>"));
  const image = await server.request("GET", page.match(/<img src="([^"]+)"/)[1], undefined, {
    responseType: "arraybuffer",
  });
  assert.equal((await sharp(image.body).metadata()).exif, undefined);

  const onRecord = await uploadPhoto(owner);
  await owner.change("client.addPhoto", { id: client.id, imageId: onRecord });
  assert.equal((await server.request("GET", `${path}/images/${onRecord}`)).status, 404);
  assert.equal((await server.request("GET", `${path}x/messages`)).status, 404);
});

test("a refused reply says why, keeps the typed text and stores nothing", async () => {
  const { owner, path, reply } = await openThread();
  const cases = [
    [{ text: "Keep me", file: Buffer.from("plain text") }, 422, /not an image/],
    [{ text: "Keep me", file: Buffer.alloc(limits.replyImageBytes + 1) }, 413, /limit is 15 MB/],
    [{ text: "a".repeat(limits.messageLength + 1) }, 422, /at most 2000/],
    [{ text: "" }, 422, /Type a message/],
  ];
  for (const [form, expected, message] of cases) {
    const { status, body } = await reply(form);
    assert.equal(status, expected);
    assert.match(body, message);
    assert.ok(body.includes(`>${form.text}</textarea>`));
  }
  const headers = { "content-type": "multipart/form-data; boundary=x" };
  assert.equal((await server.request("POST", `${path}/messages`, "--x\r\ncut short", { headers })).status, 422);
  assert.deepEqual(await owner.records("messages"), []);
});

test("the sample salon has conversations, two of them waiting to be read", async () => {
  const owner = server.actAs((await server.request("POST", "/auth/sample", {})).body);
  const threads = await owner.records("messageThreads");
  assert.deepEqual(threads.map(({ unreadCount }) => unreadCount).sort(), [0, 1, 1]);
});
