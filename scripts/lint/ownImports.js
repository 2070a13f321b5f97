import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

// Prettier starts each export on a line of its own, so no module has to be parsed a second time.
const EXPORT = /^export (?:(default)|(?:async )?(?:function\*?|const|let|class) ([\w$]+)|\{([^}]*)\})/gm;

const exportsOf = (file) =>
  [...readFileSync(file, "utf8").matchAll(EXPORT)].flatMap(
    ([, unnamed, declared, listed]) => unnamed ?? declared ?? listed.match(/[\w$]+(?=,|\s*$)/g),
  );

const nameOf = ({ type, imported, local }) =>
  ({ ImportDefaultSpecifier: "default", ImportSpecifier: imported?.name, ExportSpecifier: local.name })[type];

/** One of our own modules must exist and export what is taken from it. So must its web twin. */
export const ownImports = {
  create(context) {
    function check({ source, specifiers = [] }) {
      if (!source?.value?.startsWith(".")) return;
      for (const ending of path.extname(source.value) ? [""] : [".js", ".web.js"]) {
        const shown = source.value + ending;
        const file = path.resolve(path.dirname(context.filename), shown);
        if (!existsSync(file)) return context.report({ node: source, message: `There is no ${shown}.` });
        const names = file.endsWith(".js") ? exportsOf(file) : ["default"];
        for (const node of specifiers.filter(nameOf)) {
          if (!names.includes(nameOf(node))) context.report({ node, message: `${shown} exports no ${nameOf(node)}.` });
        }
      }
    }
    return { "ImportDeclaration, ImportExpression, ExportNamedDeclaration": check };
  },
};
