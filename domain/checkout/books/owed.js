import { byName } from "../../business/queries.js";
import { currentClient } from "../../clients/formerClients.js";
import { sum } from "../../money/arithmetic.js";

const listOf = (holders) => ({
  cents: sum(holders, ({ cents }) => cents),
  holders: holders.sort((a, b) => b.cents - a.cents || byName(a, b)),
});

function* holderOf(db, clientId) {
  const client = yield* currentClient(db, clientId);
  return { clientId: client?.id ?? null, clientName: client?.name ?? null };
}

/** What the business owes its clients now, by holder. What practice payments bought is left out. */
export function* owedReport(db) {
  const giftCards = [];
  for (const card of yield* db.find("giftCards", "held", "yes")) {
    if (card.practice) continue;
    const buyerId = card.clientId ?? (yield* db.get("sales", card.purchasedSaleId))?.clientId;
    giftCards.push({ id: card.id, name: card.code, cents: card.balanceCents, ...(yield* holderOf(db, buyerId)) });
  }
  const packages = [];
  for (const held of yield* db.find("clientPackages", "held", "yes")) {
    if ((yield* db.get("sales", held.purchasedSaleId))?.practice) continue;
    const { id, name, remaining, sessionCents, clientId } = held;
    packages.push({
      id,
      name,
      sessions: remaining,
      cents: remaining * sessionCents,
      ...(yield* holderOf(db, clientId)),
    });
  }
  const credit = (yield* db.find("clients", "held", "yes")).map(({ id, name, creditCents }) => ({
    id,
    name,
    cents: creditCents,
    clientId: id,
    clientName: name,
  }));

  const owed = { giftCards: listOf(giftCards), packages: listOf(packages), credit: listOf(credit) };
  return { ...owed, totalCents: sum(Object.values(owed), ({ cents }) => cents) };
}
