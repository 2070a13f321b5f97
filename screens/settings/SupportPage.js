import Card from "../../components/Card.js";
import FormPage from "../../components/FormPage.js";
import Notice from "../../components/Notice.js";
import Text from "../../components/Text.js";
import { useMe } from "../../hooks/useBusiness.js";

export default function SupportPage({ title, intro, support: { form, reachesSupport }, children }) {
  const { email } = useMe();
  return (
    <FormPage title={title} form={form} submitLabel={reachesSupport ? "Send" : "Save"}>
      <Card>
        <Text>{intro}</Text>
        {children}
      </Card>
      <Notice
        message={
          reachesSupport
            ? `The answer will go to ${email}.`
            : "This server emails no support team, so this is only saved for whoever runs it."
        }
      />
    </FormPage>
  );
}
