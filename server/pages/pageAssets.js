import { readFileSync } from "node:fs";
import { createRequire } from "node:module";

import { colors, tones } from "../../theme/colors.js";

const { resolve } = createRequire(import.meta.url);

const FONTS = {
  heading: "@expo-google-fonts/league-spartan/700Bold/LeagueSpartan_700Bold.ttf",
  regular: "@expo-google-fonts/poppins/400Regular/Poppins_400Regular.ttf",
  semibold: "@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf",
};

const variables = [
  ...Object.entries(colors).map(([name, color]) => `--${name}:${color}`),
  ...Object.entries(tones).map(([name, { text, fill }]) => `--${name}-text:${text};--${name}-fill:${fill}`),
];

/** The public pages' script, typefaces and style sheet, in the app's own colours. */
export function pageAssets(app) {
  const serve = (name, type, content) =>
    app.get(`/pages/${name}`, { config: { access: "public" } }, (request, reply) =>
      reply.type(type).header("cache-control", "public, max-age=3600").send(content),
    );

  serve("pages.css", "text/css", `:root{${variables.join(";")}}\n${readFileSync(resolve("./pages.css"))}`);
  serve("keepTyped.js", "text/javascript", readFileSync(resolve("./keepTyped.browser.js")));
  for (const [name, file] of Object.entries(FONTS)) serve(`${name}.ttf`, "font/ttf", readFileSync(resolve(file)));
}
