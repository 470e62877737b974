import './src/device/phone/hermes';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { phoneDevice } from './src/device/phone';
import config from './torchside.config.json';

function Torchside() {
  return <App settings={config} device={phoneDevice} />;
}

AppRegistry.registerComponent(name, () => Torchside);
