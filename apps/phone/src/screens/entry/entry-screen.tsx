import { useDraft } from '../../hooks';
import { poolRoute } from '../../parts/pool/pool-route';
import { Restoring } from './restoring';
import { RevealPage } from './reveal-page';
import { SealForm } from './seal-form';
import { SealedPage } from './sealed-page';

/** Sealing and revealing share a screen, so that one left open follows the entry from stage to stage. */
export const EntryScreen = poolRoute(function EntryPage(props) {
  const { step, entry, may } = props.standing;
  const [isChanging, setChanging] = useDraft('isChanging', false);
  if (!may.seal) return step === 'restoring' ? <Restoring pool={props.pool} /> : <RevealPage {...props} />;
  if (entry && !isChanging) return <SealedPage {...props} onChange={() => setChanging(true)} />;
  return <SealForm {...props} replace={isChanging} onClose={() => setChanging(false)} />;
});
