import { registerRootComponent } from 'expo';
import { createNativePorts, syncInBackground } from './src/native';
import { Root } from './src/root';

const ports = createNativePorts();

void syncInBackground(ports);
registerRootComponent(() => <Root ports={ports} />);
