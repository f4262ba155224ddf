import { deleteDeviceTokens } from '../../notifications/deviceTokens.js';

/** The last step for every role. The document goes last, because an app that sees it gone erases its profile. */
export async function deleteUser(context, userId) {
  const { auth, db } = context;
  await deleteDeviceTokens(context, userId);
  // Unlike deleteUser, deleteUsers succeeds when an interrupted run has deleted the user already.
  const { errors } = await auth.deleteUsers([userId]);
  if (errors.length > 0) throw errors[0].error;
  await db.doc(`users/${userId}`).delete();
}
