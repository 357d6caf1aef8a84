import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import PropertyListScreen from '../../frontend/screens/properties/PropertyListScreen';
import { createTestAdapters } from '../support/createTestAdapters';
import { createPage, getRequestedRoutes, getRequests } from '../support/mockApi';
import { renderScreen } from '../support/render';

const mockOnRender = jest.fn();

jest.mock('../../frontend/components/properties/PropertyCard', () => {
  const { Profiler } = require('react');
  const PropertyCard = jest.requireActual('../../frontend/components/properties/PropertyCard').default;
  return function ProfiledCard(props) {
    return (
      <Profiler id={props.property.id} onRender={mockOnRender}>
        <PropertyCard {...props} />
      </Profiler>
    );
  };
});

// Two viewports of the 60-point rows that `tests/support/setup.js` measures.
const MAX_MOUNTED_ROW_COUNT = 30;

function createProperties(rowCount, overrides) {
  return Array.from({ length: rowCount }, (_, index) => ({
    id: `property-${index}`,
    status: 'archived',
    address1: `${index} Albion Terrace`,
    town: 'Leeds',
    postcode: 'LS6 2AB',
    type: 'flat',
    bedrooms: 2,
    tenantNames: [],
    ...overrides?.(index),
  }));
}

async function renderList(properties, { api, adapters } = {}) {
  await renderScreen(PropertyListScreen, {
    api: { 'GET /properties': createPage(properties), ...api },
    adapters,
  });
  await screen.findByText('0 Albion Terrace');
}

/** Render one row with a cover photo, on a phone that has the files in `storedIds`. */
async function renderCover(storedIds) {
  const localFiles = {
    ...createTestAdapters().localFiles,
    hasFile: async ({ id }) => storedIds.has(id),
    writeFile: async ({ id }) => storedIds.add(id),
  };
  await renderList(
    createProperties(1, () => ({ coverFileId: 'cover-1' })),
    {
      api: { 'GET /files/cover-1': new ArrayBuffer(4) },
      adapters: { localFiles },
    },
  );
  await waitFor(() => expect(screen.UNSAFE_getByType(Image).props.source.uri).toMatch(/^file:/));
}

beforeEach(() => mockOnRender.mockClear());

test('a list of 10,000 rows mounts only those near the viewport', async () => {
  await renderList(createProperties(10_000));

  const mountCount = mockOnRender.mock.calls.filter(([, phase]) => phase === 'mount').length;
  expect(mountCount).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});

test('a keystroke in the search box renders no row', async () => {
  await renderList(createProperties(50));
  mockOnRender.mockClear();

  fireEvent.changeText(screen.getByLabelText('Search properties'), 'A');

  expect(mockOnRender).not.toHaveBeenCalled();
});

test('a row downloads its photo as a thumbnail', async () => {
  await renderCover(new Set());

  expect(getRequests('GET /files/cover-1').map(({ params }) => params)).toEqual([{ size: 'thumbnail' }]);
});

test('a thumbnail is not downloaded again after a restart', async () => {
  const storedIds = new Set();
  await renderCover(storedIds);
  screen.unmount();

  await renderCover(storedIds);

  expect(getRequestedRoutes().filter((route) => route.startsWith('GET /files'))).toHaveLength(1);
});
