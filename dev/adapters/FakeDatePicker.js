import { isMatch } from 'date-fns/isMatch';
import { useState } from 'react';

import { FieldFrame, TextBox } from '../../frontend/components/forms';
import { BottomSheet } from '../../frontend/components/modals';
import { Button } from '../../frontend/components/ui';
import { clampDate, formatDate, getToday } from '../../frontend/utils/dates';

/** Stands in for the system date picker with a typed "YYYY-MM-DD" date. */
export function FakeDatePicker({ isVisible, title, onClose, ...entryProps }) {
  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onClose}>
      <DateEntry {...entryProps} />
    </BottomSheet>
  );
}

function DateEntry({ value, minimumDate, maximumDate, onSelect }) {
  const [text, setText] = useState(clampDate(value || getToday(), minimumDate, maximumDate));
  const isDate = /^\d{4}-\d\d-\d\d$/.test(text) && isMatch(text, 'yyyy-MM-dd');
  const isSelectable = isDate && clampDate(text, minimumDate, maximumDate) === text;

  return (
    <>
      <FieldFrame
        label="Date (YYYY-MM-DD)"
        hint={isDate && formatDate(text)}
        error={isDate && !isSelectable && 'That date can’t be chosen here.'}
      >
        <TextBox label="Date (YYYY-MM-DD)" value={text} onChangeText={setText} isLast />
      </FieldFrame>
      <Button title="Done" isDisabled={!isSelectable} onPress={() => onSelect(text)} />
    </>
  );
}
