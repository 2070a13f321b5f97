import { countOf } from "../../domain/core/words.js";
import { scoreOf } from "../../domain/presence/reviews.js";

export function describeScore(business) {
  const score = scoreOf(business);
  return score ? `${score.average} out of 5, from ${countOf(score.count, "review")}` : "None yet";
}
