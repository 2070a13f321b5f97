import { buildWebApp, installDependencies } from "./prepare.js";

installDependencies();
buildWebApp();
await import("../server/index.js");
