export const TOPIC_TITLES = {
  basics: 'The commonest words',
};

export const PACK_TITLES = {
  pronouns: 'You, me, this and that',
  'first-verbs': 'First verbs',
  questions: 'Asking questions',
};
