import assert from "node:assert/strict";
import { createHash, generateKeyPairSync, randomBytes, sign } from "node:crypto";
import { after, test } from "node:test";

import { isoCBOR } from "@simplewebauthn/server/helpers";

import { MINUTE } from "../../domain/time/units.js";
import { startTestServer } from "../testing/startTestServer.js";

const FINGERPRINT = Array(32).fill("AB").join(":");
const ANDROID_ORIGIN = `android:apk-key-hash:${Buffer.alloc(32, 0xab).toString("base64url")}`;

let ahead = 0;
const server = await startTestServer({
  env: { APPLE_TEAM_ID: "TEAM123456", APP_ID: "com.example.salon", ANDROID_CERT_SHA256: FINGERPRINT },
  now: () => Date.now() + ahead,
});
after(() => server.close());

const sha256 = (data) => createHash("sha256").update(data).digest();
const encoded = (bytes) => Buffer.from(bytes).toString("base64url");

/** A software authenticator with one ES256 key, answering as the Android app would. */
function createAuthenticator() {
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const [x, y] = ["x", "y"].map((axis) => Buffer.from(publicKey.export({ format: "jwk" })[axis], "base64url"));
  const id = randomBytes(16);
  const head = (flags) => Buffer.concat([sha256("localhost"), Buffer.from([flags, 0, 0, 0, 0])]);
  const clientData = (type, challenge, origin = ANDROID_ORIGIN) => JSON.stringify({ type, challenge, origin });
  const wrap = (response) => ({ credential: { id: encoded(id), rawId: encoded(id), type: "public-key", response } });

  return {
    create({ challenge }) {
      const key = isoCBOR.encode(
        new Map([
          [1, 2],
          [3, -7],
          [-1, 1],
          [-2, x],
          [-3, y],
        ]),
      );
      const authData = Buffer.concat([head(0x45), Buffer.alloc(16), Buffer.from([0, id.length]), id, key]);
      const attestation = new Map(Object.entries({ fmt: "none", attStmt: new Map(), authData }));
      return wrap({
        clientDataJSON: encoded(clientData("webauthn.create", challenge)),
        attestationObject: encoded(isoCBOR.encode(attestation)),
      });
    },
    get({ challenge }, origin) {
      const data = clientData("webauthn.get", challenge, origin);
      const signature = sign("sha256", Buffer.concat([head(0x05), sha256(data)]), privateKey);
      return wrap({
        clientDataJSON: encoded(data),
        authenticatorData: encoded(head(0x05)),
        signature: encoded(signature),
      });
    },
  };
}

async function ownerWithPasskey() {
  const { owner } = await server.createSalon();
  const key = createAuthenticator();
  const { body } = await owner.post("/auth/passkeys", key.create((await owner.post("/auth/passkeys/options")).body));
  return { owner, key, id: body.id };
}

const challenge = async () => (await server.request("POST", "/auth/passkey/options", {})).body;
const verify = (proof) => server.request("POST", "/auth/passkey/verify", proof);

test("a passkey signs its user in once for each fresh challenge, from a known origin only", async () => {
  const { owner, key } = await ownerWithPasskey();
  const proof = key.get(await challenge());
  assert.equal((await verify(proof)).body.user.staffId, owner.user.staffId);
  assert.equal((await verify(proof)).status, 400);
  assert.equal((await verify(key.get(await challenge(), "https://other.example"))).status, 400);

  const late = key.get(await challenge());
  ahead += 6 * MINUTE;
  assert.equal((await verify(late)).status, 400);
});

test("only its user removes a passkey, and then it signs nobody in", async () => {
  const { owner, key, id } = await ownerWithPasskey();
  const remove = ({ token }) => server.request("DELETE", `/auth/passkeys/${id}`, undefined, { token });
  assert.equal((await remove(await server.signIn())).status, 404);
  assert.equal((await remove(owner)).status, 200);
  assert.equal((await verify(key.get(await challenge()))).status, 400);
});

test("a malformed credential gets a refusal", async () => {
  const { owner, key } = await ownerWithPasskey();
  const { credential } = key.get(await challenge());
  assert.equal((await verify({})).status, 422);
  assert.equal((await verify({ credential: { ...credential, response: 7 } })).status, 400);
  assert.equal((await owner.post("/auth/passkeys", { credential })).status, 400);
});

test("the association files name the app", async () => {
  const read = async (name) => (await server.request("GET", `/.well-known/${name}`)).body;
  assert.deepEqual((await read("apple-app-site-association")).webcredentials.apps, ["TEAM123456.com.example.salon"]);
  const [{ target }] = await read("assetlinks.json");
  assert.deepEqual([target.package_name, target.sha256_cert_fingerprints], ["com.example.salon", [FINGERPRINT]]);
});
