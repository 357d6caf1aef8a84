import { useState } from 'react';

import { ActionSheet, useDisclosure } from '../../components/modals';
import {
  Button,
  Heading,
  Icon,
  ListRow,
  OfflineNotice,
  QueryScreen,
  RowGroup,
  Screen,
  Section,
} from '../../components/ui';
import { useChooseColumn, useImport } from '../../hooks/useImports';
import { useRunAction } from '../../hooks/useRunAction';

const UNUSED_OPTION = { value: null, label: 'Not used' };

export default function ImportColumnsScreen({ navigation, route }) {
  const { importId } = route.params;
  const importQuery = useImport(importId);
  const chooseColumn = useChooseColumn();
  const runAction = useRunAction();
  const sheet = useDisclosure();
  const [selectedColumn, setSelectedColumn] = useState({});

  function selectColumn(column) {
    setSelectedColumn(column);
    sheet.open();
  }

  function buildAction({ value, label }) {
    return {
      title: label,
      trailing: value === selectedColumn.field && <Icon name="checkmark-circle" size={22} color="primary" />,
      onPress: () =>
        runAction(() =>
          chooseColumn.mutateAsync({ importId, columnIndex: selectedColumn.index, field: value }),
        ),
    };
  }

  function renderColumns({ columns, fieldOptions, status, fileName }) {
    const options = [UNUSED_OPTION, ...fieldOptions];
    const isBusy = chooseColumn.isPending || status === 'parsing';
    const groups = [
      { title: 'Not used', items: columns.filter((column) => !column.field) },
      { title: 'Matched', items: columns.filter((column) => column.field) },
    ];

    return (
      <Screen
        title="Columns"
        subtitle={fileName}
        onRefresh={importQuery.refetch}
        footer={
          <>
            <OfflineNotice action="change a column" />
            <Button
              title="Done"
              isBusy={isBusy}
              onPress={() => navigation.popTo('ImportDetail', { importId })}
            />
          </>
        }
      >
        <Heading title="What each column holds" message="Tap one of your columns to change how it’s read." />
        {groups
          .filter(({ items }) => items.length > 0)
          .map(({ title, items }) => (
            <Section key={title} title={title}>
              <RowGroup>
                {items.map((column) => (
                  <ListRow
                    key={column.index}
                    title={column.heading}
                    subtitle={column.example}
                    value={options.find(({ value }) => value === column.field).label}
                    isDisabled={isBusy || status !== 'ready'}
                    onPress={() => selectColumn(column)}
                  />
                ))}
              </RowGroup>
            </Section>
          ))}
        <ActionSheet
          {...sheet.sheetProps}
          title={selectedColumn.heading}
          subtitle="What does this column hold?"
          actions={options.map(buildAction)}
        />
      </Screen>
    );
  }

  return (
    <QueryScreen query={importQuery} title="Columns">
      {renderColumns}
    </QueryScreen>
  );
}
