import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import App from './App';
import './services/reminders/backgroundTopUp';
import { followPhoneClockStyle } from './utils/phoneClockStyle';

followPhoneClockStyle();
registerRootComponent(App);
