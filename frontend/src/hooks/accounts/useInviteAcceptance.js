import { createNewAccountFormSchema, createOwnAccountFormSchema, NEW_CHILD } from '@etudio/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { redeemChildCode } from '../../api/familyService';
import { acceptInviteWithNewAccount, acceptInviteWithOwnAccount } from '../../api/inviteService';
import { getDeviceTimeZone } from '../../utils/timeZone';
import useAsyncAction from '../useAsyncAction';
import useSession from '../useSession';
import useSubmittableForm from '../useSubmittableForm';
import useToast from '../useToast';
import useSignIn from './useSignIn';

export function useNewAccountForm({ code, role, studentName }) {
  const { client } = useSession();
  const { openWithToken } = useSignIn();
  const defaultValues = { name: role === 'student' ? studentName : '', password: '', hasConsent: false };

  return useSubmittableForm(createNewAccountFormSchema(role), defaultValues, async (values) => {
    const { customToken } = await acceptInviteWithNewAccount(client, {
      ...values,
      code,
      timeZone: getDeviceTimeZone(),
    });
    await openWithToken(customToken);
  });
}

export function useOwnAccountForm({ code, role, teacherName }, asksForChild) {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const { client } = useSession();
  const showToast = useToast();
  const defaultValues = { childId: asksForChild ? null : NEW_CHILD, hasConsent: false };

  return useSubmittableForm(createOwnAccountFormSchema(role), defaultValues, async (values) => {
    await acceptInviteWithOwnAccount(client, { ...values, code });
    showToast(t('accept.accepted', { teacherName }));
    navigation.popToTop();
  });
}

export function useChildSignIn(code) {
  const { client } = useSession();
  const { openWithToken } = useSignIn();

  return useAsyncAction(async () => {
    const { customToken } = await redeemChildCode(client, code);
    await openWithToken(customToken);
  });
}
