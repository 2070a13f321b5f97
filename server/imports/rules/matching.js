import { bookableStaff } from "../../../domain/business/queries.js";
import { isSameName, isShortFor } from "../../../domain/clients/names.js";
import { deriveId } from "../../../domain/core/ids.js";
import { limits } from "../../../domain/core/limits.js";
import { invalid } from "../../../domain/core/refusal.js";
import { fold } from "../../../domain/core/search.js";
import { clip } from "../../../domain/core/words.js";
import { saveAsForm } from "./saving.js";

const NOUNS = { staff: "member", services: "service" };
const USUAL_MINUTES = 60;

const onlyOne = (records) => (records.length === 1 ? records[0] : null);

/** Notes a name that the business does not have, and gives the owner's answer for it: an id, "new" or nothing. */
function answerFor({ unknown, choices }, kind, name) {
  const key = deriveId(kind, JSON.stringify(fold(name))).slice(0, 8);
  if (!unknown.has(key) && unknown.size < limits.importNames)
    unknown.set(key, { key, kind, name: clip(name, 120), rows: 0 });
  if (unknown.has(key)) unknown.get(key).rows += 1;
  return choices.matches?.get(key);
}

function* matched(db, kind, name, id) {
  const record = yield* db.get(kind, id);
  if (record) return record;
  throw invalid(
    name ? `The ${NOUNS[kind]} "${clip(name, 60)}" is not matched to one of yours.` : `It names no ${NOUNS[kind]}.`,
  );
}

export function* memberNamed(db, run, name) {
  const exact = yield* run.named(db, "staff", name);
  const alike = exact.length ? exact : (yield* db.all("staff")).filter((member) => isShortFor(name, member.name));
  return onlyOne(alike) ?? onlyOne(alike.filter(({ active }) => active));
}

function* memberFor(db, { run }, name) {
  if (name)
    return (yield* memberNamed(db, run, name)) ?? (yield* matched(db, "staff", name, answerFor(run, "staff", name)));
  const alone = onlyOne(yield* bookableStaff(db));
  if (!alone) run.unnamed.add("staff");
  return yield* matched(db, "staff", null, run.choices.staffId ?? alone?.id);
}

/** The service of this name. The row's `terms` choose among several, and are those of one that has to be added. */
export function* serviceFor(ctx, { run, warn }, name, terms) {
  if (!name) {
    run.unnamed.add("services");
    return yield* matched(ctx, "services", null, run.choices.serviceId);
  }
  const fit = (service) =>
    4 * (service.durationMin === terms.durationMin) + 2 * (service.priceCents === terms.priceCents) + service.active;
  const [known] = (yield* run.named(ctx, "services", name)).sort((a, b) => fit(b) - fit(a));
  if (known && !run.addedIds.has(known.id)) return known;
  const answer = answerFor(run, "services", name);
  if (answer !== "new") return yield* matched(ctx, "services", name, answer);

  const id = run.idFor("services", fold(name));
  const added = yield* ctx.get("services", id);
  if (added) return added;
  warn(`The service "${clip(name, 60)}" is added from this row. Check its length and price.`);
  const { durationMin = USUAL_MINUTES, priceCents = 0 } = terms;
  // Clients should not book it before its terms are checked.
  return ctx.put("services", {
    ...(yield* saveAsForm(ctx, "services", { id, name, durationMin, priceCents })),
    listed: false,
  });
}

/** Both are looked for before either is refused, so that one preview lists every unknown name. */
export function* memberAndServiceFor(ctx, row, terms) {
  let member;
  try {
    member = yield* memberFor(ctx, row, row.values.member);
  } catch (refusal) {
    yield* serviceFor(ctx, row, row.values.service, terms);
    throw refusal;
  }
  return { member, service: yield* serviceFor(ctx, row, row.values.service, terms) };
}

/** What an event's title names, such as "Cut with Jo Walker": `{ service, member, rest }`. */
export function* namesInTitle(db, run, title) {
  if ((yield* run.named(db, "services", title)).length) return { service: title, rest: [] };
  const found = { rest: [] };
  const team = yield* db.all("staff");
  for (const part of title.split(/ [-–—/@] |[:,|()]| (?:with|for|w\/) /i).map((text) => text.trim())) {
    if (!found.service && (yield* run.named(db, "services", part)).length) found.service = part;
    else if (!found.member && team.some(({ name }) => isSameName(name, part))) found.member = part;
    else if (part) found.rest.push(part);
  }
  return found;
}
