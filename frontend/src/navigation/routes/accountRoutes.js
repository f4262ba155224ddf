import { ROLES } from '@etudio/domain';
import ChildSettingsScreen from '../../screens/parent/ChildSettingsScreen';
import HandoverScreen from '../../screens/parent/HandoverScreen';
import ParentPinScreen from '../../screens/parent/ParentPinScreen';
import AcceptInviteScreen from '../../screens/public/AcceptInviteScreen';
import ResetPasswordScreen from '../../screens/public/ResetPasswordScreen';
import UnlockProfileScreen from '../../screens/public/UnlockProfileScreen';
import AccountScreen from '../../screens/shared/AccountScreen';
import InviteScreen from '../../screens/teacher/InviteScreen';

const EVERYONE = ['guest', ...ROLES];

export default [
  { name: 'AcceptInvite', component: AcceptInviteScreen, roles: EVERYONE, getId: ({ params }) => params?.code },
  { name: 'ResetPassword', component: ResetPasswordScreen, roles: EVERYONE },
  { name: 'UnlockProfile', component: UnlockProfileScreen, roles: EVERYONE, getId: ({ params }) => params.userId },
  { name: 'Account', component: AccountScreen, roles: ROLES },
  { name: 'Invite', component: InviteScreen, roles: ['teacher'] },
  { name: 'ChildSettings', component: ChildSettingsScreen, roles: ['parent'] },
  { name: 'Handover', component: HandoverScreen, roles: ['parent'] },
  { name: 'ParentPin', component: ParentPinScreen, roles: ['parent'] },
];
