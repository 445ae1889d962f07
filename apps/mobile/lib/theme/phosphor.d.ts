import 'react-native-svg';

// Phosphor's sources, which the icons are imported from, pass this prop.
declare module 'react-native-svg' {
  interface SvgProps {
    className?: string;
  }
}
