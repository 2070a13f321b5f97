/** Voids an open sale. Money goes back only when the server agrees, so that two phones cannot both return it. */
export function voidSale(phone, { sale, paidCents }) {
  const changes = [{ type: "sale.void", data: { id: sale.id, expectedCents: paidCents } }];
  return paidCents ? phone.dispatchOnline(changes) : phone.dispatchAll(changes);
}
