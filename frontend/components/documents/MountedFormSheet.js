import { useState } from 'react';

import { FormSheet } from '../forms';

/** A FormSheet that opens when it is mounted, so that its form starts from current values. */
export default function MountedFormSheet(sheetProps) {
  const [isVisible, setIsVisible] = useState(true);
  return <FormSheet isVisible={isVisible} onClose={() => setIsVisible(false)} {...sheetProps} />;
}
