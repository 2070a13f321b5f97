import assert from "node:assert/strict";
import { after, before, test } from "node:test";

import sharp from "sharp";

import { limits } from "../../domain/core/limits.js";
import { DAY } from "../../domain/time/units.js";
import { createTestPhone } from "../../store/testing/createTestPhone.js";
import { cameraPhoto, uploadPhoto } from "../testing/photos.js";
import { startSalonOnClock } from "../testing/startSalonOnClock.js";
import { startTestServer } from "../testing/startTestServer.js";
import { newId } from "../testing/testClient.js";
import { reencodeImage } from "./reencodeImage.js";

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const fetchImage = (user, id) => user.get(`/images/${id}`, { responseType: "arraybuffer" });
const blank = (width, height) => sharp({ create: { width, height, channels: 4, background: "#0000" } });

test("a photo is stored upright and shrunk, without its location", async () => {
  const { owner } = await server.createSalon();
  const gpsTag = Buffer.from([0x25, 0x88]);
  assert.ok((await sharp(await cameraPhoto()).metadata()).exif.includes(gpsTag));

  const { body } = await fetchImage(owner, await uploadPhoto(owner));
  const { format, width, height, exif, xmp } = await sharp(body).metadata();
  assert.deepEqual([format, width, height, exif, xmp], ["jpeg", 640, 1280, undefined, undefined]);
});

test("the usual formats are read, and transparency turns white", async () => {
  for (const format of ["png", "webp", "gif"]) {
    const { channels } = await sharp(await reencodeImage(await blank(8, 8).toFormat(format).toBuffer())).stats();
    assert.equal(channels[0].min, 255, format);
  }
});

test("what is no image, is cut short or is too large gets a clear refusal and is not kept", async () => {
  const { owner } = await server.createSalon();
  const photo = await cameraPhoto();
  const cases = [
    [Buffer.from("%PDF-1.7 a receipt"), /not an image/],
    [Buffer.alloc(0), /not an image/],
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), /not an image/],
    [photo.subarray(0, photo.length / 2), /not an image/],
    [Buffer.concat([photo, Buffer.alloc(limits.imageBytes)]), /limit is 1 MB/],
    [await blank(12_000, 11_000).png().toBuffer(), /limit is 120 megapixels/],
    [await blank(30_000, 1).png().toBuffer(), /limit is 20000 pixels a side/],
    [
      await blank(3200, 3200).toColourspace("rgb16").png({ progressive: true }).toBuffer(),
      /10 megapixels for this kind/,
    ],
  ];
  for (const [bytes, message] of cases) {
    const id = newId();
    const { status, body } = await owner.attempt("image.add", { id, base64: bytes.toString("base64") });
    assert.equal(status, 422);
    assert.match(body.error.message, message);
    assert.equal((await fetchImage(owner, id)).status, 404);
  }
});

test("an image is served only to those who see the record that holds it", async () => {
  const { owner, addClient, addStaff } = await server.createSalon();
  const [client, ben, stranger] = [await addClient(), await addStaff(), (await server.createSalon()).owner];
  const [onRecord, inThread, unused] = [await uploadPhoto(owner), await uploadPhoto(owner), await uploadPhoto(owner)];
  await owner.change("client.addPhoto", { id: client.id, imageId: onRecord });
  await owner.change("message.send", { id: newId(), clientId: client.id, imageId: inThread });

  const statusesFor = (user) =>
    Promise.all([onRecord, inThread, unused].map(async (id) => (await fetchImage(user, id)).status));
  assert.deepEqual(await statusesFor(owner), [200, 200, 200]);
  assert.deepEqual(await statusesFor(ben), [200, 404, 404]);
  assert.deepEqual(await statusesFor(stranger), [404, 404, 404]);
  assert.equal((await server.request("GET", `/images/${onRecord}`)).status, 401);
  assert.equal((await ben.attempt("client.addPhoto", { id: client.id, imageId: inThread })).status, 403);

  await ben.change("client.removePhoto", { id: client.id, imageId: onRecord });
  assert.deepEqual(await server.services.db.selectFrom("images").select("id").where("id", "=", onRecord).execute(), []);
});

test("a photo taken offline survives a restart, and one that is refused takes its use with it", async () => {
  const { owner, addClient } = await server.createSalon();
  const { id } = await addClient();
  const first = await createTestPhone(server, { session: owner });
  first.link.down = true;
  const [good, bad] = [newId(), newId()];
  for (const [imageId, bytes] of [
    [bad, Buffer.from("no image")],
    [good, await cameraPhoto()],
  ]) {
    await first.dispatchAll([
      { type: "image.add", data: { id: imageId, base64: bytes.toString("base64") } },
      { type: "client.addPhoto", data: { id, imageId } },
    ]);
  }
  await first.close();

  const phone = await createTestPhone(server, { disk: first.disk });
  assert.deepEqual(phone.get("clients", id).photoIds, [good]);
  assert.deepEqual(
    phone.refused().map(({ change }) => change.data.id),
    [bad],
  );
  assert.equal((await fetchImage(owner, good)).status, 200);
});

test("a photo that nothing shows is deleted after 180 days, and until then can still be used", async (t) => {
  const salon = await startSalonOnClock(t);
  const { owner } = salon;
  const [late, forgotten] = [await uploadPhoto(owner), await uploadPhoto(owner)];
  const client = await salon.addClient();
  // In steps, since a session that goes unused for 90 days ends.
  for (const days of [60, 60, 59]) {
    await salon.pass(days * DAY);
    assert.equal((await fetchImage(owner, forgotten)).status, 200);
  }
  await owner.change("client.addPhoto", { id: client.id, imageId: late });
  await salon.pass(DAY);
  assert.deepEqual(await salon.server.services.db.selectFrom("images").select("id").execute(), [{ id: late }]);
  assert.deepEqual([(await fetchImage(owner, late)).status, (await fetchImage(owner, forgotten)).status], [200, 404]);
});
