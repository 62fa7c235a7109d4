import { useEffect } from 'react';
import { usePorts } from './use-ports';

/** Blocks screenshots for as long as the component is shown. */
export function useSecretScreen(): void {
  const ports = usePorts();
  useEffect(() => ports.blockScreenshots(), [ports]);
}
