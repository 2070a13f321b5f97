/** A client's id, or that of the client whom they were merged into. */
export function* currentClientId(db, id) {
  if (!id || (yield* db.get("clients", id))) return id;
  return (yield* db.get("formerClients", id))?.mergedInto ?? id;
}

export function* currentClient(db, id) {
  return yield* db.get("clients", yield* currentClientId(db, id));
}
