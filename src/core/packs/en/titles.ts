export const TOPIC_TITLES = {
  basics: 'The commonest words',
  messages: 'Chatting on LINE',
  numbers: 'Numbers, times and prices',
  food: 'Food and drinks',
  transport: 'Getting around',
  home: 'Renting and home',
  health: 'At the clinic',
  school: 'School',
  work: 'Work',
  'more-basics': 'More common words',
  people: 'People and feelings',
  errands: 'Shops and errands',
  leisure: 'Free time and the outdoors',
  'sound-pairs': 'Sounds that are easy to mix up',
};

export const PACK_TITLES = {
  pronouns: 'You, me, this and that',
  'first-verbs': 'First verbs',
  questions: 'Asking questions',
  'small-words': 'Small words that do a lot',
  describing: 'Big and small',
  linking: 'Joining ideas',

  'quick-replies': 'Quick replies',
  reactions: 'Reactions and little sounds',
  'making-plans': 'Making plans',
  phones: 'Phones and messages',

  counting: 'Counting',
  clock: 'Telling the time',
  week: 'Days of the week',
  calendar: 'Months and years',
  prices: 'Prices and paying',

  restaurant: 'At a restaurant',
  drinks: 'At the tea shop',
  'street-food': 'Breakfast and street food',
  ingredients: 'Meat and vegetables',
  fruit: 'Fruit and sweets',
  cooking: 'Tastes and cooking',

  'trains-and-buses': 'Trains and buses',
  directions: 'Asking the way',
  positions: 'Where things are',
  'on-the-road': 'Scooters, cars and taxis',
  travel: 'Going on a trip',

  renting: 'Finding a room',
  rooms: 'Rooms and furniture',
  chores: 'Chores and repairs',
  routine: 'From morning to night',

  body: 'The body',
  symptoms: 'Feeling ill',
  doctor: 'Seeing a doctor',

  campus: 'On campus',
  classroom: 'In class',
  languages: 'Learning a language',

  office: 'At the office',
  jobs: 'Jobs and job hunting',
  'getting-things-done': 'Getting things done',

  actions: 'Everyday actions',
  'measure-words': 'Counting things',
  grammar: 'Building longer sentences',
  opinions: 'Saying what you think',

  family: 'Family',
  'meeting-people': 'Meeting people',
  countries: 'Where are you from?',
  feelings: 'Feelings',

  shops: 'Going shopping',
  clothes: 'Clothes',
  colours: 'Colours and shapes',
  paperwork: 'Post, bank and paperwork',

  weather: 'Weather and seasons',
  hobbies: 'Hobbies',
  sports: 'Sport and exercise',
  nature: 'Nature and animals',
  festivals: 'Festivals and celebrations',

  'en-eng': 'ㄣ or ㄥ',
  'an-ang': 'ㄢ or ㄤ',
  'zh-z': 'ㄓ ㄔ ㄕ or ㄗ ㄘ ㄙ',
  'n-l-r': 'ㄋ, ㄌ or ㄖ; ㄈ or ㄏ',
  'i-u-yu': 'ㄧ, ㄨ or ㄩ',
  tones: 'Same sounds, different tones',
};
