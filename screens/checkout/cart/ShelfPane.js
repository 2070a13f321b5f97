import { useState } from "react";

import KindTiles from "./KindTiles.js";
import Shelf from "./Shelf.js";
import { useRecentCounts } from "./useRecentCounts.js";

/** On a tablet, what is on sale stays open beside the cart. */
export default function ShelfPane({ counter: { cart, add } }) {
  const [kind, setKind] = useState("service");
  const counts = useRecentCounts();
  return (
    <>
      <KindTiles chosen={kind} onChoose={setKind} />
      <Shelf kind={kind} counts={counts} clientId={cart.clientId} onAdd={add} />
    </>
  );
}
