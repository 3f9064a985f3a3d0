import { createDrawerNavigator, getDrawerStatusFromState } from '@react-navigation/drawer';
import { AccountPrompt } from '../components/account/AccountPrompt';
import { DeferredContent } from '../components/common/DeferredContent';
import { DrawerPanel } from '../components/shell/DrawerPanel';
import { RADII } from '../constants/theme';
import { useReminderTaps } from '../hooks/useReminderTaps';
import { TabNavigator } from './TabNavigator';

const Drawer = createDrawerNavigator();

const DRAWER_OPTIONS = {
  headerShown: false,
  drawerType: 'front',
  drawerStyle: { width: 288, borderTopRightRadius: RADII.sheet, borderBottomRightRadius: RADII.sheet },
};

export function DrawerNavigator() {
  useReminderTaps();

  return (
    <>
      <Drawer.Navigator
        screenOptions={DRAWER_OPTIONS}
        drawerContent={({ navigation, state }) => (
          <DeferredContent>
            <DrawerPanel navigation={navigation} isOpen={getDrawerStatusFromState(state) === 'open'} />
          </DeferredContent>
        )}
      >
        <Drawer.Screen name="Tabs" component={TabNavigator} />
      </Drawer.Navigator>
      <AccountPrompt />
    </>
  );
}
