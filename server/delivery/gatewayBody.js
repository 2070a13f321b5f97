const PLACEHOLDER = /\{(to|digits|text|id)\}/g;

/**
 * Fills the operator's template, JSON or a form, with one text. Values go in after it is parsed,
 * so that nothing in a message can change its shape.
 */
export function gatewayBody(template, { id, to, text }) {
  const values = { id, to, text, digits: to.replace("+", "") };
  const fill = (value) => (typeof value === "string" ? value.replace(PLACEHOLDER, (_, name) => values[name]) : value);
  if (/^\s*[[{]/.test(template)) return JSON.parse(template, (key, value) => fill(value));
  return new URLSearchParams([...new URLSearchParams(template)].map(([name, value]) => [name, fill(value)]));
}
