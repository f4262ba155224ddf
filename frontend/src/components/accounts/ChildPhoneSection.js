import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChildSignOut } from '../../hooks/accounts/useChildAccess';
import { getFirstName } from '../../utils/names';
import ConfirmDialog from '../ui/ConfirmDialog';
import PanelGroup from '../ui/PanelGroup';
import SectionHeading from '../ui/SectionHeading';
import ActionRow from './ActionRow';
import ChildCodeSheet from './ChildCodeSheet';

export default function ChildPhoneSection({ link }) {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const signOut = useChildSignOut(link);
  const [isCodeOpen, setIsCodeOpen] = useState(false);
  const { studentId } = link;
  const name = getFirstName(link.studentName);
  return (
    <>
      <SectionHeading title={t('child.phones')} />
      <PanelGroup>
        <ActionRow
          icon="swap-horizontal"
          title={t('handover.title', { name })}
          subtitle={t('child.handoverHint')}
          onPress={() => navigation.navigate('Handover', { studentId })}
        />
        <ActionRow
          icon="phone-portrait-outline"
          title={t('child.getCode')}
          subtitle={t('child.getCodeHint', { name })}
          onPress={() => setIsCodeOpen(true)}
        />
        <ActionRow icon="log-out-outline" title={t('child.signOut', { name })} onPress={signOut.openDialog} />
      </PanelGroup>
      {isCodeOpen && <ChildCodeSheet studentId={studentId} name={name} onDismiss={() => setIsCodeOpen(false)} />}
      <ConfirmDialog
        title={t('child.signOut', { name })}
        message={t('child.signOutMessage', { name })}
        confirmLabel={t('child.confirmSignOut')}
        destructive
        {...signOut.dialogProps}
      />
    </>
  );
}
