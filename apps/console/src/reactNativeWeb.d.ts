import 'react-native';

/** Props that react-native-web supports and React Native does not declare. */
declare module 'react-native' {
  interface ViewProps {
    dir?: 'ltr' | 'rtl';
  }
  interface TextProps {
    'aria-level'?: number;
  }
}
