import { ScreenFrame } from '../../components';
import Clock from './Clock';

export default function HomeScreen() {
  return (
    <ScreenFrame body="cued" maxWidth={Infinity}>
      <Clock />
    </ScreenFrame>
  );
}
