import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useProfile } from '../hooks/useStoreValue';
import { OnboardingFlowScreen } from '../screens/OnboardingFlowScreen';
import { DrawerNavigator } from './DrawerNavigator';
import { STACK_ROUTES } from './routes';

const Stack = createNativeStackNavigator();

export function AppNavigator() {
  const isOnboarded = useProfile((profile) => profile.isOnboarded);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isOnboarded ? (
        <>
          <Stack.Screen name="Main" getComponent={() => DrawerNavigator} />
          {STACK_ROUTES.map(({ name, getComponent, options }) => (
            <Stack.Screen key={name} name={name} getComponent={getComponent} options={options} />
          ))}
        </>
      ) : (
        <Stack.Screen name="Onboarding" getComponent={() => OnboardingFlowScreen} />
      )}
    </Stack.Navigator>
  );
}
