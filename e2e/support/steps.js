/** Signs in through the screens, with the code from the outbox. */
export async function signInAs(app, server, email) {
  await app.type("Email", email);
  await app.tap("Email me a code");
  await app.see("Enter your code");
  await app.type("Sign-in code", server.lastCodeFor(email));
}
