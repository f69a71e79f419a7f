// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createPhoneServices } from './src/platform/createPhoneServices';

const services = createPhoneServices();

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
