import { z } from "zod";

// Zod would compile a schema once it is used often, which the web build's security policy forbids.
// This must run before any schema is declared.
z.config({ jitless: true });
