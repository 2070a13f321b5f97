#!/usr/bin/env node
import { backUp, restore } from "./backup/backup.js";
import { readSettings } from "./settings.js";

const commands = {
  backup: async (settings, file) => console.log(`Backed up to ${await backUp(settings, file)}`),
  restore: async (settings, file) => console.log(`Restored ${await restore(settings, file)} records from ${file}`),
};

const [name, file] = process.argv.slice(2);
if (!name) {
  await import("./index.js");
} else if (!Object.hasOwn(commands, name) || !file) {
  console.error("Usage: chairside [backup <file> | restore <file>]");
  process.exitCode = 2;
} else {
  try {
    await commands[name](readSettings(process.env), file);
  } catch (error) {
    console.error(`The ${name} failed, and nothing was changed. ${error.message}`);
    process.exitCode = 1;
  }
}
