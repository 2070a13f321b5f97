import { prepareAll } from "./prepare.js";

await prepareAll();
await import("../server/index.js");
