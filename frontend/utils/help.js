import { searchItems } from './search';

const SEARCH_OPTIONS = {
  keys: [{ name: 'question', weight: 2 }, 'answer'],
  threshold: 0.25,
  ignoreLocation: true,
};

/** Return the topics of `role`, each with the `{question, answer}` articles that match `search`. */
export function searchHelp(topics, role, search) {
  return topics
    .filter(({ roles }) => roles.includes(role))
    .map(({ title, articles }) => {
      const entries = Object.entries(articles).map(([question, answer]) => ({ question, answer }));
      return { title, articles: searchItems(entries, search, SEARCH_OPTIONS) };
    })
    .filter(({ articles }) => articles.length > 0);
}
