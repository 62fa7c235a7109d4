import { registerRootComponent } from 'expo';
import { createNativePorts, syncInBackground } from './src/native';
import { Root } from './src/root';

const ports = createNativePorts();

void syncInBackground(ports.farmer);
registerRootComponent(() => <Root ports={ports} />);
