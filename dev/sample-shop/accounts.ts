export const SAMPLE_OWNER = {
  displayName: 'Awa Diop',
  contact: 'awa@bitiki.test',
  password: 'boutique-awa',
  preset: 'owner',
} as const;

export const SAMPLE_STAFF = [
  {
    displayName: 'Moussa Traoré',
    contact: 'moussa@bitiki.test',
    password: 'boutique-moussa',
    preset: 'manager',
  },
  { displayName: 'Binta Kane', contact: '+221770000099', password: 'boutique-binta', preset: 'cashier' },
] as const;
