import HomeLayout from '../../components/ui/HomeLayout';
import useCurrentUser from '../../hooks/useCurrentUser';

export default function TeacherHomeScreen({ navigation }) {
  const user = useCurrentUser().data;
  const shortcuts = [
    ['person-add-outline', 'Invite'],
    ['call-outline', 'StartLiveLesson'],
    ['library-outline', 'Library'],
    ['chatbubbles-outline', 'ThreadList'],
  ].map(([icon, label]) => ({ icon, label, onPress: () => navigation.navigate(label) }));
  return <HomeLayout greeting={user?.name} shortcuts={shortcuts} items={[]} />;
}
