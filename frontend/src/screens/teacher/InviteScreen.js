import { formatCalendarDate, MIN_BIRTH_DATE } from '@etudio/domain';
import { parseISO, subYears } from 'date-fns';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import EmailField from '../../components/accounts/EmailField';
import NameField from '../../components/accounts/NameField';
import PendingInviteList from '../../components/accounts/PendingInviteList';
import SubscriptionGate from '../../components/billing/SubscriptionGate';
import DateField from '../../components/forms/DateField';
import DiscardGuard from '../../components/forms/DiscardGuard';
import FormField from '../../components/forms/FormField';
import InstrumentField from '../../components/forms/InstrumentField';
import SubmitScreenLayout from '../../components/forms/SubmitScreenLayout';
import NoticeBanner from '../../components/ui/NoticeBanner';
import Panel from '../../components/ui/Panel';
import useInviteForm from '../../hooks/accounts/useInviteForm';

const TYPICAL_AGE_YEARS = 10;

function DeliveryNotice({ invite: { email, delivery } }) {
  const { t } = useTranslation('accounts');
  if (delivery === 'failed') return <NoticeBanner tone="red" message={t('invite.undelivered', { email })} />;
  if (delivery === 'sending') return null;
  return <NoticeBanner tone="green" icon="checkmark-circle-outline" message={t('invite.sent', { email })} />;
}

export default function InviteScreen() {
  const { t } = useTranslation('accounts');
  const scrollRef = useRef(null);
  const { form, today, emailField, lastInvite, ...submission } = useInviteForm(() =>
    scrollRef.current?.scrollTo({ y: 0 }),
  );

  return (
    <SubscriptionGate title={t('invite.title')}>
      <SubmitScreenLayout
        title={t('invite.title')}
        submitLabel={t('invite.submit')}
        submitIcon="paper-plane-outline"
        submission={submission}
        scrollRef={scrollRef}
      >
        {lastInvite && <DeliveryNotice invite={lastInvite} />}
        <Panel>
          <NameField form={form} name="studentName" label={t('invite.name')} autoComplete="off" />
          <FormField
            form={form}
            name="birthDate"
            component={DateField}
            label={t('invite.birthDate')}
            initialDate={formatCalendarDate(subYears(parseISO(today), TYPICAL_AGE_YEARS))}
            minDate={MIN_BIRTH_DATE}
            maxDate={today}
          />
          <FormField form={form} name="instrument" component={InstrumentField} />
          <EmailField
            key={emailField}
            form={form}
            name={emailField}
            label={t(`invite.${emailField}`)}
            hint={t(`invite.${emailField}Hint`)}
            autoComplete="off"
            onSubmitEditing={submission.submit}
          />
        </Panel>
        <PendingInviteList />
        <DiscardGuard hasChanges={form.formState.isDirty} />
      </SubmitScreenLayout>
    </SubscriptionGate>
  );
}
