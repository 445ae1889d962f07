import { clsx } from 'clsx';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Icon } from '@/lib/theme/icons';
import type { Tone } from '@/lib/theme/palette';
import { IconTile } from './Glyph';
import { Rise } from './Rise';
import { Text } from './Text';
import { Themed } from './Themed';

/** A dialog's buttons can appear under the finger that opened it, and must not take its second tap. */
export const DOUBLE_TAP_MS = 500;

interface Props {
  title: string;
  subtitle?: string;
  icon: Icon;
  tone?: Tone;
  /** Escape and Android's back button. A tap outside does nothing, so it cannot lose what was typed. */
  onClose: () => void;
  /** Buttons, with the safe one first. */
  actions: ReactNode;
  children: ReactNode;
}

/** Open for as long as it is rendered. */
export function Dialog({ title, subtitle, icon, tone, onClose, actions, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Themed>
        <KeyboardAvoidingView behavior="padding" className="flex-1 bg-scrim">
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{
              flexGrow: 1,
              justifyContent: 'center',
              paddingTop: insets.top + 16,
              paddingBottom: insets.bottom + 16,
            }}
          >
            <Rise>
              <View className="w-full max-w-[492px] self-center px-4">
                <View className="gap-4 rounded-2xl border border-line bg-card p-5">
                  <View className="flex-row items-center gap-3">
                    <IconTile icon={icon} tone={tone} />
                    <View className="flex-1">
                      <Text variant="heading" level={2}>
                        {title}
                      </Text>
                      {subtitle ? (
                        <Text variant="small" tone="quiet">
                          {subtitle}
                        </Text>
                      ) : null}
                    </View>
                  </View>
                  {children}
                  <View className={clsx('flex-row flex-wrap gap-2', !settled && 'pointer-events-none')}>
                    {actions}
                  </View>
                </View>
              </View>
            </Rise>
          </ScrollView>
        </KeyboardAvoidingView>
      </Themed>
    </Modal>
  );
}
