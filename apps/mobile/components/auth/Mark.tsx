import type { ReactElement } from 'react';
import { Image } from 'react-native';
import mark from '@/assets/favicon.png';

export function Mark(): ReactElement {
  return <Image aria-hidden source={mark} style={{ width: 64, height: 64 }} />;
}
