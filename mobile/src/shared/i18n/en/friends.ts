export const friends = {
  title: 'Friends',
  profileHint: 'Add friends by code',
  friendCount_one: '{{count}} friend',
  friendCount_other: '{{count}} friends',
} as const;
