import { createNonce, type RequestIdentity } from "@/lib/accounts/identity";

/** Signs in at once, with the unsigned token that `server/dev/fake_identity.py` accepts. */
export const requestFakeIdentity: RequestIdentity = async ({ provider }) => {
  const { nonce, nonceHash } = await createNonce();
  const claims = {
    sub: "development",
    nonce: nonceHash,
    name: "Noor Haddad",
    email: `${provider}@glowbug.example`,
    email_verified: true,
  };
  return { identityToken: JSON.stringify(claims), nonce };
};
