import createNotifications from './createNotifications';

export default { notifications: createNotifications() };
