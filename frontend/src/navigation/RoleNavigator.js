import { createStackNavigator } from '@react-navigation/stack';
import { getRoutes } from './routes';

const Stack = createStackNavigator();

const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

/** The stack of one role, which holds only the screens that the role may open. */
export default function RoleNavigator({ role }) {
  return (
    <Stack.Navigator initialRouteName="Home" screenOptions={SCREEN_OPTIONS}>
      {getRoutes(role).map(({ name, component, options, getId }) => (
        <Stack.Screen key={name} name={name} component={component} options={options} getId={getId} />
      ))}
    </Stack.Navigator>
  );
}
