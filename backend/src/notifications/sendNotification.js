export async function sendNotification() {}
