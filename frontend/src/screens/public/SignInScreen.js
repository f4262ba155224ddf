import { useState } from 'react';
import { View } from 'react-native';
import { signInWithPassword } from '../../api/credentialService';
import TextField from '../../components/forms/TextField';
import ErrorBanner from '../../components/ui/ErrorBanner';
import PillButton from '../../components/ui/PillButton';
import useAdapters from '../../hooks/useAdapters';
import useAsyncAction from '../../hooks/useAsyncAction';
import useProfiles from '../../hooks/useProfiles';

export default function SignInScreen() {
  const { getClient } = useAdapters();
  const { openProfile } = useProfiles();
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const signIn = useAsyncAction(async () => openProfile(await signInWithPassword(getClient, { email, password })));
  return (
    <View>
      <TextField label="Email" value={email} onChange={setEmail} />
      <TextField label="Password" secret value={password} onChange={setPassword} />
      <ErrorBanner error={signIn.error} />
      <PillButton label="Sign in" onPress={signIn.run} />
    </View>
  );
}
