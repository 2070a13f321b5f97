/** Every stated limit on input. Each sits well above real use. */
export const limits = {
  bodyBytes: 2 * 1024 * 1024,
  changesPerBatch: 200,
  nameLength: 120,
  noteLength: 5000,
  amountCents: 1_000_000_000,
  serviceMinutes: 12 * 60,
  rangesPerDay: 6,
  stockUnits: 1_000_000,
  barcodeLength: 64,
  notificationsListed: 200,
  tagsPerClient: 30,
  historyDaysOnPhone: 90,
};
