import { registerRootComponent } from 'expo';
import { version } from './package.json';
import { createNativePorts, syncInBackground } from './src/native';
import { Root } from './src/root';

const ports = createNativePorts(version);

void syncInBackground(ports);
registerRootComponent(() => <Root ports={ports} />);
