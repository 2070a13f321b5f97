import Button from "../../components/Button.js";
import Page from "../../components/Page.js";
import { phone } from "../../store/phone.js";

export default function MoreScreen() {
  return (
    <Page root title="More">
      <Button variant="secondary" title="Sign out" onPress={phone.signOut} />
    </Page>
  );
}
