const ENTITIES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };

class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function render(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(render).join("");
  if (value === null || value === undefined || value === false) return "";
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/** A template whose values stay text. Lists are joined, and null, undefined and false leave nothing. */
export const html = (parts, ...values) =>
  new Markup(parts.reduce((source, part, index) => source + render(values[index - 1]) + part));

/** schema.org data. Escaping "<" keeps a user's text from closing the element. */
export const structuredData = (data) =>
  new Markup(`<script type="application/ld+json">${JSON.stringify(data).replaceAll("<", "\\u003c")}</script>`);
