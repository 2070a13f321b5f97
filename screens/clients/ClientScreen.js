import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import IconButton from "../../components/IconButton.js";
import Page from "../../components/Page.js";
import PhotoGrid from "../../components/PhotoGrid.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import Tile from "../../components/Tile.js";
import { useMay } from "../../hooks/usePhoneState.js";
import { phone } from "../../store/phone.js";
import ClientCredit from "../checkout/deposit/ClientCredit.js";
import ClientFacts from "./Client/ClientFacts.js";
import ClientHeading from "./Client/ClientHeading.js";
import CustomPriceRows from "./Client/CustomPriceRows.js";
import DuplicateNotice from "./Client/DuplicateNotice.js";
import EraseClientButton from "./Client/EraseClientButton.js";
import RemoveClientButton from "./Client/RemoveClientButton.js";
import VisitHistory from "./Client/VisitHistory.js";
import WithdrawLinksButton from "./Client/WithdrawLinksButton.js";
import TypedContactNotice from "./TypedContactNotice.js";
import WithClient from "./WithClient.js";

function ClientPage({ client, navigation }) {
  const { id } = client;
  const movesData = useMay("moveData");
  const open = (screen) => () => navigation.navigate(screen, { clientId: id });
  const edit = () => navigation.navigate("ClientForm", { id });
  const addPhoto = (image) =>
    phone.dispatchAll([image, { type: "client.addPhoto", data: { id, imageId: image.data.id } }]);
  const removePhoto = (imageId) => phone.dispatch("client.removePhoto", { id, imageId });

  return (
    <Page title="Client" action={<IconButton icon="create-outline" label="Edit client" onPress={edit} />}>
      <ClientHeading client={client} />
      <Row even>
        <Tile filled icon="calendar-outline" title="Book" onPress={open("NewAppointment")} />
        <Tile icon="chatbubble-outline" title="Message" onPress={open("Thread")} />
        <Tile icon="cart-outline" title="New sale" onPress={open("Checkout")} />
      </Row>
      <DuplicateNotice clientId={id} />
      <TypedContactNotice clientId={id} />
      {client.notes ? (
        <Card title="Notes">
          <Text selectable>{client.notes}</Text>
        </Card>
      ) : null}
      <ClientFacts client={client} onEdit={edit} />
      <ClientCredit clientId={id} />
      <VisitHistory key={id} clientId={id} />
      <CustomPriceRows clientId={id} onOpenPrices={open("CustomPrices")} />
      <Card title="Photos">
        <PhotoGrid ids={client.photoIds} onAdd={addPhoto} onRemove={removePhoto} />
      </Card>
      {movesData && (
        <Button
          variant="plain"
          title="Merge with another client"
          onPress={() => navigation.navigate("MergeClients", { id })}
        />
      )}
      {(client.email || client.phone) && <WithdrawLinksButton clientId={id} />}
      <RemoveClientButton client={client} onRemoved={navigation.goBack} />
      {movesData && <EraseClientButton client={client} onErased={navigation.goBack} />}
    </Page>
  );
}

export default function ClientScreen({ route, navigation }) {
  return (
    <WithClient id={route.params?.id}>{(client) => <ClientPage client={client} navigation={navigation} />}</WithClient>
  );
}
