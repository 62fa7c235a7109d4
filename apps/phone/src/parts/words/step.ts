export interface StepProps {
  subtitle?: string;
  onBack(): void;
  onNext(): void;
}
