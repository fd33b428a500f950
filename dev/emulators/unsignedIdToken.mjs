/** Returns the provider ID token that the Auth emulator accepts as proof of a verified `email`. */
export function buildUnsignedIdToken(email) {
  return JSON.stringify({ sub: email, email, email_verified: true });
}
