import createNotifications from '@etudio/frontend/src/adapters/notifications/createNotifications';
import { IS_BROWSER } from '../devHost';
import createFakeNotifications from './createFakeNotifications';

export default { notifications: IS_BROWSER ? createFakeNotifications() : createNotifications() };
