import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { ListRow } from '..';
import IconBox from '../IconBox';

function renderRow(width, fontScale) {
  Dimensions.set({ window: { width, height: 844, scale: 2, fontScale } });
  render(<ListRow icon="flame-outline" title="Gas safety check" value="£75.00" />);
}

test.each([
  [320, 1, 1],
  [390, 1.3, 1],
  [320, 1.3, 0],
  [430, 2, 0],
])('a row at width %d and font scale %d has %d icons', (width, fontScale, expectedCount) => {
  renderRow(width, fontScale);

  expect(screen.UNSAFE_queryAllByType(IconBox)).toHaveLength(expectedCount);
});

test('a row keeps its value at 200% text size', () => {
  renderRow(320, 2);

  expect(screen.getByText('£75.00')).toBeOnTheScreen();
});
