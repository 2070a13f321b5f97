import assert from "node:assert/strict";

import { cameraShowing } from "./support/fakeCamera.js";
import { journey } from "./support/journey.js";

// Long enough for the scanner to count the barcode as taken away.
const OUT_OF_VIEW = 1600;

journey(
  "a camera scan creates a product, the next adjusts it, and low stock reaches the bell",
  async ({ server, open }) => {
    const { owner } = await server.createSalon();
    const app = await open({ as: owner, path: "/app/Inventory" });

    await app.see("No products yet");
    await app.tap("Scan");
    assert.match(await app.field("Barcode").inputValue(), /^0?036000291452$/);
    await app.type("Product name", "Shampoo");
    await app.type("Price", "20");
    await app.type("Stock", "5");
    await app.type("Low stock at", "2");
    await app.screenshot("product-new");
    await app.page.waitForTimeout(OUT_OF_VIEW);
    await app.tap("Save");

    // The camera starts again with the barcode still in view.
    await app.see("In stock now");
    await app.tap("Remove");
    await app.type("How many went?", "6");
    await app.tap("Update stock");
    await app.see("Take stock below 0?");
    await app.tap("Go back");
    await app.tap("Recount");
    await app.type("How many are on the shelf?", "2");
    await app.screenshot("stock-adjust");
    await app.tap("Update stock");
    await app.see("Stock is now 2");
    await app.seeNo("Stock is now 2");
    assert.equal(await app.text("In stock now").count(), 0, "A barcode that stays in view opens the product once.");
    await app.tap("Back");
    await app.tap("Low stock 1");
    await app.see("Low · 2 left");
    await app.screenshot("inventory");

    await app.tap("Back");
    await app.tap("Notifications, 1 new");
    await app.tap("Low stock, Shampoo is down to 2");
    await app.see("Adjust stock");
    await app.screenshot("product");
    await app.tap("Back");
    await app.seeNo("Mark all read");

    await app.tap("Notification choices");
    await app.tap("Low stock");
    await app.screenshot("notification-choices");
    await app.tap("Back");
    await app.see("Nothing new");
  },
  { browserArgs: await cameraShowing("036000291452") },
);
