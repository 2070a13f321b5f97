export const ROLE_NAMES = { staff: "Staff", owner: "Owner" };
