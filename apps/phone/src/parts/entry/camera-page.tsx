import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { AppState, View } from 'react-native';
import { useLoad, usePorts, useTexts } from '../../hooks';
import type { Shutter } from '../../ports';
import { ActionButton, Button, Empty, Failed, Loading, makeStyles, Notice, Pinned, Screen } from '../../ui';
import { WebPageButton } from '../web-pages';

interface CameraPageProps {
  onPhoto(photoUri: string): Promise<void>;
  onBack(): void;
}

export function CameraPage({ onPhoto, onBack }: CameraPageProps): ReactElement {
  const { t } = useTexts();
  const { camera } = usePorts();
  const permission = useLoad(useCallback(() => camera.requestPermission(), [camera]));
  const [broken, setBroken] = useState(false);

  if (permission.value === false) return <Denied onRetry={permission.reload} onBack={onBack} />;
  if (permission.value && !broken)
    return <TakePhoto onPhoto={onPhoto} onBack={onBack} onError={() => setBroken(true)} />;
  const retry = (): void => {
    setBroken(false);
    permission.reload();
  };
  return (
    <Screen title={t('seal.photo.title')} onBack={onBack}>
      {broken || permission.error ? <Failed text={t('seal.camera.failed')} onRetry={retry} /> : <Loading />}
    </Screen>
  );
}

function Denied({ onRetry, onBack }: { onRetry(): void; onBack(): void }): ReactElement {
  const { t } = useTexts();
  const { camera } = usePorts();
  const [inSettings, setInSettings] = useState(false);
  function openSettings(): Promise<void> {
    setInSettings(true);
    return camera.openSettings();
  }
  // Only after Settings: the system's own question also leaves the foreground, and would be asked without end.
  useEffect(() => {
    if (!inSettings) return undefined;
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && onRetry());
    return () => subscription.remove();
  }, [inSettings, onRetry]);

  const action = (
    <>
      <Button variant="outline" icon="refresh" label={t('common.tryAgain')} onPress={onRetry} />
      <ActionButton icon="settings" label={t('seal.camera.settings')} onPress={openSettings} />
    </>
  );
  return (
    <Screen title={t('seal.photo.title')} onBack={onBack} action={action}>
      <Empty icon="camera" title={t('seal.camera.deniedTitle')} text={t('seal.camera.deniedText')} />
    </Screen>
  );
}

function TakePhoto({ onPhoto, onBack, onError }: CameraPageProps & { onError(): void }): ReactElement {
  const { t } = useTexts();
  const styles = useStyles();
  const { Viewfinder } = usePorts().camera;
  const shutter = useRef<Shutter>(null);
  const [ready, setReady] = useState(false);
  const capture = async (): Promise<void> => shutter.current?.capture().then(onPhoto, onError);
  const action = (
    <>
      {/* Every photo comes from this shutter, whose label accepts the terms of use. */}
      <WebPageButton page="terms" variant="text" />
      <ActionButton icon="camera" label={t('seal.camera.shutter')} disabled={!ready} onPress={capture} />
    </>
  );
  return (
    <Screen title={t('seal.photo.title')} onBack={onBack} scroll={false} action={action}>
      <Pinned>
        <Notice icon="sack" text={t('seal.camera.guide')} />
      </Pinned>
      <View style={styles.picture}>
        <Viewfinder ref={shutter} onReady={() => setReady(true)} onError={onError} />
      </View>
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  picture: { flex: 1, overflow: 'hidden', backgroundColor: colors.cover },
}));
