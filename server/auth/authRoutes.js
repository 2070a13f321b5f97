import { z } from "zod";

import { email, parseInput } from "../../domain/core/fields.js";
import { PROTOCOL } from "../../domain/core/protocol.js";
import { redeemSignInCode, sendSignInCode } from "./emailCodes.js";
import { endSession, startSession, userOf } from "./sessions.js";

const codeRequest = z.object({ email, code: z.union([z.string().max(20), z.int()]).optional() });

export function authRoutes(app, services) {
  const { settings, realtime } = services;

  app.get("/config", { config: { access: "public" } }, () => ({
    localMode: settings.localMode,
    emailLeaves: Boolean(settings.smtpUrl),
    textsLeave: Boolean(settings.smsGatewayUrl),
    supportEmailSet: Boolean(settings.supportEmail),
    origin: services.origin(),
    protocol: PROTOCOL,
  }));

  app.post("/auth/email-code", { config: { access: "public", perMinute: 30 } }, async (request, reply) => {
    const input = parseInput(codeRequest, request.body);
    const caller = services.callerOf(request.raw);
    if (input.code === undefined) {
      await sendSignInCode(services, input.email, caller);
      return reply.code(202).send({});
    }
    await redeemSignInCode(services, input.email, String(input.code).replace(/[\s-]/g, ""), caller);
    return startSession(services, input.email);
  });

  app.get("/auth/me", { config: { access: "user" } }, ({ actor }) => ({ user: userOf(actor) }));

  app.post("/auth/sign-out", { config: { access: "user" } }, async ({ actor }) => {
    await endSession(services, actor);
    realtime.disconnectSession(actor.tokenHash);
    return {};
  });
}
