import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import AmountRow from "../../components/AmountRow.js";
import Text from "../../components/Text.js";
import { withShares } from "../../domain/analytics/Tally.js";
import { useMoney } from "../../hooks/useBusiness.js";
import { colors, space } from "../../theme/index.js";
import { sessionWords } from "./sessionWords.js";

const HEIGHT = 10;

const Bar = ({ percent, fill }) => <Rect width={`${percent}%`} height={HEIGHT} rx={HEIGHT / 2} fill={fill} />;

/** One bar for each of `services`, which come largest first. Package sessions lengthen it in a lighter colour. */
export default function RevenueBars({ services }) {
  const money = useMoney();
  return withShares(services).map(({ serviceId, name, cents, revenuePct, workPct, ...work }) => (
    <View
      key={serviceId}
      accessible
      role="group"
      aria-label={[name, money(cents), sessionWords(work, money)].filter(Boolean).join(", ")}
      style={styles.bar}
    >
      <AmountRow label={name} value={money(cents)} />
      <Svg aria-hidden width="100%" height={HEIGHT}>
        <Bar percent={100} fill={colors.tint} />
        {workPct > revenuePct && <Bar percent={workPct} fill={colors.pink} />}
        <Bar percent={revenuePct} fill={colors.primary} />
      </Svg>
      {work.sessions !== undefined && <Text variant="caption">{sessionWords(work, money)}</Text>}
    </View>
  ));
}

const styles = StyleSheet.create({
  bar: { gap: space.tight },
});
