import { capabilities, may } from "../../domain/core/capabilities.js";
import { forbidden } from "../../domain/core/refusal.js";
import { findActor, membershipEnded, signedOut } from "../auth/sessions.js";

/*
 * Every route names its `config.access`, so none is open by accident:
 *   public   anyone
 *   link     anyone; the route itself checks a client's signed link
 *   changes  any session, a former member's included; each change checks its own actor
 *   user     anyone signed in, with or without a business
 *   or a capability, such as "member", that an active member must have
 */
const OPEN = ["public", "link"];
const LEVELS = [...OPEN, "changes", "user", ...Object.keys(capabilities)];

/** Guards every route, and gives the list of them. */
export function guardRoutes(app, services) {
  const routes = [];
  app.decorateRequest("actor", null);

  app.addHook("onRoute", (route) => {
    const access = route.config?.access;
    if (!LEVELS.includes(access)) throw new Error(`${route.method} ${route.url} does not say who may call it.`);
    routes.push({ method: route.method, url: route.url, access });
    if (!OPEN.includes(access)) route.onRequest = [authenticate, ...[route.onRequest ?? []].flat()];
  });

  async function authenticate(request) {
    const { access } = request.routeOptions.config;
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const actor = token && (await findActor(services, token));
    if (!actor) throw signedOut();
    if (!actor.active && !(access === "changes" && actor.mayHandOver)) throw membershipEnded();
    if (access in capabilities && !may(actor, access)) {
      throw actor.businessId ? forbidden() : forbidden("Set up your business first.");
    }
    request.actor = actor;
  }

  return routes;
}
