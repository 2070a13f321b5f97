import { tallyVisits, withSoldService } from "../../../domain/schedule/visits.js";
import { rewriteRecord, storedRecords } from "./storedRecords.js";

/** Gives a look-up of a kind's records by one field, within a business. */
async function lookUpBy(db, kind, field) {
  const groups = new Map();
  for await (const record of storedRecords(db, kind)) {
    const key = `${record.businessId}/${record[field]}`;
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(record);
  }
  return ({ businessId }, value) => groups.get(`${businessId}/${value}`) ?? [];
}

async function markAppointments(db) {
  const linesFor = await lookUpBy(db, "saleLines", "appointmentId");
  for await (const appointment of storedRecords(db, "appointments")) {
    const { id, status, saleId, start, updatedAt, completedAt } = appointment;
    if (status !== "completed") continue;
    const refunded = !saleId && linesFor(appointment, id).find(({ qty, refundedQty }) => refundedQty === qty);
    const fields = {
      ...(refunded && { refundedSaleId: refunded.saleId }),
      ...(!completedAt && updatedAt < start && { completedAt: updatedAt }),
    };
    if (Object.keys(fields).length) await rewriteRecord(db, "appointments", { ...appointment, ...fields });
  }
}

/** Release 0.1 left refunded appointments unmarked, counted no visits, and took the last from appointments' starts. */
export async function recountVisits(db) {
  await markAppointments(db);
  const businessesWith = await lookUpBy(db, "businesses", "id");
  const appointmentsOf = await lookUpBy(db, "appointments", "clientId");
  const salesTo = await lookUpBy(db, "sales", "clientId");
  const linesIn = await lookUpBy(db, "saleLines", "saleId");
  const isWalkIn = (sale) =>
    sale.closedAt && linesIn(sale, sale.id).some(({ kind, appointmentId }) => kind === "service" && !appointmentId);

  for await (const stored of storedRecords(db, "clients")) {
    const appointments = appointmentsOf(stored, stored.id);
    const soldAt = salesTo(stored, stored.id)
      .filter(isWalkIn)
      .map(({ closedAt }) => closedAt);
    if (!appointments.length && !soldAt.length) continue;
    const [{ timeZone }] = businessesWith(stored, stored.businessId);
    let client = { ...stored, serviceSoldAt: undefined, earlierWalkIns: undefined };
    for (const instant of soldAt.sort()) client = withSoldService(client, instant, appointments, timeZone);
    const figures = tallyVisits(appointments, client, timeZone);
    if (figures.visitCount || figures.noShowCount) await rewriteRecord(db, "clients", { ...client, ...figures });
  }
}
