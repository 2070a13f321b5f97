import { existsSync } from "node:fs";
import path from "node:path";

/** With its extension, an import gets the phone's module in a browser too. */
export const webTwins = {
  create: (context) => ({
    ImportDeclaration({ source }) {
      if (!/^\..*\.js$/.test(source.value)) return;
      const twin = path.resolve(path.dirname(context.filename), source.value.replace(/\.js$/, ".web.js"));
      if (existsSync(twin)) context.report({ node: source, message: "This has a web twin, so leave out the .js." });
    },
  }),
};
