import { randomUUID } from "node:crypto";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import axios from "axios";

import { WEEKDAYS } from "../../domain/time/dates.js";
import { toIso } from "../../domain/time/units.js";

export const newId = randomUUID;

/** Talks to a running server over HTTP, as an outside program would. */
export function connectTo({ url, dataDir, now = Date.now }) {
  /** Gives `{ status, body, headers }`, whatever the status. */
  async function request(method, route, body, { token, ...options } = {}) {
    const headers = { ...(token && { authorization: `Bearer ${token}` }), ...options.headers };
    const response = await axios({
      method,
      url: url + route,
      data: body,
      validateStatus: null,
      proxy: false,
      ...options,
      headers,
    });
    return { status: response.status, body: response.data, headers: response.headers };
  }

  /** What has been written to the local outbox, oldest first. */
  function outbox() {
    const folder = path.join(dataDir, "outbox");
    const names = existsSync(folder) ? readdirSync(folder).sort() : [];
    return names.flatMap((name) => {
      try {
        return JSON.parse(readFileSync(path.join(folder, name), "utf8"));
      } catch (error) {
        // An erasure has just removed it.
        if (error.code === "ENOENT") return [];
        throw error;
      }
    });
  }

  const lastCodeFor = (email) =>
    outbox()
      .findLast(({ to, subject }) => to === email && subject === "Your sign-in code")
      ?.text.match(/\d{6}/)[0];

  function actAs({ token, user }) {
    const get = (route, options) => request("GET", route, undefined, { token, ...options });
    const post = (route, body = {}, options) => request("POST", route, body, { token, ...options });
    const attempt = (type, data, updatedAt = toIso(now())) =>
      post("/changes", { changes: [{ id: newId(), type, updatedAt, data }] });

    return {
      token,
      user,
      get,
      post,
      attempt,

      /** Makes a change that must succeed, and gives its data. */
      async change(type, data, updatedAt) {
        const { status, body } = await attempt(type, data, updatedAt);
        if (status !== 200) throw new Error(`${type} got ${status}: ${body.error?.message}`);
        return data;
      },

      /** Everything of one kind that this user may see. */
      async records(kind) {
        const found = new Map();
        for (let page = { until: 0, more: true }; page.more;) {
          page = (await get(`/sync?since=${page.until}`)).body;
          for (const record of page.records[kind] ?? []) found.set(record.id, record);
          for (const id of page.removed[kind] ?? []) found.delete(id);
        }
        return [...found.values()];
      },

      async record(kind, id) {
        return (await this.records(kind)).find((record) => record.id === id);
      },
    };
  }

  async function signIn(email = `${newId().slice(0, 8)}@example.com`) {
    await request("POST", "/auth/email-code", { email });
    return actAs((await request("POST", "/auth/email-code", { email, code: lastCodeFor(email) })).body);
  }

  /** A New York business, open 09:00 to 17:00 every day, with its owner Ana and a 60-minute cut at 50.00. */
  async function createSalon(overrides = {}) {
    const founder = await signIn();
    const business = await founder.change("business.setup", {
      id: newId(),
      name: "Test Salon",
      timeZone: "America/New_York",
      currency: "USD",
      taxRatePct: 8,
      hours: Object.fromEntries(WEEKDAYS.map((day) => [day, [["09:00", "17:00"]]])),
      ownerStaffId: newId(),
      ownerName: "Ana",
      ...overrides,
    });
    const owner = actAs({ token: founder.token, user: (await founder.get("/auth/me")).body.user });
    const service = await owner.change("service.save", { id: newId(), name: "Cut", durationMin: 60, priceCents: 5000 });

    return {
      business,
      owner,
      service,
      addClient: (fields) => owner.change("client.save", { id: newId(), name: "Jo Walker", ...fields }),
      /** Invites a member and signs them in. */
      async addStaff(fields) {
        const email = `${newId().slice(0, 8)}@example.com`;
        await owner.change("staff.save", {
          id: newId(),
          name: "Ben",
          email,
          role: "staff",
          commissionPct: 40,
          ...fields,
        });
        return signIn(email);
      },
    };
  }

  return { url, dataDir, request, outbox, lastCodeFor, actAs, signIn, createSalon };
}
