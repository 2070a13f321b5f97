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
