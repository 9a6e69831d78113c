import { CODE_LIFETIME_MINUTES } from '@/domain/account/protocol';
import type { Language } from '@/domain/language';
import type { Mail } from '@/server/mail/mail-sender';

type MailContent = Omit<Mail, 'to'>;

export function composeCodeMail(code: string, language: Language): MailContent {
  return {
    fr: {
      subject: `Votre code Bitiki : ${code}`,
      text:
        `Votre code Bitiki est ${code}.\n\n` +
        `Il est valable ${CODE_LIFETIME_MINUTES} minutes. Ne le donnez à personne.`,
    },
    en: {
      subject: `Your Bitiki code: ${code}`,
      text:
        `Your Bitiki code is ${code}.\n\n` +
        `It is valid for ${CODE_LIFETIME_MINUTES} minutes. Do not give it to anyone.`,
    },
  }[language];
}

export function composeExistingAccountMail(language: Language): MailContent {
  return {
    fr: {
      subject: 'Vous avez déjà un compte Bitiki',
      text: 'Vous avez déjà un compte Bitiki. Revenez à l’écran de connexion et entrez votre mot de passe.',
    },
    en: {
      subject: 'You already have a Bitiki account',
      text: 'You already have a Bitiki account. Go back to the sign-in screen and enter your password.',
    },
  }[language];
}
