import { Image } from 'react-native';

export function AppLogo({ size }) {
  return (
    <Image
      aria-hidden
      source={require('../../../assets/logo.png')}
      style={{ width: size, height: size, borderRadius: size * 0.24 }}
    />
  );
}
