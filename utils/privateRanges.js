/** The IPv4 addresses of home and office networks, commonest first. */
export const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];
