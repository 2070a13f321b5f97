import assert from "node:assert/strict";

import { cameraPhoto } from "../server/testing/photos.js";
import { newId } from "../server/testing/testClient.js";
import { journey } from "./support/journey.js";
import { chooseFromLibrary, seePhoto } from "./support/photoSteps.js";

journey(
  "acceptance 9, a message is queued offline and sent on reconnecting; the reply arrives live",
  async ({ server, open }) => {
    const { owner, addClient } = await server.createSalon();
    await addClient({ email: "jo@example.com" });
    const app = await open({ as: owner, path: "/app/Messages" });
    await app.tap("Write to a client");
    await app.tap("Jo Walker");

    await server.stop();
    await app.type("Message", "How about this shade?");
    await app.tap("Attach a photo");
    await chooseFromLibrary(app, await cameraPhoto());
    await seePhoto(app, "Photo to send");
    await app.tap("Send");
    await app.see("Offline");
    await app.see("Queued");
    await seePhoto(app, "Photo");
    await app.screenshot("messages queued");
    await server.start();
    await app.see(/^Sent$/);
    await app.seeNo("Queued");
    await app.tap("Back");

    const notices = server.outbox().filter(({ to }) => to === "jo@example.com");
    assert.equal(notices.length, 1);
    const jo = await open({ path: notices[0].text.match(/\/c\/\S+/)[0] });
    await jo.see("How about this shade?");
    await seePhoto(jo, "Photo from Test Salon");
    await jo.type("Your message", "More like mine, please");
    await jo
      .field("Photo (optional)")
      .setInputFiles({ name: "me.jpg", mimeType: "image/jpeg", buffer: await cameraPhoto() });
    await jo.tap("Send");
    await seePhoto(jo, "Photo from You");
    await jo.screenshot("messages client page");

    await app.see("1 new");
    await app.control("Messages, 1 unread").waitFor();
    await app.screenshot("messages list");
    await app.tap("Jo Walker");
    await seePhoto(app, "Photo");
    await app.screenshot("messages thread");
    await app.tap("Back");
    await app.see("More like mine, please");
    await app.seeNo("1 new");

    await app.tap("Jo Walker");
    await app.tap("Open client");
    await app.tap("Withdraw their links");
    await app.tap("Withdraw links");
    while ((await jo.page.reload()).ok());
  },
);

journey("a long thread opens at its end, and a failed message is sent again", async ({ server, open }) => {
  const { owner, addClient } = await server.createSalon();
  const { id: clientId } = await addClient({ email: "jo@example.com" });
  for (let count = 1; count <= 30; count += 1)
    await owner.change("message.send", { id: newId(), clientId, text: `Note ${count}` });
  await owner.change("client.save", { id: clientId, email: null });

  const app = await open({
    as: owner,
    path: `/app/Thread?clientId=${clientId}`,
    viewport: { width: 360, height: 740 },
  });
  await app.see("Note 30");
  await app.type("Message", "Are you there?");
  await app.tap("Send");
  await app.see("This client has no email address or phone number.");
  await app.screenshot("messages failed");
  await app.tap("There is no email or phone");
  await app.type("Phone", "212 555 0100");
  await app.tap("Save client");
  await app.tap(/Send again/);
  await app.seeNo("Failed");
  await app.seeNo("Queued");
  assert.match(server.outbox().findLast(({ channel }) => channel === "sms").text, /Are you there\?/);
});
