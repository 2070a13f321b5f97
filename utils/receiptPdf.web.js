const FRAME_ID = "printed-page";

/** Opens the browser's print dialog, which can save a PDF. expo-print would print the app itself. */
export async function shareAsPdf(html, title) {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement("iframe"), { id: FRAME_ID, title, srcdoc: html, inert: true });
  frame.style.cssText = "position: fixed; width: 0; height: 0; border: 0";
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow.print();
}
