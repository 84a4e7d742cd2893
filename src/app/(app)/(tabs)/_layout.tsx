import { Tabs } from 'expo-router/js-tabs';
import { Icon, type IconName } from '@/components/ui/Icon';
import { TabBar } from '@/layouts/TabBar';

const TABS: { name: string; title: string; icon: IconName; activeIcon: IconName }[] = [
  { name: 'index', title: 'Home', icon: 'home-outline', activeIcon: 'home' },
  { name: 'events', title: 'Events', icon: 'musical-notes-outline', activeIcon: 'musical-notes' },
  { name: 'calendar', title: 'Calendar', icon: 'calendar-outline', activeIcon: 'calendar' },
  { name: 'clients', title: 'Clients', icon: 'people-outline', activeIcon: 'people' },
  { name: 'inventory', title: 'Inventory', icon: 'cube-outline', activeIcon: 'cube' },
];

export default function TabsLayout() {
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, title, icon, activeIcon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused, size }) => (
              <Icon
                name={focused ? activeIcon : icon}
                size={size}
                color={focused ? 'info' : 'secondary'}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
