import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import EmptyState from "../../components/EmptyState.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import ProgressBar from "../../components/ProgressBar.js";
import Text from "../../components/Text.js";
import { useAction } from "../../hooks/useAction.js";
import { useServerQuery } from "../../hooks/useServerQuery.js";
import { confirm } from "../../store/confirm.js";
import { ASK_EVERY, takeImportBack } from "../../store/moving.js";
import Awaited from "../sales/Awaited.js";
import ToMoveNotice from "../schedule/ToMoveNotice.js";
import ImportCounts from "./ImportCounts.js";
import { outcomeOf } from "./importKinds.js";
import RowReasons from "./RowReasons.js";

const TAKE_BACK = {
  title: "Take this import back?",
  message:
    "What it added is removed, and no client is told. Anything edited or used since stays, and so do the gaps that it filled.",
  confirmLabel: "Take it back",
  danger: true,
};

const whileRunning = ({ state }) => state.data?.state === "running" && ASK_EVERY;

function Progress({ report: { done, total } }) {
  return (
    <Card title={total ? `${done} of ${total} rows` : "Reading the file"}>
      <ProgressBar label="Importing" percent={total && Math.floor((100 * done) / total)} />
      <Text variant="caption">You can leave this screen and keep working. The import goes on.</Text>
    </Card>
  );
}

function lookOf({ takenBack, error }) {
  if (takenBack)
    return {
      icon: "arrow-undo-outline",
      message: takenBack.kept ? "What is kept has been edited or used since." : null,
    };
  return error
    ? { icon: "alert-circle-outline", tone: "warning", message: error.message }
    : { icon: "checkmark", tone: "success" };
}

export default function ImportReportScreen({ route, navigation }) {
  const { id = "none" } = route.params ?? {};
  const { data: report, error, retry } = useServerQuery(`/imports/${id}`, {}, { refetchInterval: whileRunning });
  const [takeBack, takingBack] = useAction(async () => {
    if (!(await confirm(TAKE_BACK))) return;
    await takeImportBack(id);
    retry();
  });

  if (!report || report.state === "running") {
    return (
      <Page title="Import" subtitle={report?.name}>
        {report ? <Progress report={report} /> : <Awaited title="This can't be shown" error={error} retry={retry} />}
        {report && <Notice tone="warning" message={error} />}
      </Page>
    );
  }
  return (
    <Page title="Import" subtitle={report.name} footer={<Button title="Done" onPress={navigation.goBack} />}>
      <EmptyState title={outcomeOf(report)} {...lookOf(report)} />
      {report.kind === "appointments" && <ToMoveNotice />}
      {report.done > 0 && <ImportCounts report={report} />}
      <RowReasons title="Skipped rows" reasons={report.skipped} />
      <RowReasons title="Worth a look" reasons={report.warnings} />
      {report.added > 0 && report.takenBack?.kept !== 0 && (
        <Button variant="dangerPlain" title="Take this import back" busy={takingBack} onPress={takeBack} />
      )}
    </Page>
  );
}
