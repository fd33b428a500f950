/** Returns the Auth user that matches `identifier`, a `{ uid }` or an `{ email }`, or null. */
export async function findAuthUser(auth, identifier) {
  const { users } = await auth.getUsers([identifier]);
  return users[0] ?? null;
}

/** Deletes the Auth user `uid`. A user that is already deleted is not an error. */
export async function deleteAuthUser(auth, uid) {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}
