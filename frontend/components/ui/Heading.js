import AppText from './AppText';
import Stack from './Stack';

/** The question or statement that opens a form or wizard step. */
export default function Heading({ title, message }) {
  return (
    <Stack gap="xs">
      <AppText variant="statistic" role="heading">
        {title}
      </AppText>
      {Boolean(message) && <AppText>{message}</AppText>}
    </Stack>
  );
}
