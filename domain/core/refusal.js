/** A "no" with a message fit to show a person. `field` names the input at fault. */
export class Refusal extends Error {
  constructor(status, code, message, { field, details } = {}) {
    super(message);
    this.name = "Refusal";
    Object.assign(this, { status, code, field, details });
  }

  toJSON() {
    const { code, message, field, details } = this;
    return { code, message, field, details };
  }
}

export const forbidden = (message = "Only the owner can do this.") => new Refusal(403, "forbidden", message);

export const notFound = (message, details) => new Refusal(404, "not_found", message, { details });

export const clash = (code, message, extra) => new Refusal(409, code, message, extra);

export const invalid = (message, field) => new Refusal(422, "invalid", message, { field });
