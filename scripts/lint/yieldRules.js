import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

const READS = ["get", "need", "find", "all", "during", "parts", "business"];
const GENERATOR_METHODS = { ctx: READS, db: READS, scrutiny: ["lookUp", "store"] };

function declarationOf(scope, name) {
  return scope && (scope.set.get(name)?.defs[0] ?? declarationOf(scope.upper, name));
}

function exportsGenerator(file, name) {
  return existsSync(file) && readFileSync(file, "utf8").includes(`export function* ${name}(`);
}

function callsGenerator(context, { callee }) {
  if (callee.type === "MemberExpression") {
    const { name } = callee.object.property ?? callee.object;
    return Object.hasOwn(GENERATOR_METHODS, name) && GENERATOR_METHODS[name].includes(callee.property.name);
  }
  const { type, node, parent } = declarationOf(context.sourceCode.getScope(callee), callee.name) ?? {};
  if (type === "FunctionName") return node.generator && !node.async;
  if (type !== "ImportBinding" || !node.imported || !parent.source.value.startsWith(".")) return false;
  return exportsGenerator(path.resolve(path.dirname(context.filename), parent.source.value), node.imported.name);
}

/** Whether something runs these steps: a `yield*`, a spread, or a call that is itself run. */
function isRun(node) {
  const { parent } = node;
  if (parent.type === "YieldExpression") return parent.delegate;
  if (parent.type === "ConditionalExpression") return parent.test !== node && isRun(parent);
  if (parent.type === "CallExpression") return isRun(parent);
  return (
    parent.type === "SpreadElement" && parent.parent.type === "ArrayExpression" && node.callee?.type === "Identifier"
  );
}

/** A rule or a read that is called without `yield*` does nothing, and says nothing. */
export const yieldRules = {
  create: (context) => ({
    CallExpression(node) {
      const inGenerator = context.sourceCode.getScope(node).variableScope.block.generator;
      const isLost = inGenerator ? !isRun(node) : node.parent.type === "ExpressionStatement";
      if (isLost && callsGenerator(context, node))
        context.report({ node, message: "This does nothing without yield*." });
    },
  }),
};
