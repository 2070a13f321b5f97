import { owedReport } from "../../domain/checkout/books/owed.js";
import { amount, CLIENT_COLUMNS } from "./cells.js";

const KINDS = { credit: "Deposit or credit", packages: "Package", giftCards: "Gift card" };

/** One list of the screen's report, each holder with its record and its client. */
function* holdersOf(db, list, kind) {
  const rows = [];
  for (const { id, clientId } of (yield* owedReport(db))[list].holders) {
    rows.push({ ...(yield* db.get(kind, id)), client: yield* db.get("clients", clientId) });
  }
  return rows;
}

export const balanceTables = {
  balances: {
    async *rows({ read }) {
      const owed = await read(owedReport);
      for (const [list, kind] of Object.entries(KINDS))
        yield owed[list].holders.map((holder) => ({ ...holder, list, kind }));
    },
    columns: {
      Kind: ({ kind }) => kind,
      Client: ({ clientName }) => clientName,
      "Code or package": ({ list, name }) => (list === "credit" ? null : name),
      Sessions: ({ sessions }) => sessions,
      Owed: ({ cents }, business) => amount(cents, business),
    },
  },

  giftCards: {
    async *rows({ read }) {
      yield read(holdersOf, "giftCards", "giftCards");
    },
    columns: {
      Code: ({ code }) => code,
      Balance: ({ balanceCents }, business) => amount(balanceCents, business),
      "First value": ({ faceCents }, business) => amount(faceCents, business),
      Client: CLIENT_COLUMNS.Client,
      "Client ID": ({ client }) => client?.id,
    },
  },

  clientPackages: {
    async *rows({ read }) {
      yield read(holdersOf, "packages", "clientPackages");
    },
    columns: {
      ...CLIENT_COLUMNS,
      Package: ({ name }) => name,
      Service: ({ serviceId }, business, names) => names.get(serviceId),
      "Sessions left": ({ remaining }) => remaining,
      "Sessions bought": ({ sessions }) => sessions,
      "Session value": ({ sessionCents }, business) => amount(sessionCents, business),
      "Client ID": ({ client }) => client?.id,
      "Chairside ID": ({ id }) => id,
    },
  },
};
