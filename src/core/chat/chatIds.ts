// This module holds no script, so the Library can name the next chat without loading any.

export const CHAT_TOPICS = ['skills', 'food', 'travel', 'home', 'work', 'friends'] as const;
export type ChatTopic = (typeof CHAT_TOPICS)[number];

/** A chat's id appears in stored sessions, so it must never change. */
export const CHAT_IDS_BY_TOPIC = {
  skills: ['dinner', 'change-of-plan', 'good-morning', 'small-favours', 'night-market'],
  food: [
    'ordering-drinks',
    'breakfast-shop',
    'office-lunch',
    'booking-a-table',
    'food-delivery',
    'fruit-stall',
  ],
  travel: ['running-late', 'finding-the-exit', 'taking-a-taxi', 'trip-to-tainan', 'lost-wallet'],
  home: ['the-landlord', 'paying-the-rent', 'rubbish-truck', 'a-parcel', 'typhoon-day'],
  work: ['calling-in-sick', 'at-the-clinic', 'moving-a-lesson', 'a-haircut'],
  friends: ['a-new-friend', 'a-birthday', 'weekend-hike', 'new-year'],
} as const;

export type ChatId<Topic extends ChatTopic = ChatTopic> = (typeof CHAT_IDS_BY_TOPIC)[Topic][number];

/** Every chat, in teaching order. */
export const CHAT_IDS: readonly ChatId[] = CHAT_TOPICS.flatMap((topic) => CHAT_IDS_BY_TOPIC[topic]);

/** What each of the first chats teaches about an input method. */
export type ChatSkill = 'picking' | 'backspace' | 'noTones' | 'initials' | 'punctuation';

export const SKILLS_BY_CHAT_ID: Readonly<Partial<Record<ChatId, ChatSkill>>> = {
  dinner: 'picking',
  'change-of-plan': 'backspace',
  'good-morning': 'noTones',
  'small-favours': 'initials',
  'night-market': 'punctuation',
};
