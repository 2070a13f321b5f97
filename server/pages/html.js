export { html, structuredData } from "../../domain/core/html.js";
