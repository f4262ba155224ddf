export async function startSmtpServer() {}
