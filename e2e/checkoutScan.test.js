import assert from "node:assert/strict";

import { addShampoo } from "../server/testing/checkoutFixtures.js";
import { cameraShowing } from "./support/fakeCamera.js";
import { journey } from "./support/journey.js";

const CODE = "036000291452";
const withCamera = { browserArgs: await cameraShowing(CODE) };

journey(
  "acceptance 6, scanning a product and selling two for cash takes stock from 5 to 3",
  async ({ server, open }) => {
    const salon = await server.createSalon();
    const product = await addShampoo(salon);
    const app = await open({ as: salon.owner, path: "/app/Checkout" });
    await app.tap("Scan a barcode");
    await app.see("Added Shampoo");
    await app.screenshot("checkout scanner");
    await app.tap("Done");
    await app.tap("Scan a barcode");
    await app.tap("Done · $43.20");

    await app.tap("Cash");
    await app.tap("Take $43.20");
    await app.see("Receipt 1");
    await app.see("2 × $20.00");
    assert.equal((await salon.owner.record("products", product.id)).stock, 3);
  },
  withCamera,
);

journey(
  "acceptance 7, an unknown barcode opens the new-product form, then joins the cart",
  async ({ server, open }) => {
    const { owner } = await server.createSalon();
    const app = await open({ as: owner, path: "/app/Checkout" });
    await app.tap("Scan a barcode");
    await app.see("New product");
    assert.match(await app.field("Barcode").inputValue(), new RegExp(`^0?${CODE}$`));
    await app.type("Product name", "Wax");
    await app.type("Price", "10");
    await app.tap("Save");

    await app.see("Wax has 0 in stock. This sale takes it to −1.");
    await app.tap("Cash");
    await app.tap("Sell anyway");
    await app.tap("Take $10.80");
    await app.see("Receipt 1");
    assert.equal((await owner.records("products"))[0].stock, -1);
  },
  withCamera,
);

journey("without the camera, the scanner offers Settings and takes a typed code", async ({ server, open }) => {
  const salon = await server.createSalon();
  await addShampoo(salon);
  const app = await open({ as: salon.owner, path: "/app/Checkout" });
  await app.tap("Scan a barcode");
  await app.see("Camera access is off");
  await app.tap("Open Settings");
  await app.see("Allow it in the site settings");
  await app.type("Or type the code", `0${CODE}`);
  await app.tap("Look up");
  await app.see("Added Shampoo");
});
