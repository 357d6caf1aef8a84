import QueryState, { hasVisibleData } from './QueryState';
import Screen from './Screen';

/** Renders `children(query.data)`, which returns a Screen; until then, a Screen with the query's state. */
export default function QueryScreen({ query, title, skeleton, children }) {
  if (hasVisibleData(query)) return children(query.data);

  return (
    <Screen title={title}>
      <QueryState query={query} skeleton={skeleton} />
    </Screen>
  );
}
