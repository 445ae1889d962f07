import { clsx } from 'clsx';
import { useIsFocused } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Icon } from '@/lib/theme/icons';
import { Glyph } from './Glyph';
import { Tap } from './Tap';
import { Text } from './Text';

/** How much room a screen leaves under its content for the bar. */
export const TAB_BAR_CLEARANCE = 104;
const ROOM_FOR_LABELS = 640;
const SHADOW = { boxShadow: '0 10px 28px rgba(0, 0, 0, 0.16)' };

export interface Tab {
  /** The route's file name. */
  name: string;
  label: string;
  icon: Icon;
}

function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: readonly Tab[] }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const currentName = state.routes[state.index]?.name;
  return (
    <View role="navigation" className="absolute self-center" style={{ bottom: insets.bottom + 16 }}>
      <View
        role="tablist"
        style={SHADOW}
        className="flex-row gap-1 rounded-full border border-line bg-card p-1.5"
      >
        {tabs.map(({ name, label, icon }) => {
          const current = name === currentName;
          const tone = current ? 'white' : 'quiet';
          return (
            <Tap
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={current}
              onPress={() => navigation.navigate(name)}
              className={clsx('flex-row items-center gap-2 rounded-full px-4', current && 'bg-brand-fill')}
            >
              <Glyph icon={icon} tone={tone} size={22} weight={current ? 'fill' : 'regular'} />
              {(width >= ROOM_FOR_LABELS * fontScale || (current && fontScale < 1.5)) && (
                <Text variant="label" tone={tone}>
                  {label}
                </Text>
              )}
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

/** A browser keeps the other tabs under the current one, where the keyboard would still reach them. */
function Scene({ children }: { children: ReactElement }): ReactElement {
  return <View className={clsx('flex-1', !useIsFocused() && 'web:invisible')}>{children}</View>;
}

/** The layout of a folder of tab routes. */
export function PillTabs({ tabs }: { tabs: readonly Tab[] }): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    >
      {tabs.map(({ name, label }) => (
        <Tabs.Screen key={name} name={name} options={{ title: label }} />
      ))}
    </Tabs>
  );
}
