import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState } from "react";

import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import ChipChoice from "../../components/ChipChoice.js";
import ListRow from "../../components/ListRow.js";
import Notice from "../../components/Notice.js";
import Page from "../../components/Page.js";
import RowGroup from "../../components/RowGroup.js";
import SelectField from "../../components/SelectField.js";
import Spinner from "../../components/Spinner.js";
import { messageOf, useAction } from "../../hooks/useAction.js";
import { useBackButton } from "../../hooks/useBackButton.js";
import { previewImport, startImport } from "../../store/moving.js";
import { serverAnswers } from "../../store/serverAnswers.js";
import ColumnMatches from "./ColumnMatches.js";
import ImportCounts from "./ImportCounts.js";
import { countOfKind, IMPORT_KINDS } from "./importKinds.js";
import NameMatches from "./NameMatches.js";
import RowReasons from "./RowReasons.js";

const DATE_ORDERS = [
  { value: "dayFirst", title: "Day first: 31/12" },
  { value: "monthFirst", title: "Month first: 12/31" },
];
const QUESTIONS = ["date_order", "column_missing"];

/** What importing a file would do, worked out again after each correction. */
export default function FileReview({ file, onKind, onLeave, onStarted }) {
  const [choices, setChoices] = useState({});
  const choose = (more) => setChoices({ ...choices, ...more });
  const {
    data: report,
    error,
    isFetching,
    refetch,
  } = useQuery(
    {
      queryKey: ["preview", file.id, file.kind, choices],
      queryFn: ({ signal }) => previewImport(file, choices, signal),
      placeholderData: keepPreviousData,
      refetchOnWindowFocus: false,
    },
    serverAnswers,
  );
  const [start, starting] = useAction(async () => onStarted(await startImport(file, choices)));
  useBackButton(onLeave);

  const fault = report?.error;
  function nextStep() {
    if (isFetching) return { title: "Checking the file", disabled: true, busy: Boolean(report) };
    if (error) return { title: "Try again", onPress: () => refetch() };
    const [count, likelier] = [report.added + report.updated, fault?.details?.kind];
    if (likelier)
      return { title: `Read it as ${IMPORT_KINDS[likelier].title.toLowerCase()}`, onPress: () => onKind(likelier) };
    if (fault || !count) return { title: "Choose another file", variant: "secondary", onPress: onLeave };
    return { title: `Import ${countOfKind(count, file.kind)}`, busy: starting, onPress: start };
  }

  return (
    <Page title="Check the file" subtitle={file.name} onBack={onLeave} footer={<Button {...nextStep()} />}>
      {error && <Notice tone="danger" message={messageOf(error)} />}
      {!report && !error && <Spinner size="large" />}
      {report && (
        <>
          <Notice tone={QUESTIONS.includes(fault?.code) ? "warning" : "danger"} message={fault?.message} />
          {(fault?.code === "date_order" || choices.dateOrder) && (
            <Card title="How are dates written?">
              <ChipChoice
                label="Dates"
                options={DATE_ORDERS}
                value={choices.dateOrder}
                onChange={(dateOrder) => choose({ dateOrder })}
              />
            </Card>
          )}
          {report.sheets && (
            <Card>
              <SelectField
                label="Sheet"
                options={report.sheets.map((title) => ({ title, value: title }))}
                value={choices.sheet ?? report.sheet}
                onChange={(sheet) => setChoices({ sheet })}
              />
            </Card>
          )}
          {!fault && <ImportCounts report={report} />}
          <NameMatches report={report} choices={choices} onChoose={choose} />
          <RowGroup title="How they will look">
            {report.samples?.map(({ title, lines }, at) => (
              <ListRow key={at} title={title} subtitle={lines.join("\n")} />
            ))}
          </RowGroup>
          <RowReasons title="Rows that will be skipped" reasons={report.skipped} />
          {report.columns && (
            <ColumnMatches report={report} chosen={choices.columns} onChange={(columns) => choose({ columns })} />
          )}
          <RowReasons title="Worth a look" reasons={report.warnings} />
        </>
      )}
    </Page>
  );
}
