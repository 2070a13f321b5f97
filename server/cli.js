#!/usr/bin/env node
import { backUp } from "./backup/backup.js";
import { restore } from "./backup/restore.js";
import { readSettings } from "./settings.js";
import { savedRequests } from "./support/savedRequests.js";

// Each gives what to print. One that takes a file names it as its second parameter.
const commands = {
  backup: async (settings, file) => `Backed up to ${await backUp(settings, file)}`,
  async restore(settings, file) {
    const { records, saved, setAside } = await restore(settings, file);
    const lines = [
      `Restored ${records} records from ${file}`,
      saved && `What it replaced is saved as ${saved}`,
      setAside && `The database could not be read, and was moved to ${setAside}\nRestart the server if it is running.`,
    ];
    return lines.filter(Boolean).join("\n");
  },
  support: savedRequests,
};

const [name, ...files] = process.argv.slice(2);
if (!name) {
  await import("./index.js");
} else if (!Object.hasOwn(commands, name) || files.length !== commands[name].length - 1) {
  console.error("Usage: chairside [backup <file> | restore <file> | support]");
  process.exitCode = 2;
} else {
  try {
    console.log(await commands[name](readSettings(process.env), ...files));
  } catch (error) {
    console.error(`The ${name} command failed, and nothing was changed. ${error.message}`);
    process.exitCode = 1;
  }
}
