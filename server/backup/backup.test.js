import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { promisify } from "node:util";

import sharp from "sharp";

import { createTestPhone } from "../../store/testing/createTestPhone.js";
import { uploadPhoto } from "../testing/photos.js";
import { newId } from "../testing/testClient.js";
import { spawnOnTestDatabase } from "../testing/spawnOnTestDatabase.js";

async function runningServer(t) {
  const { servers, env } = await spawnOnTestDatabase(t);
  const [server] = servers;
  const file = path.join(server.dataDir, "saved.backup");
  const command = (name) =>
    promisify(execFile)(process.execPath, ["server/cli.js", name, file], { env: { ...process.env, ...env } });
  return { server, file, command, ...(await server.createSalon()) };
}

test("a backup and a restore work while the server runs, and phones return what it lacks", async (t) => {
  const { server, command, owner, addClient } = await runningServer(t);
  await addClient({ name: "Before" });
  await command("backup");
  await addClient({ name: "After" });
  const phone = await createTestPhone(server, { session: owner });

  await command("restore");
  const names = (clients) => clients.map(({ name }) => name).sort();
  assert.deepEqual(names(await owner.records("clients")), ["Before"]);
  await phone.sync();
  assert.deepEqual(names(await owner.records("clients")), ["After", "Before"]);
});

test("a file that is no backup restores nothing, and a backup overwrites nothing", async (t) => {
  const { file, command, owner } = await runningServer(t);
  for (const contents of ["", "some other file, long enough to have a header"]) {
    writeFileSync(file, contents);
    await assert.rejects(command("restore"), /nothing was changed/);
  }
  await assert.rejects(command("backup"), /already exists/);
  assert.equal((await owner.records("services")).length, 1);
});

test("a phone hands back the cash sale that a restore lost", async (t) => {
  const { server, command, owner, service } = await runningServer(t);
  await command("backup");
  const lines = [{ id: newId(), kind: "service", refId: service.id, qty: 1, unitCents: 5000 }];
  const sale = await owner.change("sale.save", { id: newId(), staffId: owner.user.staffId, taxRatePct: 8, lines });
  await owner.change("payment.record", {
    id: newId(),
    saleId: sale.id,
    method: "cash",
    amountCents: 5400,
    status: "succeeded",
  });
  const phone = await createTestPhone(server, { session: owner });

  await command("restore");
  assert.deepEqual(await owner.records("sales"), []);
  await phone.sync();
  const { status, totalCents, needsReview } = await owner.record("sales", sale.id);
  assert.deepEqual({ status, totalCents, needsReview }, { status: "paid", totalCents: 5400, needsReview: false });
  assert.equal(phone.all("payments").length, 1);
});

test("a backup holds the images", async (t) => {
  const { command, owner } = await runningServer(t);
  const id = await uploadPhoto(owner);
  const download = async () => (await owner.get(`/images/${id}`, { responseType: "arraybuffer" })).body;
  const before = await download();
  await command("backup");
  await command("restore");
  assert.equal((await sharp(before).metadata()).format, "jpeg");
  assert.deepEqual(await download(), before);
});
