import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import AmountRow from "../../components/AmountRow.js";
import { useMoney } from "../../hooks/useBusiness.js";
import { colors, space } from "../../theme/index.js";

const HEIGHT = 10;

/** One bar for each of `services`, which come largest first. */
export default function RevenueBars({ services }) {
  const money = useMoney();
  return services.map(({ serviceId, name, cents }) => (
    <View key={serviceId} accessible role="group" aria-label={`${name}, ${money(cents)}`} style={styles.bar}>
      <AmountRow label={name} value={money(cents)} />
      <Svg aria-hidden width="100%" height={HEIGHT}>
        <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={colors.tint} />
        <Rect width={`${(100 * cents) / services[0].cents}%`} height={HEIGHT} rx={HEIGHT / 2} fill={colors.primary} />
      </Svg>
    </View>
  ));
}

const styles = StyleSheet.create({
  bar: { gap: space.tight },
});
