/** What a service costs and how long it takes with one member: their own figures, else the service's. */
export function termsOf(service, staffId) {
  const own = service.byStaff?.find((terms) => terms.staffId === staffId);
  return { priceCents: own?.priceCents ?? service.priceCents, durationMin: own?.durationMin ?? service.durationMin };
}
