import { screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { Button, Screen, ScrollContent } from '..';
import { renderScreen } from '../../../../tests/support/render';

function ScreenWithFooter() {
  return <Screen title="Profile" footer={<Button title="Save" onPress={jest.fn()} />} />;
}

test.each([
  [568, 1, 0],
  [844, 1.5, 0],
  [568, 2, 2],
])(
  'at height %d and font scale %d, %d of the header and footer scroll',
  async (height, fontScale, expectedCount) => {
    Dimensions.set({ window: { width: 320, height, scale: 2, fontScale } });

    await renderScreen(ScreenWithFooter);

    expect(within(screen.UNSAFE_getByType(ScrollContent)).queryAllByText(/Profile|Save/)).toHaveLength(
      expectedCount,
    );
  },
);
