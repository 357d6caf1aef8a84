import { useState } from 'react';

import HelpArticleRow from '../../components/help/HelpArticleRow';
import { EmptyState, ListCard, RowGroup, Screen, SearchBox, Section } from '../../components/ui';
import { useAuth } from '../../contexts/AuthContext';
import { HELP_TOPICS } from '../../data/helpArticles';
import { searchHelp } from '../../utils/help';
import { getRoutingRole } from '../../utils/roles';

export default function HelpScreen({ navigation }) {
  const { user } = useAuth();
  const [search, setSearch] = useState('');
  const topics = searchHelp(HELP_TOPICS, getRoutingRole(user), search);

  return (
    <Screen title="Help">
      <SearchBox label="Search help" placeholder="Search help" value={search} onChangeText={setSearch} />
      {Boolean(user.role) && search === '' && (
        <ListCard
          icon="sparkles-outline"
          title="Take the tour"
          subtitle="Fanlight in three screens"
          onPress={() => navigation.navigate('Introduction')}
        />
      )}
      {topics.map(({ title, articles }) => (
        <Section key={title} title={title}>
          <RowGroup>
            {articles.map((article) => (
              <HelpArticleRow key={article.question} {...article} />
            ))}
          </RowGroup>
        </Section>
      ))}
      {topics.length === 0 && (
        <EmptyState
          illustration="search"
          title="Nothing matches"
          message="Try one word, such as “repair” or “invite”."
        />
      )}
    </Screen>
  );
}
