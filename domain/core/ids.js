import { v5 } from "uuid";

const NAMESPACE = "5b0c6f0e-7d0a-4c59-9a55-3f1f4c2b8e71";

/** The id of a record that a rule makes. Phone and server derive the same one. */
export const deriveId = (...parts) => v5(parts.join(":"), NAMESPACE);

/** Matches every id in a text. */
export const ANY_ID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/gi;
