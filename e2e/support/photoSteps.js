/** Gives a file to the open "Add a photo" sheet. */
export async function chooseFromLibrary(app, buffer) {
  const chooser = app.page.waitForEvent("filechooser");
  await app.tap("Choose from library");
  await (await chooser).setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
}

/** Waits until the last image of that name has really been drawn. */
export async function seePhoto({ page }, name) {
  const image = page.getByAltText(name, { exact: true }).last();
  await image.scrollIntoViewIfNeeded();
  await image.evaluate((element) => element.decode());
}
