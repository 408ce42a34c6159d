import {AppRegistry} from 'react-native';
import {App} from '@/app/App';
import {createDeviceServices} from '@/services/device/deviceServices';
import {name as appName} from './app.json';

const services = createDeviceServices();

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
