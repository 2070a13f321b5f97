import { buildWebApp } from "./prepare.js";

// npm runs this when it packs the project or installs it from git, so that the web app comes along.
await buildWebApp();
