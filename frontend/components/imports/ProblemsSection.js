import { useState } from 'react';

import { useWorkbookSharing } from '../../hooks/useImports';
import { formatCount } from '../../utils/text';
import { AppText, Button, ListRow, RowGroup, Section } from '../ui';

const PAGE_SIZE = 20;

export default function ProblemsSection({ record }) {
  const { shareRejectedRows } = useWorkbookSharing();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { id, errors, errorCount, rejectedRowCount } = record;
  if (errorCount === 0) return null;
  const hasMore = visibleCount < errors.length;

  return (
    <Section
      title={rejectedRowCount ? `${formatCount(rejectedRowCount, 'row', 'rows')} to fix` : 'Columns to match'}
    >
      {rejectedRowCount > 0 && (
        <Button
          title="Share the rows to fix"
          icon="share-outline"
          variant="secondary"
          onPress={() => shareRejectedRows(id)}
        />
      )}
      <RowGroup>
        {errors.slice(0, visibleCount).map(({ rowNumber, column, value, explanation }, index) => (
          <ListRow
            key={index}
            icon="alert-circle-outline"
            tone="danger"
            title={`Row ${rowNumber} · ${column}`}
          >
            {Boolean(value) && <AppText tone="danger">“{value}”</AppText>}
            <AppText>{explanation}</AppText>
          </ListRow>
        ))}
      </RowGroup>
      {hasMore && (
        <Button title="Show more" variant="link" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
      {!hasMore && errorCount > errors.length && (
        <AppText align="center">The file of rows to fix names all {errorCount} problems.</AppText>
      )}
    </Section>
  );
}
