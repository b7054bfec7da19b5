import './global.css';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { ExternalOutput } from './src/components/output/external-output.component';
import { createServices } from './src/service/create-services';
import { EXTERNAL_OUTPUT_COMPONENT } from './src/types/output.type';

const services = createServices();

function Root() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => Root);
AppRegistry.registerComponent(EXTERNAL_OUTPUT_COMPONENT, () => ExternalOutput);
