import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { phoneServices } from './src/services/device';

const Wayword = () => <App services={phoneServices} />;

AppRegistry.registerComponent(name, () => Wayword);
