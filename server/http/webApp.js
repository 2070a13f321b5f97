import { fileURLToPath } from "node:url";

import staticFiles from "@fastify/static";

const WEB_BUILD = fileURLToPath(new URL("../../dist/web", import.meta.url));

const HASHED_FILES = /^(_expo|assets)\//;

/** Serves the web build, when there is one. Its screens live under /app. */
export async function webAppRoutes(app) {
  await app.register(staticFiles, { root: WEB_BUILD, serve: false, preCompressed: true, suppressWarning: true });
  const open = { config: { access: "public" } };

  for (const url of ["/", "/app", "/app/*"]) app.get(url, open, (request, reply) => reply.sendFile("index.html"));
  app.get("/*", open, ({ params }, reply) =>
    reply.sendFile(params["*"], HASHED_FILES.test(params["*"]) ? { maxAge: "1y", immutable: true } : {}),
  );
}
