import ChangeAccountStep from '../../components/accounts/acceptance/ChangeAccountStep';
import ChildSignInStep from '../../components/accounts/acceptance/ChildSignInStep';
import CodeStep from '../../components/accounts/acceptance/CodeStep';
import NewAccountStep from '../../components/accounts/acceptance/NewAccountStep';
import OwnAccountStep from '../../components/accounts/acceptance/OwnAccountStep';
import useCodeForm from '../../hooks/accounts/useCodeForm';
import useSession from '../../hooks/useSession';

export default function AcceptInviteScreen({ route }) {
  const isSignedOut = useSession().role === null;
  const { preview, ...codeForm } = useCodeForm(route.params?.code);

  if (!preview) return <CodeStep codeForm={codeForm} />;
  if (preview.kind === 'childSignIn') return <ChildSignInStep code={preview.code} studentName={preview.studentName} />;
  if (preview.account === 'caller') return <OwnAccountStep invite={preview} />;
  if (preview.account === 'none' && isSignedOut) return <NewAccountStep invite={preview} />;
  return <ChangeAccountStep invite={preview} />;
}
