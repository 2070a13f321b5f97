/** The database is down, frozen, locked or full. Unlike a bug, this passes, so the same request is worth repeating. */
export class DatabaseUnavailable extends Error {
  constructor(cause) {
    super(`The database is unavailable: ${cause.message || cause.code}`, { cause });
    this.name = "DatabaseUnavailable";
    this.code = cause.code;
  }
}
