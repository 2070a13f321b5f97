import { useIsCramped } from "../hooks/useIsCramped.js";
import Text from "./Text.js";

/** A screen's main sum. A long one is set smaller, since a number that wraps is misread. */
export default function HeroAmount({ amount }) {
  const longest = useIsCramped() ? 8 : 11;
  return (
    <Text variant={amount.length > longest ? "amount" : "hero"} center>
      {amount}
    </Text>
  );
}
