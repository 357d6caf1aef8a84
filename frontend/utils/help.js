import Fuse from 'fuse.js';

const SEARCH_OPTIONS = {
  keys: [{ name: 'question', weight: 2 }, 'answer'],
  threshold: 0.25,
  ignoreLocation: true,
};

/** Return the topics of `role`, each with the `{question, answer}` articles that match `search`. */
export function searchHelp(topics, role, search) {
  const pattern = search.trim();
  return topics
    .filter(({ roles }) => roles.includes(role))
    .map(({ title, articles }) => {
      const entries = Object.entries(articles).map(([question, answer]) => ({ question, answer }));
      const matches = pattern
        ? new Fuse(entries, SEARCH_OPTIONS).search(pattern).map(({ item }) => item)
        : entries;
      return { title, articles: matches };
    })
    .filter(({ articles }) => articles.length > 0);
}
