import { clsx } from 'clsx';
import { router, type Href } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  View,
  type RefreshControlProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ArrowLeftIcon } from '@/lib/theme/icons';
import { usePalette } from '@/lib/theme/use-palette';
import { Button } from './Button';
import { TAB_BAR_CLEARANCE } from './TabBar';
import { Text } from './Text';

const COLUMNS = { narrow: 'max-w-[440px]', regular: 'max-w-[760px]', wide: 'max-w-[1180px]' };

export interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** Shows a back button. This is where it leads when the screen was opened by its address. */
  back?: Href;
  /** Sits at the right of the title. */
  action?: ReactNode;
}

export function Header({ title, subtitle, back, action }: HeaderProps): ReactElement | null {
  if (!title) return null;
  return (
    <View className="min-h-12 flex-row items-center gap-3 pb-1">
      {back && (
        <Button
          kind="outline"
          iconOnly
          icon={ArrowLeftIcon}
          label="Back"
          className="self-start"
          onPress={() => (router.canGoBack() ? router.back() : router.replace(back))}
        />
      )}
      <View className="flex-1">
        <Text variant="title" level={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="quiet">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {action}
    </View>
  );
}

export function column(width: keyof typeof COLUMNS = 'regular'): string {
  return clsx('w-full self-center px-4', COLUMNS[width]);
}

/** The page under a screen, clear of the status bar and the keyboard. The banner stays put while it scrolls. */
export function Page({ banner, children }: { banner?: ReactNode; children: ReactNode }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      role="main"
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {banner}
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

interface Scrolling {
  keyboardShouldPersistTaps: 'handled';
  contentContainerStyle: object;
  refreshControl: ReactElement<RefreshControlProps> | undefined;
}

/** Props for a screen's scroll view: room for the tab bar and the home bar, and pull to refresh. */
export function useScrolling(onRefresh?: () => Promise<unknown>): Scrolling {
  const { bottom } = useSafeAreaInsets();
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const palette = usePalette();
  const [refreshing, setRefreshing] = useState(false);
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      flexGrow: 1,
      paddingTop: 16,
      paddingBottom: bottom + (inTabs ? TAB_BAR_CLEARANCE : 24),
    },
    refreshControl: onRefresh && (
      <RefreshControl
        colors={[palette.accent]}
        progressBackgroundColor={palette.card}
        refreshing={refreshing}
        onRefresh={() => {
          setRefreshing(true);
          void onRefresh().finally(() => setRefreshing(false));
        }}
      />
    ),
  };
}

export interface ScreenProps extends HeaderProps {
  width?: keyof typeof COLUMNS;
  /** Puts short content in the middle of the window. */
  centred?: boolean;
  banner?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function Screen({
  width,
  centred,
  banner,
  onRefresh,
  children,
  ...header
}: ScreenProps): ReactElement {
  return (
    <Page banner={banner}>
      <ScrollView {...useScrolling(onRefresh)}>
        <View className={clsx(column(width), 'grow gap-3', centred && 'justify-center')}>
          <Header {...header} />
          {children}
        </View>
      </ScrollView>
    </Page>
  );
}
