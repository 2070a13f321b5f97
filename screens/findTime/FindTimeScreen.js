import { useState } from "react";
import { StyleSheet, View } from "react-native";

import EmptyState from "../../components/EmptyState.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import { describeDates } from "../../domain/schedule/rosterWeek.js";
import { dateOf, minutesOf } from "../../domain/time/zone.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useIsWide } from "../../hooks/useIsWide.js";
import { useRecord } from "../../hooks/useRecords.js";
import { phone } from "../../store/phone.js";
import { space } from "../../theme/index.js";
import BookFoundTime from "./BookFoundTime.js";
import FoundTimes from "./FoundTimes.js";
import WishCard from "./WishCard.js";
import { choicesFrom, paramsOf } from "./wishParams.js";

export default function FindTimeScreen({ route: { params = {} }, navigation }) {
  const business = useBusiness();
  const isWide = useIsWide();
  const [wish, setWish] = useState(() => phone.read(choicesFrom, { ...params, date: undefined }));
  const [chosen, setChosen] = useState(null);
  const client = useRecord("clients", wish.clientId);
  const bounds = [client && `For ${client.name}`, wish.from && wish.to && describeDates(wish, business)];

  function showSaved({ start, staffId }) {
    const { timeZone } = business;
    const place = { date: dateOf(start, timeZone), minute: String(minutesOf(start, timeZone)), memberId: staffId };
    navigation.popTo("Home", { screen: "Schedule", params: place });
  }

  return (
    <>
      {chosen && (
        <BookFoundTime time={chosen} initialClientId={client?.id} onBack={() => setChosen(null)} onSaved={showSaved} />
      )}
      <View style={chosen ? styles.hidden : styles.fill}>
        <Page wide title="Find a time">
          <View style={[styles.stack, isWide && styles.beside]}>
            <View style={[styles.stack, isWide && styles.wish]}>
              <Notice
                icon="person-outline"
                message={bounds.filter(Boolean).join(", ")}
                action={wish.to && "Any date"}
                onPress={wish.to && (() => setWish({ ...wish, from: undefined, to: undefined }))}
              />
              <WishCard wish={wish} onChange={(name, value) => setWish({ ...wish, [name]: value })} />
            </View>
            <View style={[styles.stack, isWide && styles.fill]}>
              {wish.serviceIds.length ? (
                <FoundTimes
                  wish={wish}
                  onPick={setChosen}
                  onWait={params.waiting ? null : () => navigation.navigate("WaitlistEntry", paramsOf(wish))}
                />
              ) : (
                <EmptyState
                  icon="search-outline"
                  title="Choose a service"
                  message="Choose several to find them back to back, in that order."
                />
              )}
            </View>
          </View>
        </Page>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Kept, so that going back finds the results as they were left.
  hidden: { display: "none" },
  stack: { gap: space.between },
  beside: { flexDirection: "row", alignItems: "flex-start" },
  wish: { width: 356 },
});
