import { DATA_SCREENS, FEATURE_SPEC_ROUTES } from '../../../e2e/support/screenCatalogue';
import { routes } from '../routes';
import { TABS_BY_ROLE } from '../tabs';

test('the screenshot catalogue lists every route and tab', () => {
  const registeredNames = [...routes, ...Object.values(TABS_BY_ROLE).flat()].map(({ name }) => name);
  const listedNames = [...DATA_SCREENS.map(({ route }) => route), ...FEATURE_SPEC_ROUTES];

  expect(new Set(listedNames)).toEqual(new Set(registeredNames));
});
