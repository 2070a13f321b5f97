export const ROLE_NAMES = { staff: "Staff", desk: "Front desk", owner: "Owner" };

export const ROLES = Object.keys(ROLE_NAMES);

/** Who may do what. Rules, sync, sockets, routes and screens all ask this table, never a role's name. */
export const capabilities = {
  // One's own schedule, threads and sales, the client list and the catalogue.
  member: ROLES,
  // Takes appointments, until the owner says otherwise.
  serveClients: ["staff", "owner"],

  allSchedules: ["desk", "owner"],
  allThreads: ["desk", "owner"],
  allSales: ["desk", "owner"],
  runTill: ["desk", "owner"],

  // Its details, team, services, coupons and packages.
  manageBusiness: ["owner"],
  setPrices: ["owner"],
  doubleBook: ["owner"],
  // Also reviews a sale.
  refund: ["owner"],
  // Campaigns, the listing and reviews.
  market: ["owner"],
  // Colleagues' rates and commissions, and what products cost.
  seePay: ["owner"],
  // Analytics, books and what the business owes.
  seeReports: ["owner"],
  // Import, export, merge and erase.
  moveData: ["owner"],
};

/** Whether an actor or a staff record has a capability. */
export const may = (member, capability) => capabilities[capability].includes(member?.role);
