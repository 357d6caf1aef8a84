import Ionicons from '@expo/vector-icons/Ionicons';

import { colors, tones } from '../../styles/theme';

/** A decorative Ionicon. `color` is a key of `colors`; `tone`, of `tones`, overrides it. */
export default function Icon({ name, size = 20, color = 'textSecondary', tone }) {
  return <Ionicons aria-hidden name={name} size={size} color={tone ? tones[tone].color : colors[color]} />;
}
