/**
 * Why a message did not leave, in words for the salon; `cause` has the carrier's own, for the log. Its `kind` is
 * "passing", "final", or "settings" for a fault that only the operator can mend and that stops every message.
 */
export class SendFailure extends Error {
  constructor(kind, message, cause) {
    super(message, { cause });
    Object.assign(this, { name: "SendFailure", kind });
  }
}
