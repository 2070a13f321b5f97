// Choosing another day or member loads a new page. This carries what was typed over to it.
const fields = [...document.querySelectorAll(".field input, .field textarea")];
const key = `typed ${location.pathname}`;
const kept = JSON.parse(sessionStorage.getItem(key)) ?? {};

sessionStorage.removeItem(key);
for (const field of fields) field.value ||= kept[field.name] ?? "";

addEventListener("click", ({ target }) => {
  if (target.closest("a")?.pathname !== location.pathname) return;
  const typed = Object.fromEntries(fields.map(({ name, value }) => [name, value]));
  sessionStorage.setItem(key, JSON.stringify({ ...kept, ...typed }));
});
