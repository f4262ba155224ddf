import { ROLES } from '@etudio/domain';
import NotificationSettingsScreen from '../../screens/shared/NotificationSettingsScreen';

export default [{ name: 'NotificationSettings', component: NotificationSettingsScreen, roles: ROLES }];
