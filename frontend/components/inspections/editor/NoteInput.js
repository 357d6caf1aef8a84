import { StyleSheet } from 'react-native';

import { FieldFrame, TextBox } from '../../forms';
import { Chip, Row, Stack } from '../../ui';
import useAutosavedText from './useAutosavedText';

const MAX_NOTE_LENGTH = 4000;
const PHRASES_BY_KIND = {
  condition: [
    'Clean and tidy',
    'Fair wear and tear',
    'Scuffed',
    'Needs cleaning',
    'Mould present',
    'Leaking',
    'Not working',
  ],
  alarm: ['Tested with the button', 'Needs a battery', 'Past its replacement date', 'Missing'],
  meter: ['No access', 'Smart meter', 'No meter'],
  hazard: ['No defects seen', 'No access', 'Needs a specialist survey'],
};

export default function NoteInput({ item, saveItem }) {
  const inputProps = useAutosavedText(item.note, (note) => saveItem({ note }));

  function appendPhrase(phrase) {
    const note = inputProps.value.trim();
    const separator = note && (/[.!?]$/.test(note) ? ' ' : '. ');
    inputProps.onChangeText(`${note}${separator}${phrase}.`.slice(0, MAX_NOTE_LENGTH));
  }

  return (
    <Stack gap="xs">
      <FieldFrame label="Note">
        <TextBox
          {...inputProps}
          label={`Note on ${item.item}`}
          kind="multiline"
          maxLength={MAX_NOTE_LENGTH}
        />
      </FieldFrame>
      <Row wrap style={styles.phrases}>
        {PHRASES_BY_KIND[item.kind]?.map((phrase) => (
          <Chip key={phrase} role="button" label={phrase} onPress={() => appendPhrase(phrase)} />
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  phrases: { rowGap: 0 },
});
