export const SAMPLE_OWNER = { displayName: 'Awa Diop', contact: 'awa@bitiki.test', password: 'boutique-awa' };
