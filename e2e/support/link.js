/**
 * Gives `link`. While `link.down` is set, pages opened afterwards reach no API and no socket, but
 * still load the app, as a phone that has it installed would.
 */
export async function controlLink(context) {
  const link = { down: false };
  await context.route("**/*", (route) =>
    link.down && route.request().resourceType() === "xhr" ? route.abort() : route.fallback(),
  );
  await context.routeWebSocket(/socket\.io/, (socket) => (link.down ? socket.close() : socket.connectToServer()));
  return link;
}
