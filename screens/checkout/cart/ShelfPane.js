import { useState } from "react";

import { shelves } from "../../../domain/cart/shelves.js";
import { useToday } from "../../../hooks/useNow.js";
import { useQuery } from "../../../hooks/useRecords.js";
import KindTiles from "./KindTiles.js";
import Shelf from "./Shelf.js";

/** On a tablet, what is on sale stays open beside the cart. */
export default function ShelfPane({ counter: { cart, add } }) {
  const [kind, setKind] = useState("service");
  const byKind = useQuery(shelves, cart.clientId, useToday());
  return (
    <>
      <KindTiles chosen={kind} onChoose={setKind} />
      <Shelf kind={kind} byKind={byKind} onAdd={add} />
    </>
  );
}
