import { z } from "zod";

import { id, optionalText, text } from "../core/fields.js";
import { limits } from "../core/limits.js";

export const supportRequest = z.discriminatedUnion("kind", [
  z.object({
    id,
    kind: z.literal("demo"),
    preferredTime: text("A time that suits you"),
    phone: optionalText("The phone number", 40).default(""),
    text: optionalText("The message").default(""),
  }),
  z.object({ id, kind: z.literal("feedback"), text: text("A message", limits.noteLength) }),
]);
