import axios from "axios";

import { gatewayBody } from "./gatewayBody.js";
import { isCostlyNumber } from "./numberTypes.js";
import { SendFailure } from "./SendFailure.js";

function failureOf(error) {
  const { status } = error.response ?? {};
  if (status === 401 || (status >= 300 && status < 400)) {
    return new SendFailure("settings", "The text gateway did not accept this server's sign-in.", error);
  }
  const refused = status >= 400 && status < 500 && status !== 429;
  return new SendFailure("passing", `The text gateway ${refused ? "refused this text" : "is not available"}.`, error);
}

export const createTexter = ({ smsGatewayUrl, smsGatewayBody, smsGatewayHeaders, sendTimeout }) => ({
  async send(message) {
    if (isCostlyNumber(message.to)) throw new SendFailure("final", "Premium and satellite numbers are not texted.");
    const options = {
      headers: { "Idempotency-Key": message.id, ...smsGatewayHeaders },
      signal: AbortSignal.timeout(sendTimeout),
      // A redirect leads to a sign-in page, whose 200 is not a text sent.
      maxRedirects: 0,
    };
    await axios
      .post(smsGatewayUrl, gatewayBody(smsGatewayBody, message), options)
      .catch((error) => Promise.reject(failureOf(error)));
  },
});
