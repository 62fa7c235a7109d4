import type { Device } from '@crop-pool/client';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { PracticeStatus } from '../../shared/controls';
import { device } from '../stand-ins/device';
import { BuyerTools } from './buyer-tools';
import { control } from './control';
import './panel.css';
import { PhoneTools } from './phone-tools';
import { PoolTools } from './pool-tools';
import { usePolled } from './use-polled';

const askStatus = (): Promise<PracticeStatus> => control('status', {});

export function Panel({ client }: { client: Device }): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  const { tablet, offline } = useStore(device);
  const status = usePolled(askStatus);
  const className = ['panel', tablet && 'tablet', unfolded && 'unfolded'].filter(Boolean).join(' ');

  return (
    <aside className={className} aria-label="Practice tools" lang="en" dir="ltr">
      <button className="fold" aria-expanded={unfolded} onClick={() => setUnfolded(!unfolded)}>
        <span>{unfolded ? '▴' : '▾'} Practice tools</span>
        <span>{offline ? 'Airplane mode' : status?.code}</span>
      </button>
      <div className="tools">
        <section>
          <h2>Practice pool</h2>
          {status && <p className="code">{status.code}</p>}
          <p>
            {status
              ? 'To start a sale, join with this code. Four practice neighbours are in, and go at your pace.'
              : 'Waiting for the development server.'}
          </p>
        </section>
        <PoolTools client={client} />
        <PhoneTools />
        {status && <BuyerTools buyerUrl={status.buyerUrl} />}
      </div>
    </aside>
  );
}
