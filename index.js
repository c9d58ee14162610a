import {AppRegistry} from 'react-native';
import {name} from './app.json';
import {App} from './src/App';
import {services} from './src/native/services';

const PhoneApp = () => <App services={services} />;

AppRegistry.registerComponent(name, () => PhoneApp);
