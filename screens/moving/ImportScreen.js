import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";

import ListRow from "../../components/ListRow.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import RowGroup from "../../components/RowGroup.js";
import Text from "../../components/Text.js";
import { formatDayAndTime } from "../../domain/time/format.js";
import { messageOf } from "../../hooks/useAction.js";
import { useBusiness } from "../../hooks/useBusiness.js";
import { useServerQuery } from "../../hooks/useServerQuery.js";
import { pickImportFile } from "../../store/moving.js";
import { phone } from "../../store/phone.js";
import { colors } from "../../theme/index.js";
import FileReview from "./FileReview.js";
import { IMPORT_KINDS, outcomeOf } from "./importKinds.js";

const whileAnyRuns = ({ state }) => state.data?.imports.some((one) => one.state === "running") && 1000;

function EarlierImports({ onOpen }) {
  const business = useBusiness();
  const { data } = useServerQuery("/imports", {}, { enabled: useIsFocused(), refetchInterval: whileAnyRuns });
  return (
    <RowGroup title="Earlier imports">
      {data?.imports.map((report) => (
        <ListRow
          key={report.id}
          title={outcomeOf(report)}
          subtitle={`${report.name || IMPORT_KINDS[report.kind].title}\n${formatDayAndTime(report.startedAt, business)}`}
          onPress={() => onOpen(report.id)}
        />
      ))}
    </RowGroup>
  );
}

export default function ImportScreen({ navigation }) {
  const [file, setFile] = useState(null);
  const [problem, setProblem] = useState(null);

  function pick(kind) {
    setProblem(null);
    pickImportFile().then(
      (picked) => picked && setFile({ ...picked, kind, id: phone.newId() }),
      (error) => setProblem(messageOf(error)),
    );
  }

  function open(id) {
    navigation.navigate("ImportReport", { id });
    setFile(null);
  }

  if (file) {
    return (
      <FileReview
        key={file.kind}
        file={file}
        onKind={(kind) => setFile({ ...file, kind })}
        onLeave={() => setFile(null)}
        onStarted={open}
      />
    );
  }
  return (
    <Page title="Import">
      <Text color={colors.secondary}>
        Choose a file from your old system, or a sheet of your own. You check it before anything is saved, and no client
        is told.
      </Text>
      <Notice tone="danger" message={problem} />
      <RowGroup title="What is in the file?">
        {Object.entries(IMPORT_KINDS).map(([kind, { noun, ...row }]) => (
          <ListRow key={kind} {...row} onPress={() => pick(kind)} />
        ))}
      </RowGroup>
      <EarlierImports onOpen={open} />
    </Page>
  );
}
