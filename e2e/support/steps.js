import { setTimeout } from "node:timers/promises";

/** Signs in through the screens, with the code from the outbox. */
export async function signInAs(app, server, email) {
  await app.type("Email", email);
  await app.tap("Email me a code");
  await app.see("Enter your code");
  await app.type("Sign-in code", server.lastCodeFor(email));
}

/** The path of the link in the first message to an address, once it has reached the outbox. */
export async function linkSentTo(server, address) {
  for (;;) {
    const path = server
      .outbox()
      .find(({ to }) => to === address)
      ?.text.match(/\/c\/\S+/)[0];
    if (path) return path;
    await setTimeout(100, null, { ref: false });
  }
}

/** Signs up as Ana and goes through Setup, with one service, "Cut and style", at 50. */
export async function setUpSalon(app, server, taxLabel, taxRate) {
  await signInAs(app, server, "ana@example.com");
  await app.type("Business name", "Ana's Studio");
  await app.type("Your name", "Ana");
  await app.type(taxLabel, taxRate);
  await app.tap("Continue");
  await app.tap("Continue");
  await app.type("Service name", "Cut and style");
  await app.type("Price", "50");
  await app.tap("Continue");
  await app.tap("Continue");
  await app.tap("Open my schedule");
  await app.see("No appointments — tap + to add one");
}

/** Books that service for a new client, Jo Walker. */
export async function bookFirstClient(app, date, start) {
  await app.tap("Add");
  await app.tap("New appointment");
  await app.tap("New client");
  await app.type("Name", "Jo Walker");
  await app.tap("Add client");
  await app.tap("Cut and style");
  await app.type("Date", date);
  await app.type("Start", start);
  await app.tap("Save appointment");
}
