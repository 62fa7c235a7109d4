import { HOUR_MS } from '@crop-pool/core';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { device } from '../stand-ins/device';
import { reminders, tapNotification } from '../stand-ins/notifications';
import { shared } from '../stand-ins/sharing';
import { openAnotherPhone, phoneNumber } from '../stand-ins/this-phone';

export function PhoneTools(): ReactElement {
  const { offline, cameraAllowed, tablet } = useStore(device);
  const { scheduled } = useStore(reminders);
  const { text } = useStore(shared);

  return (
    <section>
      <h2>Phone {phoneNumber}</h2>
      <div className="pair">
        <button onClick={() => device.setState({ offline: !offline })}>
          {offline ? 'Go online' : 'Go offline'}
        </button>
        <button onClick={openAnotherPhone}>Open another phone</button>
      </div>
      <div className="pair">
        <button onClick={() => device.setState({ cameraAllowed: !cameraAllowed })}>
          {cameraAllowed ? 'Deny the camera' : 'Allow the camera'}
        </button>
        <button className="size-switch" onClick={() => device.setState({ tablet: !tablet })}>
          {tablet ? 'Phone size' : 'Tablet size'}
        </button>
      </div>
      {scheduled.map(({ id, delayMs, title, body, ...target }) => (
        <button key={id} onClick={() => tapNotification(target)}>
          Reminder in {Math.round(delayMs / HOUR_MS)} h: <b>{title}</b> {body}
        </button>
      ))}
      {text && <p>On the clipboard: {text}</p>}
    </section>
  );
}
