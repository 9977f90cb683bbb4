import { View } from 'react-native';

export function FakeMapView() {
  return <View />;
}
