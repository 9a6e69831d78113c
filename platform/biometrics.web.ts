import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import type { Biometrics } from '@/lib/capabilities';

const ES256 = -7;
const RS256 = -257;

function generateBytes(): Uint8Array<ArrayBuffer> {
  return crypto.getRandomValues(new Uint8Array(32));
}

/** WebAuthn's platform authenticator. The browser rejects unless it has verified the user. */
export const biometrics: Biometrics = {
  isAvailable: async () =>
    'PublicKeyCredential' in window && PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable(),
  async enroll(accountName) {
    const publicKey: PublicKeyCredentialCreationOptions = {
      challenge: generateBytes(),
      rp: { name: 'Bitiki' },
      user: { id: generateBytes(), name: accountName, displayName: accountName },
      pubKeyCredParams: [ES256, RS256].map((alg) => ({ type: 'public-key', alg })),
      authenticatorSelection: { authenticatorAttachment: 'platform', userVerification: 'required' },
    };
    const credential = await navigator.credentials.create({ publicKey }).catch(() => null);
    return credential instanceof PublicKeyCredential ? bytesToHex(new Uint8Array(credential.rawId)) : null;
  },
  async authenticate(credential) {
    const publicKey: PublicKeyCredentialRequestOptions = {
      challenge: generateBytes(),
      allowCredentials: [
        { type: 'public-key', id: new Uint8Array(hexToBytes(credential)), transports: ['internal'] },
      ],
      userVerification: 'required',
    };
    return (await navigator.credentials.get({ publicKey }).catch(() => null)) !== null;
  },
};
