import { z } from "zod";

import { id, maskedText, parseInput, plainText } from "../../domain/core/fields.js";
import { limits } from "../../domain/core/limits.js";
import { clash, invalid, notFound } from "../../domain/core/refusal.js";
import { createImporter } from "./createImporter.js";
import { layouts } from "./files/layouts.js";
import { dropPreviews, findImport, latestImports, reasonsOf, saveReport } from "./importLog.js";
import { takeBack } from "./takeBack.js";

const list = z.string().transform((text) => text.split(","));

const importQuery = z.object({
  name: maskedText("The file's name", 255).default(""),
  preview: z.stringbool().default(false),
  staffId: id.optional(),
  serviceId: id.optional(),
  dateOrder: z.enum(["dayFirst", "monthFirst"], "The date order is dayFirst or monthFirst.").optional(),
  sheet: plainText("The sheet", 255).optional(),
  columns: list.optional(),
  matches: list.transform((pairs) => new Map(pairs.map((pair) => pair.split(":")))).optional(),
});

function checkColumns(kind, columns = []) {
  const { fields, noun } = layouts[kind];
  for (const [at, name] of columns.entries()) {
    if (!name) continue;
    if (!Object.hasOwn(fields, name)) throw invalid(`"${name.slice(0, 40)}" is not a field of ${noun}.`, "columns");
    if (!fields[name].many && columns.indexOf(name) < at) throw invalid(`Only one column can be "${name}".`, "columns");
  }
}

function* checkStandIns(db, { staffId, serviceId }) {
  if (staffId) yield* db.need("staff", staffId);
  if (serviceId) yield* db.need("services", serviceId);
}

const forOwners = { config: { access: "moveData" } };

export function importRoutes(app, services) {
  const { db, records } = services;
  const importer = createImporter(services);
  app.addHook("preClose", importer.stop);

  // The file's own bytes say what it is, whatever it is sent as.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("*", { parseAs: "buffer" }, (request, bytes, done) => done(null, bytes));

  const importOf = ({ actor, params }) => findImport(services, actor.businessId, id.safeParse(params.id).data ?? "");

  app.post(
    "/imports/:kind",
    { bodyLimit: limits.importBytes, config: { access: "moveData", perMinute: 60 } },
    async ({ actor, params: { kind }, query, body: bytes }, reply) => {
      if (!Object.hasOwn(layouts, kind)) throw notFound(`What can be imported: ${Object.keys(layouts).join(", ")}.`);
      const { name, preview, ...choices } = parseInput(importQuery, query);
      if (!bytes?.length) throw invalid("This file is empty.");
      checkColumns(kind, choices.columns);
      await records.read(actor.businessId, checkStandIns, choices);
      return reply.code(202).send({ id: await importer.start({ actor, kind, name, preview, choices, bytes }) });
    },
  );

  app.get("/imports", forOwners, async ({ actor }) => ({ imports: await latestImports(services, actor.businessId) }));

  app.get("/imports/:id", forOwners, async (request) => {
    const found = await importOf(request);
    return { ...found, ...(found.state === "running" ? { skipped: [], warnings: [] } : await reasonsOf(db, found.id)) };
  });

  app.delete("/imports/:id", forOwners, async (request) => {
    const { id: importId, kind, name, preview, startedAt, ...report } = await importOf(request);
    if (preview) {
      await dropPreviews(db, "id", "=", importId);
      importer.drop(importId);
      return { removed: 0, kept: 0 };
    }
    if (report.state === "running")
      throw clash("still_running", "This import is still running. Take it back once it ends.");
    const { removed, kept } = await takeBack(services, request.actor, importId);
    await saveReport(services, importId, {
      ...report,
      takenBack: { removed: removed + (report.takenBack?.removed ?? 0), kept },
    });
    return { removed, kept };
  });
}
