import { Root } from '@crop-pool/phone/src/root';
import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';
import './frame.css';
import { handle } from './handle';
import { Panel } from './panel/panel';
import { ports } from './stand-ins/ports';
import { claimPhone, phoneNumber, showsTools } from './stand-ins/this-phone';

globalThis.devPhone = handle;
if (phoneNumber > 1) document.title += ` (phone ${phoneNumber})`;

claimPhone(() => {
  ports.device.stop();
  const notice = `Phone ${phoneNumber} is now open in another tab. Reload to bring it back here.`;
  document.body.replaceChildren(Object.assign(document.createElement('p'), { textContent: notice }));
});

registerRootComponent(() => <Root ports={ports} />);

// A root of its own keeps the panel working when a screen crashes.
if (showsTools)
  createRoot(document.body.appendChild(document.createElement('div'))).render(
    <Panel client={ports.device} />,
  );
