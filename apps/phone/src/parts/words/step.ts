import type { ScreenProps } from '../../ui';

export interface StepProps extends Pick<ScreenProps, 'subtitle' | 'banner'> {
  onBack(): void;
  onNext(): void;
}
