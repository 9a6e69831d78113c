import { CODE_LIFETIME_MINUTES, INVITATION_LIFETIME_DAYS } from '@/domain/account/protocol';
import type { Language } from '@/domain/language';

/** An SMS carries only `text`, so each text is short and stays within the GSM alphabet. */
export type MessageContent = { subject: string; text: string };

export function composeCodeMessage(code: string, language: Language): MessageContent {
  return {
    fr: {
      subject: `Votre code Bitiki : ${code}`,
      text: `Votre code Bitiki est ${code}. Il est valable ${CODE_LIFETIME_MINUTES} minutes. Ne le donnez à personne.`,
    },
    en: {
      subject: `Your Bitiki code: ${code}`,
      text: `Your Bitiki code is ${code}. It is valid for ${CODE_LIFETIME_MINUTES} minutes. Do not give it to anyone.`,
    },
  }[language];
}

export function composeExistingAccountMessage(language: Language): MessageContent {
  return {
    fr: {
      subject: 'Vous avez déjà un compte Bitiki',
      text: 'Vous avez déjà un compte Bitiki. Revenez en arrière et connectez-vous avec votre mot de passe.',
    },
    en: {
      subject: 'You already have a Bitiki account',
      text: 'You already have a Bitiki account. Go back and sign in with your password.',
    },
  }[language];
}

export function composeInvitationMessage(
  storeName: string,
  code: string,
  language: Language,
): MessageContent {
  return {
    fr: {
      subject: 'Votre invitation Bitiki',
      text:
        `${storeName} vous invite sur Bitiki. Ouvrez l'application, touchez "J'ai une invitation" ` +
        `et entrez ${code} sous ${INVITATION_LIFETIME_DAYS} jours.`,
    },
    en: {
      subject: 'Your Bitiki invitation',
      text:
        `${storeName} invites you to Bitiki. Open the app, tap "I have an invitation" ` +
        `and enter ${code} within ${INVITATION_LIFETIME_DAYS} days.`,
    },
  }[language];
}
